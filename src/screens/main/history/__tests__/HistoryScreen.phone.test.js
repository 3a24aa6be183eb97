import { screen } from '@testing-library/react-native';
import {
  applyChange,
  jumpToTime,
  NOW,
  openRoute,
  pickDate,
  press,
  renderApp,
  typeText,
} from '../../../../../test/support/renderApp';
import {
  createBackfillGate,
  RECENT_EVENT,
  queryTimelineRows,
  renderCareEvents,
  toTokyoInstant,
} from '../../../../../test/support/renderCareEvents';

const OLD_BOTTLE = { type: 'bottle', amountMl: 120, startAt: toTokyoInstant('2024-12-24T09:00') };
const EMPTY_MESSAGE = 'Nothing was logged on this day.';

describe('choosing a day', () => {
  test('Home opens History on today, which has no next day', async () => {
    await renderApp();
    await press('History');
    expect(screen.getByText('Today, Tue 10 Jun')).toBeOnTheScreen();
    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
  });

  test('a sleep across midnight is listed on both days and split between their totals', async () => {
    await renderCareEvents([
      {
        type: 'sleep',
        startAt: toTokyoInstant('2025-06-09T21:00'),
        endAt: toTokyoInstant('2025-06-10T05:30'),
      },
    ]);
    await openRoute('History');
    expect(screen.getByLabelText('Sleep: 5 h 30 min')).toBeOnTheScreen();
    await press('Previous day');
    expect(screen.getByLabelText('Sleep: 3 h')).toBeOnTheScreen();
    expect(queryTimelineRows()).toHaveLength(1);
  });

  test('the picker opens an imported day in a month that is not loaded, offline', async () => {
    const { setEnvironment } = await renderCareEvents([{ ...OLD_BOTTLE, importId: 'import-1' }]);
    await setEnvironment({ isConnected: false });
    await openRoute('History');
    await pickDate('Date', '2024-12-24T00:00');
    expect(screen.getByText('Tue 24 Dec 2024')).toBeOnTheScreen();
    expect(screen.getByLabelText('Bottle milk: 120 ml')).toBeOnTheScreen();
  });

  test.each([
    ['2025-06-11T00:00', 'Date can’t be in the future.'],
    ['1999-06-11T00:00', 'Date is too long ago. Check the year.'],
  ])('the date %s is refused', async (localTime, message) => {
    await renderApp();
    await openRoute('History');
    await pickDate('Date', localTime);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByText('Today, Tue 10 Jun')).toBeOnTheScreen();
  });

  test('a day that has not arrived states the gap instead of being empty', async () => {
    const { prepare, releaseBackfill } = createBackfillGate();
    await renderCareEvents([OLD_BOTTLE, RECENT_EVENT], { prepare });
    await openRoute('History', { date: '2024-12-24' });
    expect(screen.getByText(/^Older records are still downloading/)).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_MESSAGE)).toBeNull();
    expect(screen.getByLabelText('Feeds: –')).toBeOnTheScreen();
    await applyChange(releaseBackfill);
    expect(queryTimelineRows()).toHaveLength(1);
  });
});

describe('filters', () => {
  async function openHistory() {
    await renderCareEvents(({ kenId }) => [
      { type: 'bottle', startAt: NOW - 1 },
      { type: 'diaper', startAt: NOW - 2, loggerId: kenId },
      { type: 'bath', startAt: NOW - 3, loggerId: 'former-parent' },
    ]);
    await openRoute('History');
  }

  test('several types can be selected, and the totals stay those of the whole day', async () => {
    await openHistory();
    await press('Bottle', 'checkbox');
    await press('Bath', 'checkbox');
    expect(queryTimelineRows()).toHaveLength(2);
    expect(screen.getByLabelText('Diapers: 1')).toBeOnTheScreen();
  });

  test.each([
    ['Ken', /^Diaper/],
    ['Former member', /^Bath/],
  ])('the parent filter %s keeps their records', async (name, expectedText) => {
    await openHistory();
    await press(name, 'radio');
    expect(screen.getByTestId('care-event-row')).toHaveTextContent(expectedText);
  });

  test('filters without a match can be cleared', async () => {
    await openHistory();
    await press('Ken', 'radio');
    await press('Bottle', 'checkbox');
    await press('Clear filters');
    expect(queryTimelineRows()).toHaveLength(3);
  });
});

describe('adding a record', () => {
  async function openNewRecord(typeName) {
    const app = await renderApp();
    await openRoute('History', { date: '2025-03-02' });
    await press('Add');
    await press(typeName);
    return app;
  }

  test('it is saved at the chosen past time and listed', async () => {
    const { server } = await openNewRecord('Diaper');
    await pickDate('Time', '2025-03-02T23:30');
    await press('Save');
    expect(server.list('careEvents')).toMatchObject([
      { type: 'diaper', startAt: toTokyoInstant('2025-03-02T23:30'), utcOffsetMinutes: 540 },
    ]);
    expect(queryTimelineRows()).toHaveLength(1);
  });

  test('a past sleep has an end', async () => {
    await openNewRecord('Sleep');
    await press('Save');
    expect(screen.getByLabelText('Sleep: 1 h')).toBeOnTheScreen();
  });

  test('closing the form saves nothing', async () => {
    const { server } = await openNewRecord('Bath');
    await press('Close');
    expect(server.list('careEvents')).toEqual([]);
  });
});

test.each(['History', 'Patterns', 'FoodsTried'])(
  '%s without a child offers to add one',
  async (name) => {
    await renderApp({ records: { children: [] } });
    await openRoute(name);
    expect(screen.getByRole('button', { name: 'Add a child' })).toBeOnTheScreen();
  },
);

test('left open on today across midnight, it adds a record to the new day', async () => {
  const { server } = await renderApp({ now: toTokyoInstant('2025-06-30T23:30') });
  await openRoute('History');
  await jumpToTime(toTokyoInstant('2025-07-01T03:00'));
  await press('Add');
  await press('Medicine');
  await typeText('Medicine name', 'Syrup');
  await press('Save');
  expect(server.list('careEvents')[0].startAt).toBeGreaterThan(toTokyoInstant('2025-07-01T02:59'));
});
