import { useTranslation } from 'react-i18next';
import Button from './Button';
import HistoryGapBanner from './HistoryGapBanner';
import LoadingState from './LoadingState';

/** The end of a list of `usePagedRecords`. `emptyState` shows when the whole history is empty. */
export default function PagedListFooter({ page, emptyState = null }) {
  const { t } = useTranslation();

  if (page.hasMore) {
    return <Button variant="secondary" label={t('paging.showMore')} onPress={page.showMore} />;
  }
  if (!page.isLoaded) {
    return <LoadingState />;
  }
  if (!page.isComplete) {
    return <HistoryGapBanner />;
  }
  return page.records.length === 0 ? emptyState : null;
}
