import { getExtent } from '../charts/valueScale';
import type { ReferenceRange } from './labResult';

/** The share of the gauge that stays free at each end. */
const MARGIN = 0.18;

/** Positions along a horizontal gauge, from 0 to 1. */
interface RangeGauge {
  bandStart: number;
  bandEnd: number;
  valuePosition: number;
}

/** The values that a scale must cover for a range to show. A single limit needs room on each side. */
export function listScaleValues({ refLow, refHigh }: ReferenceRange): number[] {
  const limits = [refLow, refHigh].filter((limit) => limit !== null);
  return limits.length === 1 ? limits.flatMap((limit) => [limit * 0.8, limit * 1.2]) : limits;
}

/** Places a value and its range on one scale. A missing limit extends the band to that end. */
export function layoutRangeGauge(result: ReferenceRange & { value: number }): RangeGauge {
  const { value, refLow, refHigh } = result;
  const [min, max] = getExtent([value, ...listScaleValues(result)]);
  const getPosition = (number: number): number =>
    min === max ? 0.5 : MARGIN + ((number - min) / (max - min)) * (1 - 2 * MARGIN);
  return {
    bandStart: refLow === null ? 0 : getPosition(refLow),
    bandEnd: refHigh === null ? 1 : getPosition(refHigh),
    valuePosition: getPosition(value),
  };
}
