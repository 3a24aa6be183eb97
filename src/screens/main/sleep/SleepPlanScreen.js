import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/common/EmptyState';
import Screen from '../../../components/common/Screen';
import ScreenHeader from '../../../components/common/ScreenHeader';
import PlanDetails from '../../../components/sleep/PlanDetails';
import { useRecord } from '../../../hooks/useRecords';

/** One of the earlier plans. */
export default function SleepPlanScreen({ navigation, route }) {
  const { t } = useTranslation();
  const plan = useRecord('sleepPlans', route.params.planId);
  const child = useRecord('children', plan?.childId);
  const header = (
    <ScreenHeader hasBackButton title={t('sleepTraining.title')} subtitle={child?.name} />
  );

  return (
    <Screen header={header}>
      {plan ? (
        <PlanDetails plan={plan} />
      ) : (
        <EmptyState
          icon="delete-empty-outline"
          message={t('errors.sleepPlanNotFound')}
          action={{ label: t('sleepTraining.backToPlans'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
