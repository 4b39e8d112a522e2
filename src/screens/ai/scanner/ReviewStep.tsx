import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { TextField } from '../../../components/forms/TextField';
import { TimestampField } from '../../../components/forms/TimestampField';
import type { ToastContent } from '../../../components/overlays/showToast';
import { saveMeal } from '../../../database/mealsRepository';
import {
  applyPortion,
  createScannedMealSchema,
  suggestMealName,
  type ScannedMeal,
} from '../../../domain/ai/scannedMeal';
import { MAX_MEAL_NAME_LENGTH } from '../../../domain/food/meal';
import type { MealItem } from '../../../domain/food/nutrients';
import type { LocalDate } from '../../../domain/time/localDate';
import { useDayTimestampReader } from '../../../hooks/useDayTimestampReader';
import { useJournal } from '../../../hooks/useJournal';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useServices } from '../../../hooks/useServices';
import type { PickedPhoto } from '../../../services/photos/photoPicker';
import { savePhotoWithRecord } from '../../../services/photos/photoRecords';
import { ItemsCard } from './ItemsCard';
import { ScannerDisclaimer } from './ScannerDisclaimer';
import { TotalsCard } from './TotalsCard';

const PORTION_OPTIONS = [
  { value: 0.5, label: '½×' },
  { value: 0.75, label: '¾×' },
  { value: 1, label: '1×' },
  { value: 1.5, label: '1½×' },
  { value: 2, label: '2×' },
];

interface ReviewStepProps {
  photo: PickedPhoto;
  items: MealItem[];
  localDate: LocalDate | undefined;
}

export function ReviewStep({ photo, items, localDate }: ReviewStepProps): ReactElement {
  const navigation = useNavigation();
  const journal = useJournal();
  const { clock, generateId, photoStore } = useServices();
  const readDayTimestamp = useDayTimestampReader(localDate);
  const form = useRecordForm(createScannedMealSchema(clock.getTime), {
    name: '',
    timestamp: readDayTimestamp(),
    portion: 1,
    items,
  });
  const { control } = form;
  const portion = useWatch({ control, name: 'portion' });
  const { field: itemsField, fieldState: itemsState } = useController({ control, name: 'items' });

  async function saveScan(meal: ScannedMeal): Promise<ToastContent> {
    const photoFileName = generateId();
    const record = { ...meal, id: generateId(), source: 'scan' as const, photoFileName };
    await savePhotoWithRecord(photoStore, photoFileName, photo, () =>
      journal.write((database) => saveMeal(database, record)),
    );
    return { message: 'Meal saved' };
  }

  return (
    <FormScreen
      title="Check meal"
      form={form}
      saveLabel="Save meal"
      onSave={saveScan}
      hasUnsavedWork
    >
      <TotalsCard photo={photo} items={applyPortion(itemsField.value, portion)}>
        <ChoiceField
          control={control}
          name="portion"
          label="How much of it you ate"
          options={PORTION_OPTIONS}
          presentation="segments"
        />
      </TotalsCard>
      <ItemsCard
        items={itemsField.value}
        error={itemsState.error?.message}
        onChange={itemsField.onChange}
      />
      <Card>
        <TextField
          control={control}
          name="name"
          label="Meal name"
          placeholder={suggestMealName(itemsField.value)}
          maxLength={MAX_MEAL_NAME_LENGTH}
        />
        <TimestampField control={control} name="timestamp" label="Eaten" />
      </Card>
      <ScannerDisclaimer />
      <Button
        label="Discard this scan"
        variant="outlined"
        tone="danger"
        isCompact
        onPress={navigation.goBack}
      />
    </FormScreen>
  );
}
