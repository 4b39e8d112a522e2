import fc from 'fast-check';
import { VIAL } from '../../../test/support/doseFixtures';
import { createTestFormatter } from '../../../test/support/testLocale';
import { PRODUCT_FORMS } from './doseUnits';
import { createProductFormSchema, getProductFormValues } from './productForm';

const formatter = createTestFormatter();
const schema = createProductFormSchema(formatter);
const parseForm = (overrides) =>
  schema.safeParse({ ...getProductFormValues(formatter, VIAL), ...overrides });

test('a number of containers is stored as an amount', () => {
  const { data } = parseForm({
    strength: '2.4',
    quantityMode: 'containers',
    quantityOnHand: '3',
    reorderAt: '0.5',
  });
  expect(data).toMatchObject({ quantityOnHand: 7.2, reorderAt: 1.2 });
});

test('a half-life in days is stored in hours', () => {
  expect(parseForm({ halfLifeHours: '5', halfLifeUnit: 'days' }).data.halfLifeHours).toBe(120);
});

test('a blank threshold is null, and a typed 0 is 0', () => {
  expect(['', '0'].map((reorderAt) => parseForm({ reorderAt }).data.reorderAt)).toEqual([null, 0]);
});

test.each([
  [{ name: '  ' }, 'name', 'Enter a name.'],
  [{ name: 'x'.repeat(61) }, 'name', 'Keep the name to 60 characters.'],
  [{ quantityOnHand: '-1' }, 'quantityOnHand', 'Enter 0 or more.'],
  [{ quantityOnHand: '' }, 'quantityOnHand', 'Enter how much you have, or 0.'],
  [{ strength: '0' }, 'strength', 'Enter more than 0.'],
  [{ strength: '', quantityMode: 'containers' }, 'strength', 'Enter the amount in one vial.'],
  [{ strength: '', volumeMl: '2' }, 'strength', 'Enter the amount in one vial.'],
  [{ useWithinDays: '1.5' }, 'useWithinDays', 'Enter a whole number of days, up to ten years.'],
  [{ halfLifeHours: '400', halfLifeUnit: 'days' }, 'halfLifeHours', 'Enter up to one year.'],
  [
    { quantityMode: 'containers', quantityOnHand: '99999999' },
    'quantityOnHand',
    'That number is too large.',
  ],
])('%j is refused at its field', (overrides, field, message) => {
  expect(parseForm(overrides).error.issues[0]).toMatchObject({ path: [field], message });
});

test('saving an untouched form changes no stored value', () => {
  const amount = fc.integer({ min: 1000, max: 999_999_999 }).map((millionths) => millionths / 1e6);
  const overrides = fc.record({
    form: fc.constantFrom(...PRODUCT_FORMS),
    strength: fc.option(amount),
    quantityOnHand: amount,
    reorderAt: fc.option(amount),
    halfLifeHours: fc.option(fc.oneof(amount, fc.constant(120))),
  });
  const property = fc.property(overrides, (fields) => {
    const values = getProductFormValues(formatter, { ...VIAL, ...fields });
    expect(schema.parse(values)).toMatchObject(fields);
  });
  fc.assert(property, { seed: 1 });
});
