export type DecimalSeparator = '.' | ',';

const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_THOUSANDS_PATTERN = /^-?[1-9]\d{0,2}[.,]\d{3}$/;

/** True for text such as `1,250` where `decimalSeparator` is a point: either 1250 or 1.25. */
export function isAmbiguousDecimal(text: string, decimalSeparator: DecimalSeparator): boolean {
  return GROUPED_THOUSANDS_PATTERN.test(text.trim()) && !text.includes(decimalSeparator);
}

/** Parses a typed number with either separator. Returns null for invalid or ambiguous text. */
export function parseDecimal(text: string, decimalSeparator: DecimalSeparator): number | null {
  const trimmedText = text.trim();
  if (!DECIMAL_PATTERN.test(trimmedText) || isAmbiguousDecimal(trimmedText, decimalSeparator)) {
    return null;
  }
  const value = Number(trimmedText.replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}
