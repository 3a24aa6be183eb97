import { fireEvent, screen } from '@testing-library/react-native';
import { createServerError } from '../../../../../test/support/memoryServer';
import { applyChange, press, renderApp } from '../../../../../test/support/renderApp';

async function logRefusedDiaper() {
  const app = await renderApp();
  app.server.onOperation = () => {
    throw createServerError('permission-denied');
  };
  await press(/^Log diaper/);
  return app;
}

test('Home counts the records that wait for a connection', async () => {
  const { setEnvironment } = await renderApp();
  await setEnvironment({ isConnected: false });
  await press(/^Log diaper/);
  await press(/^Log bath/);
  expect(screen.getByRole('button', { name: 'Offline (2 pending)' })).toBeOnTheScreen();
});

test('a refused record stays pending and raises a toast', async () => {
  await logRefusedDiaper();
  expect(screen.getByText('A change couldn’t be sent.')).toBeOnTheScreen();
  expect(screen.getByText('Pending, not accepted')).toBeOnTheScreen();
});

test('Retry sends a refused record', async () => {
  const { server } = await logRefusedDiaper();
  server.onOperation = () => {};
  await press('Review');
  await press('Retry');
  expect(server.list('careEvents')).toHaveLength(1);
  expect(screen.getByRole('heading', { name: 'Synced' })).toBeOnTheScreen();
});

test('Discard removes a refused record after a confirmation', async () => {
  await logRefusedDiaper();
  await press('Review');
  await press('Discard');
  await applyChange(() =>
    fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1)),
  );
  await press('Close');
  expect(screen.queryByTestId('care-event-row')).toBeNull();
});

test('an unreadable queue entry is reported at start-up', async () => {
  const { services, family, restartApp } = await renderApp();
  services.storage.values.set(`futaba/${family.mioId}/${family.id}/queue/damaged`, '{');
  await restartApp();
  await press('Review');
  expect(screen.getByText(/^1 unsent change on this phone is damaged/)).toBeOnTheScreen();
});

test('a failed save is shown', async () => {
  const { services } = await renderApp();
  services.storage.isFull = true;
  await press(/^Log diaper/);
  expect(screen.getByText(/^This phone can’t save right now/)).toBeOnTheScreen();
});
