import { createTestJournal } from '../../test/support/createTestJournal';
import { seedInjection, seedProduct } from '../../test/support/doseFixtures';
import { seedMetrics } from '../../test/support/trendsFixtures';
import { createTimestamp } from '../domain/time/timestamp';
import { saveActivityDays } from './activityRepository';
import { analyzeJournal } from './insightsRepository';
import { saveWaterLog } from './waterRepository';

const TODAY = '2027-01-11';
const getNoon = (localDate) => createTimestamp(localDate, '12:00', 'UTC');
let database;

beforeEach(async () => {
  ({ database } = await createTestJournal());
});

/** The values of 8, 9, 10 and 11 January. */
function getLastValues(kind) {
  const { series } = analyzeJournal(database, TODAY);
  return series.find((candidate) => candidate.kind === kind).values.slice(-4);
}

test('a day without an entry is missing', () => {
  seedMetrics(database, 'mood', { '2027-01-09': 4, [TODAY]: 2 });
  expect(getLastValues('mood')).toEqual([null, 4, null, 2]);
});

test('today’s partial total is left out', () => {
  saveWaterLog(database, { id: 'a', ml: 500, ...getNoon('2027-01-10') });
  saveWaterLog(database, { id: 'b', ml: 250, ...getNoon(TODAY) });
  expect(getLastValues('water')).toEqual([null, null, 500, null]);
});

test('the symptom count is 0 only on a day when the journal was in use', () => {
  seedMetrics(database, 'mood', { '2027-01-09': 4 });
  expect(getLastValues('symptomCount')).toEqual([null, 0, null, null]);
});

test('steps alone do not put the journal in use', () => {
  saveActivityDays(database, [{ localDate: '2027-01-09', steps: 10, activeKcal: 1, workouts: [] }]);
  expect(getLastValues('symptomCount')).toEqual([null, null, null, null]);
});

test('a weight change needs a weight on the day before', () => {
  seedMetrics(database, 'weight', { '2027-01-08': 90, '2027-01-09': 89.5, [TODAY]: 89 });
  expect(getLastValues('weightChange')).toEqual([null, -0.5, null, null]);
});

test('doses are totalled in the product’s unit', () => {
  const productId = seedProduct(database).id;
  seedInjection(database, { id: 'a', productId, dose: 1, unit: 'mg', ...getNoon('2027-01-09') });
  seedInjection(database, { id: 'b', productId, dose: 250, unit: 'mcg', ...getNoon('2027-01-09') });
  expect(getLastValues('dose')).toEqual([null, 1.25, null, null]);
});

test('a day with a dose that does not convert is missing, not 0', () => {
  const productId = seedProduct(database).id;
  seedInjection(database, { id: 'a', productId, dose: 4, unit: 'IU', ...getNoon('2027-01-09') });
  expect(getLastValues('dose')).toEqual([null, null, null, null]);
});
