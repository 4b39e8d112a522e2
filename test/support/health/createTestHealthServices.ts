import { createFakeHealthSource } from '../../../dev/standIns/fakeHealthSource';
import type { ActivityReadings } from '../../../src/domain/activity/activityDays';
import type { HealthServices } from '../../../src/services/health/healthServices';
import type { TestCoreServices } from '../createTestCoreServices';

interface TestHealthServices extends HealthServices {
  /** What the health store holds. A test changes it in place. */
  healthReadings: ActivityReadings;
}

export function createTestHealthServices(core: TestCoreServices): TestHealthServices {
  const healthReadings: ActivityReadings = { steps: [], activeKcal: [], workouts: [] };
  return {
    healthReadings,
    healthSource: createFakeHealthSource(() => healthReadings, core.device.openSystemSettings),
  };
}
