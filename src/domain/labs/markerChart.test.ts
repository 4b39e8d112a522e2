import { createLabResult } from '../../../test/support/labFixtures';
import { createTestFormatter } from '../../../test/support/testLocale';
import { layoutChart } from '../charts/layoutChart';
import { createMarkerChart } from './markerChart';
import { groupIntoSeries } from './markerSeries';

function createChart(overridesList) {
  const [series] = groupIntoSeries(overridesList.map(createLabResult));
  return createMarkerChart(series, createTestFormatter());
}

function listSymbols({ layers }) {
  return layers
    .filter(({ type }) => type === 'points')
    .flatMap(({ symbol, points }) => points.map(({ y }) => [y, symbol]));
}

function findBand({ layers }) {
  return layers.find(({ type }) => type === 'band');
}

test.each([
  [{ value: 5 }, 'circle'],
  [{ value: 6 }, 'triangle'],
  [{ value: 4 }, 'triangleDown'],
  [{ value: 5, comparator: '<' }, 'ring'],
])('%j is drawn as a %s', (overrides, symbol) => {
  expect(listSymbols(createChart([overrides]))).toEqual([[overrides.value, symbol]]);
});

test('each point is flagged against its own range', () => {
  const chart = createChart([
    { localDate: '2027-01-04', value: 5.8, refHigh: 5.6 },
    { localDate: '2026-10-06', value: 5.9, refHigh: 6 },
  ]);
  expect(listSymbols(chart)).toEqual([
    [5.9, 'circle'],
    [5.8, 'triangle'],
  ]);
});

test('the band is the newest range that exists', () => {
  const chart = createChart([{ refLow: null, refHigh: null }, { refLow: null, refHigh: 6 }, {}]);
  expect(findBand(chart)).toMatchObject({ low: null, high: 6, label: 'Reference up to 6' });
});

test('a one-sided band stays visible when every result is outside it', () => {
  const chart = createChart([{ value: 10, refLow: null, refHigh: 5 }]);
  const { plot } = layoutChart(chart, { width: 320, height: 230 });
  expect(plot.bottom - plot.scaleY(5)).toBeGreaterThan(20);
});

test('a series without a range has no band', () => {
  expect(findBand(createChart([{ refLow: null, refHigh: null }]))).toBeUndefined();
});

test('the readout states the value, date and flag in words', () => {
  const { readout } = createChart([{}, { localDate: '2026-07-02', value: 6 }]);
  expect(readout.describePoint(readout.points[0], 0)).toEqual({
    value: '6.0 %',
    caption: '2 Jul 2026 · High',
  });
});
