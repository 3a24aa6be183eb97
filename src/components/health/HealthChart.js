import { View } from 'react-native';
import Svg, { Circle, Path, Text } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import {
  CHART_FONT_SIZE,
  getPathAttributes,
  MARKER_STROKE_WIDTH,
} from '../../utils/healthChartLayout';
import { useCardContentWidth } from '../../hooks/useCardContentWidth';

/** Draws the chart that `layOut(width)` returns (see healthChartLayout), as wide as a card. */
export default function HealthChart({ label, layOut }) {
  const { colors } = useTheme();
  const { width, height, paths, markers, labels } = layOut(useCardContentWidth());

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
