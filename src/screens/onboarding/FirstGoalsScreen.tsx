import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useFormSubmission } from '../../components/forms/useFormSubmission';
import { useLeaveGuard } from '../../components/forms/useLeaveGuard';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { GoalsFields } from '../settings/GoalsFields';
import { useGoalsForm } from '../settings/useGoalsForm';

/** Saving the goals ends onboarding, and the navigator then shows Home. */
export function FirstGoalsScreen(): ReactElement {
  const { form, saveForm } = useGoalsForm('Your journal is ready');
  const { submit, saveError } = useFormSubmission(form, saveForm);
  // Going back discards the form, so a typed number is never read in units that were changed later.
  useLeaveGuard(form.formState.isDirty);
  return (
    <Screen
      title="Daily goals"
      subtitle="Step 2 of 2"
      footer={
        <>
          {saveError ? <Notice tone="danger" message={saveError} /> : null}
          <Button label="Start my journal" variant="primary" onPress={submit} />
        </>
      }
    >
      <Notice message="These are starting values, not recommendations. Change them now or later in Settings." />
      <GoalsFields control={form.control} />
    </Screen>
  );
}
