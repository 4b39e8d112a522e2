import { useState, type ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { FormScreen } from '../../../components/forms/FormScreen';
import { RatingField } from '../../../components/forms/RatingField';
import { TimestampField } from '../../../components/forms/TimestampField';
import { ModuleCard } from '../../../components/ModuleCard';
import {
  findSleepLog,
  getUsualSleepTimes,
  hasOverlappingSleep,
  saveSleepLog,
} from '../../../database/sleepRepository';
import { RATING_SCALES } from '../../../domain/progress/ratings';
import {
  createSleepFormSchema,
  suggestNight,
  type SleepFormValues,
} from '../../../domain/sleep/sleepForm';
import {
  computeDurationMin,
  describePeriodError,
  toSleepEntry,
} from '../../../domain/sleep/sleepLog';
import { getTrailingRange } from '../../../domain/time/localDate';
import { useEditedRecord } from '../../../hooks/useEditedRecord';
import { useFormatter } from '../../../hooks/useFormatter';
import { useJournal } from '../../../hooks/useJournal';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useServices } from '../../../hooks/useServices';
import { useTimestampReader } from '../../../hooks/useTime';
import type { RouteProps } from '../../../navigation/routes';
import { MODULES } from '../modules';
import { useSleepDeletion } from './useSleepDeletion';
import { useSleepPeriod } from './useSleepPeriod';

const USUAL_TIMES_DAY_COUNT = 14;

export function SleepFormScreen({ route }: RouteProps<'SleepForm'>): ReactElement {
  const { clock, generateId } = useServices();
  const journal = useJournal();
  const { formatDuration } = useFormatter();
  const readTimestamp = useTimestampReader();
  const getDeletion = useSleepDeletion();
  const sleepLog = useEditedRecord(findSleepLog, route.params.sleepLogId);
  const [id] = useState(() => sleepLog?.id ?? generateId());
  const [initialValues] = useState((): SleepFormValues => {
    if (sleepLog) return toSleepEntry(sleepLog);
    const now = readTimestamp();
    const recentDays = getTrailingRange(now.localDate, USUAL_TIMES_DAY_COUNT);
    const usualTimes = getUsualSleepTimes(journal.database, recentDays);
    return { ...suggestNight(usualTimes, now, clock.getTimeZone()), quality: null };
  });
  const form = useRecordForm(
    createSleepFormSchema(clock.getTime, (entry) =>
      hasOverlappingSleep(journal.database, entry, id),
    ),
    initialValues,
  );
  const period = useSleepPeriod(form);
  const isPeriodValid = describePeriodError(period) === null;

  return (
    <FormScreen
      title={sleepLog ? 'Edit sleep' : 'Log sleep'}
      form={form}
      saveLabel="Save sleep"
      deletion={sleepLog && getDeletion(id)}
      onSave={(entry) => {
        journal.write((database) => saveSleepLog(database, id, entry));
        return { message: `Sleep saved: ${formatDuration(computeDurationMin(entry))}` };
      }}
    >
      <ModuleCard {...MODULES.sleep.card} label="Duration">
        <AppText variant="valueHero" color={isPeriodValid ? 'text' : 'muted'} aria-live="polite">
          {isPeriodValid ? formatDuration(computeDurationMin(period)) : '–'}
        </AppText>
        <TimestampField control={form.control} name="bed" label="Bedtime" />
        <TimestampField control={form.control} name="wake" label="Wake" />
      </ModuleCard>
      <Card>
        <RatingField
          control={form.control}
          name="quality"
          label="Quality"
          stopLabels={RATING_SCALES.sleepQuality.labels}
          tone="sleep"
        />
      </Card>
    </FormScreen>
  );
}
