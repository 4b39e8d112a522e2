import { useEffect, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { TextField } from '../../../components/forms/TextField';
import { ModuleCard } from '../../../components/ModuleCard';
import { Row } from '../../../components/Stack';
import { ValueText } from '../../../components/ValueText';
import type { MealValues } from '../../../domain/food/meal';
import type { MealFormValues } from '../../../domain/food/mealForm';
import { calculateKcal } from '../../../domain/food/nutrients';
import { parseDecimal } from '../../../domain/numbers/parseDecimal';
import { useFormatter } from '../../../hooks/useFormatter';
import { MACRO_FIELDS } from './macroFields';

interface NutrientsCardProps {
  form: UseFormReturn<MealFormValues, unknown, MealValues>;
}

/** The macro and calorie fields, under the calories that a save would store. */
export function NutrientsCard({ form }: NutrientsCardProps): ReactElement {
  const { control, getFieldState, trigger } = form;
  const { formatNumber, locale } = useFormatter();
  const texts = useWatch({ control });
  const parseText = (text = ''): number | null => parseDecimal(text, locale.decimalSeparator);
  const calculatedKcal = calculateKcal({
    proteinG: parseText(texts.proteinG),
    carbsG: parseText(texts.carbsG),
    fatG: parseText(texts.fatG),
  });
  const isKcalBlank = !texts.kcal?.trim();
  const kcal = isKcalBlank ? calculatedKcal : parseText(texts.kcal);

  // The form revalidates only the edited field, but a macro can resolve the error on `kcal`.
  useEffect(() => {
    if (getFieldState('kcal').invalid) void trigger('kcal');
  }, [calculatedKcal, getFieldState, trigger]);

  return (
    <ModuleCard label="Nutrition" icon="flame" tone="success">
      <ValueText
        variant="valueHero"
        value={formatNumber(kcal ?? 0)}
        suffix={isKcalBlank && kcal !== null ? 'kcal, from the macros' : 'kcal'}
      />
      <Row align="flex-start">
        {MACRO_FIELDS.map(({ name, label }) => (
          <TextField
            key={name}
            control={control}
            name={name}
            label={label}
            unit="g"
            isNumeric
            isFlexible
          />
        ))}
      </Row>
      <TextField
        control={control}
        name="kcal"
        label="Calories"
        placeholder="Calculated"
        hint="Leave blank to work them out from the macros."
        unit="kcal"
        isNumeric
      />
    </ModuleCard>
  );
}
