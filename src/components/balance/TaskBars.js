import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { FONT_SIZES, SPACING } from '../../constants/theme';
import { useParentLookup } from '../../hooks/useFamily';
import { formatNumber } from '../../i18n/formatters';
import AppText from '../common/AppText';

const BAR_THICKNESS = 8;
const MAX_LABEL_SCALE = 1.4;
const LABEL_WIDTH = 40;
/** A bar of 0 minutes keeps this length, so that its color identifies the parent. */
const MIN_BAR_LENGTH = 3;
/** Where a horizontal chart starts its first bar on every platform, after the axis labels' space. */
const CHART_ORIGIN = { x: 65, y: 43 };

/** One horizontal bar for each of `shares`. A bar of `maxMinutes` fills `width` with its label. */
export default function TaskBars({ shares, maxMinutes, width, fontScale }) {
  const getParent = useParentLookup();
  const labelScale = Math.min(fontScale, MAX_LABEL_SCALE);
  const rowHeight = Math.round((FONT_SIZES.caption + SPACING.xs) * labelScale);
  const height = rowHeight * shares.length;
  const maxBarLength = width - LABEL_WIDTH * labelScale;
  const getBarLength = (minutes) => Math.max(MIN_BAR_LENGTH, (maxBarLength * minutes) / maxMinutes);
  const spacing = rowHeight - BAR_THICKNESS;

  return (
    <View testID="task-bars" style={{ width, height }}>
      <View style={styles.chart}>
        <BarChart
          horizontal
          shiftX={-CHART_ORIGIN.x}
          shiftY={spacing / 2 - CHART_ORIGIN.y}
          data={shares.map(({ uid, minutes }) => ({
            value: getBarLength(minutes),
            frontColor: getParent(uid).color,
          }))}
          width={maxBarLength}
          height={height}
          maxValue={maxBarLength}
          barWidth={BAR_THICKNESS}
          barBorderRadius={BAR_THICKNESS / 2}
          spacing={spacing}
          initialSpacing={0}
          endSpacing={0}
          yAxisLabelWidth={0}
          yAxisThickness={0}
          xAxisThickness={0}
          yAxisExtraHeight={0}
          hideAxesAndRules
          disablePress
          disableScroll
        />
      </View>
      {shares.map(({ uid, minutes }) => (
        <AppText
          key={uid}
          size="caption"
          color="textMuted"
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          numberOfLines={1}
          isTabular
          style={{ height: rowHeight, marginLeft: getBarLength(minutes) + SPACING.xs }}
        >
          {formatNumber(minutes)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { position: 'absolute', pointerEvents: 'none' },
});
