import type { Database } from '../../src/database/database';
import { saveSchedule, type Schedule } from '../../src/database/schedulesRepository';
import { splitLocalDateTime } from '../../src/domain/schedules/localDateTime';
import type { Recurrence } from '../../src/domain/schedules/scheduleRule';
import { createTimestamp, type Timestamp } from '../../src/domain/time/timestamp';
import { seedInjection, VIAL } from './doseFixtures';
import { TEST_TIME_ZONE } from './testClock';

export const DAILY: Recurrence = { kind: 'interval', intervalDays: 1 };
export const MONDAYS: Recurrence = { kind: 'weekdays', weekdays: [1] };

/** 2.5 mg of `VIAL` each Monday at 08:00, from the test clock's day. */
export const SCHEDULE: Schedule = {
  scheduleId: 'schedule',
  productId: VIAL.id,
  isPaused: false,
  dose: 2.5,
  unit: 'mg',
  recurrence: MONDAYS,
  time: '08:00',
  startsOn: '2027-01-11',
  endsOn: null,
  cycle: null,
  doseChanges: [],
};

/** Saves `SCHEDULE` with `overrides`, as if on its start date. */
export function seedSchedule(database: Database, overrides: Partial<Schedule> = {}): Schedule {
  const schedule = { ...SCHEDULE, ...overrides };
  saveSchedule(database, schedule, schedule.startsOn);
  return schedule;
}

/** Logs the occurrence of `SCHEDULE` at `scheduledFor` on time, and returns the injection's id. */
export function seedTakenOccurrence(database: Database, scheduledFor: string): string {
  const link = { scheduleId: SCHEDULE.scheduleId, scheduledFor };
  return seedInjection(database, { ...splitLocalDateTime(scheduledFor), ...link }).id;
}

export function parseTimestamp(localDateTime: string, timeZone = TEST_TIME_ZONE): Timestamp {
  const { localDate, localTime } = splitLocalDateTime(localDateTime);
  return createTimestamp(localDate, localTime, timeZone);
}
