import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { FEATURE_AREAS } from './featureAreas';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const TAB_NAMES = ['Doses', 'Food', 'Home', 'Trends', 'More'] as const;
const TAB_SCREENS: Partial<Record<keyof TabRoutes, ComponentType>> = Object.assign(
  { Home: HomeScreen, More: MoreScreen },
  ...FEATURE_AREAS.map((area) => area.tabs),
);

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      initialRouteName="Home"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TAB_NAMES.map((name) => {
        const component = TAB_SCREENS[name];
        return component && <Tab.Screen key={name} name={name} component={component} />;
      })}
    </Tab.Navigator>
  );
}
