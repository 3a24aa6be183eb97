import { useIsFocused, useNavigationState, useRoute } from '@react-navigation/native';

/**
 * Returns whether the calling tab is the selected one, also behind a sheet. A hidden tab stays
 * mounted, so it renders no content: its store selectors would run at each tap on Home.
 */
export function useIsTabVisible() {
  const { key } = useRoute();
  // The navigation state updates one render after the focus.
  const isFocused = useIsFocused();
  const isSelected = useNavigationState(({ routes, index }) => routes[index].key === key);
  return isFocused || isSelected;
}
