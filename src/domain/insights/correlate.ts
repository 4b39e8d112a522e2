/** A daily series centered on its mean, arranged for many correlations. */
export interface CenteredSeries {
  /** 0 on a missing day, so that the day adds nothing to a sum. */
  values: number[];
  isPresent: boolean[];
  missingIndexes: number[];
  count: number;
  sumOfSquares: number;
}

export interface Correlation {
  r: number;
  n: number;
}

interface Moments {
  count: number;
  sum: number;
  sumOfSquares: number;
}

/** A variance below this share of the series' total is rounding error on constant values. */
const CONSTANT_VARIANCE_RATIO = 1e-12;

export function centerSeries(dailyValues: (number | null)[]): CenteredSeries {
  const presentValues = dailyValues.filter((value) => value !== null);
  const mean = presentValues.reduce((sum, value) => sum + value, 0) / presentValues.length;
  const values = dailyValues.map((value) => (value === null ? 0 : value - mean));
  return {
    values,
    isPresent: dailyValues.map((value) => value !== null),
    missingIndexes: [...dailyValues.keys()].filter((index) => dailyValues[index] === null),
    count: presentValues.length,
    sumOfSquares: values.reduce((sum, value) => sum + value * value, 0),
  };
}

/**
 * Sums `series` over the days on which `partner` has a value `offset` days later. It subtracts the
 * few unpaired days from the totals, because a pass over every day is too slow without a JIT.
 */
function sumPairedDays(series: CenteredSeries, partner: CenteredSeries, offset: number): Moments {
  let { count, sumOfSquares } = series;
  let sum = 0;

  function excludeDay(index: number): void {
    if (!series.isPresent[index]) return;
    const value = series.values[index] ?? 0;
    count -= 1;
    sum -= value;
    sumOfSquares -= value * value;
  }

  for (const partnerIndex of partner.missingIndexes) excludeDay(partnerIndex - offset);
  for (let index = 0; index < -offset; index += 1) excludeDay(index);
  for (let index = partner.values.length - offset; index < series.values.length; index += 1) {
    excludeDay(index);
  }
  return { count, sum, sumOfSquares };
}

/** Returns the sum of squared deviations of the paired days, or null if they are constant. */
function getSpread(series: CenteredSeries, { count, sum, sumOfSquares }: Moments): number | null {
  const spread = sumOfSquares - (sum * sum) / count;
  return spread > series.sumOfSquares * CONSTANT_VARIANCE_RATIO ? spread : null;
}

function sumProducts(valuesA: number[], valuesB: number[], lagDays: number): number {
  const dayCount = Math.min(valuesA.length, valuesB.length - lagDays);
  let sum = 0;
  for (let index = 0; index < dayCount; index += 1) {
    sum += (valuesA[index] ?? 0) * (valuesB[index + lagDays] ?? 0);
  }
  return sum;
}

/**
 * Pearson r of `seriesA` against `seriesB` `lagDays` later, over the days that both have.
 * Returns null where either is constant on those days.
 */
export function correlateSeries(
  seriesA: CenteredSeries,
  seriesB: CenteredSeries,
  lagDays: number,
): Correlation | null {
  const momentsA = sumPairedDays(seriesA, seriesB, lagDays);
  const momentsB = sumPairedDays(seriesB, seriesA, -lagDays);
  const n = momentsA.count;
  if (n < 2) return null;
  const spreadA = getSpread(seriesA, momentsA);
  const spreadB = getSpread(seriesB, momentsB);
  if (spreadA === null || spreadB === null) return null;
  const covariation =
    sumProducts(seriesA.values, seriesB.values, lagDays) - (momentsA.sum * momentsB.sum) / n;
  return { r: Math.min(Math.max(covariation / Math.sqrt(spreadA * spreadB), -1), 1), n };
}
