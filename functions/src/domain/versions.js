/** Returns an `updatedAt` above that of `knownDocument`, even when the local clock is behind. */
export function getNextUpdatedAt(now, knownDocument) {
  return Math.max(now, (knownDocument?.updatedAt ?? 0) + 1);
}
