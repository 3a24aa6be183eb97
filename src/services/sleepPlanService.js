import i18next from 'i18next';
import { summarizeNights } from '../../functions/src/domain/sleepAnalysis';
import { SECOND_MS } from '../constants/time';
import { useFamilyDataStore } from '../stores/familyDataStore';
import { getPlanEndDate } from '../utils/sleepPlans';
import { callFunction } from './callableService';
import { getSyncEngine } from './session/familySession';

const ANALYSIS_TIMEOUT_MS = 30 * SECOND_MS;

/** `values` are `childId`, `method` and `startDate`. */
export function startSleepPlan(values) {
  getSyncEngine().createRecord('sleepPlans', { ...values, endDate: null, active: true });
}

export function updateSleepPlan(plan, values) {
  getSyncEngine().updateRecord('sleepPlans', plan, values);
}

export function endSleepPlan(plan) {
  updateSleepPlan(plan, { active: false, endDate: getPlanEndDate(plan, Date.now()) });
}

export function deleteSleepPlan(plan) {
  getSyncEngine().deleteRecord('sleepPlans', plan);
}

/**
 * Resolves to the server's analysis of `plan`. While the server is out of reach or lacks a change
 * to `nights`, it analyzes them on this phone instead, and the result has `isUnsaved`.
 */
export async function analyzeSleepPlan(plan, nights) {
  const isOffline = useFamilyDataStore.getState().connection === 'offline';
  const records = [plan, ...nights.flatMap(({ sleeps }) => sleeps)];
  if (isOffline || records.some(({ syncStatus }) => syncStatus === 'pending')) {
    return { summary: summarizeNights(nights), createdAt: Date.now(), isUnsaved: true };
  }
  return callFunction(
    'analyzeSleepTraining',
    { planId: plan.id, language: i18next.resolvedLanguage },
    { timeout: ANALYSIS_TIMEOUT_MS },
  );
}
