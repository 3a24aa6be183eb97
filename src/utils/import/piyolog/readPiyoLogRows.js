import { findInvalidField } from '../../../../functions/src/domain/importRecords';
import { MAX_LENGTHS } from '../../../../functions/src/domain/limits';
import { toInstant } from '../../dates';
import {
  createCareRow,
  createNoticeRow,
  createSkipRow,
  createSourceKeyGenerator,
  joinLines,
} from '../rows';
import { splitLabel } from './labels';
import { mapEvent } from './mapEvent';
import { parseDay, splitEventLine } from './parseDay';
import { splitDays } from './splitDays';

const GROWTH_FIELDS = ['heightCm', 'weightKg', 'headCm'];
const DIARY_PART_PATTERN = new RegExp(`[^]{1,${MAX_LENGTHS.note}}(?![\\udc00-\\udfff])`, 'g');

const skipLine = ({ line, text }, reason) => ({ ...createSkipRow(reason), line, text });

function readEvent(event, date) {
  if (event.time === null || !event.hasLabel) {
    return [skipLine(event, event.time === null ? 'invalidDate' : 'emptyLabel')];
  }
  const localTime = `${date}T${event.time}`;
  const at = toInstant(localTime);
  const labelled = splitLabel(event.body);
  return mapEvent({ ...labelled, date, at }).map((row) => ({
    ...row,
    line: event.line,
    text: event.text,
    at,
    localTime,
    kind: labelled.kind === 'custom' ? labelled.label : labelled.kind,
  }));
}

/** Returns the group of rows that can become one record: a minute's diaper or a day's growth. */
function getMergeGroup({ collection, fields, localTime }) {
  if (collection === 'growthEntries') {
    return 'growth';
  }
  return fields?.type === 'diaper' ? localTime : null;
}

/** Returns the fields of one record for both rows, or null when they are separate records. */
function mergeFields({ collection, fields: first }, { fields: second }) {
  if (collection === 'growthEntries') {
    const field = GROWTH_FIELDS.find((name) => second[name] !== null);
    return first[field] === null ? { ...first, [field]: second[field] } : null;
  }
  return first.diaper === second.diaper || first.diaper === 'both'
    ? null
    : { ...first, diaper: 'both', note: joinLines(first.note, second.note) };
}

function mergeRows(rows) {
  const targets = new Map();
  return rows.filter((row) => {
    const group = getMergeGroup(row);
    if (!group || findInvalidField(row.collection, row.fields)) {
      return true;
    }
    const target = targets.get(group);
    const fields = target && mergeFields(target, row);
    if (fields && !findInvalidField(row.collection, fields)) {
      target.fields = fields;
      return false;
    }
    targets.set(group, row);
    return true;
  });
}

/** A diary has no time, so it follows the day's last event. A long one becomes several notes. */
function readDiary({ line, text }, date, at) {
  return (text.match(DIARY_PART_PATTERN) ?? []).map((note, index) => ({
    ...createCareRow({ type: 'note', startAt: at + index, note }),
    line,
    text: note,
    at,
    localTime: date,
    kind: 'diary',
  }));
}

function getKeyKind({ collection, fields, kind }) {
  if (collection === 'growthEntries') {
    return 'growth';
  }
  return fields?.type === 'diaper' ? 'diaper' : kind;
}

function* readDay({ date, lines }) {
  const { child, events, strayLines, formulaTotalMl, diary } = parseDay(lines);
  if (child) {
    yield { role: 'child', date, ...child };
  }
  yield* strayLines.map((entry) => skipLine(entry, 'unrecognized'));

  const rows = mergeRows(events.flatMap((event) => readEvent(event, date)));
  const lastAt = rows.findLast((row) => row.at)?.at ?? toInstant(date);
  // Each copy of a day counts from zero, so overlapping exports give the same keys.
  const getSourceKey = createSourceKeyGenerator();
  for (const row of [...rows, ...(diary ? readDiary(diary, date, lastAt) : [])]) {
    const hasKey = row.role === 'record' || row.role === 'sleepStart';
    yield hasKey ? { ...row, sourceKey: getSourceKey(getKeyKind(row), row.localTime) } : row;
  }

  const formulaMl = rows
    .filter(({ kind, role }) => kind === 'formula' && role === 'record')
    .reduce((total, { fields }) => total + fields.amountMl, 0);
  if (formulaTotalMl !== null && formulaTotalMl !== formulaMl) {
    yield { ...createNoticeRow('formulaTotal', date), line: lines.at(-1).line };
  }
}

/** Yields the rows of a PiyoLog export whose first title is `lines[startIndex]`. */
export function* readPiyoLogRows(lines, { startIndex }) {
  for (const [index, text] of lines.slice(0, startIndex).entries()) {
    if (splitEventLine(text)) {
      yield skipLine({ line: index + 1, text }, 'invalidDate');
    }
  }
  for (const day of splitDays(lines, startIndex)) {
    if (day.date) {
      yield* readDay(day);
    } else {
      const filledLines = day.lines.filter(({ text }) => text.trim() !== '');
      yield* filledLines.map((entry) => skipLine(entry, 'invalidDate'));
    }
  }
}
