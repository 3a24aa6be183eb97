import { useCareEventsInRange } from '../../hooks/useCareEvents';
import { getDateRange } from '../../utils/dates';
import { findOverlappingSleepIds } from '../../utils/sleepIntervals';
import HistoryGapBanner from '../common/HistoryGapBanner';
import LoadingState from '../common/LoadingState';
import Screen from '../common/Screen';
import CareEventRow from './CareEventRow';

/**
 * A screen that lists a child's events of `date` that pass `filter`, under `children`.
 * Only this component follows the events, so a new one does not render `children` again.
 */
export default function CareTimeline({
  childId,
  date,
  filter = () => true,
  header,
  emptyState,
  children,
}) {
  const { records, isLoaded, isComplete } = useCareEventsInRange(childId, getDateRange(date));
  const overlappingIds = findOverlappingSleepIds(records.filter(({ type }) => type === 'sleep'));

  // An incomplete day may have records that this phone lacks, so it is not shown as empty.
  const loadedEmptyState = isComplete ? emptyState : null;

  const list = {
    data: records.filter(filter),
    ListEmptyComponent: isLoaded ? loadedEmptyState : <LoadingState />,
    renderItem: ({ item }) => (
      <CareEventRow event={item} date={date} isOverlapping={overlappingIds.includes(item.id)} />
    ),
  };

  return (
    <Screen header={header} list={list}>
      {children}
      {!isComplete && <HistoryGapBanner />}
    </Screen>
  );
}
