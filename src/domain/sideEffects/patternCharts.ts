import type { ChartDescription } from '../charts/chartDescription';
import { createCategoryAxis, createDateAxis } from '../charts/xAxes';
import type { Formatter } from '../format/formatter';
import { fromDayNumber, toDayNumber, type DateRange, type LocalDate } from '../time/localDate';
import { getShare, LAST_DAY_BIN, type DoseRatio } from './patterns';

/** `5 of 12 doses`. */
export function formatDoseRatio(formatter: Formatter, ratio: DoseRatio): string {
  return `${formatter.formatNumber(ratio.followedCount)} of ${formatter.formatCount(ratio.doseCount, 'dose')}`;
}

function describeDay(day: number): string {
  if (day === 0) return 'in the first 24 hours';
  if (day === LAST_DAY_BIN) return `${day} or more days after`;
  return `${day * 24} to ${(day + 1) * 24} hours after`;
}

/** Names the day with the highest count, or says that no symptom followed. */
export function describePeakDay(formatter: Formatter, byDay: DoseRatio[]): string {
  const counts = byDay.map(({ followedCount }) => followedCount);
  const peakDay = counts.indexOf(Math.max(...counts));
  const peak = byDay[peakDay];
  if (!peak || peak.followedCount === 0) return 'Not logged after any of these doses.';
  return `Most often ${describeDay(peakDay)}: ${formatDoseRatio(formatter, peak)}.`;
}

export function createDaysSinceDoseChart(
  formatter: Formatter,
  byDay: DoseRatio[],
): ChartDescription {
  const points = byDay.map((ratio, day) => ({ x: day, y: 100 * getShare(ratio) }));
  const ratioTexts = byDay.map((ratio) => formatDoseRatio(formatter, ratio));
  const labels = byDay.map((_, day) => (day === LAST_DAY_BIN ? `${day}+` : String(day)));
  return {
    summary: ratioTexts.map((text, day) => `${text} ${describeDay(day)}`).join('; '),
    xAxis: createCategoryAxis(labels, 'Days since the dose'),
    yAxis: { formatTick: (percent) => `${percent}%`, includedValues: [0, 10], minStep: 1 },
    layers: [{ type: 'bars', points, color: 'danger' }],
    readout: {
      points,
      describePoint: (_, day) => ({ value: ratioTexts[day] ?? '', caption: describeDay(day) }),
    },
  };
}

/** Each entry at its severity, over a tick for each dose. */
export function createTimelineChart(
  formatter: Formatter,
  range: DateRange,
  entries: { localDate: LocalDate; severity: number }[],
  doseDates: LocalDate[],
): ChartDescription {
  const points = entries.map(({ localDate, severity }) => ({
    x: toDayNumber(localDate),
    y: severity,
  }));
  const entryCountText = formatter.formatCount(entries.length, 'entry', 'entries');
  return {
    summary: `${entryCountText} and ${formatter.formatCount(doseDates.length, 'dose')} since ${formatter.formatDate(range.from, 'medium')}`,
    xAxis: createDateAxis(range, formatter),
    // The unlabelled 0 keeps severity 1 clear of the dose ticks.
    yAxis: {
      formatTick: (severity) => (severity === 0 ? '' : String(severity)),
      fixedTicks: [0, 1, 2, 3, 4, 5],
    },
    layers: [
      { type: 'events', positions: doseDates.map(toDayNumber), color: 'accent' },
      { type: 'points', points, color: 'danger' },
    ],
    readout: {
      points,
      describePoint: ({ x, y }) => ({
        value: `Severity ${y}`,
        caption: formatter.formatDate(fromDayNumber(x), 'weekdayAndDate'),
      }),
    },
  };
}
