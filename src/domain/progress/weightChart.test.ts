import { createTestFormatter } from '../../../test/support/testLocale';
import { createSeries } from '../../../test/support/trendsFixtures';
import { toDayNumber } from '../time/localDate';
import { createWeightChart } from './weightChart';

const SERIES = createSeries({ '2027-01-01': 90, '2027-01-02': 89, '2027-01-31': 88 });

function findLayer(layerType, overrides) {
  return createWeightChart({
    series: SERIES,
    range: { from: '2027-01-01', to: '2027-01-31' },
    formatter: createTestFormatter(),
    targetKg: null,
    doses: [],
    ...overrides,
  }).layers.find(({ type }) => type === layerType);
}

function createDose(localDate, dose, unit = 'mg', convertedDose = dose) {
  return { localDate, dose, unit, convertedDose };
}

test('days without an entry get no point', () => {
  expect(findLayer('points').points).toEqual(SERIES);
});

test("points are in the user's unit", () => {
  const formatter = createTestFormatter({ weightUnit: 'lb' });
  expect(findLayer('points', { formatter }).points[0].y).toBeCloseTo(198.4, 1);
});

test('the first average includes the days before the range', () => {
  const series = [...createSeries({ '2026-12-30': 92 }), ...SERIES];
  expect(findLayer('line', { series }).points[0]).toEqual({ x: SERIES[0].x, y: 91 });
});

test('a near target is drawn', () => {
  expect(findLayer('goal', { targetKg: 87 })).toMatchObject({ value: 87, label: 'Target 87' });
});

test('a distant target is not drawn', () => {
  expect(findLayer('goal', { targetKg: 60 })).toBeUndefined();
});

test('marks show the starting dose and each change', () => {
  const doses = [
    createDose('2026-12-28', 2.5),
    createDose('2027-01-04', 2.5),
    createDose('2027-01-11', 5),
  ];
  expect(findLayer('marks', { doses }).marks).toEqual([
    { x: toDayNumber('2027-01-01'), label: '2.5 mg' },
    { x: toDayNumber('2027-01-11'), label: '5 mg' },
  ]);
});

test('the same amount in another unit is no change', () => {
  const doses = [createDose('2027-01-04', 0.25), createDose('2027-01-11', 250, 'mcg', 0.25)];
  expect(findLayer('marks', { doses }).marks).toHaveLength(1);
});

test('a dose before the range gets no tick', () => {
  const doses = [createDose('2026-12-28', 2.5), createDose('2027-01-04', 2.5)];
  expect(findLayer('events', { doses }).positions).toEqual([toDayNumber('2027-01-04')]);
});
