import { getLabFlag, isFlagged, LAB_FLAG_LABELS } from '../labs/labFlag';
import type { LabResult } from '../labs/labResult';
import { formatLabResult, formatReferenceRange } from '../labs/labValueText';
import { createMarkerChart } from '../labs/markerChart';
import { groupIntoSeries, hasMixedRanges, type MarkerSeries } from '../labs/markerSeries';
import {
  MISSING_VALUE,
  type Block,
  type Column,
  type ModuleContent,
  type ReportContext,
  type TableBlock,
} from './reportDocument';
import { createSummaryTable } from './summaryTable';

const RESULT_COLUMNS: Column[] = [
  { header: 'Marker', isWide: true },
  { header: 'Date', isUnbroken: true },
  { header: 'Result', isNumeric: true },
  { header: 'Reference', isNumeric: true },
  { header: 'Flag', isUnbroken: true },
];

/** A shape as well as a word, so that a flag stands out in black and white. */
function formatFlag(result: LabResult): string {
  const flag = getLabFlag(result);
  const symbol = { high: '▲ ', low: '▼ ', inRange: '', undetermined: '', noRange: '' }[flag];
  return `${symbol}${LAB_FLAG_LABELS[flag]}`;
}

/** `results` are newest first. */
export function createBloodworkContent(
  results: LabResult[],
  { formatter }: ReportContext,
): ModuleContent | null {
  if (results.length === 0) return null;

  function formatResult(result: LabResult, { fractionDigits }: MarkerSeries): string[] {
    return [
      result.name,
      formatter.formatDate(result.localDate, 'medium'),
      formatLabResult(formatter, result, fractionDigits),
      formatReferenceRange(formatter, result) ?? MISSING_VALUE,
      formatFlag(result),
    ];
  }

  const allSeries = groupIntoSeries(results).sort((first, second) =>
    first.latest.nameKey.localeCompare(second.latest.nameKey),
  );
  const charts = allSeries
    .filter((series) => series.results.length > 1)
    .map((series): Block => ({
      type: 'chart',
      title: series.latest.unit
        ? `${series.latest.name} (${series.latest.unit})`
        : series.latest.name,
      description: createMarkerChart(series, formatter),
      caption: hasMixedRanges(series) ? 'The band is the newest reference range.' : undefined,
      isHalfWidth: true,
    }));
  const flaggedRows = allSeries
    .filter(({ latest }) => isFlagged(latest))
    .map((series) => formatResult(series.latest, series));
  const flaggedTable: TableBlock = {
    type: 'table',
    title: 'Flagged at the latest test',
    columns: RESULT_COLUMNS,
    rows: flaggedRows,
  };
  return {
    summaryFigure: {
      label: 'Flagged labs',
      value: formatter.formatNumber(results.filter(isFlagged).length),
      detail: `of ${formatter.formatCount(results.length, 'result')}, ${flaggedRows.length} still flagged`,
    },
    summaryBlocks: [createSummaryTable(flaggedTable, 'bloodwork')],
    blocks: [
      {
        type: 'table',
        columns: [...RESULT_COLUMNS, { header: 'Lab' }],
        rows: allSeries.flatMap((series) =>
          series.results.map((result) => [
            ...formatResult(result, series),
            result.labName ?? MISSING_VALUE,
          ]),
        ),
      },
      { type: 'note', text: 'Each result is flagged against the range that was entered with it.' },
      ...charts,
    ],
  };
}
