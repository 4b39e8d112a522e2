import type { Formatter } from '../format/formatter';
import type { JournalInsight } from './analyzeSeries';
import type { FixedMetric, InsightSeries } from './buildInsightSeries';

interface MetricWording {
  name: string;
  /** Completes "on days with …". */
  highValue: string;
  /** Starts the sentence of a consistent insight. */
  habit: string;
  /** Starts the sentence of an inconclusive one, which claims nothing beyond the past. */
  past: string;
  directions: [more: string, less: string];
}

const WORDINGS: Record<FixedMetric, MetricWording> = {
  sleepDuration: {
    name: 'Sleep',
    highValue: 'longer sleep',
    habit: 'You tend to sleep',
    past: 'You slept',
    directions: ['longer', 'less'],
  },
  sleepQuality: {
    name: 'Sleep quality',
    highValue: 'better sleep',
    habit: 'You tend to sleep',
    past: 'You slept',
    directions: ['better', 'worse'],
  },
  steps: {
    name: 'Steps',
    highValue: 'more steps',
    habit: 'You tend to walk',
    past: 'You walked',
    directions: ['more', 'less'],
  },
  kcal: {
    name: 'Calories',
    highValue: 'more calories',
    habit: 'You tend to eat',
    past: 'You ate',
    directions: ['more', 'less'],
  },
  water: {
    name: 'Water',
    highValue: 'more water',
    habit: 'You tend to drink',
    past: 'You drank',
    directions: ['more', 'less'],
  },
  symptomCount: {
    name: 'Side effects',
    highValue: 'more side effects',
    habit: 'You tend to log',
    past: 'You logged',
    directions: ['more side effects', 'fewer side effects'],
  },
  mood: {
    name: 'Mood',
    highValue: 'a better mood',
    habit: 'Your mood tends to be',
    past: 'Mood was',
    directions: ['higher', 'lower'],
  },
  energy: {
    name: 'Energy',
    highValue: 'higher energy',
    habit: 'Your energy tends to be',
    past: 'Energy was',
    directions: ['higher', 'lower'],
  },
  weightChange: {
    name: 'Weight change',
    highValue: 'a rise in weight',
    habit: 'Your weight tends to lean',
    past: 'Weight leaned',
    directions: ['upward', 'downward'],
  },
};

const LAG_LABELS = ['same day', '1 day later', '2 days later'];

export const EVIDENCE_LABELS = { consistent: 'Consistent', inconclusive: 'Could be chance' };

function getWording(series: InsightSeries): MetricWording {
  if (series.kind !== 'dose') return WORDINGS[series.kind];
  const { name } = series.product;
  return {
    name,
    highValue: series.values.includes(0) ? name : `a higher dose of ${name}`,
    habit: 'You tend to log',
    past: 'You logged',
    directions: [`more ${name}`, `less ${name}`],
  };
}

export function getMetricName(series: InsightSeries): string {
  return getWording(series).name;
}

function isSleep({ kind }: InsightSeries): boolean {
  return kind === 'sleepDuration' || kind === 'sleepQuality';
}

/** A night belongs to its wake date, so it precedes the other records of that date. */
function describeTiming({ seriesA, seriesB, lagDays }: JournalInsight): string {
  if (lagDays === 0 && isSleep(seriesA)) return isSleep(seriesB) ? 'on nights with' : 'after';
  if (lagDays === 0) return 'on days with';
  const period = isSleep(seriesB) ? 'night' : 'day';
  return lagDays === 1 ? `the ${period} after` : `two ${period}s after`;
}

/** `Your mood tends to be higher after longer sleep`. */
export function describeInsight(insight: JournalInsight): string {
  const { habit, past, directions } = getWording(insight.seriesB);
  return [
    insight.evidence === 'consistent' ? habit : past,
    directions[insight.r > 0 ? 0 : 1],
    describeTiming(insight),
    getWording(insight.seriesA).highValue,
  ].join(' ');
}

export function describeStrength(r: number): string {
  if (Math.abs(r) >= 0.6) return 'Strong';
  return Math.abs(r) >= 0.4 ? 'Moderate' : 'Weak';
}

function formatCorrelation(r: number, formatter: Formatter): string {
  return `${r < 0 ? '−' : ''}${formatter.formatNumber(Math.abs(r), 2, 2)}`;
}

function describeLag(lagDays: number): string {
  return LAG_LABELS[lagDays] ?? `${lagDays} days later`;
}

/** `Strong · r = 0.62 · 74 days · same day`. */
export function describeFigures({ r, n, lagDays }: JournalInsight, formatter: Formatter): string {
  return [
    describeStrength(r),
    `r = ${formatCorrelation(r, formatter)}`,
    formatter.formatCount(n, 'day'),
    describeLag(lagDays),
  ].join(' · ');
}
