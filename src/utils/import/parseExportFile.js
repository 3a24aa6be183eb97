import { openExportFile } from './openExportFile';
import { createRowCollector } from './rowCollector';

/**
 * Parses a PiyoLog or Huckleberry export in the phone's time zone, or throws an ImportError.
 * A skipped row is `{ line, text, reason }`. With `now`, later rows are skipped; `dateOrder`
 * ('dmy', 'mdy' or 'ymd') settles ambiguous dates.
 */
export function parseExportFile(text, { now, dateOrder } = {}) {
  const collector = createRowCollector({ now });
  for (const row of openExportFile(text, { dateOrder }).rows) {
    collector.addRow(row);
  }
  const { records, skippedRows } = collector.getResult();
  return { ...records, skippedRows };
}
