import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  jumpToTime,
  pickDate,
  press,
  renderApp,
} from '../../../../test/support/renderApp';
import { buildSleep } from '../../../../test/support/sleepFactories';
import { useSleepEstimate } from '../../../hooks/useSleepEstimate';
import { toInstant } from '../../../utils/dates';

// The card calls this hook once in each render.
jest.mock('../../../hooks/useSleepEstimate', () => ({
  useSleepEstimate: jest.fn(jest.requireActual('../../../hooks/useSleepEstimate').useSleepEstimate),
}));

const MORNING_NAPS = [
  buildSleep('2025-06-10T09:00', '2025-06-10T09:40'),
  buildSleep('2025-06-10T11:30', '2025-06-10T12:10'),
];
const FORGOTTEN_SLEEP = buildSleep('2025-06-09T20:00');

const getCard = () => screen.getByTestId('sleep-prediction');

/** A sleep with `isByPartner` is Ken's. */
function renderWithSleeps(sleeps, options) {
  const records = ({ mioId, kenId }) => ({
    careEvents: sleeps.map(({ isByPartner, ...sleep }) => ({
      ...sleep,
      loggerId: isByPartner ? kenId : mioId,
    })),
  });
  return renderApp({ records, ...options });
}

describe('states', () => {
  test('awake: the next nap, the time until it and its basis', async () => {
    await renderWithSleeps(MORNING_NAPS);
    expect(getCard()).toHaveTextContent('Next nap around13:50in 45 min from 2 recent sleeps');
  });

  test('a time that has passed has no countdown', async () => {
    await renderWithSleeps(MORNING_NAPS);
    await jumpToTime(toInstant('2025-06-10T14:30'));
    expect(getCard()).toHaveTextContent(/^Nap expected at13:50any time now/);
  });

  test('asleep: the next wake-up', async () => {
    await renderWithSleeps(MORNING_NAPS);
    await press(/^Start sleep/);
    expect(getCard()).toHaveTextContent('Next wake-up around13:45from 2 recent sleeps');
  });

  test('imported sleeps are used', async () => {
    await renderWithSleeps(MORNING_NAPS.map((sleep) => ({ ...sleep, importId: 'import' })));
    expect(getCard()).toHaveTextContent(/13:50/);
  });

  test("a sibling's sleeps are not used", async () => {
    await renderWithSleeps(MORNING_NAPS.map((sleep) => ({ ...sleep, childId: 'sora' })));
    expect(getCard()).toHaveTextContent('Log a few sleeps to see predictions.');
  });

  test('a night waking has no nap estimate', async () => {
    await renderWithSleeps([buildSleep('2025-06-09T20:00', '2025-06-10T02:00')], {
      now: toInstant('2025-06-10T02:10'),
    });
    expect(getCard()).toHaveTextContent(/night waking/);
  });
});

describe('renders', () => {
  test('a diaper or a bottle does not render the card', async () => {
    await renderWithSleeps(MORNING_NAPS);
    useSleepEstimate.mockClear();
    await press(/^Log diaper/);
    await press(/^Log bottle/);
    expect(useSleepEstimate).not.toHaveBeenCalled();
  });

  test.each([
    ['a countdown', 2, MORNING_NAPS],
    ['a wake-up', 0, [...MORNING_NAPS, buildSleep('2025-06-10T13:00')]],
    ['a time that has passed', 0, [MORNING_NAPS[0]]],
    ['the empty text', 0, []],
  ])('in two minutes %s renders %i times', async (_name, renderCount, sleeps) => {
    await renderWithSleeps(sleeps);
    useSleepEstimate.mockClear();
    for (let step = 0; step < 4; step += 1) {
      await advanceTime(30_000);
    }
    expect(useSleepEstimate).toHaveBeenCalledTimes(renderCount);
  });
});

describe('a sleep that has run for over 14 hours', () => {
  test('the request appears once 14 hours have passed', async () => {
    await renderWithSleeps([FORGOTTEN_SLEEP], { now: toInstant('2025-06-10T09:59') });
    expect(screen.queryByText('Asleep for over 14 hours?')).toBeNull();
    await jumpToTime(toInstant('2025-06-10T10:00'));
    expect(screen.getByText('Asleep for over 14 hours?')).toBeOnTheScreen();
  });

  test('the tile asks for the end time instead of stopping now', async () => {
    const { server } = await renderWithSleeps([FORGOTTEN_SLEEP]);
    await press(/^Woke up/);
    expect(screen.getByText('When did it end?')).toBeOnTheScreen();
    expect(server.list('careEvents')).toMatchObject([{ endAt: null }]);
  });

  test("the end applies to both parents' timers, and not to a later sleep", async () => {
    const { server } = await renderWithSleeps([
      { ...FORGOTTEN_SLEEP, isByPartner: true },
      buildSleep('2025-06-09T20:05'),
      buildSleep('2025-06-10T12:50'),
    ]);
    await press('Set end time');
    await press('10 h');
    await press('Save');
    const endAt = toInstant('2025-06-10T06:00');
    expect(server.list('careEvents')).toMatchObject([{ endAt }, { endAt }, { endAt: null }]);
  });

  test.each([
    ['2025-06-07T19:00', 'The end must come after the start.'],
    ['2025-06-08T20:01', 'A sleep can last up to 24 hours. Check the dates.'],
  ])('the end %s is refused', async (time, message) => {
    await renderWithSleeps([buildSleep('2025-06-07T20:00')]);
    await press('Set end time');
    await pickDate('Woke up', time);
    await press('Save');
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test("the end is required, and the partner's sleep cannot be deleted", async () => {
    await renderWithSleeps([{ ...FORGOTTEN_SLEEP, isByPartner: true }]);
    await press('Set end time');
    await press('Save');
    expect(screen.getByText('Choose the wake-up time.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });
});
