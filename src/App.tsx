import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useMemo, type ReactNode } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppLock } from './components/access';
import { ErrorBoundary, ToastHost } from './components/common';
import { useAppServices } from './hooks/useAppServices';
import { FeaturesContext } from './hooks/useFeatures';
import { FEATURES } from './navigation/features';
import { LockNavigator, RootNavigator } from './navigation/RootNavigator';
import { persistOptions, queryClient } from './services/api';
import { DeviceContext, type DeviceAdapters } from './services/device';
import { createNavigationTheme, createPaperTheme, useTheme } from './theme';

/** A navigation state with its own sheets. The app lock has one apart from the app's. */
function NavigationRoot({ children }: { children: ReactNode }) {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(colors, isDark), [colors, isDark]);
  return (
    <NavigationContainer theme={navigationTheme}>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </NavigationContainer>
  );
}

function AppContent() {
  const isReady = useAppServices();
  if (!isReady) {
    return null;
  }
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <AppLock
        lockedContent={
          <NavigationRoot>
            <LockNavigator />
          </NavigationRoot>
        }
      >
        <NavigationRoot>
          <RootNavigator />
        </NavigationRoot>
      </AppLock>
      <ToastHost />
    </PersistQueryClientProvider>
  );
}

export function App({ deviceAdapters }: { deviceAdapters: DeviceAdapters }) {
  const { colors, isDark } = useTheme();
  const paperTheme = useMemo(() => createPaperTheme(colors, isDark), [colors, isDark]);
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.background }]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider>
        <DeviceContext value={deviceAdapters}>
          <FeaturesContext value={FEATURES}>
            <PaperProvider theme={paperTheme}>
              <ErrorBoundary>
                <AppContent />
              </ErrorBoundary>
            </PaperProvider>
          </FeaturesContext>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
