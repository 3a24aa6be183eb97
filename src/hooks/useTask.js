import { useEffect, useRef, useState } from 'react';
import { logError } from '../services/errorService';

const IDLE_STATUS = { progress: null, error: null };

/**
 * Runs one long task at a time. `runTask(task)` calls `task({ signal, onProgress })`; the next task,
 * `cancelTask` and unmounting abort that signal. `progress` is the latest value passed to
 * `onProgress` until the task ends, and `error` is the rejection of the latest task.
 */
export function useTask() {
  const [status, setStatus] = useState(IDLE_STATUS);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelTask() {
    controllerRef.current?.abort();
    setStatus(IDLE_STATUS);
  }

  async function runTask(task) {
    cancelTask();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const updateStatus = (values) => !signal.aborted && setStatus({ ...IDLE_STATUS, ...values });
    try {
      await task({ signal, onProgress: (progress) => updateStatus({ progress }) });
      updateStatus(IDLE_STATUS);
    } catch (error) {
      logError(error);
      updateStatus({ error });
    }
  }

  return { ...status, runTask, cancelTask };
}
