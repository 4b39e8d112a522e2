import fc from 'fast-check';
import { createTestFormatter } from '../../../test/support/testLocale';
import { createWeightField } from './measurementSchemas';

const poundFormatter = createTestFormatter({ weightUnit: 'lb' });

test('a weight typed in pounds is stored in kilograms', () => {
  expect(createWeightField(poundFormatter, null).schema.parse('233')).toBeCloseTo(105.687, 3);
});

test('the range message is in the user’s unit', () => {
  const { error } = createWeightField(poundFormatter, null).schema.safeParse('20');
  expect(error.issues[0].message).toBe('Enter between 44.1 and 881.8 lb.');
});

test.each(['44.1', '881.8'])('the limit %s that the message names is accepted', (text) => {
  expect(createWeightField(poundFormatter, null).schema.safeParse(text).success).toBe(true);
});

test('untouched text gives back the stored value', () => {
  fc.assert(
    fc.property(fc.double({ min: 20, max: 400, noNaN: true }), (storedKg) => {
      const { schema, initialText } = createWeightField(poundFormatter, storedKg);
      expect(schema.parse(initialText)).toBe(storedKg);
    }),
    { seed: 1 },
  );
});
