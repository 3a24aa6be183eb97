import { listDateReadings, splitDate } from '../dateText';
import { foldWidth } from '../quantities';

const MAX_HEADING_LENGTH = 60;
const TITLE_PATTERN = /^(?:【ぴよログ】|ぴよログ-|\[PiyoLog\]) ?(.*)$/i;
/** Joining files that lack a final line break puts a title at the end of another line. */
const JOINED_TITLE_PATTERN = /(?:【ぴよログ】|ぴよログ-|\[PiyoLog\])[\w ,]{0,20}\d{4}.{0,12}$/;
const SEPARATOR_PATTERN = /^-{5,}$/;
const YEAR_PATTERN = /\d{4}/;

/** Returns a line in the form that the patterns expect, or '' when it is too long for a heading. */
export function toHeading(text) {
  const trimmed = text.trim();
  return trimmed.length > MAX_HEADING_LENGTH ? '' : foldWidth(trimmed);
}

export function isPiyoLogTitle(text) {
  return TITLE_PATTERN.test(toHeading(text));
}

function parseDate(heading) {
  const { parts, rest } = splitDate(heading) ?? {};
  const readings = rest === '' ? listDateReadings(parts).filter(Boolean) : [];
  return new Set(readings).size === 1 ? readings[0] : null;
}

function* listLines(texts, startIndex) {
  for (let index = startIndex; index < texts.length; index += 1) {
    const text = texts[index];
    const titleIndex = text.search(JOINED_TITLE_PATTERN);
    const parts = titleIndex > 0 ? [text.slice(0, titleIndex), text.slice(titleIndex)] : [text];
    yield* parts.map((part) => ({ line: index + 1, text: part }));
  }
}

/**
 * Yields `{ date, lines }` for each day, with lines as `{ line, text }`. `date` is null for lines
 * that follow no valid date. A separator that no date follows is part of a note or diary.
 */
export function* splitDays(texts, startIndex) {
  let day = { date: null, lines: [] };
  /** The separator and blank lines whose meaning depends on the next line. */
  let heldLines = [];
  let isDateExpected = false;

  for (const entry of listLines(texts, startIndex)) {
    const heading = toHeading(entry.text);
    const title = TITLE_PATTERN.exec(heading)?.[1];
    const isTitle = title === '' || YEAR_PATTERN.test(title ?? '');
    const isDate = isDateExpected && YEAR_PATTERN.test(heading) && splitDate(heading) !== null;

    if (isTitle || isDate) {
      yield day;
      day = { date: parseDate(title ?? heading), lines: [] };
      heldLines = [];
      isDateExpected = isTitle && day.date === null;
    } else if (SEPARATOR_PATTERN.test(heading) || (isDateExpected && entry.text.trim() === '')) {
      heldLines.push(entry);
      isDateExpected = true;
    } else {
      heldLines.forEach((heldLine) => day.lines.push(heldLine));
      day.lines.push(entry);
      heldLines = [];
      isDateExpected = false;
    }
  }
  yield day;
}
