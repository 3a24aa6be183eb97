import pLimit from 'p-limit';
import { AppState } from 'react-native';
import { useFamilyDataStore } from '../../stores/familyDataStore';
import { useSessionStore } from '../../stores/sessionStore';
import { logError } from '../errorService';
import { getServices } from '../serviceRegistry';
import { createRetryTimer } from '../sync/retryTimer';
import { closeFamilySession, getSyncEngine } from './familySession';
import { applyMembership, applyUid, restoreLastSession } from './sessionTransitions';

function handleNetworkChange(isNetworkConnected) {
  const hasReconnected = isNetworkConnected && !useSessionStore.getState().isNetworkConnected;
  useSessionStore.setState({ isNetworkConnected });
  if (getSyncEngine()) {
    getSyncEngine().setNetworkConnected(isNetworkConnected);
  } else if (hasReconnected) {
    getServices().backend.resetConnection();
  }
}

/** Calls `onMembership` for each state of a user's membership, and resubscribes after an error. */
function watchMembership(uid, onMembership) {
  const { backend } = getServices();
  const retryTimer = createRetryTimer(subscribe);
  let unsubscribe;
  function subscribe() {
    unsubscribe?.();
    unsubscribe = backend.subscribeToMembership(uid, onMembership, retryTimer.schedule);
  }
  subscribe();

  // Leaving makes the rules deny the family's listeners. They share a stream with this one, which
  // can then withhold the same commit's snapshot until it gets a new target.
  const unsubscribeFromConnection = useFamilyDataStore.subscribe((state, previousState) => {
    if (state.connection === 'offline' && previousState.connection !== 'offline') {
      subscribe();
    }
  });

  return () => {
    retryTimer.reset();
    unsubscribeFromConnection();
    unsubscribe();
  };
}

/** Follows the signed-in user and their family, one transition at a time. Returns a stop function. */
export function startSessionController() {
  const { backend, network } = getServices();
  const runExclusively = pLimit(1);
  const runTransition = (transition) => runExclusively(transition).catch(logError);
  let stopWatchingMembership = null;

  runTransition(restoreLastSession);
  const unsubscribeFromNetwork = network.subscribe(handleNetworkChange);
  const unsubscribeFromUid = backend.subscribeToUid((uid) => {
    stopWatchingMembership?.();
    runTransition(() => applyUid(uid));
    stopWatchingMembership =
      uid &&
      watchMembership(uid, (membership) => runTransition(() => applyMembership(uid, membership)));
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      getSyncEngine()?.reconnectIfStale();
    }
  });

  return () => {
    appStateSubscription.remove();
    unsubscribeFromUid();
    unsubscribeFromNetwork();
    stopWatchingMembership?.();
    runExclusively.clearQueue();
    closeFamilySession();
    useSessionStore.setState(useSessionStore.getInitialState(), true);
  };
}
