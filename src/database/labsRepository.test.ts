import { createTestJournal } from '../../test/support/createTestJournal';
import { seedLabPanel } from '../../test/support/labFixtures';
import {
  deleteLabPanel,
  findLabPanel,
  listLabPanels,
  listLabResultsInRange,
  listLatestLabResults,
  listMarkerResults,
  saveLabPanel,
} from './labsRepository';
import { labMarkers } from './schema/labs';

let database;
beforeEach(async () => ({ database } = await createTestJournal()));

function listValues(results) {
  return results.map(({ value }) => value);
}

test('names that differ in case or spaces are one marker', () => {
  seedLabPanel(database, '2026-10-06', [{ name: 'hba1c ', value: 5.5 }]);
  seedLabPanel(database, '2027-01-04', [{ name: 'HbA1c', value: 5.3 }]);
  expect(listValues(listMarkerResults(database, 10, 'hba1c'))).toEqual([5.3, 5.5]);
});

test('a backdated panel supplies the latest result only of markers that have no newer one', () => {
  seedLabPanel(database, '2027-01-04', [{ value: 5.3 }]);
  seedLabPanel(database, '2026-10-06', [{ value: 5.5 }, { name: 'ALT', value: 27 }]);
  expect(listValues(listLatestLabResults(database))).toEqual([27, 5.3]);
});

test('of two results on one date, the one saved later is the latest', () => {
  seedLabPanel(database, '2027-01-04', [{ value: 5.3 }]);
  seedLabPanel(database, '2027-01-04', [{ value: 5.4 }]);
  expect(listValues(listLatestLabResults(database))).toEqual([5.4]);
});

test('a panel of 500 markers keeps their order', () => {
  const markers = Array.from({ length: 500 }, (_, value) => ({ name: `Marker ${value}`, value }));
  const id = seedLabPanel(database, '2027-01-04', markers);
  expect(listValues(findLabPanel(database, id).markers)).toEqual(listValues(markers));
});

test('an edit removes the markers that it leaves out', () => {
  const id = seedLabPanel(database, '2027-01-04', [{}, { name: 'ALT', value: 27 }]);
  const panel = findLabPanel(database, id);
  saveLabPanel(database, { ...panel, markers: panel.markers.slice(1) });
  expect(listValues(findLabPanel(database, id).markers)).toEqual([27]);
});

test('deleting a panel deletes its markers', () => {
  deleteLabPanel(database, seedLabPanel(database, '2027-01-04'));
  expect(database.select().from(labMarkers).all()).toEqual([]);
});

test('a panel summary counts its own markers and its high and low results', () => {
  seedLabPanel(database, '2026-10-06');
  seedLabPanel(database, '2027-01-04', [
    { value: 6 },
    { value: 4.5, comparator: '<' },
    { value: 5.6 },
    { value: 10, comparator: '<' },
  ]);
  expect(listLabPanels(database, 10)).toMatchObject([
    { markerCount: 4, flaggedCount: 2 },
    { markerCount: 1, flaggedCount: 0 },
  ]);
});

test('a range includes both of its ends', () => {
  seedLabPanel(database, '2026-12-31', [{ value: 1 }]);
  seedLabPanel(database, '2027-01-01', [{ value: 2 }]);
  seedLabPanel(database, '2027-01-31', [{ value: 3 }]);
  const range = { from: '2027-01-01', to: '2027-01-31' };
  expect(listValues(listLabResultsInRange(database, range))).toEqual([3, 2]);
});
