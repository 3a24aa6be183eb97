import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import NoChildState from '../../../components/children/NoChildState';
import EmptyState from '../../../components/common/EmptyState';
import OfflineBanner from '../../../components/common/OfflineBanner';
import Screen from '../../../components/common/Screen';
import ScreenHeader from '../../../components/common/ScreenHeader';
import SectionHeader from '../../../components/common/SectionHeader';
import ImportErrorBanner from '../../../components/transfer/ImportErrorBanner';
import ImportHistory from '../../../components/transfer/ImportHistory';
import ImportPicker from '../../../components/transfer/ImportPicker';
import ImportPreview from '../../../components/transfer/ImportPreview';
import ImportSummary from '../../../components/transfer/ImportSummary';
import ProgressCard from '../../../components/transfer/ProgressCard';
import SkippedRow from '../../../components/transfer/SkippedRow';
import { useSelectedChild } from '../../../hooks/useChildren';
import { useImportFlow } from '../../../hooks/useImportFlow';
import { requestConfirmation } from '../../../services/dialogService';
import { countRecords } from '../../../utils/import/importPreview';

function PickStep({ flow }) {
  const { t } = useTranslation();
  const hasChild = Boolean(useSelectedChild());
  const { error } = flow.state;

  return (
    <>
      <OfflineBanner message={t('import.offline')} />
      {error && <ImportErrorBanner error={error} onChooseDateOrder={flow.chooseDateOrder} />}
      {hasChild ? <ImportPicker onRead={flow.readInputs} /> : <NoChildState />}
      <ImportHistory />
    </>
  );
}

function ParsingStep({ flow }) {
  const { t } = useTranslation();
  const action = { label: t('common.cancel'), onPress: flow.resetFlow };
  return (
    <ProgressCard title={t('import.parsing')} progress={flow.state.progress} action={action} />
  );
}

function PreviewStep({ flow }) {
  const { t } = useTranslation();
  return countRecords(flow.state.preview.records) > 0 ? (
    <ImportPreview state={flow.state} onImport={flow.startUpload} onCancel={flow.resetFlow} />
  ) : (
    <EmptyState
      icon="file-search-outline"
      title={t('import.noRecordsTitle')}
      message={t('import.noRecordsMessage')}
      action={{ label: t('import.chooseAgain'), onPress: flow.resetFlow }}
    />
  );
}

function UploadingStep({ flow }) {
  const { t } = useTranslation();
  return (
    <ProgressCard
      title={t('import.uploading', { count: countRecords(flow.state.preview.records) })}
      message={t('import.keepOpen')}
      progress={flow.state.progress}
      action={{ label: t('import.pause'), onPress: flow.pauseUpload }}
    />
  );
}

function SummaryStep({ flow }) {
  return <ImportSummary state={flow.state} onRestart={flow.resetFlow} />;
}

const STEPS = {
  pick: PickStep,
  parsing: ParsingStep,
  preview: PreviewStep,
  uploading: UploadingStep,
  summary: SummaryStep,
};

export default function ImportScreen({ navigation }) {
  const { t } = useTranslation();
  const flow = useImportFlow();
  const { step, preview } = flow.state;
  const Step = STEPS[step];
  const skippedRows = step === 'preview' || step === 'summary' ? preview.skippedRows : [];

  usePreventRemove(step === 'uploading', async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('import.leaveTitle'),
      message: t('import.leaveMessage'),
      confirmLabel: t('import.leaveConfirm'),
      cancelLabel: t('import.leaveCancel'),
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });

  const renderSkippedRow = ({ item }) => (
    <SkippedRow
      row={item}
      fileName={preview.fileNames.length > 1 && preview.fileNames[item.fileIndex]}
    />
  );

  // The key starts each step at the top.
  return (
    <Screen
      key={step}
      header={
        <ScreenHeader hasBackButton title={t('import.title')} subtitle={t('import.subtitle')} />
      }
      list={{ data: skippedRows, renderItem: renderSkippedRow }}
    >
      <Step flow={flow} />
      {skippedRows.length > 0 && (
        <SectionHeader title={t('import.skippedCount', { count: skippedRows.length })} />
      )}
    </Screen>
  );
}
