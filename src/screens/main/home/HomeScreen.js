import { useTranslation } from 'react-i18next';
import CareTimeline from '../../../components/care/CareTimeline';
import TimelineHeader from '../../../components/care/TimelineHeader';
import NoChildState from '../../../components/children/NoChildState';
import EmptyState from '../../../components/common/EmptyState';
import Screen from '../../../components/common/Screen';
import PairingCard from '../../../components/family/PairingCard';
import HandoverCard from '../../../components/handover/HandoverCard';
import CareGrid from '../../../components/home/CareGrid';
import HomeHeader from '../../../components/home/HomeHeader';
import SleepPredictionCard from '../../../components/sleep/SleepPredictionCard';
import { useSelectedChild } from '../../../hooks/useChildren';
import { useToday } from '../../../hooks/useClock';

export default function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useToday();
  const child = useSelectedChild();
  const header = <HomeHeader child={child} />;

  if (!child) {
    return (
      <Screen header={header}>
        <PairingCard />
        <NoChildState />
      </Screen>
    );
  }

  return (
    <CareTimeline
      childId={child.id}
      date={today}
      header={header}
      emptyState={<EmptyState icon="gesture-tap" message={t('home.empty')} />}
    >
      <CareGrid key={child.id} child={child} />
      <SleepPredictionCard child={child} />
      <HandoverCard child={child} />
      <PairingCard />
      <TimelineHeader
        childId={child.id}
        date={today}
        title={t('common.today')}
        action={{ label: t('home.history'), onPress: () => navigation.navigate('History') }}
      />
    </CareTimeline>
  );
}
