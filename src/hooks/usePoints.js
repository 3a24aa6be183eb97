import {
  getCreditedUserId,
  getLogPoints,
  LOG_COLLECTIONS,
} from '../../functions/src/domain/points';
import { selectRecord } from '../stores/familyDataSelectors';
import { useFamilyDataStore } from '../stores/familyDataStore';
import { sumValues } from '../utils/apportion';
import { useRecords } from './useRecords';

/** Returns the server's `{ points, lastRedemption }` of a parent, who may have no document yet. */
export function usePointBalance(uid) {
  return useRecords('pointBalances', ({ id }) => id === uid)[0] ?? { points: 0 };
}

/** Returns the points that a parent gets when this phone's unsent logs reach the server. */
export function usePendingPoints(uid) {
  return useFamilyDataStore((state) => {
    const logs = state.operations
      .filter(({ kind, collection }) => kind === 'create' && LOG_COLLECTIONS.includes(collection))
      .flatMap(({ collection, documentId }) => selectRecord(state, collection, documentId) ?? []);
    return sumValues(logs.filter((log) => getCreditedUserId(log) === uid).map(getLogPoints));
  });
}
