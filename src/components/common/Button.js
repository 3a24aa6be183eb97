import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** Each variant's theme keys and shape. */
const VARIANTS = {
  primary: { text: 'onPrimary', background: 'primary', shape: 'block' },
  secondary: { text: 'text', border: 'border', shape: 'block' },
  danger: { text: 'danger', border: 'border', shape: 'block' },
  apple: { text: 'onAppleButton', background: 'appleButton', shape: 'block' },
  pill: { text: 'primary', background: 'primaryTint', border: 'primary', shape: 'pill' },
  quietPill: { text: 'textMuted', border: 'border', shape: 'pill' },
  link: { text: 'primary', shape: 'link' },
};

/** `color` overrides the variant's text color. */
export default function Button({
  label,
  icon,
  variant = 'primary',
  color = VARIANTS[variant].text,
  isLoading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { background, border, shape } = VARIANTS[variant];
  const isBlock = shape === 'block';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        styles[shape],
        { backgroundColor: colors[background] },
        border && { borderColor: colors[border], borderWidth: isBlock ? 1.5 : 1 },
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={colors[color]} />}
      {!isLoading && icon && <Icon name={icon} size={isBlock ? 20 : 18} color={color} />}
      <AppText
        size={shape === 'pill' || shape === 'link' ? 'small' : 'body'}
        weight="semibold"
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  block: {
    minHeight: SIZES.control,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  pill: { paddingHorizontal: SPACING.md + 2, borderRadius: RADII.pill },
  link: { paddingHorizontal: SPACING.xs },
  label: { flexShrink: 1 },
});
