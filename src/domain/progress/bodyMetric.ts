import { z } from 'zod';
import type { Formatter } from '../format/formatter';
import { createPastTimestampSchema } from '../time/pastTimestampSchema';
import { pickTimestamp, timestampSchema, type Timestamp } from '../time/timestamp';
import { createWeightField, WEIGHT_LIMITS_KG } from '../units/measurementSchemas';
import { ratingSchema } from './ratings';

const { min, max } = WEIGHT_LIMITS_KG;
const WEIGHT_MESSAGE = `Enter between ${min} and ${max} kg.`;

const weightKgSchema = z
  .number('Enter your weight.')
  .min(min, WEIGHT_MESSAGE)
  .max(max, WEIGHT_MESSAGE);

export const bodyMetricSchema = z.discriminatedUnion('kind', [
  timestampSchema.extend({ kind: z.literal('weight'), value: weightKgSchema }),
  timestampSchema.extend({ kind: z.enum(['mood', 'energy']), value: ratingSchema }),
]);

export type MetricKind = z.infer<typeof bodyMetricSchema>['kind'];
export type RatingKind = Exclude<MetricKind, 'weight'>;

/** `value` is the typed text of a weight, or a rating that is null until chosen. */
interface MetricFormValues {
  value: string | number | null;
  timestamp: Timestamp;
}

interface MetricFormOutput {
  value: number;
  timestamp: Timestamp;
}

interface MetricFormOptions {
  kind: MetricKind;
  /** The record that is edited, or null for a new one. */
  metric: (Timestamp & { value: number }) | null;
  now: Timestamp;
  formatter: Formatter;
  getTime(): number;
}

export function createMetricForm({ kind, metric, now, formatter, getTime }: MetricFormOptions): {
  schema: z.ZodType<MetricFormOutput, MetricFormValues>;
  initialValues: MetricFormValues;
} {
  const storedValue = metric?.value ?? null;
  const weightField = kind === 'weight' ? createWeightField(formatter, storedValue) : null;
  const valueSchema: z.ZodType<number, MetricFormValues['value']> =
    weightField?.schema.pipe(weightKgSchema) ?? ratingSchema;
  return {
    schema: z.object({
      value: valueSchema,
      timestamp: createPastTimestampSchema(getTime),
    }),
    initialValues: {
      value: weightField?.initialText ?? storedValue,
      timestamp: pickTimestamp(metric ?? now),
    },
  };
}
