/** A daily series centered on its mean, arranged for many correlations. */
export interface CenteredSeries {
  /** 0 on a missing day, so that the day adds nothing to a sum. */
  values: number[];
  isPresent: boolean[];
  presentIndexes: number[];
  missingIndexes: number[];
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
  const indexes = [...dailyValues.keys()];
  return {
    values,
    isPresent: dailyValues.map((value) => value !== null),
    presentIndexes: indexes.filter((index) => dailyValues[index] !== null),
    missingIndexes: indexes.filter((index) => dailyValues[index] === null),
    sumOfSquares: values.reduce((sum, value) => sum + value * value, 0),
  };
}

/** Sums `series` over the days that lie `offset` days before each of `indexes`. */
function sumDays(
  { values, isPresent }: CenteredSeries,
  indexes: number[],
  offset: number,
): Moments {
  let count = 0;
  let sum = 0;
  let sumOfSquares = 0;
  for (const index of indexes) {
    if (!isPresent[index - offset]) continue;
    const value = values[index - offset] ?? 0;
    count += 1;
    sum += value;
    sumOfSquares += value * value;
  }
  return { count, sum, sumOfSquares };
}

/**
 * Sums `series` over the days on which `partner` has a value `offset` days later. A pass over every
 * day is too slow without a JIT, so it visits the paired or the unpaired days, whichever are fewer.
 */
function sumPairedDays(series: CenteredSeries, partner: CenteredSeries, offset: number): Moments {
  if (partner.presentIndexes.length <= partner.missingIndexes.length) {
    return sumDays(series, partner.presentIndexes, offset);
  }
  const absentIndexes = [...partner.missingIndexes];
  for (let index = offset; index < 0; index += 1) absentIndexes.push(index);
  for (let index = partner.values.length; index < series.values.length + offset; index += 1) {
    absentIndexes.push(index);
  }
  const unpaired = sumDays(series, absentIndexes, offset);
  return {
    count: series.presentIndexes.length - unpaired.count,
    // The sum over all days is 0, because the series is centered.
    sum: -unpaired.sum,
    sumOfSquares: series.sumOfSquares - unpaired.sumOfSquares,
  };
}

/** Returns the sum of squared deviations of the paired days, or null if they are constant. */
function getSpread(series: CenteredSeries, { count, sum, sumOfSquares }: Moments): number | null {
  const spread = sumOfSquares - (sum * sum) / count;
  return spread > series.sumOfSquares * CONSTANT_VARIANCE_RATIO ? spread : null;
}

function sumProducts(seriesA: CenteredSeries, seriesB: CenteredSeries, lagDays: number): number {
  const [valuesA, valuesB] = [seriesA.values, seriesB.values];
  let sum = 0;
  for (const index of seriesA.presentIndexes) {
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
  const covariation = sumProducts(seriesA, seriesB, lagDays) - (momentsA.sum * momentsB.sum) / n;
  return { r: Math.min(Math.max(covariation / Math.sqrt(spreadA * spreadB), -1), 1), n };
}
