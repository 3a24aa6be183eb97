import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useRecords } from '../../hooks/useRecords';
import { selectChild } from '../../services/childService';
import { logError } from '../../services/errorService';
import { getServices } from '../../services/serviceRegistry';
import {
  registerPushToken,
  rescheduleVaccineReminders,
  selectReminderKinds,
} from '../../services/vaccineReminderService';
import { useNotificationStore } from '../../stores/notificationStore';
import { usePreferencesStore } from '../../stores/preferencesStore';

/** Keeps the scheduled reminders and the push token current, and opens a tapped reminder. */
export default function VaccineReminderWatcher() {
  const { i18n } = useTranslation();
  const navigation = useNavigation();
  const children = useRecords('children');
  const vaccineRecords = useRecords('vaccineRecords');
  const kinds = usePreferencesStore(useShallow(selectReminderKinds));
  const isGranted = useNotificationStore((state) => state.permissionStatus === 'granted');

  useEffect(rescheduleVaccineReminders, [children, vaccineRecords, kinds, i18n.resolvedLanguage]);

  // The permission and the time zone can change while the app is in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        rescheduleVaccineReminders();
      }
    });
    return () => {
      subscription.remove();
      useNotificationStore.setState({ permissionStatus: null });
    };
  }, []);

  useEffect(() => {
    if (isGranted) {
      registerPushToken().catch(logError);
    }
  }, [isGranted]);

  useEffect(
    () =>
      getServices().push.subscribeToOpens((data) => {
        if (data?.type === 'vaccines') {
          selectChild(data.childId);
          const params = { screen: 'Health', params: { section: 'vaccines' } };
          navigation.navigate('Tabs', params, { pop: true });
        }
      }),
    [navigation],
  );

  return null;
}
