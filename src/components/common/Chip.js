import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** `role` is 'button', or 'radio' or 'checkbox' for a choice. The touch area exceeds the outline. */
export default function Chip({
  label,
  icon,
  trailingIcon,
  tone = 'primary',
  isSelected = false,
  role = 'button',
  ...touchableProps
}) {
  const { colors } = useTheme();
  const color = isSelected ? tone : 'textMuted';
  const colorStyle = isSelected
    ? { borderColor: colors[tone], backgroundColor: colors[`${tone}Tint`] }
    : { borderColor: colors.border };

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      isRepeatable
      style={styles.touchArea}
      {...touchableProps}
    >
      <View style={[styles.outline, colorStyle]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText size="small" weight="semibold" color={color} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: { minHeight: SIZES.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  outline: {
    minHeight: 36,
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
