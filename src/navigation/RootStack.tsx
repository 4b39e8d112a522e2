import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSyncExternalStore, type ComponentType, type ReactElement } from 'react';
import { hasGoals } from '../database/goalsRepository';
import { useJournal } from '../hooks/useJournal';
import { FirstGoalsScreen } from '../screens/onboarding/FirstGoalsScreen';
import { PreferencesScreen } from '../screens/onboarding/PreferencesScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { JOURNAL_SCREENS } from './journalScreens';
import type { RootRoutes } from './routes';

const Stack = createNativeStackNavigator<RootRoutes>();

const ONBOARDING_SCREENS = {
  Welcome: WelcomeScreen,
  Preferences: PreferencesScreen,
  FirstGoals: FirstGoalsScreen,
  Restore: JOURNAL_SCREENS.Restore,
  Privacy: JOURNAL_SCREENS.Privacy,
};

export function RootStack(): ReactElement {
  const journal = useJournal();
  const isOnboarded = useSyncExternalStore(journal.subscribe, () => hasGoals(journal.database));
  const screens = Object.entries(isOnboarded ? JOURNAL_SCREENS : ONBOARDING_SCREENS);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {screens.map(([name, component]) => (
        <Stack.Screen
          key={name}
          name={name as keyof RootRoutes}
          component={component as ComponentType}
        />
      ))}
    </Stack.Navigator>
  );
}
