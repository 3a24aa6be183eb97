import isEqual from 'fast-deep-equal';
import { useMemo } from 'react';
import { MINUTE_MS } from '../constants/time';
import { isRunningSleep } from '../utils/careEvents';
import { isOverlongSleep } from '../utils/sleepHistory';
import { estimateSleep } from '../utils/sleepPrediction';
import { useRecentRange } from './useCareEvents';
import { useClock } from './useClock';
import { useRecordRange } from './useRecords';

/** A wake-up shows no countdown, so its `remainingMinutes` is null until its time has come. */
function computeEstimate(birthDate, sleeps, now) {
  const overlongSleep = sleeps
    .filter((sleep) => isRunningSleep(sleep) && isOverlongSleep(sleep, now))
    .at(-1);
  if (overlongSleep) {
    return { kind: 'overlong', eventId: overlongSleep.id, startAt: overlongSleep.startAt };
  }
  const estimate = estimateSleep({ birthDate, sleeps, now });
  if (estimate.at === undefined) {
    return estimate;
  }
  const minutes = Math.floor(estimate.at / MINUTE_MS) - Math.floor(now / MINUTE_MS);
  const isHidden = estimate.kind === 'wake' && minutes > 0;
  // One value stands for every past time, which keeps the result stable.
  return { ...estimate, remainingMinutes: isHidden ? null : Math.max(-1, minutes) };
}

/** Returns a clock selector that computes once a minute, and keeps the identity of an equal result. */
function createEstimateSelector(birthDate, sleeps) {
  let cachedMinute;
  let cachedEstimate;
  return function selectEstimate(now) {
    const minute = Math.floor(now / MINUTE_MS);
    if (minute !== cachedMinute) {
      const estimate = computeEstimate(birthDate, sleeps, now);
      cachedMinute = minute;
      cachedEstimate = isEqual(estimate, cachedEstimate) ? cachedEstimate : estimate;
    }
    return cachedEstimate;
  };
}

/**
 * Returns the child's `estimateSleep` result with `remainingMinutes`, or
 * `{ kind: 'overlong', eventId, startAt }` for a sleep whose timer was not stopped.
 */
export function useSleepEstimate({ id, birthDate }) {
  const isMatch = (event) => event.type === 'sleep' && event.childId === id;
  const { records } = useRecordRange('careEvents', useRecentRange(), isMatch);
  return useClock(useMemo(() => createEstimateSelector(birthDate, records), [birthDate, records]));
}
