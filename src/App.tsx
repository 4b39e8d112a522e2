import { useFonts } from 'expo-font';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ICON_FONT_SOURCES } from './components/Icon';
import { ThemeProvider } from './components/ThemeProvider';
import { RestartAppContext } from './hooks/useRestartApp';
import { ServicesContext } from './hooks/useServices';
import { JournalNavigator } from './navigation/JournalNavigator';
import { LockGate } from './screens/lock/LockGate';
import { CoverScreen } from './screens/startup/CoverScreen';
import { ErrorBoundary } from './screens/startup/ErrorBoundary';
import { FaultRecovery } from './screens/startup/FaultRecovery';
import { RestartToast } from './screens/startup/RestartToast';
import { useStartup } from './screens/startup/useStartup';
import type { Services } from './services/services';
import { SessionProvider } from './SessionProvider';
import { FONT_SOURCES } from './theme/typography';

export function App({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_SOURCES, ...ICON_FONT_SOURCES });
  const { result, reason, isRestart, restartApp } = useStartup(services);

  const isReady = (areFontsLoaded || fontError !== null) && (result !== null || isRestart);
  useEffect(() => {
    if (isReady) services.device.hideSplashScreen();
  }, [isReady, services]);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <RestartAppContext value={restartApp}>
            <ThemeProvider preference="system">
              {result === null && <CoverScreen />}
              {result?.status === 'failed' && <FaultRecovery fault={result.fault} />}
              {result?.status === 'ready' && (
                <ErrorBoundary>
                  <SessionProvider session={result.session}>
                    <LockGate>
                      <JournalNavigator />
                      <RestartToast reason={reason} />
                    </LockGate>
                  </SessionProvider>
                </ErrorBoundary>
              )}
            </ThemeProvider>
          </RestartAppContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
