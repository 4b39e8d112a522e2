import type { CoreServices } from './coreServices';
import type { ReminderServices } from './reminders/reminderServices';
import type { HealthServices } from './health/healthServices';
import type { PhotoServices } from './photos/photoServices';
import type { SecurityServices } from './security/securityServices';
import type { PremiumServices } from './premium/premiumServices';
import type { ReportServices } from './report/reportServices';

/** Everything that the app needs from outside. An entry point builds it and hands it to App. */
export type Services = CoreServices &
  ReminderServices &
  HealthServices &
  PhotoServices &
  SecurityServices &
  PremiumServices &
  ReportServices;
