import { useMemo, useState } from 'react';
import {
  getPlanQueryRange,
  isPlanSleep,
  listTrainingNights,
} from '../../functions/src/domain/trainingNights';
import { logError } from '../services/errorService';
import { analyzeSleepPlan } from '../services/sleepPlanService';
import { sortPlans } from '../utils/sleepPlans';
import { useCurrentMinute } from './useClock';
import { useRecordRange, useRecords } from './useRecords';

/** Returns `{ activePlan, otherPlans }`. If both parents started a plan, the newer one is active. */
export function useSleepPlans(childId) {
  const plans = sortPlans(useRecords('sleepPlans', (plan) => plan.childId === childId));
  const activePlan = plans.find((plan) => plan.active);
  return { activePlan, otherPlans: plans.filter((plan) => plan !== activePlan) };
}

/** Returns `{ nights, isLoaded, isComplete }`, as `listTrainingNights` and `useRecordRange` do. */
export function useTrainingNights(plan) {
  const now = useCurrentMinute();
  const { records, ...rangeState } = useRecordRange(
    'careEvents',
    getPlanQueryRange(plan),
    (event) => isPlanSleep(plan, event),
  );
  const nights = useMemo(() => listTrainingNights(plan, records, now), [plan, records, now]);
  return { nights, ...rangeState };
}

/**
 * Returns `{ analyses, isLoading, error, requestAnalysis }`. `analyses` is newest first, and holds
 * the result of the last request even if that is unsaved or has not reached the cache yet.
 */
export function useSleepAnalyses(plan, nights) {
  const saved = useRecords('analyses', (analysis) => analysis.planId === plan.id);
  const [{ result, isLoading = false, error }, setRequest] = useState({});

  async function requestAnalysis() {
    setRequest({ result, isLoading: true });
    try {
      setRequest({ result: await analyzeSleepPlan(plan, nights) });
    } catch (requestError) {
      logError(requestError);
      setRequest({ result, error: requestError });
    }
  }

  const isResultListed = !result || saved.some(({ id }) => id === result.id);
  const sorted = [...saved].sort((a, b) => b.createdAt - a.createdAt);
  return {
    analyses: isResultListed ? sorted : [result, ...sorted],
    isLoading,
    error,
    requestAnalysis,
  };
}
