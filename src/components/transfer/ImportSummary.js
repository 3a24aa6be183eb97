import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../hooks/useRecords';
import { useFamilyDataStore } from '../../stores/familyDataStore';
import { countRecords } from '../../utils/import/importPreview';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import HistoryGapBanner from '../common/HistoryGapBanner';

/** `state` is the summary step of `useImportFlow`. */
export default function ImportSummary({ state: { preview, childId, addedCount }, onRestart }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const child = useRecord('children', childId);
  const isDownloading = useFamilyDataStore((state) => state.historyStarts.careEvents > 0);
  const existingCount = countRecords(preview.records) - addedCount;
  const sentences = [
    addedCount > 0 && t('import.addedFor', { name: child?.name }),
    existingCount > 0 && t('import.existing', { count: existingCount }),
  ];

  return (
    <>
      <EmptyState
        icon="check-bold"
        tone="success"
        title={addedCount > 0 ? t('import.added', { count: addedCount }) : t('import.nothingNew')}
        message={sentences.filter(Boolean).join('\n')}
      />
      {isDownloading && <HistoryGapBanner />}
      <Button label={t('import.done')} onPress={navigation.goBack} />
      <Button variant="secondary" label={t('import.importMore')} onPress={onRestart} />
    </>
  );
}
