import { useState, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DateField } from '../../components/forms/DateField';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { findLabPanel, listLatestLabResults, saveLabPanel } from '../../database/labsRepository';
import {
  BLANK_MARKER,
  createLabPanelFormSchema,
  toLabPanelFormValues,
} from '../../domain/labs/labPanelForm';
import { useEditedRecord } from '../../hooks/useEditedRecord';
import { useFormatter } from '../../hooks/useFormatter';
import { useJournal } from '../../hooks/useJournal';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useTime';
import type { RouteProps } from '../../navigation/routes';
import { MarkerFieldsCard } from './MarkerFieldsCard';
import { RepeatPanelButton } from './RepeatPanelButton';
import { usePanelDeletion } from './usePanelDeletion';

export function LabPanelFormScreen({ route }: RouteProps<'LabPanelForm'>): ReactElement {
  const journal = useJournal();
  const formatter = useFormatter();
  const today = useToday();
  const { generateId } = useServices();
  const createDeletion = usePanelDeletion();
  const panel = useEditedRecord(findLabPanel, route.params.panelId);
  const [latestResults] = useState(() => listLatestLabResults(journal.database));
  const form = useRecordForm(
    createLabPanelFormSchema(formatter.locale.decimalSeparator, today),
    toLabPanelFormValues(formatter, panel, today),
  );
  const { control } = form;
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'markers' });
  return (
    <FormScreen
      title={panel ? 'Edit lab results' : 'Add lab results'}
      form={form}
      saveLabel="Save results"
      deletion={panel && createDeletion(panel.id)}
      onSave={(values) => {
        const id = panel?.id ?? generateId();
        journal.write((database) => saveLabPanel(database, { ...values, id }));
        return { message: 'Lab results saved' };
      }}
    >
      <Card>
        <DateField control={control} name="localDate" label="Test date" />
        <TextField control={control} name="labName" label="Lab" placeholder="Optional" />
        {panel === null && <RepeatPanelButton form={form} onRepeat={replace} />}
      </Card>
      {fields.map(({ id }, index) => (
        <MarkerFieldsCard
          key={id}
          form={form}
          index={index}
          latestResults={latestResults}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      <Button label="Add another marker" icon="add" onPress={() => append(BLANK_MARKER)} />
    </FormScreen>
  );
}
