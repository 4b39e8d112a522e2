import { formatWorkoutType, getRefreshRange, groupReadingsByDay } from './activityDays';

const TODAY = '2027-01-11';

function groupSteps(localDate) {
  const readings = { steps: [{ localDate, value: 120.4 }], activeKcal: [], workouts: [] };
  return groupReadingsByDay(readings, { from: TODAY, to: TODAY });
}

test('a total that the store lacks is null', () => {
  expect(groupSteps(TODAY)).toEqual([
    { localDate: TODAY, steps: 120, activeKcal: null, workouts: [] },
  ]);
});

test('a partial day before the range is dropped', () => {
  expect(groupSteps('2027-01-10')).toEqual([]);
});

test.each([
  ['2027-01-11', '2027-01-04'],
  ['2026-12-01', '2026-11-24'],
  ['2027-06-01', '2027-01-04'],
  ['2020-01-01', '2026-01-12'],
])('with a cache up to %s, a refresh starts on %s', (lastCachedDate, from) => {
  expect(getRefreshRange(lastCachedDate, TODAY)).toEqual({ from, to: TODAY });
});

test.each([
  ['tableTennis', 'Table tennis'],
  ['TABLE_TENNIS', 'Table tennis'],
  ['OTHER_WORKOUT', 'Workout'],
  [undefined, 'Workout'],
])('the workout type %s reads %s', (constantName, expected) => {
  expect(formatWorkoutType(constantName)).toBe(expected);
});
