import { WEIGHT_LIMITS_KG } from '../units/measurementSchemas';
import { convertFromKg, convertToKg, type WeightUnit } from '../units/units';
import type { ColumnsByRole } from './columns';
import type { SkippedEntry, WeightEntry } from './importTypes';
import { parseAmount } from './parseCellValues';
import { applyTime, type DatedRow } from './readDatedRows';
import { getCell, type TableRow } from './readTable';
import { quoteCell } from './skippedEntries';

const POUNDS_PER_STONE = 14;
/** Above every weight in either unit, and below 1000, so that `93,125` is a decimal. */
const MAX_WEIGHT_NUMBER = 999;
const STONES_PATTERN = /^(\d{1,2})\s?st(?:ones?)?\s?(?:(\d{1,2}(?:\.\d+)?)\s?(?:lbs?)?)?$/i;
const UNIT_SUFFIX_PATTERN = /\s?(kgs?|lbs?)\.?$/i;

interface WeightCell {
  value: number | null;
  /** Null if the file does not state it. */
  unit: WeightUnit | null;
}

function parseWeightUnit(text: string): WeightUnit | null {
  if (/\b(kgs?|kilo(gram)?s?)\b|кг/i.test(text)) return 'kg';
  return /\b(lbs?|pounds?)\b/i.test(text) ? 'lb' : null;
}

/** The unit comes from the cell, else from a Unit column, else from the header. */
function parseWeightCell(row: TableRow, columns: ColumnsByRole): WeightCell {
  const text = getCell(row, columns.weight);
  const [, stones, pounds = 0] = STONES_PATTERN.exec(text) ?? [];
  if (stones) return { value: Number(stones) * POUNDS_PER_STONE + Number(pounds), unit: 'lb' };

  const columnUnit = columns.weight?.unit ?? '';
  const unitCell = columns.dose ? '' : getCell(row, columns.unit);
  const unitText = UNIT_SUFFIX_PATTERN.exec(text)?.[1] ?? (unitCell || columnUnit);
  // In stones, `13.4` is either 13.4 st or 13 st 4 lb.
  if (/^st/i.test(unitText)) return { value: null, unit: null };
  return {
    value: parseAmount(text.replace(UNIT_SUFFIX_PATTERN, ''), MAX_WEIGHT_NUMBER),
    unit: parseWeightUnit(unitText),
  };
}

export function lacksWeightUnit(row: TableRow, columns: ColumnsByRole): boolean {
  const { value, unit } = parseWeightCell(row, columns);
  return value !== null && unit === null;
}

function describeLimits(unit: WeightUnit): string {
  const min = Math.ceil(convertFromKg(WEIGHT_LIMITS_KG.min, unit));
  return `${min} to ${Math.floor(convertFromKg(WEIGHT_LIMITS_KG.max, unit))} ${unit}`;
}

export function readWeight(
  row: DatedRow,
  columns: ColumnsByRole,
  defaultUnit: WeightUnit,
): WeightEntry | SkippedEntry {
  const { lineNumber } = row;
  const text = getCell(row, columns.weight);
  const { value, unit } = parseWeightCell(row, columns);
  if (value === null) {
    const reason = `${quoteCell(text)} is not a weight such as 84.5 kg, 186 lb or 13 st 4 lb.`;
    return { lineNumber, reason };
  }
  const weightKg = convertToKg(value, unit ?? defaultUnit);
  if (weightKg < WEIGHT_LIMITS_KG.min || weightKg > WEIGHT_LIMITS_KG.max) {
    const limits = describeLimits(unit ?? defaultUnit);
    return { lineNumber, reason: `The weight ${quoteCell(text)} is outside ${limits}.` };
  }
  // In a Shotsy export, the time column belongs to the shot.
  const entry = columns.shot ? row.entry : applyTime(row.entry, getCell(row, columns.time));
  return 'reason' in entry ? entry : { ...entry, weightKg };
}
