import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  filterFinishedNights,
  getLastPlanDate,
  MAX_PLAN_NIGHT_COUNT,
} from '../../../functions/src/domain/trainingNights';
import { useClock } from '../../hooks/useClock';
import { useTrainingNights } from '../../hooks/useSleepPlans';
import { requestConfirmation } from '../../services/dialogService';
import { showErrorToast } from '../../services/errorService';
import { endSleepPlan } from '../../services/sleepPlanService';
import { getCurrentNightDate } from '../../utils/sleepPlans';
import Banner from '../common/Banner';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import HistoryGapBanner from '../common/HistoryGapBanner';
import LoadingState from '../common/LoadingState';
import SectionHeader from '../common/SectionHeader';
import AnalysisSection from './AnalysisSection';
import ExpandableRows from './ExpandableRows';
import NightRow from './NightRow';
import PlanCard from './PlanCard';
import TrainingChart from './TrainingChart';

function EndPlanButton({ plan }) {
  const { t } = useTranslation();

  async function handlePress() {
    const isConfirmed = await requestConfirmation({
      title: t('sleepTraining.endTitle', { method: plan.method }),
      message: t('sleepTraining.endMessage'),
      confirmLabel: t('sleepTraining.end'),
      isDestructive: false,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      endSleepPlan(plan);
    } catch (error) {
      showErrorToast(error);
    }
  }

  return <Button variant="secondary" label={t('sleepTraining.end')} onPress={handlePress} />;
}

/** A plan with its chart, analyses and nights. */
export default function PlanDetails({ plan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { nights, isLoaded, isComplete } = useTrainingNights(plan);
  const currentNightDate = useClock(getCurrentNightDate);
  const finishedNights = filterFinishedNights(nights);
  const isPastLimit = (plan.endDate ?? currentNightDate) > getLastPlanDate(plan);
  const addAction = {
    label: t('sleepTraining.nightForm.addTitle'),
    onPress: () => navigation.navigate('TrainingNightForm', { planId: plan.id }),
  };

  if (!isLoaded) {
    return (
      <>
        <PlanCard plan={plan} nightCount={0} />
        <LoadingState />
      </>
    );
  }

  return (
    <>
      <PlanCard plan={plan} nightCount={finishedNights.length} />
      {!isComplete && <HistoryGapBanner />}
      {isPastLimit && (
        <Banner
          icon="information-outline"
          message={t('sleepTraining.pastLimit', { maxCount: MAX_PLAN_NIGHT_COUNT })}
        />
      )}
      {finishedNights.length > 0 ? (
        <TrainingChart nights={finishedNights} />
      ) : (
        <EmptyState
          icon="weather-night"
          tone="sleep"
          title={t('sleepTraining.noNightsTitle')}
          message={t('sleepTraining.noNightsMessage')}
          action={nights.length === 0 && { ...addAction, icon: 'plus', variant: 'pill' }}
        />
      )}
      <AnalysisSection plan={plan} nights={nights} />
      {nights.length > 0 && <SectionHeader title={t('sleepTraining.nights')} action={addAction} />}
      <ExpandableRows
        items={[...nights].reverse()}
        initialCount={5}
        renderItem={(night) => <NightRow key={night.date} plan={plan} night={night} />}
      />
      {plan.active && <EndPlanButton plan={plan} />}
    </>
  );
}
