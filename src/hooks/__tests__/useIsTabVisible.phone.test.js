import { fireEvent, screen } from '@testing-library/react-native';
import { applyChange, openRoute, press, renderApp } from '../../../test/support/renderApp';
import * as selectors from '../../stores/familyDataSelectors';

/** A tab's role differs between iOS and Android, and its label does not. */
const pressTab = (label) => applyChange(() => fireEvent.press(screen.getByLabelText(label)));

async function countRangeReadsOfTap() {
  const selectRecordsInRange = jest.spyOn(selectors, 'selectRecordsInRange');
  await press(/^Log diaper/);
  const readCount = selectRecordsInRange.mock.calls.length;
  selectRecordsInRange.mockRestore();
  return readCount;
}

test.each([
  ['Chores', undefined],
  ['Balance', undefined],
  ['Health', { section: 'illness' }],
])('a visit to %s adds no store reads to a tap on Home', async (name, params) => {
  await renderApp();
  // The first tap also replaces the empty state.
  await press(/^Log diaper/);
  const expectedCount = await countRangeReadsOfTap();
  await openRoute('Tabs', { screen: name, params });
  await pressTab('Home');
  expect(await countRangeReadsOfTap()).toBe(expectedCount);
});

test('a tab keeps its content behind a sheet', async () => {
  await renderApp();
  await pressTab('Chores');
  await press(/^Log Laundry/);
  expect(screen.getByText('No chores yet today', { includeHiddenElements: true })).toBeTruthy();
});

test('Balance keeps its period when another route navigates back to it', async () => {
  await renderApp();
  await pressTab('Balance');
  await press('Week', 'tab');
  await pressTab('Home');
  await openRoute('Tabs', { screen: 'Balance' });
  expect(screen.getByText('This week')).toBeOnTheScreen();
});
