import { useMemo, useState, type ReactElement } from 'react';
import { FormScreen } from '../../../components/forms/FormScreen';
import type { ToastContent } from '../../../components/overlays/showToast';
import { Screen } from '../../../components/screen/Screen';
import { listActiveProducts } from '../../../database/productsRepository';
import {
  deleteSchedule,
  findSchedule,
  getChangeDate,
  saveSchedules,
} from '../../../database/schedulesRepository';
import type { Product } from '../../../database/schema/doses';
import {
  createScheduleSchema,
  getEditedScheduleValues,
  getNewScheduleValues,
  type ProductRule,
} from '../../../domain/schedules/scheduleForm';
import { useEditedRecord } from '../../../hooks/useEditedRecord';
import { useFormatter } from '../../../hooks/useFormatter';
import { useJournal } from '../../../hooks/useJournal';
import { useJournalQuery } from '../../../hooks/useJournalQuery';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useTime';
import type { RootRoutes, RouteProps } from '../../../navigation/routes';
import { NoProductsState } from '../../doses/inventory/NoProductsState';
import { useReminderStore } from '../reminders/useReminderStore';
import { DoseChangesCard } from './DoseChangesCard';
import { DurationCard } from './DurationCard';
import { NextDosesCard } from './NextDosesCard';
import { ProductDoseCard } from './ProductDoseCard';
import { RecurrenceCard } from './RecurrenceCard';

type ScheduleFormProps = RootRoutes['ScheduleForm'] & { products: Product[] };

function ScheduleForm({ scheduleId, productId, products }: ScheduleFormProps): ReactElement {
  const journal = useJournal();
  const formatter = useFormatter();
  const today = useToday();
  const { generateId } = useServices();
  const reminderStore = useReminderStore();
  const schedule = useEditedRecord(findSchedule, scheduleId);
  const schema = useMemo(
    () => createScheduleSchema(products, today, formatter),
    [products, today, formatter],
  );
  const [initialValues] = useState(() => {
    if (schedule) return getEditedScheduleValues(schedule, today, formatter);
    const product = products.find(({ id }) => id === productId || products.length === 1);
    return getNewScheduleValues(product, today);
  });
  const form = useRecordForm(schema, initialValues);

  function saveForm(rules: ProductRule[]): ToastContent {
    // The edited schedule takes the first time, and each further time starts a new one.
    const schedules = rules.map((rule, index) => ({
      ...rule,
      scheduleId: schedule && index === 0 ? schedule.scheduleId : generateId(),
      isPaused: schedule?.isPaused ?? false,
    }));
    const validFrom = schedule
      ? getChangeDate(journal.database, schedule.scheduleId, today)
      : today;
    journal.write((database) => saveSchedules(database, schedules, today));
    void reminderStore.getState().requestPermission();
    if (validFrom === today) return { message: 'Schedule saved' };
    const date = formatter.formatDate(validFrom, 'weekdayAndDate');
    return { message: `Schedule saved. The change applies from ${date}.` };
  }

  return (
    <FormScreen
      title={schedule ? 'Edit schedule' : 'New schedule'}
      form={form}
      saveLabel="Save schedule"
      onSave={saveForm}
      deletion={
        schedule && {
          noun: 'schedule',
          consequence: 'Its reminders stop. Logged doses and past adherence stay.',
          onDelete: () =>
            journal.write((database) => deleteSchedule(database, schedule.scheduleId, today)),
        }
      }
    >
      <ProductDoseCard form={form} products={products} isProductFixed={schedule !== null} />
      <RecurrenceCard control={form.control} />
      <DurationCard control={form.control} />
      <DoseChangesCard control={form.control} />
      <NextDosesCard control={form.control} schema={schema} schedule={schedule} />
    </FormScreen>
  );
}

export function ScheduleFormScreen({ route }: RouteProps<'ScheduleForm'>): ReactElement {
  const products = useJournalQuery(listActiveProducts);
  if (products.length > 0) return <ScheduleForm {...route.params} products={products} />;
  return (
    <Screen title="New schedule">
      <NoProductsState />
    </Screen>
  );
}
