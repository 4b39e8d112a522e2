import { useState, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/forms/FormScreen';
import { RatingField } from '../../components/forms/RatingField';
import { TextField } from '../../components/forms/TextField';
import { TimestampField } from '../../components/forms/TimestampField';
import { Notice } from '../../components/Notice';
import {
  findSideEffect,
  listLoggedSymptoms,
  saveSideEffect,
} from '../../database/sideEffectsRepository';
import { SEVERITY_LABELS } from '../../domain/sideEffects/sideEffect';
import {
  createSideEffectFormSchema,
  toSideEffectFormValues,
} from '../../domain/sideEffects/sideEffectForm';
import { listKnownSymptoms } from '../../domain/sideEffects/symptoms';
import { useEditedRecord } from '../../hooks/useEditedRecord';
import { useFormatter } from '../../hooks/useFormatter';
import { useJournal } from '../../hooks/useJournal';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useServices } from '../../hooks/useServices';
import { useTimestampReader } from '../../hooks/useTime';
import type { RouteProps } from '../../navigation/routes';
import { SymptomCard } from './SymptomCard';
import { useSideEffectDeletion } from './useSideEffectDeletion';

export function SideEffectFormScreen({ route }: RouteProps<'SideEffectForm'>): ReactElement {
  const journal = useJournal();
  const formatter = useFormatter();
  const { clock, generateId } = useServices();
  const readTimestamp = useTimestampReader();
  const createDeletion = useSideEffectDeletion();
  const sideEffect = useEditedRecord(findSideEffect, route.params.sideEffectId);
  const [knownSymptoms] = useState(() => listKnownSymptoms(listLoggedSymptoms(journal.database)));
  const form = useRecordForm(
    createSideEffectFormSchema(formatter, knownSymptoms, clock.getTime),
    toSideEffectFormValues(formatter, sideEffect, readTimestamp()),
  );
  const { control } = form;
  return (
    <FormScreen
      title={sideEffect ? 'Edit side effect' : 'Log side effect'}
      form={form}
      saveLabel="Save side effect"
      deletion={sideEffect && createDeletion(sideEffect)}
      onSave={(values) => {
        const id = sideEffect?.id ?? generateId();
        journal.write((database) => saveSideEffect(database, { ...values, id }));
        return { message: 'Side effect saved' };
      }}
    >
      <SymptomCard control={control} knownSymptoms={knownSymptoms} />
      <Card>
        <RatingField
          control={control}
          name="severity"
          label="Severity"
          stopLabels={SEVERITY_LABELS}
          tone="danger"
        />
      </Card>
      <Card>
        <TimestampField control={control} name="timestamp" label="Start" />
        <TextField
          control={control}
          name="durationMin"
          label="Duration"
          placeholder="Optional"
          unit="minutes"
          isNumeric
          inputMode="numeric"
        />
        <TextField control={control} name="notes" label="Notes" placeholder="Optional" multiline />
      </Card>
      <Notice message="If a symptom is severe or worries you, talk to a qualified professional." />
    </FormScreen>
  );
}
