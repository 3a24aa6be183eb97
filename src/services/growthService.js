import { getSyncEngine } from './session/familySession';

/** `values` holds `childId`, `date`, `heightCm`, `weightKg` and `headCm`. */
export function createGrowthEntry(values) {
  getSyncEngine().createRecord('growthEntries', { ...values, importId: null });
}

export function updateGrowthEntry(entry, values) {
  getSyncEngine().updateRecord('growthEntries', entry, values);
}

export function deleteGrowthEntry(entry) {
  getSyncEngine().deleteRecord('growthEntries', entry);
}
