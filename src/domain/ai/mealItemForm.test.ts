import { createMealItemSchema } from './mealItemForm';

const FIELDS = { name: 'Rice', grams: '100', kcal: '', p: '', c: '', f: '' };
const schema = createMealItemSchema('.');

test('blank calories are calculated, and a blank macro is 0', () => {
  expect(schema.parse({ ...FIELDS, c: '28,5' })).toMatchObject({ kcal: 114, p: 0, c: 28.5, f: 0 });
});

test('typed calories of 0 are kept', () => {
  expect(schema.parse({ ...FIELDS, kcal: '0', c: '10' }).kcal).toBe(0);
});

test.each([
  ['kcal', {}],
  ['grams', { kcal: '1', grams: '0' }],
  ['grams', { kcal: '1', grams: '5001' }],
  ['name', { kcal: '1', name: ' ' }],
  ['p', { p: '2g' }],
])('%s is rejected for %j', (fieldName, overrides) => {
  const { error } = schema.safeParse({ ...FIELDS, ...overrides });
  expect(error.issues.map(({ path }) => path[0])).toEqual([fieldName]);
});
