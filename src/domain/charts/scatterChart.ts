import { linearRegression } from 'simple-statistics';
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

/** The ends of the least-squares line, cut off where it leaves the y extent of `points`. */
function createFitLine(points: Point[]): Point[] {
  const { m: slope, b: intercept } = linearRegression(points.map(({ x, y }) => [x, y]));
  const [minY, maxY] = getExtent(points.map(({ y }) => y));
  return getExtent(points.map(({ x }) => x)).map((x) => {
    const fittedY = slope * x + intercept;
    const y = Math.min(Math.max(fittedY, minY), maxY);
    return { x: y === fittedY || slope === 0 ? x : (y - intercept) / slope, y };
  });
}

/** Points over a numeric x-axis, with their least-squares line where one exists. */
export function createScatterChart(options: ScatterOptions): ChartDescription {
  const { points, color, summary, axes } = options;
  const [minX, maxX] = points.length > 0 ? getExtent(points.map(({ x }) => x)) : [0, 0];
  const layers: Layer[] = [{ type: 'points', points, color, size: 'medium' }];
  if (minX < maxX) layers.push({ type: 'line', color, points: createFitLine(points) });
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
