import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { CARE_METRICS } from '../../constants/careMetrics';
import { SPACING } from '../../constants/theme';
import { useCardContentWidth } from '../../hooks/useCardContentWidth';
import { useTheme } from '../../hooks/useTheme';
import { joinList } from '../../i18n/formatters';
import { formatCareTotal } from '../../i18n/historyText';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconCircle from '../common/IconCircle';

const CHART_HEIGHT = 72;
const BAR_WIDTH = 20;

function LabelRow({ texts, ...textProps }) {
  return (
    <View style={styles.labels}>
      {texts.map((text, index) => (
        <AppText
          key={index}
          size="caption"
          isCentered
          isTabular
          maxFontSizeMultiplier={1.3}
          style={styles.label}
          {...textProps}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

/** A bar chart of `metric`. `bars` are `{ label, spokenLabel, value }`; a value can be null. */
export default function TrendCard({ metric, average, bars }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const chartWidth = useCardContentWidth();
  const { icon, tone } = CARE_METRICS[metric];
  const spacing = chartWidth / bars.length - BAR_WIDTH;
  const title = t(`patterns.trends.${metric}`);
  const spokenBars = bars
    .filter(({ value }) => value)
    .map(({ spokenLabel, value }) => `${spokenLabel} ${formatCareTotal(metric, value)}`);

  return (
    <Card>
      <View style={styles.header}>
        <IconCircle icon={icon} tone={tone} />
        <View style={styles.titles}>
          <AppText role="heading" weight="bold">
            {title}
          </AppText>
          {average !== null && (
            <AppText size="small" color="textMuted">
              {t('patterns.average', { value: formatCareTotal(metric, average) })}
            </AppText>
          )}
        </View>
      </View>
      <View accessible role="img" aria-label={`${title}: ${joinList(spokenBars)}`}>
        <LabelRow
          weight="semibold"
          texts={bars.map(({ value }) => (value ? formatCareTotal(metric, value, 'compact') : '–'))}
        />
        <View style={{ paddingLeft: spacing / 2 }}>
          <BarChart
            data={bars.map(({ value }) => ({ value: value ?? 0 }))}
            maxValue={Math.max(...bars.map(({ value }) => value ?? 0))}
            width={chartWidth - spacing}
            height={CHART_HEIGHT}
            barWidth={BAR_WIDTH}
            spacing={spacing}
            initialSpacing={0}
            endSpacing={0}
            barBorderTopLeftRadius={6}
            barBorderTopRightRadius={6}
            frontColor={colors[tone]}
            xAxisColor={colors.border}
            xAxisLabelsHeight={0}
            yAxisThickness={0}
            yAxisLabelWidth={0}
            hideYAxisText
            hideRules
            disablePress
            disableScroll
          />
        </View>
        <LabelRow color="textMuted" texts={bars.map(({ label }) => label)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
  labels: { flexDirection: 'row' },
  label: { flex: 1 },
});
