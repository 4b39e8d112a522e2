import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { Chip } from '../../../components/Chip';
import { ChipScroller } from '../../../components/ChipScroller';
import { listRememberedMeals } from '../../../database/mealsRepository';
import type { MealValues } from '../../../domain/food/meal';
import { toNutrientTexts, type MealFormValues } from '../../../domain/food/mealForm';
import { searchMeals, type RememberedMeal } from '../../../domain/food/rememberedMeals';
import { useFormatter } from '../../../hooks/useFormatter';
import { useJournalQuery } from '../../../hooks/useJournalQuery';

const MAX_SUGGESTION_COUNT = 6;

interface MealSuggestionsProps {
  form: UseFormReturn<MealFormValues, unknown, MealValues>;
}

/** Earlier meals that match the typed name. Choosing one fills the form. */
export function MealSuggestions({ form }: MealSuggestionsProps): ReactElement | null {
  const formatter = useFormatter();
  const name = useWatch({ control: form.control, name: 'name' });
  const meals = useJournalQuery(listRememberedMeals);
  const suggestions = searchMeals(meals, name, 'frequent').slice(0, MAX_SUGGESTION_COUNT);

  function fillForm(meal: RememberedMeal): void {
    form.reset(
      { ...form.getValues(), name: meal.name, ...toNutrientTexts(formatter, meal) },
      { keepDefaultValues: true },
    );
  }

  if (suggestions.length === 0) return null;
  return (
    <ChipScroller>
      {suggestions.map((meal) => (
        <Chip key={meal.id} label={meal.name} role="button" onPress={() => fillForm(meal)} />
      ))}
    </ChipScroller>
  );
}
