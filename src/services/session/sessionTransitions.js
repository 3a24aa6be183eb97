import i18next from 'i18next';
import { useSessionStore } from '../../stores/sessionStore';
import { cancelDialog } from '../dialogService';
import { logError } from '../errorService';
import { getServices } from '../serviceRegistry';
import { hideToast, showToast } from '../toastService';
import { closeFamilySession, getSyncEngine, openFamilySession } from './familySession';
import { clearFamilyCache, clearOtherFamilies, openAppStorage } from './familyStorage';

/** Holds `{ uid, familyId }`, so a cold start opens the cache without waiting for Firebase. */
const LAST_SESSION_KEY = 'lastSession';

const STATUS_BY_DELETION_SCOPE = { account: 'deletingAccount', family: 'deletingFamily' };

/** In these statuses the user had a profile, so a missing one means a deleted account. */
const STATUSES_WITH_PROFILE = ['inFamily', ...Object.values(STATUS_BY_DELETION_SCOPE)];

async function enterFamily(session) {
  await openFamilySession(session);
  useSessionStore.setState({ ...session, status: 'inFamily' });
  getSyncEngine().setNetworkConnected(useSessionStore.getState().isNetworkConnected);
  await openAppStorage().writeJson(LAST_SESSION_KEY, session);
}

/** Sets the next session state, and clears the data and reminders of the family that was open. */
async function exitFamily(nextState) {
  const { uid, familyId } = useSessionStore.getState();
  useSessionStore.setState({ ...nextState, familyId: null });
  if (familyId) {
    closeFamilySession();
    hideToast();
    cancelDialog();
    const { push, sharing } = getServices();
    // A failed clean-up must not keep the next family from opening.
    await Promise.all([
      openAppStorage().removeKeys([LAST_SESSION_KEY]),
      clearFamilyCache({ uid, familyId }),
      push.cancelAll(),
      push.dismissAll(),
      sharing.clearExports(),
    ]).catch(logError);
  }
}

/** Call it only while no family is open. It does nothing once `uid` has been signed out. */
export async function signOutDeletedAccount(uid) {
  await clearOtherFamilies({ uid, familyId: null }).catch(logError);
  if (useSessionStore.getState().uid === uid) {
    await getServices().backend.signOut();
    showToast({ message: i18next.t('account.delete.done') });
  }
}

export async function applyUid(uid) {
  if (uid === null || uid !== useSessionStore.getState().uid) {
    await exitFamily({ uid, status: uid ? 'findingFamily' : 'signedOut', isCreatingFamily: false });
  }
}

export async function applyMembership(uid, { familyId, deletionScope, hasProfile }) {
  const current = useSessionStore.getState();
  const status = familyId ? 'inFamily' : (STATUS_BY_DELETION_SCOPE[deletionScope] ?? 'noFamily');
  if (current.uid !== uid || (current.familyId === familyId && current.status === status)) {
    return;
  }
  if (!hasProfile && STATUSES_WITH_PROFILE.includes(current.status)) {
    await exitFamily({ status: 'starting' });
    await signOutDeletedAccount(uid);
    return;
  }

  await exitFamily({ status: familyId ? 'findingFamily' : status });
  const count = await clearOtherFamilies({ uid, familyId }).catch(logError);
  if (count > 0) {
    showToast({ kind: 'info', message: i18next.t('sync.discardedWithFamily', { count }) });
  }
  if (familyId) {
    await enterFamily({ uid, familyId });
  }
}

export async function restoreLastSession() {
  const session = await openAppStorage().readJson(LAST_SESSION_KEY);
  if (session) {
    await enterFamily(session);
  }
}
