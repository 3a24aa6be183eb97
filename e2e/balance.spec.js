import { readServerDocuments } from '../dev/seed/admin';
import { HOUR_MS, MINUTE_MS } from '../src/constants/time';
import { buildChoreLog, buildReward } from '../test/support/balanceFactories';
import { buildCareEvent } from '../test/support/factories';
import { waitUntilPointsEqual } from '../test/support/pointAssertions';
import { seedTestFamily } from '../test/support/seedTestFamily';
import {
  getButton,
  getTimelineRows,
  getToast,
  openTab,
  pressToastAction,
  restartApp,
  setOffline,
} from './support/actions';
import { expect, test, waitUntilSynced } from './support/fixtures';

/** The night bonus depends on the hour, so every phone's clock starts at a fixed time. */
const NOON = Date.parse('2025-06-10T12:00:00+09:00');
const LATE_EVENING = Date.parse('2025-06-10T23:30:00+09:00');

const getLedgerRows = (page) => page.getByTestId('point-entry-row');
const getBalances = (page) => page.getByTestId('point-balance');
const getField = (page, name) => page.getByRole('textbox', { name, exact: true });

async function openPoints(page) {
  await openTab(page, 'Balance');
  await getButton(page, /^Points and rewards, /).click();
}

async function logChore(page, name, { assignee, minutes }) {
  await getButton(page, new RegExp(`^Log ${name},`)).click();
  await page.getByRole('radio', { name: assignee }).click();
  await getField(page, 'Duration').fill(String(minutes));
  await getButton(page, 'Log chore').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Seeds a family in which Mio has earned 20 points with two chores. */
async function seedFamilyWithPoints(rewardCost) {
  const family = await seedTestFamily({
    now: NOON,
    records: ({ mioId, kenId }) => ({
      choreLogs: [1, 2].map((hours) =>
        buildChoreLog({ loggerId: mioId, at: NOON - hours * HOUR_MS }),
      ),
      rewards: [buildReward({ cost: rewardCost, createdBy: kenId })],
    }),
  });
  await waitUntilPointsEqual(family, [20, 0]);
  return family;
}

test('acceptance 4: Undo removes the event and its points', async ({ openHome }) => {
  const family = await seedTestFamily({ now: NOON });
  const page = await openHome(family.mioId, { now: NOON });

  // The toast's 5 s do not pass while the clock is paused, so the points arrive before Undo.
  await page.clock.pauseAt(NOON + HOUR_MS);
  await getButton(page, /^Log diaper/).click();
  await page.clock.runFor(1000);
  await expect(getToast(page)).toContainText('Diaper logged +10 pt');
  await waitUntilPointsEqual(family, [10, 0]);
  await pressToastAction(page, 'Undo');
  await page.clock.resume();

  await expect(getTimelineRows(page)).toHaveCount(0);
  await waitUntilPointsEqual(family, [0, 0]);
  await openPoints(page);
  await expect(getLedgerRows(page)).toHaveText([/Diaper.*−10 pt/, /Diaper.*\+10 pt/]);
  await expect(getBalances(page).first()).toHaveText(/Mio0 pt$/);
});

test('acceptance 5: a bottle at 23:30 earns 15 points in the ledger', async ({ openHome }) => {
  const family = await seedTestFamily({ now: LATE_EVENING });
  const page = await openHome(family.mioId, { now: LATE_EVENING });

  await getButton(page, /^Log bottle/).click();
  await expect(getToast(page)).toContainText('Bottle logged +15 pt');

  await waitUntilPointsEqual(family, [15, 0]);
  await openPoints(page);
  await expect(getLedgerRows(page)).toHaveText([/Bottle.*\+10 pt/, /Bottle.*Night bonus.*\+5 pt/]);
  await expect(getBalances(page).first()).toHaveText(/Mio15 pt$/);
});

test('acceptance 9: 60 and 30 minutes of chores show 67%, 33% and 1,500 yen', async ({
  openHome,
}) => {
  const family = await seedTestFamily({ now: NOON });
  const page = await openHome(family.mioId, { now: NOON });

  await openTab(page, 'Chores');
  await logChore(page, 'Laundry', { assignee: 'Mio', minutes: 60 });
  await logChore(page, 'Dishes', { assignee: 'Ken', minutes: 30 });
  await openTab(page, 'Balance');

  await expect(
    page.getByRole('img', { name: 'Share of the work: Mio 67%, Ken 33%' }),
  ).toBeVisible();
  await expect(page.getByTestId('share-card')).toHaveText(/Mio1 h67%.*Ken30 min33%/);
  await expect(page.getByTestId('wage-card')).toHaveText(/Worth ¥1,500.*Mio¥1,000.*Ken¥500/);
  await waitUntilPointsEqual(family, [10, 10]);
});

test('acceptance 11: a reward of 50 with 20 points shows "Not enough points"', async ({
  openHome,
}) => {
  const family = await seedFamilyWithPoints(50);
  const page = await openHome(family.mioId, { now: NOON });

  await openPoints(page);
  await getButton(page, 'Redeem Cake').click();

  await expect(getToast(page)).toContainText('Not enough points');
  await expect(getBalances(page).first()).toHaveText(/Mio20 pt$/);
  await waitUntilPointsEqual(family, [20, 0]);
});

test('a redemption deducts its cost, and the partner sees it', async ({ openHome }) => {
  const family = await seedFamilyWithPoints(15);
  const mio = await openHome(family.mioId, { now: NOON });
  const ken = await openHome(family.kenId, { now: NOON });
  await Promise.all([mio, ken].map(openPoints));

  await getButton(mio, 'Redeem Cake').click();
  await getButton(mio.getByRole('alertdialog'), 'Redeem').click();

  await waitUntilPointsEqual(family, [5, 0]);
  await expect(getBalances(ken).first()).toContainText('Mio5 ptLast redeemed: Cake');
  await expect(getLedgerRows(ken).first()).toHaveText(/Cake.*Redeemed.*−15 pt/);
});

test('a custom chore that is logged offline reaches the server with its points', async ({
  openHome,
}) => {
  const family = await seedTestFamily({ now: NOON });
  const page = await openHome(family.mioId, { now: NOON });
  await openTab(page, 'Chores');
  await setOffline(page, true);

  await getButton(page, 'New chore').click();
  await getField(page, 'Name').fill('Trash');
  await getButton(page, 'Save').click();
  await logChore(page, 'Trash', { assignee: 'Ken', minutes: 5 });
  await expect(page.getByTestId('chore-log-row')).toHaveText(/Trash.*Pending/);
  await setOffline(page, false);
  await waitUntilSynced(page);

  await waitUntilPointsEqual(family, [0, 10]);
  expect(await readServerDocuments(family.id, 'choreTypes')).toContainEqual(
    expect.objectContaining({ name: 'Trash' }),
  );
});

test('the handover summarizes the care, and its thank-you arrives live', async ({ openHome }) => {
  const events = [
    { type: 'bottle', amountMl: 140, startAt: NOON - 2 * HOUR_MS },
    { type: 'diaper', diaper: 'dirty', note: 'A little rash', startAt: NOON - 30 * MINUTE_MS },
  ];
  const family = await seedTestFamily({
    now: NOON,
    records: ({ kenId }) => ({
      careEvents: events.map((values) => buildCareEvent({ loggerId: kenId, ...values })),
    }),
  });
  const ken = await openHome(family.kenId, { now: NOON });
  const mio = await openHome(family.mioId, { now: NOON });
  const card = mio.getByTestId('handover-card');
  await expect(card).toHaveText(/Last feed 10:00 · Bottle · 140 ml.*11:30 · Dirty.*A little rash/);
  await expect(ken.getByTestId('handover-card')).toBeHidden();

  await getButton(card, 'Thank Ken').click();
  await getField(mio, 'Message').fill('<b>So</b> rested & happy');
  await getButton(mio, 'Send thank-you').click();

  await expect(getToast(ken)).toContainText('Mio thanked you: “<b>So</b> rested & happy”');
  await openTab(ken, 'Balance');
  await getButton(ken, /^Thank-yous/).click();
  await expect(ken.getByTestId('thank-you-row')).toContainText('<b>So</b> rested & happy');

  await getButton(card, 'Dismiss handover').click();
  await expect(card).toBeHidden();
  await restartApp(mio);
  await expect(getTimelineRows(mio)).toHaveCount(2);
  await expect(card).toBeHidden();
});

test("a task's bars start at their row's origin and have proportional lengths", async ({
  openHome,
}) => {
  const family = await seedTestFamily({
    now: NOON,
    records: ({ mioId, kenId }) => ({
      choreLogs: [
        buildChoreLog({ loggerId: mioId, minutes: 60, at: NOON - HOUR_MS }),
        buildChoreLog({ loggerId: kenId, minutes: 30, at: NOON - HOUR_MS }),
      ],
    }),
  });
  const page = await openHome(family.mioId, { now: NOON });
  await openTab(page, 'Balance');

  const [first, second] = await page.getByTestId('task-bars').evaluate((container) => {
    const origin = container.getBoundingClientRect();
    return ['rgb(200, 72, 31)', 'rgb(37, 99, 212)'].map((color) => {
      const { x, y, width } = [...container.querySelectorAll('*')]
        .find((element) => getComputedStyle(element).backgroundColor === color)
        .getBoundingClientRect();
      return { x: x - origin.x, y: y - origin.y, width };
    });
  });

  expect(Math.abs(first.x)).toBeLessThan(2);
  expect(Math.abs(first.y - 3.5)).toBeLessThan(2);
  expect(second.width / first.width).toBeCloseTo(0.5, 1);
});
