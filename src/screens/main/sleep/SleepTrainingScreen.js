import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ChildScreenHeader from '../../../components/children/ChildScreenHeader';
import NoChildScreen from '../../../components/children/NoChildScreen';
import EmptyState from '../../../components/common/EmptyState';
import ListRow from '../../../components/common/ListRow';
import Screen from '../../../components/common/Screen';
import SectionHeader from '../../../components/common/SectionHeader';
import ExpandableRows from '../../../components/sleep/ExpandableRows';
import PlanDetails from '../../../components/sleep/PlanDetails';
import { useSelectedChild } from '../../../hooks/useChildren';
import { useSleepPlans } from '../../../hooks/useSleepPlans';
import { describePlanDates } from '../../../i18n/sleepText';

function ChildPlans({ childId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { activePlan, otherPlans } = useSleepPlans(childId);

  return (
    <>
      {activePlan ? (
        <PlanDetails key={activePlan.id} plan={activePlan} />
      ) : (
        <EmptyState
          icon="bed-outline"
          tone="sleep"
          title={t('sleepTraining.noPlanTitle')}
          message={t('sleepTraining.noPlanMessage')}
          action={{
            label: t('sleepTraining.planForm.addTitle'),
            icon: 'plus',
            onPress: () => navigation.navigate('SleepPlanForm', { childId }),
          }}
        />
      )}
      {otherPlans.length > 0 && <SectionHeader title={t('sleepTraining.earlierPlans')} />}
      <ExpandableRows
        items={otherPlans}
        initialCount={3}
        renderItem={(plan) => (
          <ListRow
            key={plan.id}
            icon="bed-outline"
            tone="sleep"
            title={plan.method}
            detail={describePlanDates(plan)}
            syncStatus={plan.syncStatus}
            hasChevron
            onPress={() => navigation.navigate('SleepPlan', { planId: plan.id })}
          />
        )}
      />
    </>
  );
}

export default function SleepTrainingScreen() {
  const { t } = useTranslation();
  const child = useSelectedChild();
  const title = t('sleepTraining.title');

  if (!child) {
    return <NoChildScreen title={title} />;
  }

  return (
    <Screen header={<ChildScreenHeader title={title} child={child} />}>
      <ChildPlans key={child.id} childId={child.id} />
    </Screen>
  );
}
