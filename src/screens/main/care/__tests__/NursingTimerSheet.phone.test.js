import { screen } from '@testing-library/react-native';
import { buildTestChild } from '../../../../../test/support/factories';
import {
  applyChange,
  jumpToTime,
  NOW,
  openRoute,
  press,
  renderApp,
  typeText,
} from '../../../../../test/support/renderApp';
import { renderCareEvents } from '../../../../../test/support/renderCareEvents';
import { DAY_MS, MINUTE_MS } from '../../../../constants/time';

const advanceMinutes = (minutes) => jumpToTime(Date.now() + minutes * MINUTE_MS);
const queryOneTapTile = () => screen.queryByRole('button', { name: /^Log breastfeed/ });

async function startLeftSide(options) {
  const app = await renderApp(options);
  await press('Nursing timer');
  await press('Start left');
  return app;
}

describe('timing', () => {
  test('opening the timer logs nothing', async () => {
    const { server } = await renderApp();
    await press('Nursing timer');
    expect(screen.getByRole('button', { name: 'Finish' })).toBeDisabled();
    expect(server.list('careEvents')).toEqual([]);
  });

  test('both sides are saved in one feed, and the tile shows the last side', async () => {
    const { server } = await startLeftSide();
    await advanceMinutes(8);
    await press('Start right');
    await advanceMinutes(6);
    await press('Finish');
    expect(server.list('careEvents')).toMatchObject([{ side: 'r', leftMin: 8, rightMin: 6 }]);
    expect(screen.getByText('14 min ago · right')).toBeOnTheScreen();
  });

  test('a pause is not counted', async () => {
    const { server } = await startLeftSide();
    await advanceMinutes(4);
    await press('Pause left');
    await advanceMinutes(10);
    await press('Start left');
    await advanceMinutes(3);
    await press('Finish');
    expect(server.list('careEvents')).toMatchObject([{ side: 'l', leftMin: 7, rightMin: null }]);
  });

  test('the timer survives a restart', async () => {
    const { restartApp } = await startLeftSide();
    jest.setSystemTime(Date.now() + 12 * MINUTE_MS);
    await restartApp();
    expect(screen.getByRole('timer')).toHaveTextContent(/^0:12:0\d$/);
  });

  test('the sheet shows the side of the previous feed', async () => {
    await renderCareEvents([{ type: 'breast', side: 'r', startAt: NOW - 180 * MINUTE_MS }]);
    await press('Nursing timer');
    await press('Start left');
    expect(screen.getByText('Last feed: Right · 3 h ago')).toBeOnTheScreen();
  });

  test("one child's timer does not show for another child", async () => {
    const sora = buildTestChild({ id: 'sora', name: 'Sora' }, NOW - DAY_MS);
    await startLeftSide({ records: { children: [buildTestChild({}, NOW), sora] } });
    await press('Close');
    await press('Hana, switch child');
    await press(/^Sora/);
    expect(screen.queryByRole('timer')).toBeNull();
  });

  test('from 12 months the timer starts in the More sheet and shows on Home', async () => {
    await renderApp({ child: { birthDate: '2024-05-01' } });
    await press('More care');
    await press('Nursing timer');
    await press('Start right');
    await press('Close');
    expect(screen.getByRole('button', { name: 'Nursing timer, Right side' })).toBeOnTheScreen();
  });
});

describe('an existing feed', () => {
  test('a timer right after a one-tap feed times that feed', async () => {
    const { server } = await renderApp();
    await press(/^Log breastfeed/);
    await press('Nursing timer');
    await press('Start left');
    expect(server.list('careEvents')).toMatchObject([{ side: 'l' }]);
  });

  test("a timer right after the partner's feed logs a new one", async () => {
    const { server } = await renderCareEvents(({ kenId }) => [
      { type: 'breast', loggerId: kenId, startAt: NOW },
    ]);
    await press('Nursing timer');
    await press('Start left');
    expect(server.list('careEvents')).toMatchObject([{ side: null }, { side: 'l' }]);
  });

  test("a timer from the record continues the record's minutes", async () => {
    const { server } = await renderCareEvents([
      { type: 'breast', side: 'l', leftMin: 5, startAt: NOW - 20 * MINUTE_MS },
    ]);
    await openRoute('CareEvent', { eventId: 'careEvents-0' });
    await press('Time this feed');
    await press('Start left');
    await advanceMinutes(4);
    await press('Finish');
    expect(server.list('careEvents')).toMatchObject([{ leftMin: 9 }]);
  });

  test('timing another record first saves the running timer', async () => {
    const { server } = await renderCareEvents([{ type: 'breast', startAt: NOW - 20 * MINUTE_MS }]);
    await press('Nursing timer');
    await press('Start left');
    await advanceMinutes(4);
    await press('Close');
    await openRoute('CareEvent', { eventId: 'careEvents-0' });
    await press('Time this feed');
    await press('Start right');
    expect(server.list('careEvents')).toMatchObject([{ side: 'r' }, { side: 'l', leftMin: 4 }]);
  });

  test('typed minutes set the side', async () => {
    const { server } = await renderCareEvents([{ type: 'breast', startAt: NOW }]);
    await openRoute('CareEvent', { eventId: 'careEvents-0' });
    await typeText('Right time', '12');
    await press('Save');
    expect(server.list('careEvents')).toMatchObject([{ side: 'r', rightMin: 12 }]);
  });

  test('deleting the timed feed ends the timer', async () => {
    const { server } = await startLeftSide();
    await press('Close');
    const [{ id }] = server.list('careEvents');
    await applyChange(() => server.update('careEvents', id, { deleted: true }));
    expect(screen.queryByRole('timer')).toBeNull();

    await press('Nursing timer');
    await press('Start right');
    expect(server.list('careEvents')).toMatchObject([{ deleted: true }, { side: 'r' }]);
  });
});

describe('a timer that is not finished', () => {
  test('a long pause ends the timer and keeps its minutes', async () => {
    const { server } = await startLeftSide();
    await advanceMinutes(9);
    await press('Pause left');
    await press('Close');
    await advanceMinutes(30);
    expect(queryOneTapTile()).toBeOnTheScreen();
    expect(server.list('careEvents')).toMatchObject([{ leftMin: 9 }]);
  });

  test("Home stops asking once a forgotten side's time is entered in the record", async () => {
    const { server } = await startLeftSide();
    await press('Close');
    await advanceMinutes(300);
    await openRoute('CareEvent', { eventId: server.list('careEvents')[0].id });
    await typeText('Left time', '15');
    await press('Save');
    expect(screen.queryByText('The timer was left running')).toBeNull();
  });

  test('a forgotten side is not counted, and Home asks for its time', async () => {
    const { server } = await startLeftSide();
    await advanceMinutes(8);
    await press('Start right');
    await press('Close');
    await advanceMinutes(300);
    expect(queryOneTapTile()).toBeOnTheScreen();
    expect(server.list('careEvents')).toMatchObject([{ leftMin: 8, rightMin: null }]);

    await press('Enter time');
    await typeText('Right time', '10');
    await press('Save');
    expect(server.list('careEvents')).toMatchObject([{ leftMin: 8, rightMin: 10 }]);
    expect(screen.queryByText('The timer was left running')).toBeNull();
  });

  test('a start in a sheet that stayed open for hours logs a new feed', async () => {
    const { server } = await startLeftSide();
    await advanceMinutes(180);
    await press('Start right');
    expect(server.list('careEvents')).toMatchObject([{ side: 'l', leftMin: null }, { side: 'r' }]);
  });
});
