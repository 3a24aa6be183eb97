import NetInfo from '@react-native-community/netinfo';

export const networkMonitor = {
  /** Calls `onChange(isConnected)`, possibly with repeated values. Unknown counts as connected. */
  subscribe(onChange) {
    // Firestore reports whether the server is reachable, so NetInfo need not probe a third party.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
  },
};
