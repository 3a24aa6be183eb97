import { fireEvent, screen, within } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import {
  createRedemptionEntry,
  listMissingEntries,
} from '../../../../../functions/src/domain/ledger';
import {
  buildBalance,
  buildChoreLog,
  buildPointEntries,
  buildReward,
} from '../../../../../test/support/balanceFactories';
import { getRows, putRecord } from '../../../../../test/support/balanceScreens';
import { createServerError } from '../../../../../test/support/memoryServer';
import {
  advanceTime,
  applyChange,
  NOW,
  openRoute,
  press,
  renderApp,
  typeText,
} from '../../../../../test/support/renderApp';
import { DAY_MS, HOUR_MS } from '../../../../constants/time';
import { useFamilyDataStore } from '../../../../stores/familyDataStore';

async function renderPoints(records) {
  const app = await renderApp({ records });
  await openRoute('Points');
  return app;
}

/** Mio has `points`, and there is a reward of 50 that she or Ken created. */
function renderWithReward(points, creatorKey = 'mioId') {
  return renderPoints((ids) => ({
    pointBalances: [buildBalance(ids.mioId, points)],
    rewards: [buildReward({ createdBy: ids[creatorKey] })],
  }));
}

async function redeemCake() {
  await press('Redeem Cake');
  await pressLast('Redeem');
}

function pressLast(name) {
  return applyChange(() => fireEvent.press(screen.getAllByRole('button', { name }).at(-1)));
}

const openCake = () => applyChange(() => fireEvent.press(getRows('reward-row')[0]));

describe('the log toast', () => {
  test.each([
    ['2025-06-10T21:59+09:00', 'Diaper logged +10 pt'],
    ['2025-06-10T22:00+09:00', 'Diaper logged +15 pt'],
  ])('at %s it reads "%s"', async (time, message) => {
    await renderApp({ now: Date.parse(time) });
    await press(/^Log diaper/);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('balances', () => {
  test('a new family has zero balances and empty states', async () => {
    await renderPoints();
    expect(screen.getAllByText('0 pt')).toHaveLength(2);
    expect(screen.getByText('No rewards yet')).toBeOnTheScreen();
    expect(screen.getByText(/to earn your first points/)).toBeOnTheScreen();
  });

  test('a negative balance shows as such', async () => {
    await renderWithReward(-10);
    expect(getRows('point-balance')[0]).toHaveTextContent(/−10 pt/);
    expect(getRows('reward-row')[0]).toHaveTextContent(/60 pt to go/);
  });

  test('the points of unsent logs are pending, without those that were undone', async () => {
    const { setEnvironment } = await renderApp();
    await setEnvironment({ isConnected: false });
    await press(/^Log diaper/);
    await press(/^Log bottle/);
    await press('Undo');
    await openRoute('Points');
    expect(getRows('point-balance')[0]).toHaveTextContent(/0 pt\+10 pt pending/);
  });

  test("the partner's redemption shows on their balance", async () => {
    const app = await renderPoints();
    const balance = {
      ...buildBalance(app.family.kenId, 5),
      lastRedemption: { title: 'Cake', at: NOW },
    };
    await putRecord(app, 'pointBalances', balance);
    expect(getRows('point-balance')[1]).toHaveTextContent(/Last redeemed: Cake \(Today\)/);
  });
});

describe('the ledger', () => {
  const getListedEntries = () => screen.UNSAFE_getAllByType(FlatList).at(-1).props.data;

  test('it names what each entry was for, newest first', async () => {
    await renderPoints(({ mioId }) => {
      const log = buildChoreLog({ id: 'log', loggerId: mioId, at: NOW - 10 * HOUR_MS });
      const entries = buildPointEntries('choreLogs', log);
      const movedLog = { ...log, at: NOW - 2 * HOUR_MS };
      const redemption = { redemptionId: 'a', userId: mioId, reward: buildReward(), at: NOW };
      return {
        pointEntries: [
          ...entries,
          ...listMissingEntries({
            collection: 'choreLogs',
            log: movedLog,
            entries,
            now: NOW - HOUR_MS,
          }),
          createRedemptionEntry(redemption),
        ],
      };
    });
    const expectedTexts = [
      'CakeRedeemed · Today, 13:05−50 ptM',
      'LaundryNight bonus removed · Today, 12:05−5 ptM',
      'LaundryToday, 3:05+10 ptM',
      'LaundryNight bonus · Today, 3:05+5 ptM',
    ];
    expectedTexts.forEach((text, index) =>
      expect(getRows('point-entry-row')[index]).toHaveTextContent(text),
    );
  });

  describe('with 70 days of entries', () => {
    const records = ({ mioId }) => ({
      pointEntries: Array.from({ length: 70 }, (_, index) =>
        buildChoreLog({ id: `log-${index}`, loggerId: mioId, at: NOW - index * DAY_MS }),
      ).flatMap((log) => buildPointEntries('choreLogs', log)),
    });

    test('the first page has 30 entries and loads no earlier month', async () => {
      await renderPoints(records);
      expect(getListedEntries()).toHaveLength(30);
      expect(Object.keys(useFamilyDataStore.getState().partitions)).not.toContain(
        'pointEntries/2025-04',
      );
    });

    test('further pages reach the oldest entry', async () => {
      await renderPoints(records);
      await press('Show earlier');
      await press('Show earlier');
      expect(getListedEntries()).toHaveLength(70);
      expect(screen.queryByRole('button', { name: 'Show earlier' })).toBeNull();
    });
  });
});

describe('rewards', () => {
  test('a new reward is saved with its creator', async () => {
    const { server, family } = await renderPoints();
    await press('Add a reward');
    await typeText('Reward', 'Sleep in');
    await typeText('Cost', '1,200');
    await press('Save');
    expect(server.list('rewards')).toMatchObject([
      { title: 'Sleep in', cost: 1200, createdBy: family.mioId },
    ]);
  });

  test('a cost below 1 gets a message', async () => {
    const { server } = await renderWithReward(0);
    await openCake();
    await typeText('Cost', '0');
    await press('Save');
    expect(
      screen.getByText('Cost must be a whole number from 1 to 1,000,000 pt.'),
    ).toBeOnTheScreen();
    expect(server.find('rewards', 'cake').cost).toBe(50);
  });

  test('progress follows an edited cost', async () => {
    await renderWithReward(20);
    await openCake();
    await press('100 pt');
    await press('Save');
    const progressBar = within(getRows('reward-row')[0]).getByLabelText('Progress');
    expect(progressBar).toHaveAccessibilityValue({ now: 20 });
  });

  test('a confirmed deletion removes the reward', async () => {
    const { server } = await renderWithReward(0);
    await openCake();
    await press('Delete');
    await pressLast('Delete');
    expect(server.find('rewards', 'cake').deleted).toBe(true);
  });

  test("the partner's reward is read-only", async () => {
    await renderWithReward(0, 'kenId');
    await openCake();
    expect(screen.getByText('Only Ken, who added it, can edit this')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  test('a reward that the server does not have yet cannot be redeemed', async () => {
    const { setEnvironment } = await renderWithReward(100);
    await setEnvironment({ isConnected: false });
    await openCake();
    await press('100 pt');
    await press('Save');
    expect(screen.getByRole('button', { name: 'Redeem Cake' })).toBeDisabled();
  });
});

describe('redeeming', () => {
  test('two presses within 300 ms send one redemption with the confirmed cost', async () => {
    const { services, family } = await renderWithReward(50);
    fireEvent.press(screen.getByRole('button', { name: 'Redeem Cake' }));
    await advanceTime(290);
    await redeemCake();
    expect(services.backend.callFunction.mock.calls).toMatchObject([
      ['redeemReward', { familyId: family.id, rewardId: 'cake', expectedCost: 50 }, undefined],
    ]);
    expect(screen.getByText('You redeemed “Cake”. Enjoy!')).toBeOnTheScreen();
  });

  test('Cancel sends nothing', async () => {
    const { services } = await renderWithReward(50);
    await press('Redeem Cake');
    await press('Cancel');
    expect(services.backend.callFunction).not.toHaveBeenCalled();
  });

  test('a balance below the cost shows "Not enough points"', async () => {
    await renderWithReward(20);
    await press('Redeem Cake');
    expect(screen.getByText('Not enough points')).toBeOnTheScreen();
  });

  test("the server's refusal is explained and not offered again", async () => {
    const { services } = await renderWithReward(50);
    const refusal = createServerError('functions/failed-precondition', 'notEnoughPoints');
    services.backend.callFunction.mockRejectedValueOnce(refusal);
    await redeemCake();
    expect(screen.getByText('Not enough points')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  test('offline, it says that a connection is needed', async () => {
    const { setEnvironment } = await renderWithReward(50);
    await setEnvironment({ isConnected: false });
    await redeemCake();
    expect(screen.getByText(/^This needs a connection/)).toBeOnTheScreen();
  });

  test('Retry after a lost response repeats the same redemptionId', async () => {
    const { services } = await renderWithReward(50);
    services.backend.callFunction.mockRejectedValueOnce(createServerError('functions/internal'));
    await redeemCake();
    await press('Retry');
    const [firstCall, secondCall] = services.backend.callFunction.mock.calls;
    expect(secondCall).toEqual(firstCall);
  });
});
