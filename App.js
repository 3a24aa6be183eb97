import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import DialogHost from './src/components/app/DialogHost';
import ErrorBoundary from './src/components/app/ErrorBoundary';
import ThemeProvider from './src/components/app/ThemeProvider';
import ToastHost from './src/components/app/ToastHost';
import { useAppLanguage } from './src/hooks/useAppLanguage';
import RootNavigator from './src/navigation/RootNavigator';
import { startApp } from './src/services/appStartup';

/** `services` holds the backend and the device adapters; see src/services/serviceRegistry.js. */
export default function App({ services }) {
  useAppLanguage();
  useEffect(() => startApp(services), [services]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <ErrorBoundary>
            <RootNavigator />
          </ErrorBoundary>
          <ToastHost />
          <DialogHost />
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
