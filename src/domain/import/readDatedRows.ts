import { parseColumn, type ColumnsByRole } from './columns';
import type { DateOrder, FileEntry, SkippedEntry } from './importTypes';
import { parseBoolean } from './parseCellValues';
import { parseDateTime } from './parseDateTime';
import { parseTime } from './parseTime';
import { getCell, type Table, type TableRow } from './readTable';
import { quoteCell } from './skippedEntries';

export interface DatedRow extends TableRow {
  /** The fields that all entries of the row share. */
  entry: FileEntry;
}

/**
 * Drops repeated headers, and ends at a different header: some exports append tables of other
 * measurements, whose values must not be read as weights.
 */
export function selectFirstTable(
  table: Table,
  columns: ColumnsByRole,
): (TableRow | SkippedEntry)[] {
  const results: (TableRow | SkippedEntry)[] = [];
  for (const row of table.rows) {
    const dateText = getCell(row, columns.date);
    const isHeader = !/\d/.test(dateText) && parseColumn(dateText, 0).role === columns.date?.role;
    if (!isHeader) {
      results.push(row);
    } else if (table.columns.some((column) => getCell(row, column) !== column.header)) {
      const reason = 'Another table starts here. It and the rest of the file were left out.';
      return [...results, { lineNumber: row.lineNumber, reason }];
    }
  }
  return results;
}

function findRowProblem(row: TableRow, columns: ColumnsByRole, columnCount: number): string | null {
  if (row.cells.slice(columnCount).some(Boolean)) {
    return 'The row has more values than there are columns. Look for a comma inside a value.';
  }
  return parseBoolean(getCell(row, columns.deleted)) ? 'The row is marked as deleted.' : null;
}

export function readDatedRows(
  rows: TableRow[],
  columns: ColumnsByRole,
  columnCount: number,
  dateOrder: DateOrder,
): (DatedRow | SkippedEntry)[] {
  // Some scale apps write a date alone on its row, and below it one row for each time of that day.
  let headingDate: FileEntry | null = null;
  return rows.map((row) => {
    const { lineNumber, cells } = row;
    const problem = findRowProblem(row, columns, columnCount);
    if (problem) return { lineNumber, reason: problem };

    const dateText = getCell(row, columns.date);
    const time = headingDate && dateText.includes(':') && parseTime(dateText);
    if (headingDate && time) {
      return { lineNumber, cells, entry: { ...headingDate, ...time, lineNumber } };
    }
    const dateTime = parseDateTime(dateText, dateOrder);
    headingDate = null;
    if (!dateTime) {
      const reason = dateText
        ? `${quoteCell(dateText)} is not a date such as 2026-03-28.`
        : 'The row has no date.';
      return { lineNumber, reason };
    }
    const entry = { ...dateTime, lineNumber };
    if (cells.filter(Boolean).length === 1) headingDate = entry;
    return { lineNumber, cells, entry };
  });
}

/** Sets the time of `entry` from the text of a time column, unless that is blank. */
export function applyTime(entry: FileEntry, timeText: string): FileEntry | SkippedEntry {
  if (timeText === '') return entry;
  const time = parseTime(timeText);
  if (time) return { ...entry, ...time };
  // A column named Time or Timestamp can repeat the date.
  const dateTime = parseDateTime(timeText, 'dmy');
  if (dateTime?.isUtc) return { ...entry, ...dateTime };
  if (dateTime) return { ...entry, localTime: dateTime.localTime };
  const reason = `${quoteCell(timeText)} is not a time such as 08:30.`;
  return { lineNumber: entry.lineNumber, reason };
}
