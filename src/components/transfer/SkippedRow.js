import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { joinDetails } from '../../i18n/formatters';
import { describeSkipReason } from '../../i18n/importText';
import AppText from '../common/AppText';
import Card from '../common/Card';

/** A longer row is shown with an ellipsis: laying out megabytes of text would freeze the screen. */
const MAX_SHOWN_LENGTH = 3000;

/** Its text is selectable, so that a parent can copy it into a record by hand. */
function SkippedRow({ row, fileName }) {
  const { t } = useTranslation();
  const isLong = row.text.length > MAX_SHOWN_LENGTH;

  return (
    <Card testID="skipped-row" style={styles.card}>
      <AppText size="caption" weight="semibold" color="textMuted">
        {joinDetails([fileName, t('import.line', { line: row.line })])}
      </AppText>
      <AppText weight="semibold">{describeSkipReason(row)}</AppText>
      <AppText size="small" color="textMuted" selectable>
        {isLong ? `${row.text.slice(0, MAX_SHOWN_LENGTH)}…` : row.text}
      </AppText>
    </Card>
  );
}

export default memo(SkippedRow);

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: SPACING.md },
});
