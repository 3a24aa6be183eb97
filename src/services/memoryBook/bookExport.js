import i18next from 'i18next';
import { requestConfirmation } from '../dialogService';
import { getServices } from '../serviceRegistry';
import { readBookContent } from './bookContent';
import { createBookDocument } from './bookDocument';

async function confirmGaps({ missingPhotoCount, isHistoryComplete }) {
  const gaps = [
    missingPhotoCount > 0 && i18next.t('memoryBook.gaps.photos', { count: missingPhotoCount }),
    !isHistoryComplete && i18next.t('memoryBook.gaps.history'),
  ].filter(Boolean);
  return (
    gaps.length === 0 ||
    requestConfirmation({
      title: i18next.t('memoryBook.gaps.title'),
      message: [...gaps, i18next.t('memoryBook.gaps.advice')].join('\n\n'),
      confirmLabel: i18next.t('memoryBook.gaps.confirm'),
      isDestructive: false,
    })
  );
}

/** Builds the book and opens the share sheet. The arguments are those of `readBookContent`. */
export async function exportBook(options, { signal, onProgress }) {
  onProgress({ stage: 'starting', fraction: 0 });
  const content = await readBookContent(options, { signal, onProgress });
  if (signal.aborted) {
    return;
  }
  if (content.chapters.length === 0) {
    const { firstMonth, lastMonth } = options.range;
    const error = new Error(`The cache has no records from ${firstMonth} to ${lastMonth}.`);
    const reason = content.isHistoryComplete ? 'bookEmpty' : 'bookNotDownloaded';
    throw Object.assign(error, { details: { reason } });
  }
  if ((await confirmGaps(content)) && !signal.aborted) {
    onProgress({ stage: 'printing', fraction: 1 });
    await getServices().sharing.sharePdf(createBookDocument(content));
  }
}
