import { fireEvent, screen } from '@testing-library/react-native';
import { buildChoreLog } from '../../../../../test/support/balanceFactories';
import { getRows } from '../../../../../test/support/balanceScreens';
import {
  advanceTime,
  applyChange,
  NOW,
  openRoute,
  pickDate,
  press,
  renderApp,
  typeText,
} from '../../../../../test/support/renderApp';
import { DAY_MS, HOUR_MS } from '../../../../constants/time';

async function renderChores(listLogs = () => [], options) {
  const records = (ids) => ({
    choreLogs: listLogs(ids).map((values) =>
      buildChoreLog({ loggerId: ids.mioId, at: NOW - HOUR_MS, ...values }),
    ),
  });
  const app = await renderApp({ records, ...options });
  await openRoute('Tabs', { screen: 'Chores' });
  return app;
}

const getLogRows = () => getRows('chore-log-row');

async function openFirstLog() {
  fireEvent.press(getLogRows()[0]);
  await advanceTime();
}

describe('logging', () => {
  test('an empty day offers the twelve presets', async () => {
    await renderChores();
    expect(screen.getAllByRole('button', { name: /^Log .*, \d+ min$/ })).toHaveLength(12);
    expect(screen.getByText('No chores yet today')).toBeOnTheScreen();
  });

  test('presets are in Japanese when that is the preference', async () => {
    await renderChores(undefined, { preferences: { language: 'ja' } });
    expect(screen.getByText('哺乳びん洗い')).toBeOnTheScreen();
  });

  test('two taps log a chore with its defaults', async () => {
    const { server, family } = await renderChores();
    const at = Date.now();
    await press(/^Log Laundry/);
    await press('Log chore');
    expect(server.list('choreLogs')).toMatchObject([
      { choreTypeId: 'laundry', assigneeId: family.mioId, minutes: 20, at, utcOffsetMinutes: 540 },
    ]);
    expect(screen.getByText('Laundry logged +10 pt')).toBeOnTheScreen();
  });

  test('a chore of the partner at night names them and the bonus', async () => {
    const { server, family } = await renderChores();
    await press(/^Log Dishes/);
    await press('Ken', 'radio');
    await pickDate('Time', '2025-06-09T22:00');
    await press('Log chore');
    expect(server.list('choreLogs')).toMatchObject([
      { assigneeId: family.kenId, loggerId: family.mioId },
    ]);
    expect(screen.getByText('Dishes logged for Ken +15 pt')).toBeOnTheScreen();
  });

  test('Undo removes the log', async () => {
    const { server } = await renderChores();
    await press(/^Log Laundry/);
    await press('Log chore');
    await press('Undo');
    expect(server.list('choreLogs')).toMatchObject([{ deleted: true }]);
  });

  test('an offline log is marked as pending', async () => {
    const { setEnvironment } = await renderChores();
    await setEnvironment({ isConnected: false });
    await press(/^Log Laundry/);
    await press('Log chore');
    expect(getLogRows()[0]).toHaveTextContent(/Laundry.*Pending/);
  });

  test.each(['0', '601', '', '1.5'])('the duration "%s" gets a message', async (text) => {
    const { server } = await renderChores();
    await press(/^Log Laundry/);
    await typeText('Duration', text);
    await press('Log chore');
    expect(
      screen.getByText('Duration must be a whole number from 1 to 600 min.'),
    ).toBeOnTheScreen();
    expect(server.list('choreLogs')).toEqual([]);
  });
});

describe('saved logs', () => {
  test('an edit changes the type, assignee and minutes, and keeps the UTC offset', async () => {
    const { server, family } = await renderChores(() => [{ utcOffsetMinutes: -300 }]);
    await openFirstLog();
    await press('Ken', 'radio');
    await press('Cooking', 'radio');
    await typeText('Duration', '４５');
    await press('Save');
    expect(server.list('choreLogs')).toMatchObject([
      { choreTypeId: 'cooking', assigneeId: family.kenId, minutes: 45, utcOffsetMinutes: -300 },
    ]);
  });

  test('a confirmed deletion removes the row', async () => {
    await renderChores(() => [{}]);
    await openFirstLog();
    await press('Delete');
    await applyChange(() =>
      fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1)),
    );
    expect(getLogRows()).toHaveLength(0);
  });

  test("the partner's log is read-only and has a Thank button", async () => {
    await renderChores(({ kenId }) => [{ loggerId: kenId }]);
    await openFirstLog();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Thank Ken' })).toBeOnTheScreen();
  });

  test('a chore that the partner logged for the reader has no Thank button', async () => {
    await renderChores(({ mioId, kenId }) => [{ loggerId: kenId, assigneeId: mioId }]);
    await openFirstLog();
    expect(screen.queryByRole('button', { name: 'Thank Ken' })).toBeNull();
  });

  test('earlier days follow under their dates, from months that start-up did not load', async () => {
    const { restartApp } = await renderChores(() => [
      { at: NOW - DAY_MS },
      { at: NOW - 200 * DAY_MS },
    ]);
    await restartApp();
    await openRoute('Tabs', { screen: 'Chores' });
    await advanceTime();
    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
    expect(screen.getByText('22 Nov 2024')).toBeOnTheScreen();
  });
});

describe('chore types', () => {
  async function openType(name) {
    await press('Edit chore list');
    await press(`Edit ${name}`);
  }

  test('a custom type becomes a tile', async () => {
    const { server } = await renderChores();
    await press('New chore');
    await typeText('Name', ' Trash ');
    await press('Trash can', 'radio');
    await press('Save');
    expect(screen.getByRole('button', { name: 'Log Trash, 15 min' })).toBeOnTheScreen();
    expect(server.list('choreTypes').at(-1)).toMatchObject({
      name: 'Trash',
      icon: 'trash-can-outline',
    });
  });

  test('a name that is already in use gets a message', async () => {
    await renderChores();
    await press('New chore');
    await typeText('Name', 'laundry');
    await press('Save');
    expect(screen.getByText('A chore with this name is already on the list.')).toBeOnTheScreen();
  });

  test('a preset whose name is not edited stays translatable', async () => {
    const { server } = await renderChores();
    await openType('Laundry');
    await press('30 min');
    await press('Save');
    expect(server.find('choreTypes', 'laundry')).toMatchObject({ name: '', defaultMin: 30 });
  });

  test('a new name shows on earlier logs', async () => {
    await renderChores(() => [{}]);
    await openType('Laundry');
    await typeText('Name', 'Washing');
    await press('Save');
    await press('Back');
    expect(getLogRows()[0]).toHaveTextContent(/^Washing/);
  });

  test('a removed type loses its tile and keeps its logs', async () => {
    await renderChores(() => [{}]);
    await openType('Laundry');
    await press('Remove');
    await applyChange(() =>
      fireEvent.press(screen.getAllByRole('button', { name: 'Remove' }).at(-1)),
    );
    await press('Back');
    expect(screen.queryByRole('button', { name: /^Log Laundry/ })).toBeNull();
    expect(getLogRows()[0]).toHaveTextContent(/^Laundry/);
  });

  test('a removed type can be restored', async () => {
    const { server } = await renderChores();
    await applyChange(() => server.update('choreTypes', 'laundry', { archived: true }));
    await press('Edit chore list');
    await press('Restore Laundry');
    expect(server.find('choreTypes', 'laundry').archived).toBe(false);
  });
});

test('a chore is not logged for a partner who left while the form was open', async () => {
  const { server, family } = await renderChores();
  await openRoute('ChoreLog', { choreTypeId: server.list('choreTypes')[0].id });
  await press('Ken', 'radio');
  await applyChange(() => server.update('families', family.id, { memberIds: [family.mioId] }));
  await press('Log chore');
  expect(screen.getByText(/^Your partner has left the family/)).toBeOnTheScreen();
  expect(server.list('choreLogs')).toEqual([]);
});
