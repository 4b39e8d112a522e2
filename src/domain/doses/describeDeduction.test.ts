import { createTestFormatter } from '../../../test/support/testLocale';
import { describeEquivalent } from './describeDeduction';

const VIAL = { form: 'vial', unit: 'mg', strength: 5, volumeMl: 2 };

test.each([
  ['syringe units as an amount', VIAL, 'units', 'That is 0.25 mg.'],
  ['an amount as syringe units', VIAL, 'mcg', 'That is 10 units on a U-100 syringe.'],
  [
    'a rounded result as approximate',
    { ...VIAL, strength: 15 },
    'mg',
    'That is about 3.3 units on a U-100 syringe.',
  ],
  ['nothing without a volume', { ...VIAL, volumeMl: null }, 'mg', null],
  ['nothing for a pen, which has its own dial', { ...VIAL, form: 'pen' }, 'mg', null],
])('restates %s', (_description, product, typedUnit, expected) => {
  expect(describeEquivalent(createTestFormatter(), product, typedUnit, 0.25)).toBe(expected);
});
