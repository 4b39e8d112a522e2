import { createTestJournal } from '../../test/support/createTestJournal';
import { seedWaterLog } from '../../test/support/foodFixtures';
import { createSeries } from '../../test/support/trendsFixtures';
import { getWaterSeries } from './waterRepository';

test('drinks add up by day within the range', async () => {
  const { database } = await createTestJournal();
  for (const localDate of ['2027-01-08', '2027-01-09', '2027-01-11', '2027-01-11']) {
    seedWaterLog(database, { localDate });
  }
  expect(getWaterSeries(database, { from: '2027-01-09', to: '2027-01-11' })).toEqual(
    createSeries({ '2027-01-09': 500, '2027-01-11': 1000 }),
  );
});
