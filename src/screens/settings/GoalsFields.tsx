import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { TextField } from '../../components/forms/TextField';
import { ModuleCard } from '../../components/ModuleCard';
import { Row } from '../../components/Stack';
import type { Goals, GoalsFormValues } from '../../domain/goals/goals';
import { useFormatter } from '../../hooks/useFormatter';

interface GoalsFieldsProps {
  control: Control<GoalsFormValues, unknown, Goals>;
}

export function GoalsFields({ control }: GoalsFieldsProps): ReactElement {
  const { volumeUnit, weightUnit } = useFormatter();
  const macroField = { control, unit: 'g', isNumeric: true, isFlexible: true };
  return (
    <>
      <ModuleCard label="Nutrition" icon="flame" tone="success">
        <TextField control={control} name="kcal" label="Calories" unit="kcal" isNumeric />
        <Row align="flex-start">
          <TextField {...macroField} name="proteinG" label="Protein" />
          <TextField {...macroField} name="carbsG" label="Carbs" />
          <TextField {...macroField} name="fatG" label="Fat" />
        </Row>
      </ModuleCard>
      <ModuleCard label="Water" icon="water" tone="water">
        <TextField
          control={control}
          name="waterMl"
          label="Water a day"
          unit={volumeUnit}
          isNumeric
        />
      </ModuleCard>
      <ModuleCard label="Weight" icon="scale">
        <TextField
          control={control}
          name="weightTargetKg"
          label="Target weight"
          placeholder="Optional"
          unit={weightUnit}
          isNumeric
        />
      </ModuleCard>
    </>
  );
}
