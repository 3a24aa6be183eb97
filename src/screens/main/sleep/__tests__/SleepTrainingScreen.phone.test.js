import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  openRoute,
  pickDate,
  press,
  renderApp,
  typeText,
} from '../../../../../test/support/renderApp';
import {
  buildNightSleeps,
  buildSleep,
  buildSleepPlan,
  createPlanRecords,
  IMPROVING_NIGHTS,
} from '../../../../../test/support/sleepFactories';
import { toInstant } from '../../../../utils/dates';

const START_DATE = '2025-06-04';

const getNightRows = () => screen.queryAllByTestId('training-night-row');

async function renderTraining(records, options) {
  const app = await renderApp({ records, ...options });
  await openRoute('SleepTraining');
  return app;
}

/** Presses the dialog's button, which follows the screen's button of the same name. */
async function pressTwice(name) {
  await press(name);
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await advanceTime();
}

describe('plans', () => {
  test('a plan that starts in the past counts the nights already logged', async () => {
    const { server } = await renderTraining(({ kenId }) => ({
      careEvents: [buildSleep('2025-06-08T20:00', '2025-06-09T06:00', { loggerId: kenId })],
    }));
    await press('Start a plan');
    await press('Chair method');
    await pickDate('Start date', '2025-06-08T00:00');
    await press('Save');
    expect(server.list('sleepPlans')).toMatchObject([
      {
        childId: 'hana',
        method: 'Chair method',
        startDate: '2025-06-08',
        endDate: null,
        active: true,
      },
    ]);
    expect(getNightRows()).toHaveLength(1);
  });

  test('a plan needs a method and a start from the birth date on', async () => {
    await renderTraining();
    await press('Start a plan');
    await pickDate('Start date', '2025-04-09T00:00');
    await press('Save');
    expect(screen.getByText('Method is required.')).toBeOnTheScreen();
    expect(screen.getByText('The start date can’t be before the birth date.')).toBeOnTheScreen();
  });

  test('an ended plan stays under Earlier plans with its nights', async () => {
    const { server } = await renderTraining(createPlanRecords(START_DATE));
    await pressTwice('End plan');
    expect(server.list('sleepPlans')).toMatchObject([{ active: false, endDate: '2025-06-09' }]);
    await press(/^Chair method/);
    expect(getNightRows()).toHaveLength(5);
  });

  test('deleting a plan keeps its sleeps', async () => {
    const { server } = await renderTraining(createPlanRecords(START_DATE));
    await press('Edit plan');
    await pressTwice('Delete');
    expect(server.list('sleepPlans')).toMatchObject([{ deleted: true }]);
    expect(server.list('careEvents').filter(({ deleted }) => !deleted)).toHaveLength(5);
  });

  test('of two active plans the older one stays reachable', async () => {
    await renderTraining({
      sleepPlans: [
        buildSleepPlan({ startDate: START_DATE }),
        buildSleepPlan({ id: 'newer', method: 'Bedtime routine', startDate: '2025-06-05' }),
      ],
    });
    expect(screen.getByRole('heading', { name: 'Bedtime routine' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Chair method/ })).toBeOnTheScreen();
  });

  test('a plan that has passed 90 nights says so', async () => {
    await renderTraining(createPlanRecords('2025-03-01', []));
    expect(screen.getByText(/counts only its first 90 nights/)).toBeOnTheScreen();
  });

  test('a family without an active child is asked for one', async () => {
    await renderTraining({}, { child: { archived: true } });
    expect(screen.getByText('Who are you caring for?')).toBeOnTheScreen();
  });
});

describe('nights', () => {
  test.each([
    ['20:00', true],
    ['13:00', false],
  ])('a sleep started on Home at %s has isTraining %s', async (time, isTraining) => {
    const { server } = await renderApp({
      now: toInstant(`2025-06-10T${time}`),
      records: createPlanRecords(START_DATE, []),
    });
    await press(/^Start sleep/);
    expect(server.list('careEvents')).toMatchObject([{ isTraining }]);
  });

  test('a night in progress is listed, and not counted', async () => {
    const records = createPlanRecords('2025-06-09', [{ totalMin: 120 }]);
    await renderTraining(records, { now: toInstant('2025-06-09T23:00') });
    expect(getNightRows()[0]).toHaveTextContent(/In progress/);
    expect(screen.getByRole('button', { name: 'Log 5 more nights to analyze' })).toBeDisabled();
  });

  test('the form saves a past night as one sleep', async () => {
    const { server } = await renderTraining(createPlanRecords(START_DATE, []));
    await press('Add a night');
    await typeText('Wakings', '２');
    await press('15 min');
    await press('Save');
    expect(server.list('careEvents')).toMatchObject([
      {
        type: 'sleep',
        startAt: toInstant('2025-06-09T20:00'),
        endAt: toInstant('2025-06-10T06:00'),
        wakingCount: 2,
        settleMin: 15,
        isTraining: true,
      },
    ]);
    expect(getNightRows()[0]).toHaveTextContent('9 Jun · 10 h2 wakings · Settled in 15 min');
  });

  test('a night that overlaps a sleep from before 18:00 is refused', async () => {
    await renderTraining(({ mioId }) => ({
      sleepPlans: [buildSleepPlan({ startDate: '2025-06-09' })],
      careEvents: [buildSleep('2025-06-09T17:50', '2025-06-10T05:30', { loggerId: mioId })],
    }));
    await press('Add a night');
    await press('Save');
    expect(screen.getByText(/already logged for 17:50 – 5:30/)).toBeOnTheScreen();
  });

  test.each([
    ['2025-06-09T17:00', '2025-06-10T06:00', /between 18:00 and 6:00/],
    ['2025-06-03T20:00', '2025-06-04T06:00', /covers the nights of 4 Jun/],
    ['2025-06-04T21:00', '2025-06-05T06:00', /already logged for 20:00 – 4:00/],
    ['2025-06-09T20:00', '2025-06-09T20:00', /must come after the start/],
  ])('a night from %s to %s is refused', async (start, end, message) => {
    const { server } = await renderTraining(createPlanRecords(START_DATE, [IMPROVING_NIGHTS[0]]));
    await press('Add a night');
    await pickDate('Bedtime', start);
    await pickDate('Woke up', end);
    await press('Save');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(server.list('careEvents')).toHaveLength(1);
  });

  test("an entered night's wakings can be corrected", async () => {
    const { server } = await renderTraining(createPlanRecords(START_DATE, [IMPROVING_NIGHTS[0]]));
    await press(/^4 Jun/);
    await press('Decrease Wakings');
    await press('Save');
    expect(server.list('careEvents')).toMatchObject([{ wakingCount: 3 }]);
  });

  test("the partner's night opens read-only", async () => {
    await renderTraining(({ kenId }) => ({
      sleepPlans: [buildSleepPlan({ startDate: START_DATE })],
      careEvents: buildNightSleeps({ loggerId: kenId, startDate: START_DATE }, IMPROVING_NIGHTS),
    }));
    await press(/^4 Jun/);
    expect(screen.getByText('Logged by Ken')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  test('a night of several sleeps lists them', async () => {
    await renderTraining(({ mioId: loggerId }) => ({
      sleepPlans: [buildSleepPlan({ startDate: START_DATE })],
      careEvents: [
        buildSleep('2025-06-05T20:00', '2025-06-06T01:00', { loggerId }),
        buildSleep('2025-06-06T01:30', '2025-06-06T06:30', { loggerId }),
      ],
    }));
    await press(/^5 Jun · 10 h/);
    expect(screen.getByText('Chair method · Night 2')).toBeOnTheScreen();
    expect(screen.getByText('1:30 – 6:30')).toBeOnTheScreen();
  });

  test('nights beyond the latest five are behind a button', async () => {
    await renderTraining(
      createPlanRecords('2025-05-20', [...IMPROVING_NIGHTS, ...IMPROVING_NIGHTS]),
    );
    await press('Show 5 more');
    expect(getNightRows()).toHaveLength(10);
  });

  test('the chart has a text alternative', async () => {
    await renderTraining(createPlanRecords(START_DATE));
    expect(
      screen.getByRole('img', { name: /8 h on the first night, 9 h 50 min/ }),
    ).toBeOnTheScreen();
  });
});
