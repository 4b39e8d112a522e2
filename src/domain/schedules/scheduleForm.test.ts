import { VIAL } from '../../../test/support/doseFixtures';
import { SCHEDULE } from '../../../test/support/scheduleFixtures';
import { createTestFormatter } from '../../../test/support/testLocale';
import {
  appendTime,
  createScheduleSchema,
  getEditedScheduleValues,
  getNewScheduleValues,
} from './scheduleForm';

const TODAY = '2027-01-11';
const formatter = createTestFormatter();
const schema = createScheduleSchema([VIAL], TODAY, formatter);
const parseValues = (overrides) =>
  schema.safeParse({ ...getNewScheduleValues(VIAL, TODAY), dose: '2.5', ...overrides });
const listErrorPaths = (overrides) =>
  parseValues(overrides).error?.issues.map(({ path }) => path.join('.'));
const createChanges = (...dates) => dates.map((startsOn) => ({ startsOn, dose: '5' }));

test('a new schedule proposes no dose', () => {
  expect(getNewScheduleValues(VIAL, TODAY).dose).toBe('');
});

test('an interval accepts a decimal comma', () => {
  expect(
    parseValues({ recurrenceKind: 'interval', intervalDays: '3,5' }).data[0].recurrence,
  ).toEqual({
    kind: 'interval',
    intervalDays: 3.5,
  });
});

test.each(['', '0', '0.5', '2.25', '366', 'x'])('the interval "%s" is rejected', (intervalDays) => {
  expect(listErrorPaths({ recurrenceKind: 'interval', intervalDays })).toEqual(['intervalDays']);
});

test.each([
  [{ productId: null }, 'productId'],
  [{ dose: '0' }, 'dose'],
  [{ unit: 'IU' }, 'unit'],
  [{ weekdays: [] }, 'weekdays'],
  [{ times: ['08:00', '08:00'] }, 'times'],
  [{ endsOn: '2027-01-10' }, 'endsOn'],
  [{ hasCycle: true, onWeeks: '1.5', offWeeks: '2' }, 'onWeeks'],
  [{ doseChanges: createChanges(null) }, 'doseChanges.0.startsOn'],
  [{ doseChanges: createChanges(TODAY) }, 'doseChanges.0.startsOn'],
  [{ startsOn: '2027-03-01', doseChanges: createChanges('2027-02-01') }, 'doseChanges.0.startsOn'],
  [{ doseChanges: createChanges('2027-02-01', '2027-02-01') }, 'doseChanges.1.startsOn'],
])('%j is rejected at %s', (overrides, path) => {
  expect(listErrorPaths(overrides)).toEqual([path]);
});

test('an added time differs from the others', () => {
  expect(appendTime(['21:00'])).toEqual(['21:00', '15:00']);
});

test('hidden fields are not validated', () => {
  expect(parseValues({ intervalDays: 'x', onWeeks: 'x' }).success).toBe(true);
});

test('an untouched form gives back its rule', () => {
  const { scheduleId, isPaused, ...rule } = {
    ...SCHEDULE,
    cycle: { onWeeks: 8, offWeeks: 4 },
    doseChanges: [{ startsOn: '2027-02-01', dose: 0.125 }],
  };
  expect(schema.parse(getEditedScheduleValues(rule, TODAY, formatter))).toEqual([rule]);
});

test('a past dose change becomes the edited dose', () => {
  const schedule = { ...SCHEDULE, doseChanges: [{ startsOn: '2027-02-01', dose: 5 }] };
  expect(getEditedScheduleValues(schedule, '2027-02-10', formatter)).toMatchObject({
    dose: '5',
    doseChanges: [],
  });
});
