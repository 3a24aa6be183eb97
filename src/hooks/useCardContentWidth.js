import { useWindowDimensions } from 'react-native';
import { CONTENT_STYLE, SPACING } from '../constants/theme';

/** Returns the width inside a Card that spans a screen's body, for charts that need a number. */
export function useCardContentWidth() {
  const screenWidth = Math.min(useWindowDimensions().width, CONTENT_STYLE.maxWidth);
  return screenWidth - 2 * (CONTENT_STYLE.paddingHorizontal + SPACING.lg);
}
