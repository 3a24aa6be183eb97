import { useState } from 'react';
import { parseInputs } from '../services/transfer/importReader';
import { uploadImport } from '../services/transfer/importService';
import { useAbortableTask } from './useAbortableTask';

const INITIAL_STATE = { step: 'pick' };

/**
 * The steps of an import: pick, parsing, preview, uploading and summary. After a failure, `state`
 * returns to the previous step with `error`, and keeps what a retry needs.
 */
export function useImportFlow() {
  const [state, setState] = useState(INITIAL_STATE);
  const { runTask, abortTask } = useAbortableTask();

  /** Runs `task({ signal, onProgress, showState })`. An aborted task changes no state. */
  function runStep(task) {
    return runTask((signal) => {
      const showState = (nextState) => !signal.aborted && setState(nextState);
      const onProgress = (progress) => showState((current) => ({ ...current, progress }));
      return task({ signal, onProgress, showState });
    });
  }

  function readInputs(getInputs, dateOrder) {
    return runStep(async ({ showState, ...options }) => {
      let inputs = [];
      try {
        inputs = await getInputs();
        if (inputs.length > 0) {
          showState({ step: 'parsing', progress: 0 });
          const preview = await parseInputs(inputs, { ...options, dateOrder });
          showState({ step: 'preview', preview });
        }
      } catch (error) {
        showState({ step: 'pick', error, inputs });
      }
    });
  }

  function startUpload(childId) {
    const { preview } = state;
    return runStep(async ({ showState, ...options }) => {
      showState({ step: 'uploading', preview, childId, progress: 0 });
      try {
        const addedCount = await uploadImport(preview, { ...options, childId });
        showState({ step: 'summary', preview, childId, addedCount });
      } catch (error) {
        showState({ step: 'preview', preview, childId, error });
      }
    });
  }

  function stopAt(nextState) {
    abortTask();
    setState(nextState);
  }

  return {
    state,
    readInputs,
    startUpload,
    chooseDateOrder: (dateOrder) => readInputs(() => state.inputs, dateOrder),
    pauseUpload: () => stopAt({ ...state, step: 'preview', isPaused: true }),
    reset: () => stopAt(INITIAL_STATE),
  };
}
