import { convertToMl } from '../units/units';
import type { Column } from './columns';
import type { ParsedFile, SkippedEntry, WaterCell, WaterEntry, WaterUnit } from './importTypes';
import { parseAmount } from './parseCellValues';
import type { DatedRow } from './readDatedRows';
import { getCell } from './readTable';
import { collectEntries, describeInvalidAmount } from './skippedEntries';

const MAX_DAILY_WATER_ML = 20_000;
const ML_PER_UNIT: Record<WaterUnit, number> = { ml: 1, l: 1000, oz: convertToMl(1, 'oz') };

export function parseWaterUnit(text: string): WaterUnit | null {
  if (text === 'ml') return 'ml';
  if (/^(l|lit(er|re)s?)$/.test(text)) return 'l';
  return /^(fl ?)?oz$/.test(text) ? 'oz' : null;
}

/** Leaves out the days whose total is blank or 0. */
export function listWaterCells(rows: DatedRow[], water: Column | undefined): WaterCell[] {
  return rows
    .filter((row) => !/^[0.,]*$/.test(getCell(row, water)))
    .map((row) => ({ ...row.entry, text: getCell(row, water) }));
}

export function readWaterTotals(
  cells: WaterCell[],
  unit: WaterUnit,
): (WaterEntry | SkippedEntry)[] {
  const max = MAX_DAILY_WATER_ML / ML_PER_UNIT[unit];
  return cells.map(({ text, ...entry }) => {
    const amount = parseAmount(text, max);
    return amount === null
      ? { lineNumber: entry.lineNumber, reason: describeInvalidAmount('Water', text, max) }
      : { ...entry, ml: amount * ML_PER_UNIT[unit] };
  });
}

/** Returns `file` with its `unitlessWaterCells` converted from `unit`. */
export function applyWaterUnit(file: ParsedFile, unit: WaterUnit): ParsedFile {
  const skippedEntries = [...file.skippedEntries];
  const totals = collectEntries(readWaterTotals(file.unitlessWaterCells, unit), skippedEntries);
  return {
    ...file,
    waterTotals: [...file.waterTotals, ...totals],
    unitlessWaterCells: [],
    skippedEntries,
  };
}
