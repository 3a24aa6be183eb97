import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useClock';
import { formatDateTime } from '../../i18n/formatters';
import Banner from '../common/Banner';

export default function OverlongSleepBanner({ eventId, startAt }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();

  return (
    <Banner
      tone="warning"
      icon="timer-alert-outline"
      title={t('sleepEnd.bannerTitle')}
      message={t('sleepEnd.bannerMessage', { time: formatDateTime(startAt, today) })}
      action={{
        label: t('sleepEnd.setEnd'),
        onPress: () => navigation.navigate('SleepEnd', { eventId }),
      }}
    />
  );
}
