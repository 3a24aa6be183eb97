import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { PaperProvider, useTheme as usePaperTheme } from 'react-native-paper';
import { useTheme } from '../../hooks/useTheme';

/** Gives the app's colors to the status bar and to react-native-paper's controls. */
export default function ThemeProvider({ children }) {
  const { scheme, colors } = useTheme();
  const overrides = useMemo(() => {
    const { primary, onPrimary, surface, backdrop, border } = colors;
    return {
      dark: scheme === 'dark',
      colors: { primary, onPrimary, surface, backdrop, surfaceVariant: border },
    };
  }, [scheme, colors]);
  // Importing a named theme, such as MD3DarkTheme, would put the whole library in the bundle.
  const paperTheme = usePaperTheme(overrides);

  return (
    <PaperProvider theme={paperTheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
