import { useTranslation } from 'react-i18next';
import CareTimeline from '../../../components/care/CareTimeline';
import NoChildState from '../../../components/children/NoChildState';
import EmptyState from '../../../components/common/EmptyState';
import Screen from '../../../components/common/Screen';
import PairingCard from '../../../components/family/PairingCard';
import HandoverCard from '../../../components/handover/HandoverCard';
import CareGrid from '../../../components/home/CareGrid';
import HomeHeader from '../../../components/home/HomeHeader';
import TodayHeader from '../../../components/home/TodayHeader';
import SleepPredictionCard from '../../../components/sleep/SleepPredictionCard';
import { useSelectedChild } from '../../../hooks/useChildren';
import { useToday } from '../../../hooks/useClock';
import { useOpenedAt } from '../../../hooks/useOpenedAt';

export default function HomeScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const child = useSelectedChild();
  const openedAt = useOpenedAt();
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
      key={child.id}
      childId={child.id}
      date={today}
      header={header}
      emptyState={<EmptyState icon="gesture-tap" message={t('home.empty')} />}
    >
      <CareGrid child={child} />
      <SleepPredictionCard child={child} />
      <HandoverCard child={child} openedAt={openedAt} />
      <PairingCard />
      <TodayHeader childId={child.id} today={today} />
    </CareTimeline>
  );
}
