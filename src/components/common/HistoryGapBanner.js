import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/useIsOffline';
import Banner from './Banner';

/** Says that part of the shown range has not reached this phone. */
export default function HistoryGapBanner() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  return (
    <Banner
      tone="warning"
      icon="cloud-download-outline"
      message={t(isOffline ? 'sync.historyGapOffline' : 'sync.historyGap')}
    />
  );
}
