import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../constants/time';
import { getUtcOffsetMinutes, toInstant } from '../../dates';
import { parseDecimal } from '../../numberInput';
import { DATE_ORDERS, listDateReadings, splitDate, TIME_PATTERN, toClockTime } from '../dateText';
import { ImportError } from '../ImportError';
import { foldWidth } from '../quantities';

/** A spreadsheet can save a time as the days since 1899-12-30, with a fraction. */
const SERIAL_PATTERN = /^\d{5}([.,]\d+)?$/;
const SERIAL_EPOCH = Date.UTC(1899, 11, 30);

function formatSerial(text) {
  const minuteCount = Math.round((parseDecimal(text) * DAY_MS) / MINUTE_MS);
  return new Date(SERIAL_EPOCH + minuteCount * MINUTE_MS).toISOString().slice(0, 16);
}

/** Returns `{ readings, time }` for a date with a time, or null. See `listDateReadings`. */
export function readDateTime(text) {
  const date = splitDate(SERIAL_PATTERN.test(text) ? formatSerial(text) : foldWidth(text));
  const timeText = date?.rest.replace(/^(T|,? +(at )?)/, '') ?? '';
  const match = TIME_PATTERN.exec(timeText);
  const time = match?.[0] === timeText ? toClockTime(match) : null;
  const readings = time ? listDateReadings(date.parts) : [];
  return readings.some(Boolean) ? { readings, time } : null;
}

const hasOneReading = ({ readings }) => new Set(readings.filter(Boolean)).size === 1;

/**
 * Returns the index in DATE_ORDERS that fits every date of the file. `dateTimes` are the results of
 * `readDateTime` with their `line` and `text`. Throws when the dates leave the order open.
 */
export function findDateOrderIndex(dateTimes, dateOrder) {
  const numericDates = dateTimes.filter(({ text }) => /^\d{1,2}[-/.] ?\d/.test(text));
  const indexes = [...DATE_ORDERS.keys()].filter((index) =>
    numericDates.every(({ readings }) => readings[index]),
  );
  const chosenIndex = DATE_ORDERS.indexOf(dateOrder);
  const ambiguous = numericDates.find(({ readings }) => {
    const candidates = indexes.length > 0 ? indexes.map((index) => readings[index]) : readings;
    return !hasOneReading({ readings: candidates });
  });
  if (!ambiguous) {
    return indexes[0];
  }
  if (chosenIndex >= 0) {
    return chosenIndex;
  }
  const { line, text, readings } = ambiguous;
  const choices = DATE_ORDERS.map((order, index) => ({ dateOrder: order, date: readings[index] }))
    .filter((_choice, index) => indexes.length === 0 || indexes.includes(index))
    .filter(({ date }) => date);
  const message = `Line ${line}: the date ${text} has several readings. Pass dateOrder.`;
  throw new ImportError('ambiguousDate', message, { line, text, choices });
}

/** Returns `yyyy-MM-ddTHH:mm`, or null when `dateTime` is null or has no reading in the order. */
export function toLocalTime(dateTime, orderIndex) {
  if (!dateTime) {
    return null;
  }
  const { readings, time } = dateTime;
  const date = hasOneReading(dateTime) ? readings.find(Boolean) : readings[orderIndex];
  return date ? `${date}T${time}` : null;
}

/** Returns the minutes of `HH:MM`, which a spreadsheet can give seconds, or null. */
export function parseDurationMinutes(text) {
  const match = /^(\d{1,3}):([0-5]\d)(?::00)?$/.exec(text);
  return match && Number(match[1]) * 60 + Number(match[2]);
}

/** A local time occurs twice in the hour that repeats when daylight saving time ends. */
function listInstants(localTime) {
  const instant = toInstant(localTime);
  const isRepeated = getUtcOffsetMinutes(instant) - getUtcOffsetMinutes(instant + HOUR_MS) === 60;
  return isRepeated ? [instant, instant + HOUR_MS] : [instant];
}

/** Returns `{ startAt, endAt }`. The duration only settles a repeated hour or a missing end. */
export function toInterval(startTime, endTime, durationMinutes) {
  const durationMs = (durationMinutes ?? 0) * MINUTE_MS;
  if (endTime === null) {
    const startAt = toInstant(startTime);
    return { startAt, endAt: durationMs > 0 ? startAt + durationMs : null };
  }
  const getDeviation = ({ startAt, endAt }) =>
    endAt < startAt ? Number.MAX_SAFE_INTEGER : Math.abs(endAt - startAt - durationMs);
  return listInstants(startTime)
    .flatMap((startAt) => listInstants(endTime).map((endAt) => ({ startAt, endAt })))
    .sort((a, b) => getDeviation(a) - getDeviation(b))[0];
}
