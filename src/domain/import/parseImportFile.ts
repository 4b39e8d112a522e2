import type { Column } from './columns';
import type { AmbiguousCell, ImportOptions, ParseResult, SkippedEntry } from './importTypes';
import { dependsOnDateOrder, detectDateOrder } from './parseDateTime';
import { readDatedRows, selectFirstTable } from './readDatedRows';
import { readEntries, selectLayoutColumns } from './readEntries';
import { getCell, readTable, type TableRow } from './readTable';
import { lacksWeightUnit } from './readWeights';
import { collectEntries, sortByLine } from './skippedEntries';

export const MAX_IMPORT_MEGABYTES = 20;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

/** A NUL in the first characters marks a workbook, an archive or UTF-16 text. */
const BINARY_PROBE_LENGTH = 16;

function findTextProblem(text: string): string | null {
  if (text.length > MAX_IMPORT_BYTES) return `The file is larger than ${MAX_IMPORT_MEGABYTES} MB.`;
  if (text.trim() === '') return 'The file is empty.';
  if (text.slice(0, BINARY_PROBE_LENGTH).includes('\0')) {
    return 'This is not a CSV file that Ampoule can read. Unzip it if it is an archive, or save it from your spreadsheet as “CSV UTF-8”.';
  }
  return null;
}

function toAmbiguousCell(row: TableRow | undefined, column?: Column): AmbiguousCell | null {
  return row ? { lineNumber: row.lineNumber, text: getCell(row, column) } : null;
}

/** Parses a Shotsy export, a weight table, or Ampoule's own dose or weight export. Never throws. */
export function parseImportFile(text: string, options: ImportOptions = {}): ParseResult {
  const problem = findTextProblem(text);
  if (problem) return { status: 'rejected', reason: problem };
  const table = readTable(text);
  if ('reason' in table) return table;

  const columns = selectLayoutColumns(table);
  const skippedRows: SkippedEntry[] = [];
  const rows = collectEntries(selectFirstTable(table, columns), skippedRows);
  if (rows.length === 0) {
    return { status: 'rejected', reason: 'The file has column names, but no rows below them.' };
  }

  const orderDependentRows = rows.filter((row) => dependsOnDateOrder(getCell(row, columns.date)));
  const dateOrder =
    detectDateOrder(orderDependentRows.map((row) => getCell(row, columns.date))) ??
    options.dateOrder;
  const questions = {
    dateOrder: dateOrder ? null : toAmbiguousCell(orderDependentRows[0], columns.date),
    weightUnit: options.weightUnit
      ? null
      : toAmbiguousCell(
          rows.find(
            (row) => /\d/.test(getCell(row, columns.date)) && lacksWeightUnit(row, columns),
          ),
          columns.weight,
        ),
  };
  if (questions.dateOrder || questions.weightUnit) return { status: 'needs-options', questions };

  // No cell depends on an option that is still undefined here.
  const datedRows = collectEntries(
    readDatedRows(rows, columns, table.columns.length, dateOrder ?? 'dmy'),
    skippedRows,
  );
  const entries = readEntries(table, columns, datedRows, options.weightUnit ?? 'kg');
  return {
    status: 'parsed',
    ...entries,
    skippedEntries: sortByLine(skippedRows.concat(entries.skippedEntries)),
  };
}
