import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useClock';
import { useNursingTimer } from '../../hooks/useNursingTimer';
import { formatDateTime } from '../../i18n/formatters';
import { finishNursingTimer } from '../../services/nursingTimerService';
import Banner from '../common/Banner';

/** Asks for the real length of a feed whose timer was left running. */
export default function ForgottenTimerBanner({ childId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { timer, status } = useNursingTimer(childId);
  if (status !== 'forgotten') {
    return null;
  }

  function openFeed() {
    finishNursingTimer(childId);
    navigation.navigate('CareEvent', { eventId: timer.eventId });
  }

  return (
    <Banner
      tone="warning"
      icon="timer-alert-outline"
      title={t('nursing.forgottenTitle')}
      message={t(`nursing.forgotten.${timer.side}`, {
        time: formatDateTime(timer.changedAt, today),
      })}
      action={{ label: t('nursing.enterTime'), onPress: openFeed }}
    />
  );
}
