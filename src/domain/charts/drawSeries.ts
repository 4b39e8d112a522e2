import { curveLinear, curveMonotoneX, line } from 'd3-shape';
import type { BarsLayer, LineLayer, Point, PointsLayer } from './chartDescription';
import type { PathShape, Plot } from './shapes';

const MAX_BAR_WIDTH = 28;
const BAR_FILL_RATIO = 0.7;
/** Between closer points a curve looks straight, and takes three times as long to trace. */
const MIN_CURVE_SPACING = 2;
const POINT_STYLES = {
  small: { radius: 2, opacity: 0.42 },
  medium: { radius: 3, opacity: 0.55 },
  large: { radius: 5.5, opacity: 1 },
};

type Segment = [Point, ...Point[]];

function splitAtGaps(points: Point[], maxGap: number): Segment[] {
  const segments: Segment[] = [];
  let previousX = -Infinity;
  for (const point of points) {
    const segment = segments[segments.length - 1];
    if (segment && point.x - previousX <= maxGap) segment.push(point);
    else segments.push([point]);
    previousX = point.x;
  }
  return segments;
}

export function drawLine(layer: LineLayer, plot: Plot): PathShape[] {
  const spacing = (plot.right - plot.left) / layer.points.length;
  const traceLine = line<Point>()
    .x(({ x }) => plot.scaleX(x))
    .y(({ y }) => plot.scaleY(y))
    .curve(layer.isSmooth && spacing >= MIN_CURVE_SPACING ? curveMonotoneX : curveLinear);
  const segments = splitAtGaps(layer.points, layer.maxGap ?? Infinity).map((points) => ({
    path: traceLine(points),
    left: plot.scaleX(points[0].x),
  }));
  const stroke: PathShape = {
    type: 'path',
    path: segments.map(({ path }) => path).join(''),
    stroke: layer.color,
    strokeWidth: 2,
    dashArray: layer.isDashed ? '4 5' : undefined,
  };
  if (!layer.hasArea) return [stroke];
  const areaPath = segments.map(({ path, left }) => `${path}V${plot.bottom}H${left}Z`).join('');
  return [
    { type: 'path', path: areaPath, fill: layer.color, isFading: true, opacity: 0.26 },
    stroke,
  ];
}

export function drawBars(layer: BarsLayer, plot: Plot): PathShape[] {
  const slotWidth = plot.scaleX(layer.span ?? 1) - plot.scaleX(0);
  const width = Math.min(slotWidth * BAR_FILL_RATIO, MAX_BAR_WIDTH);
  const baseline = plot.scaleY(0);

  function traceBar({ x, y }: Point): string {
    const top = Math.min(plot.scaleY(y), baseline);
    const height = Math.abs(plot.scaleY(y) - baseline);
    const radius = Math.min(4, width / 2, height / 2);
    const arc = `a${radius},${radius} 0 0 1`;
    const innerWidth = width - 2 * radius;
    const innerHeight = height - 2 * radius;
    return (
      `M${plot.scaleX(x) - innerWidth / 2},${top}h${innerWidth}${arc} ${radius},${radius}` +
      `v${innerHeight}${arc} ${-radius},${radius}h${-innerWidth}${arc} ${-radius},${-radius}` +
      `v${-innerHeight}${arc} ${radius},${-radius}Z`
    );
  }

  const isPale = ({ x }: Point): boolean => x !== (layer.highlightedX ?? x);
  return [
    { points: layer.points.filter(isPale), opacity: 0.55 },
    { points: layer.points.filter((point) => !isPale(point)), opacity: 1 },
  ].map(({ points, opacity }) => ({
    type: 'path',
    path: points.map(traceBar).join(''),
    fill: layer.color,
    opacity,
  }));
}

function traceSymbol(symbol: PointsLayer['symbol'], x: number, y: number, radius: number): string {
  if (symbol === 'triangle' || symbol === 'triangleDown') {
    const halfWidth = radius * 1.5;
    const height = radius * (symbol === 'triangle' ? 2.6 : -2.6);
    return `M${x},${y - height * 0.6}l${halfWidth},${height}h${-2 * halfWidth}Z`;
  }
  const arc = `a${radius},${radius} 0 1 0`;
  return `M${x - radius},${y}${arc} ${2 * radius},0${arc} ${-2 * radius},0Z`;
}

/** All points share one path, so that a year of them is one native view. */
export function drawPoints(layer: PointsLayer, plot: Plot): PathShape[] {
  const { symbol, color, size = 'large' } = layer;
  const { radius, opacity } = POINT_STYLES[size];
  const path = layer.points
    .map(({ x, y }) => traceSymbol(symbol, plot.scaleX(x), plot.scaleY(y), radius))
    .join('');
  if (symbol === 'ring') {
    return [{ type: 'path', path, fill: 'card', stroke: color, strokeWidth: 2 }];
  }
  const outline = size === 'large' ? ({ stroke: 'card', strokeWidth: 1.5 } as const) : {};
  return [{ type: 'path', path, fill: color, opacity, ...outline }];
}
