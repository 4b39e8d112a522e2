import type { ScheduleVersion } from '../../src/domain/schedules/scheduleRule';
import { addDays, getTrailingRange, getWeekday } from '../../src/domain/time/localDate';
import type { DemoOptions } from './demoDay';
import { DAILY_VIAL, DOSE_CHANGE_DAYS_AGO, WEEKLY_PEN } from './demoDoses';

/** The schedules that the demo injections fulfil. Both are due today. */
export function createDemoSchedules({ now, dayCount }: DemoOptions): ScheduleVersion[] {
  const today = now.localDate;
  const startsOn = getTrailingRange(today, dayCount).from;
  const defaults = {
    startsOn,
    endsOn: null,
    cycle: null,
    isPaused: false,
    validFrom: startsOn,
    validTo: null,
  };
  return [
    {
      ...defaults,
      ...WEEKLY_PEN,
      dose: 2.5,
      unit: 'mg',
      recurrence: { kind: 'weekdays', weekdays: [getWeekday(today)] },
      doseChanges: [{ startsOn: addDays(today, -DOSE_CHANGE_DAYS_AGO), dose: 5 }],
    },
    {
      ...defaults,
      ...DAILY_VIAL,
      dose: 250,
      unit: 'mcg',
      recurrence: { kind: 'interval', intervalDays: 1 },
      doseChanges: [],
    },
  ];
}
