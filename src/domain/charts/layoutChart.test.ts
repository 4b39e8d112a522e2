import fc from 'fast-check';
import { createTestFormatter } from '../../../test/support/testLocale';
import { createSeries } from '../../../test/support/trendsFixtures';
import { getTrailingRange, toDayNumber } from '../time/localDate';
import { findNearestIndex, layoutChart } from './layoutChart';
import { estimateTextWidth } from './shapes';
import { createDateAxis } from './xAxes';

const formatter = createTestFormatter();
const JANUARY = { from: '2027-01-01', to: '2027-01-31' };
/** The content of a card on a 320 pt phone. */
const SIZE = { width: 256, height: 180 };
const WEIGHTS = createSeries({ '2027-01-01': 90, '2027-01-02': 89.5, '2027-01-31': 88 });
const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };

function layoutLayers(layers, range = JANUARY, size = SIZE) {
  const yAxis = { formatTick: (value) => formatter.formatNumber(value, 4) };
  return layoutChart({ summary: '', xAxis: createDateAxis(range, formatter), yAxis, layers }, size);
}

function createLine(points, options) {
  return { type: 'line', points, color: 'accent', ...options };
}

function listTexts({ shapes }) {
  return shapes.filter(({ type }) => type === 'text');
}

function getTextBox({ text, x, y, anchor, fontSize }) {
  const width = estimateTextWidth(text, fontSize);
  const left = x - width * { start: 0, middle: 0.5, end: 1 }[anchor];
  return { left, right: left + width, top: y - fontSize * 0.8, bottom: y };
}

function countCollisions(texts) {
  const boxes = texts.map(getTextBox);
  return boxes.filter((box, index) =>
    boxes
      .slice(index + 1)
      .some(
        (other) =>
          box.left < other.right &&
          other.left < box.right &&
          box.top < other.bottom &&
          other.top < box.bottom,
      ),
  ).length;
}

test('x positions are proportional to the date', () => {
  const { plot } = layoutLayers([createLine(WEIGHTS)]);
  const [first, second, last] = WEIGHTS.map(({ x }) => plot.scaleX(x));
  expect((second - first) / (last - first)).toBeCloseTo(1 / 30, 3);
});

test('a line breaks at a gap', () => {
  const { shapes } = layoutLayers([createLine(WEIGHTS, { maxGap: 7 })]);
  expect(shapes.find(({ stroke }) => stroke === 'accent').path.match(/M/g)).toHaveLength(2);
});

test('a chart without points says so', () => {
  expect(listTexts(layoutLayers([createLine([])]))).toContainEqual(
    expect.objectContaining({ text: 'No entries in this period' }),
  );
});

test('equal values lie inside the plot, clear of its edges', () => {
  const { plot } = layoutLayers([createLine(WEIGHTS.map(({ x }) => ({ x, y: 80 })))]);
  expect(plot.scaleY(80)).toBeCloseTo((plot.top + plot.bottom) / 2);
});

test('the only date of an axis is centered', () => {
  const { plot } = layoutLayers([createLine(WEIGHTS.slice(0, 1))], {
    from: '2027-01-01',
    to: '2027-01-01',
  });
  expect(plot.scaleX(WEIGHTS[0].x)).toBeCloseTo(plot.right / 2, 1);
});

test('a band without a lower limit reaches the bottom of the plot', () => {
  const band = { type: 'band', low: null, high: 89, color: 'success' };
  const { shapes, plot } = layoutLayers([band, createLine(WEIGHTS)]);
  expect(shapes.find(({ fill }) => fill === 'success').path).toContain(`V${plot.bottom}`);
});

test('of two colliding mark labels the later one stays', () => {
  const marks = [
    { x: WEIGHTS[0].x + 10, label: '2.5 mg' },
    { x: WEIGHTS[0].x + 11, label: '5 mg' },
  ];
  const texts = listTexts(layoutLayers([{ type: 'marks', marks }, createLine(WEIGHTS)]));
  expect(texts.map(({ text }) => text).filter((text) => text.endsWith('mg'))).toEqual(['5 mg']);
});

test('a touch selects the horizontally nearest point', () => {
  const { plot } = layoutLayers([createLine(WEIGHTS)]);
  expect(findNearestIndex(WEIGHTS, plot, plot.right * 0.4)).toBe(1);
});

const charts = fc
  .record({
    dayCount: fc.integer({ min: 1, max: 3650 }),
    values: fc.array(fc.integer({ min: 0, max: 400_000 }), { maxLength: 365 }),
    type: fc.constantFrom('line', 'bars', 'points'),
    fontSize: fc.constantFrom(11, 14.3),
  })
  .map(({ dayCount, values, type, fontSize }) => {
    const range = getTrailingRange('2027-01-11', dayCount);
    const points = values
      .slice(0, dayCount)
      .map((value, index) => ({ x: toDayNumber(range.from) + index, y: value / 10 }));
    return {
      points,
      ...layoutLayers([{ type, points, color: 'accent' }], range, { ...SIZE, fontSize }),
    };
  });

test('labels never collide', () => {
  fc.assert(
    fc.property(charts, (layout) => countCollisions(listTexts(layout)) === 0),
    PROPERTY_OPTIONS,
  );
});

test('every point lies in the plot', () => {
  fc.assert(
    fc.property(charts, ({ points, plot }) =>
      points.every(
        ({ x, y }) =>
          plot.scaleX(x) >= plot.left &&
          plot.scaleX(x) <= plot.right &&
          plot.scaleY(y) >= plot.top &&
          plot.scaleY(y) <= plot.bottom,
      ),
    ),
    PROPERTY_OPTIONS,
  );
});

test('path data holds only finite numbers', () => {
  fc.assert(
    fc.property(charts, ({ shapes }) =>
      shapes.every(({ path = '' }) => !/NaN|Infinity/.test(path)),
    ),
    PROPERTY_OPTIONS,
  );
});
