import { useTranslation } from 'react-i18next';
import { useFamilyDataStore } from '../../stores/familyDataStore';
import Banner from './Banner';

/** Says that part of the shown range has not reached this phone. */
export default function HistoryGapBanner() {
  const { t } = useTranslation();
  const isOffline = useFamilyDataStore((state) => state.connection === 'offline');

  return (
    <Banner
      tone="warning"
      icon="cloud-download-outline"
      message={t(isOffline ? 'sync.historyGapOffline' : 'sync.historyGap')}
    />
  );
}
