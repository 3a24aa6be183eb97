import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { canUndoImport } from '../../../functions/src/domain/importRecords';
import { SIZES, SPACING } from '../../constants/theme';
import { useFamily, useParentLookup, useUid } from '../../hooks/useFamily';
import { useRecord, useRecords } from '../../hooks/useRecords';
import { formatDateSpan, joinDetails } from '../../i18n/formatters';
import { requestConfirmation } from '../../services/dialogService';
import { showErrorToast } from '../../services/errorService';
import { showToast } from '../../services/toastService';
import { undoImport } from '../../services/transfer/importService';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Button from '../common/Button';
import Card from '../common/Card';
import SectionHeader from '../common/SectionHeader';

function ImportRow({ entry }) {
  const { t } = useTranslation();
  const uid = useUid();
  const { memberIds } = useFamily() ?? { memberIds: [] };
  const child = useRecord('children', entry.childId);
  const importer = useParentLookup()(entry.createdBy);
  const [isUndoing, setIsUndoing] = useState(false);
  const title = joinDetails([t(`import.sources.${entry.source}`), child?.name]);
  const dateRange = formatDateSpan(entry.firstDate, entry.lastDate);

  async function handleUndo() {
    const isConfirmed = await requestConfirmation({
      title: t('import.undoTitle'),
      message: t('import.undoMessage', { count: entry.addedCount }),
      confirmLabel: t('import.undoConfirm'),
    });
    if (isConfirmed) {
      setIsUndoing(true);
      await undoImport(entry.id).then(
        () => showToast({ message: t('import.undone') }),
        showErrorToast,
      );
      setIsUndoing(false);
    }
  }

  const canUndo = canUndoImport(entry, { uid, memberIds });
  const statusKey = `import.statuses.${entry.status}${canUndo ? '' : 'ByPartner'}`;
  const undoButton = canUndo && (
    <Button
      variant="link"
      color="danger"
      label={t('import.undo')}
      aria-label={t('import.undoLabel', { title, dateRange })}
      isLoading={isUndoing}
      onPress={handleUndo}
    />
  );

  return (
    <Card testID="import-row" style={styles.card}>
      <View style={styles.heading}>
        <Avatar uid={entry.createdBy} />
        <AppText weight="semibold" style={styles.title}>
          {title}
        </AppText>
        {undoButton}
      </View>
      <AppText size="small" color="textMuted">
        {`${dateRange}\n${t('import.recordCount', { count: entry.addedCount })}`}
      </AppText>
      {entry.status !== 'complete' && !isUndoing && (
        <AppText size="small" weight="medium" color="warning">
          {t(statusKey, { name: importer.name })}
        </AppText>
      )}
    </Card>
  );
}

/** The family's imports, newest first, each with Undo for the parent who may use it. */
export default function ImportHistory() {
  const { t } = useTranslation();
  const imports = [...useRecords('imports')].sort((a, b) => b.createdAt - a.createdAt);

  return (
    imports.length > 0 && (
      <>
        <SectionHeader title={t('import.history')} />
        {imports.map((entry) => (
          <ImportRow key={entry.id} entry={entry} />
        ))}
      </>
    )
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  heading: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  title: { flex: 1 },
});
