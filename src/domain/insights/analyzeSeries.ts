import type { InsightSeries } from './buildInsightSeries';
import { computeInsights, countPresentDays, MIN_DAY_COUNT, type Insight } from './computeInsights';

export interface JournalInsight extends Insight {
  /** Identifies the pair, whichever of the two comes first. */
  id: string;
  seriesA: InsightSeries;
  seriesB: InsightSeries;
}

export interface Analysis {
  series: InsightSeries[];
  insights: JournalInsight[];
  /** Whether two series have enough days to be compared. */
  hasEnoughDays: boolean;
}

export function analyzeSeries(series: InsightSeries[]): Analysis {
  function getSeries(metric: string): InsightSeries {
    const match = series.find((candidate) => candidate.metric === metric);
    if (!match) throw new Error(`series has no metric "${metric}"`);
    return match;
  }

  const comparableSeries = series.filter(
    ({ values }) =>
      countPresentDays(values) >= MIN_DAY_COUNT &&
      values.some((value) => value !== null && value !== 0),
  );
  return {
    series,
    hasEnoughDays: comparableSeries.length >= 2,
    insights: computeInsights(series).map((insight) => ({
      ...insight,
      id: [insight.metricA, insight.metricB].sort().join(' '),
      seriesA: getSeries(insight.metricA),
      seriesB: getSeries(insight.metricB),
    })),
  };
}

/**
 * The strongest consistent insight. It skips pairs of two products: products that are taken
 * together correlate almost perfectly, which only restates the user's own routine.
 */
export function findTopInsight({ insights }: Analysis): JournalInsight | undefined {
  return insights.find(
    ({ evidence, seriesA, seriesB }) =>
      evidence === 'consistent' && (seriesA.kind !== 'dose' || seriesB.kind !== 'dose'),
  );
}
