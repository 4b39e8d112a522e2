import { getExtent } from '../charts/valueScale';
import type { ReferenceRange } from './labResult';

/** The share of the gauge that stays free at each end. */
const MARGIN = 0.18;

/** Positions along a horizontal gauge, from 0 to 1. */
export interface RangeGauge {
  bandStart: number;
  bandEnd: number;
  valuePosition: number;
}

/** Places a value and its range on one scale. A missing limit extends the band to that end. */
export function layoutRangeGauge(result: ReferenceRange & { value: number }): RangeGauge {
  const { value, refLow, refHigh } = result;
  const limits = [refLow, refHigh].filter((limit) => limit !== null);
  // A single limit gives no scale, so the gauge covers a quarter of it on each side.
  const anchors =
    limits.length === 1 ? limits.flatMap((limit) => [limit * 0.75, limit * 1.25]) : limits;
  const [min, max] = getExtent([value, ...anchors]);
  const getPosition = (number: number): number =>
    min === max ? 0.5 : MARGIN + ((number - min) / (max - min)) * (1 - 2 * MARGIN);
  return {
    bandStart: refLow === null ? 0 : getPosition(refLow),
    bandEnd: refHigh === null ? 1 : getPosition(refHigh),
    valuePosition: getPosition(value),
  };
}
