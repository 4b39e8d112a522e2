import type { ReactElement } from 'react';
import { z } from 'zod';
import { Card } from '../../../components/Card';
import { FormScreen } from '../../../components/forms/FormScreen';
import { TimestampField } from '../../../components/forms/TimestampField';
import { findWaterLog, saveWaterLog } from '../../../database/waterRepository';
import { createDrinkField } from '../../../domain/food/drinkField';
import { createPastTimestampSchema } from '../../../domain/time/pastTimestampSchema';
import { pickTimestamp } from '../../../domain/time/timestamp';
import { useDayTimestampReader } from '../../../hooks/useDayTimestampReader';
import { useEditedRecord } from '../../../hooks/useEditedRecord';
import { useFormatter } from '../../../hooks/useFormatter';
import { useJournal } from '../../../hooks/useJournal';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useServices } from '../../../hooks/useServices';
import { useSetting } from '../../../hooks/useSettings';
import type { RouteProps } from '../../../navigation/routes';
import { DrinkAmountCard } from './DrinkAmountCard';
import { useWaterLogDeletion } from './useWaterLogDeletion';

export function WaterFormScreen({ route }: RouteProps<'WaterForm'>): ReactElement {
  const journal = useJournal();
  const { clock, generateId } = useServices();
  const readTimestamp = useDayTimestampReader(route.params.localDate);
  const createDeletion = useWaterLogDeletion();
  const quickWaterMl = useSetting('quickWaterMl');
  const waterLog = useEditedRecord(findWaterLog, route.params.waterLogId);
  const amount = createDrinkField(useFormatter(), waterLog?.ml ?? quickWaterMl);
  const form = useRecordForm(
    z.object({ ml: amount.schema, timestamp: createPastTimestampSchema(clock.getTime) }),
    { ml: amount.initialText, timestamp: pickTimestamp(waterLog ?? readTimestamp()) },
  );
  return (
    <FormScreen
      title={waterLog ? 'Edit drink' : 'Add water'}
      form={form}
      saveLabel="Save drink"
      deletion={waterLog && createDeletion(waterLog)}
      onSave={({ ml, timestamp }) => {
        const id = waterLog?.id ?? generateId();
        journal.write((database) => saveWaterLog(database, { id, ml, ...timestamp }));
        return { message: 'Drink saved' };
      }}
    >
      <DrinkAmountCard control={form.control} name="ml" label="Amount" />
      <Card>
        <TimestampField control={form.control} name="timestamp" label="When" />
      </Card>
    </FormScreen>
  );
}
