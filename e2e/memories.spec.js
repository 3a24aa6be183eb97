import { decode } from 'jpeg-js';
import { readServerDocuments } from '../dev/seed/admin';
import { drawMemoryPhoto } from '../dev/seed/drawMemoryPhoto';
import { HOUR_MS } from '../src/constants/time';
import { buildCareEvent } from '../test/support/factories';
import {
  buildBookGrowthEntry,
  buildBookThankYou,
  buildMemory,
  buildPhoto,
} from '../test/support/memoryFactories';
import { seedTestFamily } from '../test/support/seedTestFamily';
import { getButton, openRoute, openTab, restartOffline, setOffline } from './support/actions';
import { expect, test, waitUntilSynced, waitUntilBackfilled } from './support/fixtures';
import { choosePhoto, getMemoryCards } from './support/memoryPhotos';
import { captureSharedFile, printToPdf } from './support/pdf';

const MARKUP = '<b>37.5</b> & =1+1';
const NOW = Date.parse('2025-06-10T13:05:00+09:00');

/** An APP1 segment with orientation 6 (rotate 90° clockwise) and a GPS directory. */
const EXIF_SEGMENT = Buffer.concat([
  Buffer.from('ffe10046457869660000' + '4d4d002a00000008' + '0002', 'hex'),
  Buffer.from('011200030000000100060000' + '882500040000000100000026' + '00000000', 'hex'),
  Buffer.from('0001' + '001200020000000600000038' + '00000000', 'hex'),
  Buffer.from('TOKYO\0'),
]);

const drawJpeg = (scene, options) => Buffer.from(drawMemoryPhoto(scene, options), 'base64');

function getPhotoWidth(page) {
  return getMemoryCards(page)
    .locator('img')
    .evaluateAll((images) => images[0]?.naturalWidth);
}

async function listPhotoFiles(page) {
  const keys = await page.evaluate(() => window.futaba.services.storage.getAllKeys());
  return keys.filter((key) => key.startsWith('files/'));
}

async function openMemories(page) {
  await openTab(page, 'More');
  await page.getByRole('button', { name: /^Memories/ }).click();
  return page;
}

async function saveWithPhoto(page, jpeg) {
  await choosePhoto(page, jpeg);
  await expect(getButton(page, 'Choose photo')).toBeEnabled({ timeout: 60_000 });
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a photo reaches the partner resized, upright and without its location', async ({
  openHome,
}) => {
  const family = await seedTestFamily();
  const mio = await openMemories(await openHome(family.mioId));
  const ken = await openMemories(await openHome(family.kenId));
  const pixels = drawJpeg('park', { size: 2000, noise: 12 });
  const original = Buffer.concat([pixels.subarray(0, 2), EXIF_SEGMENT, pixels.subarray(2)]);
  expect(original.length).toBeGreaterThan(500_000);

  await getButton(mio, 'First smile').click();
  await saveWithPhoto(mio, original);

  await expect(getMemoryCards(ken)).toContainText('First smile');
  await expect.poll(() => getPhotoWidth(ken), { timeout: 60_000 }).toBe(1200);
  const [photo] = await readServerDocuments(family.id, 'photos');
  const uploaded = Buffer.from(photo.jpegBase64, 'base64');
  expect(uploaded.length).toBeLessThanOrEqual(500_000);
  expect(decode(uploaded).height).toBe(1600);
  expect([uploaded.includes('Exif'), uploaded.includes('TOKYO')]).toEqual([false, false]);
});

test('a photo added offline survives a restart, and is uploaded once', async ({ openHome }) => {
  const family = await seedTestFamily();
  const page = await openMemories(await openHome(family.mioId));
  await setOffline(page, true);
  await getButton(page, 'First smile').click();
  await saveWithPhoto(page, drawJpeg('bath'));

  const reconnect = await restartOffline(page);
  await openMemories(page);
  await expect(getMemoryCards(page)).toContainText('Pending');
  await expect.poll(() => getPhotoWidth(page)).toBe(800);

  await reconnect();
  await waitUntilSynced(page);
  const photos = await readServerDocuments(family.id, 'photos');
  expect(photos.map(({ jpegBase64 }) => decode(Buffer.from(jpegBase64, 'base64')).width)).toEqual([
    800,
  ]);
  expect(await readServerDocuments(family.id, 'memories')).toMatchObject([
    { text: 'First smile', photoUri: `photos/${photos[0].id}` },
  ]);
});

test('a replaced or deleted photo leaves the server and both phones', async ({ openHome }) => {
  const records = ({ mioId: createdBy }) => ({
    memories: [buildMemory({ createdBy, photoUri: 'photos/old' })],
    photos: [buildPhoto({ id: 'old', createdBy, jpegBase64: drawMemoryPhoto('bath') })],
  });
  const family = await seedTestFamily({ records });
  const mio = await openMemories(await openHome(family.mioId));
  const ken = await openMemories(await openHome(family.kenId));
  await expect.poll(() => getPhotoWidth(ken)).toBe(800);

  await getMemoryCards(mio).click();
  await getButton(mio, 'Edit').click();
  await saveWithPhoto(mio, drawJpeg('blanket'));
  await expect.poll(() => getPhotoWidth(ken), { timeout: 60_000 }).toBe(600);
  expect(await listPhotoFiles(ken)).toEqual([expect.not.stringContaining('old.jpg')]);

  await getMemoryCards(mio).click();
  await getButton(mio, 'Edit').click();
  await getButton(mio, 'Delete').click();
  await getButton(mio.getByRole('alertdialog'), 'Delete').click();
  await expect(getMemoryCards(ken)).toHaveCount(0);
  await waitUntilSynced(mio);
  await expect.poll(() => Promise.all([mio, ken].map(listPhotoFiles))).toEqual([[], []]);
  const photos = await readServerDocuments(family.id, 'photos');
  expect(photos.map(({ jpegBase64 }) => jpegBase64)).toEqual([undefined, undefined]);
});

function createBookRecords({ mioId, kenId }) {
  const at = Date.parse('2025-05-12T10:00:00+09:00');
  const createEvent = (values) => buildCareEvent({ loggerId: mioId, startAt: at, ...values });
  return {
    careEvents: [
      ...[120, 80, null].map((amountMl) => createEvent({ type: 'bottle', amountMl })),
      { loggerId: mioId, startAt: at, importId: null, deleted: true },
      createEvent({ type: 'sleep', endAt: at + 8 * HOUR_MS, importId: 'import' }),
      createEvent({ type: 'bath', loggerId: kenId }),
    ],
    growthEntries: [
      buildBookGrowthEntry({ date: '2025-04-28', weightKg: 6.1 }),
      buildBookGrowthEntry({ date: '2025-05-28', weightKg: 6.4, heightCm: 61.5 }),
    ],
    memories: [
      buildMemory({ createdBy: kenId, date: '2025-05-10', photoUri: 'photos/park' }),
      buildMemory({ createdBy: mioId, date: '2025-05-11', text: MARKUP, importId: 'import' }),
    ],
    photos: [buildPhoto({ id: 'park', createdBy: kenId, jpegBase64: drawMemoryPhoto('park') })],
    thankYous: [buildBookThankYou({ fromId: kenId, toId: mioId, at, note: 'For the night shift' })],
  };
}

async function openBook(openHome, locale) {
  const family = await seedTestFamily({ now: NOW, records: createBookRecords });
  const page = await openHome(family.mioId, { now: NOW, locale });
  await waitUntilBackfilled(page);
  return page;
}

/** Returns the file name, the image count and each page's text, without white space. */
async function printBook(browser, page, buttonName) {
  const { fileName, text } = await captureSharedFile(page, () =>
    getButton(page, buttonName).click(),
  );
  const pages = (await printToPdf(browser, text)).map(removeSpaces);
  return { fileName, pages, imageCount: text.split('<img').length - 1 };
}

function removeSpaces(text) {
  return text.replace(/\s/g, '');
}

function expectTexts(pageText, texts) {
  texts.forEach((text) => expect(pageText).toContain(removeSpaces(text)));
}

// prettier-ignore
const BOOKS = {
  en: {
    buttonNames: ['Memory book', 'Create PDF'],
    cover: ['Hana', 'April 2025 – May 2025', 'Born 10 April 2025', 'With love, Mio and Ken'],
    may: [
      'May 2025', '1 month old', '6.4 kg', '+0.3 kg', '61.5 cm', '3 bottles · 200 ml',
      '8 h in all', 'Mio 1 h', 'Ken 20 min', '1 thank-you between us', 'Ken to Mio',
    ],
    closing: ['Our days together', 'Feeds 3', 'Dear Hana,'],
  },
  ja: {
    buttonNames: ['思い出ブック', 'PDFをつくる'],
    cover: ['Hana', '2025年4月10日生まれ', 'Mio・Ken より'],
    may: [
      '2025年5月', '生後1か月', '6.4kg', '+0.3kg', '61.5cm', 'ミルク3回 · 200ml', 'ぜんぶで8時間',
      'Mio 1時間', 'Ken 20分', 'ふたりの「ありがとう」1回', 'Ken から Mio へ',
    ],
    closing: ['いっしょに過ごした日々', '授乳 3', 'Hana へ'],
  },
};

for (const [language, { buttonNames, cover, may, closing }] of Object.entries(BOOKS)) {
  test(`the book prints as a PDF with each month’s content (${language})`, async ({
    openHome,
    browser,
  }) => {
    const page = await openBook(openHome, language);
    await openRoute(page, 'Memories');
    await getButton(page, buttonNames[0]).click();
    const { fileName, pages, imageCount } = await printBook(browser, page, buttonNames[1]);

    expect(fileName).toContain('2025-04-2025-06.pdf');
    expect([pages.length, imageCount]).toEqual([4, 2]);
    expectTexts(pages[0], cover);
    expectTexts(pages[1], ['6.1 kg']);
    expectTexts(pages[2], [...may, 'First giggle', MARKUP, 'For the night shift']);
    expectTexts(pages[3], closing);
  });
}

test('offline, the book is built from the cache and names the missing photo', async ({
  openHome,
  browser,
}) => {
  const page = await openBook(openHome, 'en');
  await restartOffline(page);
  await openMemories(page);
  await getButton(page, 'Memory book').click();
  await getButton(page, 'Create PDF').click();
  await expect(page.getByRole('alertdialog')).toContainText('1 photo isn’t on this phone');

  const { pages, imageCount } = await printBook(browser, page, 'Create anyway');
  expect(imageCount).toBe(0);
  expectTexts(pages.join(''), [...BOOKS.en.may, 'First giggle', 'The photo was not on this phone']);
});
