import { screen } from '@testing-library/react-native';
import { buildChoreLog, buildThankYou } from '../../../../../test/support/balanceFactories';
import { getRows, putRecord } from '../../../../../test/support/balanceScreens';
import {
  applyChange,
  jumpToTime,
  NOW,
  openRoute,
  press,
  renderApp,
} from '../../../../../test/support/renderApp';
import { DAY_MS, HOUR_MS } from '../../../../constants/time';

const buildChore = (loggerId, minutes, values) =>
  buildChoreLog({ loggerId, minutes, at: NOW - HOUR_MS, ...values });

const listSharedChores = ({ mioId, kenId }) => [buildChore(mioId, 60), buildChore(kenId, 30)];

async function renderBalance(listChores = () => [], options) {
  const app = await renderApp({ records: (ids) => ({ choreLogs: listChores(ids) }), ...options });
  await openRoute('Tabs', { screen: 'Balance' });
  return app;
}

const expectLabel = (label) => expect(screen.getByLabelText(label)).toBeOnTheScreen();

describe('states', () => {
  test('a period without records leads to Chores', async () => {
    await renderBalance();
    expect(screen.getByText('No work logged yet')).toBeOnTheScreen();
    await press('Log a chore');
    expect(screen.getByText('No chores yet today')).toBeOnTheScreen();
  });

  test('a single parent is offered the invitation instead of a thank-you', async () => {
    await renderBalance(({ mioId }) => [buildChore(mioId, 60)], { hasPartner: false });
    expectLabel('Share of the work: Mio 100%');
    expect(screen.getByRole('button', { name: 'Invite' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Thank Ken/ })).toBeNull();
  });

  test("offline, it says that the partner's records may be missing", async () => {
    const { setEnvironment } = await renderBalance(listSharedChores);
    await setEnvironment({ isConnected: false });
    expect(screen.getByText(/Ken’s latest records may be missing/)).toBeOnTheScreen();
  });

  test('a period that has not been downloaded states the gap instead of being empty', async () => {
    const prepare = ({ server }) => {
      server.remote.fetchOlderPage = () => new Promise(() => {});
    };
    await renderBalance(undefined, { prepare });
    await press('Month', 'tab');
    await press('Previous month');
    expect(screen.getByText(/Older records are still downloading/)).toBeOnTheScreen();
    expect(screen.queryByText(/^No work logged/)).toBeNull();
  });
});

describe('figures', () => {
  test('the charts have text alternatives', async () => {
    await renderBalance(listSharedChores);
    expectLabel('Share of the work: Mio 67%, Ken 33%');
    expectLabel('Laundry: Mio 1 h, Ken 30 min');
    expectLabel('Team power 26 of 100, Care 9 of 60, Sharing 17 of 25, Thanks 0 of 15');
  });

  test("the wage card follows the family's rate", async () => {
    const { server, family } = await renderBalance(listSharedChores);
    await applyChange(() => server.update('families', family.id, { hourlyRateJpy: 1200 }));
    expect(screen.getByTestId('wage-card')).toHaveTextContent(/Worth ¥1,800.*¥1,200.*¥600/);
  });

  test('a thank-you raises the index', async () => {
    const app = await renderBalance(listSharedChores);
    const { mioId, kenId } = app.family;
    await putRecord(
      app,
      'thankYous',
      buildThankYou({ id: 'a', fromId: mioId, toId: kenId, at: NOW }),
    );
    expectLabel(/^Team power 31 of 100/);
  });

  test('the explanation of the index uses the figures of the period', async () => {
    await renderBalance(listSharedChores);
    await press('Week', 'tab');
    await press(/^Team power \d+ of 100/);
    expect(
      screen.getByText(/^Together you logged 45 min of care and chores a day/),
    ).toBeOnTheScreen();
  });

  test('night work has its own split', async () => {
    await renderBalance((ids) => [
      ...listSharedChores(ids),
      buildChore(ids.kenId, 10, { at: NOW - 10 * HOUR_MS }),
    ]);
    expectLabel('Night work: Mio 0%, Ken 100%');
  });

  test('the work of a parent who left is shown as that of a former member', async () => {
    await renderBalance(({ mioId }) => [buildChore(mioId, 30), buildChore('left-parent', 10)]);
    expectLabel('Share of the work: Mio 75%, Ken 0%, Former member 25%');
  });

  test('tasks beyond the first five are shown on request', async () => {
    const typeIds = ['laundry', 'dishes', 'cooking', 'cleaning', 'shopping', 'planning'];
    await renderBalance(({ mioId }) =>
      typeIds.map((choreTypeId, index) => buildChore(mioId, 60 - index, { choreTypeId })),
    );
    expect(screen.queryByLabelText(/^Planning:/)).toBeNull();
    await press('Show all 6');
    expectLabel(/^Planning:/);
  });
});

describe('periods', () => {
  test('today is compared with yesterday up to the same time', async () => {
    await renderBalance((ids) => [
      ...listSharedChores(ids),
      buildChore(ids.mioId, 80, { at: NOW - DAY_MS - HOUR_MS }),
      buildChore(ids.mioId, 500, { at: NOW - DAY_MS + HOUR_MS }),
    ]);
    const [powerRow, mioRow, kenRow] = getRows('change-row');
    expect(powerRow).toHaveTextContent('Team power+18From 8 to 26');
    expect(mioRow).toHaveTextContent('Mio−20 minFrom 1 h 20 min to 1 h');
    expect(kenRow).toHaveTextContent('Ken+30 minFrom 0 min to 30 min');
  });

  test('the week starts on Monday', async () => {
    await renderBalance(({ mioId, kenId }) => [
      buildChore(mioId, 60, { at: Date.parse('2025-06-09T00:00+09:00') }),
      buildChore(kenId, 60, { at: Date.parse('2025-06-08T23:59+09:00') }),
    ]);
    await press('Week', 'tab');
    expectLabel('Share of the work: Mio 100%, Ken 0%');
    await press('Previous week');
    expectLabel('Share of the work: Mio 0%, Ken 100%');
  });

  test('an earlier month is read from the cache', async () => {
    await renderBalance(({ kenId }) => [buildChore(kenId, 60, { at: NOW - 90 * DAY_MS })]);
    await press('Month', 'tab');
    for (let pressCount = 0; pressCount < 3; pressCount += 1) {
      await press('Previous month');
    }
    expect(screen.getByText('March 2025')).toBeOnTheScreen();
    expectLabel('Laundry: Mio 0 min, Ken 1 h');
  });

  test('there is no period after the current one', async () => {
    await renderBalance();
    expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
  });

  test('the day moves on at midnight', async () => {
    await renderBalance(listSharedChores);
    await jumpToTime(Date.parse('2025-06-11T00:00+09:00'));
    expect(screen.getByText('No work logged yet')).toBeOnTheScreen();
  });
});
