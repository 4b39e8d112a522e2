import { useMemo } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { SaveHandler } from '../../components/forms/useFormSubmission';
import { getGoals, saveGoals } from '../../database/goalsRepository';
import { createGoalsForm, type Goals, type GoalsFormValues } from '../../domain/goals/goals';
import { useFormatter } from '../../hooks/useFormatter';
import { useJournal } from '../../hooks/useJournal';
import { useRecordForm } from '../../hooks/useRecordForm';

interface GoalsFormState {
  form: UseFormReturn<GoalsFormValues, unknown, Goals>;
  saveForm: SaveHandler<Goals>;
}

export function useGoalsForm(savedMessage: string): GoalsFormState {
  const journal = useJournal();
  const formatter = useFormatter();
  const { schema, initialValues } = useMemo(
    () => createGoalsForm(formatter, getGoals(journal.database)),
    [formatter, journal],
  );
  return {
    form: useRecordForm(schema, initialValues),
    saveForm(goals) {
      journal.write((database) => saveGoals(database, goals));
      return { message: savedMessage };
    },
  };
}
