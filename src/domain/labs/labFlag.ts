import type { LabValue, ReferenceRange } from './labResult';

/** `undetermined`: a bound such as `<10` allows values on both sides of a limit. */
export type LabFlag = 'high' | 'low' | 'inRange' | 'undetermined' | 'noRange';

export const LAB_FLAG_LABELS: Record<LabFlag, string> = {
  high: 'High',
  low: 'Low',
  inRange: 'In range',
  undetermined: 'Undetermined',
  noRange: 'No range',
};

/** Compares a result with its own range. A value equal to a limit is in range. */
export function getLabFlag(result: LabValue & ReferenceRange): LabFlag {
  const { comparator, value, refLow, refHigh } = result;
  if (refLow === null && refHigh === null) return 'noRange';
  const low = refLow ?? -Infinity;
  const high = refHigh ?? Infinity;

  switch (comparator) {
    case null:
      if (value > high) return 'high';
      return value < low ? 'low' : 'inRange';
    case '<':
    case '<=': {
      if (value < low || (value === low && comparator === '<')) return 'low';
      // A range that starts at 0 belongs to a quantity that cannot be negative.
      const canBeLow = refLow !== null && refLow !== 0;
      return canBeLow || value > high ? 'undetermined' : 'inRange';
    }
    case '>':
    case '>=':
      if (value > high || (value === high && comparator === '>')) return 'high';
      return refHigh !== null || value < low ? 'undetermined' : 'inRange';
  }
}

export function isFlagged(result: LabValue & ReferenceRange): boolean {
  const flag = getLabFlag(result);
  return flag === 'high' || flag === 'low';
}
