import { parseDecimal, type DecimalSeparator } from '../numbers/parseDecimal';

const EXPONENT_PATTERN = /^\d([.,]\d+)?e[+-]?\d{1,2}$/i;
/** Captures the integer part, its group separator and the fraction, as in `1.450,5`. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,'\s])\d{3})(?:(?!\2)[.,](\d+))?$/;

/** Like `parseDecimal`, and accepts the exponent notation that spreadsheets write. */
export function parseCellNumber(text: string, decimalSeparator: DecimalSeparator): number | null {
  if (EXPONENT_PATTERN.test(text)) return Number(text.replace(',', '.'));
  return parseDecimal(text, decimalSeparator);
}

/**
 * Parses an amount from 0 to `max`. Text such as `1,450` or `93.125` has a thousands separator
 * if that reading is within `max`, and a decimal separator otherwise.
 */
export function parseAmount(text: string, max: number): number | null {
  const [, integerPart, , fraction = '0'] = GROUPED_PATTERN.exec(text) ?? [];
  const groupedValue = integerPart && Number(`${integerPart.replace(/\D/, '')}.${fraction}`);
  if (groupedValue && groupedValue <= max) return groupedValue;
  const value = parseCellNumber(text, text.includes(',') ? ',' : '.');
  return value !== null && value >= 0 && value <= max ? value : null;
}

export function parseBoolean(text: string): boolean | null {
  if (/^(yes|y|true|1|ja|oui|sí|sì|si|sim|wahr|vrai)$/i.test(text)) return true;
  if (/^(no|n|false|0|nee|nein|nej|non|não|falsch|faux)$/i.test(text)) return false;
  return null;
}
