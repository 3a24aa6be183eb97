import { readServerDocuments } from '../dev/seed/admin';
import { HOUR_MS } from '../src/constants/time';
import { buildCareEvent } from '../test/support/factories';
import { seedTestFamily } from '../test/support/seedTestFamily';
import {
  getButton,
  getTimelineRows,
  pickDate,
  pressToastAction,
  restartOffline,
  setOffline,
} from './support/actions';
import { expect, test, waitUntilSynced } from './support/fixtures';

const pressTile = (page, label) =>
  page.getByRole('button', { name: new RegExp(`^${label}`) }).click();

test("acceptance 3: a tap reaches the partner's timeline in the logger's colour", async ({
  openHome,
}) => {
  const family = await seedTestFamily();
  const [mio, ken] = [await openHome(family.mioId), await openHome(family.kenId)];

  await pressTile(mio, 'Log diaper');

  await expect(getTimelineRows(ken)).toContainText('Diaper', { timeout: 15_000 });
  await expect(getTimelineRows(ken).getByLabel('Mio')).toHaveCSS(
    'background-color',
    'rgb(200, 72, 31)',
  );
});

test('Undo removes the event from both phones', async ({ openHome }) => {
  const family = await seedTestFamily();
  const [mio, ken] = [await openHome(family.mioId), await openHome(family.kenId)];

  await pressTile(mio, 'Log bottle');
  await pressToastAction(mio, 'Undo');
  await waitUntilSynced(mio);

  await expect(getTimelineRows(mio)).toHaveCount(0);
  await expect(getTimelineRows(ken)).toHaveCount(0);
  expect(await readServerDocuments(family.id, 'careEvents')).toMatchObject([{ deleted: true }]);
});

test('acceptance 7: an allergen must be acknowledged before saving', async ({ openHome }) => {
  const family = await seedTestFamily({ child: { solidsStarted: true, allergens: ['egg'] } });
  const page = await openHome(family.mioId);

  await pressTile(page, 'Log food');
  await pressToastAction(page, 'Edit');
  await page.getByLabel('Foods', { exact: true }).fill('Egg porridge');

  await expect(page.getByRole('alert')).toContainText('Egg is on Hana’s allergy list');
  await expect(getButton(page, 'Save')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'I’ve read this' }).click();
  await getButton(page, 'Save').click();
  await expect(getTimelineRows(page)).toContainText('Egg porridge');
});

test('acceptance 10: offline events are pending, then synced without duplicates', async ({
  openHome,
}) => {
  const family = await seedTestFamily();
  const [mio, ken] = [await openHome(family.mioId), await openHome(family.kenId)];

  await setOffline(mio, true);
  for (const label of ['Log diaper', 'Log bottle', 'Log bath']) {
    await pressTile(mio, label);
  }
  await expect(getTimelineRows(mio).getByText('Pending')).toHaveCount(3);

  await setOffline(mio, false);
  await expect(getButton(mio, 'Synced')).toBeVisible();
  await expect(getTimelineRows(mio).getByText('Pending')).toHaveCount(0);
  await expect(getTimelineRows(ken)).toHaveCount(3);
  expect(await readServerDocuments(family.id, 'careEvents')).toHaveLength(3);
});

test('a cold start without network opens the cached Home with its queue', async ({ openHome }) => {
  const family = await seedTestFamily();
  const page = await openHome(family.mioId);
  await pressTile(page, 'Log bath');
  await waitUntilSynced(page);
  await setOffline(page, true);
  await pressTile(page, 'Log diaper');
  await expect(getButton(page, 'Offline (1 pending)')).toBeVisible();

  const reconnect = await restartOffline(page);
  await expect(getTimelineRows(page)).toHaveText([/Diaper.*Pending/, /Bath/]);

  await reconnect();
  await waitUntilSynced(page);
  expect(await readServerDocuments(family.id, 'careEvents')).toHaveLength(2);
});

test('the partner stops a sleep, and the logger sees how settling went', async ({ openHome }) => {
  const family = await seedTestFamily();
  const [mio, ken] = [await openHome(family.mioId), await openHome(family.kenId)];

  await pressTile(mio, 'Start sleep');
  await pressTile(ken, 'Woke up');
  await ken.getByLabel('Time to settle', { exact: true }).fill('２５');
  await ken.getByRole('radio', { name: 'Hard' }).click();
  await getButton(ken, 'Save').click();

  await expect(getTimelineRows(mio)).toContainText('Hard to settle · 25 min');
  await expect(mio.getByRole('timer')).toBeHidden();
});

test('a sleep that starts at 23:40 and is set to end at 00:10 lasts 30 minutes', async ({
  openHome,
}) => {
  const now = Date.parse('2025-06-11T00:30:00+09:00');
  const startAt = Date.parse('2025-06-10T23:40:00+09:00');
  const records = ({ mioId }) => ({
    careEvents: [buildCareEvent({ type: 'sleep', loggerId: mioId, startAt })],
  });
  const family = await seedTestFamily({ now, records });
  const page = await openHome(family.mioId, { now });

  await getTimelineRows(page).click();
  await pickDate(page, 'Woke up', '2025-06-11T00:10');
  await getButton(page, 'Save').click();

  await expect(getTimelineRows(page)).toContainText('Sleep · 30 min');
});

test('editing a note in the repeated hour of Chicago keeps both times', async ({ openHome }) => {
  const firstAt = Date.parse('2025-11-02T06:20:00Z');
  const now = firstAt + 5 * HOUR_MS;
  const records = ({ mioId }) => ({
    careEvents: [
      { startAt: firstAt, utcOffsetMinutes: -300 },
      { startAt: firstAt + HOUR_MS, utcOffsetMinutes: -360 },
    ].map((values) => buildCareEvent({ type: 'diaper', loggerId: mioId, ...values })),
  });
  const family = await seedTestFamily({ now, records });
  const page = await openHome(family.mioId, { now, timezoneId: 'America/Chicago' });
  await expect(getTimelineRows(page)).toHaveText([/1:20/, /1:20/]);

  await getTimelineRows(page).first().click();
  await page.getByLabel('Note', { exact: true }).fill('<b>37.5</b> & =1+1');
  await getButton(page, 'Save').click();
  await expect(getTimelineRows(page).first()).toContainText('<b>37.5</b> & =1+1');
  await waitUntilSynced(page);

  expect(await readServerDocuments(family.id, 'careEvents')).toMatchObject([
    { startAt: firstAt, utcOffsetMinutes: -300, note: '' },
    { startAt: firstAt + HOUR_MS, utcOffsetMinutes: -360, note: '<b>37.5</b> & =1+1' },
  ]);
});

test('the focused note stays visible when a keyboard shortens the sheet', async ({ openHome }) => {
  const page = await openHome((await seedTestFamily()).mioId);
  await pressTile(page, 'Log bottle');
  await pressToastAction(page, 'Edit');
  const note = page.getByRole('textbox', { name: 'Note' });
  await note.click();

  await page.setViewportSize({ width: 390, height: 440 });

  await expect(note).toBeInViewport({ ratio: 1 });
});
