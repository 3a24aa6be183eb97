import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARE_METRICS } from '../../constants/careMetrics';
import { RADII, SPACING } from '../../constants/theme';
import { useDailyCareTotals } from '../../hooks/useDailyCareTotals';
import { useTheme } from '../../hooks/useTheme';
import { formatCareTotal } from '../../i18n/historyText';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

function TotalTile({ metric, value }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, tone } = CARE_METRICS[metric];
  const name = t(`history.metrics.${metric}`);
  const text = value === undefined ? '–' : formatCareTotal(metric, value);

  return (
    <View
      accessible
      role="group"
      aria-label={`${name}: ${text}`}
      style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <View style={styles.name}>
        <Icon name={icon} size={16} color={tone} />
        <AppText size="small" color="textMuted">
          {name}
        </AppText>
      </View>
      <AppText size="title" weight="bold" isTabular>
        {text}
      </AppText>
    </View>
  );
}

/** A child's totals of `date`. On a day of meals without milk feeds, meals replace the feeds. */
export default function DayTotals({ childId, date }) {
  const { days, isLoaded, isComplete } = useDailyCareTotals(childId, date, 1);
  const [{ values }] = days;
  const hasMeals = values.meals > 0;
  const metrics = [
    'sleep',
    'diapers',
    ...(hasMeals && values.feeds === 0 ? [] : ['feeds']),
    ...(hasMeals && values.bottle === 0 ? [] : ['bottle']),
    ...(hasMeals ? ['meals'] : []),
  ];
  // On an incomplete day, a zero can mean that the records have not arrived.
  const isKnown = (metric) => isLoaded && (isComplete || values[metric] > 0);

  return (
    <View style={styles.grid}>
      {metrics.map((metric) => (
        <TotalTile
          key={metric}
          metric={metric}
          value={isKnown(metric) ? values[metric] : undefined}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
  name: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
