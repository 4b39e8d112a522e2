import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { LIMITS } from '../../../../functions/src/contract';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/forms/TextField';
import { Sheet } from '../../../components/overlays/Sheet';
import { useConfirm } from '../../../components/overlays/useConfirm';
import { Row } from '../../../components/Stack';
import type { MealItem } from '../../../domain/food/nutrients';
import { useItemForm } from './useItemForm';

interface ItemSheetProps {
  /** Null for a new food. */
  item: MealItem | null;
  onDone(item: MealItem): void;
  onRemove(): void;
  onClose(): void;
}

export function ItemSheet({ item, onDone, onRemove, onClose }: ItemSheetProps): ReactElement {
  const { control, handleSubmit } = useItemForm(item);
  const { isDirty } = useFormState({ control });
  const confirm = useConfirm();
  const numberField = { control, isNumeric: true, isFlexible: true, selectTextOnFocus: true };

  async function confirmClose(): Promise<void> {
    const isDiscarding =
      !isDirty ||
      (await confirm({
        title: 'Discard your changes?',
        message: 'This food has not been updated yet.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (isDiscarding) onClose();
  }

  return (
    <Sheet title={item ? 'Edit food' : 'Add a food'} onClose={confirmClose}>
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
    </Sheet>
  );
}
