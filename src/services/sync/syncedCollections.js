import { FAMILY_COLLECTIONS } from '../../../functions/src/domain/collections';
import { getTimeField } from '../../utils/partitions';

/** The family collections that have a cursor listener. */
export const LISTENED_COLLECTIONS = Object.keys(FAMILY_COLLECTIONS).filter(
  (collection) => !FAMILY_COLLECTIONS[collection].isOnDemand,
);

export const CACHED_COLLECTIONS = ['families', 'users', ...LISTENED_COLLECTIONS];

export const TIME_SERIES_COLLECTIONS = LISTENED_COLLECTIONS.filter(getTimeField);
