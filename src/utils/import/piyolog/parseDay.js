import { TIME_PATTERN, toClockTime } from '../dateText';
import { foldWidth } from '../quantities';
import { toHeading } from './splitDays';

const PADDED_GAP_WIDTH = 3;
const AGE_PATTERN =
  /\((?:(\d{1,2}) ?(?:歳|yr?) ?)?(?:(\d{1,2}) ?(?:[かヶヵカケ]月|mo?) ?)?(\d{1,3}) ?(?:日|d)(?: old)?\)$/;
const SUMMARY_START_PATTERN = /^(母乳合計 +左|Total Breastfeeding time )/i;
const SUMMARY_END_PATTERN = /^(うんち合計 |Poop +\d+ ?times?$)/i;
const COUNT_TOTAL_PATTERN = /^[a-z][a-z -]* \d+ ?times?( [\d.,]+ ?(ml|oz))?$/i;
const NAMED_TOTAL_PATTERN = /^(\S+合計 +[左\d]|Total (sleep|breastfeeding time) |Had formula +\d)/i;
const FORMULA_TOTAL_PATTERN = /^(?:ミルク合計|Had formula) +\d+ ?(?:回|times?) +(\d+) ?ml$/i;

const isBlank = ({ text }) => text.trim() === '';

/** Returns `{ time, gapWidth, body }` for a line that starts with a time and a space, or null. */
export function splitEventLine(text) {
  const unindented = text.trimStart();
  const match = TIME_PATTERN.exec(foldWidth(unindented));
  if (!match) {
    return null;
  }
  const afterTime = unindented.slice(match[0].length);
  const body = afterTime.trimStart();
  const gapWidth = afterTime.length - body.length;
  return gapWidth > 0 || body === '' ? { time: toClockTime(match), gapWidth, body } : null;
}

function parseChild(text) {
  const heading = toHeading(text);
  const match = AGE_PATTERN.exec(heading);
  const [years, months, days] = match?.slice(1).map((part) => Number(part ?? 0)) ?? [];
  // An age in another spelling must not become part of the name, which has to stay the same.
  const name = heading.replace(/\([^()]*\d[^()]*\)$/, '').trim();
  return { name, age: match && { months: years * 12 + months, days } };
}

/** Returns the index range of the totals in `lines`. Without totals it is empty, at the end. */
function findSummary(lines, headings) {
  const findFrom = (first, pattern) =>
    headings.findIndex((heading, index) => index >= first && pattern.test(heading));
  const start = [SUMMARY_START_PATTERN, NAMED_TOTAL_PATTERN]
    .map((pattern) => findFrom(0, pattern))
    .find((index) => index >= 0);
  if (start === undefined) {
    return { start: lines.length, end: lines.length };
  }
  const lastIndex = findFrom(start, SUMMARY_END_PATTERN);
  // The English "Meal 2times" directly follows what is the last total in Japanese.
  const isTotal = (index) =>
    lines[index]?.line === lines[index - 1].line + 1 &&
    (COUNT_TOTAL_PATTERN.test(headings[index]) ||
      (lastIndex < 0 && NAMED_TOTAL_PATTERN.test(headings[index])));
  let end = Math.max(start, lastIndex) + 1;
  while (isTotal(end)) {
    end += 1;
  }
  return { start, end };
}

/**
 * Groups lines into events with their note lines. The first event shows whether the day pads its
 * times with 3 spaces; if so, a line with a shorter gap is a note that starts with a time.
 */
function groupEvents(lines) {
  const events = [];
  const strayLines = [];
  let isPadded = null;
  for (const { line, text } of lines) {
    const parts = splitEventLine(text);
    isPadded ??= parts?.body ? parts.gapWidth >= PADDED_GAP_WIDTH : null;
    if (parts && (!isPadded || parts.gapWidth >= PADDED_GAP_WIDTH)) {
      const hasLabel = parts.body !== '' && parts.gapWidth <= PADDED_GAP_WIDTH + 1;
      events.push({ line, time: parts.time, hasLabel, texts: [text], bodies: [parts.body] });
    } else if (events.length > 0) {
      events.at(-1).texts.push(text);
      events.at(-1).bodies.push(text);
    } else if (!isBlank({ text })) {
      strayLines.push({ line, text });
    }
  }
  const joinTexts = (texts) => texts.map((text) => text.trimEnd()).join('\n');
  return {
    strayLines,
    events: events.map(({ texts, bodies, ...event }) => ({
      ...event,
      text: joinTexts(texts).trim(),
      body: joinTexts(bodies).trim(),
    })),
  };
}

/** Splits the lines of a day into `{ child, events, strayLines, formulaTotalMl, diary }`. */
export function parseDay(lines) {
  const filledLines = lines.filter((entry) => !isBlank(entry));
  const headings = filledLines.map(({ text }) => toHeading(text));
  const { start, end } = findSummary(filledLines, headings);
  const hasName = start > 0 && headings[0] !== '' && !splitEventLine(filledLines[0].text);

  const getIndex = (filledIndex) =>
    filledIndex < filledLines.length ? lines.indexOf(filledLines[filledIndex]) : lines.length;
  const diaryLines = lines.slice(getIndex(end));
  const diaryText = diaryLines.map(({ text }) => text.trimEnd()).join('\n');
  const formulaTotal = headings
    .slice(start, end)
    .map((heading) => FORMULA_TOTAL_PATTERN.exec(heading))
    .find(Boolean);

  return {
    child: hasName ? { line: filledLines[0].line, ...parseChild(filledLines[0].text) } : null,
    ...groupEvents(lines.slice(getIndex(hasName ? 1 : 0), getIndex(start))),
    formulaTotalMl: formulaTotal ? Number(formulaTotal[1]) : null,
    diary: diaryLines.length > 0 ? { line: diaryLines[0].line, text: diaryText.trim() } : null,
  };
}
