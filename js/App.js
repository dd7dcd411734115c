import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {ConfirmProvider, ErrorBoundary, SnackbarProvider} from './components';
import {RootNavigator} from './navigation/RootNavigator';
import {ServicesContext} from './services/ServicesContext';
import {SessionProvider} from './sync';
import {ThemeProvider} from './theme/ThemeProvider';

/** `services` holds the phone's capabilities; docs/architecture.md lists them. */
export function App({services}) {
  const [queryClient] = useState(() => new QueryClient());
  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext.Provider value={services}>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>
            <ErrorBoundary onError={error => services.crashReporter.recordError(error)}>
              <SessionProvider>
                <ConfirmProvider>
                  <SnackbarProvider>
                    <RootNavigator />
                  </SnackbarProvider>
                </ConfirmProvider>
              </SessionProvider>
            </ErrorBoundary>
          </ThemeProvider>
        </QueryClientProvider>
      </ServicesContext.Provider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
