import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS, SECOND_MS } from '../constants/time';
import { toDateString } from '../utils/dates';

const listeners = new Set();
let stopTicking = null;

function startTicking() {
  const notifyListeners = () => listeners.forEach((listener) => listener());
  const intervalId = setInterval(notifyListeners, SECOND_MS);
  const subscription = AppState.addEventListener('change', notifyListeners);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

function subscribe(listener) {
  listeners.add(listener);
  stopTicking ??= startTicking();
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      stopTicking();
      stopTicking = null;
    }
  };
}

/** Returns `select(now)`, a primitive value, and renders again only when that value changes. */
export function useClock(select) {
  return useSyncExternalStore(subscribe, () => select(Date.now()));
}

/** Returns today's date string. */
export function useToday() {
  return useClock(toDateString);
}

/** Returns the first instant of the current minute. */
export function useCurrentMinute() {
  return useClock((now) => now - (now % MINUTE_MS));
}

/** Returns the whole `unitMs` units since `instant`, and 0 when another phone's clock is ahead. */
export function useElapsed(instant, unitMs) {
  return useClock((now) => Math.max(0, Math.floor((now - (instant ?? now)) / unitMs)));
}
