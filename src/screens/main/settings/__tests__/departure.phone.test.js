import { screen } from '@testing-library/react-native';
import { createServerError } from '../../../../../test/support/memoryServer';
import { applyChange, openRoute, press, renderApp } from '../../../../../test/support/renderApp';
import { navigationRef } from '../../../../navigation/navigationRef';
import { useDialogStore } from '../../../../stores/dialogStore';

const DELETE_LABEL = 'Delete account and data';
const COMPLETE_STEP = { deletedCount: 0, isComplete: true };

const getDialogMessage = () => useDialogStore.getState().request.message;
const listCalls = ({ services }) =>
  services.backend.callFunction.mock.calls.map((call) => call.slice(0, 2));
const waitForever = () => new Promise(() => {});

async function renderRoute(routeName, options) {
  const app = await renderApp(options);
  await openRoute(routeName);
  return app;
}

async function renderWithUnsentRecords(routeName) {
  const app = await renderApp();
  app.server.onOperation = waitForever;
  await press(/^Log diaper/);
  await press(/^Log bottle/);
  await openRoute(routeName);
  return app;
}

describe('signing out', () => {
  test('Cancel keeps the session', async () => {
    const { services } = await renderRoute('Settings');
    await press('Sign out');
    await press('Cancel');
    expect(services.backend.signOut).not.toHaveBeenCalled();
  });

  test('the dialog counts the unsent records', async () => {
    await renderWithUnsentRecords('Settings');
    await press('Sign out');
    expect(getDialogMessage()).toMatch(/^2 records haven’t been sent/);
  });
});

describe.each([
  {
    routeName: 'LeaveFamily',
    label: 'Leave family',
    confirm: 'Leave',
    functionName: 'leaveFamily',
  },
  {
    routeName: 'DeleteAccount',
    label: DELETE_LABEL,
    confirm: 'Delete permanently',
    functionName: 'deleteAccount',
  },
])('$routeName', ({ routeName, label, confirm, functionName }) => {
  test('calls the server only after the dialog, and then stays busy', async () => {
    const app = await renderRoute(routeName);
    await press(label);
    expect(listCalls(app)).toEqual([]);

    await press(confirm);
    expect(listCalls(app)).toEqual([
      [functionName, { familyId: app.family.id, isLastMember: false }],
    ]);
    expect(screen.getByRole('button', { name: label })).toBeBusy();
  });

  test('tells the last member that all family data is deleted', async () => {
    const app = await renderRoute(routeName, { hasPartner: false });
    await press(label);
    expect(getDialogMessage()).toMatch(/last member, so all of this family’s data is deleted/);

    await press(/^Leave and delete|^Delete permanently/);
    expect(listCalls(app)[0][1].isLastMember).toBe(true);
  });

  test('a dialog that opened before the partner left does not confirm the family’s deletion', async () => {
    const app = await renderRoute(routeName);
    const { id, mioId } = app.family;
    await press(label);
    await applyChange(() => app.server.update('families', id, { memberIds: [mioId] }));
    await press(confirm);
    expect(listCalls(app)[0][1].isLastMember).toBe(false);
  });

  test('the dialog counts the unsent records', async () => {
    await renderWithUnsentRecords(routeName);
    await press(label);
    expect(getDialogMessage()).toMatch(
      /2 records on this phone haven’t been sent, and will be lost/,
    );
  });

  test('offers Export', async () => {
    await renderRoute(routeName);
    await press(/^Export your records first/);
    expect(navigationRef.getCurrentRoute().name).toBe('Export');
  });

  test('is disabled offline, and says why', async () => {
    const { setEnvironment } = await renderRoute(routeName);
    await setEnvironment({ isConnected: false });
    expect(screen.getByRole('button', { name: label })).toBeDisabled();
    expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
  });

  test('explains a refusal, and can be tried again', async () => {
    const { services } = await renderRoute(routeName);
    services.backend.callFunction.mockRejectedValue(
      createServerError('functions/failed-precondition', 'membersChanged'),
    );
    await press(label);
    await press(confirm);
    expect(screen.getByText(/members have just changed/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: label })).toBeEnabled();
  });
});

describe('provider revocation', () => {
  async function deleteAccountWith(revokeAccess) {
    const app = await renderRoute('DeleteAccount');
    app.services.signInProviders[0].revokeAccess = revokeAccess;
    await press(DELETE_LABEL);
    await press('Delete permanently');
    return app;
  }

  test('canceling the provider’s prompt deletes nothing', async () => {
    const app = await deleteAccountWith(async () => false);
    expect(listCalls(app)).toEqual([]);
    expect(screen.getByRole('button', { name: DELETE_LABEL })).toBeEnabled();
  });

  test('a failure is logged and does not prevent the deletion', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const error = new Error('The revocation failed.');
    const app = await deleteAccountWith(() => Promise.reject(error));
    expect(listCalls(app)[0][0]).toBe('deleteAccount');
    expect(warn).toHaveBeenCalledWith(error);
    warn.mockRestore();
  });
});

test('a user without a family deletes the account from Family Setup', async () => {
  const { services } = await renderApp({ environment: { familyId: null } });
  services.backend.callFunction.mockResolvedValue(COMPLETE_STEP);
  await press(DELETE_LABEL);
  expect(screen.queryByText('Export your records first')).not.toBeOnTheScreen();
  await press(DELETE_LABEL);
  await press('Delete permanently');

  expect(screen.getByText('Your account and data have been deleted.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue with Apple' })).toBeOnTheScreen();
});

describe('a pending deletion', () => {
  const PARTIAL_STEP = { deletedCount: 2000, isComplete: false };

  /** Starts the app during a deletion. Each of `steps` answers one call, and later calls hang. */
  function renderPendingDeletion(steps, environment) {
    return renderApp({
      environment: { familyId: null, deletionScope: 'account', ...environment },
      prepare: ({ services }) =>
        services.backend.callFunction.mockImplementation(async () =>
          (steps.shift() ?? waitForever)(),
        ),
    });
  }

  test('continues when the app starts, and counts the deleted records', async () => {
    await renderPendingDeletion([() => PARTIAL_STEP, () => PARTIAL_STEP]);
    expect(screen.getByRole('heading', { name: 'Deleting your account' })).toBeOnTheScreen();
    expect(screen.getByText('4,000 records deleted so far')).toBeOnTheScreen();
  });

  test('offers Retry after a failed step', async () => {
    const failStep = () => Promise.reject(createServerError('functions/internal'));
    await renderPendingDeletion([failStep, () => PARTIAL_STEP]);
    expect(screen.getByText('Deleting was interrupted')).toBeOnTheScreen();
    await press('Retry');
    expect(screen.getByText('2,000 records deleted so far')).toBeOnTheScreen();
  });

  test('waits while offline, and continues after reconnecting', async () => {
    const { setEnvironment } = await renderPendingDeletion([() => PARTIAL_STEP], {
      isConnected: false,
    });
    expect(screen.getByText(/Deleting continues as soon as/)).toBeOnTheScreen();
    await setEnvironment({ isConnected: true });
    expect(screen.getByText('2,000 records deleted so far')).toBeOnTheScreen();
  });

  test('sends no further step after signing out', async () => {
    let resolveStep;
    const app = await renderPendingDeletion([
      () => new Promise((resolve) => (resolveStep = resolve)),
    ]);
    await press('Sign out');
    await applyChange(() => resolveStep(PARTIAL_STEP));
    expect(listCalls(app)).toHaveLength(1);
  });

  test('of an account ends on Sign-in', async () => {
    const { setEnvironment } = await renderPendingDeletion([() => COMPLETE_STEP]);
    await setEnvironment({ deletionScope: null, hasProfile: false });
    expect(screen.getByText('Your account and data have been deleted.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue with Apple' })).toBeOnTheScreen();
  });

  test('of a family ends on Family Setup', async () => {
    const { setEnvironment } = await renderPendingDeletion([() => COMPLETE_STEP], {
      deletionScope: 'family',
    });
    expect(screen.getByRole('heading', { name: 'Deleting family data' })).toBeOnTheScreen();
    await setEnvironment({ deletionScope: null });
    expect(screen.getByRole('heading', { name: 'Set up your family' })).toBeOnTheScreen();
  });
});
