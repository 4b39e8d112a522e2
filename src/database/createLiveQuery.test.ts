import { createTestJournal } from '../../test/support/createTestJournal';
import { seedMeal, seedWaterLog } from '../../test/support/foodFixtures';
import { createLiveQuery } from './createLiveQuery';
import { waterLogs } from './schema/food';

const listWaterLogs = (database) => database.select().from(waterLogs).all();

let journal;
beforeEach(async () => {
  journal = await createTestJournal();
});

test('a write to the queried table updates the result', () => {
  const getResult = createLiveQuery(journal, listWaterLogs, () => true);
  journal.write(seedWaterLog);
  expect(getResult()).toHaveLength(1);
});

test('a write to another table keeps the identity of the result', () => {
  const getResult = createLiveQuery(journal, listWaterLogs, () => true);
  const initialResult = getResult();
  journal.write(seedMeal);
  expect(getResult()).toBe(initialResult);
});

test('a change inside a Set updates the result', () => {
  const listAmounts = (database) => new Set(listWaterLogs(database).map(({ ml }) => ml));
  const getResult = createLiveQuery(journal, listAmounts, () => true);
  journal.write(seedWaterLog);
  expect(getResult()).toEqual(new Set([500]));
});

test('the query runs once for each revision', () => {
  const query = jest.fn(listWaterLogs);
  const getResult = createLiveQuery(journal, query, () => true);
  journal.write(seedWaterLog);
  getResult();
  getResult();
  expect(query).toHaveBeenCalledTimes(2);
});

test('the refresh is deferred until canRefresh returns true', () => {
  const canRefresh = jest.fn().mockReturnValueOnce(false).mockReturnValue(true);
  const getResult = createLiveQuery(journal, listWaterLogs, canRefresh);
  journal.write(seedWaterLog);
  expect([getResult().length, getResult().length]).toEqual([0, 1]);
});
