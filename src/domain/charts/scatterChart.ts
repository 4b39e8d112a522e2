import { linearRegression, linearRegressionLine } from 'simple-statistics';
import type { ChartColor, ChartDescription, Layer, Point } from './chartDescription';
import { getExtent } from './valueScale';
import { createNumberAxis } from './xAxes';

interface ScatterAxis {
  title: string;
  formatValue(value: number): string;
}

interface ScatterOptions {
  points: Point[];
  color: ChartColor;
  summary: string;
  /** Without axes, the chart is the points and their fit line alone. */
  axes?: { x: ScatterAxis; y: ScatterAxis & { minStep?: number } };
}

/** Points over a numeric x-axis, with their least-squares line where one exists. */
export function createScatterChart(options: ScatterOptions): ChartDescription {
  const { points, color, summary, axes } = options;
  const [minX, maxX] = points.length > 0 ? getExtent(points.map(({ x }) => x)) : [0, 0];
  const layers: Layer[] = [{ type: 'points', points, color, size: 'medium' }];
  if (minX < maxX) {
    const predictY = linearRegressionLine(linearRegression(points.map(({ x, y }) => [x, y])));
    layers.push({ type: 'line', color, points: [minX, maxX].map((x) => ({ x, y: predictY(x) })) });
  }
  return {
    summary,
    layers,
    xAxis: createNumberAxis([minX, maxX], axes?.x.formatValue, axes?.x.title),
    yAxis: axes && { formatTick: axes.y.formatValue, title: axes.y.title, minStep: axes.y.minStep },
    readout: axes && {
      points,
      describePoint: ({ x, y }) => ({
        value: `${axes.y.title}: ${axes.y.formatValue(y)}`,
        caption: `${axes.x.title}: ${axes.x.formatValue(x)}`,
      }),
    },
  };
}
