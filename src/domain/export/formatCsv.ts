import Papa from 'papaparse';
import type { DecimalSeparator } from '../numbers/parseDecimal';
import { escapeFormula } from './formulaEscaping';

type CsvValue = string | number | null;

/** Maps each header, in column order, to the function that reads its value. */
export type CsvColumns<Row> = Record<string, (row: Row) => CsvValue>;

/**
 * Writes what Excel opens with a double click: a byte-order mark, CRLF, and semicolons where
 * `decimalSeparator` is a comma. Papa Parse's own formula escaping would also turn `-2,5` into text.
 */
export function formatCsv<Row>(
  columns: CsvColumns<Row>,
  rows: Row[],
  decimalSeparator: DecimalSeparator,
): string {
  function formatValue(value: CsvValue): string {
    if (typeof value === 'number') return String(value).replace('.', decimalSeparator);
    return escapeFormula(value ?? '');
  }

  const readers = Object.values(columns);
  const data = rows.map((row) => readers.map((readValue) => formatValue(readValue(row))));
  const text = Papa.unparse([Object.keys(columns), ...data], {
    delimiter: decimalSeparator === ',' ? ';' : ',',
    // A spreadsheet that splits on another delimiter must not find a formula after it.
    quotes: (value: string) => /[,;\t]\s*[=+\-@]/.test(value),
  });
  return `${Papa.BYTE_ORDER_MARK}${text}\r\n`;
}
