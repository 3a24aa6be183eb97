import i18next from 'i18next';
import pLimit from 'p-limit';
import { AppState } from 'react-native';
import { useSessionStore } from '../../stores/sessionStore';
import { logError } from '../errorService';
import { getServices } from '../serviceRegistry';
import { createRetryTimer } from '../sync/retryTimer';
import { hideToast, showToast } from '../toastService';
import { closeFamilySession, getSyncEngine, openFamilySession } from './familySession';
import { clearFamilyCache, clearOtherFamilies, openAppStorage } from './familyStorage';

/** Holds `{ uid, familyId }`, so a cold start opens the cache without waiting for Firebase. */
const LAST_SESSION_KEY = 'lastSession';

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
    await openAppStorage().removeKeys([LAST_SESSION_KEY]);
    const { push, sharing } = getServices();
    await Promise.all([
      clearFamilyCache({ uid, familyId }),
      push.cancelAll(),
      sharing.clearExports(),
    ]);
  }
}

async function applyUid(uid) {
  if (uid === null || uid !== useSessionStore.getState().uid) {
    await exitFamily({ uid, status: uid ? 'findingFamily' : 'signedOut', isCreatingFamily: false });
  }
}

async function applyFamilyId(uid, familyId) {
  const current = useSessionStore.getState();
  if (
    current.uid !== uid ||
    (current.familyId === familyId && current.status !== 'findingFamily')
  ) {
    return;
  }
  await exitFamily({ status: familyId ? 'findingFamily' : 'noFamily' });
  const count = await clearOtherFamilies({ uid, familyId });
  if (count > 0) {
    showToast({ kind: 'info', message: i18next.t('sync.discardedWithFamily', { count }) });
  }
  if (familyId) {
    await enterFamily({ uid, familyId });
  }
}

async function restoreLastSession() {
  const session = await openAppStorage().readJson(LAST_SESSION_KEY);
  if (session) {
    await enterFamily(session);
  }
}

function handleNetworkChange(isNetworkConnected) {
  const hasReconnected = isNetworkConnected && !useSessionStore.getState().isNetworkConnected;
  useSessionStore.setState({ isNetworkConnected });
  if (getSyncEngine()) {
    getSyncEngine().setNetworkConnected(isNetworkConnected);
  } else if (hasReconnected) {
    getServices().backend.resetConnection();
  }
}

/** Calls `onFamilyId` for each value of a user's `familyId`, and resubscribes after an error. */
function watchFamilyId(uid, onFamilyId) {
  const retryTimer = createRetryTimer(subscribe);
  let unsubscribe;
  function subscribe() {
    unsubscribe = getServices().backend.subscribeToFamilyId(uid, onFamilyId, retryTimer.schedule);
  }
  subscribe();
  return () => {
    retryTimer.reset();
    unsubscribe();
  };
}

/** Follows the signed-in user and their family, one transition at a time. Returns a stop function. */
export function startSessionController() {
  const { backend, network } = getServices();
  const limitToOne = pLimit(1);
  const runTransition = (transition) => limitToOne(transition).catch(logError);
  let stopWatchingFamilyId = null;

  runTransition(restoreLastSession);
  const unsubscribeFromNetwork = network.subscribe(handleNetworkChange);
  const unsubscribeFromUid = backend.subscribeToUid((uid) => {
    stopWatchingFamilyId?.();
    runTransition(() => applyUid(uid));
    stopWatchingFamilyId =
      uid && watchFamilyId(uid, (familyId) => runTransition(() => applyFamilyId(uid, familyId)));
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      getSyncEngine()?.reconnectIfOffline();
    }
  });

  return () => {
    appStateSubscription.remove();
    unsubscribeFromUid();
    unsubscribeFromNetwork();
    stopWatchingFamilyId?.();
    limitToOne.clearQueue();
    closeFamilySession();
    useSessionStore.setState(useSessionStore.getInitialState(), true);
  };
}
