import { createTestFormatter } from '../../../test/support/testLocale';
import { createDrinkField } from './drinkField';

test.each(['1', '3000'])('%s ml is accepted', (text) => {
  expect(createDrinkField(createTestFormatter(), 250).schema.parse(text)).toBe(Number(text));
});

test.each([
  ['ml', '', 'Enter an amount.'],
  ['ml', '0', 'Enter between 1 and 3,000 ml.'],
  ['ml', '3001', 'Enter between 1 and 3,000 ml.'],
  ['oz', '102', 'Enter between 0.1 and 101.4 oz.'],
])('in %s, %j is rejected', (volumeUnit, text, message) => {
  const { schema } = createDrinkField(createTestFormatter({ volumeUnit }), 250);
  expect(schema.safeParse(text).error.issues[0].message).toBe(message);
});
