function interpolateSheetStyle({ current, layouts }) {
  const translateY = current.progress.interpolate({
    inputRange: [0, 1],
    outputRange: [layouts.screen.height, 0],
    extrapolate: 'clamp',
  });
  const opacity = current.progress.interpolate({
    inputRange: [0, 1],
    outputRange: [0, 0.5],
    extrapolate: 'clamp',
  });
  return { cardStyle: { transform: [{ translateY }] }, overlayStyle: { opacity } };
}

/** Stack options that slide a route up over the dimmed previous screen. */
export const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  cardOverlayEnabled: true,
  gestureEnabled: false,
  cardStyleInterpolator: interpolateSheetStyle,
};
