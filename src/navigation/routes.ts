import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SiteCode } from '../domain/doses/sites';
import type { StockAdjustment } from '../domain/doses/stockStatus';
import type { Pose } from '../domain/photos/progressPhoto';
import type { MetricKind } from '../domain/progress/bodyMetric';

/** The range with which a history opens. */
type RangeParams = { dayCount?: number };

export type TabRoutes = {
  Doses: undefined;
  Food: undefined;
  Home: undefined;
  Trends: undefined;
  More: undefined;
};

export type JournalRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Settings: undefined;
  Goals: undefined;
  HomeCards: undefined;

  Inventory: undefined;
  Product: { productId: string };
  ProductForm: { productId?: string };
  StockForm: { productId: string; adjustment: StockAdjustment };
  DoseForm: {
    injectionId?: string;
    productId?: string;
    siteCode?: SiteCode;
    scheduleId?: string;
    scheduledFor?: string;
  };
  SiteSettings: undefined;

  Schedules: undefined;
  ScheduleForm: { scheduleId?: string; productId?: string };
  RecentOccurrences: undefined;

  MealForm: { mealId?: string; localDate?: string; name?: string };
  RepeatMeal: { localDate?: string };
  WaterForm: { waterLogId?: string; localDate?: string };
  QuickWater: undefined;

  SideEffects: undefined;
  SideEffectForm: { sideEffectId?: string };
  SideEffectPatterns: undefined;

  MetricHistory: RangeParams & { kind: MetricKind };
  MetricForm: { kind: MetricKind; metricId?: string };
  Sleep: RangeParams | undefined;
  SleepForm: { sleepLogId?: string };
  Activity: RangeParams | undefined;
  HealthSettings: undefined;

  Photos: undefined;
  PhotoForm: { photoId?: string };
  /** `pose` limits the photos that the viewer steps through. */
  PhotoViewer: { photoId: string; pose: Pose | null };
  PhotoCompare: { photoIds: [string, string] };
  PhotoChooser: { keptPhotoId: string; pose: Pose | null };

  Bloodwork: undefined;
  LabMarker: { nameKey: string };
  LabPanel: { panelId: string };
  LabPanelForm: { panelId?: string };

  Insights: undefined;
  InsightDetail: { insightId: string };

  Report: undefined;

  Paywall: undefined;
  Account: undefined;

  MealScanner: { localDate?: string };
  Assistant: undefined;
  /** `isNew` sends the thread's first question on arrival. */
  Conversation: { threadId: string; isNew?: boolean };

  BackupAndImport: undefined;
  CreateBackup: undefined;
  Restore: undefined;
  Privacy: undefined;

  CsvImport: undefined;
  CsvExport: undefined;
};

export type RootRoutes = JournalRoutes & {
  Welcome: undefined;
  Preferences: undefined;
  FirstGoals: undefined;
};

export type RouteProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation by declaration merging
    interface RootParamList extends RootRoutes {}
  }
}
