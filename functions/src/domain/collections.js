/**
 * The collections under families/{familyId}.
 *
 * - `ownerField` holds the uid of the parent that a document belongs to.
 * - `timeField` marks a time series, which clients partition by month and download newest first.
 * - `isOnDemand` documents are fetched by id and have no listener.
 */
export const FAMILY_COLLECTIONS = {
  children: {},
  careEvents: { ownerField: 'loggerId', timeField: 'startAt' },
  choreTypes: {},
  choreLogs: { ownerField: 'loggerId', timeField: 'at' },
  thankYous: { ownerField: 'fromId', timeField: 'at' },
  pointEntries: { ownerField: 'userId', timeField: 'at' },
  pointBalances: { ownerField: 'userId' },
  rewards: { ownerField: 'createdBy' },
  growthEntries: {},
  vaccineRecords: {},
  illnessEntries: {},
  sleepPlans: {},
  analyses: {},
  memories: { ownerField: 'createdBy' },
  photos: { ownerField: 'createdBy', isOnDemand: true },
  imports: { ownerField: 'createdBy' },
};
