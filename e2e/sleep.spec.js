import { readServerDocuments } from '../dev/seed/admin';
import { addDaysToDate, toDateString, toInstant } from '../src/utils/dates';
import { seedTestFamily } from '../test/support/seedTestFamily';
import { buildSleep, createPlanRecords, IMPROVING_NIGHTS } from '../test/support/sleepFactories';
import { getButton, openTab, pickDate, restartOffline, waitForNextPress } from './support/actions';
import { expect, test, waitUntilSynced } from './support/fixtures';

const getPastDate = (daysAgo) => addDaysToDate(toDateString(Date.now()), -daysAgo);

// The phones' clocks start yesterday at 13:05, so the results do not depend on the hour of the run.
const DATE = getPastDate(1);
const PREVIOUS_DATE = getPastDate(2);
const PLAN_START_DATE = getPastDate(6);
const now = toInstant(`${DATE}T13:05`);

const getCard = (page) => page.getByTestId('sleep-prediction');
const getAnalysis = (page) => page.getByTestId('sleep-analysis');

function seedSleeps(sleeps, child) {
  const records = ({ mioId }) => ({
    careEvents: sleeps.map((sleep) => ({ ...sleep, loggerId: mioId })),
  });
  return seedTestFamily({ now, child, records });
}

/** Start and stop share one double-press guard, which a changed system time does not advance. */
async function pressSleepTile(page, name) {
  await waitForNextPress(page);
  await getButton(page, name).click();
}

async function openTraining(page) {
  await openTab(page, 'More');
  await getButton(page, /^Sleep training/).click();
}

test('the card goes from empty to the next nap, a passed time and the next wake-up', async ({
  openHome,
}) => {
  const family = await seedSleeps([]);
  const page = await openHome(family.mioId, { now });
  await expect(getCard(page)).toContainText('Log a few sleeps to see predictions.');

  await pressSleepTile(page, /^Start sleep/);
  await page.clock.setSystemTime(toInstant(`${DATE}T13:50`));
  await pressSleepTile(page, /^Woke up/);
  await getButton(page, 'Skip').click();
  await expect(getCard(page)).toContainText(/Next nap around15:2\din 1 h \d+ min\sbased on age/);

  await page.clock.setSystemTime(toInstant(`${DATE}T16:00`));
  await expect(getCard(page)).toContainText(/Nap expected at15:2\dany time now/);

  await pressSleepTile(page, /^Start sleep/);
  await expect(getCard(page)).toContainText(/Next wake-up around16:4\dfrom 1 recent sleep/);
});

test('a child over 24 months without logged naps gets no nap estimate', async ({ openHome }) => {
  const night = buildSleep(`${PREVIOUS_DATE}T20:30`, `${DATE}T06:30`);
  const family = await seedSleeps([night], { birthDate: getPastDate(1000) });
  const page = await openHome(family.mioId, { now });
  await expect(getCard(page)).toContainText('naps are predicted only if you log them');
});

test("a parent sets the real end of the partner's sleep that has run for over 14 hours", async ({
  openHome,
}) => {
  const family = await seedSleeps([buildSleep(`${PREVIOUS_DATE}T20:00`)]);
  const page = await openHome(family.kenId, { now });

  await getButton(page, 'Set end time').click();
  await pickDate(page, 'Woke up', `${DATE}T06:15`);
  await getButton(page, 'Save').click();

  await expect(getCard(page)).toContainText('7:45');
  await waitUntilSynced(page);
  expect(await readServerDocuments(family.id, 'careEvents')).toMatchObject([
    { endAt: toInstant(`${DATE}T06:15`) },
  ]);
});

test('a night logged on Home counts toward a plan, which stays after it ends', async ({
  openHome,
}) => {
  const family = await seedSleeps([]);
  const page = await openHome(family.mioId, { now: toInstant(`${PREVIOUS_DATE}T20:00`) });
  await openTraining(page);
  await getButton(page, 'Start a plan').click();
  await page.getByLabel('Method', { exact: true }).fill('Our own way');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();

  await openTab(page, 'Home');
  await pressSleepTile(page, /^Start sleep/);
  await page.clock.setSystemTime(toInstant(`${DATE}T06:30`));
  await pressSleepTile(page, /^Woke up/);
  await getButton(page, 'Skip').click();
  await openTraining(page);
  await getButton(page, 'End plan').click();
  await getButton(page, 'End plan').last().click();
  await getButton(page, /^Our own way/).click();

  await expect(page.getByTestId('training-night-row')).toContainText(/10 h \d+ minNo wakings/);
  await waitUntilSynced(page);
  expect(await readServerDocuments(family.id, 'sleepPlans')).toMatchObject([
    { active: false, endDate: PREVIOUS_DATE },
  ]);
});

test("4 nights are refused, and 5 are analyzed in each parent's language", async ({ openHome }) => {
  const records = createPlanRecords(PLAN_START_DATE, IMPROVING_NIGHTS.slice(0, 4));
  const family = await seedTestFamily({ now, records });
  const mio = await openHome(family.mioId, { now });
  await openTraining(mio);
  await expect(getButton(mio, 'Log 1 more night to analyze')).toBeDisabled();

  await getButton(mio, 'Add a night').click();
  await getButton(mio, 'Save').click();
  await expect(mio.getByTestId('training-night-row')).toHaveCount(5);
  await waitUntilSynced(mio);
  await getButton(mio, 'Analyze these nights').click();

  await expect(getAnalysis(mio)).toContainText('Up by 1 h 35 min, from 8 h 10 min to 9 h 45 min.', {
    timeout: 30_000,
  });
  await expect(getAnalysis(mio)).toContainText(/Ask a professional about any health concern\.$/);

  const ken = await openHome(family.kenId, { now, locale: 'ja' });
  await openTab(ken, 'その他');
  await getButton(ken, /^ねんねトレーニング/).click();
  await expect(getAnalysis(ken)).toContainText('8時間10分から9時間45分に、1時間35分増えました。');
});

test('a failing service shows its message, keeps the chart and can be retried', async ({
  openHome,
}) => {
  const family = await seedTestFamily({ now, records: createPlanRecords(PLAN_START_DATE) });
  const page = await openHome(family.mioId, { now });
  await page.route('**/analyzeSleepTraining', (route) => route.fulfill({ status: 503 }));
  await openTraining(page);

  await getButton(page, 'Analyze these nights').click();
  await expect(page.getByRole('alert')).toContainText('Analysis unavailable, try later');
  await expect(page.getByTestId('training-chart')).toBeVisible();

  await page.unroute('**/analyzeSleepTraining');
  await waitForNextPress(page);
  await getButton(page, 'Analyze these nights').click();
  await expect(getAnalysis(page)).toContainText('Nights have improved', { timeout: 30_000 });
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('after an offline restart the analysis runs from the cache, and is not saved', async ({
  openHome,
}) => {
  const family = await seedTestFamily({ now, records: createPlanRecords(PLAN_START_DATE) });
  const page = await openHome(family.mioId, { now });
  await openTraining(page);
  await expect(page.getByTestId('training-night-row')).toHaveCount(5);
  await restartOffline(page);

  await openTraining(page);
  await getButton(page, 'Analyze these nights').click();

  await expect(getAnalysis(page)).toContainText('Not saved');
  await expect(getAnalysis(page)).toContainText('Down by 2.5, from 3.5 to 1.');
  expect(await readServerDocuments(family.id, 'analyses')).toEqual([]);
});
