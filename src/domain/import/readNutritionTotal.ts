import type { ColumnsByRole } from './columns';
import type { NutritionEntry, SkippedEntry } from './importTypes';
import { parseAmount } from './parseCellValues';
import type { DatedRow } from './readDatedRows';
import { getCell } from './readTable';
import { describeInvalidAmount } from './skippedEntries';

export const NUTRIENT_ROLES = ['kcal', 'proteinG', 'carbsG', 'fatG'] as const;

const MAX_DAILY_KCAL = 20_000;
const MAX_DAILY_MACRO_G = 999;

/** Returns nothing for a day whose totals are all blank or 0. */
export function readNutritionTotal(
  row: DatedRow,
  columns: ColumnsByRole,
): (NutritionEntry | SkippedEntry)[] {
  const total: NutritionEntry = {
    ...row.entry,
    kcal: null,
    proteinG: null,
    carbsG: null,
    fatG: null,
  };
  for (const role of NUTRIENT_ROLES) {
    const column = columns[role];
    const text = getCell(row, column);
    if (!column || text === '') continue;
    const max = role === 'kcal' ? MAX_DAILY_KCAL : MAX_DAILY_MACRO_G;
    total[role] = parseAmount(text, max);
    if (total[role] === null) {
      return [
        { lineNumber: row.lineNumber, reason: describeInvalidAmount(column.header, text, max) },
      ];
    }
  }
  return NUTRIENT_ROLES.some((role) => total[role]) ? [total] : [];
}
