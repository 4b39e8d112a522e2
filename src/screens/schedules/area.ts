import type { FeatureArea } from '../../navigation/featureArea';
import { ScheduleFormScreen } from './form/ScheduleFormScreen';
import { RecentOccurrencesScreen } from './list/RecentOccurrencesScreen';
import { SchedulesScreen } from './list/SchedulesScreen';
import { NextDoseCard } from './nextDose/NextDoseCard';
import { ReminderProvider } from './reminders/ReminderProvider';
import { ReminderSettingsCard } from './reminders/ReminderSettingsCard';

export const schedulesArea: FeatureArea = {
  screens: {
    Schedules: SchedulesScreen,
    ScheduleForm: ScheduleFormScreen,
    RecentOccurrences: RecentOccurrencesScreen,
  },
  homeCards: { nextDose: NextDoseCard },
  settingsSections: [ReminderSettingsCard],
  Provider: ReminderProvider,
};
