import { convertDose, listConvertibleUnits, toDisplayQuantity } from './convertDose';

const VIAL = { form: 'vial', unit: 'mg', strength: 5, volumeMl: 2 };
const CAPSULES = { form: 'capsule', unit: 'mg', strength: 150, volumeMl: null };

test.each([
  [250, 'mcg', VIAL, 0.25],
  [1.1, 'mg', { ...VIAL, unit: 'mcg' }, 1100],
  [0.1, 'ml', VIAL, 0.25],
  [10, 'units', VIAL, 0.25],
  [10, 'units', { ...VIAL, unit: 'ml', volumeMl: null }, 0.1],
  [2, 'capsules', CAPSULES, 300],
])('%d %s converts', (dose, unit, product, expected) => {
  expect(convertDose({ dose, unit }, product)).toBe(expected);
});

test.each([
  ['IU', VIAL],
  ['mg', { ...VIAL, unit: 'IU' }],
  ['ml', { ...VIAL, volumeMl: null }],
  ['capsules', VIAL],
])('%s does not convert without a defined ratio', (unit, product) => {
  expect(convertDose({ dose: 4, unit }, product)).toBeNull();
});

test('syringe units are never taken for IU', () => {
  const product = { ...VIAL, unit: 'IU', volumeMl: null };
  expect(listConvertibleUnits(product)).toEqual(['IU']);
});

test('a repeating decimal rounds down, so that a vial covers its last dose', () => {
  expect(convertDose({ dose: 10, unit: 'units' }, { ...VIAL, volumeMl: 3 })).toBe(0.166666);
});

test('the stock of capsules is shown as a count', () => {
  expect(toDisplayQuantity(22_350, CAPSULES)).toEqual({ dose: 149, unit: 'capsules' });
});
