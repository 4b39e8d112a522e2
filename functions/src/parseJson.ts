import type { z } from 'zod';

/** Returns null for invalid input. The errors of JSON.parse quote the input, so none escapes. */
export function parseJson<Value>(text: string, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
