import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GROWTH_METRICS } from '../../constants/health';
import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { formatDate } from '../../i18n/formatters';
import { describeGrowthChange, formatMetricNumber } from '../../i18n/healthText';
import { getLatestChange } from '../../utils/growth';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';

const MIN_CARD_WIDTH = 100;

/** A value older than the latest entry shows its date, so that it is not taken for a current one. */
function describeLatest(measurements, format, latestEntryDate) {
  const { date } = measurements.at(-1);
  const change = date === latestEntryDate && getLatestChange(measurements);
  return change ? describeGrowthChange(change, format) : formatDate(date);
}

/** The latest of `measurements`. Pressing the card shows `metric` in the chart. */
export default function MetricCard({
  metric,
  measurements,
  latestEntryDate,
  isSelected,
  isCompact,
  onPress,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const flexBasis = MIN_CARD_WIDTH * useWindowDimensions().fontScale;
  const format = GROWTH_METRICS[metric];
  const latest = measurements.at(-1);
  const colorStyle = {
    backgroundColor: isSelected ? colors.primaryTint : colors.card,
    borderColor: isSelected ? colors.primary : colors.card,
  };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      isRepeatable
      onPress={onPress}
      style={[styles.card, isCompact && styles.compactCard, colorStyle, { flexBasis }]}
    >
      <AppText size="small" color="textMuted">
        {t(`health.growth.metrics.${metric}`)}
      </AppText>
      <AppText size={isCompact ? 'heading' : 'large'} weight="bold">
        {latest ? formatMetricNumber(latest.value, format) : '–'}
        <AppText size={isCompact ? 'caption' : 'small'} weight="semibold" color="textMuted">
          {` ${format.unit}`}
        </AppText>
      </AppText>
      <AppText size={isCompact ? 'caption' : 'small'} color="textMuted">
        {latest
          ? describeLatest(measurements, format, latestEntryDate)
          : t('health.growth.notMeasured')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexShrink: 1,
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1.5,
  },
  compactCard: { paddingHorizontal: SPACING.sm },
});
