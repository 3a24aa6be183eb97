import { useTranslation } from 'react-i18next';
import Banner from '../../../components/common/Banner';
import HistoryGapBanner from '../../../components/common/HistoryGapBanner';
import Screen from '../../../components/common/Screen';
import ScreenHeader from '../../../components/common/ScreenHeader';
import ExportOptions from '../../../components/transfer/ExportOptions';
import OfflineBanner from '../../../components/transfer/OfflineBanner';
import ProgressCard from '../../../components/transfer/ProgressCard';
import { useExportTask } from '../../../hooks/useExportTask';
import { selectHasAllRecords } from '../../../services/transfer/exportReader';
import { useFamilyDataStore } from '../../../stores/familyDataStore';

export default function ExportScreen() {
  const { t } = useTranslation();
  const hasAllRecords = useFamilyDataStore(selectHasAllRecords);
  const { progress, hasFailed, startExport, cancelExport } = useExportTask();
  const header = (
    <ScreenHeader hasBackButton title={t('export.title')} subtitle={t('export.subtitle')} />
  );

  return (
    <Screen header={header}>
      {hasAllRecords ? <OfflineBanner message={t('export.offline')} /> : <HistoryGapBanner />}
      {hasFailed && (
        <Banner tone="danger" icon="alert-circle-outline" message={t('export.failed')} />
      )}
      {progress === null ? (
        <ExportOptions onExport={startExport} />
      ) : (
        <ProgressCard
          title={t('export.building')}
          progress={progress}
          action={{ label: t('common.cancel'), onPress: cancelExport }}
        />
      )}
    </Screen>
  );
}
