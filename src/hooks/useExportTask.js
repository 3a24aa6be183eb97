import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../services/dialogService';
import { logError } from '../services/errorService';
import { shareExportFile } from '../services/transfer/exportService';
import { useAbortableTask } from './useAbortableTask';

/** Builds and shares one export file at a time. `progress` is null while none is being built. */
export function useExportTask() {
  const { t } = useTranslation();
  const [progress, setProgress] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);
  const { runTask, abortTask } = useAbortableTask();

  const confirmPartialFile = () =>
    requestConfirmation({
      title: t('export.partialTitle'),
      message: t('export.partialMessage'),
      confirmLabel: t('export.partialConfirm'),
      cancelLabel: t('export.partialCancel'),
      isDestructive: false,
    });

  async function buildAndShare(buildFile, signal) {
    const onProgress = (fraction) => !signal.aborted && setProgress(fraction);
    const file = await buildFile({ signal, onProgress }).finally(() => onProgress(null));
    if (!signal.aborted && (file.isComplete || (await confirmPartialFile()))) {
      await shareExportFile(file);
    }
  }

  function startExport(buildFile) {
    setProgress(0);
    setHasFailed(false);
    runTask((signal) => buildAndShare(buildFile, signal)).catch((error) => {
      logError(error);
      setHasFailed(true);
    });
  }

  function cancelExport() {
    abortTask();
    setProgress(null);
  }

  return { progress, hasFailed, startExport, cancelExport };
}
