import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSyncExternalStore, type ComponentType, type ReactElement } from 'react';
import { hasGoals } from '../database/goalsRepository';
import { useJournal } from '../hooks/useJournal';
import { HomeCardsScreen } from '../screens/home/HomeCardsScreen';
import { FirstGoalsScreen } from '../screens/onboarding/FirstGoalsScreen';
import { PreferencesScreen } from '../screens/onboarding/PreferencesScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { GoalsScreen } from '../screens/settings/GoalsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { FEATURE_AREAS } from './featureAreas';
import type { RootRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootRoutes>();
const AREA_SCREENS = FEATURE_AREAS.flatMap((area) => Object.entries(area.screens ?? {}));

export function RootStack(): ReactElement {
  const journal = useJournal();
  const isOnboarded = useSyncExternalStore(journal.subscribe, () => hasGoals(journal.database));
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isOnboarded ? (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Goals" component={GoalsScreen} />
          <Stack.Screen name="HomeCards" component={HomeCardsScreen} />
        </Stack.Group>
      ) : (
        <Stack.Group>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="Preferences" component={PreferencesScreen} />
          <Stack.Screen name="FirstGoals" component={FirstGoalsScreen} />
        </Stack.Group>
      )}
      {AREA_SCREENS.map(([name, component]) => (
        <Stack.Screen
          key={name}
          name={name as keyof RootRoutes}
          component={component as ComponentType}
        />
      ))}
    </Stack.Navigator>
  );
}
