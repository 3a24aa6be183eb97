import { getSyncEngine } from './session/familySession';

/** Records the `{ vaccineCode, doseNo }` doses of one visit. */
export function recordVaccineVisit({ childId, date, doses }) {
  for (const { vaccineCode, doseNo } of doses) {
    getSyncEngine().createRecord('vaccineRecords', { childId, vaccineCode, doseNo, date });
  }
}

// A given dose (see `listGivenDoses`) has two records when both parents entered it offline.

export function updateGivenDose({ records }, values) {
  records.forEach((record) => getSyncEngine().updateRecord('vaccineRecords', record, values));
}

export function deleteGivenDose({ records }) {
  records.forEach((record) => getSyncEngine().deleteRecord('vaccineRecords', record));
}
