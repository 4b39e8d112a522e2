import fc from 'fast-check';
import { fitWithin } from './photoSizes';

test('a portrait photo is scaled by its height', () => {
  expect(fitWithin({ width: 3024, height: 4032 }, 1600)).toEqual({ width: 1200, height: 1600 });
});

test('a small photo is not enlarged', () => {
  expect(fitWithin({ width: 640, height: 480 }, 1600)).toEqual({ width: 640, height: 480 });
});

test('each edge is between one pixel and maxEdge', () => {
  const edges = fc.integer({ min: 1, max: 30_000 });
  fc.assert(
    fc.property(edges, edges, (width, height) =>
      Object.values(fitWithin({ width, height }, 480)).every((edge) => edge >= 1 && edge <= 480),
    ),
    { seed: 1 },
  );
});
