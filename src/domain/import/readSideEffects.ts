import type { Column, ColumnsByRole } from './columns';
import type { SideEffectEntry, SkippedEntry } from './importTypes';
import { parseAmount } from './parseCellValues';
import type { DatedRow } from './readDatedRows';
import { getCell } from './readTable';
import { quoteCell } from './skippedEntries';

const MAX_SHOTSY_RATING = 10;
const NON_SYMPTOM_HEADER_PATTERN =
  /\b(level|id|index|row|number|count|week|month|steps|sleep|mood$|energy$)\b|^$|^#|^unnamed/i;

/**
 * Shotsy's symptom columns are translated and user-defined, so their values identify them: at
 * least half are ratings.
 */
export function isSymptomColumn(column: Column, rows: DatedRow[]): boolean {
  if (column.role || column.unit || NON_SYMPTOM_HEADER_PATTERN.test(column.header)) return false;
  const texts = rows.map((row) => getCell(row, column)).filter(Boolean);
  const ratings = texts.filter((text) => parseRating(text) !== null);
  return ratings.length > 0 && ratings.length * 2 >= texts.length;
}

function parseRating(text: string): number | null {
  const rating = parseAmount(text, MAX_SHOTSY_RATING);
  return Number.isInteger(rating) ? rating : null;
}

/** Shotsy rates from 1 to 10, with 0 for no symptom. Ampoule's severity is half, rounded up. */
export function readSideEffects(
  row: DatedRow,
  columns: ColumnsByRole,
  symptomColumns: Column[],
): (SideEffectEntry | SkippedEntry)[] {
  const notes = getCell(row, columns.dayNotes);
  return symptomColumns.flatMap((column): (SideEffectEntry | SkippedEntry)[] => {
    const text = getCell(row, column);
    const rating = text === '' ? 0 : parseRating(text);
    if (rating === 0) return [];
    if (rating === null) {
      const reason = `${column.header}: ${quoteCell(text)} is not a rating from 0 to ${MAX_SHOTSY_RATING}.`;
      return [{ lineNumber: row.lineNumber, reason }];
    }
    const symptom = column.header.charAt(0).toUpperCase() + column.header.slice(1).toLowerCase();
    return [{ ...row.entry, symptom, severity: Math.ceil(rating / 2), notes }];
  });
}
