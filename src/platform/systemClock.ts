import { getCalendars } from 'expo-localization';
import type { Clock } from '../services/coreServices';

export const systemClock: Clock = {
  getTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
