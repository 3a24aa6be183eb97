import { listCareDays } from '../utils/carePatterns';
import { addDaysToDate, getDateRange } from '../utils/dates';
import { useCareEventsInRange } from './useCareEvents';
import { useCurrentMinute } from './useClock';

/** Returns `{ days, now, isLoaded, isComplete }`, where `days` is the result of `listCareDays`. */
export function useDailyCareTotals(childId, firstDate, dayCount) {
  const now = useCurrentMinute();
  const range = getDateRange(firstDate, addDaysToDate(firstDate, dayCount - 1));
  const { records, isLoaded, isComplete } = useCareEventsInRange(childId, range);
  const days = listCareDays({ events: records, firstDate, dayCount, now });
  return { days, now, isLoaded, isComplete };
}
