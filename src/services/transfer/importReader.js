import { getStringAsync } from 'expo-clipboard';
import { ImportError } from '../../utils/import/ImportError';
import { assertImportSize, openExportFile } from '../../utils/import/openExportFile';
import { createRowCollector } from '../../utils/import/rowCollector';
import { getServices } from '../serviceRegistry';
import { yieldToEventLoop } from '../yieldToEventLoop';

// An input is `{ name, text }`. Pasted text has no name.

/** Parsing returns to the event loop after this long, so that the screen can draw and respond. */
const TIME_SLICE_MS = 30;

async function readInput({ name, readText }) {
  try {
    return { name, text: await readText() };
  } catch (error) {
    // iOS rejects text that does not decode, where Android substitutes U+FFFD.
    const message = `Reading ${name} failed: ${error.message}`;
    throw new ImportError('unreadableFile', message, { fileName: name });
  }
}

/** Resolves to the inputs of the files that the user picks, in name order; none after a cancel. */
export async function pickInputs() {
  const files = await getServices().documentPicker.pickTextFiles();
  try {
    assertImportSize(files.reduce((total, { size }) => total + size, 0));
    const inputs = await Promise.all(files.map(readInput));
    return inputs.sort((a, b) => (a.name < b.name ? -1 : 1));
  } finally {
    files.forEach((file) => file.release());
  }
}

export async function pasteInputs() {
  const text = await getStringAsync();
  if (text.trim() === '') {
    throw new ImportError('emptyClipboard', 'The clipboard has no text.');
  }
  return [{ text }];
}

/**
 * Parses `inputs` as one import, and resolves to the collector's result with `source` and
 * `fileNames`, or to null once `signal` is aborted. `onProgress` gets a fraction from 0 to 1.
 */
export async function parseInputs(inputs, { dateOrder, signal, onProgress }) {
  const collector = createRowCollector({ now: Date.now() });
  let source = null;
  let sliceStart = -Infinity;

  async function collectRows(file, fileIndex) {
    for (const row of file.rows) {
      collector.addRow({ ...row, fileIndex });
      if (performance.now() - sliceStart > TIME_SLICE_MS) {
        onProgress((fileIndex + (row.progress ?? row.line / file.lineCount)) / inputs.length);
        await yieldToEventLoop();
        sliceStart = performance.now();
      }
      if (signal.aborted) {
        return;
      }
    }
  }

  for (const [fileIndex, { name, text }] of inputs.entries()) {
    try {
      const file = openExportFile(text, { dateOrder });
      source ??= file.source;
      if (file.source !== source) {
        throw new ImportError('mixedSources', `The sources ${source} and ${file.source} differ.`);
      }
      await collectRows(file, fileIndex);
    } catch (error) {
      throw Object.assign(error, { values: { ...error.values, fileName: name } });
    }
    if (signal.aborted) {
      return null;
    }
  }
  return { ...collector.getResult(), source, fileNames: inputs.map(({ name }) => name) };
}
