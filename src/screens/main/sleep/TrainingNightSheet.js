import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/common/ListRow';
import MissingRecordSheet from '../../../components/common/MissingRecordSheet';
import Sheet from '../../../components/common/Sheet';
import { CARE_TYPES } from '../../../constants/careTypes';
import { useOpenTrainingSleep } from '../../../hooks/useOpenTrainingSleep';
import { useRecord } from '../../../hooks/useRecords';
import { useTrainingNights } from '../../../hooks/useSleepPlans';
import { describeCareEvent, getCareEventTitle } from '../../../i18n/careText';
import { formatDate, joinDetails } from '../../../i18n/formatters';
import { formatSleepTimes } from '../../../i18n/sleepText';
import { getNightNumber } from '../../../utils/sleepPlans';

function NightSleeps({ plan, date }) {
  const { t } = useTranslation();
  const openSleep = useOpenTrainingSleep(plan);
  const night = useTrainingNights(plan).nights.find((item) => item.date === date);

  if (!night) {
    return <MissingRecordSheet />;
  }

  return (
    <Sheet
      icon={CARE_TYPES.sleep.icon}
      tone={CARE_TYPES.sleep.tone}
      title={formatDate(date, 'weekday')}
      subtitle={joinDetails([
        plan.method,
        t('sleepTraining.nightNumber', { number: getNightNumber(plan, date) }),
      ])}
    >
      {night.sleeps.map((sleep) => (
        <ListRow
          key={sleep.id}
          title={formatSleepTimes(sleep)}
          detail={joinDetails([getCareEventTitle(sleep), describeCareEvent(sleep)])}
          uid={sleep.loggerId}
          syncStatus={sleep.syncStatus}
          hasChevron
          onPress={() => openSleep(sleep)}
        />
      ))}
    </Sheet>
  );
}

/** Lists the sleeps that make up one night of a plan. */
export default function TrainingNightSheet({ route }) {
  const plan = useRecord('sleepPlans', route.params.planId);
  return plan ? <NightSleeps plan={plan} date={route.params.date} /> : <MissingRecordSheet />;
}
