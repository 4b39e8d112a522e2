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
