import { createScannedMealSchema, suggestMealName } from './scannedMeal';

const RICE = { name: 'Rice', grams: 200, kcal: 260, p: 5, c: 56, f: 1 };
const TOFU = { name: 'Tofu', grams: 100, kcal: 140, p: 15, c: 2, f: 8 };
const TIMESTAMP = { at: 1000, localDate: '2027-01-11', localTime: '10:00' };
const FIELDS = { name: '', timestamp: TIMESTAMP, portion: 1, items: [RICE, TOFU] };
const schema = createScannedMealSchema(() => TIMESTAMP.at);

test('the portion scales the totals and the stored items alike', () => {
  expect(schema.parse({ ...FIELDS, portion: 0.5 })).toMatchObject({
    kcal: 200,
    proteinG: 10,
    items: [{ grams: 100 }, { grams: 50 }],
  });
});

test('a blank name becomes the names of the first items', () => {
  expect(schema.parse(FIELDS).name).toBe('Rice and Tofu');
});

test('the suggested name falls back to one item when two are too long', () => {
  const item = { ...RICE, name: 'a'.repeat(80) };
  expect(suggestMealName([item, item])).toBe(item.name);
});

test.each([
  ['no items', { items: [] }, 'items'],
  ['totals above the meal limit', { items: [{ ...RICE, kcal: 6000 }], portion: 2 }, 'items'],
  ['a future time', { timestamp: { ...TIMESTAMP, at: 1001 } }, 'timestamp'],
])('a meal with %s is rejected', (_name, overrides, fieldName) => {
  expect(schema.safeParse({ ...FIELDS, ...overrides }).error.issues[0].path).toEqual([fieldName]);
});
