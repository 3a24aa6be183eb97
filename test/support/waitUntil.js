import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;

/** Repeats `assertion` until it stops throwing, and rethrows its error after `timeoutMs`. */
export async function waitUntil(assertion, timeoutMs = 30_000) {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    const startTime = performance.now();
    try {
      return await assertion();
    } catch (error) {
      if (performance.now() > deadline) {
        throw error;
      }
      // A slow assertion would otherwise take the processor from the work that it waits for.
      await sleep(Math.max(POLL_INTERVAL_MS, performance.now() - startTime));
    }
  }
}
