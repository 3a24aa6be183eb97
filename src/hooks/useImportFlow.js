import { useState } from 'react';
import { parseInputs } from '../services/transfer/importReader';
import { uploadImport } from '../services/transfer/importService';
import { useTask } from './useTask';

function getStep({ preview, childId, addedCount }, isRunning) {
  if (addedCount !== undefined) {
    return 'summary';
  }
  if (preview) {
    return isRunning && childId ? 'uploading' : 'preview';
  }
  return isRunning ? 'parsing' : 'pick';
}

/**
 * The steps of an import: pick, parsing, preview, uploading and summary. After a failure, `state`
 * returns to the previous step with `error`, and keeps what a retry needs. It has `childId` once an
 * upload has started.
 */
export function useImportFlow() {
  const [results, setResults] = useState({});
  const { progress, error, runTask, cancelTask } = useTask();

  function readInputs(getInputs, dateOrder) {
    return runTask(async ({ signal, onProgress }) => {
      const inputs = await getInputs();
      if (inputs.length > 0 && !signal.aborted) {
        setResults({ inputs });
        onProgress(0);
        const preview = await parseInputs(inputs, { dateOrder, signal, onProgress });
        if (!signal.aborted) {
          setResults({ preview });
        }
      }
    });
  }

  function startUpload(childId) {
    const { preview } = results;
    return runTask(async ({ signal, onProgress }) => {
      setResults({ preview, childId });
      onProgress(0);
      const addedCount = await uploadImport(preview, { childId, signal, onProgress });
      // A pause during the last request comes too late, and the import has finished.
      if (addedCount !== null) {
        setResults((current) =>
          current.preview === preview ? { ...current, addedCount } : current,
        );
      }
    });
  }

  function resetFlow() {
    cancelTask();
    setResults({});
  }

  return {
    state: { ...results, step: getStep(results, progress !== null), progress, error },
    readInputs,
    startUpload,
    chooseDateOrder: (dateOrder) => readInputs(() => results.inputs, dateOrder),
    pauseUpload: cancelTask,
    resetFlow,
  };
}
