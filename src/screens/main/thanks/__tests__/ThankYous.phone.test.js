import { fireEvent, screen } from '@testing-library/react-native';
import { buildThankYou } from '../../../../../test/support/balanceFactories';
import { getRows, putRecord, setAppState } from '../../../../../test/support/balanceScreens';
import { buildCareEvent } from '../../../../../test/support/factories';
import {
  advanceTime,
  applyChange,
  NOW,
  openRoute,
  press,
  renderApp,
  typeText,
} from '../../../../../test/support/renderApp';
import { HOUR_MS } from '../../../../constants/time';

const ARRIVAL_TEXT = 'Ken thanked you: “Good night”';
const TOAST_EXPIRY_MS = 6000;

const buildFromKen = ({ mioId, kenId }, values) =>
  buildThankYou({ fromId: kenId, toId: mioId, note: 'Good night', at: NOW, ...values });

const receiveThankYou = (app, id = 'received') =>
  putRecord(app, 'thankYous', buildFromKen(app.family, { id }));

const openBalance = () => openRoute('Tabs', { screen: 'Balance' });

describe('sending', () => {
  async function openForm() {
    const app = await renderApp();
    await openBalance();
    await press('Thank Ken');
    return app;
  }

  test('a thank-you needs no note', async () => {
    const { server, family } = await openForm();
    await press('Send thank-you');
    expect(server.list('thankYous')).toMatchObject([
      { fromId: family.mioId, toId: family.kenId, note: '', refId: null, subject: null },
    ]);
  });

  test('a suggestion is appended to the typed note', async () => {
    const { server } = await openForm();
    await typeText('Message', 'Wow.');
    await press('I got some rest.');
    await press('Send thank-you');
    expect(server.list('thankYous')).toMatchObject([{ note: 'Wow. I got some rest.' }]);
  });

  test('a note over 200 characters gets a message', async () => {
    const { server } = await openForm();
    await typeText('Message', 'a'.repeat(201));
    await press('Send thank-you');
    expect(
      screen.getByText('Message can have up to 200 characters. It has 201.'),
    ).toBeOnTheScreen();
    expect(server.list('thankYous')).toEqual([]);
  });

  test('Undo withdraws the thank-you', async () => {
    const { server } = await openForm();
    await press('Send thank-you');
    await press('Undo');
    expect(server.list('thankYous')).toMatchObject([{ deleted: true }]);
  });

  test("a thank-you from the partner's record names it, and its button shows it as sent", async () => {
    const { server } = await renderApp({
      records: ({ kenId }) => ({
        careEvents: [buildCareEvent({ id: 'bath', type: 'bath', loggerId: kenId, startAt: NOW })],
      }),
    });
    await openRoute('CareEvent', { eventId: 'bath' });
    await press('Thank Ken');
    await press('Send thank-you');
    expect(server.list('thankYous')).toMatchObject([{ refId: 'bath', subject: 'care:bath' }]);
    expect(screen.getByRole('button', { name: 'Thanked Ken' })).toBeOnTheScreen();
  });

  test("a former member's record has no Thank button", async () => {
    const event = buildCareEvent({ id: 'bath', type: 'bath', loggerId: 'left', startAt: NOW });
    await renderApp({ records: { careEvents: [event] } });
    await openRoute('CareEvent', { eventId: 'bath' });
    expect(screen.queryByRole('button', { name: /^Thank/ })).toBeNull();
  });
});

describe('receiving', () => {
  test('an arrival is announced with its note', async () => {
    await receiveThankYou(await renderApp());
    expect(screen.getByText(ARRIVAL_TEXT)).toBeOnTheScreen();
  });

  test('an announcement is not repeated after a restart', async () => {
    const app = await renderApp();
    await receiveThankYou(app);
    await app.restartApp();
    expect(screen.queryByText(ARRIVAL_TEXT)).toBeNull();
  });

  test('arrivals in the background are announced together at the next opening', async () => {
    const app = await renderApp();
    await setAppState('background');
    await receiveThankYou(app, 'first');
    await receiveThankYou(app, 'second');
    await advanceTime(TOAST_EXPIRY_MS);
    await setAppState('active');
    expect(screen.getByText('Ken sent you 2 thank-yous')).toBeOnTheScreen();
  });

  test("a new phone announces only what came after the parent's latest care event", async () => {
    await renderApp({
      records: (ids) => ({
        careEvents: [buildCareEvent({ type: 'bath', loggerId: ids.mioId, startAt: NOW - HOUR_MS })],
        thankYous: [buildFromKen(ids, { at: NOW - 2 * HOUR_MS }), buildFromKen(ids)],
      }),
    });
    expect(screen.getByText(ARRIVAL_TEXT)).toBeOnTheScreen();
  });

  test('with the alert turned off, an arrival shows only on Balance', async () => {
    await receiveThankYou(await renderApp({ preferences: { isThankYouAlertEnabled: false } }));
    expect(screen.queryByText(ARRIVAL_TEXT)).toBeNull();
    await openBalance();
    expect(screen.getByText(ARRIVAL_TEXT)).toBeOnTheScreen();
  });

  test('reading marks it as new in the list and clears the banner of Balance', async () => {
    await receiveThankYou(await renderApp());
    await advanceTime(TOAST_EXPIRY_MS);
    await openBalance();
    await press('Read');
    expect(getRows('thank-you-row')[0]).toHaveTextContent(/Ken thanked youNew · Today.*Good night/);
    await press('Back');
    expect(screen.queryByText(ARRIVAL_TEXT)).toBeNull();
  });
});

describe('the list', () => {
  test('it has an empty state', async () => {
    await renderApp();
    await openRoute('ThankYous');
    expect(screen.getByText('No thank-yous yet')).toBeOnTheScreen();
  });

  test('the sender can edit the note', async () => {
    const { server } = await renderApp({
      records: ({ mioId, kenId }) => ({
        thankYous: [
          buildThankYou({ fromId: mioId, toId: kenId, at: NOW, subject: 'chore:dishes' }),
        ],
      }),
    });
    await openRoute('ThankYous');
    expect(getRows('thank-you-row')[0]).toHaveTextContent(/You thanked KenDishes · Today/);
    await applyChange(() => fireEvent.press(getRows('thank-you-row')[0]));
    await typeText('Message', 'Spotless');
    await press('Save');
    expect(server.list('thankYous')).toMatchObject([{ note: 'Spotless' }]);
  });
});

test('an arriving thank-you waits until the Undo toast has expired', async () => {
  const app = await renderApp();
  await press(/^Log diaper/);
  await receiveThankYou(app);
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  await advanceTime(TOAST_EXPIRY_MS);
  expect(screen.getByRole('button', { name: 'Read' })).toBeOnTheScreen();
});
