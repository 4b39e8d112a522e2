import type { ReactElement } from 'react';
import { FormScreen } from '../../components/forms/FormScreen';
import { GoalsFields } from './GoalsFields';
import { useGoalsForm } from './useGoalsForm';

export function GoalsScreen(): ReactElement {
  const { form, saveForm } = useGoalsForm('Goals saved');
  return (
    <FormScreen title="Daily goals" form={form} saveLabel="Save goals" onSave={saveForm}>
      <GoalsFields control={form.control} />
    </FormScreen>
  );
}
