import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { addDaysToDate } from '../../src/utils/dates';

// Every export here is invented. No fixture comes from a real family.

export const HUCKLEBERRY_HEADER =
  '"Type","Start","End","Duration","Start Condition","Start Location","End Condition","Notes"';

const ROWS_PER_DAY = 20;
const LAST_GENERATED_DATE = '2024-12-31';

export function getFixturePath(name) {
  return resolve(__dirname, '../../src/utils/import/__tests__/fixtures', name);
}

export function readFixture(name) {
  return readFileSync(getFixturePath(name), 'utf8');
}

export function buildHuckleberryText(...rows) {
  return [HUCKLEBERRY_HEADER, ...rows, ''].join('\n');
}

/** A daily export whose first event is on line 4. */
export function buildPiyoLogText(lines, date = '2025/6/1(日)') {
  return [`【ぴよログ】${date}`, 'はな (0歳3か月12日)', '', ...lines, ''].join('\n');
}

/** Returns `createLine(date, hour, index)` for each row, grouped by day, oldest first. */
function generateDays(rowCount, createLine) {
  const dayCount = Math.ceil(rowCount / ROWS_PER_DAY);
  return Array.from({ length: dayCount }, (_, dayIndex) => {
    const date = addDaysToDate(LAST_GENERATED_DATE, dayIndex + 1 - dayCount);
    const length = Math.min(ROWS_PER_DAY, rowCount - dayIndex * ROWS_PER_DAY);
    const toLine = (_item, index) => createLine(date, String(index + 2).padStart(2, '0'), index);
    return { date, lines: Array.from({ length }, toLine) };
  });
}

/** Returns an export with `rowCount` rows, each of which becomes one care event. */
export function generateHuckleberryText(rowCount) {
  const days = generateDays(rowCount, (date, hour, index) => {
    const [start, end] = [`${date} ${hour}:05`, `${date} ${hour}:35`];
    return [
      `"Feed","${start}",,,"Formula","Bottle","120ml",`,
      `"Diaper","${start}",,"yellow",,,"Both, pee:large poo:small",`,
      `"Sleep","${start}","${end}","00:30",,,,"In the stroller"`,
      `"Feed","${start}","${end}","00:30","00:14R","Breast","00:16L",`,
    ][index % 4];
  });
  return [HUCKLEBERRY_HEADER, ...days.flatMap(({ lines }) => lines).reverse()].join('\n');
}

/** Like `generateHuckleberryText`, as one concatenated PiyoLog export. */
export function generatePiyoLogText(rowCount) {
  const events = ['ミルク 120ml', 'うんち (多め)', '起きる (0時間30分)', '母乳 左 8分 → 右 6分'];
  const days = generateDays(
    rowCount,
    (_date, hour, index) => `${hour}:35   ${events[index % 4]}   `,
  );
  const summary = ['母乳合計 左 40分 / 右 30分', 'うんち合計 5回'];
  const formatDay = ({ date, lines }) =>
    ['----------', date.replaceAll('-', '/'), 'はな', '', ...lines, '', ...summary, ''].join('\n');
  return ['【ぴよログ】2024年12月', ...days.map(formatDay)].join('\n');
}
