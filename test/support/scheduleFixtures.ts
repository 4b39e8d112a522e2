import type { Database } from '../../src/database/database';
import { saveSchedule, type Schedule } from '../../src/database/schedulesRepository';
import { VIAL } from './doseFixtures';

/** Schedules 2.5 mg of `VIAL` daily at 09:00, from the test clock's day on, with `overrides`. */
export function seedSchedule(database: Database, overrides: Partial<Schedule> = {}): Schedule {
  const schedule: Schedule = {
    scheduleId: 'schedule',
    productId: VIAL.id,
    dose: 2.5,
    unit: 'mg',
    recurrence: { kind: 'interval', intervalDays: 1 },
    time: '09:00',
    startsOn: '2027-01-11',
    endsOn: null,
    cycle: null,
    doseChanges: [],
    isPaused: false,
    ...overrides,
  };
  saveSchedule(database, schedule, schedule.startsOn);
  return schedule;
}
