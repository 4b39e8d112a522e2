import { area, curveLinear, curveMonotoneX, line } from 'd3-shape';
import type { BarsLayer, LineLayer, Point, PointsLayer } from './chartDescription';
import type { PathShape, Plot } from './shapes';

const MAX_BAR_WIDTH = 28;
const BAR_FILL_RATIO = 0.7;
const POINT_STYLES = {
  small: { radius: 2, opacity: 0.42 },
  medium: { radius: 3, opacity: 0.55 },
  large: { radius: 5.5, opacity: 1 },
};

function splitAtGaps(points: Point[], maxGap: number): Point[][] {
  const segments: Point[][] = [];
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
  const pixelSegments = splitAtGaps(layer.points, layer.maxGap ?? Infinity).map((segment) =>
    segment.map(({ x, y }): [number, number] => [plot.scaleX(x), plot.scaleY(y)]),
  );
  const curve = layer.isSmooth ? curveMonotoneX : curveLinear;
  const stroke: PathShape = {
    type: 'path',
    path: pixelSegments.map((segment) => line().curve(curve)(segment)).join(''),
    stroke: layer.color,
    strokeWidth: 2,
    dashArray: layer.isDashed ? '4 5' : undefined,
  };
  if (!layer.hasArea) return [stroke];
  const traceArea = area()
    .curve(curve)
    .y0(plot.bottom)
    .y1(([, y]) => y);
  const path = pixelSegments.map((segment) => traceArea(segment)).join('');
  return [{ type: 'path', path, fill: layer.color, isFading: true, opacity: 0.26 }, stroke];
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
