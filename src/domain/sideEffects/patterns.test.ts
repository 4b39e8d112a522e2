import fc from 'fast-check';
import { MS_PER_HOUR } from '../time/localDate';
import { countByDaysSinceDose, countFollowedDoses, countSymptomsWithoutDose } from './patterns';

function toInstants(hours) {
  return hours.map((hour) => hour * MS_PER_HOUR);
}

/** Gives each bin as `followed/doses`. */
function listDayRatios(doseHours, symptomHours, nowHour) {
  return countByDaysSinceDose(
    toInstants(doseHours),
    toInstants(symptomHours),
    nowHour * MS_PER_HOUR,
  )
    .map(({ followedCount, doseCount }) => `${followedCount}/${doseCount}`)
    .join(' ');
}

const instantsArbitrary = fc
  .array(fc.nat(1000), { maxLength: 20 })
  .map((hours) => toInstants(hours.sort((first, second) => first - second)));

test.each([
  [-1, 0],
  [0, 1],
  [48, 1],
  [48.1, 0],
])('a symptom %d hours after a dose gives a count of %d', (hour, expected) => {
  expect(countFollowedDoses([0], toInstants([hour])).followedCount).toBe(expected);
});

test('two symptoms after one dose count once', () => {
  expect(countFollowedDoses(toInstants([0, 168]), toInstants([5, 30]))).toEqual({
    followedCount: 1,
    doseCount: 2,
  });
});

test('a symptom outside every window has no dose', () => {
  expect(countSymptomsWithoutDose(toInstants([10]), toInstants([5, 20, 100]))).toBe(2);
});

test('the count of followed doses equals that of a linear search', () => {
  fc.assert(
    fc.property(instantsArbitrary, instantsArbitrary, (doses, symptoms) => {
      const expected = doses.filter((dose) =>
        symptoms.some((at) => at >= dose && at - dose <= 48 * MS_PER_HOUR),
      );
      expect(countFollowedDoses(doses, symptoms).followedCount).toBe(expected.length);
    }),
    { seed: 1 },
  );
});

test('a day that has not begun is not in the denominator', () => {
  expect(listDayRatios([0, 168], [30, 198], 200)).toBe('0/2 2/2 0/1 0/1 0/1 0/1 0/1');
});

test('a daily dose has only day 0', () => {
  expect(listDayRatios([0, 24, 48], [30], 60)).toBe('1/3');
});

test('symptoms after a week share the last bin', () => {
  expect(listDayRatios([0], [500], 600)).toBe('0/1 0/1 0/1 0/1 0/1 0/1 0/1 1/1');
});

test('a symptom falls in exactly one bin, unless it precedes every dose', () => {
  fc.assert(
    fc.property(instantsArbitrary, fc.nat(1000), (doses, hour) => {
      const at = hour * MS_PER_HOUR;
      const bins = countByDaysSinceDose(doses, [at], 1000 * MS_PER_HOUR);
      const total = bins.reduce((sum, bin) => sum + bin.followedCount, 0);
      expect(total).toBe(doses.some((dose) => dose <= at) ? 1 : 0);
    }),
    { seed: 1 },
  );
});
