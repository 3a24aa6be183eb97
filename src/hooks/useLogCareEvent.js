import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { createCareEvent, deleteCareEvent } from '../services/careEventService';
import { useLogToast } from './useLogToast';

/** Returns a function that logs a care event now, with a toast that offers Edit and Undo. */
export function useLogCareEvent() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showLogToast = useLogToast();

  return function logCareEvent(values) {
    const event = createCareEvent(values);
    const isFinishedSleep = event.type === 'sleep' && event.endAt !== null;
    showLogToast({
      log: event,
      message: t(isFinishedSleep ? 'history.sleepAdded' : `care.logged.${event.type}`),
      onEdit: () => navigation.navigate('CareEvent', { eventId: event.id }),
      onUndo: () => deleteCareEvent(event),
    });
    return event;
  };
}
