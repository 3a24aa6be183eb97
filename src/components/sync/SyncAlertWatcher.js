import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../services/toastService';
import { useFamilyDataStore } from '../../stores/familyDataStore';

const selectProblemCount = (state) =>
  state.refusedOperations.length + state.unreadableOperationCount;

/** Raises a toast when an operation is refused or unreadable, and when storage fails. */
export default function SyncAlertWatcher() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  useEffect(() => {
    function handleChange(state, previousState) {
      if (selectProblemCount(state) > selectProblemCount(previousState)) {
        showToast({
          kind: 'error',
          message: t('sync.refusedToast'),
          actions: [{ label: t('sync.review'), onPress: () => navigation.navigate('SyncStatus') }],
        });
      }
      if (state.hasStorageError) {
        useFamilyDataStore.setState({ hasStorageError: false });
        showToast({ kind: 'error', message: t('sync.storageFull') });
      }
    }
    handleChange(useFamilyDataStore.getState(), useFamilyDataStore.getInitialState());
    return useFamilyDataStore.subscribe(handleChange);
  }, [navigation, t]);

  return null;
}
