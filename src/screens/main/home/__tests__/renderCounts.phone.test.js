import { advanceTime, NOW, openRoute, press } from '../../../../../test/support/renderApp';
import { renderCareEvents } from '../../../../../test/support/renderCareEvents';
import { MINUTE_MS, SECOND_MS } from '../../../../constants/time';

const mockRenderedTexts = [];

// Every row, tile, card and screen has text, so the texts that render identify what rendered.
jest.mock('../../../../components/common/AppText', () => {
  const { default: AppText } = jest.requireActual('../../../../components/common/AppText');
  return function RecordedText(props) {
    mockRenderedTexts.push([props.children].flat().join(''));
    return <AppText {...props} />;
  };
});

const getPastInstant = (minutes) => NOW - minutes * MINUTE_MS;

/** Returns the distinct texts that render while `action` runs, sorted. */
async function listRenderedTexts(action) {
  mockRenderedTexts.length = 0;
  await action();
  return [...new Set(mockRenderedTexts)].sort();
}

/** Opens Home with a timeline, a prediction and a handover, after every other tab has mounted. */
async function renderHome() {
  await renderCareEvents(({ kenId }) => [
    { type: 'sleep', startAt: getPastInstant(200), endAt: getPastInstant(100) },
    { type: 'breast', startAt: getPastInstant(90), side: 'l' },
    { type: 'bottle', startAt: getPastInstant(60), amountMl: 120, loggerId: kenId },
    { type: 'diaper', startAt: getPastInstant(30), diaper: 'wet', loggerId: kenId },
  ]);
  for (const tabName of ['Chores', 'Balance', 'Health', 'More', 'Home']) {
    await openRoute('Tabs', { screen: tabName });
  }
}

test('a tap renders only its tile and row, the totals, the sync state and the toast', async () => {
  await renderHome();
  const texts = await listRenderedTexts(() => press(/^Log diaper/));
  const expectedTexts = {
    tile: ['Diaper', 'Just now'],
    row: ['Pending', '13:05', 'M'],
    totals: ['2 feeds (120 ml) · 2 diapers · 1 h 40 min asleep'],
    syncState: ['Sending…', 'Synced'],
    toast: ['Diaper logged +10 pt', 'Edit', 'Undo'],
  };
  expect(texts).toEqual(Object.values(expectedTexts).flat().sort());
});

test.each([
  ['sleep', [/^Start sleep/]],
  ['nursing', ['Nursing timer', 'Start left', 'Close']],
])('a running %s timer renders only its digits', async (_timerName, buttonNames) => {
  await renderHome();
  for (const buttonName of buttonNames) {
    await press(buttonName);
  }
  // The toast of a started sleep expires.
  await advanceTime(10 * SECOND_MS);

  const texts = await listRenderedTexts(async () => {
    await advanceTime(SECOND_MS);
    await advanceTime(SECOND_MS);
  });
  expect(texts).toEqual([expect.stringMatching(/^0:00:/), expect.stringMatching(/^0:00:/)]);
});
