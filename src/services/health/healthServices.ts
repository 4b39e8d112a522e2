import type { ActivityReadings } from '../../domain/activity/activityDays';
import type { DateRange } from '../../domain/time/localDate';

export type HealthAccess = 'granted' | 'denied' | 'unavailable';

/** Read-only access to the phone's health store. */
export interface HealthSource {
  /** What the user calls the store. */
  name: string;
  /** Tells the user where to allow access. */
  accessInstructions: string;
  /** How many days, today included, the store lets a new reader see. */
  historyDayCount: number;
  /** iOS hides a refusal: it gives `granted`, and then no readings. */
  requestAccess(): Promise<HealthAccess>;
  /** Days start at midnight in `timeZone`. Gives null when the app has no access. */
  readActivity(range: DateRange, timeZone: string): Promise<ActivityReadings | null>;
  openAccessSettings(): Promise<void>;
}

export interface HealthServices {
  healthSource: HealthSource;
}
