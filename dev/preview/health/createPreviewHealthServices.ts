import type { ActivityReadings } from '../../../src/domain/activity/activityDays';
import { listDates, toDayNumber, type DateRange } from '../../../src/domain/time/localDate';
import type { CoreServices } from '../../../src/services/coreServices';
import type { HealthServices } from '../../../src/services/health/healthServices';
import { createDemoActivityDay } from '../../demo/demoWellbeing';
import { createRandom } from '../../demo/random';
import { createFakeHealthSource } from '../../standIns/fakeHealthSource';

/** Each date seeds its own values, so that a second sync reads the same ones. */
function createSampleReadings(range: DateRange): ActivityReadings {
  const days = listDates(range).map((localDate) =>
    createDemoActivityDay({ localDate }, createRandom(toDayNumber(localDate))),
  );
  return {
    steps: days.flatMap(({ localDate, steps }) => (steps ? { localDate, value: steps } : [])),
    activeKcal: days.flatMap(({ localDate, activeKcal }) =>
      activeKcal ? { localDate, value: activeKcal } : [],
    ),
    workouts: days.flatMap(({ localDate, workouts }) =>
      workouts.map((workout) => ({ ...workout, localDate })),
    ),
  };
}

export async function createPreviewHealthServices(core: CoreServices): Promise<HealthServices> {
  return {
    healthSource: createFakeHealthSource(createSampleReadings, core.device.openSystemSettings),
  };
}
