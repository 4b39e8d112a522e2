import type { LabResult } from './labResult';

/** The results of one marker in one unit. Results in other units never share its axis. */
export interface MarkerSeries {
  latest: LabResult;
  /** Newest first. */
  results: LabResult[];
  /** The most decimal places among its exact values. */
  fractionDigits: number;
}

/** Labs spell one unit in several ways: `mg/dL` and `mg/dl`, `µg/L` and `ug/L`. */
function toUnitKey(unit: string): string {
  return unit.replace(/\s/g, '').toLowerCase().replace(/[µμ]/g, 'u');
}

function countFractionDigits({ comparator, value }: LabResult): number {
  return comparator === null ? (String(value).split('.')[1]?.length ?? 0) : 0;
}

/** Groups `results`, newest first, by marker and unit. The series keep that order. */
export function groupIntoSeries(results: LabResult[]): MarkerSeries[] {
  const seriesByKey = new Map<string, MarkerSeries>();
  for (const result of results) {
    const key = `${result.nameKey}\n${toUnitKey(result.unit)}`;
    const series = seriesByKey.get(key) ?? { latest: result, results: [], fractionDigits: 0 };
    series.results.push(result);
    series.fractionDigits = Math.max(series.fractionDigits, countFractionDigits(result));
    seriesByKey.set(key, series);
  }
  return [...seriesByKey.values()];
}

/** True when the results that have a reference range do not all have the same one. */
export function hasMixedRanges({ results }: MarkerSeries): boolean {
  const ranges = results
    .filter(({ refLow, refHigh }) => refLow !== null || refHigh !== null)
    .map(({ refLow, refHigh }) => `${refLow} ${refHigh}`);
  return new Set(ranges).size > 1;
}
