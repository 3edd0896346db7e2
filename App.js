import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import ErrorBoundary from './components/ErrorBoundary';
import RootNavigator from './screens/navigation/RootNavigator';
import { queryClient } from './services/queryClient';
import { startApp } from './services/startup';
import { colors, paperTheme } from './styles/theme';

/** `adapters` are the device capabilities, and `apiUrl` is the address of the server. */
export default function App({ adapters, apiUrl }) {
  const [isReady, setIsReady] = useState(false);

  useEffect(
    () => startApp({ adapters, apiUrl, onReady: () => setIsReady(true) }),
    [adapters, apiUrl],
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ThemeProvider theme={paperTheme}>
          <QueryClientProvider client={queryClient}>
            <StatusBar style="light" />
            <ErrorBoundary>{isReady && <RootNavigator />}</ErrorBoundary>
          </QueryClientProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
