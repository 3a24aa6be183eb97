import { readServerDocuments } from '../dev/seed/admin';
import { HOUR_MS } from '../src/constants/time';
import { buildCareEvent } from '../test/support/factories';
import { seedTestFamily } from '../test/support/seedTestFamily';
import { getButton, getTimelineRows, openTab, pickDate, pressToastAction } from './support/actions';
import { expect, test, waitUntilSynced } from './support/fixtures';

const toTokyoInstant = (localTime) => Date.parse(`${localTime}+09:00`);
const NOW = toTokyoInstant('2025-06-10T13:05');

function seedEvents(listEvents, options) {
  const records = (ids) => ({
    careEvents: listEvents(ids).map((values) => buildCareEvent({ loggerId: ids.mioId, ...values })),
  });
  return seedTestFamily({ now: NOW, child: { birthDate: '2024-08-01' }, records, ...options });
}

async function openMoreLink(page, title) {
  await openTab(page, 'More');
  await page.getByRole('button', { name: new RegExp(title) }).click();
}

test('History opens an old day, filters it and adds a record to it', async ({ openHome }) => {
  const startAt = toTokyoInstant('2025-02-03T09:00');
  const family = await seedEvents(({ kenId }) => [
    { type: 'bottle', amountMl: 120, startAt },
    { type: 'diaper', loggerId: kenId, startAt: startAt + HOUR_MS },
  ]);
  const page = await openHome(family.mioId, { now: NOW });

  await getButton(page, 'History').click();
  await pickDate(page, 'Date', '2025-02-03');
  await expect(getTimelineRows(page)).toHaveText([/Diaper/, /Bottle/]);
  await page.getByRole('radio', { name: 'Mio' }).click();
  await expect(getTimelineRows(page)).toHaveText([/Bottle/]);

  await getButton(page, 'Add').click();
  await getButton(page, 'Bottle').click();
  await pickDate(page, 'Time', '2025-02-03T18:30');
  await getButton(page, '80 ml').click();
  await getButton(page, 'Save').click();

  await expect(page.getByLabel('Bottle milk: 200 ml')).toBeVisible();
  await waitUntilSynced(page);
  expect(await readServerDocuments(family.id, 'careEvents')).toContainEqual(
    expect.objectContaining({ amountMl: 80, startAt: toTokyoInstant('2025-02-03T18:30') }),
  );
});

test('Home, Patterns and History show the same totals', async ({ openHome }) => {
  const family = await seedEvents(() => [
    {
      type: 'sleep',
      startAt: toTokyoInstant('2025-06-09T21:00'),
      endAt: toTokyoInstant('2025-06-10T05:30'),
    },
    ...[{ amountMl: 120 }, { amountMl: 80 }, {}, { amountMl: 60, deleted: true }].map((values) => ({
      type: 'bottle',
      startAt: NOW - HOUR_MS,
      ...values,
    })),
  ]);
  const page = await openHome(family.mioId, { now: NOW });
  const totals = '3 feeds (200 ml) · 5 h 30 min asleep';
  await expect(page.getByText(totals)).toBeVisible();

  await openMoreLink(page, 'Patterns');
  await page.getByRole('tab', { name: 'Weekly trends' }).click();
  await expect(page.getByRole('img', { name: 'Sleep (hours): 9 Jun 3 h' })).toBeVisible();
  await page.getByRole('tab', { name: '7 days' }).click();
  await getButton(page, `Tue 10 Jun: ${totals}`).click();

  for (const label of ['Feeds: 3', 'Bottle milk: 200 ml', 'Sleep: 5 h 30 min']) {
    await expect(page.getByLabel(label, { exact: true })).toBeVisible();
  }
});

test('Foods tried finds a first date months ago, and a recent food is a chip', async ({
  openHome,
}) => {
  const family = await seedEvents(() => [
    { type: 'food', foods: ['Carrot'], startAt: toTokyoInstant('2025-02-03T12:00') },
    { type: 'food', foods: ['carrot', 'Pumpkin'], startAt: NOW - 25 * HOUR_MS },
  ]);
  const page = await openHome(family.mioId, { now: NOW });

  await page.getByRole('button', { name: /^Log food/ }).click();
  await pressToastAction(page, 'Edit');
  await getButton(page, 'Pumpkin').click();
  await getButton(page, 'Save').click();
  await openMoreLink(page, 'Foods tried');

  await expect(page.getByTestId('tried-food-row')).toHaveText([
    /Pumpkin.*9 Jun 2025.*2 meals/,
    /Carrot.*3 Feb 2025.*2 meals/,
  ]);
});
