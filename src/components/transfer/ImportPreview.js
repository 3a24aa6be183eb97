import { useCalendars } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useChildren, useSelectedChild } from '../../hooks/useChildren';
import { formatDateSpan, joinDetails } from '../../i18n/formatters';
import { getErrorMessage } from '../../services/errorService';
import { countRecords, findMatchingChild } from '../../utils/import/importPreview';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Button from '../common/Button';
import Card from '../common/Card';
import OfflineBanner from '../common/OfflineBanner';
import RadioChips from '../common/RadioChips';
import Field from '../forms/Field';
import ImportCounts from './ImportCounts';
import ImportNotices from './ImportNotices';

/** `state` is the preview step of `useImportFlow`, with at least one record. */
export default function ImportPreview({ state, onImport, onCancel }) {
  const { t } = useTranslation();
  const { preview, error } = state;
  const [{ timeZone }] = useCalendars();
  const children = useChildren().filter(({ archived }) => !archived);
  const selectedChild = useSelectedChild();
  const [childId, setChildId] = useState(
    state.childId ?? (findMatchingChild(preview.child, children) ?? selectedChild)?.id,
  );
  const child = children.find(({ id }) => id === childId);
  const recordCount = countRecords(preview.records);
  const isInterrupted = Boolean(state.childId);

  return (
    <>
      {isInterrupted && (
        <Banner
          tone={error ? 'danger' : 'warning'}
          icon={error ? 'alert-circle-outline' : 'pause-circle-outline'}
          title={t(error ? 'import.failed' : 'import.paused')}
          message={[error && getErrorMessage(error), t('import.resumeHint')]
            .filter(Boolean)
            .join('\n')}
        />
      )}
      <Card>
        <View>
          <AppText size="small" weight="semibold" color="textMuted">
            {joinDetails([t(`import.sources.${preview.source}`), preview.child?.name])}
          </AppText>
          <AppText size="heading" weight="bold">
            {t('import.recordCount', { count: recordCount })}
          </AppText>
          <AppText>{formatDateSpan(preview.firstDate, preview.lastDate)}</AppText>
        </View>
        <ImportCounts records={preview.records} />
        <AppText size="small" color="textMuted">
          {joinDetails([t('import.timeZone'), timeZone])}
        </AppText>
        {preview.skippedRows.length > 0 && (
          <AppText size="small" weight="medium" color="warning">
            {t('import.skippedBelow', { count: preview.skippedRows.length })}
          </AppText>
        )}
      </Card>
      <Field label={t('import.child')}>
        <RadioChips
          label={t('import.child')}
          options={children.map(({ id, name }) => ({ value: id, label: name }))}
          value={childId}
          onChange={setChildId}
        />
      </Field>
      <ImportNotices preview={preview} child={child} />
      <OfflineBanner message={t('import.offline')} />
      <Button
        label={isInterrupted ? t('import.resume') : t('import.submit', { count: recordCount })}
        disabled={!child}
        onPress={() => onImport(childId)}
      />
      <Button variant="secondary" label={t('import.chooseAgain')} onPress={onCancel} />
      <AppText size="small" color="textMuted" isCentered>
        {t('import.effects')}
      </AppText>
    </>
  );
}
