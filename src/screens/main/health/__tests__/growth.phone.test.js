import { screen } from '@testing-library/react-native';
import { buildTestChild } from '../../../../../test/support/factories';
import { buildGrowthEntry } from '../../../../../test/support/healthFactories';
import { applyChange, pickDate, press, typeText } from '../../../../../test/support/renderApp';
import { getRows, renderHealth } from '../../../../../test/support/renderHealth';

const TWO_ENTRIES = [
  buildGrowthEntry('2025-05-01', { weightKg: 6.1, heightCm: 60 }),
  buildGrowthEntry('2025-06-06', { id: 'latest', weightKg: 6.4, heightCm: 62.4 }),
];

const renderGrowth = (growthEntries = [], options) =>
  renderHealth('growth', { records: { growthEntries }, ...options });

async function openForm(options) {
  const app = await renderGrowth([], options);
  await press('Add measurement');
  return app;
}

describe('the section', () => {
  test('without entries it shows the empty state and the disclaimer', async () => {
    await renderGrowth();
    expect(screen.getByText('Add a measurement to see the chart.')).toBeOnTheScreen();
    expect(screen.getByText(/gives no diagnosis/)).toBeOnTheScreen();
  });

  test('without an active child it offers to manage the children', async () => {
    await renderGrowth([], { child: { archived: true } });
    expect(screen.getByRole('button', { name: 'Manage children' })).toBeOnTheScreen();
  });

  test('a weight from 6.1 to 6.4 shows as +0.3 kg', async () => {
    await renderGrowth(TWO_ENTRIES);
    expect(screen.getByText('+0.3 kg in 36 days')).toBeOnTheScreen();
  });

  test('a value that the latest entry lacks shows its own date', async () => {
    await renderGrowth([...TWO_ENTRIES, buildGrowthEntry('2025-06-09', { weightKg: 6.5 })]);
    expect(screen.getByRole('radio', { name: /^Height/ })).toHaveTextContent(/62.4 cm6 Jun 2025/);
  });

  test('the chart follows the chosen measurement and range', async () => {
    await renderGrowth(TWO_ENTRIES);
    await press(/^Height/, 'radio');
    await press('0–3 y', 'radio');
    expect(screen.getByRole('img', { name: 'Height chart, age 0 to 3' })).toBeOnTheScreen();
  });

  test('the chart names its source and the sex of its bands', async () => {
    await renderGrowth(TWO_ENTRIES, { child: { sex: 'm' } });
    expect(screen.getByText(/for boys.*令和5年乳幼児身体発育調査/)).toBeOnTheScreen();
  });

  test('measurements at 71, 72 and 75 months are all listed', async () => {
    const entries = ['2025-02-01', '2025-03-01', '2025-06-01'].map((date) =>
      buildGrowthEntry(date, { weightKg: 20 }),
    );
    await renderGrowth(entries, { child: { birthDate: '2019-03-01' } });
    expect(getRows('growth-entry')).toHaveLength(3);
    expect(screen.getByText(/after the 6th birthday are not charted/)).toBeOnTheScreen();
  });

  test('an imported entry with only a head circumference is charted', async () => {
    await renderGrowth([buildGrowthEntry('2025-06-01', { headCm: 41, importId: 'import' })]);
    expect(screen.getByRole('img', { name: /^Head chart/ })).toBeOnTheScreen();
  });

  test('switching the child shows that child’s entries', async () => {
    const children = [
      buildTestChild({ birthDate: '2025-02-01' }),
      buildTestChild({ id: 'sora', name: 'Sora', birthDate: '2022-02-01' }),
    ];
    await renderHealth('growth', { records: { children, growthEntries: TWO_ENTRIES } });
    await press('Hana, switch child');
    await press(/^Sora/);
    expect(getRows('growth-entry')).toEqual([]);
  });
});

describe('the form', () => {
  test.each(['6,35', '６．３５', ' 6.35 '])('the weight "%s" is saved as 6.35 kg', async (text) => {
    const { server } = await openForm();
    await typeText('Weight', text);
    await press('Save');
    const [entry] = server.list('growthEntries');
    expect(entry).toMatchObject(buildGrowthEntry('2025-06-10', { weightKg: 6.35 }));
    expect(entry).not.toHaveProperty('anyValue');
  });

  test('the weight 3180 is not saved, and the message offers 3.18 kg', async () => {
    const { server } = await openForm();
    await typeText('Weight', '3180');
    await press('Save');
    expect(server.list('growthEntries')).toEqual([]);
    expect(screen.getByText(/Did you mean 3.18 kg/)).toBeOnTheScreen();

    await press('Use 3.18 kg');
    await press('Save');
    expect(server.list('growthEntries')).toMatchObject([{ weightKg: 3.18 }]);
  });

  test.each([
    ['Weight', '0.9', 'Weight must be a number from 1 to 35 kg.'],
    ['Height', '131', 'Height must be a number from 30 to 130 cm.'],
    ['Head circumference', 'abc', 'Head circumference must be a number from 20 to 60 cm.'],
  ])('%s %s gets its range and keeps the input', async (label, text, expectedMessage) => {
    await openForm();
    await typeText(label, text);
    await press('Save');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });

  test('an empty form gets a message until a value is typed', async () => {
    await openForm();
    await press('Save');
    expect(screen.getByText(/^Enter a weight/)).toBeOnTheScreen();
    await typeText('Height', '60');
    expect(screen.queryByText(/^Enter a weight|^Check the fields/)).toBeNull();
  });

  test('an untouched form closes without a question', async () => {
    await openForm();
    await press('Close');
    expect(screen.queryByText(/Discard your changes|Head circumference/)).toBeNull();
  });

  test('a date before the birth is refused', async () => {
    await openForm();
    await pickDate('Date', '2025-01-31T12:00');
    await press('Save');
    expect(screen.getByText('This is before Hana was born (1 Feb 2025).')).toBeOnTheScreen();
  });

  test('an entry saved offline is listed as pending', async () => {
    const { setEnvironment } = await openForm();
    await setEnvironment({ isConnected: false });
    await typeText('Height', '62');
    await press('Save');
    expect(getRows('growth-entry')[0]).toHaveTextContent(/62.0 cm.*Pending/);
  });

  test('an edit keeps what the partner changed meanwhile', async () => {
    const { server } = await renderGrowth(TWO_ENTRIES);
    await press(/^6.40 kg/);
    await applyChange(() => server.update('growthEntries', 'latest', { heightCm: 63 }));
    await typeText('Weight', '6.5');
    await press('Save');
    expect(getRows('growth-entry')[0]).toHaveTextContent(/^6.50 kg · 63.0 cm/);
  });
});
