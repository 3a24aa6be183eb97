import { isExists } from 'date-fns';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'];

/** Neither app has records before 2015, which rules out most readings of a two-digit year. */
const MIN_SHORT_YEAR = 15;

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const WEEKDAY_PREFIX_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]{0,6}\.?,? /i;
const WEEKDAY_SUFFIX_PATTERN = /^ ?\([^()]{1,9}\)/;
const DATE_PATTERN =
  /^(\d{1,4}|[a-z]{3,9})(?:[-/.年] ?| )(\d{1,2}|[a-z]{3,9})(?:[-/.月,] ?| )(\d{1,4})(?!\d)[日.]?/i;

export const TIME_PATTERN =
  /^(?:(午前|午後) ?)?(\d{1,2}):(\d{2})(?::\d{2}(?:\.\d{1,9})?)?(?: ?([ap])\.?m\b\.?)?/i;

const padNumber = (value) => String(value).padStart(2, '0');
const isMonthName = (part) => /^[a-z]/i.test(part);

function parseYear(text) {
  const isShortYear = text.length === 2 && Number(text) >= MIN_SHORT_YEAR;
  return Number(isShortYear ? `20${text}` : text);
}

function parseMonth(text) {
  return isMonthName(text) ? MONTH_NAMES.indexOf(text.slice(0, 3).toLowerCase()) + 1 : Number(text);
}

function toDate(parts, order) {
  const [yearText, monthText, dayText] = [...'ymd'].map((unit) => parts[order.indexOf(unit)]);
  const [year, month, day] = [parseYear(yearText), parseMonth(monthText), Number(dayText)];
  const isValid = year >= 1000 && dayText.length <= 2 && isExists(year, month - 1, day);
  return isValid ? `${year}-${padNumber(month)}-${padNumber(day)}` : null;
}

/** Splits off the date that `text` starts with. Returns `{ parts, rest }` or null. */
export function splitDate(text) {
  const withoutWeekday = text.replace(WEEKDAY_PREFIX_PATTERN, '');
  const match = DATE_PATTERN.exec(withoutWeekday);
  const rest = match && withoutWeekday.slice(match[0].length).replace(WEEKDAY_SUFFIX_PATTERN, '');
  return match && { parts: match.slice(1), rest };
}

/** Returns the `yyyy-MM-dd` reading of `parts` in each of DATE_ORDERS, or null where it has none. */
export function listDateReadings(parts) {
  const isDayBeforeName = isMonthName(parts[1]) && parts[0].length <= 2;
  return DATE_ORDERS.map((order) =>
    isDayBeforeName && order !== 'dmy' ? null : toDate(parts, order),
  );
}

/** Converts a match of TIME_PATTERN to `HH:mm`, or null when no clock shows that time. */
export function toClockTime([, japanesePeriod, hourText, minuteText, periodLetter]) {
  const period = japanesePeriod ?? periodLetter?.toLowerCase();
  const hour = Number(hourText);
  if (hour > (period ? 12 : 23) || Number(minuteText) > 59) {
    return null;
  }
  const isAfternoon = period === '午後' || period === 'p';
  return `${padNumber(period ? (hour % 12) + (isAfternoon ? 12 : 0) : hour)}:${minuteText}`;
}
