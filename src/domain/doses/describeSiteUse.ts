import type { Formatter } from '../format/formatter';

/** `today`, `yesterday`, `3 days ago`. */
export function formatDaysAgo(formatter: Formatter, dayCount: number): string {
  if (dayCount <= 0) return 'today';
  return dayCount === 1 ? 'yesterday' : `${formatter.formatCount(dayCount, 'day')} ago`;
}

export function describeSiteUse(formatter: Formatter, daysSinceUse: number | null): string {
  return daysSinceUse === null ? 'Never used' : `Used ${formatDaysAgo(formatter, daysSinceUse)}`;
}
