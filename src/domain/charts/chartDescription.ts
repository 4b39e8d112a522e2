/** A theme color by name. Each renderer resolves it against its own palette. */
export type ChartColor =
  | 'accent'
  | 'success'
  | 'warning'
  | 'danger'
  | 'water'
  | 'sleep'
  | 'premium'
  | 'muted'
  | 'secondary'
  | 'track'
  | 'card';

export type Interval = [min: number, max: number];

/** On a date axis, `x` is a day number (see `toDayNumber`) and may have a fraction. */
export interface Point {
  x: number;
  y: number;
}

export interface Tick {
  value: number;
  label: string;
}

export interface XAxis {
  domain: Interval;
  /** Returns at most `maxCount` ticks. The layout lowers `maxCount` until the labels fit. */
  listTicks(maxCount: number): Tick[];
  title?: string;
}

export interface YAxis {
  formatTick(value: number): string;
  /** Values that the axis covers besides the data, such as 0. */
  includedValues?: number[];
  /** Ascending ticks for a bounded scale. They must enclose the data. */
  fixedTicks?: number[];
  /** The smallest distance between ticks: 1 for counts, 0.1 for labels with one decimal. */
  minStep?: number;
  title?: string;
}

export interface LineLayer {
  type: 'line';
  /** Sorted by `x`. */
  points: Point[];
  color: ChartColor;
  isDashed?: boolean;
  isSmooth?: boolean;
  hasArea?: boolean;
  /** The line breaks between neighbors that are further apart than this on the x-axis. */
  maxGap?: number;
}

export interface BarsLayer {
  type: 'bars';
  /** `x` is the center of a bar. Bars rise from 0. */
  points: Point[];
  color: ChartColor;
  /** The x-axis distance that one bar stands for. Defaults to 1. */
  span?: number;
  /** Draws every other bar paler than the one at this `x`. */
  highlightedX?: number;
}

export interface PointsLayer {
  type: 'points';
  points: Point[];
  color: ChartColor;
  symbol?: 'circle' | 'ring' | 'triangle' | 'triangleDown';
  /** `small` and `medium` are translucent. `large`, the default, is opaque and outlined. */
  size?: 'small' | 'medium' | 'large';
}

/** A null limit extends the band to that edge of the plot. */
export interface BandLayer {
  type: 'band';
  low: number | null;
  high: number | null;
  color: ChartColor;
  label?: string;
}

export interface GoalLayer {
  type: 'goal';
  value: number;
  color: ChartColor;
  label: string;
}

/** Short ticks in a strip below the plot. */
export interface EventsLayer {
  type: 'events';
  positions: number[];
  color: ChartColor;
}

/** Dashed vertical lines, labelled above the plot. A mark at the start of the axis has no line. */
export interface MarksLayer {
  type: 'marks';
  /** Sorted by `x`. Where two labels would collide, the later one is kept. */
  marks: { x: number; label: string }[];
}

export type Layer =
  LineLayer | BarsLayer | PointsLayer | BandLayer | GoalLayer | EventsLayer | MarksLayer;

/** The values that a touch can select. */
export interface Readout {
  points: Point[];
  /** Called only for the selected point. `index` is its position in `points`. */
  describePoint(point: Point, index: number): { value: string; caption: string };
}

/** Says what a chart shows, independently of its size and renderer. */
export interface ChartDescription {
  /** The chart in words, for screen readers. */
  summary: string;
  xAxis: XAxis;
  /** Without it, the chart has no grid and no labels on either axis. */
  yAxis?: YAxis;
  /** Drawn in order, so the last is on top. */
  layers: Layer[];
  readout?: Readout;
  /** Shown when no layer has a point. */
  emptyText?: string;
}
