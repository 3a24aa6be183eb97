import { fireEvent, screen } from '@testing-library/react-native';
import { useFamilyDataStore } from '../../../../stores/familyDataStore';
import {
  applyChange,
  NOW,
  openRoute,
  press,
  typeText,
} from '../../../../../test/support/renderApp';
import {
  createBackfillGate,
  renderCareEvents,
  toTokyoInstant,
} from '../../../../../test/support/renderCareEvents';

const CHILD = { birthDate: '2024-06-01', allergens: ['egg'] };
const MEALS = [
  { foods: ['Carrot'], startAt: toTokyoInstant('2024-12-03T12:00'), importId: 'import-1' },
  { foods: ['carrot', 'Omelette'], startAt: NOW },
].map((values) => ({ type: 'food', ...values }));

async function openFoods(events = MEALS, options) {
  const app = await renderCareEvents(events, { child: CHILD, ...options });
  await openRoute('FoodsTried');
  return app;
}

const queryRows = () => screen.queryAllByTestId('tried-food-row');

test('each food is listed once with its first date, the newest first', async () => {
  await openFoods();
  expect(queryRows()).toHaveLength(2);
  expect(queryRows()[1]).toHaveTextContent('Carrot3 Dec 2024 · 6 months 2 days2 meals');
});

test('reading the whole history keeps no old month in memory', async () => {
  await openFoods();
  expect(Object.keys(useFamilyDataStore.getState().partitions)).not.toContain('careEvents/2024-12');
});

test("a food that matches the child's allergens is marked", async () => {
  await openFoods();
  expect(queryRows()[0]).toHaveTextContent(/^Omelette.*May contain one of Hana’s allergens/);
});

test('the search filters the foods and says when none matches', async () => {
  await openFoods();
  await typeText('Search foods', 'CAR');
  expect(queryRows()).toHaveLength(1);
  await typeText('Search foods', 'Kiwi');
  expect(screen.getByText('No logged food matches “Kiwi”.')).toBeOnTheScreen();
});

test('a first meal that is edited in History moves the first date', async () => {
  await openFoods();
  await press(/^Carrot/);
  await applyChange(() => fireEvent.press(screen.getByTestId('care-event-row')));
  await press('Remove Carrot');
  await press('Save');
  await press('Back');
  expect(queryRows()[1]).toHaveTextContent(/^carrot10 Jun 2025.*1 meal$/);
});

test('a gap in the history is stated until the older records arrive', async () => {
  const { prepare, releaseBackfill } = createBackfillGate();
  await openFoods(MEALS, { prepare });
  expect(screen.getByText(/^Older records are still downloading/)).toBeOnTheScreen();
  await applyChange(releaseBackfill);
  expect(screen.queryByText(/^Older records are still downloading/)).toBeNull();
  expect(queryRows()[1]).toHaveTextContent(/3 Dec 2024/);
});

test('the empty state logs a first meal', async () => {
  await openFoods([]);
  await press('Log a meal');
  await typeText('Foods', 'Pumpkin');
  await press('Save');
  expect(screen.getByTestId('tried-food-row')).toHaveTextContent(/^Pumpkin/);
});
