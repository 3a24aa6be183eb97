/** Orders two `yyyy-MM-dd` strings. On Hermes, `localeCompare` calls the platform's slow collator. */
export function compareDates(first, second) {
  return Number(first > second) - Number(first < second);
}

/** Returns the earliest of some dates, or of some months. It ignores empty values. */
export function getEarliest(values) {
  return values.filter(Boolean).sort().at(0);
}

/** Returns the latest of some dates, or of some months. It ignores empty values. */
export function getLatest(values) {
  return values.filter(Boolean).sort().at(-1);
}
