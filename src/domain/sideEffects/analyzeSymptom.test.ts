import { createTimestamp } from '../time/timestamp';
import { analyzeSymptom } from './analyzeSymptom';

const PEN = { id: 'pen', name: 'Pen', form: 'pen', unit: 'mg', strength: 10, volumeMl: null };
const VIAL = { ...PEN, id: 'vial', name: 'Vial' };

function createDose(localDate, overrides = {}) {
  const timestamp = createTimestamp(localDate, '09:00', 'UTC');
  return { ...timestamp, productId: 'pen', dose: 5, unit: 'mg', convertedDose: 5, ...overrides };
}

function analyzeJanuary(doses, symptomDates) {
  return analyzeSymptom({
    entries: symptomDates.map((localDate) => createTimestamp(localDate, '12:00', 'UTC')),
    doses,
    products: [VIAL, PEN],
    firstDate: '2027-01-01',
    now: Date.parse('2027-01-31'),
  });
}

test('the product with the highest share comes first', () => {
  const doses = [createDose('2027-01-04'), createDose('2027-01-20', { productId: 'vial' })];
  const { products } = analyzeJanuary(doses, ['2027-01-05']);
  expect(products.map(({ product }) => product.id)).toEqual(['pen', 'vial']);
});

test('a dose before the period precedes a symptom but is in no denominator', () => {
  expect(analyzeJanuary([createDose('2026-12-31')], ['2027-01-01'])).toEqual({
    products: [],
    withoutDoseCount: 0,
  });
});

test('equal amounts in different units are one dose size', () => {
  const doses = [
    createDose('2027-01-04'),
    createDose('2027-01-11', { dose: 250, unit: 'mcg', convertedDose: 0.25 }),
    createDose('2027-01-18', { dose: 0.25, convertedDose: 0.25 }),
  ];
  expect(analyzeJanuary(doses, ['2027-01-12']).products[0].byDoseSize).toEqual([
    { size: { dose: 0.25, unit: 'mg' }, followedCount: 1, doseCount: 2 },
    { size: { dose: 5, unit: 'mg' }, followedCount: 0, doseCount: 1 },
  ]);
});

test('a dose that cannot be converted keeps its own unit', () => {
  const doses = [
    createDose('2027-01-04'),
    createDose('2027-01-11', { unit: 'IU', convertedDose: null }),
  ];
  const sizes = analyzeJanuary(doses, []).products[0].byDoseSize.map(({ size }) => size.unit);
  expect(sizes).toEqual(['mg', 'IU']);
});
