import { SITE_CODES, SITES } from '../doses/sites';
import type { Formatter } from '../format/formatter';
import { listAmountChanges } from '../progress/doseMarks';
import { describeSchedule } from '../schedules/describeSchedule';
import { getActiveRange } from '../schedules/scheduleRule';
import {
  formatAmount,
  type DoseRecords,
  type ProductHistory,
  type ReportedDose,
} from './doseRecords';
import { MISSING_VALUE, type ReportContext, type TableBlock } from './reportDocument';

const MAX_FULL_LOG_COUNT = 120;

export function createScheduleTable(
  { products, scheduleVersions }: DoseRecords,
  { range, formatter }: ReportContext,
): TableBlock {
  return {
    type: 'table',
    title: 'Schedules',
    columns: [
      { header: 'Product' },
      { header: 'Schedule', isWide: true },
      { header: 'From', isUnbroken: true },
      { header: 'To', isUnbroken: true },
    ],
    rows: scheduleVersions.flatMap((version) => {
      const activeRange = getActiveRange(version, range);
      if (activeRange === null) return [];
      return [
        [
          products.find(({ id }) => id === version.productId)?.name ?? MISSING_VALUE,
          describeSchedule(version, formatter),
          formatter.formatDate(activeRange.from, 'medium'),
          formatter.formatDate(activeRange.to, 'medium'),
        ],
      ];
    }),
  };
}

export function createSiteTable(doses: ReportedDose[], formatter: Formatter): TableBlock {
  return {
    type: 'table',
    title: 'Sites',
    columns: [{ header: 'Site' }, { header: 'Doses', isNumeric: true }],
    rows: SITE_CODES.flatMap((code) => {
      const doseCount = doses.filter(({ siteCode }) => siteCode === code).length;
      return doseCount === 0 ? [] : [[SITES[code].label, formatter.formatNumber(doseCount)]];
    }),
  };
}

function selectNotableDoses(doses: ReportedDose[]): ReportedDose[] {
  const changes = new Set(listAmountChanges(doses));
  return doses.filter((dose) => changes.has(dose) || dose.notes !== '');
}

/** Above `MAX_FULL_LOG_COUNT` doses, it lists only the notable ones, so that it stays readable. */
export function createDoseLogTable(histories: ProductHistory[], formatter: Formatter): TableBlock {
  const isComplete = histories.flatMap(({ doses }) => doses).length <= MAX_FULL_LOG_COUNT;
  const entries = histories
    .flatMap(({ product, doses }) =>
      (isComplete ? doses : selectNotableDoses(doses)).map((dose) => ({ product, dose })),
    )
    .sort((first, second) => first.dose.at - second.dose.at);
  return {
    type: 'table',
    title: isComplete ? 'Every dose' : 'First doses, changes and doses with a note',
    columns: [
      { header: 'Date', isUnbroken: true },
      { header: 'Time', isUnbroken: true },
      { header: 'Product' },
      { header: 'Dose', isNumeric: true },
      { header: 'Site', isUnbroken: true },
      { header: 'Notes', isWide: true },
    ],
    rows: entries.map(({ product, dose }) => [
      formatter.formatDate(dose.localDate, 'medium'),
      formatter.formatTime(dose.localTime),
      product.name,
      formatAmount(formatter, dose, product),
      dose.siteCode === null ? MISSING_VALUE : SITES[dose.siteCode].label,
      dose.notes,
    ]),
  };
}
