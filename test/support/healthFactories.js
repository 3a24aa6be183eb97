import { buildCareEvent } from './factories';

// Each record belongs to Hana unless `values` say otherwise.

export function buildGrowthEntry(date, values) {
  const emptyValues = { weightKg: null, heightCm: null, headCm: null, importId: null };
  return { childId: 'hana', date, ...emptyValues, ...values };
}

export function buildVaccineRecord(vaccineCode, doseNo, date, values) {
  return { childId: 'hana', vaccineCode, doseNo, date, ...values };
}

export function buildIllnessEntry(at, values) {
  return { childId: 'hana', at, tempC: null, symptoms: [], note: '', importId: null, ...values };
}

/** `values` needs `loggerId`. */
export function buildMedicineDose(startAt, values) {
  const medicine = { medicineName: 'Cold syrup', medicineAmount: '2 ml' };
  return buildCareEvent({ type: 'medicine', startAt, ...medicine, ...values });
}
