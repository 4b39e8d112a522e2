import { convertToMl } from '../units/units';
import type { Column, ColumnsByRole } from './columns';
import type { NutritionEntry, SkippedEntry, WaterEntry } from './importTypes';
import { parseAmount } from './parseCellValues';
import type { DatedRow } from './readDatedRows';
import { getCell } from './readTable';
import { quoteCell } from './skippedEntries';

export const NUTRIENT_ROLES = ['kcal', 'proteinG', 'carbsG', 'fatG'] as const;

const MAX_DAILY_KCAL = 20_000;
const MAX_DAILY_MACRO_G = 999;
const MAX_DAILY_WATER_ML = 20_000;

function describeInvalidAmount(row: DatedRow, column: Column, max: number): SkippedEntry {
  const text = quoteCell(getCell(row, column));
  return {
    lineNumber: row.lineNumber,
    reason: `${column.header}: ${text} is not a number from 0 to ${Math.floor(max)}.`,
  };
}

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
    if (total[role] === null) return [describeInvalidAmount(row, column, max)];
  }
  return NUTRIENT_ROLES.some((role) => total[role]) ? [total] : [];
}

function getMlPerUnit(unit: string): number | null {
  if (unit === 'ml') return 1;
  if (/^(l|lit(er|re)s?)$/.test(unit)) return 1000;
  return /^(fl ?)?oz$/.test(unit) ? convertToMl(1, 'oz') : null;
}

export function readWaterTotals(
  rows: DatedRow[],
  water: Column | undefined,
): (WaterEntry | SkippedEntry)[] {
  const rowsWithWater = rows.filter((row) => !/^[0.,]*$/.test(getCell(row, water)));
  const [firstRow] = rowsWithWater;
  if (!water || !firstRow) return [];
  const mlPerUnit = getMlPerUnit(water.unit);
  if (mlPerUnit === null) {
    // One entry for the column: one for each day would hide the file's other problems.
    const reason =
      'The Water column has no unit, so none of it is imported. Rename it to “Water (ml)” or “Water (oz)” to include it.';
    return [{ lineNumber: firstRow.lineNumber, reason }];
  }
  const max = MAX_DAILY_WATER_ML / mlPerUnit;
  return rowsWithWater.map((row) => {
    const amount = parseAmount(getCell(row, water), max);
    return amount === null
      ? describeInvalidAmount(row, water, max)
      : { ...row.entry, ml: amount * mlPerUnit };
  });
}
