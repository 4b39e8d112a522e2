import type { Formatter } from '../format/formatter';

/** `today`, `yesterday`, `3 days ago`. */
function formatDaysAgo(formatter: Formatter, dayCount: number): string {
  if (dayCount === 0) return 'today';
  return dayCount === 1 ? 'yesterday' : `${formatter.formatCount(dayCount, 'day')} ago`;
}

export function describeSiteUse(formatter: Formatter, daysSinceUse: number | null): string {
  return daysSinceUse === null ? 'Never used' : `Used ${formatDaysAgo(formatter, daysSinceUse)}`;
}

/** Warns that a site was used `daysSinceUse` days before a dose, which may be backdated. */
export function describeRecentUse(
  formatter: Formatter,
  daysSinceUse: number,
  isDoseToday: boolean,
): string {
  if (isDoseToday) return `You used this site ${formatDaysAgo(formatter, daysSinceUse)}.`;
  return daysSinceUse === 0
    ? 'You used this site earlier that day.'
    : `You used this site ${formatter.formatCount(daysSinceUse, 'day')} before this dose.`;
}
