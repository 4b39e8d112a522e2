import { z } from 'zod';
import { timestampSchema } from '../time/timestamp';
import { DRINK_LIMITS_ML } from '../units/measurementSchemas';

const { min, max } = DRINK_LIMITS_ML;
const RANGE_MESSAGE = `Enter between ${min} and ${max} ml.`;

export const waterLogSchema = timestampSchema.extend({
  ml: z.number('Enter an amount.').min(min, RANGE_MESSAGE).max(max, RANGE_MESSAGE),
});
