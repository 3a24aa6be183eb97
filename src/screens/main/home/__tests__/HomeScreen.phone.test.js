import { fireEvent, screen, within } from '@testing-library/react-native';
import { buildCareEvent, buildTestChild } from '../../../../../test/support/factories';
import {
  advanceTime,
  applyChange,
  jumpToTime,
  NOW,
  press,
  renderApp,
} from '../../../../../test/support/renderApp';
import { queryTimelineRows, renderCareEvents } from '../../../../../test/support/renderCareEvents';
import { DAY_MS, MINUTE_MS } from '../../../../constants/time';

describe('logging', () => {
  test('a day without records shows the empty state', async () => {
    await renderApp();
    expect(screen.getByText('No records today — tap a button to start.')).toBeOnTheScreen();
  });

  test('a tap shows its row while storage and the server have not answered', async () => {
    const { server, services } = await renderApp();
    server.onOperation = () => new Promise(() => {});
    services.storage.multiSet = () => new Promise(() => {});

    fireEvent.press(screen.getByRole('button', { name: /^Log diaper/ }));

    expect(within(queryTimelineRows()[0]).getByText('Pending')).toBeOnTheScreen();
  });

  test('a tap saves the event with the current time and logger', async () => {
    const { server, family } = await renderApp();
    const startAt = Date.now();
    await press(/^Log diaper/);
    expect(server.list('careEvents')).toMatchObject([
      { type: 'diaper', childId: 'hana', loggerId: family.mioId, startAt, utcOffsetMinutes: 540 },
    ]);
  });

  test.each([/^Log diaper/, /^Start sleep|^Woke up/])(
    'two presses of %s within 300 ms log one event',
    async (name) => {
      const { server } = await renderApp();
      fireEvent.press(screen.getByRole('button', { name }));
      await advanceTime(290);
      await press(name);
      expect(server.list('careEvents')).toMatchObject([{ endAt: null }]);
    },
  );

  test('Undo removes the event', async () => {
    const { server } = await renderApp();
    await press(/^Log bottle/);
    await press('Undo');
    expect(queryTimelineRows()).toHaveLength(0);
    expect(server.list('careEvents')).toMatchObject([{ deleted: true }]);
  });

  test('Undo expires after 5 s', async () => {
    await renderApp();
    await press(/^Log bottle/);
    await advanceTime(4000);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
    await advanceTime(1000);
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

describe('tiles and totals', () => {
  test('a tile shows the time since its last event, with the side', async () => {
    await renderCareEvents([{ type: 'breast', side: 'l', startAt: NOW - 70 * MINUTE_MS }]);
    expect(screen.getByText('1 h 10 min ago · left')).toBeOnTheScreen();
  });

  test('an event from a clock that is 90 s ahead shows no negative elapsed time', async () => {
    await renderCareEvents([{ type: 'diaper', startAt: NOW + 90_000 }]);
    expect(screen.getByRole('button', { name: 'Log diaper, Just now' })).toBeOnTheScreen();
  });

  test('the totals count a bottle without an amount and skip a deleted one', async () => {
    await renderCareEvents(
      [{ amountMl: 120 }, { amountMl: 80 }, {}, { amountMl: 60, deleted: true }].map((values) => ({
        type: 'bottle',
        startAt: NOW - MINUTE_MS,
        ...values,
      })),
    );
    expect(screen.getByText('3 feeds (200 ml)')).toBeOnTheScreen();
  });

  test('the timeline, totals and age move to the new day at midnight', async () => {
    await renderCareEvents([{ type: 'diaper', startAt: NOW }]);
    await jumpToTime(Date.parse('2025-06-11T00:00:00+09:00'));
    expect(queryTimelineRows()).toHaveLength(0);
    expect(screen.queryByText('1 diaper')).toBeNull();
    expect(screen.getByText(/^2 months 1 day/)).toBeOnTheScreen();
  });

  test('breastfeeding is in the More sheet from 12 months', async () => {
    const { server } = await renderApp({ child: { birthDate: '2024-06-10' } });
    expect(screen.queryByRole('button', { name: /^Log breastfeed/ })).toBeNull();
    await press('More care');
    await press(/^Log breastfeed/);
    expect(server.list('careEvents')).toMatchObject([{ type: 'breast' }]);
  });

  test('a record of a parent who has left is attributed to a former member', async () => {
    await renderCareEvents([{ type: 'bath', startAt: NOW, loggerId: 'left-parent' }]);
    expect(within(queryTimelineRows()[0]).getByLabelText('Former member')).toBeOnTheScreen();
  });

  test('the screen is in Japanese when that is the preference', async () => {
    await renderApp({ preferences: { language: 'ja' } });
    expect(screen.getByRole('button', { name: /^おむつを記録する/ })).toBeOnTheScreen();
  });
});

describe('sleep', () => {
  const startSleep = (loggerId, minutesAgo, childId = 'hana') => ({
    type: 'sleep',
    loggerId,
    childId,
    startAt: NOW - minutesAgo * MINUTE_MS,
  });

  test('the timer counts from the start after a restart', async () => {
    const { restartApp } = await renderApp();
    await press(/^Start sleep/);
    jest.setSystemTime(Date.now() + 45 * MINUTE_MS);
    await restartApp();
    expect(screen.getByRole('timer')).toHaveTextContent(/^0:45:0\d$/);
  });

  test("stopping the partner's sleep saves the end and the settle data", async () => {
    const { server } = await renderCareEvents(({ kenId }) => [startSleep(kenId, 55)]);
    const endAt = Date.now();
    await press(/^Woke up/);
    await press('15 min');
    await press('Hard', 'radio');
    await press('Save');
    expect(server.list('careEvents')).toMatchObject([{ endAt, settleMin: 15, difficulty: 'hard' }]);
    expect(screen.getByText('Hard to settle · 15 min')).toBeOnTheScreen();
  });

  test('two running sleeps show one timer, and Stop ends both', async () => {
    const { server } = await renderCareEvents(({ mioId, kenId }) => [
      startSleep(mioId, 30),
      startSleep(kenId, 25),
    ]);
    expect(screen.getByRole('timer')).toHaveTextContent(/^0:30:/);
    const endAt = Date.now();
    await press(/^Woke up/);
    expect(server.list('careEvents')).toMatchObject([{ endAt }, { endAt }]);
  });

  test("stopping one child's sleep leaves the other child asleep", async () => {
    const { server } = await renderApp({
      records: ({ mioId }) => ({
        children: [
          buildTestChild({}, NOW),
          buildTestChild({ id: 'sora', name: 'Sora' }, NOW - 700 * DAY_MS),
        ],
        careEvents: [startSleep(mioId, 30), startSleep(mioId, 30, 'sora')].map(buildCareEvent),
      }),
    });
    await press(/^Woke up/);
    expect(server.list('careEvents')).toMatchObject([
      { endAt: expect.any(Number) },
      { endAt: null },
    ]);
  });

  test('overlapping sleeps are marked and counted once', async () => {
    await renderCareEvents(({ mioId, kenId }) => [
      { ...startSleep(mioId, 125), endAt: NOW - 65 * MINUTE_MS },
      { ...startSleep(kenId, 120), endAt: NOW - 55 * MINUTE_MS },
    ]);
    expect(screen.getAllByText('Overlaps another sleep, counted once')).toHaveLength(2);
    expect(screen.getByText('1 h 10 min asleep')).toBeOnTheScreen();
  });

  test("the partner's stop ends the timer", async () => {
    const { server } = await renderCareEvents(({ mioId }) => [startSleep(mioId, 30)]);
    await applyChange(() => server.update('careEvents', 'careEvents-0', { endAt: NOW }));
    expect(screen.queryByRole('timer')).toBeNull();
  });
});
