import { MAX_EVENT_DURATION_MS } from '../../functions/src/domain/limits';
import { MINUTE_MS } from '../constants/time';

// Each function returns the key of a message under `form.`, or null. A value that is already
// saved is not "in the future": another phone's clock or time zone may be ahead.

const EARLIEST_DATE = '2000-01-02';
const EARLIEST_INSTANT = Date.parse(EARLIEST_DATE);

/** Forms know the time to the minute, and pickers keep the seconds of their value. */
const FUTURE_TOLERANCE_MS = 2 * MINUTE_MS;

export function findDateError(date, { today, savedDate }) {
  if (date === null) {
    return 'choose';
  }
  if (date < EARLIEST_DATE) {
    return 'tooEarly';
  }
  return date > today && date !== savedDate ? 'inFuture' : null;
}

export function findInstantError(instant, { now, savedInstant }) {
  if (instant === null || instant === savedInstant) {
    return null;
  }
  if (instant < EARLIEST_INSTANT) {
    return 'tooEarly';
  }
  return instant > now + FUTURE_TOLERANCE_MS ? 'inFuture' : null;
}

export function findEndError(startAt, endAt) {
  if (endAt === null) {
    return null;
  }
  if (endAt < startAt) {
    return 'endBeforeStart';
  }
  return endAt - startAt > MAX_EVENT_DURATION_MS ? 'durationTooLong' : null;
}
