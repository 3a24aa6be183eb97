import { readServerDocuments } from '../dev/seed/admin';
import { MINUTE_MS } from '../src/constants/time';
import { seedTestFamily } from '../test/support/seedTestFamily';
import {
  getButton,
  getTimelineRows,
  pressToastAction,
  restartApp,
  setOffline,
} from './support/actions';
import { expect, test, waitUntilSynced } from './support/fixtures';

/** Midday keeps every record of a test on one day. */
const NOW = Date.parse('2025-06-10T13:05:00+09:00');

const fillField = (page, label, text) => page.getByLabel(label, { exact: true }).fill(text);

async function selectMoreCare(page, label) {
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await getButton(page, 'More care').click();
  await getButton(page, label).click();
}

test('the nursing timer survives a restart, and the partner sees the last side', async ({
  openHome,
}) => {
  const family = await seedTestFamily({ now: NOW });
  const mio = await openHome(family.mioId, { now: NOW });
  const ken = await openHome(family.kenId, { now: NOW + 30 * MINUTE_MS });

  await getButton(mio, 'Nursing timer').click();
  await getButton(mio, 'Start left').click();
  await mio.clock.fastForward(8 * MINUTE_MS);
  await getButton(mio, 'Start right').click();
  await waitUntilSynced(mio);
  await mio.clock.fastForward(6 * MINUTE_MS);
  await restartApp(mio);
  await getButton(mio, 'Nursing timer, Right side').click();
  await getButton(mio, 'Finish').click();

  // The page's clock keeps running, so a slow machine can add a minute.
  await expect(getTimelineRows(ken)).toHaveText([/Left [89] min · Right [67] min/]);
  await expect(ken.getByRole('button', { name: /^Log breastfeed, .* · right$/ })).toBeVisible();
});

test('the server accepts pumping, potty and a note, and a pin survives a restart', async ({
  openHome,
}) => {
  const family = await seedTestFamily({ now: NOW });
  const page = await openHome(family.mioId, { now: NOW });

  await selectMoreCare(page, 'Pin Pumping to Home');
  await getButton(page, 'Log potty').click();
  await pressToastAction(page, 'Edit');
  await page.getByRole('radio', { name: 'Pee', exact: true }).click();
  await getButton(page, 'Save').click();
  await selectMoreCare(page, 'Write a note');
  await fillField(page, 'Your note', 'Nails trimmed');
  await getButton(page, 'Save').click();
  await waitUntilSynced(page);

  await restartApp(page);
  await getButton(page, 'Log pumping').click();
  await pressToastAction(page, 'Edit');
  await getButton(page, '90 ml').click();
  await getButton(page, 'Save').click();
  await expect(getTimelineRows(page).filter({ hasText: '90 ml' })).toBeVisible();
  await waitUntilSynced(page);

  const events = await readServerDocuments(family.id, 'careEvents');
  expect(events.toSorted((a, b) => a.type.localeCompare(b.type))).toMatchObject([
    { type: 'note', note: 'Nails trimmed' },
    { type: 'potty', diaper: 'wet' },
    { type: 'pumping', amountMl: 90 },
  ]);
});

test("the medicine form shows the partner's dose, and warns when offline", async ({ openHome }) => {
  const family = await seedTestFamily({ now: NOW });
  const mio = await openHome(family.mioId, { now: NOW });
  const ken = await openHome(family.kenId, { now: NOW });
  const form = ken.getByRole('dialog');

  await selectMoreCare(ken, 'Log medicine');
  await fillField(ken, 'Medicine name', 'cough syrup');
  await expect(form).toContainText('No dose is logged under this name');

  await selectMoreCare(mio, 'Log medicine');
  await fillField(mio, 'Medicine name', 'Cough syrup');
  await fillField(mio, 'Amount', '1 spoonful');
  await getButton(mio, 'Save').click();

  await expect(form).toContainText(/Last given: .*Cough syrup · 1 spoonful · Today, .* by Mio/);
  await setOffline(ken, true);
  await expect(form).toContainText('This phone is offline and may not know of a recent dose.');
});
