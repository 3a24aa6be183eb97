import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GROWTH_CHART_MONTHS, GROWTH_METRICS } from '../../constants/health';
import { SPACING } from '../../constants/theme';
import { describeGrowthChart, GROWTH_CHART_FORMATTERS } from '../../i18n/healthText';
import { getChartMonths, listMeasurements } from '../../utils/growth';
import { layOutGrowthChart } from '../../utils/growthChart';
import AppText from '../common/AppText';
import Card from '../common/Card';
import RadioChips from '../common/RadioChips';
import HealthChart from './HealthChart';
import MetricCard from './MetricCard';

const CHART_HEIGHT = 230;

/** The latest values and the growth chart of a child that has `entries`, oldest first. */
export default function GrowthOverview({ child, entries }) {
  const { t } = useTranslation();
  const [chosenMetric, setChosenMetric] = useState(null);
  const [chosenMonths, setChosenMonths] = useState(null);

  const cards = Object.keys(GROWTH_METRICS)
    .map((metric) => ({ metric, measurements: listMeasurements(entries, metric) }))
    .filter(({ metric, measurements }) => metric !== 'head' || measurements.length > 0);
  const selectedCard =
    cards.find(({ metric }) => metric === chosenMetric) ??
    cards.find(({ measurements }) => measurements.length > 0);
  const latestDate = (selectedCard.measurements.at(-1) ?? entries.at(-1)).date;
  const lastMonth = chosenMonths ?? getChartMonths(child.birthDate, latestDate);
  const chartOptions = { child, lastMonth, ...selectedCard };

  return (
    <>
      <View role="radiogroup" aria-label={t('health.growth.shownMetric')} style={styles.cards}>
        {cards.map((card) => (
          <MetricCard
            key={card.metric}
            {...card}
            latestEntryDate={entries.at(-1).date}
            isSelected={card === selectedCard}
            isCompact={cards.length > 2}
            onPress={() => setChosenMetric(card.metric)}
          />
        ))}
      </View>
      <Card style={styles.chartCard}>
        <RadioChips
          label={t('health.chartRange')}
          options={GROWTH_CHART_MONTHS.map((value) => ({
            value,
            label: t('health.growth.range', { years: value / 12 }),
          }))}
          value={lastMonth}
          onChange={setChosenMonths}
        />
        <HealthChart
          label={t('health.growth.chartLabel', {
            metric: t(`health.growth.metrics.${selectedCard.metric}`),
            years: lastMonth / 12,
          })}
          layOut={(width) =>
            layOutGrowthChart({
              ...chartOptions,
              ...GROWTH_CHART_FORMATTERS,
              width,
              height: CHART_HEIGHT,
            })
          }
        />
        <AppText size="caption" color="textMuted">
          {describeGrowthChart(child, [chartOptions])}
        </AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chartCard: { gap: SPACING.xs, paddingTop: SPACING.sm },
});
