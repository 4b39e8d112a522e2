import { deleteMeal, findMeal, saveMeal } from '../../../database/mealsRepository';
import { mealSchema } from '../../../domain/food/meal';
import { applyPortion, type Portion } from '../../../domain/food/rememberedMeals';
import type { LocalDate } from '../../../domain/time/localDate';
import { useDayTimestampReader } from '../../../hooks/useDayTimestampReader';
import { useQuickSave } from '../../../hooks/useQuickSave';
import { useServices } from '../../../hooks/useServices';

/** The returned function logs a copy of a meal, with Undo. The copy shares no photo. */
export function useRepeatMeal(
  localDate: LocalDate | undefined,
): (mealId: string, portion: Portion) => void {
  const { generateId } = useServices();
  const readTimestamp = useDayTimestampReader(localDate);
  const quickSave = useQuickSave();
  return (mealId, portion) =>
    quickSave((database) => {
      const original = findMeal(database, mealId);
      if (original === null) throw new Error(`No meal has the id "${mealId}".`);
      const meal = { ...applyPortion(original, portion), ...readTimestamp() };
      if (!mealSchema.safeParse(meal).success) {
        return { message: 'Not added: that portion is too large for one meal.', tone: 'danger' };
      }
      const id = generateId();
      saveMeal(database, { ...meal, id, source: 'manual', photoFileName: null });
      return { message: `${meal.name} added`, undo: (current) => deleteMeal(current, id) };
    });
}
