import { createTestJournal } from '../../test/support/createTestJournal';
import { meals } from '../../src/database/schema/food';
import { createTimestamp } from '../../src/domain/time/timestamp';
import { seedDemoJournal } from './seedDemoJournal';

const timeZone = 'Europe/Berlin';
const now = createTimestamp('2027-01-11', '10:00', timeZone);

async function listDemoMeals() {
  const journal = await createTestJournal();
  journal.write((database) => seedDemoJournal(database, { now, timeZone, dayCount: 30 }));
  return journal.database.select().from(meals).all();
}

test('equal options give equal records', async () => {
  expect(await listDemoMeals()).toEqual(await listDemoMeals());
});

test('the journal holds no record from the future', async () => {
  const times = (await listDemoMeals()).map((meal) => meal.at);
  expect(Math.max(...times)).toBeLessThanOrEqual(now.at);
});
