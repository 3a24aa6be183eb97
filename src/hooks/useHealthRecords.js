import { useMemo } from 'react';
import { getDateRange } from '../utils/dates';
import { isMedicineDoseOf, listIllnessItems } from '../utils/illness';
import { isInRange } from '../utils/partitions';
import { listGivenDoses } from '../utils/vaccineSeries';
import { useRecordRange, useRecords } from './useRecords';

/** `collection` is growthEntries, vaccineRecords or illnessEntries. */
export function useChildRecords(collection, childId) {
  return useRecords(collection, (record) => record.childId === childId);
}

/** Returns `listGivenDoses` for a child. */
export function useGivenDoses(childId) {
  const vaccineRecords = useChildRecords('vaccineRecords', childId);
  return useMemo(() => listGivenDoses(vaccineRecords), [vaccineRecords]);
}

/** Returns `{ items, isLoaded, isComplete }`: a child's illness entries and medicine doses. */
export function useIllnessItems(childId, { firstDate, lastDate }) {
  const range = getDateRange(firstDate, lastDate);
  const entries = useRecords(
    'illnessEntries',
    (entry) => entry.childId === childId && isInRange(entry.at, range),
  );
  const { records, isLoaded, isComplete } = useRecordRange('careEvents', range, (event) =>
    isMedicineDoseOf(childId, event),
  );
  return { items: listIllnessItems(entries, records), isLoaded, isComplete };
}
