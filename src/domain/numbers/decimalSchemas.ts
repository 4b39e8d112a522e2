import { z } from 'zod';
import { isAmbiguousDecimal, parseDecimal, type DecimalSeparator } from './parseDecimal';

/** Explains, in the user's words, why `parseDecimal` rejected `text`. */
export function describeDecimalError(text: string, separator: DecimalSeparator): string {
  if (!isAmbiguousDecimal(text, separator)) {
    return `Enter a number, such as 2${separator}5.`;
  }
  const [whole, fraction] = text.trim().split(/[.,]/);
  return `That can be read two ways. Type ${whole}${fraction} or ${whole}${separator}${fraction}.`;
}

/** Parses the text of an optional number field. Blank text gives null. */
export function createOptionalDecimalSchema(
  separator: DecimalSeparator,
): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const value = parseDecimal(text, separator);
    if (value === null) context.addIssue(describeDecimalError(text, separator));
    return value;
  });
}

/** Parses the text of a required number field. Blank text fails with `blankMessage`. */
export function createDecimalSchema(
  separator: DecimalSeparator,
  blankMessage: string,
): z.ZodType<number, string> {
  return createOptionalDecimalSchema(separator).pipe(z.number(blankMessage));
}
