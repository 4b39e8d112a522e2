import { createTestJournal } from '../../test/support/createTestJournal';
import { seedSideEffect } from '../../test/support/foodFixtures';
import { listDailySymptomCounts, listLoggedSymptoms } from './sideEffectsRepository';

let database;

beforeEach(async () => {
  ({ database } = await createTestJournal());
});

test('an empty journal has no logged symptoms', () => {
  expect(listLoggedSymptoms(database)).toEqual([]);
});

test('each logged symptom is listed once, most recent first', () => {
  seedSideEffect(database, { symptom: 'Nausea', localDate: '2027-01-01' });
  seedSideEffect(database, { symptom: 'Hiccups', localDate: '2017-01-01' });
  seedSideEffect(database, { symptom: 'Cramp', localDate: '2027-01-05' });
  seedSideEffect(database, { symptom: 'Nausea', localDate: '2027-01-09' });
  expect(listLoggedSymptoms(database)).toEqual(['Nausea', 'Cramp', 'Hiccups']);
});

test('side effects are counted by day within the range', () => {
  for (const localDate of ['2027-01-08', '2027-01-10', '2027-01-10']) {
    seedSideEffect(database, { localDate });
  }
  expect(listDailySymptomCounts(database, { from: '2027-01-09', to: '2027-01-11' })).toEqual([
    { localDate: '2027-01-10', count: 2 },
  ]);
});
