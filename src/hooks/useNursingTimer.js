import { MINUTE_MS } from '../constants/time';
import { selectRecord } from '../stores/familyDataSelectors';
import { useFamilyDataStore } from '../stores/familyDataStore';
import { useLocalStateStore } from '../stores/localStateStore';
import { getTimerStatus, hasEditedMinutes, MAX_RUN_MS } from '../utils/nursingTimer';
import { useLatestCareEvent } from './useCareEvents';
import { useClock } from './useClock';
import { useUid } from './useFamily';

/** A timer that starts this soon after a one-tap feed times that feed instead of logging another. */
const ONE_TAP_ATTACH_WINDOW_MS = 10 * MINUTE_MS;

/**
 * Returns a child's timer as `{ timer, feed, status, isActive }`. The status is 'running', 'paused',
 * 'forgotten', or 'idle' when there is no timer, its pause has expired, its feed was deleted, or the
 * minutes of a forgotten one have been entered.
 */
export function useNursingTimer(childId) {
  const timer = useLocalStateStore((state) => state.nursingTimers?.[childId]);
  const status = useClock((now) => (timer ? getTimerStatus(timer, now) : 'expired'));
  const feed = useFamilyDataStore((state) =>
    status === 'expired' ? undefined : selectRecord(state, 'careEvents', timer.eventId),
  );
  const isOpen = feed && !(status === 'forgotten' && hasEditedMinutes(feed, timer));
  return isOpen
    ? { timer, feed, status, isActive: status !== 'forgotten' }
    : { status: 'idle', isActive: false };
}

/** Returns whether `feed` is saved and recent enough to still be going on. */
export function useCanTimeFeed(feed, maxAgeMs = MAX_RUN_MS) {
  return useClock((now) => Boolean(feed?.id) && now - feed.startAt < maxAgeMs);
}

/**
 * Returns the feed that a new timer belongs to: that of `eventId`, or without one the parent's
 * fresh one-tap feed. It returns undefined when the timer must log a new feed.
 */
export function useFeedToTime(childId, eventId) {
  const uid = useUid();
  const feed = useLatestCareEvent(childId, 'breast', (event) => !eventId || event.id === eventId);
  const isRecent = useCanTimeFeed(feed, eventId ? MAX_RUN_MS : ONE_TAP_ATTACH_WINDOW_MS);
  const isOwnUntimed = feed?.loggerId === uid && !feed.leftMin && !feed.rightMin;
  return isRecent && (eventId || isOwnUntimed) ? feed : undefined;
}
