import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { getSyncEngine } from '../services/session/familySession';
import {
  selectIsRangeComplete,
  selectIsRangeLoaded,
  selectRecord,
  selectRecords,
  selectRecordsInRange,
} from '../stores/familyDataSelectors';
import { useFamilyDataStore } from '../stores/familyDataStore';

/** Returns the records of a collection that is not a time series, optionally filtered. */
export function useRecords(collection, predicate = () => true) {
  return useFamilyDataStore(
    useShallow((state) => selectRecords(state, collection).filter(predicate)),
  );
}

/** Returns one record, or undefined when it is deleted or its month is not loaded. */
export function useRecord(collection, id) {
  return useFamilyDataStore((state) => selectRecord(state, collection, id));
}

/** Loads the months of a time-series range into the store. */
export function useRangeLoader(collection, { from, to }) {
  useEffect(() => {
    getSyncEngine()?.loadRange(collection, { from, to });
  }, [collection, from, to]);
}

/**
 * Returns the records of a time series in `range`, newest first. `isLoaded` is false while the
 * cache is being read, and `isComplete` while part of the range has not reached this phone.
 */
export function useRecordRange(collection, range, predicate) {
  useRangeLoader(collection, range);
  const records = useFamilyDataStore(
    useShallow((state) => selectRecordsInRange(state, collection, range, predicate)),
  );
  const isLoaded = useFamilyDataStore((state) => selectIsRangeLoaded(state, collection, range));
  const isComplete = useFamilyDataStore((state) => selectIsRangeComplete(state, collection, range));
  return { records, isLoaded, isComplete };
}
