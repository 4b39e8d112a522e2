import { createTestJournal } from '../../test/support/createTestJournal';
import { seedSideEffect } from '../../test/support/foodFixtures';
import { listLoggedSymptoms, listSideEffectsInRange } from './sideEffectsRepository';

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

test('a range lists its side effects oldest first', () => {
  for (const localDate of ['2027-01-11', '2027-01-08', '2027-01-09']) {
    seedSideEffect(database, { localDate });
  }
  expect(listSideEffectsInRange(database, { from: '2027-01-09', to: '2027-01-11' })).toMatchObject([
    { localDate: '2027-01-09' },
    { localDate: '2027-01-11' },
  ]);
});
