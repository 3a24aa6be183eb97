import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/common/Banner';
import HistoryGapBanner from '../../../components/common/HistoryGapBanner';
import OfflineBanner from '../../../components/common/OfflineBanner';
import Screen from '../../../components/common/Screen';
import ScreenHeader from '../../../components/common/ScreenHeader';
import ExportOptions from '../../../components/transfer/ExportOptions';
import ProgressCard from '../../../components/transfer/ProgressCard';
import { useTask } from '../../../hooks/useTask';
import { selectHasAllRecords } from '../../../services/transfer/exportReader';
import { exportFile } from '../../../services/transfer/exportService';
import { useFamilyDataStore } from '../../../stores/familyDataStore';

export default function ExportScreen() {
  const { t } = useTranslation();
  const hasAllRecords = useFamilyDataStore(selectHasAllRecords);
  const { progress, error, runTask, cancelTask } = useTask();
  const [createdKeys, setCreatedKeys] = useState([]);

  function handleExport(key, buildFile) {
    runTask(async (task) => {
      if (await exportFile(buildFile, task)) {
        setCreatedKeys((keys) => [...keys, key]);
      }
    });
  }

  const header = (
    <ScreenHeader hasBackButton title={t('export.title')} subtitle={t('export.subtitle')} />
  );

  return (
    <Screen header={header}>
      {hasAllRecords ? <OfflineBanner message={t('export.offline')} /> : <HistoryGapBanner />}
      {error && <Banner tone="danger" icon="alert-circle-outline" message={t('export.failed')} />}
      {progress === null ? (
        <ExportOptions createdKeys={createdKeys} onExport={handleExport} />
      ) : (
        <ProgressCard
          title={t('export.building')}
          progress={progress}
          action={{ label: t('common.cancel'), onPress: cancelTask }}
        />
      )}
    </Screen>
  );
}
