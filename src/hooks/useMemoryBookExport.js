import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../services/dialogService';
import { getErrorMessage, logError } from '../services/errorService';
import { readBookContent } from '../services/memoryBook/bookContent';
import { createBookDocument } from '../services/memoryBook/bookDocument';
import { getServices } from '../services/serviceRegistry';

/**
 * Returns `{ progress, errorMessage, exportBook, cancelExport }`. `exportBook` takes the options of
 * `readBookContent`, and `progress` is null while it is not running. Unmounting cancels it.
 */
export function useMemoryBookExport() {
  const { t } = useTranslation();
  const [progress, setProgress] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function confirmGaps({ missingPhotoCount, isHistoryComplete }) {
    const gaps = [
      missingPhotoCount > 0 && t('memoryBook.gaps.photos', { count: missingPhotoCount }),
      !isHistoryComplete && t('memoryBook.gaps.history'),
    ].filter(Boolean);
    return (
      gaps.length === 0 ||
      requestConfirmation({
        title: t('memoryBook.gaps.title'),
        message: [...gaps, t('memoryBook.gaps.advice')].join('\n\n'),
        confirmLabel: t('memoryBook.gaps.confirm'),
        isDestructive: false,
      })
    );
  }

  async function buildAndShare(options, signal) {
    const content = await readBookContent(options, { signal, onProgress: setProgress });
    if (signal.aborted) {
      return;
    }
    if (content.chapters.length === 0) {
      setErrorMessage(
        t(content.isHistoryComplete ? 'memoryBook.empty' : 'memoryBook.gaps.history'),
      );
    } else if ((await confirmGaps(content)) && !signal.aborted) {
      setProgress({ stage: 'printing', fraction: 1 });
      await getServices().sharing.sharePdf(createBookDocument(content));
    }
  }

  async function exportBook(options) {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setErrorMessage(null);
    setProgress({ stage: 'starting', fraction: 0 });
    try {
      await buildAndShare(options, signal);
    } catch (error) {
      if (!signal.aborted) {
        logError(error);
        setErrorMessage(getErrorMessage(error));
      }
    }
    if (!signal.aborted) {
      setProgress(null);
    }
  }

  function cancelExport() {
    controllerRef.current.abort();
    setProgress(null);
  }

  return { progress, errorMessage, exportBook, cancelExport };
}
