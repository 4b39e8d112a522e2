import { DAILY, SCHEDULE } from '../../../test/support/scheduleFixtures';
import { createTestFormatter } from '../../../test/support/testLocale';
import { describeSchedule } from './describeSchedule';

test.each([
  [{ recurrence: { kind: 'weekdays', weekdays: [0, 1, 4] } }, 'Every Mon, Thu, Sun at 08:00'],
  [{ recurrence: { kind: 'weekdays', weekdays: [0, 1, 2, 3, 4, 5, 6] } }, 'Every day at 08:00'],
  [{ recurrence: DAILY }, 'Every day at 08:00'],
  [{ recurrence: { kind: 'interval', intervalDays: 5 } }, 'Every 5 days at 08:00'],
  [{ recurrence: { kind: 'interval', intervalDays: 3.5 } }, 'Every 3.5 days at 08:00 or 20:00'],
  [{ cycle: { onWeeks: 8, offWeeks: 4 } }, 'Every Mon at 08:00 · 8 weeks on, 4 off'],
  [{ endsOn: '2027-03-01' }, 'Every Mon at 08:00 · until 1 Mar 2027'],
])('%j is described as "%s"', (overrides, expected) => {
  expect(describeSchedule({ ...SCHEDULE, ...overrides }, createTestFormatter())).toBe(expected);
});
