import { fireEvent, screen, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { createFakePushService } from '../../../../../dev/fakePushService';
import { PARENT_COLOURS } from '../../../../../functions/src/domain/parentColours';
import {
  applyChange,
  openRoute,
  press,
  renderApp,
  typeText,
} from '../../../../../test/support/renderApp';
import { PALETTES } from '../../../../constants/theme';
import { navigationRef } from '../../../../navigation/navigationRef';
import { usePreferencesStore } from '../../../../stores/preferencesStore';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const getColour = (name) => PARENT_COLOURS.find((colour) => colour.name === name).light;

function turnOff(label) {
  return applyChange(() => fireEvent(screen.getByLabelText(label), 'valueChange', false));
}

async function renderSettings(options) {
  const app = await renderApp(options);
  await openRoute('Settings');
  return app;
}

test('More links to Settings, which shows the medical disclaimer', async () => {
  await renderApp();
  await openRoute('Tabs', { screen: 'More' });
  await press(/^Settings/);
  expect(screen.getByText(/gives no diagnosis or treatment/)).toBeOnTheScreen();
});

test.each([
  [/^Import records/, 'Import'],
  [/^Export records/, 'Export'],
  [/^Privacy/, 'Privacy'],
  [/^Invite your partner/, 'Invitation'],
])('%s opens the route %s', async (name, routeName) => {
  await renderSettings({ hasPartner: false });
  await press(name);
  expect(navigationRef.getCurrentRoute().name).toBe(routeName);
});

test('Data sources gives the required attribution and each table’s date', async () => {
  await renderSettings();
  await press(/^Data sources/);
  expect(
    screen.getByText(/こども家庭庁「令和5年乳幼児身体発育調査」をもとに作成/),
  ).toBeOnTheScreen();
  expect(screen.getByText(/as of June 2026/)).toBeOnTheScreen();
  expect(screen.getByText(/as of 1 April 2026/)).toBeOnTheScreen();
});

test('pressing a child opens that child’s profile', async () => {
  await renderSettings();
  await press(/^Children/);
  await press(/^Hana/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hana');
});

describe('profile', () => {
  async function renderProfile(options) {
    const app = await renderSettings(options);
    await press(/Edit your name and color/);
    return app;
  }

  test('saves the trimmed name and the color', async () => {
    const { server, family } = await renderProfile();
    await typeText('Your name', ' Mama ');
    await press('Teal', 'radio');
    await press('Save');
    expect(server.find('users', family.mioId)).toMatchObject({
      displayName: 'Mama',
      colour: getColour('teal'),
    });
  });

  test('an offline edit shows as pending', async () => {
    const { setEnvironment } = await renderProfile();
    await setEnvironment({ isConnected: false });
    await typeText('Your name', 'Mama');
    await press('Save');
    expect(
      within(screen.getByRole('button', { name: /Mama/ })).getByText('Pending'),
    ).toBeOnTheScreen();
  });

  test('an empty name is refused', async () => {
    await renderProfile();
    await typeText('Your name', '  ');
    await press('Save');
    expect(screen.getByText('Your name is required.')).toBeOnTheScreen();
  });

  test('the partner’s color is disabled', async () => {
    await renderProfile();
    expect(screen.getByRole('radio', { name: 'Blue' })).toBeDisabled();
  });

  test('a color that the partner takes while the form is open is refused', async () => {
    const { server, family } = await renderProfile();
    await press('Teal', 'radio');
    await applyChange(() => server.update('users', family.kenId, { colour: getColour('teal') }));
    await press('Save');
    expect(screen.getByText('Ken has this color. Choose another.')).toBeOnTheScreen();
    expect(server.find('users', family.mioId).colour).toBe(getColour('orange'));
  });
});

describe('hourly rate', () => {
  async function saveRate(text) {
    const app = await renderSettings();
    await press(/^Hourly rate/);
    await typeText('Rate per hour', text);
    await press('Save');
    return app.server.find('families', app.family.id).hourlyRateJpy;
  }

  test('accepts full-width digits, and shows the new rate', async () => {
    expect(await saveRate('１２５０')).toBe(1250);
    expect(screen.getByText('¥1,250')).toBeOnTheScreen();
  });

  test.each(['', '0', '100001', '9.5', 'abc'])('refuses %p', async (text) => {
    expect(await saveRate(text)).toBe(1000);
    expect(
      screen.getByText('Rate per hour must be a whole number from 1 to 100,000 yen.'),
    ).toBeOnTheScreen();
  });
});

describe('family ID', () => {
  test('Copy puts it on the clipboard', async () => {
    const { family } = await renderSettings();
    await press('Copy');
    expect(setStringAsync).toHaveBeenCalledWith(family.code);
  });

  test('Replace calls the server after a confirmation, and shows the new ID', async () => {
    const { server, services, family } = await renderSettings();
    services.backend.callFunction.mockImplementation(async () =>
      server.update('families', family.id, { code: 'NEW234' }),
    );
    await press(/^Replace family ID/);
    expect(services.backend.callFunction).not.toHaveBeenCalled();

    await press('Replace');
    expect(services.backend.callFunction.mock.calls[0][0]).toBe('rotateFamilyCode');
    expect(screen.getByTestId('family-code')).toHaveTextContent('NEW234');
  });

  test('Replace says that it needs a connection', async () => {
    const { setEnvironment } = await renderSettings();
    await setEnvironment({ isConnected: false });
    await press(/^Replace family ID/);
    await press('Replace');
    expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
  });
});

describe('vaccine reminders', () => {
  test('Allow prompts for permission, and reminders are scheduled', async () => {
    const { services } = await renderSettings();
    await press('Allow');
    expect(services.push.scheduled).not.toEqual([]);
    expect(screen.queryByRole('button', { name: 'Allow' })).not.toBeOnTheScreen();
  });

  test('a denied permission shows a banner', async () => {
    await renderSettings({ push: createFakePushService({ permissionStatus: 'denied' }) });
    expect(screen.getByText(/^Reminders are off for Futaba/)).toBeOnTheScreen();
  });

  test('turning both switches off cancels them', async () => {
    const push = createFakePushService({ permissionStatus: 'granted' });
    await renderSettings({ push });
    expect(push.scheduled).not.toEqual([]);
    await turnOff('Vaccines, a week ahead');
    await turnOff('Vaccines, on the day');
    expect(push.scheduled).toEqual([]);
  });
});

describe('preferences', () => {
  test.each([
    ['Vaccines, a week ahead', 'isVaccineAdvanceReminderEnabled'],
    ['Vaccines, on the day', 'isVaccineDueReminderEnabled'],
    ['Thank-yous', 'isThankYouAlertEnabled'],
  ])('the switch "%s" turns off only %s', async (label, preference) => {
    await renderSettings();
    await turnOff(label);
    expect(usePreferencesStore.getState()).toEqual({
      ...usePreferencesStore.getInitialState(),
      [preference]: false,
    });
  });

  test('the language applies at once', async () => {
    await renderSettings();
    await press('日本語', 'radio');
    expect(screen.getByRole('heading', { name: '設定' })).toBeOnTheScreen();
  });

  test('the theme applies at once', async () => {
    await renderSettings();
    await press('Dark', 'radio');
    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: PALETTES.dark.text,
    });
  });
});

test('a switch has a native accessibility label', async () => {
  await renderApp();
  await openRoute('Settings');
  expect(screen.getByLabelText('Thank-yous')).toHaveProp('accessibilityLabel', 'Thank-yous');
});
