import type { Tick, XAxis } from './chartDescription';
import { estimateTextWidth, type Plot, type Shape, type TextShape } from './shapes';

const MAX_TICK_COUNT = 8;
const MIN_LABEL_GAP = 6;

export function drawAxisText(
  placement: Pick<TextShape, 'text' | 'x' | 'y' | 'anchor'>,
  { fontSize }: Plot,
): TextShape {
  return { type: 'text', color: 'muted', fontSize, ...placement };
}

export function drawGrid(ticks: Tick[], plot: Plot, chartWidth: number): Shape[] {
  const path = ticks.map(({ value }) => `M${plot.left},${plot.scaleY(value)}H${plot.right}`);
  const labels = ticks.map(({ value, label }) => {
    const y = plot.scaleY(value) + plot.fontSize * 0.35;
    return drawAxisText({ text: label, x: chartWidth, y, anchor: 'end' }, plot);
  });
  return [{ type: 'path', path: path.join(''), stroke: 'track', strokeWidth: 1 }, ...labels];
}

/** Draws the densest ticks whose labels do not collide. Labels at either end shift inwards. */
export function drawXLabels(axis: XAxis, plot: Plot, baseline: number): TextShape[] {
  for (let maxCount = MAX_TICK_COUNT; maxCount > 0; maxCount--) {
    const boxes = axis.listTicks(maxCount).map(({ value, label }) => {
      const halfWidth = estimateTextWidth(label, plot.fontSize) / 2;
      const maxCenter = plot.right + MIN_LABEL_GAP - halfWidth;
      const center = Math.max(Math.min(plot.scaleX(value), maxCenter), plot.left + halfWidth);
      return { label, center, left: center - halfWidth, right: center + halfWidth };
    });
    const hasCollision = boxes.some(
      ({ left }, index) => left - (boxes[index - 1]?.right ?? -Infinity) < MIN_LABEL_GAP,
    );
    if (!hasCollision) {
      return boxes.map(({ label, center }) =>
        drawAxisText({ text: label, x: center, y: baseline, anchor: 'middle' }, plot),
      );
    }
  }
  return [];
}
