import { SEVERITY_LABELS } from '../sideEffects/sideEffect';
import { summarizeSymptoms } from '../sideEffects/symptoms';
import type { Timestamp } from '../time/timestamp';
import {
  MISSING_VALUE,
  type ModuleContent,
  type ReportContext,
  type TableBlock,
} from './reportDocument';
import { createSummaryTable } from './summaryTable';

interface ReportedSideEffect extends Timestamp {
  symptom: string;
  severity: number;
  durationMin: number | null;
  notes: string;
}

function formatSeverity(severity: number): string {
  return `${severity} (${SEVERITY_LABELS[severity - 1]})`;
}

/** `sideEffects` are oldest first. */
export function createSideEffectsContent(
  sideEffects: ReportedSideEffect[],
  { formatter }: ReportContext,
): ModuleContent | null {
  if (sideEffects.length === 0) return null;
  const summaries = summarizeSymptoms(sideEffects);
  const symptomTable: TableBlock = {
    type: 'table',
    title: 'By symptom',
    columns: [
      { header: 'Symptom', isWide: true },
      { header: 'Times', isNumeric: true },
      { header: 'Average severity (1–5)', isNumeric: true },
      { header: 'Highest', isNumeric: true },
    ],
    rows: summaries.map(({ symptom, count, meanSeverity, maxSeverity }) => [
      symptom,
      formatter.formatNumber(count),
      formatter.formatNumber(meanSeverity, 1, 1),
      formatSeverity(maxSeverity),
    ]),
  };
  const entryTable: TableBlock = {
    type: 'table',
    title: 'Every entry',
    columns: [
      { header: 'Date', isUnbroken: true },
      { header: 'Time', isUnbroken: true },
      { header: 'Symptom' },
      { header: 'Severity', isUnbroken: true },
      { header: 'Lasted', isNumeric: true },
      { header: 'Notes', isWide: true },
    ],
    rows: sideEffects.map((entry) => [
      formatter.formatDate(entry.localDate, 'medium'),
      formatter.formatTime(entry.localTime),
      entry.symptom,
      formatSeverity(entry.severity),
      entry.durationMin === null ? MISSING_VALUE : formatter.formatDuration(entry.durationMin),
      entry.notes,
    ]),
  };
  const highestSeverity = Math.max(...summaries.map(({ maxSeverity }) => maxSeverity));
  return {
    summaryFigure: {
      label: 'Side effects',
      value: formatter.formatNumber(sideEffects.length),
      detail: `highest severity ${highestSeverity} of 5`,
    },
    summaryBlocks: [
      createSummaryTable({ ...symptomTable, title: 'Most frequent side effects' }, 'sideEffects'),
    ],
    blocks: [symptomTable, entryTable],
  };
}
