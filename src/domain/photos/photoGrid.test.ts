import fc from 'fast-check';
import { addDays } from '../time/localDate';
import { layoutPhotoGrid } from './photoGrid';

function listRowShapes(localDates) {
  const rows = layoutPhotoGrid(localDates.map((localDate) => ({ localDate })));
  return rows.map(({ startsMonth, photos }) => [startsMonth, photos.length]);
}

test('a fourth photo in a month wraps without a new heading', () => {
  expect(listRowShapes(['2027-01-09', '2027-01-08', '2027-01-02', '2027-01-01'])).toEqual([
    [true, 3],
    [false, 1],
  ]);
});

test('the same month of another year starts a new row', () => {
  expect(listRowShapes(['2027-01-09', '2026-01-09'])).toEqual([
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
