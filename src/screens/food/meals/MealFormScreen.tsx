import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { FormScreen } from '../../../components/forms/FormScreen';
import { TextField } from '../../../components/forms/TextField';
import { TimestampField } from '../../../components/forms/TimestampField';
import { StoredPhotoImage } from '../../../components/photos/PhotoImage';
import { findMeal, saveMeal } from '../../../database/mealsRepository';
import { createMealFormSchema, toNutrientTexts } from '../../../domain/food/mealForm';
import { pickTimestamp } from '../../../domain/time/timestamp';
import { useDayTimestampReader } from '../../../hooks/useDayTimestampReader';
import { useEditedRecord } from '../../../hooks/useEditedRecord';
import { useFormatter } from '../../../hooks/useFormatter';
import { useJournal } from '../../../hooks/useJournal';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useServices } from '../../../hooks/useServices';
import type { RouteProps } from '../../../navigation/routes';
import { MealItemsCard } from './MealItemsCard';
import { MealSuggestions } from './MealSuggestions';
import { NutrientsCard } from './NutrientsCard';
import { useMealDeletion } from './useMealDeletion';

const MANUAL_MEAL = { source: 'manual', photoFileName: null, items: null } as const;

export function MealFormScreen({ route }: RouteProps<'MealForm'>): ReactElement {
  const journal = useJournal();
  const formatter = useFormatter();
  const { clock, generateId } = useServices();
  const readTimestamp = useDayTimestampReader(route.params.localDate);
  const createDeletion = useMealDeletion();
  const meal = useEditedRecord(findMeal, route.params.mealId);
  const form = useRecordForm(createMealFormSchema(formatter, clock.getTime), {
    name: meal?.name ?? route.params.name ?? '',
    timestamp: pickTimestamp(meal ?? readTimestamp()),
    ...toNutrientTexts(formatter, meal),
  });
  return (
    <FormScreen
      title={meal ? 'Edit meal' : 'Add meal'}
      form={form}
      saveLabel="Save meal"
      deletion={meal && createDeletion(meal)}
      onSave={(values) => {
        const baseMeal = meal ?? { ...MANUAL_MEAL, id: generateId() };
        journal.write((database) => saveMeal(database, { ...baseMeal, ...values }));
        return { message: 'Meal saved' };
      }}
    >
      <Card>
        {meal?.photoFileName ? (
          <StoredPhotoImage
            fileName={meal.photoFileName}
            variant="full"
            label="Photo of this meal"
            style={{ aspectRatio: 16 / 10 }}
          />
        ) : null}
        <TextField
          control={form.control}
          name="name"
          label="Name"
          placeholder="What did you eat?"
        />
        {meal === null && <MealSuggestions form={form} />}
      </Card>
      <NutrientsCard form={form} />
      {meal?.items ? <MealItemsCard items={meal.items} /> : null}
      <Card>
        <TimestampField control={form.control} name="timestamp" label="When" />
      </Card>
    </FormScreen>
  );
}
