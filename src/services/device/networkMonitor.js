import NetInfo from '@react-native-community/netinfo';

export const networkMonitor = {
  /**
   * Calls `onChange(isConnected)`, possibly with repeated values. Unknown counts as connected.
   * A switch between Wi-Fi and cellular counts as an outage, because open sockets stop answering.
   */
  subscribe(onChange) {
    // Firestore reports whether the server is reachable, so NetInfo need not probe a third party.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    let previousType = 'unknown';
    return NetInfo.addEventListener(({ isConnected, type }) => {
      if (type !== previousType && previousType !== 'unknown') {
        onChange(false);
      }
      previousType = type;
      onChange(isConnected !== false);
    });
  },
};
