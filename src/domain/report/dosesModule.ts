import { formatDose } from '../doses/formatDose';
import { SITES, type SiteCode } from '../doses/sites';
import { isSameAmount, type MarkedDose } from '../progress/doseMarks';
import { computeAdherence, type Adherence } from '../schedules/adherence';
import { describeSchedule } from '../schedules/describeSchedule';
import type { Occurrence } from '../schedules/occurrences';
import { getActiveRange, type ScheduleVersion } from '../schedules/scheduleRule';
import type { Timestamp } from '../time/timestamp';
import {
  MISSING_VALUE,
  type Block,
  type Figure,
  type ModuleContent,
  type ReportContext,
  type TableBlock,
} from './reportDocument';

/** A dose that differs from day to day would otherwise fill the first page. */
const MAX_SUMMARY_CHANGE_COUNT = 4;

type ReportedDose = MarkedDose &
  Timestamp & { productId: string; siteCode: SiteCode | null; notes: string };

export interface DoseRecords {
  products: { id: string; name: string }[];
  /** Oldest first. */
  doses: ReportedDose[];
  occurrences: Occurrence[];
  scheduleVersions: ScheduleVersion[];
}

function formatAdherence({ takenCount, totalCount, ratio }: Adherence): string {
  return ratio === null
    ? MISSING_VALUE
    : `${takenCount} of ${totalCount} (${Math.round(ratio * 100)}%)`;
}

/** `2.5 mg from 2 Jan, then 5 mg from 16 Nov`. */
function describeDoseChanges(doses: ReportedDose[], { formatter }: ReportContext): string {
  const changes = doses.filter((dose, index) => {
    const previousDose = doses[index - 1];
    return !previousDose || !isSameAmount(previousDose, dose);
  });
  const latestChanges = changes
    .slice(-MAX_SUMMARY_CHANGE_COUNT)
    .map(
      (dose) =>
        `${formatDose(formatter, dose)} from ${formatter.formatDate(dose.localDate, 'medium')}`,
    );
  const omittedCount = changes.length - latestChanges.length;
  const lead = omittedCount > 0 ? [formatter.formatCount(omittedCount, 'earlier amount')] : [];
  return [...lead, ...latestChanges].join(', then ') || 'None logged';
}

function createProductTable(records: DoseRecords, context: ReportContext): TableBlock {
  return {
    type: 'table',
    title: 'Products and dose changes',
    columns: [
      { header: 'Product' },
      { header: 'Logged dose', isWide: true },
      { header: 'Doses', isNumeric: true },
      { header: 'Scheduled and taken', isNumeric: true },
    ],
    rows: records.products.flatMap(({ id, name }) => {
      const doses = records.doses.filter(({ productId }) => productId === id);
      const adherence = computeAdherence(
        records.occurrences.filter(({ productId }) => productId === id),
      );
      if (doses.length === 0 && adherence.totalCount === 0) return [];
      return [
        [
          name,
          describeDoseChanges(doses, context),
          String(doses.length),
          formatAdherence(adherence),
        ],
      ];
    }),
  };
}

function createAdherenceFigure(adherence: Adherence): Figure {
  const { ratio, takenCount, totalCount } = adherence;
  return {
    label: 'Adherence',
    value: ratio === null ? MISSING_VALUE : `${Math.round(ratio * 100)}%`,
    detail:
      ratio === null ? 'nothing was scheduled' : `${takenCount} of ${totalCount} scheduled doses`,
  };
}

export function createDosesContent(
  records: DoseRecords,
  context: ReportContext,
): ModuleContent | null {
  const { formatter, range } = context;
  const adherence = computeAdherence(records.occurrences);
  if (records.doses.length === 0 && adherence.totalCount === 0) return null;

  const productNames = new Map(records.products.map(({ id, name }) => [id, name]));
  const getName = (productId: string): string => productNames.get(productId) ?? MISSING_VALUE;
  const formatDay = (localDate: string): string => formatter.formatDate(localDate, 'medium');
  const loggedFigure = {
    label: 'Doses logged',
    value: formatter.formatNumber(records.doses.length),
  };
  const figures: Figure[] = [
    loggedFigure,
    createAdherenceFigure(adherence),
    { label: 'Skipped', value: formatter.formatNumber(adherence.skippedCount) },
    { label: 'Not logged', value: formatter.formatNumber(adherence.missedCount) },
  ];
  const scheduleTable: Block = {
    type: 'table',
    title: 'Schedules',
    columns: [
      { header: 'Product' },
      { header: 'Schedule', isWide: true },
      { header: 'From' },
      { header: 'To' },
    ],
    rows: records.scheduleVersions.flatMap((version) => {
      const activeRange = getActiveRange(version, range);
      if (activeRange === null) return [];
      return [
        [
          getName(version.productId),
          describeSchedule(version, formatter),
          formatDay(activeRange.from),
          formatDay(activeRange.to),
        ],
      ];
    }),
  };
  const doseTable: Block = {
    type: 'table',
    title: 'Every dose',
    columns: [
      { header: 'Date' },
      { header: 'Time' },
      { header: 'Product' },
      { header: 'Dose', isNumeric: true },
      { header: 'Site' },
      { header: 'Notes', isWide: true },
    ],
    rows: records.doses.map((dose) => [
      formatDay(dose.localDate),
      formatter.formatTime(dose.localTime),
      getName(dose.productId),
      formatDose(formatter, dose),
      dose.siteCode === null ? MISSING_VALUE : SITES[dose.siteCode].label,
      dose.notes,
    ]),
  };
  return {
    summaryFigure: adherence.ratio === null ? loggedFigure : createAdherenceFigure(adherence),
    summaryBlocks: [createProductTable(records, context)],
    blocks: [{ type: 'figures', figures }, scheduleTable, doseTable],
  };
}
