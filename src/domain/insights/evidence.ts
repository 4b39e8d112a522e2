import { errorFunction, linearRegression } from 'simple-statistics';
import { centerSeries, correlateSeries, type CenteredSeries } from './correlate';

const FALSE_DISCOVERY_RATE = 0.05;
/** Residuals below this share of the original variance are rounding error on a straight line. */
const STRAIGHT_LINE_VARIANCE_RATIO = 1e-12;

export interface DetrendedSeries {
  residuals: CenteredSeries;
  /** At a lag of one day. Null when the series is a straight line, with nothing left to test. */
  autocorrelation: number | null;
}

/** Removes the linear trend: series that merely drift over the same months always correlate. */
export function detrendSeries({
  values,
  isPresent,
  sumOfSquares,
}: CenteredSeries): DetrendedSeries {
  const points = values
    .map((value, index) => [index, value])
    .filter((_, index) => isPresent[index]);
  const { m: slope, b: intercept } = linearRegression(points);
  const residuals = centerSeries(
    values.map((value, index) => (isPresent[index] ? value - slope * index - intercept : null)),
  );
  const isStraightLine = residuals.sumOfSquares <= sumOfSquares * STRAIGHT_LINE_VARIANCE_RATIO;
  return {
    residuals,
    autocorrelation: isStraightLine ? null : (correlateSeries(residuals, residuals, 1)?.r ?? 0),
  };
}

/**
 * The two-sided Fisher z p-value of the residuals' correlation, on a sample size reduced for
 * autocorrelation. It is 1 when that correlation contradicts the sign of `plainR`.
 */
export function computePValue(
  seriesA: DetrendedSeries,
  seriesB: DetrendedSeries,
  lagDays: number,
  plainR: number,
): number {
  if (seriesA.autocorrelation === null || seriesB.autocorrelation === null) return 1;
  const correlation = correlateSeries(seriesA.residuals, seriesB.residuals, lagDays);
  if (correlation === null || correlation.r * plainR <= 0) return 1;
  const q = Math.max(seriesA.autocorrelation * seriesB.autocorrelation, 0);
  const effectiveCount = (correlation.n * (1 - q)) / (1 + q);
  if (effectiveCount <= 3) return 1;
  const z = Math.atanh(Math.abs(correlation.r)) * Math.sqrt(effectiveCount - 3);
  return 1 - errorFunction(z / Math.SQRT2);
}

/** Benjamini–Hochberg: the largest p-value that passes, or -1 if none does. */
export function findSignificanceThreshold(pValues: number[]): number {
  const passingValues = [...pValues]
    .sort((a, b) => a - b)
    .filter((pValue, index) => pValue <= (FALSE_DISCOVERY_RATE * (index + 1)) / pValues.length);
  return Math.max(-1, ...passingValues);
}
