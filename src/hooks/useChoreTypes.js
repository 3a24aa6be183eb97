import { useRecords } from './useRecords';

/** Returns the family's chore types in display order, removed ones included. */
export function useChoreTypes() {
  return [...useRecords('choreTypes')].sort(
    (a, b) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1),
  );
}
