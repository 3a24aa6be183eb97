import { createPresetChoreTypes } from '../../functions/src/domain/chorePresets';
import { DEFAULT_HOURLY_RATE_JPY } from '../../functions/src/domain/limits';
import { PARENT_COLOURS } from '../../functions/src/domain/parentColours';

export function buildChild(values) {
  return {
    sex: 'f',
    solidsStarted: false,
    allergens: [],
    archived: false,
    vaccineSelections: [],
    ...values,
  };
}

/**
 * Returns a family as `{ id, code, parentIds, documents }`, where `documents` maps each collection
 * to complete documents. `records` maps collections to records that need only their own fields.
 */
export function buildFamily({
  familyId,
  code,
  parentIds,
  parentNames = ['Mio', 'Ken'],
  createdAt,
  records,
}) {
  const completeRecord = (collection) => (record, index) => ({
    id: `${collection}-${index}`,
    familyId,
    deleted: false,
    updatedAt: record.startAt ?? record.at ?? createdAt,
    ...record,
  });
  const collections = { choreTypes: createPresetChoreTypes(createdAt), ...records };

  const family = {
    id: familyId,
    code,
    memberIds: parentIds,
    hourlyRateJpy: DEFAULT_HOURLY_RATE_JPY,
    cacheVersion: 1,
    createdAt,
    updatedAt: createdAt,
  };
  const users = parentIds.map((uid, index) => ({
    id: uid,
    authSubject: uid,
    displayName: parentNames[index],
    colour: PARENT_COLOURS[index].light,
    familyId,
    pastFamilyIds: [],
    pushToken: null,
    createdAt,
    joinedAt: createdAt,
    updatedAt: createdAt,
  }));

  const documents = { families: [family], users };
  for (const [collection, items] of Object.entries(collections)) {
    documents[collection] = items.map(completeRecord(collection));
  }
  return { id: familyId, code, parentIds, documents };
}
