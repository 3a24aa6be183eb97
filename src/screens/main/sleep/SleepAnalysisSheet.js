import { useTranslation } from 'react-i18next';
import MissingRecordSheet from '../../../components/common/MissingRecordSheet';
import Sheet from '../../../components/common/Sheet';
import AnalysisCard from '../../../components/sleep/AnalysisCard';
import { useRecord } from '../../../hooks/useRecords';

export default function SleepAnalysisSheet({ route }) {
  const { t } = useTranslation();
  const analysis = useRecord('analyses', route.params.analysisId);

  if (!analysis) {
    return <MissingRecordSheet />;
  }

  return (
    <Sheet icon="text-box-search-outline" title={t('sleepTraining.analysis.earlierTitle')}>
      <AnalysisCard analysis={analysis} />
    </Sheet>
  );
}
