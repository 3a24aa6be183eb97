import { screen } from '@testing-library/react-native';
import { getRows, putRecord, setAppState } from '../../../../test/support/balanceScreens';
import { buildCareEvent, buildTestChild } from '../../../../test/support/factories';
import { applyChange, NOW, press, renderApp } from '../../../../test/support/renderApp';
import { MINUTE_MS } from '../../../constants/time';
import { selectChild } from '../../../services/childService';

const getPastInstant = (minutes) => NOW - minutes * MINUTE_MS;
const queryCard = () => screen.queryByTestId('handover-card');

/** `events` are `[minutes ago, type, values]`, logged by Ken unless `values.isByMio`. */
function renderWithEvents(events) {
  const records = ({ mioId, kenId }) => ({
    careEvents: events.map(([minutes, type, { isByMio, ...values } = {}]) =>
      buildCareEvent({
        type,
        loggerId: isByMio ? mioId : kenId,
        startAt: getPastInstant(minutes),
        ...values,
      }),
    ),
  });
  return renderApp({ records });
}

function receiveEvent(app, values) {
  const fields = { id: 'received', loggerId: app.family.kenId, startAt: Date.now(), ...values };
  return putRecord(app, 'careEvents', buildCareEvent(fields));
}

function expectLines(expectedTexts) {
  const lines = getRows('handover-line');
  expect(lines).toHaveLength(expectedTexts.length);
  expectedTexts.forEach((text, index) => expect(lines[index]).toHaveTextContent(text));
}

const EVENTS_OF_EACH_KIND = [
  [900, 'medicine', { medicineName: 'Syrup', medicineAmount: '2 ml' }],
  [240, 'bottle', { amountMl: 120 }],
  [180, 'sleep', { endAt: getPastInstant(120), settleMin: 25, difficulty: 'hard' }],
  [100, 'bath'],
  [60, 'bottle', { amountMl: 140 }],
  [30, 'diaper', { diaper: 'dirty', note: 'A little rash' }],
];

test.each([
  [30, '1 record since 12:35'],
  [900, '1 record since 22:05 yesterday'],
])('a record from %i minutes ago is summarized as "%s"', async (minutes, expectedText) => {
  await renderWithEvents([[minutes, 'bath']]);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('collapsed, it shows three lines, and prefers medicine, notes and sleep', async () => {
  await renderWithEvents(EVENTS_OF_EACH_KIND);
  expectLines([/^Last sleep/, /^Medicine/, /^Note/]);
});

test('expanded, it has the last feed, sleep, diaper, medicine, other care and notes', async () => {
  await renderWithEvents(EVENTS_OF_EACH_KIND);
  await press('Show all');
  expectLines([
    'Last feed 12:05 · Bottle · 140 ml · 2 in all',
    'Last sleep 10:05 · Hard to settle · 25 min · Woke at 11:05',
    'Last diaper 12:35 · Dirty',
    'Medicine Yesterday, 22:05 · Syrup · 2 ml',
    'Bath 11:25',
    'Note 12:35 · A little rash',
  ]);
});

test.each([
  ['an own record', [30, 'diaper', { isByMio: true }]],
  ['an imported record', [30, 'diaper', { importId: 'import-1' }]],
  ["another child's record", [30, 'diaper', { childId: 'sora' }]],
  ["a former member's record", [30, 'diaper', { loggerId: 'left-parent' }]],
  ['a record older than a day', [1441, 'diaper']],
])('%s gives no handover', async (_title, event) => {
  await renderWithEvents([event]);
  expect(queryCard()).toBeNull();
});

test("of what came before the reader's last log, doses, notes and a longer sleep remain", async () => {
  await renderWithEvents([
    [90, 'bottle'],
    [80, 'medicine', { medicineName: 'Syrup' }],
    [70, 'note', { note: 'Clinic at 16:00' }],
    [60, 'sleep'],
    [30, 'diaper', { isByMio: true }],
  ]);
  expectLines([/^Last sleep 12:05 · Asleep$/, /Syrup/, /Clinic at 16:00/]);
});

test('it stays while the reader logs care', async () => {
  await renderWithEvents([[30, 'bottle']]);
  await press(/^Log diaper/);
  expect(queryCard()).toBeOnTheScreen();
});

test('a shown handover follows what the partner logs next', async () => {
  const app = await renderWithEvents([[30, 'bottle', { amountMl: 100 }]]);
  await receiveEvent(app, { type: 'bottle', amountMl: 60 });
  expectLines(['Last feed 13:05 · Bottle · 60 ml · 2 in all']);
});

test('care that is logged while the app is open waits for the next opening', async () => {
  const app = await renderApp();
  await receiveEvent(app, { type: 'bath' });
  expect(queryCard()).toBeNull();
  await setAppState('background');
  await setAppState('active');
  expect(queryCard()).toBeOnTheScreen();
});

test('a dismissal outlasts a restart', async () => {
  const { restartApp } = await renderWithEvents([[30, 'bottle']]);
  await press('Dismiss handover');
  await restartApp();
  expect(queryCard()).toBeNull();
});

test('an earlier record that syncs after a dismissal is shown', async () => {
  const app = await renderWithEvents([[30, 'bottle']]);
  await press('Dismiss handover');
  await receiveEvent(app, { type: 'medicine', medicineName: 'Syrup', startAt: getPastInstant(60) });
  expectLines(['Medicine 12:05 · Syrup']);
});

test('Thank sends a thank-you for the handover', async () => {
  const { server, family } = await renderWithEvents([[30, 'bottle']]);
  await press('Thank Ken');
  await press('Send thank-you');
  expect(server.list('thankYous')).toMatchObject([
    { toId: family.kenId, subject: 'handover:hana' },
  ]);
  expect(screen.getByRole('button', { name: 'Thanked Ken' })).toBeOnTheScreen();
});

test('it is still there after an own log and a switch to a sibling and back', async () => {
  const app = await renderWithEvents([[60, 'bottle']]);
  await putRecord(app, 'children', buildTestChild({ id: 'sora', birthDate: '2023-01-01' }));
  await press(/^Log diaper/);
  await applyChange(() => selectChild('sora'));
  await applyChange(() => selectChild('hana'));
  expect(queryCard()).toBeOnTheScreen();
});
