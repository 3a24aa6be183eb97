import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 380;
const MAX_REGULAR_FONT_SCALE = 1.3;

/** Returns `{ isLargeText, isNarrow }`. Large text also makes a screen narrow. */
export function useTextLayout() {
  const { width, fontScale } = useWindowDimensions();
  return {
    isLargeText: fontScale > MAX_REGULAR_FONT_SCALE,
    isNarrow: width / fontScale < MIN_REGULAR_WIDTH,
  };
}
