import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';
import { useTheme } from '../../hooks/useTheme';

/** Gives the app's colors to the status bar and to react-native-paper's controls. */
export default function ThemeProvider({ children }) {
  const { scheme, colors } = useTheme();
  const paperTheme = useMemo(() => {
    const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
    const { primary, onPrimary, surface, backdrop, border } = colors;
    return {
      ...base,
      colors: { ...base.colors, primary, onPrimary, surface, backdrop, surfaceVariant: border },
    };
  }, [scheme, colors]);

  return (
    <PaperProvider theme={paperTheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
