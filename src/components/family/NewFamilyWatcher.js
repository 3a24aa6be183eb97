import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSessionStore } from '../../stores/sessionStore';

/** Leads the creator of a family to Child Add, with the invitation behind it. */
export default function NewFamilyWatcher() {
  const navigation = useNavigation();

  useEffect(() => {
    if (useSessionStore.getState().isCreatingFamily) {
      useSessionStore.setState({ isCreatingFamily: false });
      navigation.navigate('Invitation');
      navigation.navigate('ChildForm');
    }
  }, [navigation]);

  return null;
}
