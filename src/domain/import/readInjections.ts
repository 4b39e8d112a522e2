import { DOSE_UNITS, type DoseUnit } from '../doses/doseUnits';
import { unescapeFormula } from '../export/formulaEscaping';
import { isAmbiguousDecimal, type DecimalSeparator } from '../numbers/parseDecimal';
import type { ColumnRole, ColumnsByRole } from './columns';
import type { FileEntry, InjectionEntry, SkippedEntry } from './importTypes';
import { parseBoolean, parseCellNumber } from './parseCellValues';
import { parseSite } from './parseSite';
import { applyTime, type DatedRow } from './readDatedRows';
import { getCell } from './readTable';
import { quoteCell } from './skippedEntries';

interface InjectionTexts {
  productName: string;
  dose: string;
  unit: string;
  time: string;
  site: string;
  notes: string[];
}

const UNIT_ALIASES = new Map<string, DoseUnit>([
  ...DOSE_UNITS.map((unit) => [unit.toLowerCase(), unit] as const),
  ['µg', 'mcg'],
  ['μg', 'mcg'],
  ['ug', 'mcg'],
  ['unit', 'units'],
  ['capsule', 'capsules'],
]);
const DOSE_CELL_PATTERN = /^([\d.,]+)\s?([a-zµμ]+)$/i;
const TRAILING_DOSE_PATTERN = /(?:^|\s)([\d.,]+)\s?([a-zµμ]+)$/i;
const SHOT_SEPARATOR_PATTERN = /[|\n]/;

function parseInjection(
  rowEntry: FileEntry,
  texts: InjectionTexts,
  decimalSeparator: DecimalSeparator,
): InjectionEntry | SkippedEntry {
  const { lineNumber } = rowEntry;
  const { productName } = texts;
  if (productName === '') return { lineNumber, reason: 'The dose has no product name.' };
  const dose = parseCellNumber(texts.dose, decimalSeparator);
  if (dose === null || dose <= 0) {
    const cause = isAmbiguousDecimal(texts.dose, decimalSeparator)
      ? 'can be read two ways: as a decimal or as thousands'
      : 'is not a number above 0';
    return { lineNumber, reason: `The dose ${quoteCell(texts.dose)} ${cause}.` };
  }
  const unit = UNIT_ALIASES.get(texts.unit.toLowerCase());
  if (!unit) {
    const reason = `The dose’s unit ${quoteCell(texts.unit)} is none of ${DOSE_UNITS.join(', ')}.`;
    return { lineNumber, reason };
  }
  const entry = applyTime(rowEntry, texts.time);
  if ('reason' in entry) return entry;
  const siteCode = parseSite(texts.site);
  const siteNote = texts.site && !siteCode ? `Site: ${texts.site}` : '';
  const notes = [...texts.notes, siteNote].filter(Boolean).join('\n');
  return { ...entry, productName, dose, unit, siteCode, notes };
}

/** Reads a row with separate product and dose columns, as Ampoule exports it. */
export function readDoseRow(
  row: DatedRow,
  columns: ColumnsByRole,
  decimalSeparator: DecimalSeparator,
): InjectionEntry | SkippedEntry {
  const doseText = getCell(row, columns.dose);
  const [, dose = doseText, unit] = DOSE_CELL_PATTERN.exec(doseText) ?? [];
  const texts = {
    productName: unescapeFormula(getCell(row, columns.product)),
    dose,
    unit: unit ?? (getCell(row, columns.unit) || (columns.dose?.unit ?? '')),
    time: getCell(row, columns.time),
    site: getCell(row, columns.site),
    notes: [unescapeFormula(getCell(row, columns.notes))],
  };
  return parseInjection(row.entry, texts, decimalSeparator);
}

/** Reads a Shotsy row, whose cells list the day's shots in parallel, split by bars or line breaks. */
export function readShotRow(
  row: DatedRow,
  columns: ColumnsByRole,
): (InjectionEntry | SkippedEntry)[] {
  const { lineNumber } = row;
  const shots = getCell(row, columns.shot).split(SHOT_SEPARATOR_PATTERN);

  /** A cell that does not list one value for each shot applies to all of them. */
  function getShotValue(role: ColumnRole, shotIndex: number): string {
    const text = getCell(row, columns[role]);
    const values = text.split(SHOT_SEPARATOR_PATTERN);
    return values.length === shots.length ? (values[shotIndex] ?? '').trim() : text;
  }

  return shots.map((shotText, shotIndex) => {
    const shot = shotText.replace(/[®™]/g, ' ').replace(/\s+/g, ' ').trim();
    const takenText = getShotValue('taken', shotIndex);
    if (takenText !== '' && !parseBoolean(takenText)) {
      return { lineNumber, reason: `${quoteCell(shot)} is not marked as taken.` };
    }
    const match = TRAILING_DOSE_PATTERN.exec(shot);
    if (!match) {
      return { lineNumber, reason: `${quoteCell(shot)} does not end in an amount and a unit.` };
    }
    const pain = getShotValue('pain', shotIndex);
    const painLevel = parseCellNumber(pain, '.');
    const texts = {
      productName: shot.slice(0, match.index),
      dose: match[1] ?? '',
      unit: match[2] ?? '',
      time: getShotValue('time', shotIndex),
      site: getShotValue('site', shotIndex),
      notes: [
        getShotValue('notes', shotIndex),
        pain && painLevel !== 0 ? `Pain level: ${painLevel ?? pain}` : '',
        shotIndex === 0 ? getCell(row, columns.dayNotes) : '',
      ],
    };
    return parseInjection(row.entry, texts, '.');
  });
}
