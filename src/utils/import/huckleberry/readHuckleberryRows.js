import { createNoticeRow, createSkipRow, createSourceKeyGenerator } from '../rows';
import { mapRow } from './mapRow';
import { readTable, toKeyword } from './readTable';
import {
  findDateOrderIndex,
  parseDurationMinutes,
  readDateTime,
  toInterval,
  toLocalTime,
} from './rowTimes';

function readDateCell(text, line) {
  const dateTime = readDateTime(text);
  return dateTime && { ...dateTime, text, line };
}

/** Yields the rows of a Huckleberry export whose header is `lines[startIndex]`. */
export function* readHuckleberryRows(lines, { startIndex, dateOrder }) {
  // The order of day and month follows from all dates, so they are read before any row is mapped.
  const tableRows = [];
  for (const tableRow of readTable(lines, startIndex)) {
    const { cells, line } = tableRow;
    const [start, end] = [cells.start, cells.end].map((text) => readDateCell(text, line));
    tableRows.push({ ...tableRow, start, end });
    yield { role: 'progress', progress: line / lines.length / 2 };
  }
  const dateTimes = tableRows.flatMap(({ start, end }) => [start, end]).filter(Boolean);
  const orderIndex = findDateOrderIndex(dateTimes, dateOrder);
  const getSourceKey = createSourceKeyGenerator();
  const seenContents = new Set();

  function readRow({ cells, hasExtraCells, start, end }) {
    const [startTime, endTime] = [start, end].map((value) => toLocalTime(value, orderIndex));
    if (hasExtraCells) {
      return [createSkipRow('extraCells')];
    }
    if (startTime === null || (endTime === null && cells.end !== '')) {
      return [createSkipRow('invalidDate')];
    }
    const content = JSON.stringify({ ...cells, start: startTime, end: endTime });
    if (seenContents.has(content)) {
      return [createSkipRow('duplicate')];
    }
    seenContents.add(content);

    const interval = toInterval(startTime, endTime, parseDurationMinutes(cells.duration));
    return mapRow({ ...cells, ...interval, date: startTime.slice(0, 10) }).map((row) => {
      const kind = [toKeyword(cells.type), row.fields?.type].join(':');
      return { ...row, at: interval.startAt, sourceKey: getSourceKey(kind, startTime) };
    });
  }

  for (const tableRow of tableRows) {
    const { line, text, ignoredTitles } = tableRow;
    const progress = (1 + line / lines.length) / 2;
    const notices = ignoredTitles.map((title) => createNoticeRow('ignoredColumns', title));
    yield* [...readRow(tableRow), ...notices].map((row) => ({ ...row, line, text, progress }));
  }
}
