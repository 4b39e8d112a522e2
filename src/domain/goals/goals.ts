import { z } from 'zod';
import type { Formatter } from '../format/formatter';
import { createDecimalSchema } from '../numbers/decimalSchemas';
import { createVolumeField, createWeightField } from '../units/measurementSchemas';

export interface Goals {
  kcal: number;
  proteinG: number;
  carbsG: number;
  fatG: number;
  waterMl: number;
  weightTargetKg: number | null;
}

export type GoalsFormValues = Record<keyof Goals, string>;

export interface GoalsForm {
  schema: z.ZodType<Goals, GoalsFormValues>;
  initialValues: GoalsFormValues;
}

export const DEFAULT_GOALS: Goals = {
  kcal: 2000,
  proteinG: 100,
  carbsG: 220,
  fatG: 80,
  waterMl: 2500,
  weightTargetKg: null,
};

const MAX_KCAL = 10_000;
const MAX_MACRO_G = 1500;
const WATER_LIMITS_ML = { min: 100, max: 10_000 };

export function createGoalsForm(formatter: Formatter, goals: Goals): GoalsForm {
  function createAmountSchema(min: number, max: number, unit: string): z.ZodType<number, string> {
    const message = `Enter between ${min} and ${formatter.formatNumber(max)} ${unit}.`;
    return createDecimalSchema(formatter.locale.decimalSeparator, message).refine(
      (value) => value >= min && value <= max,
      message,
    );
  }

  const macroSchema = createAmountSchema(0, MAX_MACRO_G, 'g');
  const water = createVolumeField(formatter, goals.waterMl, WATER_LIMITS_ML);
  const weightTarget = createWeightField(formatter, goals.weightTargetKg);
  return {
    schema: z.object({
      kcal: createAmountSchema(1, MAX_KCAL, 'kcal'),
      proteinG: macroSchema,
      carbsG: macroSchema,
      fatG: macroSchema,
      waterMl: water.schema.pipe(z.number('Enter a water goal.')),
      weightTargetKg: weightTarget.schema,
    }),
    initialValues: {
      kcal: formatter.formatInput(goals.kcal),
      proteinG: formatter.formatInput(goals.proteinG),
      carbsG: formatter.formatInput(goals.carbsG),
      fatG: formatter.formatInput(goals.fatG),
      waterMl: water.initialText,
      weightTargetKg: weightTarget.initialText,
    },
  };
}
