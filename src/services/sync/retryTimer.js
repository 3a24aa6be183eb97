import { SECOND_MS } from '../../constants/time';

const MAX_DELAY_MS = 30 * SECOND_MS;

/** Calls `retry` after a delay that doubles from 1 s to 30 s until `reset()`. */
export function createRetryTimer(retry) {
  let delayMs = SECOND_MS;
  let timeoutId = null;

  return {
    schedule() {
      timeoutId ??= setTimeout(() => {
        timeoutId = null;
        delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
        retry();
      }, delayMs);
    },

    reset() {
      clearTimeout(timeoutId);
      timeoutId = null;
      delayMs = SECOND_MS;
    },
  };
}
