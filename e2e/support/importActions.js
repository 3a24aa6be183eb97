import { getButton } from './actions';

/** Presses the picker button, and picks `files`: paths, or results of `createTextFile`. */
export async function pickFiles(page, files, buttonName = 'Choose files') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, buttonName).click(),
  ]);
  await chooser.setFiles(files);
}

export function createTextFile(name, text) {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(text) };
}
