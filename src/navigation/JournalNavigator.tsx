import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { OverlayHost } from '../components/overlays/OverlayHost';
import { ToastHost } from '../components/overlays/ToastHost';
import { PhotoLaunchTasks } from '../screens/photos/PhotoLaunchTasks';
import { PremiumProvider } from '../screens/premium/PremiumProvider';
import { ReminderProvider } from '../screens/schedules/reminders/ReminderProvider';
import { HealthProvider } from '../screens/trends/activity/HealthProvider';
import { useTheme } from '../theme/useTheme';
import { RootStack } from './RootStack';

/** Every screen, sheet, dialog and toast that shows the journal. */
export function JournalNavigator(): ReactElement {
  const { colors, colorScheme } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, colorScheme]);
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <ReminderProvider>
        <HealthProvider>
          <PhotoLaunchTasks>
            <PremiumProvider>
              <OverlayHost>
                <RootStack />
              </OverlayHost>
            </PremiumProvider>
          </PhotoLaunchTasks>
        </HealthProvider>
      </ReminderProvider>

      <ToastHost />
    </NavigationContainer>
  );
}
