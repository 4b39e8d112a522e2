import { formatDose } from '../doses/formatDose';
import { SITE_CODES, SITES, type SiteCode } from '../doses/sites';
import { listAmountChanges, type MarkedDose } from '../progress/doseMarks';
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
const MAX_FULL_LOG_COUNT = 120;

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

/** `2.5 mg, then 5 mg from 16 Nov`. The first amount has no date: it may predate the period. */
function describeDoseChanges(doses: ReportedDose[], { formatter }: ReportContext): string {
  const [firstDose, ...changes] = listAmountChanges(doses);
  if (!firstDose) return 'None logged';
  const latestChanges = changes
    .slice(-MAX_SUMMARY_CHANGE_COUNT)
    .map(
      (dose) =>
        `${formatDose(formatter, dose)} from ${formatter.formatDate(dose.localDate, 'medium')}`,
    );
  const omittedCount = changes.length - latestChanges.length;
  const omission = omittedCount > 0 ? [formatter.formatCount(omittedCount, 'other change')] : [];
  return [formatDose(formatter, firstDose), ...omission, ...latestChanges].join(', then ');
}

/** Over a long period, only the doses that tell something new, so that the log stays readable. */
function selectListedDoses({ products, doses }: DoseRecords): ReportedDose[] {
  if (doses.length <= MAX_FULL_LOG_COUNT) return doses;
  const changes = new Set(
    products.flatMap(({ id }) =>
      listAmountChanges(doses.filter(({ productId }) => productId === id)),
    ),
  );
  return doses.filter((dose) => changes.has(dose) || dose.notes !== '');
}

function createSiteTable(doses: ReportedDose[]): TableBlock {
  return {
    type: 'table',
    title: 'Sites',
    columns: [{ header: 'Site' }, { header: 'Doses', isNumeric: true }],
    rows: SITE_CODES.flatMap((code) => {
      const doseCount = doses.filter(({ siteCode }) => siteCode === code).length;
      return doseCount === 0 ? [] : [[SITES[code].label, String(doseCount)]];
    }),
  };
}

function createProductTable(records: DoseRecords, context: ReportContext): TableBlock {
  return {
    type: 'table',
    title: 'Products and dose changes',
    columns: [
      { header: 'Product' },
      { header: 'Logged dose', isWide: true },
      { header: 'Doses', isNumeric: true },
      { header: 'Taken of scheduled', isNumeric: true },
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
  const listedDoses = selectListedDoses(records);
  const doseTable: Block = {
    type: 'table',
    title:
      listedDoses === records.doses ? 'Every dose' : 'First doses, changes and doses with a note',
    columns: [
      { header: 'Date' },
      { header: 'Time' },
      { header: 'Product' },
      { header: 'Dose', isNumeric: true },
      { header: 'Site' },
      { header: 'Notes', isWide: true },
    ],
    rows: listedDoses.map((dose) => [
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
    blocks: [
      { type: 'figures', figures },
      scheduleTable,
      createSiteTable(records.doses),
      doseTable,
    ],
  };
}
