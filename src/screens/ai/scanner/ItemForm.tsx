import type { ReactElement } from 'react';
import { LIMITS } from '../../../../functions/src/contract';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/forms/TextField';
import { Row } from '../../../components/Stack';
import type { MealItem } from '../../../domain/food/nutrients';
import { useItemForm } from './useItemForm';

interface ItemFormProps {
  /** Null for a new food. */
  item: MealItem | null;
  onDone(item: MealItem): void;
  onRemove(): void;
}

export function ItemForm({ item, onDone, onRemove }: ItemFormProps): ReactElement {
  const { control, handleSubmit } = useItemForm(item);
  const numberField = { control, isNumeric: true, isFlexible: true, selectTextOnFocus: true };
  return (
    <>
      <TextField control={control} name="name" label="Food" maxLength={LIMITS.mealItemNameLength} />
      <Row align="flex-start">
        <TextField
          {...numberField}
          name="grams"
          label="Weight"
          unit="g"
          hint={item ? 'Scales the rest' : undefined}
        />
        <TextField {...numberField} name="kcal" label="Calories" unit="kcal" />
      </Row>
      <Row align="flex-start">
        <TextField {...numberField} name="p" label="Protein" unit="g" />
        <TextField {...numberField} name="c" label="Carbs" unit="g" />
        <TextField {...numberField} name="f" label="Fat" unit="g" />
      </Row>
      <Row>
        {item && <Button label="Remove" icon="trash-outline" tone="danger" onPress={onRemove} />}
        <Button label="Done" variant="primary" isFlexible onPress={() => handleSubmit(onDone)()} />
      </Row>
    </>
  );
}
