import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { TextField } from '../../components/forms/TextField';
import { Row } from '../../components/Stack';
import type { SideEffectValues } from '../../domain/sideEffects/sideEffect';
import type { SideEffectFormValues } from '../../domain/sideEffects/sideEffectForm';
import { findKnownSymptom, searchSymptoms } from '../../domain/sideEffects/symptoms';

const COLLAPSED_CHIP_COUNT = 7;

interface SymptomCardProps {
  control: Control<SideEffectFormValues, unknown, SideEffectValues>;
  knownSymptoms: string[];
}

/** A text field over chips of the known symptoms, which typing narrows. */
export function SymptomCard({ control, knownSymptoms }: SymptomCardProps): ReactElement {
  const { field } = useController({ control, name: 'symptom' });
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedSymptom = findKnownSymptom(knownSymptoms, field.value);
  const matches = selectedSymptom ? knownSymptoms : searchSymptoms(knownSymptoms, field.value);
  const visibleSymptoms = matches.filter(
    (symptom, index) => isExpanded || index < COLLAPSED_CHIP_COUNT || symptom === selectedSymptom,
  );
  return (
    <Card>
      <TextField
        control={control}
        name="symptom"
        label="Symptom"
        placeholder="Pick one or type your own"
      />
      {matches.length > 0 && (
        <Row isWrapping>
          {visibleSymptoms.map((symptom) => (
            <Chip
              key={symptom}
              label={symptom}
              isSelected={symptom === selectedSymptom}
              onPress={() => {
                Keyboard.dismiss();
                field.onChange(symptom);
              }}
            />
          ))}
          {visibleSymptoms.length < matches.length && (
            <Chip label="More…" role="button" onPress={() => setIsExpanded(true)} />
          )}
        </Row>
      )}
    </Card>
  );
}
