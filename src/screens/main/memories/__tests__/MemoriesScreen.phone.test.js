import { fireEvent, screen, within } from '@testing-library/react-native';
import { buildTestChild } from '../../../../../test/support/factories';
import { buildMemory } from '../../../../../test/support/memoryFactories';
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

const getCards = () => screen.queryAllByTestId('memory-card');

async function renderMemories(listMemories = () => [], options) {
  const records = (ids) => ({
    memories: listMemories(ids).map((values) => buildMemory({ createdBy: ids.mioId, ...values })),
  });
  const app = await renderApp({ records, ...options });
  await openRoute('Memories');
  return app;
}

async function openEditForm() {
  await press(/First giggle/);
  await press('Edit');
}

describe('the timeline', () => {
  test('opens from the More tab, with an empty state', async () => {
    await renderApp();
    await openRoute('Tabs', { screen: 'More' });
    await press(/^Memories/);
    expect(screen.getByText('Keep the little moments')).toBeOnTheScreen();
  });

  test('asks for a child when the family has none', async () => {
    await renderMemories(undefined, { records: { children: [] } });
    expect(screen.getByRole('button', { name: 'Add a child' })).toBeOnTheScreen();
  });

  test('groups memories by month with the child’s age, newest first', async () => {
    await renderMemories(() =>
      ['2025-04-10', '2025-06-09', '2024-12-24'].map((date) => ({ date })),
    );

    expect(getCards()[0]).toHaveTextContent(/9 Jun · 1 month 30 days old/);
    expect(getCards()[1]).toHaveTextContent(/10 Apr · The day of birth/);
    expect(getCards()[2]).toHaveTextContent(/24 Dec · Before birth/);
    for (const text of ['June 2025', '2 months old', 'April 2025', 'Newborn', 'December 2024']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('shows the selected child’s memories only', async () => {
    const sora = buildTestChild({ id: 'sora', name: 'Sora', birthDate: '2022-01-01' }, NOW);
    await renderMemories(undefined, {
      records: ({ mioId }) => ({
        children: [buildTestChild({}, NOW), sora],
        memories: [buildMemory({ createdBy: mioId, childId: 'sora' })],
      }),
    });
    expect(getCards()).toHaveLength(0);

    await press('Hana, switch child');
    await press(/^Sora/);
    expect(getCards()).toHaveLength(1);
  });

  test('shows markup as text', async () => {
    await renderMemories(() => [{ text: '<b>37.5</b> & =1+1' }]);
    expect(screen.getByText('<b>37.5</b> & =1+1')).toBeOnTheScreen();
  });
});

describe('adding', () => {
  test('saves the kind, text and date under the author', async () => {
    const { server, family } = await renderMemories();
    await press('Add');
    await press('Word', 'radio');
    await typeText('Description', '  Mama ');
    await pickDate('Date', '2025-06-02T00:00');
    await press('Save');

    const values = { kind: 'word', text: 'Mama', date: '2025-06-02', createdBy: family.mioId };
    expect(server.list('memories')).toMatchObject([buildMemory(values)]);
    expect(getCards()).toHaveLength(1);
  });

  test('a suggestion fills the form, and is not offered again', async () => {
    const { server } = await renderMemories();
    await press('First smile');
    await press('Save');

    expect(server.list('memories')).toMatchObject([{ text: 'First smile', date: '2025-06-10' }]);
    expect(within(screen.getByLabelText('Common firsts')).queryByText('First smile')).toBeNull();
  });

  test('two presses of Save within 300 ms add one memory', async () => {
    const { server } = await renderMemories();
    await press('First smile');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();
    expect(server.list('memories')).toHaveLength(1);
  });

  test('a memory added offline is marked as pending', async () => {
    const { setEnvironment } = await renderMemories();
    await setEnvironment({ isConnected: false });
    await press('First smile');
    await press('Save');
    expect(getCards()[0]).toHaveTextContent(/Pending/);
  });

  test.each([
    [' ', '2025-06-10', 'Description is required.'],
    ['a'.repeat(1001), '2025-06-10', 'Description can have up to 1000 characters. It has 1001.'],
    ['Mama', '2025-06-11', 'Date can’t be in the future.'],
  ])('invalid input %# is refused and kept', async (text, date, message) => {
    const { server } = await renderMemories();
    await press('Add');
    await typeText('Description', text);
    await pickDate('Date', `${date}T00:00`);
    await press('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Description').props.value).toBe(text);
    expect(server.list('memories')).toEqual([]);
  });
});

describe('an existing memory', () => {
  test('its author edits it, and an imported one stays imported', async () => {
    const { server } = await renderMemories(() => [{ importId: 'import' }]);
    await openEditForm();
    await typeText('Description', 'First belly laugh');
    await press('Save');

    expect(server.list('memories')).toMatchObject([
      { text: 'First belly laugh', importId: 'import' },
    ]);
    expect(getCards()[0]).toHaveTextContent(/First belly laugh/);
  });

  test('its author deletes it after a confirmation', async () => {
    const { server } = await renderMemories(() => [{}]);
    await openEditForm();
    await press('Delete');
    fireEvent.press(within(screen.getByLabelText('Delete this memory?')).getByText('Delete'));
    await advanceTime();

    expect(server.list('memories')).toMatchObject([{ deleted: true }]);
    expect(getCards()).toHaveLength(0);
  });

  test('an edit of a memory that another phone deleted says so and keeps the text', async () => {
    const { server } = await renderMemories(() => [{ id: 'giggle' }]);
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await openEditForm();
    await typeText('Description', 'First belly laugh');
    await applyChange(() => server.update('memories', 'giggle', { deleted: true }));
    await press('Save');

    expect(screen.getByText('This record was deleted on another phone.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Description').props.value).toBe('First belly laugh');
  });

  test.each([
    ['the partner', ({ kenId }) => kenId, 'Logged by Ken'],
    ['a former member', () => 'former', 'Logged by Former member'],
  ])('one by %s opens read-only', async (_name, getAuthorId, byline) => {
    await renderMemories((ids) => [{ createdBy: getAuthorId(ids) }]);
    await press(/First giggle/);
    expect(screen.getByText(byline)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  test('its sheet reports a deletion by the partner', async () => {
    const { server } = await renderMemories(({ kenId }) => [{ id: 'giggle', createdBy: kenId }]);
    await press(/First giggle/);
    await applyChange(() => server.update('memories', 'giggle', { deleted: true }));
    expect(screen.getByText('This record has been deleted.')).toBeOnTheScreen();
  });
});
