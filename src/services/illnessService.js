import { getSyncEngine } from './session/familySession';

/** `values` holds `childId`, `at`, `tempC`, `symptoms` and `note`. */
export function createIllnessEntry(values) {
  getSyncEngine().createRecord('illnessEntries', { ...values, importId: null });
}

export function updateIllnessEntry(entry, values) {
  getSyncEngine().updateRecord('illnessEntries', entry, values);
}

export function deleteIllnessEntry(entry) {
  getSyncEngine().deleteRecord('illnessEntries', entry);
}
