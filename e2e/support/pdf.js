import { readFile } from 'node:fs/promises';
import { extractText } from 'unpdf';

/** Runs `action`, and returns the `{ fileName, text }` that the app hands to the share sheet. */
export async function captureSharedFile(page, action, { timeout = 60_000 } = {}) {
  const [download] = await Promise.all([page.waitForEvent('download', { timeout }), action()]);
  const text = await readFile(await download.path(), 'utf8');
  return { fileName: download.suggestedFilename(), text };
}

/** Prints `html` to a real PDF, saved at `path` if given, and returns the text of each page. */
export async function printToPdf(browser, html, path) {
  const page = await browser.newPage();
  await page.setContent(html);
  const pdf = await page.pdf({ path, preferCSSPageSize: true, printBackground: true });
  await page.close();
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((pageText) => pageText.normalize('NFKC'));
}
