import fc from 'fast-check';
import { MAX_PHOTO_COUNT, samplePhotos } from './photosModule';

test('a sample is as large as allowed and spans the first photo to the last', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 500 }), (photoCount) => {
      const sample = samplePhotos(Array.from({ length: photoCount }, (_, index) => index));
      expect([sample.length, sample[0], sample.at(-1)]).toEqual([
        Math.min(photoCount, MAX_PHOTO_COUNT),
        0,
        photoCount - 1,
      ]);
    }),
    { seed: 1 },
  );
});
