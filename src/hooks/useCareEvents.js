import { RECENT_HISTORY_MS } from '../constants/sync';
import { DAY_MS } from '../constants/time';
import { selectLatestRecord } from '../stores/familyDataSelectors';
import { useFamilyDataStore } from '../stores/familyDataStore';
import { isRunningSleep } from '../utils/careEvents';
import { getCareQueryRange, isEventInRange } from '../utils/careTotals';
import { getDateRange } from '../utils/dates';
import { useToday } from './useClock';
import { useRangeLoader, useRecordRange } from './useRecords';

/** Returns the range that start-up has loaded. It changes at midnight. */
export function useRecentRange() {
  const { to } = getDateRange(useToday());
  // The extra hours cover a partner's clock that is ahead.
  return { from: to + DAY_MS - RECENT_HISTORY_MS, to: to + DAY_MS / 2 };
}

/** Returns a child's events in `range`, with sleeps that reach into it, as `useRecordRange` does. */
export function useCareEventsInRange(childId, range) {
  return useRecordRange(
    'careEvents',
    getCareQueryRange(range),
    (event) => event.childId === childId && isEventInRange(event, range, Infinity),
  );
}

/** Returns a child's latest recent event of `type` that passes `predicate`, or undefined. */
export function useLatestCareEvent(childId, type, predicate = () => true) {
  const range = useRecentRange();
  useRangeLoader('careEvents', range);
  const isMatch = (event) => event.type === type && event.childId === childId && predicate(event);
  return useFamilyDataStore((state) => selectLatestRecord(state, 'careEvents', range, isMatch));
}

/** Returns a child's running sleeps, newest first. There are two when both parents started one. */
export function useRunningSleeps(childId) {
  const isMatch = (event) => isRunningSleep(event) && event.childId === childId;
  return useRecordRange('careEvents', useRecentRange(), isMatch).records;
}

/** Returns the latest end of a child's recent sleeps, or undefined. */
export function useLastWakeAt(childId) {
  const isMatch = (event) =>
    event.type === 'sleep' && event.childId === childId && event.endAt !== null;
  const { records } = useRecordRange('careEvents', useRecentRange(), isMatch);
  return records.length > 0 ? Math.max(...records.map(({ endAt }) => endAt)) : undefined;
}
