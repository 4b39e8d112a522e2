import { createTestJournal } from '../../test/support/createTestJournal';
import { seedWaterLog } from '../../test/support/foodFixtures';
import { listDailyWater } from './waterRepository';

test('drinks add up by day within the range', async () => {
  const { database } = await createTestJournal();
  for (const localDate of ['2027-01-08', '2027-01-09', '2027-01-11', '2027-01-11']) {
    seedWaterLog(database, { localDate });
  }
  expect(listDailyWater(database, { from: '2027-01-09', to: '2027-01-11' })).toEqual([
    { localDate: '2027-01-09', ml: 500 },
    { localDate: '2027-01-11', ml: 1000 },
  ]);
});
