import type { ComponentType } from 'react';
import { AssistantScreen } from '../screens/ai/assistant/AssistantScreen';
import { ConversationScreen } from '../screens/ai/assistant/ConversationScreen';
import { MealScannerScreen } from '../screens/ai/scanner/MealScannerScreen';
import { CsvExportScreen } from '../screens/csv/CsvExportScreen';
import { CsvImportScreen } from '../screens/csv/CsvImportScreen';
import { DoseFormScreen } from '../screens/doses/doseForm/DoseFormScreen';
import { InventoryScreen } from '../screens/doses/inventory/InventoryScreen';
import { ProductFormScreen } from '../screens/doses/inventory/ProductFormScreen';
import { ProductScreen } from '../screens/doses/inventory/ProductScreen';
import { StockFormScreen } from '../screens/doses/inventory/StockFormScreen';
import { SiteSettingsScreen } from '../screens/doses/SiteSettingsScreen';
import { MealFormScreen } from '../screens/food/meals/MealFormScreen';
import { RepeatMealScreen } from '../screens/food/meals/RepeatMealScreen';
import { QuickWaterScreen } from '../screens/food/water/QuickWaterScreen';
import { WaterFormScreen } from '../screens/food/water/WaterFormScreen';
import { HomeCardsScreen } from '../screens/home/HomeCardsScreen';
import { InsightDetailScreen } from '../screens/insights/InsightDetailScreen';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { BloodworkScreen } from '../screens/labs/BloodworkScreen';
import { LabMarkerScreen } from '../screens/labs/LabMarkerScreen';
import { LabPanelFormScreen } from '../screens/labs/LabPanelFormScreen';
import { LabPanelScreen } from '../screens/labs/LabPanelScreen';
import { PhotoChooserScreen } from '../screens/photos/PhotoChooserScreen';
import { PhotoCompareScreen } from '../screens/photos/PhotoCompareScreen';
import { PhotoFormScreen } from '../screens/photos/PhotoFormScreen';
import { PhotosScreen } from '../screens/photos/PhotosScreen';
import { PhotoViewerScreen } from '../screens/photos/PhotoViewerScreen';
import { AccountScreen } from '../screens/premium/account/AccountScreen';
import { PaywallScreen } from '../screens/premium/paywall/PaywallScreen';
import { ReportScreen } from '../screens/report/ReportScreen';
import { ScheduleFormScreen } from '../screens/schedules/form/ScheduleFormScreen';
import { RecentOccurrencesScreen } from '../screens/schedules/list/RecentOccurrencesScreen';
import { SchedulesScreen } from '../screens/schedules/list/SchedulesScreen';
import { BackupAndImportScreen } from '../screens/security/BackupAndImportScreen';
import { CreateBackupScreen } from '../screens/security/CreateBackupScreen';
import { PrivacyScreen } from '../screens/security/PrivacyScreen';
import { RestoreScreen } from '../screens/security/restore/RestoreScreen';
import { GoalsScreen } from '../screens/settings/GoalsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { PatternsScreen } from '../screens/sideEffects/patterns/PatternsScreen';
import { SideEffectFormScreen } from '../screens/sideEffects/SideEffectFormScreen';
import { SideEffectsScreen } from '../screens/sideEffects/SideEffectsScreen';
import { ActivityScreen } from '../screens/trends/activity/ActivityScreen';
import { HealthSettingsScreen } from '../screens/trends/activity/HealthSettingsScreen';
import { MetricFormScreen } from '../screens/trends/metrics/MetricFormScreen';
import { MetricHistoryScreen } from '../screens/trends/metrics/MetricHistoryScreen';
import { SleepFormScreen } from '../screens/trends/sleep/SleepFormScreen';
import { SleepScreen } from '../screens/trends/sleep/SleepScreen';
import type { JournalRoutes, RouteProps } from './routes';
import { Tabs } from './Tabs';

/** The stack's screens after onboarding. The first is the initial route. */
export const JOURNAL_SCREENS: { [Name in keyof JournalRoutes]: ComponentType<RouteProps<Name>> } = {
  Tabs,
  Settings: SettingsScreen,
  Goals: GoalsScreen,
  HomeCards: HomeCardsScreen,

  Inventory: InventoryScreen,
  Product: ProductScreen,
  ProductForm: ProductFormScreen,
  StockForm: StockFormScreen,
  DoseForm: DoseFormScreen,
  SiteSettings: SiteSettingsScreen,

  Schedules: SchedulesScreen,
  ScheduleForm: ScheduleFormScreen,
  RecentOccurrences: RecentOccurrencesScreen,

  MealForm: MealFormScreen,
  RepeatMeal: RepeatMealScreen,
  WaterForm: WaterFormScreen,
  QuickWater: QuickWaterScreen,

  SideEffects: SideEffectsScreen,
  SideEffectForm: SideEffectFormScreen,
  SideEffectPatterns: PatternsScreen,

  MetricHistory: MetricHistoryScreen,
  MetricForm: MetricFormScreen,
  Sleep: SleepScreen,
  SleepForm: SleepFormScreen,
  Activity: ActivityScreen,
  HealthSettings: HealthSettingsScreen,

  Photos: PhotosScreen,
  PhotoForm: PhotoFormScreen,
  PhotoViewer: PhotoViewerScreen,
  PhotoCompare: PhotoCompareScreen,
  PhotoChooser: PhotoChooserScreen,

  Bloodwork: BloodworkScreen,
  LabMarker: LabMarkerScreen,
  LabPanel: LabPanelScreen,
  LabPanelForm: LabPanelFormScreen,

  Insights: InsightsScreen,
  InsightDetail: InsightDetailScreen,

  Report: ReportScreen,

  Paywall: PaywallScreen,
  Account: AccountScreen,

  MealScanner: MealScannerScreen,
  Assistant: AssistantScreen,
  Conversation: ConversationScreen,

  BackupAndImport: BackupAndImportScreen,
  CreateBackup: CreateBackupScreen,
  Restore: RestoreScreen,
  Privacy: PrivacyScreen,

  CsvImport: CsvImportScreen,
  CsvExport: CsvExportScreen,
};
