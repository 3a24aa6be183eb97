import { useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { logError } from '../services/errorService';
import { getSyncEngine } from '../services/session/familySession';
import { selectFamily, selectIsRangeComplete } from '../stores/familyDataSelectors';
import { useFamilyDataStore } from '../stores/familyDataStore';
import {
  ALL_TIME,
  getPartitionCollection,
  getPartitionKey,
  getUtcMonth,
} from '../utils/partitions';
import { useRecentRange } from './useCareEvents';

const COLLECTION = 'careEvents';

const createMatcher = (childId, type) => (event) =>
  event.type === type && event.childId === childId;

const selectLoadedKeys = (state) =>
  Object.keys(state.partitions).filter((key) => getPartitionCollection(key) === COLLECTION);

/** Changes when months that are not loaded may have gained or lost many records. */
const selectCacheRevision = (state) =>
  `${selectFamily(state)?.cacheVersion}/${state.historyStarts[COLLECTION] === 0}`;

/** Resolves to `[{ key, events }]`. It reads one month at a time, which bounds memory use. */
async function scanMonths(isMatch, signal) {
  const engine = getSyncEngine();
  const months = [];
  for (const range of engine.listMonthRanges(COLLECTION)) {
    if (signal.aborted) {
      break;
    }
    const { records } = await engine.readRange(COLLECTION, range);
    const key = getPartitionKey(COLLECTION, getUtcMonth(range.from));
    months.push({ key, events: records.filter(isMatch) });
  }
  return months;
}

/** Returns `{ months, hasFailed }`, or null while the scan runs. */
function useMonthScan(childId, type) {
  const scanKey = [childId, type, useFamilyDataStore(selectCacheRevision)].join('/');
  const [scan, setScan] = useState(null);

  useEffect(() => {
    const controller = new AbortController();
    const publishScan = (result) => controller.signal.aborted || setScan({ scanKey, ...result });
    scanMonths(createMatcher(childId, type), controller.signal).then(
      (months) => publishScan({ months, hasFailed: false }),
      (error) => {
        logError(error);
        publishScan({ months: [], hasFailed: true });
      },
    );
    return () => controller.abort();
  }, [childId, type, scanKey]);

  return scan?.scanKey === scanKey ? scan : null;
}

/**
 * Returns all of a child's events of `type`, newest first. Until `isLoaded`, while older months are
 * read from storage, it returns the recent events only. `isComplete` is false while part of the
 * history has not reached this phone.
 */
export function useCareHistory(childId, type) {
  const scan = useMonthScan(childId, type);
  const { from: recentStart } = useRecentRange();
  const loadedKeys = useFamilyDataStore(useShallow(selectLoadedKeys));
  const loadedEvents = useFamilyDataStore(
    useShallow((state) =>
      selectLoadedKeys(state).flatMap((key) =>
        state.partitions[key].filter(createMatcher(childId, type)),
      ),
    ),
  );
  const isDownloaded = useFamilyDataStore((state) =>
    selectIsRangeComplete(state, COLLECTION, ALL_TIME),
  );

  const events = useMemo(() => {
    const storedEvents = (scan?.months ?? [])
      .filter(({ key }) => !loadedKeys.includes(key))
      .flatMap((month) => month.events);
    return [...loadedEvents, ...storedEvents]
      .filter((event) => scan || event.startAt >= recentStart)
      .sort((a, b) => b.startAt - a.startAt);
  }, [scan, loadedKeys, loadedEvents, recentStart]);

  return { events, isLoaded: scan !== null, isComplete: isDownloaded && !scan?.hasFailed };
}
