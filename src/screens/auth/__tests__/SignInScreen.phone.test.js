import { screen } from '@testing-library/react-native';
import { createServerError } from '../../../../test/support/memoryServer';
import { press, renderApp } from '../../../../test/support/renderApp';

const renderSignIn = (environment) =>
  renderApp({ environment: { uid: null, familyId: null, ...environment } });

test('shows the medical disclaimer', async () => {
  await renderSignIn();
  expect(screen.getByText(/gives no diagnosis or treatment/)).toBeOnTheScreen();
});

test('a user without a family goes to Family Setup', async () => {
  const { services } = await renderSignIn();
  await press('Continue with Apple');
  expect(services.backend.signIn).toHaveBeenCalledWith({
    providerId: 'apple.com',
    idToken: 'token',
  });
  expect(screen.getByText('Set up your family')).toBeOnTheScreen();
});

test('a member goes to Home', async () => {
  const { family, setEnvironment } = await renderSignIn();
  await setEnvironment({ uid: family.mioId, familyId: family.id });
  expect(screen.getByRole('button', { name: /^Log diaper/ })).toBeOnTheScreen();
});

test('a failure shows a toast whose Retry signs in', async () => {
  const { services } = await renderSignIn();
  services.backend.signIn.mockRejectedValueOnce(createServerError('auth/network-request-failed'));
  await press('Continue with Google');
  expect(screen.getByText(/^Couldn’t sign in\. This needs a connection/)).toBeOnTheScreen();
  await press('Retry');
  expect(screen.getByText('Set up your family')).toBeOnTheScreen();
});

test('a cancelled prompt shows no error', async () => {
  const { services } = await renderSignIn();
  services.signInProviders[1].requestCredential.mockResolvedValueOnce(null);
  await press('Continue with Google');
  expect(screen.queryByText(/^Couldn’t sign in/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeEnabled();
});

test('a new phone without a network says that it needs one', async () => {
  await renderApp({ environment: { isConnected: false } });
  expect(screen.getByText(/^Connect to the internet once/)).toBeOnTheScreen();
});
