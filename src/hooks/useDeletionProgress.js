import { useEffect, useState } from 'react';
import { continueDeletion } from '../services/accountService';
import { useSessionStore } from '../stores/sessionStore';

/** Continues the pending deletion while mounted and online. `retry` restarts it after `error`. */
export function useDeletionProgress() {
  const isOnline = useSessionStore((state) => state.isNetworkConnected);
  const [deletedCount, setDeletedCount] = useState(0);
  const [error, setError] = useState(null);
  const shouldRun = isOnline && !error;

  useEffect(() => {
    if (!shouldRun) {
      return undefined;
    }
    const controller = new AbortController();
    const { signal } = controller;
    const onStep = (count) => setDeletedCount((total) => total + count);
    continueDeletion({ signal, onStep }).catch(
      (stepError) => !signal.aborted && setError(stepError),
    );
    return () => controller.abort();
  }, [shouldRun]);

  return { isOnline, deletedCount, error, retry: () => setError(null) };
}
