import { useEffect, useMemo } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import {
  createMealItemSchema,
  NUTRIENT_KEYS,
  toMealItemFields,
  type MealItemFields,
} from '../../../domain/ai/mealItemForm';
import { scaleMealItem, type MealItem } from '../../../domain/food/nutrients';
import { parseDecimal } from '../../../domain/numbers/parseDecimal';
import { useFormatter } from '../../../hooks/useFormatter';
import { useRecordForm } from '../../../hooks/useRecordForm';

/** The form of one food, in which a change of `grams` scales the nutrients. */
export function useItemForm(
  item: MealItem | null,
): UseFormReturn<MealItemFields, unknown, MealItem> {
  const formatter = useFormatter();
  const separator = formatter.locale.decimalSeparator;
  const schema = useMemo(() => createMealItemSchema(separator), [separator]);
  const form = useRecordForm(schema, toMealItemFields(item, formatter));
  const { subscribe, setValue } = form;

  useEffect(() => {
    // Scaling always starts from the last values that the user set, so rounding never accumulates.
    let baseItem = item;
    return subscribe({
      formState: { values: true },
      callback({ name, type, values }) {
        if (type !== 'change' || name === 'name') return;
        if (name !== 'grams') {
          baseItem = schema.safeParse(values).data ?? null;
          return;
        }
        const grams = parseDecimal(values.grams, separator);
        if (baseItem === null || !grams) return;
        const fields = toMealItemFields(scaleMealItem(baseItem, grams / baseItem.grams), formatter);
        for (const key of NUTRIENT_KEYS) setValue(key, fields[key], { shouldValidate: true });
      },
    });
  }, [item, schema, separator, formatter, subscribe, setValue]);

  return form;
}
