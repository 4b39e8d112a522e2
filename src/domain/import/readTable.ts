import Papa from 'papaparse';
import type { DecimalSeparator } from '../numbers/parseDecimal';
import { isImportableHeader, parseColumn, type Column } from './columns';
import type { RejectedFile } from './importTypes';

export interface TableRow {
  /** The line of the file on which the row starts, counted from 1. */
  lineNumber: number;
  cells: string[];
}

export interface Table {
  columns: Column[];
  /** The rows below the header that hold a value. */
  rows: TableRow[];
  /** Decides a dose such as `1,250`. Spreadsheets pair semicolons with decimal commas. */
  decimalSeparator: DecimalSeparator;
}

interface HeaderPosition {
  delimiter: string;
  rowIndex: number;
}

/** Parsing blocks the JavaScript thread. The limit holds 27 years of five doses a day. */
export const MAX_IMPORT_ROW_COUNT = 50_000;

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 50;
const HEADER_SEARCH_LENGTH = 20_000;
const UNITS_ROW_CELL_PATTERN = /^[([]?(-|%|kg|lbs?|g|kcal|ml|oz|mg|mcg)?[)\]]?$/i;

export function getCell(row: TableRow, column: Column | undefined): string {
  return column ? (row.cells[column.index] ?? '') : '';
}

/** Papa Parse's own delimiter detection fails on title rows and on decimal commas. */
function findHeader(text: string): HeaderPosition | undefined {
  const start = text.slice(0, HEADER_SEARCH_LENGTH);
  return DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(start, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    return { delimiter, rowIndex: data.findIndex(isImportableHeader) };
  }).find(({ rowIndex }) => rowIndex >= 0);
}

/** Returns the rows that hold a value, from the header on. Stops at the first problem. */
function readRows(
  text: string,
  { delimiter, rowIndex }: HeaderPosition,
): TableRow[] | RejectedFile {
  const rows: TableRow[] = [];
  let reason: string | undefined;
  let currentRowIndex = 0;
  let lineNumber = 1;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      const cells = data.map((cell) => cell.trim());
      if (currentRowIndex >= rowIndex && cells.some(Boolean)) rows.push({ lineNumber, cells });
      // An unbalanced quote merges the following rows into one cell, so none of them is reliable.
      if (errors.length > 0) {
        reason = `Line ${lineNumber} has a quotation mark without its partner. Remove it, then try again.`;
      } else if (rows.length - 1 > MAX_IMPORT_ROW_COUNT) {
        reason = `It has more than ${MAX_IMPORT_ROW_COUNT.toLocaleString('en')} rows. Split the file and import each part.`;
      }
      if (reason) parser.abort();
      currentRowIndex += 1;
      lineNumber += data.join('').split('\n').length;
    },
  });
  return reason ? { status: 'rejected', reason } : rows;
}

/** Reads a row of units below the header as part of the header. */
function splitHeader([header, ...rows]: TableRow[]): Pick<Table, 'columns' | 'rows'> {
  const hasUnitsRow = rows[0]?.cells.every((cell) => UNITS_ROW_CELL_PATTERN.test(cell));
  const unitCells = hasUnitsRow ? rows.shift()?.cells : [];
  const columns = (header?.cells ?? []).map((name, index) => {
    const unit = unitCells?.[index]?.replace(/[()[\]-]/g, '').toLowerCase() ?? '';
    const column = parseColumn(name, index);
    return { ...column, unit: column.unit || unit };
  });
  return { columns, rows };
}

export function readTable(fileText: string): Table | RejectedFile {
  const text = fileText.replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  if (!header) {
    return {
      status: 'rejected',
      reason:
        'Its columns were not recognized. It needs a Date column, and either a Weight column, a Shot column, or Product and Dose columns.',
    };
  }
  const rows = readRows(text, header);
  if ('reason' in rows) return rows;
  return { ...splitHeader(rows), decimalSeparator: header.delimiter === ';' ? ',' : '.' };
}
