import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CARE_TYPES } from '../../constants/careTypes';
import { useOpenTrainingSleep } from '../../hooks/useOpenTrainingSleep';
import { formatDate, formatDuration, joinDetails } from '../../i18n/formatters';
import { describeNightMetrics } from '../../i18n/sleepText';
import ListRow from '../common/ListRow';

/** Opens the night's only sleep, or the list of its sleeps. */
export default function NightRow({ plan, night: { date, sleeps, metrics } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSleep = useOpenTrainingSleep(plan);

  function handlePress() {
    if (sleeps.length === 1) {
      openSleep(sleeps[0]);
    } else {
      navigation.navigate('TrainingNight', { planId: plan.id, date });
    }
  }

  return (
    <ListRow
      testID="training-night-row"
      icon={CARE_TYPES.sleep.icon}
      tone={CARE_TYPES.sleep.tone}
      title={joinDetails([formatDate(date, 'short'), metrics && formatDuration(metrics.totalMin)])}
      detail={metrics ? describeNightMetrics(metrics) : t('sleepTraining.nightInProgress')}
      syncStatus={sleeps.find(({ syncStatus }) => syncStatus)?.syncStatus}
      onPress={handlePress}
    />
  );
}
