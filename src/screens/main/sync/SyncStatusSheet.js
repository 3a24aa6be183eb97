import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import HistoryGapBanner from '../../../components/common/HistoryGapBanner';
import Sheet from '../../../components/common/Sheet';
import { SPACING } from '../../../constants/theme';
import { useToday } from '../../../hooks/useClock';
import { useSyncSummary } from '../../../hooks/useSyncSummary';
import { formatDateTime, joinDetails } from '../../../i18n/formatters';
import { requestConfirmation } from '../../../services/dialogService';
import { showErrorToast } from '../../../services/errorService';
import { getSyncEngine } from '../../../services/session/familySession';
import { useFamilyDataStore } from '../../../stores/familyDataStore';

export default function SyncStatusSheet() {
  const { t } = useTranslation();
  const today = useToday();
  const { icon, tone, label, explanation } = useSyncSummary();
  const { refusedOperations, unreadableOperationCount, historyStarts } = useFamilyDataStore();

  async function confirmDiscard(discard) {
    const isConfirmed = await requestConfirmation({
      title: t('sync.discardTitle'),
      message: t('sync.discardMessage'),
      confirmLabel: t('form.discard'),
    });
    if (isConfirmed) {
      await discard().catch(showErrorToast);
    }
  }

  const describeOperation = ({ kind, collection, fields }) =>
    joinDetails([
      t(`sync.collections.${collection}`),
      collection === 'careEvents' && fields?.type && t(`care.types.${fields.type}`),
      t(`sync.operations.${kind}`),
    ]);

  return (
    <Sheet icon={icon} tone={tone} title={label}>
      <AppText color="textMuted">{explanation}</AppText>
      {refusedOperations.map((operation) => (
        <Banner
          key={operation.id}
          tone="danger"
          icon="alert-circle-outline"
          title={describeOperation(operation)}
          message={formatDateTime(operation.updatedAt, today)}
        >
          <View style={styles.actions}>
            <Button
              variant="link"
              color="danger"
              label={t('form.discard')}
              onPress={() => confirmDiscard(() => getSyncEngine().discardOperation(operation))}
            />
            <Button
              variant="pill"
              label={t('common.retry')}
              onPress={() => getSyncEngine().retryOperation(operation)}
            />
          </View>
        </Banner>
      ))}
      {unreadableOperationCount > 0 && (
        <Banner
          tone="danger"
          icon="file-alert-outline"
          message={t('sync.unreadable', { count: unreadableOperationCount })}
          action={{
            label: t('form.discard'),
            onPress: () => confirmDiscard(getSyncEngine().discardUnreadableOperations),
          }}
        />
      )}
      {Object.values(historyStarts).some((instant) => instant > 0) && <HistoryGapBanner />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.lg },
});
