import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns when the app last came to the foreground, or null while it is in the background. */
export function useOpenedAt() {
  const [openedAt, setOpenedAt] = useState(() =>
    AppState.currentState === 'background' ? null : Date.now(),
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      const now = Date.now();
      setOpenedAt((previous) => (appState === 'background' ? null : (previous ?? now)));
    });
    return () => subscription.remove();
  }, []);

  return openedAt;
}
