import { selectRecord } from '../stores/familyDataSelectors';
import { useFamilyDataStore } from '../stores/familyDataStore';
import { useLocalStateStore } from '../stores/localStateStore';
import { getTimedFields, getTimerStatus, pauseTimer, toggleTimerSide } from '../utils/nursingTimer';
import { createCareEvent, updateCareEvent } from './careEventService';

const getStoredTimer = (childId) => useLocalStateStore.getState().nursingTimers?.[childId];

function storeTimer(childId, timer) {
  useLocalStateStore.setState(({ nursingTimers }) => ({
    nursingTimers: { ...nursingTimers, [childId]: timer },
  }));
}

function saveTimedFields(timer) {
  const feed = selectRecord(useFamilyDataStore.getState(), 'careEvents', timer.eventId);
  if (feed) {
    updateCareEvent(feed, getTimedFields(timer));
  }
}

/** Ends a child's timer, and saves the time since its latest press. */
export function finishNursingTimer(childId) {
  const timer = getStoredTimer(childId);
  const now = Date.now();
  // Any other timer has nothing unsaved, and its feed may have been edited since.
  if (timer && getTimerStatus(timer, now) === 'running') {
    saveTimedFields(pauseTimer(timer, now));
  }
  storeTimer(childId, null);
}

/**
 * Runs or pauses `side` of `timer`, and saves its minutes so far. A timer without an `eventId`
 * logs a new feed. A child has one timer, so that of another feed is finished first.
 */
export function toggleNursingSide({ childId, timer, side }) {
  if (getStoredTimer(childId)?.eventId !== timer.eventId) {
    finishNursingTimer(childId);
  }
  const eventId = timer.eventId ?? createCareEvent({ childId, type: 'breast', side }).id;
  const nextTimer = toggleTimerSide({ ...timer, eventId }, side, Date.now());
  storeTimer(childId, nextTimer);
  saveTimedFields(nextTimer);
}
