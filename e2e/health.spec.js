import { readServerDocuments } from '../dev/seed/admin';
import { DAY_MS, HOUR_MS } from '../src/constants/time';
import { addDaysToDate, addMonthsToDate, toDateString } from '../src/utils/dates';
import {
  buildGrowthEntry,
  buildIllnessEntry,
  buildMedicineDose,
  buildVaccineRecord,
} from '../test/support/healthFactories';
import { seedTestFamily } from '../test/support/seedTestFamily';
import {
  getButton,
  openRoute,
  openTab,
  pickDate,
  restartOffline,
  setOffline,
} from './support/actions';
import { expect, test, waitUntilSynced } from './support/fixtures';
import { captureSharedFile, printToPdf } from './support/pdf';

const MARKUP_NOTE = '<b>37.5</b> & =1+1';

async function openSection(page, name) {
  await openTab(page, 'Health');
  await openTab(page, name);
}

const getDoseRow = (page, title) => page.getByTestId(/-dose-row$/).filter({ hasText: title });

const listReminderDates = (page) =>
  page.evaluate(() => window.futaba.services.push.scheduled.map(({ id }) => id.slice(-10)));

async function exportReport(page, shareLabel = 'Share PDF') {
  await getButton(page, 'PDF').click();
  return captureSharedFile(page, () => getButton(page, shareLabel).click());
}

test('acceptance 8: dose 1 on 2025-01-10 puts dose 2 on 2025-02-07', async ({ openHome }) => {
  const now = Date.parse('2025-01-15T12:00+09:00');
  const family = await seedTestFamily({ now, child: { birthDate: '2024-11-01' } });
  const [mio, ken] = [await openHome(family.mioId, { now }), await openHome(family.kenId, { now })];
  await openSection(mio, 'Vaccines');
  await openSection(ken, 'Vaccines');

  await getButton(mio, 'Record Hepatitis B · dose 1').click();
  await pickDate(mio, 'Date', '2025-01-10');
  await getButton(mio, 'Save').click();

  for (const page of [mio, ken]) {
    const row = page.getByTestId('upcoming-dose-row').filter({ hasText: 'Hepatitis B · dose 2' });
    await expect(row).toContainText('7 Feb 2025');
    await expect
      .poll(() => listReminderDates(page))
      .toEqual(expect.arrayContaining(['2025-01-31', '2025-02-07']));
  }
});

test('acceptance 12: the PDF of the last month has the entries and the charts', async ({
  openHome,
  browser,
}) => {
  const family = await seedTestFamily({
    child: { allergens: ['egg'] },
    records: ({ kenId }) => ({
      vaccineRecords: [buildVaccineRecord('hepb', 1, toDateString(Date.now() - DAY_MS))],
      illnessEntries: [buildIllnessEntry(Date.now() - 45 * DAY_MS, { note: 'Before the period' })],
      careEvents: [buildMedicineDose(Date.now() - HOUR_MS, { loggerId: kenId })],
    }),
  });
  const page = await openHome(family.mioId);
  await openSection(page, 'Growth');
  await getButton(page, 'Add measurement').click();
  await page.getByLabel('Weight', { exact: true }).fill('5,35');
  await page.getByLabel('Height', { exact: true }).fill('58.2');
  await getButton(page, 'Save').click();
  await openTab(page, 'Illness');
  await getButton(page, 'Add temperature or symptoms').click();
  await page.getByLabel('Temperature', { exact: true }).fill('38.6');
  await page.getByRole('checkbox', { name: 'Cough' }).click();
  await page.getByLabel('Note', { exact: true }).fill(MARKUP_NOTE);
  await getButton(page, 'Save').click();
  await waitUntilSynced(page);

  const { fileName, text: html } = await exportReport(page);

  const pdfText = (await printToPdf(browser, html)).join('\n');
  expect(fileName).toMatch(/^Health_record-Hana-.*\.pdf/);
  for (const expectedText of [
    ...['Hana', 'Egg', '5.35 kg', '58.2 cm', 'Hepatitis B', '38.6 °C', 'Cough', MARKUP_NOTE],
    ...['Cold syrup · 2 ml', '12 mo', 'percentiles for girls', 'gives no diagnosis'],
  ]) {
    expect(pdfText).toContain(expectedText);
  }
  expect(pdfText).not.toContain('Before the period');
  expect(html.match(/(?<=<svg role="img" aria-label=")\w+/g)).toEqual([
    'Weight',
    'Height',
    'Temperature',
  ]);
});

test('a long Japanese PDF is built offline, and its table breaks between rows', async ({
  openHome,
  browser,
}) => {
  const illnessEntries = Array.from({ length: 60 }, (_, index) =>
    buildIllnessEntry(Date.now() - (index + 1) * HOUR_MS, {
      tempC: 38,
      note: `start${index}x\nせきが出る\nend${index}x`,
    }),
  );
  const family = await seedTestFamily({ records: { illnessEntries } });
  const page = await openHome(family.mioId, { locale: 'ja' });
  // The backfill starts once the first download is in storage.
  await page.waitForFunction(
    () => window.futaba.familyDataStore.getState().historyStarts.careEvents === 0,
  );
  await restartOffline(page);
  await openTab(page, '健康');

  const { text: html } = await exportReport(page, 'PDFを共有');

  const pages = await printToPdf(browser, html);
  const listNumbers = (text, prefix) => text.match(new RegExp(`(?<=${prefix})\\d+`, 'g')) ?? [];
  expect(pages.length).toBeGreaterThan(2);
  expect(pages[0]).toContain('健康記録');
  expect(listNumbers(pages.join(), 'start')).toHaveLength(60);
  for (const text of pages) {
    expect(listNumbers(text, 'end')).toEqual(listNumbers(text, 'start'));
    expect(text).toContain('おくすり');
  }
});

test('a dose that both parents record offline counts once', async ({ openHome }) => {
  const birthDate = addDaysToDate(toDateString(Date.now()), -70);
  const family = await seedTestFamily({ child: { birthDate } });
  const pages = [await openHome(family.mioId), await openHome(family.kenId)];
  for (const page of pages) {
    await openSection(page, 'Vaccines');
    await setOffline(page, true);
    await getButton(page, 'Record Pneumococcal · dose 1').click();
    await getButton(page, 'Save').click();
    await expect(page.getByTestId('given-vaccine-row')).toContainText('Pending');
  }

  for (const page of pages) {
    await setOffline(page, false);
    await waitUntilSynced(page);
  }

  const [page] = pages;
  expect(await readServerDocuments(family.id, 'vaccineRecords')).toHaveLength(2);
  await page.waitForFunction(
    () => window.futaba.familyDataStore.getState().partitions['vaccineRecords/all'].length === 2,
  );
  await expect(page.getByTestId('given-vaccine-row')).toContainText('1 of 4 doses');
  await expect(getDoseRow(page, 'Pneumococcal')).toContainText('dose 2');
});

test('a birth date saved in Los Angeles gives the same vaccine dates in Tokyo', async ({
  openHome,
}) => {
  const now = Date.parse('2025-04-01T03:00Z');
  const family = await seedTestFamily({ now });
  const mio = await openHome(family.mioId, { now, timezoneId: 'America/Los_Angeles' });
  const ken = await openHome(family.kenId, { now });

  await openRoute(mio, 'ChildForm', { childId: 'hana' });
  await pickDate(mio, 'Birth date', '2025-03-01');
  await getButton(mio, 'Save').click();

  for (const page of [mio, ken]) {
    await openSection(page, 'Vaccines');
    await expect(getDoseRow(page, 'Hepatitis B')).toContainText('2 May 2025');
  }
  expect(await readServerDocuments(family.id, 'children')).toMatchObject([
    { birthDate: '2025-03-01' },
  ]);
});

test('the server accepts the push token, selections and deletions', async ({ openHome }) => {
  const today = toDateString(Date.now());
  const family = await seedTestFamily({
    records: {
      growthEntries: [buildGrowthEntry(addMonthsToDate(today, -1), { weightKg: 4.2 })],
      illnessEntries: [buildIllnessEntry(Date.now() - HOUR_MS, { tempC: 38 })],
    },
  });
  const page = await openHome(family.kenId);
  for (const [section, testId] of [
    ['Growth', 'growth-entry-row'],
    ['Illness', 'illness-entry-row'],
  ]) {
    await openSection(page, section);
    await page.getByTestId(testId).click();
    await getButton(page, 'Delete').click();
    await expect(getButton(page, 'Cancel')).toBeVisible();
    await getButton(page, 'Delete').last().click();
    await expect(page.getByTestId(testId)).toHaveCount(0);
  }
  await openTab(page, 'Vaccines');
  await page.getByRole('button', { name: /^Vaccines to follow/ }).click();
  await page.getByRole('radio', { name: 'RotaTeq, 3 doses' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await waitUntilSynced(page);

  const read = (collection) => readServerDocuments(family.id, collection);
  expect(await read('growthEntries')).toMatchObject([{ deleted: true }]);
  expect(await read('illnessEntries')).toMatchObject([{ deleted: true }]);
  expect(await read('children')).toMatchObject([{ vaccineSelections: ['rota5'] }]);
  const profile = (await read('users')).find(({ id }) => id === family.kenId);
  expect(profile.pushToken).toBe('fake-push-token');
});
