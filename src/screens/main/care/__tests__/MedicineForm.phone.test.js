import { screen } from '@testing-library/react-native';
import {
  applyChange,
  NOW,
  openRoute,
  press,
  typeText,
} from '../../../../../test/support/renderApp';
import {
  createBackfillGate,
  RECENT_EVENT,
  renderCareEvents,
} from '../../../../../test/support/renderCareEvents';
import { DAY_MS, HOUR_MS } from '../../../../constants/time';

const buildDose = (values) => ({
  type: 'medicine',
  medicineName: 'Cough syrup',
  medicineAmount: '1 spoonful',
  startAt: NOW - 3 * HOUR_MS,
  ...values,
});

async function openForm(events = [], options) {
  const app = await renderCareEvents(events, options);
  await openRoute('NewCareEvent', { childId: 'hana', type: 'medicine' });
  return app;
}

const typeName = (name) => typeText('Medicine name', name);

describe('saving', () => {
  test('the name and amount are saved as typed', async () => {
    const { server } = await openForm();
    await typeName('カロナール');
    await typeText('Amount', '半包');
    await press('Save');
    expect(server.list('careEvents')).toMatchObject([
      { type: 'medicine', medicineName: 'カロナール', medicineAmount: '半包' },
    ]);
  });

  test.each([
    [' ', 'Medicine name is required.'],
    ['a'.repeat(61), 'Medicine name can have up to 60 characters. It has 61.'],
  ])('the name "%s" is refused', async (name, message) => {
    const { server } = await openForm();
    await typeName(name);
    await press('Save');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(server.list('careEvents')).toEqual([]);
  });

  test('a recent name offers its earlier amount without filling it in', async () => {
    await openForm([
      buildDose(),
      buildDose({ medicineName: 'Eye drops', medicineAmount: '1 drop' }),
    ]);
    await press('Cough syrup');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
    expect(screen.queryByRole('button', { name: '1 drop' })).toBeNull();
    await press('1 spoonful');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1 spoonful');
  });
});

describe('last dose', () => {
  test('it shows when and by whom, for any spelling of the name', async () => {
    await openForm(({ kenId }) => [
      buildDose({ startAt: NOW - 9 * HOUR_MS }),
      buildDose({ loggerId: kenId }),
    ]);
    await typeName(' ＣＯＵＧＨ syrup');
    expect(screen.getByText('Last given: 3 h ago')).toBeOnTheScreen();
    expect(screen.getByText('Cough syrup · 1 spoonful · Today, 10:05 by Ken')).toBeOnTheScreen();
  });

  test('it is found in a month that start-up does not load', async () => {
    await openForm([buildDose({ startAt: NOW - 400 * DAY_MS })]);
    await typeName('Cough syrup');
    expect(screen.getByText('Last given: 400 days ago')).toBeOnTheScreen();
  });

  test("deleted doses and another child's doses do not count", async () => {
    await openForm([buildDose({ deleted: true }), buildDose({ childId: 'sora' })]);
    await typeName('Cough syrup');
    expect(screen.getByText('No dose is logged under this name')).toBeOnTheScreen();
  });

  test('an unknown name still shows the latest dose of any medicine', async () => {
    await openForm([buildDose()]);
    await typeName('Syrup');
    expect(screen.getByText(/^Latest medicine: Cough syrup/)).toBeOnTheScreen();
  });

  test('an imported dose without a name is shown by its note', async () => {
    await openForm([{ type: 'medicine', note: 'Vitamin D', importId: 'import-1', startAt: NOW }]);
    expect(screen.getByText(/^Latest medicine: Vitamin D/)).toBeOnTheScreen();
  });

  test('a dose that changes while the form is open appears', async () => {
    const { server } = await openForm([buildDose()]);
    await typeName('Cough syrup');
    await applyChange(() =>
      server.update('careEvents', 'careEvents-0', { startAt: NOW - HOUR_MS }),
    );
    expect(screen.getByText('Last given: 1 h ago')).toBeOnTheScreen();
  });

  test('an edited dose is not its own last dose', async () => {
    await renderCareEvents([buildDose()]);
    await openRoute('CareEvent', { eventId: 'careEvents-0' });
    expect(screen.getByText('No other dose is logged under this name')).toBeOnTheScreen();
  });

  test('an offline phone says that it may not know', async () => {
    const { setEnvironment } = await openForm();
    await setEnvironment({ isConnected: false });
    await typeName('Cough syrup');
    expect(screen.getByText(/^This phone is offline and may not know/)).toBeOnTheScreen();
    expect(screen.queryByText('No dose is logged under this name')).toBeNull();
  });

  test('a gap before the last dose is not stated', async () => {
    await openForm([buildDose()], { prepare: createBackfillGate().prepare });
    await typeName('Cough syrup');
    expect(screen.queryByText(/^Older records are still downloading/)).toBeNull();
  });

  test('a gap in the history is stated until the older records arrive', async () => {
    const { prepare, releaseBackfill } = createBackfillGate();
    await openForm([buildDose({ startAt: NOW - 400 * DAY_MS }), RECENT_EVENT], { prepare });
    await typeName('Cough syrup');
    expect(screen.getByText(/^Older records are still downloading/)).toBeOnTheScreen();
    expect(screen.queryByText('No dose is logged under this name')).toBeNull();
    await applyChange(releaseBackfill);
    expect(screen.getByText('Last given: 400 days ago')).toBeOnTheScreen();
  });
});
