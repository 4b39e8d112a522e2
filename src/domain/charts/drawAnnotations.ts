import type { BandLayer, EventsLayer, GoalLayer, MarksLayer } from './chartDescription';
import { estimateTextWidth, type Plot, type Shape, type TextShape } from './shapes';

export const EVENT_STRIP_HEIGHT = 16;
const LABEL_INSET = 6;

type LabelPlacement = Pick<TextShape, 'text' | 'x' | 'y' | 'color'>;

function drawLabel(placement: LabelPlacement, { fontSize }: Plot): TextShape {
  return { type: 'text', anchor: 'start', isBold: true, fontSize, ...placement };
}

export function drawBand({ low, high, color, label }: BandLayer, plot: Plot): Shape[] {
  const top = high === null ? plot.top : plot.scaleY(high);
  const bottom = low === null ? plot.bottom : plot.scaleY(low);
  const path = `M${plot.left},${top}H${plot.right}V${bottom}H${plot.left}Z`;
  const band: Shape = { type: 'path', path, fill: color, opacity: 0.13 };
  if (!label) return [band];
  const fitsInside = bottom - top >= plot.fontSize + LABEL_INSET;
  const outsideY = top - plot.top > plot.fontSize ? top - 4 : bottom + plot.fontSize;
  const y = fitsInside ? bottom - LABEL_INSET : outsideY;
  return [band, drawLabel({ text: label, x: plot.left + LABEL_INSET, y, color }, plot)];
}

export function drawGoal({ value, color, label }: GoalLayer, plot: Plot): Shape[] {
  const y = plot.scaleY(value);
  const labelY = y - plot.top > plot.fontSize + 4 ? y - 5 : y + plot.fontSize + 2;
  const path = `M${plot.left},${y}H${plot.right}`;
  return [
    { type: 'path', path, stroke: color, strokeWidth: 1.25, dashArray: '5 5' },
    drawLabel({ text: label, x: plot.left + 2, y: labelY, color }, plot),
  ];
}

export function drawEvents({ positions, color }: EventsLayer, plot: Plot): Shape[] {
  const spacing = (plot.right - plot.left) / positions.length;
  const path = positions.map((x) => `M${plot.scaleX(x)},${plot.bottom + 7}v7`).join('');
  return [{ type: 'path', path, stroke: color, strokeWidth: Math.min(3, spacing * 0.5) }];
}

export function drawMarks({ marks }: MarksLayer, plot: Plot, axisStart: number): Shape[] {
  const labels: TextShape[] = [];
  let freeRight = plot.right;
  for (const mark of [...marks].reverse()) {
    const width = estimateTextWidth(mark.label, plot.fontSize);
    const preferredX = mark.x <= axisStart ? plot.left : plot.scaleX(mark.x) + 5;
    const x = Math.min(preferredX, plot.right - width);
    if (x < plot.left || x + width > freeRight) continue;
    labels.push(drawLabel({ text: mark.label, x, y: plot.top - 8, color: 'secondary' }, plot));
    freeRight = x - LABEL_INSET;
  }
  const path = marks
    .filter(({ x }) => x > axisStart)
    .map(({ x }) => `M${plot.scaleX(x)},${plot.top - 4}V${plot.bottom}`)
    .join('');
  return [{ type: 'path', path, stroke: 'muted', strokeWidth: 1, dashArray: '3 4' }, ...labels];
}
