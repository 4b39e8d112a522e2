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
} from './reportDocument';

const MAX_SUMMARY_ROW_COUNT = 5;

const RESULT_COLUMNS: Column[] = [
  { header: 'Marker', isWide: true },
  { header: 'Date' },
  { header: 'Lab' },
  { header: 'Result', isNumeric: true },
  { header: 'Reference', isNumeric: true },
  { header: 'Flag' },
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

  function listRows({ results: seriesResults, fractionDigits }: MarkerSeries): string[][] {
    return seriesResults.map((result) => [
      result.name,
      formatter.formatDate(result.localDate, 'medium'),
      result.labName ?? MISSING_VALUE,
      formatLabResult(formatter, result, fractionDigits),
      formatReferenceRange(formatter, result) ?? MISSING_VALUE,
      formatFlag(result),
    ]);
  }

  const allSeries = groupIntoSeries(results);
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
    .flatMap((series) => listRows({ ...series, results: [series.latest] }));
  const summaryBlocks: Block[] = [
    {
      type: 'table',
      title: 'Flagged at the latest test',
      columns: RESULT_COLUMNS,
      rows: flaggedRows.slice(0, MAX_SUMMARY_ROW_COUNT),
    },
  ];
  if (flaggedRows.length > MAX_SUMMARY_ROW_COUNT) {
    summaryBlocks.push({
      type: 'note',
      text: `${flaggedRows.length - MAX_SUMMARY_ROW_COUNT} more under Bloodwork.`,
    });
  }
  return {
    summaryFigure: {
      label: 'Flagged labs',
      value: formatter.formatNumber(results.filter(isFlagged).length),
      detail: `of ${formatter.formatCount(results.length, 'result')}`,
    },
    summaryBlocks,
    blocks: [
      { type: 'table', columns: RESULT_COLUMNS, rows: allSeries.flatMap(listRows) },
      { type: 'note', text: 'Each result is flagged against the range that was entered with it.' },
      ...charts,
    ],
  };
}
