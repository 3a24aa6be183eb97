import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CARE_TYPES } from '../../constants/careTypes';
import { HEALTH_ICONS, ILLNESS_CHART_DAYS } from '../../constants/health';
import { useToday } from '../../hooks/useClock';
import { useChildRecords, useIllnessItems } from '../../hooks/useHealthRecords';
import { addDaysToDate, toInstant } from '../../utils/dates';
import { groupIntoEpisodes, listIllnessItems } from '../../utils/illness';
import Button from '../common/Button';
import Disclaimer from '../common/Disclaimer';
import EmptyState from '../common/EmptyState';
import HistoryGapBanner from '../common/HistoryGapBanner';
import LoadingState from '../common/LoadingState';
import Screen from '../common/Screen';
import SectionHeader from '../common/SectionHeader';
import IllnessEpisodeRow from './IllnessEpisodeRow';
import IllnessRow from './IllnessRow';
import RecentTemperatureCard from './RecentTemperatureCard';
import ReminderBanner from './ReminderBanner';

const RECENT_DAY_COUNT = ILLNESS_CHART_DAYS.at(-1);

/** Lists the recent entries and medicine doses, then one row for each earlier episode. */
export default function IllnessSection({ child, header }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const firstDate = addDaysToDate(today, 1 - RECENT_DAY_COUNT);
  // The extra day covers a partner's clock that is ahead.
  const lastDate = addDaysToDate(today, 1);
  const { items, isLoaded, isComplete } = useIllnessItems(child.id, { firstDate, lastDate });
  const allItems = listIllnessItems(useChildRecords('illnessEntries', child.id));

  const recentStart = toInstant(firstDate);
  const earlierEpisodes = groupIntoEpisodes(allItems)
    .filter(([first]) => first.at < recentStart)
    .map((episode) => ({ id: `episode-${episode[0].id}`, episode }));
  const rows = [...earlierEpisodes, ...items].reverse();

  const renderItem = ({ item, index }) =>
    item.episode ? (
      <>
        {index === items.length && <SectionHeader title={t('health.illness.earlier')} />}
        <IllnessEpisodeRow childId={child.id} episode={item.episode} />
      </>
    ) : (
      <IllnessRow item={item} previousItem={rows[index - 1]} />
    );

  const addAction = {
    icon: 'plus',
    label: t('health.illness.add'),
    onPress: () => navigation.navigate('IllnessEntry', { childId: child.id }),
  };

  function renderOverview() {
    if (items.length > 0) {
      return (
        <>
          <RecentTemperatureCard items={items} today={today} />
          <Button {...addAction} />
          <Button
            variant="secondary"
            icon={CARE_TYPES.medicine.icon}
            label={t('care.log.medicine')}
            onPress={() =>
              navigation.navigate('NewCareEvent', { childId: child.id, type: 'medicine' })
            }
          />
        </>
      );
    }
    if (!isLoaded) {
      return <LoadingState />;
    }
    return (
      <EmptyState
        {...HEALTH_ICONS.illness}
        title={t('health.illness.emptyTitle', { days: RECENT_DAY_COUNT })}
        message={t('health.illness.emptyMessage')}
        action={addAction}
      />
    );
  }

  return (
    <Screen header={header} list={{ data: rows, renderItem }}>
      <ReminderBanner />
      {!isComplete && <HistoryGapBanner />}
      {renderOverview()}
      <Disclaimer />
    </Screen>
  );
}
