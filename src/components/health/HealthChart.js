import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path, Text } from 'react-native-svg';
import { SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import {
  CHART_FONT_SIZE,
  getPathAttributes,
  MARKER_STROKE_WIDTH,
} from '../../utils/healthChartLayout';

/** The padding of the screen and of the card, on both sides. */
const HORIZONTAL_INSET = 2 * (SPACING.xl + SPACING.lg);

/** Draws the chart that `layOut(width)` returns (see healthChartLayout), as wide as a card. */
export default function HealthChart({ label, layOut }) {
  const { colors } = useTheme();
  const windowWidth = useWindowDimensions().width;
  const { width, height, paths, markers, labels } = layOut(
    Math.min(windowWidth, SIZES.maxContentWidth) - HORIZONTAL_INSET,
  );

  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={width} height={height}>
        {paths.map((path, index) => (
          <Path key={index} strokeLinejoin="round" {...getPathAttributes(path, colors)} />
        ))}
        {markers.map(({ x, y, radius, fill, stroke }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={radius}
            fill={colors[fill]}
            stroke={colors[stroke]}
            strokeWidth={MARKER_STROKE_WIDTH}
          />
        ))}
        {labels.map(({ x, y, anchor, text }, index) => (
          <Text
            key={index}
            x={x}
            y={y}
            textAnchor={anchor}
            fontFamily="System"
            fontSize={CHART_FONT_SIZE}
            fill={colors.textMuted}
          >
            {text}
          </Text>
        ))}
      </Svg>
    </View>
  );
}
