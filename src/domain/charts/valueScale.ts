import type { Interval, Layer, YAxis } from './chartDescription';

const STEP_FACTORS = [1, 2, 5, 10];

/** `values` must not be empty. */
export function getExtent(values: number[]): Interval {
  let min = Infinity;
  let max = -Infinity;
  for (const value of values) {
    if (value < min) min = value;
    if (value > max) max = value;
  }
  return [min, max];
}

/** The y values that must be visible for `layer` to be drawn whole. */
export function listLayerValues(layer: Layer): number[] {
  switch (layer.type) {
    case 'line':
    case 'points':
      return layer.points.map(({ y }) => y);
    case 'bars':
      return [0, ...layer.points.map(({ y }) => y)];
    case 'band':
      return [layer.low, layer.high].filter((limit) => limit !== null);
    case 'goal':
      return [layer.value];
    case 'events':
    case 'marks':
      return [];
  }
}

function getRoundStep(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return magnitude * (STEP_FACTORS.find((factor) => factor * magnitude >= minStep) ?? 10);
}

/** Equal values get room on both sides, but never across zero. */
function widenExtent([min, max]: Interval): Interval {
  if (max - min > Math.abs(max) * 1e-9) return [min, max];
  return max === 0 ? [0, 1] : [min - Math.abs(min) * 0.02, max + Math.abs(max) * 0.02];
}

/** Removes the binary residue of a division or product, such as 0.30000000000000004. */
function trimResidue(value: number): number {
  return Number(value.toPrecision(12));
}

/** Ascending round ticks, about `intervalCount` steps apart, whose ends enclose `values`. */
export function listValueTicks(values: number[], axis: YAxis, intervalCount: number): number[] {
  if (axis.fixedTicks) return axis.fixedTicks;
  const [min, max] = widenExtent(getExtent([...values, ...(axis.includedValues ?? [])]));
  const step = getRoundStep(Math.max((max - min) / intervalCount, axis.minStep ?? 0));
  const firstIndex = Math.floor(trimResidue(min / step));
  const lastIndex = Math.ceil(trimResidue(max / step));
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) =>
    trimResidue((firstIndex + index) * step),
  );
}
