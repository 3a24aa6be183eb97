import { useEffect, useRef } from 'react';

/**
 * Returns `{ runTask, abortTask }`. `runTask(task)` calls `task(signal)`; the next task, `abortTask`
 * and unmounting all abort that signal.
 */
export function useAbortableTask() {
  const controllerRef = useRef(null);
  const abortTask = () => controllerRef.current?.abort();

  useEffect(() => () => controllerRef.current?.abort(), []);

  function runTask(task) {
    abortTask();
    controllerRef.current = new AbortController();
    return task(controllerRef.current.signal);
  }

  return { runTask, abortTask };
}
