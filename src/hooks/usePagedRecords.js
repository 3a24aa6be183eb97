import { useState } from 'react';
import { getSyncEngine } from '../services/session/familySession';
import { selectIsRangeComplete } from '../stores/familyDataSelectors';
import { useFamilyDataStore } from '../stores/familyDataStore';
import { useRecentRange } from './useCareEvents';
import { useRecordRange } from './useRecords';

const PAGE_SIZE = 30;

const listMonthRanges = (collection) => getSyncEngine()?.listMonthRanges(collection) ?? [];

/**
 * Returns the newest records of a time series, and `showMore` for the next page. An earlier month
 * is read from the cache only when the pages reach it. `isComplete` is false while part of the
 * history has not reached this phone.
 */
export function usePagedRecords(collection) {
  const recentRange = useRecentRange();
  const [from, setFrom] = useState(recentRange.from);
  const [limit, setLimit] = useState(PAGE_SIZE);
  // The engine publishes to the store whenever its list of months changes.
  const latestMonthEnd = useFamilyDataStore(() => listMonthRanges(collection).at(-1)?.to ?? 0);
  const earlierMonthStart = useFamilyDataStore(
    () =>
      listMonthRanges(collection)
        .filter((month) => month.from < from)
        .at(-1)?.from,
  );
  const to = Math.max(recentRange.to, latestMonthEnd);
  const { records, isLoaded } = useRecordRange(collection, { from, to });
  const isComplete = useFamilyDataStore((state) =>
    selectIsRangeComplete(state, collection, { from: 0, to }),
  );
  const hasMore = records.length > limit;

  if (isLoaded && !hasMore && earlierMonthStart !== undefined) {
    setFrom(earlierMonthStart);
  }

  return {
    records: records.slice(0, limit),
    isLoaded,
    isComplete,
    hasMore,
    showMore: () => setLimit(limit + PAGE_SIZE),
  };
}
