import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ICON_FONT_SOURCES } from './components/Icon';
import { ThemeProvider } from './components/ThemeProvider';
import { ServicesContext } from './hooks/useServices';
import { JournalNavigator } from './navigation/JournalNavigator';
import { LockGate } from './screens/lock/LockGate';
import { ErrorBoundary } from './screens/startup/ErrorBoundary';
import { FaultScreen } from './screens/startup/FaultScreen';
import type { Services } from './services/services';
import { openSession, type Session } from './services/startup/openSession';
import { SessionProvider } from './SessionProvider';
import { FONT_SOURCES } from './theme/typography';

export function App({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_SOURCES, ...ICON_FONT_SOURCES });
  const [session, setSession] = useState<Session | 'opening' | 'failed'>('opening');
  useEffect(() => {
    if (session === 'opening') openSession(services).then(setSession, () => setSession('failed'));
  }, [services, session]);

  const isReady = (areFontsLoaded || fontError !== null) && session !== 'opening';
  useEffect(() => {
    if (isReady) services.device.hideSplashScreen();
  }, [isReady, services]);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <ThemeProvider preference="system">
            <ErrorBoundary>
              {session === 'failed' ? (
                <FaultScreen onRetry={() => setSession('opening')} />
              ) : (
                <SessionProvider session={session}>
                  <LockGate>
                    <JournalNavigator />
                  </LockGate>
                </SessionProvider>
              )}
            </ErrorBoundary>
          </ThemeProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
