import { getMeanValue, type DailySeries } from '../charts/dailySeries';
import { countDaysBetween, fromDayNumber, toDayNumber, type DateRange } from '../time/localDate';
import { MISSING_VALUE, type Figure, type ReportContext, type TableBlock } from './reportDocument';

const MAX_DAILY_DAY_COUNT = 31;
const MAX_WEEKLY_DAY_COUNT = 182;

export interface Measure {
  name: string;
  series: DailySeries;
  formatValue(value: number): string;
}

interface Period {
  title: string;
  header: string;
  /** Returns the first day of the period that holds `dayNumber`. */
  getFirstDay(dayNumber: number): number;
  dateStyle: 'weekdayAndDate' | 'medium' | 'monthAndYear';
}

function countDays({ from, to }: DateRange): number {
  return countDaysBetween(from, to) + 1;
}

/** Otherwise, the table of `range` holds averages. */
export function isListedByDay(range: DateRange): boolean {
  return countDays(range) <= MAX_DAILY_DAY_COUNT;
}

function choosePeriod({ range }: ReportContext): Period {
  if (isListedByDay(range)) {
    return {
      title: 'By day',
      header: 'Day',
      getFirstDay: (day) => day,
      dateStyle: 'weekdayAndDate',
    };
  }
  if (countDays(range) <= MAX_WEEKLY_DAY_COUNT) {
    const firstDay = toDayNumber(range.from);
    return {
      title: 'Daily average by week',
      header: 'Week from',
      getFirstDay: (day) => day - ((day - firstDay) % 7),
      dateStyle: 'medium',
    };
  }
  return {
    title: 'Daily average by month',
    header: 'Month',
    getFirstDay: (day) => day + 1 - Number(fromDayNumber(day).slice(8)),
    dateStyle: 'monthAndYear',
  };
}

function formatMean({ series, formatValue }: Measure): string {
  const mean = getMeanValue(series);
  return mean === null ? MISSING_VALUE : formatValue(mean);
}

/** One row per day, week or month that has a value. Days without one do not count. */
export function createPeriodTable(measures: Measure[], context: ReportContext): TableBlock {
  const period = choosePeriod(context);
  const measuresByPeriod = new Map<number, Measure[]>();
  measures.forEach(({ series }, measureIndex) => {
    for (const point of series) {
      const firstDay = period.getFirstDay(point.x);
      const periodMeasures =
        measuresByPeriod.get(firstDay) ?? measures.map((measure) => ({ ...measure, series: [] }));
      periodMeasures[measureIndex]?.series.push(point);
      measuresByPeriod.set(firstDay, periodMeasures);
    }
  });
  return {
    type: 'table',
    title: period.title,
    columns: [
      { header: period.header },
      ...measures.map(({ name }) => ({ header: name, isNumeric: true })),
    ],
    rows: [...measuresByPeriod]
      .sort(([firstDayA], [firstDayB]) => firstDayA - firstDayB)
      .map(([firstDay, periodMeasures]) => [
        context.formatter.formatDate(fromDayNumber(firstDay), period.dateStyle),
        ...periodMeasures.map(formatMean),
      ]),
  };
}

export function createMeanFigure(measure: Measure, { formatter }: ReportContext): Figure {
  return {
    label: measure.name,
    value: formatMean(measure),
    detail: `average of ${formatter.formatCount(measure.series.length, 'day')}`,
  };
}
