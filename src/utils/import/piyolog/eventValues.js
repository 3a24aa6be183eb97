import { foldWidth, readQuantity } from '../quantities';
import { getNursingFields } from '../rows';

// Each reader takes the text after a label, and returns its value and the remaining `note`.

const MAX_VALUE_LENGTH = 80;
const MINUTES = '\\d{1,4} ?(?:分|min|m)';
const DURATION = `(?:\\d{1,3} ?(?:時間|h)(?: ?${MINUTES})?|${MINUTES})(?![a-z])`;
const SIDE = `([左右LR])(?: ?(${DURATION})|(?= |$))`;
const SIDES_PATTERN = new RegExp(`^${SIDE}(?: ?([/→▶←◀])[\\ufe0e\\ufe0f]? ?${SIDE})?`);
/** The left side is always printed first, and an arrow points to the side that was used last. */
const LAST_SIDES_BY_ARROW = { '→': 'r', '▶': 'r', '←': 'l', '◀': 'l' };
const DURATION_PATTERN = new RegExp(`^\\( ?(?:(${DURATION})|!) ?\\)`);
const PARENTHESES_PATTERN = /^\(([^()\n]*)\)/;
const DEFAULT_STOOL_TOKEN_PATTERN = /^(ふつう|normal)$/i;

const foldStart = (text) => foldWidth(text.slice(0, MAX_VALUE_LENGTH));
const getRest = (text, length = 0) => text.slice(length).trim();

function toMinutes(duration) {
  const hours = /(\d+) ?(?:時間|h)/.exec(duration)?.[1] ?? 0;
  const minutes = /(\d+) ?(?:分|m)/.exec(duration)?.[1] ?? 0;
  return Number(hours) * 60 + Number(minutes);
}

/** `value` is null when the text does not start with a quantity. */
export function readMeasurement(text, dimension) {
  const quantity = readQuantity(foldStart(text), dimension);
  return { value: quantity?.value ?? null, note: getRest(text, quantity?.length) };
}

/** `minutes` is null without a duration, and for "( ! )", the mark of an unpaired record. */
export function readDuration(text) {
  const [matchedText, duration] = DURATION_PATTERN.exec(foldStart(text)) ?? [];
  return {
    minutes: duration ? toMinutes(duration) : null,
    note: getRest(text, matchedText?.length),
  };
}

export function readNursing(text) {
  const [matchedText, ...groups] = SIDES_PATTERN.exec(foldStart(text)) ?? [];
  const [firstSide, arrow, secondSide] = [groups.slice(0, 2), groups[2], groups.slice(3)];
  const minutes = {};
  for (const [side, duration] of [firstSide, secondSide].filter(([name]) => name)) {
    minutes['左L'.includes(side) ? 'left' : 'right'] = duration ? toMinutes(duration) : null;
  }
  const rest = getRest(text, matchedText?.length);
  const parentheses = PARENTHESES_PATTERN.exec(foldStart(rest));
  const volume = parentheses && readQuantity(parentheses[1], 'volume');
  const hasVolume = Boolean(volume) && volume.length === parentheses[1].length;
  return {
    ...getNursingFields(minutes.left, minutes.right, LAST_SIDES_BY_ARROW[arrow]),
    amountMl: (hasVolume && volume.value) || null,
    note: hasVolume ? getRest(rest, parentheses[0].length) : rest,
  };
}

/** `details` lists amount, consistency and colour without the defaults, which Android omits. */
export function readStool(text) {
  const [matchedText, tokens = ''] = PARENTHESES_PATTERN.exec(foldStart(text)) ?? [];
  const details = tokens.split('/').filter((token) => !DEFAULT_STOOL_TOKEN_PATTERN.test(token));
  return { details: details.join('/'), note: getRest(text, matchedText?.length) };
}
