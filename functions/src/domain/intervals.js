/** Returns the union of `{ startAt, endAt }` intervals, oldest first, joining gaps up to `maxGapMs`. */
export function mergeIntervals(intervals, maxGapMs = 0) {
  const merged = [];
  for (const { startAt, endAt } of [...intervals].sort((a, b) => a.startAt - b.startAt)) {
    const last = merged.at(-1);
    if (last && startAt - last.endAt <= maxGapMs) {
      last.endAt = Math.max(last.endAt, endAt);
    } else {
      merged.push({ startAt, endAt });
    }
  }
  return merged;
}
