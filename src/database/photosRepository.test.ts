import { createTestJournal } from '../../test/support/createTestJournal';
import { seedPhotoRecord } from '../../test/support/photos/photoFixtures';
import { parseTimestamp, seedMetrics } from '../../test/support/trendsFixtures';
import { saveMeal } from './mealsRepository';
import {
  findCounterpartId,
  findViewedPhoto,
  listReferencedFileNames,
  listWeighedPhotos,
} from './photosRepository';

let database;
beforeEach(async () => ({ database } = await createTestJournal()));

test('photos that share one minute are still neighbors', () => {
  for (const id of ['a', 'b', 'c']) seedPhotoRecord(database, id, '2027-01-04');
  expect(findViewedPhoto(database, 'b', null)).toMatchObject({ olderId: 'a', newerId: 'c' });
});

test('a pose limits the neighbors', () => {
  seedPhotoRecord(database, 'old-front', '2027-01-01', 'front');
  seedPhotoRecord(database, 'side', '2027-01-02', 'side');
  seedPhotoRecord(database, 'front', '2027-01-03', 'front');
  expect(findViewedPhoto(database, 'front', 'front')).toMatchObject({
    olderId: 'old-front',
    newerId: null,
  });
});

describe('the default counterpart', () => {
  test('is the oldest photo in the same pose', () => {
    seedPhotoRecord(database, 'side', '2027-01-01', 'side');
    seedPhotoRecord(database, 'oldest-front', '2027-01-02', 'front');
    seedPhotoRecord(database, 'older-front', '2027-01-03', 'front');
    const photo = seedPhotoRecord(database, 'front', '2027-01-04', 'front');
    expect(findCounterpartId(database, photo)).toBe('oldest-front');
  });

  test('of the oldest photo is the newest', () => {
    const photo = seedPhotoRecord(database, 'oldest', '2027-01-01');
    seedPhotoRecord(database, 'middle', '2027-01-02');
    seedPhotoRecord(database, 'newest', '2027-01-03');
    expect(findCounterpartId(database, photo)).toBe('newest');
  });

  test('has another pose when no second photo shares the pose', () => {
    seedPhotoRecord(database, 'side', '2027-01-01', 'side');
    const photo = seedPhotoRecord(database, 'front', '2027-01-02', 'front');
    expect(findCounterpartId(database, photo)).toBe('side');
  });

  test('is null for the only photo', () => {
    expect(findCounterpartId(database, seedPhotoRecord(database, 'a', '2027-01-01'))).toBeNull();
  });
});

test('a weight counts up to 14 days from its photo', () => {
  seedMetrics(database, 'weight', { '2027-01-01': 90 });
  seedPhotoRecord(database, 'near', '2027-01-15');
  seedPhotoRecord(database, 'far', '2027-01-16');
  expect(listWeighedPhotos(database, ['far', 'near']).map(({ weight }) => weight)).toEqual([
    { localDate: '2027-01-01', weightKg: 90 },
    null,
  ]);
});

test('referenced file names include those of meals', () => {
  const meal = { ...parseTimestamp('2027-01-04'), name: 'Soup', kcal: 200, source: 'scan' };
  saveMeal(database, { ...meal, id: 'scanned', items: [], photoFileName: 'meal-photo' });
  saveMeal(database, { ...meal, id: 'typed', items: [], photoFileName: null });
  seedPhotoRecord(database, 'progress-photo', '2027-01-04');
  expect(listReferencedFileNames(database)).toEqual(['meal-photo', 'progress-photo']);
});
