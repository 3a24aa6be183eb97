import { useSessionStore } from '../stores/sessionStore';
import { revokeProviderAccess } from './authService';
import { callFunction } from './callableService';
import { getSyncEngine } from './session/familySession';
import { signOutDeletedAccount } from './session/sessionTransitions';

export function updateProfile(user, { displayName, colour }) {
  getSyncEngine().updateRecord('users', user, { displayName, colour });
}

/**
 * Starts the deletion, which the session then follows. Resolves to false when the user cancels the
 * provider's prompt. Revocation comes first, since it needs an existing account.
 */
export async function deleteAccount({ isLastMember }) {
  const { uid } = useSessionStore.getState();
  if (!(await revokeProviderAccess())) {
    return false;
  }
  const { isComplete } = await callFunction('deleteAccount', { isLastMember });
  // Without a family, the listener can miss a deletion that completes in one step.
  if (isComplete && useSessionStore.getState().status === 'noFamily') {
    await signOutDeletedAccount(uid);
  }
  return true;
}

/** Runs steps of the pending deletion until it is complete or `signal` aborts. */
export async function continueDeletion({ signal, onStep }) {
  let isComplete = false;
  while (!isComplete && !signal.aborted) {
    const step = await callFunction('continueDeletion');
    isComplete = step.isComplete;
    onStep(step.deletedCount);
  }
}
