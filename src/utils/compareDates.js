/** Orders two `yyyy-MM-dd` strings. On Hermes, `localeCompare` calls the platform's slow collator. */
export function compareDates(first, second) {
  return Number(first > second) - Number(first < second);
}
