import { fireEvent, screen } from '@testing-library/react-native';
import {
  applyChange,
  openRoute,
  pickDate,
  press,
  renderApp,
  typeText,
} from '../../../../../test/support/renderApp';
import { buildTestChild } from '../../../../../test/support/factories';
import { putRecord } from '../../../../../test/support/balanceScreens';

async function fillNewChild({ name = 'Sora', birthDate = '2023-03-01' } = {}) {
  const app = await renderApp({ records: { children: [] } });
  await press('Add a child');
  await typeText('Name', name);
  await pickDate('Birth date', `${birthDate}T00:00`);
  await press('Boy', 'radio');
  return app;
}

async function openHana(options) {
  const app = await renderApp(options);
  await openRoute('ChildForm', { childId: 'hana' });
  return app;
}

test('saves a child with listed and typed allergens, and shows their Home', async () => {
  const { server } = await fillNewChild({ name: ' Sora ' });
  await press('Egg', 'checkbox');
  await typeText('Other allergens', 'Strawberry');
  await press('Save');

  expect(server.list('children')).toMatchObject([
    { name: 'Sora', birthDate: '2023-03-01', sex: 'm', allergens: ['egg', 'Strawberry'] },
  ]);
  expect(screen.getByRole('button', { name: 'Sora, switch child' })).toBeOnTheScreen();
});

test('two presses of Save create one child', async () => {
  const { server } = await fillNewChild();
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await press('Save');
  expect(server.list('children')).toHaveLength(1);
});

test('an empty form names each missing field', async () => {
  await renderApp({ records: { children: [] } });
  await press('Add a child');
  await press('Save');
  expect(screen.getAllByText(/is required\.$/)).toHaveLength(3);
});

test.each([
  [{ birthDate: '2025-06-11' }, 'Birth date can’t be in the future.'],
  [{ name: 'x'.repeat(41) }, 'Name can have up to 40 characters. It has 41.'],
])('%j is refused, and the form keeps its input', async (values, message) => {
  const { server } = await fillNewChild(values);
  await press('Save');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(values.name ?? 'Sora');
  expect(server.list('children')).toEqual([]);
});

test("saving keeps the partner's changes from while the form was open", async () => {
  const { server } = await openHana();
  await applyChange(() =>
    server.update('children', 'hana', { allergens: ['milk'], solidsStarted: true }),
  );
  await press('Egg', 'checkbox');
  await press('Save');
  expect(server.find('children', 'hana')).toMatchObject({
    allergens: ['milk', 'egg'],
    solidsStarted: true,
  });
});

test('an archived child leaves Home and can be restored', async () => {
  const { server } = await openHana();
  await press('Archive');
  await applyChange(() =>
    fireEvent.press(screen.getAllByRole('button', { name: 'Archive' }).at(-1)),
  );
  expect(screen.getByText(/^Every profile is archived/)).toBeOnTheScreen();

  await press('Manage children');
  await press('Restore');
  expect(server.find('children', 'hana').archived).toBe(false);
});

test('a younger child that the partner adds does not replace the shown child', async () => {
  const app = await renderApp();
  await putRecord(
    app,
    'children',
    buildTestChild({ id: 'ren', name: 'Ren', birthDate: '2025-06-09' }),
  );
  await press(/^Log diaper/);
  expect(app.server.list('careEvents')).toMatchObject([{ childId: 'hana' }]);
});
