import { screen, within } from '@testing-library/react-native';
import { NOW, openRoute, press } from '../../../../../test/support/renderApp';
import {
  createBackfillGate,
  renderCareEvents,
  toTokyoInstant,
} from '../../../../../test/support/renderCareEvents';

async function openPatterns(events, options) {
  await renderCareEvents(events, options);
  await openRoute('Patterns');
}

const buildBottle = (localTime, amountMl, values) => ({
  type: 'bottle',
  amountMl,
  startAt: toTokyoInstant(localTime),
  ...values,
});
const getDayRow = (day) => within(screen.getByRole('button', { name: new RegExp(`^${day}:`) }));

test('without records the empty state leads to Home', async () => {
  await openPatterns([]);
  await press('Log care on Home');
  expect(screen.getByRole('button', { name: /^Log diaper/ })).toBeOnTheScreen();
});

test('the chart places sleeps, feeds and diapers at their clock times', async () => {
  await openPatterns([
    {
      type: 'sleep',
      startAt: toTokyoInstant('2025-06-08T18:00'),
      endAt: toTokyoInstant('2025-06-09T06:00'),
    },
    buildBottle('2025-06-09T12:00', 100, { importId: 'import-1' }),
    { type: 'diaper', startAt: toTokyoInstant('2025-06-09T18:00') },
  ]);
  expect(getDayRow('Sun 8 Jun').getByTestId('pattern-sleep')).toHaveStyle({
    left: '75%',
    width: '25%',
  });
  const monday = getDayRow('Mon 9 Jun');
  expect(monday.getByTestId('pattern-sleep')).toHaveStyle({ left: '0%', width: '25%' });
  expect(monday.getByTestId('pattern-bottle')).toHaveStyle({ left: '50%' });
  expect(monday.getByTestId('pattern-diaper')).toHaveStyle({ left: '75%' });
});

test('a row opens its day in History with the same totals', async () => {
  await openPatterns([buildBottle('2025-06-07T08:00', 120), buildBottle('2025-06-07T12:00', 80)]);
  await press('Sat 7 Jun: 2 feeds (200 ml)');
  expect(screen.getByLabelText('Bottle milk: 200 ml')).toBeOnTheScreen();
});

test('Earlier shows the previous seven days', async () => {
  await openPatterns([buildBottle('2025-05-30T08:00', 120)]);
  await press('Earlier');
  expect(screen.getByText('28 May – 3 Jun')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bottle milk (ml): Fri 30 May 120 ml')).toBeOnTheScreen();
});

test('a weekly bar averages the finished days that have records', async () => {
  await openPatterns([
    buildBottle('2025-06-02T08:00', 100),
    buildBottle('2025-06-08T08:00', 200),
    buildBottle('2025-06-09T08:00', 300),
    { type: 'bottle', amountMl: 10, startAt: NOW },
  ]);
  await press('Weekly trends', 'tab');
  expect(screen.getByLabelText('Bottle milk (ml): 2 Jun 150 ml, 9 Jun 300 ml')).toBeOnTheScreen();
  expect(screen.getByText('200 ml a day on average')).toBeOnTheScreen();
});

test('weeks that have not fully arrived state the gap', async () => {
  const { prepare } = createBackfillGate();
  await openPatterns([buildBottle('2025-06-02T08:00', 100)], { prepare });
  await press('Weekly trends', 'tab');
  expect(screen.getByText(/^Older records are still downloading/)).toBeOnTheScreen();
});
