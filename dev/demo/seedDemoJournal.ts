import type { Database } from '../../src/database/database';
import { saveGoals } from '../../src/database/goalsRepository';
import { insertRecords } from '../../src/database/records';
import { activityDays } from '../../src/database/schema/activity';
import { injections, products } from '../../src/database/schema/doses';
import { meals, waterLogs } from '../../src/database/schema/food';
import { labMarkers, labPanels } from '../../src/database/schema/labs';
import { bodyMetrics, sleepLogs } from '../../src/database/schema/progress';
import { scheduleVersions } from '../../src/database/schema/schedules';
import { sideEffects } from '../../src/database/schema/sideEffects';
import { DEFAULT_GOALS } from '../../src/domain/goals/goals';
import { listDemoDays, type DemoDay, type DemoOptions } from './demoDay';
import { createDemoInjections, createDemoProducts } from './demoDoses';
import { createDemoMeals, createDemoWaterLogs } from './demoFood';
import { createDemoLabs } from './demoLabs';
import { createDemoSchedules } from './demoSchedules';
import {
  createDemoActivityDay,
  createDemoBodyMetrics,
  createDemoSideEffects,
  createDemoSleepLog,
} from './demoWellbeing';
import { createRandom } from './random';

const DEMO_GOALS = {
  kcal: 1800,
  proteinG: 130,
  carbsG: 180,
  fatG: 60,
  waterMl: 2500,
  weightTargetKg: 80,
};

/** Writes a believable journal of about 15 records a day. Equal options give equal records. */
export function seedDemoJournal(database: Database, options: DemoOptions): void {
  const { now, dayCount, seed = 1 } = options;
  saveGoals(database, dayCount === 0 ? DEFAULT_GOALS : DEMO_GOALS);
  if (dayCount === 0) return;

  const random = createRandom(seed);
  const days = listDemoDays(options);
  const loggedDays = days.filter(({ daysAgo }) => daysAgo < 7 || random.drawBoolean(0.93));
  const sleepMinutes = new Map<DemoDay, number>();

  function listPastRecords<Row extends { at: number }>(createRows: (day: DemoDay) => Row[]): Row[] {
    return loggedDays.flatMap(createRows).filter((row) => row.at <= now.at);
  }

  const nights = listPastRecords((day) => {
    const night = createDemoSleepLog(day, random);
    sleepMinutes.set(day, night.durationMin);
    return [night];
  });
  const labs = createDemoLabs(days, random);

  insertRecords(database, products, createDemoProducts(now));
  insertRecords(database, scheduleVersions, createDemoSchedules(options));
  insertRecords(database, injections, createDemoInjections(days, random));
  insertRecords(database, sleepLogs, nights);
  insertRecords(
    database,
    bodyMetrics,
    listPastRecords((day) => createDemoBodyMetrics(day, sleepMinutes.get(day) ?? 0, random)),
  );
  insertRecords(
    database,
    meals,
    listPastRecords((day) => createDemoMeals(day, random)),
  );
  insertRecords(
    database,
    waterLogs,
    listPastRecords((day) => createDemoWaterLogs(day, random)),
  );
  insertRecords(
    database,
    sideEffects,
    listPastRecords((day) => createDemoSideEffects(day, random)),
  );
  insertRecords(
    database,
    activityDays,
    days.map((day) => createDemoActivityDay(day, random)),
  );
  insertRecords(database, labPanels, labs.panels);
  insertRecords(database, labMarkers, labs.markers);
}
