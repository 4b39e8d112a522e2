import { useState, type ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { FormScreen } from '../../../components/forms/FormScreen';
import { RatingField } from '../../../components/forms/RatingField';
import { TextField } from '../../../components/forms/TextField';
import { TimestampField } from '../../../components/forms/TimestampField';
import {
  findBodyMetric,
  findLatestBodyMetric,
  saveBodyMetric,
} from '../../../database/bodyMetricsRepository';
import { createMetricForm } from '../../../domain/progress/bodyMetric';
import { RATING_SCALES } from '../../../domain/progress/ratings';
import { useEditedRecord } from '../../../hooks/useEditedRecord';
import { useFormatter } from '../../../hooks/useFormatter';
import { useJournal } from '../../../hooks/useJournal';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useServices } from '../../../hooks/useServices';
import { useTimestampReader, useToday } from '../../../hooks/useTime';
import type { RouteProps } from '../../../navigation/routes';
import { MODULES } from '../modules';
import { useMetricDeletion } from './useMetricDeletion';

export function MetricFormScreen({ route }: RouteProps<'MetricForm'>): ReactElement {
  const { kind, metricId } = route.params;
  const { label, tone } = MODULES[kind].card;
  const { clock, generateId } = useServices();
  const journal = useJournal();
  const formatter = useFormatter();
  const today = useToday();
  const readTimestamp = useTimestampReader();
  const getDeletion = useMetricDeletion();
  const metric = useEditedRecord(findBodyMetric, metricId);
  const [latest] = useState(() => (metric ? null : findLatestBodyMetric(journal.database, kind)));
  const [{ schema, initialValues }] = useState(() =>
    createMetricForm({ kind, metric, now: readTimestamp(), formatter, getTime: clock.getTime }),
  );
  const form = useRecordForm(schema, initialValues);
  const { formatDay, formatWeight, weightUnit } = formatter;

  return (
    <FormScreen
      title={`${metric ? 'Edit' : 'Log'} ${kind}`}
      form={form}
      saveLabel={`Save ${kind}`}
      deletion={metric && getDeletion(metric)}
      onSave={({ value, timestamp }) => {
        const id = metric?.id ?? generateId();
        journal.write((database) => saveBodyMetric(database, { id, ...timestamp, kind, value }));
        return { message: `${label} saved` };
      }}
    >
      <Card>
        {kind === 'weight' ? (
          <TextField
            control={form.control}
            name="value"
            label={label}
            unit={weightUnit}
            hint={
              latest
                ? `Last: ${formatWeight(latest.value)} ${weightUnit} · ${formatDay(latest.localDate, today)}`
                : undefined
            }
            isNumeric
            autoFocus={metric === null}
          />
        ) : (
          <RatingField
            control={form.control}
            name="value"
            label={label}
            stopLabels={RATING_SCALES[kind].labels}
            tone={tone}
          />
        )}
      </Card>
      <Card>
        <TimestampField control={form.control} name="timestamp" label="When" />
      </Card>
    </FormScreen>
  );
}
