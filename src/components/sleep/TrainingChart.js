import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useCardContentWidth } from '../../hooks/useCardContentWidth';
import { formatDate, formatDuration } from '../../i18n/formatters';
import { listChartSlots } from '../../utils/sleepPlans';
import AppText from '../common/AppText';
import Card from '../common/Card';
import NightBars, { Y_AXIS_WIDTH } from './NightBars';

const MIN_SLOT_COUNT = 7;
const MAX_LABELLED_SLOT_COUNT = 14;

function ChartTitle({ title, unit, lastValue }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <AppText weight="bold">
        {title}
        {Boolean(unit) && <AppText size="small" color="textMuted">{` ${unit}`}</AppText>}
      </AppText>
      <AppText size="small" color="textMuted" isTabular>
        {t('sleepTraining.chart.latest', { value: lastValue })}
      </AppText>
    </View>
  );
}

/** Labels each bar with its day of the month while they fit, and otherwise only the two ends. */
function DateAxis({ dates }) {
  const isEachLabelled = dates.length <= MAX_LABELLED_SLOT_COUNT;
  return (
    <View style={styles.dateAxis}>
      {(isEachLabelled ? dates : [dates[0], dates.at(-1)]).map((date) => (
        <AppText
          key={date}
          size="caption"
          color="textMuted"
          isCentered
          maxFontSizeMultiplier={1.2}
          style={isEachLabelled && styles.dayLabel}
        >
          {isEachLabelled ? Number(date.slice(-2)) : formatDate(date, 'short')}
        </AppText>
      ))}
    </View>
  );
}

/** Total sleep above wakings, on one axis of dates. `nights` are finished, and at least one. */
export default function TrainingChart({ nights }) {
  const { t } = useTranslation();
  const width = useCardContentWidth();
  const slots = listChartSlots(nights, MIN_SLOT_COUNT);
  const [first, last] = [nights[0].metrics, nights.at(-1).metrics];
  const description = t('sleepTraining.chart.description', {
    firstTotal: formatDuration(first.totalMin),
    lastTotal: formatDuration(last.totalMin),
    firstWakings: first.wakingCount,
    lastWakings: last.wakingCount,
  });

  return (
    <Card
      testID="training-chart"
      accessible
      role="img"
      aria-label={description}
      style={styles.card}
    >
      <ChartTitle
        title={t('sleepTraining.chart.total')}
        unit={t('sleepTraining.chart.totalUnit')}
        lastValue={formatDuration(last.totalMin)}
      />
      <NightBars
        values={slots.map(({ metrics }) => metrics && metrics.totalMin / 60)}
        color="sleep"
        width={width}
        height={112}
        sectionCount={4}
      />
      <ChartTitle
        title={t('sleepTraining.chart.wakings')}
        lastValue={t('sleepTraining.chart.wakingValue', { value: last.wakingCount })}
      />
      <NightBars
        values={slots.map(({ metrics }) => metrics && metrics.wakingCount)}
        color="textMuted"
        width={width}
        height={56}
        sectionCount={2}
      />
      <DateAxis dates={slots.map(({ date }) => date)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  dateAxis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -SPACING.xs,
    paddingLeft: Y_AXIS_WIDTH,
  },
  dayLabel: { flex: 1 },
});
