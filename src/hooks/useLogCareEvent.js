import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { createCareEvent, deleteCareEvent } from '../services/careEventService';
import { playLogFeedback } from '../services/hapticsService';
import { showToast } from '../services/toastService';

/** Returns a function that logs a care event now, with a toast that offers Edit and Undo. */
export function useLogCareEvent() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return function logCareEvent(values) {
    const event = createCareEvent(values);
    playLogFeedback();
    showToast({
      message: t(`care.logged.${event.type}`),
      actions: [
        {
          label: t('common.edit'),
          onPress: () => navigation.navigate('CareEvent', { eventId: event.id }),
        },
        { label: t('common.undo'), onPress: () => deleteCareEvent(event) },
      ],
    });
    return event;
  };
}
