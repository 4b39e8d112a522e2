import type { z } from 'zod';
import type { Formatter } from '../format/formatter';
import { createVolumeField, DRINK_LIMITS_ML } from '../units/measurementSchemas';
import { waterLogSchema } from './water';

interface DrinkField {
  initialText: string;
  schema: z.ZodType<number, string>;
}

/** A required amount, typed in the user's unit and stored in ml. */
export function createDrinkField(formatter: Formatter, storedMl: number): DrinkField {
  const { initialText, schema } = createVolumeField(formatter, storedMl, DRINK_LIMITS_ML);
  return { initialText, schema: schema.pipe(waterLogSchema.shape.ml) };
}
