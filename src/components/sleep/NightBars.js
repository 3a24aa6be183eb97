import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { FONT_SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

export const Y_AXIS_WIDTH = 28;

const BAR_WIDTH_RATIO = 0.62;
const MAX_BAR_RADIUS = 5;

/** One bar for each of `values` in `width` points. A null leaves a gap, and a zero shows a mark. */
export default function NightBars({ values, color, width, height, sectionCount }) {
  const { colors } = useTheme();
  const plotWidth = width - Y_AXIS_WIDTH;
  const slotWidth = plotWidth / values.length;
  const barWidth = slotWidth * BAR_WIDTH_RATIO;
  const barRadius = Math.min(MAX_BAR_RADIUS, barWidth / 2);
  const stepValue = Math.max(1, Math.ceil(Math.max(...values) / sectionCount));
  const maxValue = stepValue * sectionCount;
  const zeroMarkValue = (2 / height) * maxValue;

  return (
    <View style={styles.chart}>
      <BarChart
        data={values.map((value) => ({
          value: value === null ? 0 : Math.max(value, zeroMarkValue),
        }))}
        width={plotWidth}
        height={height}
        barWidth={barWidth}
        spacing={slotWidth - barWidth}
        initialSpacing={(slotWidth - barWidth) / 2}
        endSpacing={0}
        barBorderTopLeftRadius={barRadius}
        barBorderTopRightRadius={barRadius}
        frontColor={colors[color]}
        maxValue={maxValue}
        noOfSections={sectionCount}
        rulesType="solid"
        rulesColor={colors.border}
        xAxisColor={colors.border}
        xAxisLabelsHeight={0}
        yAxisThickness={0}
        yAxisLabelWidth={Y_AXIS_WIDTH}
        yAxisTextStyle={{ color: colors.textMuted, fontSize: FONT_SIZES.caption }}
        formatYLabel={(label) => String(Math.round(Number(label)))}
        disableScroll
        disablePress
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginVertical: SPACING.xs },
});
