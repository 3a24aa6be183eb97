import { readServerDocuments } from '../dev/seed/admin';
import { runWithoutTriggers } from '../dev/seed/writeFamily';
import { IMPORT_COLLECTIONS, MAX_LIVE_IMPORT_SIZE } from '../functions/src/domain/importRecords';
import { addDaysToDate, toDateString } from '../src/utils/dates';
import {
  buildPiyoLogText,
  generateHuckleberryText,
  getFixturePath,
} from '../test/support/exportFiles';
import { seedTestFamily } from '../test/support/seedTestFamily';
import { getButton, getTimelineRows, openRoute, restartApp } from './support/actions';
import { expect, test, waitUntilSynced } from './support/fixtures';
import { createTextFile, pickFiles } from './support/importActions';

/** The first call of a function starts its process in the emulator. */
const SERVER_TIMEOUT = { timeout: 60_000 };

async function readImportedRecords(family) {
  const lists = IMPORT_COLLECTIONS.map((name) => readServerDocuments(family.id, name));
  return (await Promise.all(lists)).flat();
}

async function importFiles(page, files, expectedTitle) {
  await openRoute(page, 'Import');
  await pickFiles(page, files);
  await page.getByRole('button', { name: /^Import [\d,]+ records?$/ }).click();
  await expect(page.getByText(expectedTitle)).toBeVisible(SERVER_TIMEOUT);
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Done')).toBeHidden();
}

for (const [source, firstName, secondName, recordCount] of [
  ['PiyoLog', 'piyolog-ios-monthly.txt', 'piyolog-android-monthly.txt', 18],
  ['Huckleberry', 'huckleberry.csv', 'huckleberry.csv', 11],
]) {
  test(`${source} imported by both parents gives the same records as once`, async ({
    openHome,
  }) => {
    const family = await seedTestFamily();
    const mio = await openHome(family.mioId);
    await importFiles(mio, getFixturePath(firstName), `${recordCount} records imported`);
    const expectedRecords = await readImportedRecords(family);

    const ken = await openHome(family.kenId, { timezoneId: 'Europe/Berlin' });
    await importFiles(ken, getFixturePath(secondName), 'Nothing new to add');

    expect(expectedRecords).toHaveLength(recordCount);
    expect(await readImportedRecords(family)).toEqual(expectedRecords);
    expect(await readServerDocuments(family.id, 'pointEntries')).toEqual([]);
  });
}

test("pasted records reach the partner's Home, go with Undo and can be imported again", async ({
  openHome,
}) => {
  const date = addDaysToDate(toDateString(Date.now()), -1);
  const now = Date.parse(`${date}T13:00+09:00`);
  const text = buildPiyoLogText(['09:00   ミルク 120ml', '10:00   お風呂'], date);
  const family = await seedTestFamily();
  const permissions = ['clipboard-read', 'clipboard-write'];
  const ken = await openHome(family.kenId, { now });
  const mio = await openHome(family.mioId, { now, permissions });

  await openRoute(mio, 'Import');
  await mio.evaluate((value) => navigator.clipboard.writeText(value), text);
  await getButton(mio, 'Paste copied text').click();
  await getButton(mio, 'Import 2 records').click();
  await expect(getTimelineRows(ken)).toHaveText([/Bath/, /120 ml/], SERVER_TIMEOUT);

  await getButton(mio, 'Import more').click();
  await mio.getByRole('button', { name: /^Undo import/ }).click();
  await getButton(mio, 'Delete records').click();
  await expect(getTimelineRows(ken)).toHaveCount(0, SERVER_TIMEOUT);
  await expect(mio.getByTestId('import-row')).toHaveCount(0);

  await importFiles(ken, createTextFile('day.txt', text), '2 records imported');
  await expect(getTimelineRows(ken).getByRole('img', { name: 'Ken' })).toHaveCount(2);
});

test('an import that lost its connection is finished after a restart', async ({ openHome }) => {
  const family = await seedTestFamily();
  const page = await openHome(family.mioId);
  const file = createTextFile('huckleberry.csv', generateHuckleberryText(450));
  let chunkCount = 0;
  await page.route('**/addImportRecords', (route) => {
    chunkCount += route.request().method() === 'POST' ? 1 : 0;
    return chunkCount === 2 ? route.abort() : route.continue();
  });

  await runWithoutTriggers(async () => {
    await openRoute(page, 'Import');
    await pickFiles(page, file);
    await getButton(page, 'Import 450 records').click();
    await expect(page.getByText('The import didn’t finish')).toBeVisible(SERVER_TIMEOUT);

    await restartApp(page);
    await waitUntilSynced(page);
    await openRoute(page, 'Import');
    await expect(page.getByTestId('import-row')).toContainText(/400 records.*Unfinished/s);
    await importFiles(page, file, '450 records imported');
  });

  expect(await readServerDocuments(family.id, 'careEvents')).toHaveLength(450);
  expect(await readServerDocuments(family.id, 'imports')).toMatchObject([{ status: 'complete' }]);
});

test("a bulk import reaches the partner's phone", async ({ openHome }) => {
  const now = Date.parse('2024-12-31T23:00+09:00');
  const family = await seedTestFamily({ now });
  const ken = await openHome(family.kenId, { now });
  const mio = await openHome(family.mioId);
  const file = createTextFile('long.csv', generateHuckleberryText(MAX_LIVE_IMPORT_SIZE + 20));

  await runWithoutTriggers(() => importFiles(mio, file, '2,020 records imported'));
  await expect(getTimelineRows(ken).first()).toContainText('21:05', SERVER_TIMEOUT);
});

test('a file in Shift_JIS is refused with its cause', async ({ openHome }) => {
  const page = await openHome((await seedTestFamily()).mioId);
  const titleBytes = Buffer.from('817982d282e6838d834f817a', 'hex');
  await openRoute(page, 'Import');
  await pickFiles(page, createTextFile('june.txt', titleBytes));
  await expect(page.getByRole('alert')).toContainText('Line 1 isn’t UTF-8 text');
});
