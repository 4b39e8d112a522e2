import type { ChartColor } from './chartDescription';

export interface PathShape {
  type: 'path';
  /** SVG path data. */
  path: string;
  fill?: ChartColor;
  /** The fill fades from `opacity` at the top of the path to transparent at its bottom. */
  isFading?: boolean;
  /** Strokes have round caps and joins. */
  stroke?: ChartColor;
  strokeWidth?: number;
  /** An SVG `stroke-dasharray`. */
  dashArray?: string;
  opacity?: number;
}

export interface TextShape {
  type: 'text';
  /** May hold the user's own text, so a renderer that writes markup must escape it. */
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  anchor: 'start' | 'middle' | 'end';
  color: ChartColor;
  fontSize: number;
  isBold?: boolean;
}

export type Shape = PathShape | TextShape;

/** The plot's edges in pixels, and the scales that map values into it. */
export interface Plot {
  left: number;
  right: number;
  top: number;
  bottom: number;
  fontSize: number;
  scaleX(value: number): number;
  scaleY(value: number): number;
}

/** A generous mean glyph width, in ems: pure code cannot measure text. */
const GLYPH_WIDTH_EM = 0.62;

export function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * fontSize * GLYPH_WIDTH_EM;
}
