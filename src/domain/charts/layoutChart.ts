import { scaleLinear } from 'd3-scale';
import type { ChartDescription, Interval, Layer, Point, Tick } from './chartDescription';
import { drawBand, drawEvents, drawGoal, drawMarks, EVENT_STRIP_HEIGHT } from './drawAnnotations';
import { drawAxisText, drawGrid, drawXLabels } from './drawAxes';
import { drawBars, drawLine, drawPoints } from './drawSeries';
import { estimateTextWidth, type Plot, type Shape } from './shapes';
import { getExtent, listLayerValues, listValueTicks } from './valueScale';

export const CHART_FONT_SIZE = 11;
/** Keeps a symbol at the edge of the data whole. */
const SYMBOL_INSET = 9;
const BARE_INSET = 6;
const MIN_TICK_SPACING_EM = 2.2;
const MAX_INTERVAL_COUNT = 5;

export interface ChartSize {
  width: number;
  height: number;
  fontSize?: number;
}

interface ChartLayout {
  /** In drawing order. */
  shapes: Shape[];
  plot: Plot;
}

function hasPoints(layer: Layer): boolean {
  return 'points' in layer && layer.points.length > 0;
}

/** Widens the domain so that every bar fits, and so that a single value is centered. */
function getXDomain({ xAxis, layers }: ChartDescription): Interval {
  const barEdges = layers.flatMap((layer) => {
    if (layer.type !== 'bars') return [];
    const halfSpan = (layer.span ?? 1) / 2;
    const ends = [xAxis.domain[0] - 0.5, xAxis.domain[1] + 0.5];
    return [...ends, ...layer.points.flatMap(({ x }) => [x - halfSpan, x + halfSpan])];
  });
  const [min, max] = getExtent([...xAxis.domain, ...barEdges]);
  return min === max ? [min - 1, max + 1] : [min, max];
}

/** Rounds to hundredths of a pixel, which keeps path data short. */
function createScale(domain: Interval, range: Interval): (value: number) => number {
  const scale = scaleLinear(domain, range);
  return (value) => Math.round(scale(value) * 100) / 100;
}

function drawLayers({ layers, xAxis }: ChartDescription, plot: Plot): Shape[] {
  const shapes = layers.flatMap((layer): Shape[] => {
    switch (layer.type) {
      case 'line':
        return drawLine(layer, plot);
      case 'bars':
        return drawBars(layer, plot);
      case 'points':
        return drawPoints(layer, plot);
      case 'band':
        return drawBand(layer, plot);
      case 'goal':
        return drawGoal(layer, plot);
      case 'events':
        return drawEvents(layer, plot);
      case 'marks':
        return drawMarks(layer, plot, xAxis.domain[0]);
    }
  });
  return shapes.filter((shape) => shape.type === 'text' || shape.path !== '');
}

function layoutBareChart(description: ChartDescription, size: Required<ChartSize>): ChartLayout {
  const { width, height, fontSize } = size;
  const yDomain = getExtent(description.layers.flatMap(listLayerValues));
  const plot: Plot = {
    left: 0,
    right: width,
    top: 0,
    bottom: height,
    fontSize,
    scaleX: createScale(getXDomain(description), [BARE_INSET, width - BARE_INSET]),
    scaleY: createScale(yDomain, [height - BARE_INSET, BARE_INSET]),
  };
  return { plot, shapes: description.layers.some(hasPoints) ? drawLayers(description, plot) : [] };
}

/** Turns a description into plain shapes, which the screens and the PDF report both draw. */
export function layoutChart(description: ChartDescription, size: ChartSize): ChartLayout {
  const { width, height, fontSize = CHART_FONT_SIZE } = size;
  const { xAxis, yAxis, layers, emptyText = 'No entries in this period' } = description;
  if (!yAxis) return layoutBareChart(description, { width, height, fontSize });

  const hasLayer = (type: Layer['type']): boolean => layers.some((layer) => layer.type === type);
  const isEmpty = !layers.some(hasPoints);
  const lineHeight = fontSize + 7;
  const labelBaseline = height - 3 - (xAxis.title ? lineHeight : 0);
  const top = SYMBOL_INSET + (hasLayer('marks') ? fontSize : 0) + (yAxis.title ? lineHeight : 0);
  const bottom = labelBaseline - lineHeight - (hasLayer('events') ? EVENT_STRIP_HEIGHT - 4 : 0);

  const fittingCount = Math.floor((bottom - top) / (fontSize * MIN_TICK_SPACING_EM));
  const intervalCount = Math.max(2, Math.min(fittingCount, MAX_INTERVAL_COUNT));
  const ticks: Tick[] = isEmpty
    ? [0, 1].map((value) => ({ value, label: '' }))
    : listValueTicks(layers.flatMap(listLayerValues), yAxis, intervalCount).map((value) => ({
        value,
        label: yAxis.formatTick(value),
      }));
  const labelWidth = Math.max(...ticks.map(({ label }) => estimateTextWidth(label, fontSize)));
  const right = width - labelWidth - 8;
  const inset = hasLayer('bars') ? 0 : SYMBOL_INSET;
  const plot: Plot = {
    left: 0,
    right,
    top,
    bottom,
    fontSize,
    scaleX: createScale(getXDomain(description), [inset, right - inset]),
    scaleY: createScale(getExtent(ticks.map(({ value }) => value)), [bottom, top]),
  };

  const captions = [
    { text: xAxis.title, x: right / 2, y: height - 3, anchor: 'middle' },
    { text: yAxis.title, x: width, y: fontSize, anchor: 'end' },
    {
      text: isEmpty && emptyText,
      x: right / 2,
      y: (top + bottom + fontSize) / 2,
      anchor: 'middle',
    },
  ] as const;
  return {
    plot,
    shapes: [
      ...drawGrid(ticks, plot, width),
      ...(isEmpty ? [] : drawLayers(description, plot)),
      ...drawXLabels(xAxis, plot, labelBaseline),
      ...captions.flatMap(({ text, ...position }) =>
        text ? drawAxisText({ text, ...position }, plot) : [],
      ),
    ],
  };
}

/** Returns the index of the point that is horizontally nearest to `pixelX`, or -1 for no points. */
export function findNearestIndex(points: Point[], plot: Plot, pixelX: number): number {
  const distances = points.map(({ x }) => Math.abs(plot.scaleX(x) - pixelX));
  return distances.lastIndexOf(getExtent(distances)[0]);
}
