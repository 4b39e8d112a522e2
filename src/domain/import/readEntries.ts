import type { WeightUnit } from '../units/units';
import {
  hasWeightUnit,
  indexColumns,
  type Column,
  type ColumnRole,
  type ColumnsByRole,
} from './columns';
import type { InjectionEntry, ParsedFile, SkippedEntry } from './importTypes';
import { NUTRIENT_ROLES, readNutritionTotal } from './readNutritionTotal';
import type { DatedRow } from './readDatedRows';
import { readDoseRow, readShotRow } from './readInjections';
import { isSymptomColumn, readSideEffects } from './readSideEffects';
import { getCell, type Table } from './readTable';
import { listWaterCells, parseWaterUnit, readWaterTotals } from './readWaterTotals';
import { readWeight } from './readWeights';
import { collectEntries, quoteCell } from './skippedEntries';

const WEIGHT_ROLES: ColumnRole[] = ['date', 'time', 'weight', 'unit', 'deleted'];
const DOSE_ROLES: ColumnRole[] = [...WEIGHT_ROLES, 'product', 'dose', 'site', 'notes'];
const SHOTSY_ROLES: ColumnRole[] = [
  ...WEIGHT_ROLES,
  ...NUTRIENT_ROLES,
  ...(['shot', 'site', 'notes', 'pain', 'taken', 'dayNotes', 'water'] as const),
];

/** Keeps the columns of the file's layout. In a scale's export, Fat and Water are not intake. */
export function selectLayoutColumns(table: Table): ColumnsByRole {
  const columns = indexColumns(table.columns);
  // Shotsy translates the name of its weight column, which is its only column in kg or lb.
  if (columns.shot) columns.weight ??= table.columns.find(hasWeightUnit);
  let roles = WEIGHT_ROLES;
  if (columns.product && columns.dose) roles = DOSE_ROLES;
  else if (columns.shot) roles = SHOTSY_ROLES;
  return Object.fromEntries(roles.map((role) => [role, columns[role]]));
}

function readInjections(
  row: DatedRow,
  columns: ColumnsByRole,
  table: Table,
): (InjectionEntry | SkippedEntry)[] {
  if (getCell(row, columns.shot)) return readShotRow(row, columns);
  const hasDose = getCell(row, columns.product) || getCell(row, columns.dose);
  return hasDose ? [readDoseRow(row, columns, table.decimalSeparator)] : [];
}

/** A day note is stored with a dose or side effect of its row. Lists the notes that have neither. */
function listUnattachedNotes(
  rows: DatedRow[],
  dayNotes: Column | undefined,
  entriesWithNotes: { lineNumber: number }[],
): SkippedEntry[] {
  const lineNumbers = new Set(entriesWithNotes.map(({ lineNumber }) => lineNumber));
  return rows
    .filter((row) => getCell(row, dayNotes) && !lineNumbers.has(row.lineNumber))
    .map((row) => ({
      lineNumber: row.lineNumber,
      reason: `The note ${quoteCell(getCell(row, dayNotes))} has no dose or side effect to go with.`,
    }));
}

export function readEntries(
  table: Table,
  columns: ColumnsByRole,
  rows: DatedRow[],
  defaultWeightUnit: WeightUnit,
): Omit<ParsedFile, 'status'> {
  const skippedEntries: SkippedEntry[] = [];
  function readRows<Entry extends object>(
    readRow: (row: DatedRow) => (Entry | SkippedEntry)[],
  ): Entry[] {
    return collectEntries(rows.flatMap(readRow), skippedEntries);
  }

  const symptomColumns = columns.shot
    ? table.columns.filter((column) => isSymptomColumn(column, rows))
    : [];
  const injections = readRows((row) => readInjections(row, columns, table));
  const weights = readRows((row) =>
    getCell(row, columns.weight) ? [readWeight(row, columns, defaultWeightUnit)] : [],
  );
  const sideEffects = readRows((row) => readSideEffects(row, columns, symptomColumns));
  const nutritionTotals = readRows((row) => readNutritionTotal(row, columns));
  const waterCells = listWaterCells(rows, columns.water);
  const waterUnit = parseWaterUnit(columns.water?.unit ?? '');
  const waterTotals = collectEntries(
    waterUnit ? readWaterTotals(waterCells, waterUnit) : [],
    skippedEntries,
  );
  const usedColumns = new Set([...Object.values(columns), ...symptomColumns]);
  return {
    injections,
    weights,
    sideEffects,
    nutritionTotals,
    waterTotals,
    unitlessWaterCells: waterUnit ? [] : waterCells,
    skippedEntries: skippedEntries.concat(
      listUnattachedNotes(rows, columns.dayNotes, [...injections, ...sideEffects]),
    ),
    ignoredColumnNames: table.columns
      .filter((column) => !usedColumns.has(column) && rows.some((row) => getCell(row, column)))
      .map(({ header, index }) => header || `Column ${index + 1}`),
  };
}
