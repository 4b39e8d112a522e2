import type { FeatureArea } from '../../navigation/featureArea';
import { ActivityScreen } from './activity/ActivityScreen';
import { HealthProvider } from './activity/HealthProvider';
import { HealthSettingsCard } from './activity/HealthSettingsCard';
import { HealthSettingsScreen } from './activity/HealthSettingsScreen';
import { StepsHomeCard } from './activity/StepsHomeCard';
import { MetricFormScreen } from './metrics/MetricFormScreen';
import { MetricHistoryScreen } from './metrics/MetricHistoryScreen';
import { EnergyHomeCard, MoodHomeCard } from './metrics/RatingHomeCard';
import { WeightHomeCard } from './metrics/WeightHomeCard';
import { SleepFormScreen } from './sleep/SleepFormScreen';
import { SleepHomeCard } from './sleep/SleepHomeCard';
import { SleepScreen } from './sleep/SleepScreen';
import { TrendsScreen } from './TrendsScreen';

export const trendsArea: FeatureArea = {
  tabs: { Trends: TrendsScreen },
  screens: {
    MetricHistory: MetricHistoryScreen,
    MetricForm: MetricFormScreen,
    Sleep: SleepScreen,
    SleepForm: SleepFormScreen,
    Activity: ActivityScreen,
    HealthSettings: HealthSettingsScreen,
  },
  homeCards: {
    weight: WeightHomeCard,
    mood: MoodHomeCard,
    energy: EnergyHomeCard,
    sleep: SleepHomeCard,
    steps: StepsHomeCard,
  },
  settingsSections: [HealthSettingsCard],
  Provider: HealthProvider,
};
