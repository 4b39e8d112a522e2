import { createSeries } from '../../../test/support/trendsFixtures';
import { computeWeightChange, findNearestWeight } from './nearestWeight';

const WEIGHTS = createSeries({ '2027-01-01': 90, '2027-01-07': 89 });

test('a later weight wins when it is nearer', () => {
  expect(findNearestWeight(WEIGHTS, '2027-01-05')).toEqual({
    localDate: '2027-01-07',
    weightKg: 89,
  });
});

test('the earlier of two equally near weights wins', () => {
  expect(findNearestWeight(WEIGHTS, '2027-01-04').weightKg).toBe(90);
});

test('two photos that share one weight have no change', () => {
  const weight = findNearestWeight(WEIGHTS, '2027-01-02');
  expect(computeWeightChange(weight, weight)).toBeNull();
});

test('a photo without a weight has no change', () => {
  expect(computeWeightChange(null, findNearestWeight(WEIGHTS, '2027-01-02'))).toBeNull();
});
