import { createScatterChart } from './scatterChart';

function findFitLine(pairs) {
  const points = pairs.map(([x, y]) => ({ x, y }));
  return createScatterChart({ points, color: 'accent', summary: '' }).layers.find(
    ({ type }) => type === 'line',
  );
}

test('the fit line is the least-squares line across the points', () => {
  expect(
    findFitLine([
      [0, 0],
      [0, 2],
      [4, 8],
      [4, 10],
    ]).points,
  ).toEqual([
    { x: 0, y: 1 },
    { x: 4, y: 9 },
  ]);
});

test('points with one x have no fit line', () => {
  expect(
    findFitLine([
      [2, 1],
      [2, 5],
    ]),
  ).toBeUndefined();
});

test('the fit line ends where it leaves the extent of the values', () => {
  const { points } = findFitLine([
    [0, 1],
    [1, 5],
    [2, 5],
  ]);
  expect(points[1]).toEqual({ x: expect.closeTo(5 / 3), y: 5 });
});
