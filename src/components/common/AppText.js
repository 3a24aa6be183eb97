import { Text } from 'react-native';
import { FONT_SIZES, FONT_WEIGHTS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

const TABULAR_STYLE = { fontVariant: ['tabular-nums'] };

/** Themed text. `size`, `weight` and `color` are keys of the theme's tokens. */
export default function AppText({
  size = 'body',
  weight = 'regular',
  color = 'text',
  isCentered = false,
  isTabular = false,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const fontSize = FONT_SIZES[size];
  const isHeadline = fontSize >= FONT_SIZES.heading;

  return (
    <Text
      maxFontSizeMultiplier={isHeadline ? 1.5 : 2}
      style={[
        {
          fontSize,
          lineHeight: Math.round(fontSize * (isHeadline ? 1.2 : 1.36)),
          fontWeight: FONT_WEIGHTS[weight],
          color: colors[color],
        },
        isCentered && { textAlign: 'center' },
        isTabular && TABULAR_STYLE,
        style,
      ]}
      {...textProps}
    />
  );
}
