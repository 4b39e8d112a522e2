import { z } from 'zod';
import type { ChartDescription } from '../charts/chartDescription';
import { createDailyChart, type DailyChartInput } from '../charts/dailyChart';

const RATING_MESSAGE = 'Choose a rating from 1 to 5.';

export const ratingSchema = z.int(RATING_MESSAGE).min(1, RATING_MESSAGE).max(5, RATING_MESSAGE);

export const RATING_SCALES = {
  mood: { name: 'Mood', color: 'warning', labels: ['Very low', 'Low', 'Okay', 'Good', 'Great'] },
  energy: { name: 'Energy', color: 'premium', labels: ['Drained', 'Low', 'Okay', 'Good', 'High'] },
  sleepQuality: {
    name: 'Sleep quality',
    color: 'sleep',
    labels: ['Very poor', 'Poor', 'Okay', 'Good', 'Great'],
  },
} as const;

export type RatingScale = keyof typeof RATING_SCALES;

/** The word for the whole rating nearest to `rating`. */
export function getRatingLabel(scale: RatingScale, rating: number): string {
  return RATING_SCALES[scale].labels[Math.round(rating) - 1] ?? '';
}

export function createRatingChart(scale: RatingScale, input: DailyChartInput): ChartDescription {
  const { name, color } = RATING_SCALES[scale];
  const { formatNumber } = input.formatter;
  return createDailyChart(input, {
    name,
    color,
    type: 'trend',
    yAxis: { formatTick: formatNumber, fixedTicks: [1, 3, 5] },
    formatValue: (rating) => `${formatNumber(rating, 1)} of 5`,
  });
}
