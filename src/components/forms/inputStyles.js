import { RADII, SIZES, SPACING } from '../../constants/theme';

/** Returns the outline shared by text inputs and date buttons. */
export function getInputFrameStyle(colors, { isActive, hasError }) {
  const restingColor = isActive ? colors.primary : colors.border;
  return {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1.5,
    borderColor: hasError ? colors.danger : restingColor,
  };
}
