import type { ActivityReadings } from '../../src/domain/activity/activityDays';
import type { DateRange } from '../../src/domain/time/localDate';
import type { HealthSource } from '../../src/services/health/healthServices';
import { conditionsStore, simulateCall } from './conditions';

/** A health store that holds what `getReadings` returns, and reports a refusal as Android does. */
export function createFakeHealthSource(
  getReadings: (range: DateRange) => ActivityReadings,
  openSettings: () => void,
): HealthSource {
  const isDenied = (): boolean => conditionsStore.getState().isPermissionDenied;
  return {
    name: 'Sample Health',
    accessInstructions:
      'In Sample Health, allow Ampoule to read steps, active energy and workouts.',
    historyDayCount: 30,
    async requestAccess() {
      await simulateCall('requestAccess');
      return isDenied() ? 'denied' : 'granted';
    },
    async readActivity(range) {
      await simulateCall('readActivity');
      return isDenied() ? null : getReadings(range);
    },
    openAccessSettings: async () => openSettings(),
  };
}
