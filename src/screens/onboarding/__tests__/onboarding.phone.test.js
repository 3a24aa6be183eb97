import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Share } from 'react-native';
import { createServerError } from '../../../../test/support/memoryServer';
import {
  advanceTime,
  openRoute,
  press,
  renderApp,
  typeText,
} from '../../../../test/support/renderApp';

async function renderSetup(option, environment) {
  const app = await renderApp({
    hasPartner: false,
    records: { children: [] },
    environment: { familyId: null, ...environment },
  });
  await press(option);
  return app;
}

describe('creating a family', () => {
  test('needs a name', async () => {
    const { services } = await renderSetup(/Create a family/);
    await typeText('Your name', '   ');
    await press('Create family');
    expect(screen.getByText('Your name is required.')).toBeOnTheScreen();
    expect(services.backend.callFunction).not.toHaveBeenCalled();
  });

  test('leads to Child Add, with the invitation behind it', async () => {
    const { family, setEnvironment } = await renderSetup(/Create a family/);
    await typeText('Your name', 'Mio');
    await press('Create family');
    await setEnvironment({ familyId: family.id });
    await advanceTime();
    expect(screen.getByRole('heading', { name: 'Add a child' })).toBeOnTheScreen();
    await press('Close');
    expect(screen.getByText(family.code)).toBeOnTheScreen();
  });

  test('says that it needs a connection, and keeps the name', async () => {
    await renderSetup(/Create a family/, { isConnected: false });
    await typeText('Your name', 'Mio');
    await press('Create family');
    expect(screen.getByText(/^This needs a connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Mio');
  });
});

describe('joining a family', () => {
  async function submitCode(code) {
    await typeText('Your name', 'Ken');
    await typeText('Family ID', code);
    await press('Join family');
  }

  test('accepts an ID in full-width lowercase with spaces', async () => {
    const { services } = await renderSetup(/Join your partner/);
    await submitCode(' ａｂｃ ２３４ ');
    expect(services.backend.callFunction).toHaveBeenCalledTimes(1);
  });

  test('explains an ID of the wrong length', async () => {
    await renderSetup(/Join your partner/);
    await submitCode('ABC23');
    expect(screen.getByText('A family ID has 6 letters and digits.')).toBeOnTheScreen();
  });

  test.each([
    ['familyNotFound', 'Family not found'],
    ['familyFull', 'Family is full'],
    ['tooManyAttempts', 'Too many attempts. Try again in an hour.'],
  ])('explains %s and allows another attempt', async (reason, message) => {
    const { services } = await renderSetup(/Join your partner/);
    services.backend.callFunction.mockRejectedValue(
      createServerError('functions/not-found', reason),
    );
    await submitCode('ABC234');
    expect(screen.getByText(message)).toBeOnTheScreen();
    await press('Join family');
    expect(services.backend.callFunction).toHaveBeenCalledTimes(2);
  });
});

describe('the invitation', () => {
  test('copies the family ID', async () => {
    const setString = jest.spyOn(Clipboard, 'setStringAsync').mockResolvedValue(true);
    const { family } = await renderApp({ hasPartner: false });
    await openRoute('Invitation');
    await press('Copy');
    expect(setString).toHaveBeenCalledWith(family.code);
  });

  test('shares a message with the family ID', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    const { family } = await renderApp({ hasPartner: false });
    await openRoute('Invitation');
    await press('Share');
    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(family.code) });
  });

  test('shows both parents once the partner has joined', async () => {
    await renderApp();
    await press('Your family');
    expect(screen.getByText('Mio and Ken')).toBeOnTheScreen();
  });
});
