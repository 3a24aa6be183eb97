import { useColorScheme } from 'react-native';
import { PALETTES } from '../constants/theme';
import { usePreferencesStore } from '../stores/preferencesStore';

/** Returns `{ scheme, colors }`. The scheme follows the system unless Settings overrides it. */
export function useTheme() {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const preference = usePreferencesStore((state) => state.theme);
  const scheme = preference === 'system' ? systemScheme : preference;
  return { scheme, colors: PALETTES[scheme] };
}
