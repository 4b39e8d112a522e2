import fc from 'fast-check';
import { createTestFormatter } from '../../../test/support/testLocale';
import { createTimestamp } from '../time/timestamp';
import { createMealFormSchema, toNutrientTexts } from './mealForm';

const NOW = createTimestamp('2027-01-11', '10:00', 'Europe/Berlin');
const formatter = createTestFormatter();
const schema = createMealFormSchema(formatter, () => NOW.at);

function parseForm(overrides) {
  const values = {
    name: 'Bowl',
    kcal: '',
    proteinG: '30',
    carbsG: '40',
    fatG: '10',
    timestamp: NOW,
  };
  return schema.safeParse({ ...values, ...overrides });
}

test('blank calories are calculated', () => {
  expect(parseForm({}).data.kcal).toBe(370);
});

test('typed calories of 0 are kept', () => {
  expect(parseForm({ kcal: '0' }).data.kcal).toBe(0);
});

test('a blank macro is stored as null', () => {
  expect(parseForm({ fatG: ' ' }).data.fatG).toBeNull();
});

test('a decimal comma is accepted', () => {
  expect(parseForm({ fatG: '0,25' }).data.fatG).toBe(0.25);
});

test.each([
  ['name', { name: '  ' }, 'Give this meal a name.'],
  ['name', { name: 'a'.repeat(121) }, 'Use at most 120 characters.'],
  ['kcal', { proteinG: '', carbsG: '', fatG: '' }, 'Enter the calories, or at least one macro.'],
  ['kcal', { kcal: '1,250' }, 'That can be read two ways. Type 1250 or 1.250.'],
  ['kcal', { fatG: '2000' }, 'Enter between 0 and 10000 kcal.'],
  ['proteinG', { proteinG: '-1' }, 'Enter between 0 and 2000 g.'],
  ['carbsG', { carbsG: '1e3' }, 'Enter a number, such as 2.5.'],
  ['timestamp', { timestamp: { ...NOW, at: NOW.at + 1 } }, 'This time is in the future.'],
])('%s is rejected for %j', (field, overrides, message) => {
  expect(parseForm(overrides).error.issues).toMatchObject([{ path: [field], message }]);
});

test('an untouched form gives back the stored nutrients', () => {
  const amount = fc.integer({ min: 0, max: 50_000 }).map((hundredths) => hundredths / 100);
  const macro = fc.option(amount);
  fc.assert(
    fc.property(
      fc.record({ kcal: amount, proteinG: macro, carbsG: macro, fatG: macro }),
      (stored) => {
        expect(parseForm(toNutrientTexts(formatter, stored)).data).toMatchObject({ ...stored });
      },
    ),
    { seed: 1 },
  );
});
