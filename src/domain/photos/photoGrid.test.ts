import fc from 'fast-check';
import { addDays } from '../time/localDate';
import { layoutPhotoGrid } from './photoGrid';

function listRowShapes(localDates) {
  const rows = layoutPhotoGrid(localDates.map((localDate) => ({ localDate })));
  return rows.map(({ startsYear, photos }) => [startsYear, photos.length]);
}

test('a fourth photo in a year wraps without a new heading', () => {
  expect(listRowShapes(['2027-03-09', '2027-02-08', '2027-01-02', '2027-01-01'])).toEqual([
    [true, 3],
    [false, 1],
  ]);
});

test('another year starts a new row', () => {
  expect(listRowShapes(['2027-01-01', '2026-12-31'])).toEqual([
    [true, 1],
    [true, 1],
  ]);
});

test('the rows hold every photo in order', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(120)), (dayOffsets) => {
      const photos = dayOffsets
        .sort((first, second) => second - first)
        .map((offset, id) => ({ id, localDate: addDays('2026-10-01', offset) }));
      expect(layoutPhotoGrid(photos).flatMap((row) => row.photos)).toEqual(photos);
    }),
    { seed: 1 },
  );
});
