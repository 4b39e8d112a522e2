import { computeAdherence, type Adherence } from '../schedules/adherence';
import { createDoseCharts } from './doseCharts';
import { listProductHistories, type DoseRecords, type ProductHistory } from './doseRecords';
import { createDoseLogTable, createScheduleTable, createSiteTable } from './doseTables';
import { createProductTable, formatPercentage } from './productTable';
import {
  MISSING_VALUE,
  type Figure,
  type ModuleContent,
  type ReportContext,
} from './reportDocument';
import { createSummaryTable, MAX_SUMMARY_ROW_COUNT } from './summaryTable';

/** A dose that differs from day to day would otherwise fill the page. */
const MAX_CHANGE_COUNT = 4;
/** With more products than this, the first page has room for only the latest change of each. */
const MAX_DETAILED_PRODUCT_COUNT = 2;

function createAdherenceFigure({ ratio, takenCount, totalCount }: Adherence): Figure {
  return {
    label: 'Adherence',
    value: ratio === null ? MISSING_VALUE : formatPercentage(ratio),
    detail:
      ratio === null ? 'nothing was scheduled' : `${takenCount} of ${totalCount} scheduled doses`,
  };
}

function isInjected({ doses }: ProductHistory): boolean {
  return doses.some(({ siteCode }) => siteCode !== null);
}

function getLatestDoseAt({ doses }: ProductHistory): number {
  return doses.at(-1)?.at ?? 0;
}

/** Injected products first, then by latest dose, so that daily capsules cannot displace a weekly pen. */
function compareByRelevance(first: ProductHistory, second: ProductHistory): number {
  return (
    Number(isInjected(second)) - Number(isInjected(first)) ||
    getLatestDoseAt(second) - getLatestDoseAt(first)
  );
}

export function createDosesContent(
  records: DoseRecords,
  context: ReportContext,
): ModuleContent | null {
  const { formatter } = context;
  const histories = listProductHistories(records).sort(compareByRelevance);
  if (histories.length === 0) return null;

  const adherence = computeAdherence(records.occurrences);
  const adherenceFigure = createAdherenceFigure(adherence);
  const loggedFigure = {
    label: 'Doses logged',
    value: formatter.formatNumber(records.doses.length),
  };
  const figures: Figure[] = [
    loggedFigure,
    adherenceFigure,
    { label: 'Skipped', value: formatter.formatNumber(adherence.skippedCount) },
    { label: 'Not logged', value: formatter.formatNumber(adherence.missedCount) },
  ];
  const maxChangeCount = histories.length > MAX_DETAILED_PRODUCT_COUNT ? 1 : MAX_CHANGE_COUNT;
  const productTable = createProductTable(histories, maxChangeCount, formatter);
  const isSummaryShortened = histories.length > MAX_SUMMARY_ROW_COUNT;
  return {
    summaryFigure: adherence.ratio === null ? loggedFigure : adherenceFigure,
    summaryBlocks: [createSummaryTable(productTable, 'doses')],
    blocks: [
      { type: 'figures', figures },
      ...(isSummaryShortened ? [productTable] : []),
      ...createDoseCharts(histories, context),
      createScheduleTable(records, context),
      createSiteTable(records.doses, formatter),
      createDoseLogTable(histories, formatter),
    ],
  };
}
