import { findInvalidField, IMPORT_COLLECTIONS } from '../../../functions/src/domain/importRecords';
import { MAX_LENGTHS } from '../../../functions/src/domain/limits';
import { MINUTE_MS } from '../../constants/time';
import { toDateString } from '../dates';
import { findEndError, findInstantError } from '../timeValidation';
import { ImportError } from './ImportError';
import { joinLines } from './rows';

/** A printed sleep duration can be rounded by a minute. */
const SLEEP_START_TOLERANCE_MS = MINUTE_MS;

/** Returns `{ reason, field }` for a record that the server would refuse, or null. */
function findRecordProblem({ collection, fields }) {
  const field = findInvalidField(collection, fields);
  if (!field) {
    return null;
  }
  const value = fields[field];
  if (Number.isNaN(value) || value === null) {
    return { reason: 'invalidValue' };
  }
  if (field === 'endAt') {
    return { reason: findEndError(fields.startAt, value) };
  }
  if (['startAt', 'at', 'date', 'utcOffsetMinutes'].includes(field)) {
    return { reason: 'invalidDate' };
  }
  return { reason: typeof value === 'number' ? 'outOfRange' : 'textTooLong', field };
}

/** Validates and deduplicates the rows of one or more files. See rows.js for their shapes. */
export function createRowCollector({ now = Infinity } = {}) {
  const records = Object.fromEntries(IMPORT_COLLECTIONS.map((collection) => [collection, []]));
  const skippedRows = [];
  const sleepStarts = [];
  const sourceKeys = new Set();
  const noticeValues = {};
  const range = { first: Infinity, last: -Infinity };
  let child = null;

  function skipRow({ fileIndex, line, text }, problem) {
    skippedRows.push({ ...(fileIndex !== undefined && { fileIndex }), line, text, ...problem });
  }

  function findRowProblem(row) {
    const timeReason = findInstantError(row.at, { now });
    if (timeReason || sourceKeys.has(row.sourceKey)) {
      return { reason: timeReason ?? 'duplicate' };
    }
    return row.role === 'record' ? findRecordProblem(row) : null;
  }

  function addTimedRow(row) {
    const problem = findRowProblem(row);
    if (problem) {
      skipRow(row, problem);
      return;
    }
    sourceKeys.add(row.sourceKey);
    if (row.role === 'sleepStart') {
      sleepStarts.push(row);
      return;
    }
    records[row.collection].push({ ...row.fields, sourceKey: row.sourceKey });
    range.first = Math.min(range.first, row.at);
    range.last = Math.max(range.last, row.at);
  }

  function addChild({ name, date, age }) {
    if (child && child.name !== name) {
      const names = { firstName: child.name, secondName: name };
      throw new ImportError('multipleChildren', 'The day headings name two children.', names);
    }
    child = child?.age ? child : { name, date, age };
  }

  /** Runs last, because a sleep's wake line can be in any of the files. */
  function pairSleepStarts() {
    const sleeps = records.careEvents
      .filter(({ type }) => type === 'sleep')
      .sort((a, b) => a.endAt - b.endAt);
    const startNotes = new Map();
    let index = 0;
    for (const start of sleepStarts.splice(0).sort((a, b) => a.at - b.at)) {
      while (sleeps[index]?.endAt <= start.at && sleeps[index].startAt < start.at) {
        index += 1;
      }
      const sleep = sleeps[index];
      const note = joinLines(startNotes.get(sleep), start.note);
      if (!sleep || start.at < sleep.startAt - SLEEP_START_TOLERANCE_MS) {
        skipRow(start, { reason: 'unfinishedSleep' });
      } else if (joinLines(note, sleep.note).length > MAX_LENGTHS.note) {
        skipRow(start, { reason: 'textTooLong', field: 'note' });
      } else {
        startNotes.set(sleep, note);
      }
    }
    for (const [sleep, note] of startNotes) {
      sleep.note = joinLines(note, sleep.note);
    }
  }

  const handlers = {
    record: addTimedRow,
    sleepStart: addTimedRow,
    child: addChild,
    skip: (row) => skipRow(row, { reason: row.reason }),
    notice: ({ notice, value }) => (noticeValues[notice] ??= new Set()).add(value),
    progress: () => {},
  };

  return {
    addRow: (row) => handlers[row.role](row),

    /** `firstDate` and `lastDate` are null without records. `notices` maps each to its values. */
    getResult() {
      pairSleepStarts();
      const hasRecords = range.first <= range.last;
      return {
        records,
        skippedRows: skippedRows.sort((a, b) => a.fileIndex - b.fileIndex || a.line - b.line),
        firstDate: hasRecords ? toDateString(range.first) : null,
        lastDate: hasRecords ? toDateString(range.last) : null,
        child,
        notices: Object.fromEntries(
          Object.entries(noticeValues).map(([notice, values]) => [notice, [...values].sort()]),
        ),
      };
    },
  };
}
