import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DosesRoutes } from '../screens/doses/routes';
import type { SchedulesRoutes } from '../screens/schedules/routes';
import type { FoodRoutes } from '../screens/food/routes';
import type { SideEffectsRoutes } from '../screens/sideEffects/routes';
import type { TrendsRoutes } from '../screens/trends/routes';
import type { PhotosRoutes } from '../screens/photos/routes';
import type { LabsRoutes } from '../screens/labs/routes';
import type { SecurityRoutes } from '../screens/security/routes';
import type { CsvRoutes } from '../screens/csv/routes';
import type { PremiumRoutes } from '../screens/premium/routes';
import type { AiRoutes } from '../screens/ai/routes';
import type { InsightsRoutes } from '../screens/insights/routes';
import type { ReportRoutes } from '../screens/report/routes';

export type TabRoutes = {
  Doses: undefined;
  Food: undefined;
  Home: undefined;
  Trends: undefined;
  More: undefined;
};

export type AreaRoutes = DosesRoutes &
  SchedulesRoutes &
  FoodRoutes &
  SideEffectsRoutes &
  TrendsRoutes &
  PhotosRoutes &
  LabsRoutes &
  SecurityRoutes &
  CsvRoutes &
  PremiumRoutes &
  AiRoutes &
  InsightsRoutes &
  ReportRoutes;

export type RootRoutes = AreaRoutes & {
  Welcome: undefined;
  Preferences: undefined;
  FirstGoals: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Settings: undefined;
  Goals: undefined;
  HomeCards: undefined;
};

export type RouteProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation by declaration merging
    interface RootParamList extends RootRoutes {}
  }
}
