import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { DateField } from '../../components/forms/DateField';
import { TextField } from '../../components/forms/TextField';
import { LabelledBar } from '../../components/LabelledBar';
import { ModuleCard } from '../../components/ModuleCard';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { Row } from '../../components/Stack';
import { SHORT_DISCLAIMER } from '../../domain/disclaimer';
import {
  createInitialReportValues,
  createReportFormSchema,
  MAX_NAME_LENGTH,
} from '../../domain/report/reportOptions';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useToday } from '../../hooks/useTime';
import { REPORT_STEPS, type ReportStep } from '../../services/report/shareReport';
import { PremiumGate } from '../premium/PremiumGate';
import { ModulesCard } from './ModulesCard';
import { useReportExport } from './useReportExport';

const PERIOD_OPTIONS = [
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: 365, label: 'Year' },
  { value: null, label: 'Custom' },
];

const STEP_LABELS: Record<ReportStep, string> = {
  collecting: 'Collecting your records',
  printing: 'Laying out the pages',
  sharing: 'Opening the share sheet',
};

function ReportProgress({ step }: { step: ReportStep }): ReactElement {
  const stepNumber = REPORT_STEPS.indexOf(step) + 1;
  return (
    <Card>
      <LabelledBar
        label={STEP_LABELS[step]}
        summary={`Step ${stepNumber} of ${REPORT_STEPS.length}`}
        value={stepNumber}
        max={REPORT_STEPS.length}
        tone="accent"
      />
    </Card>
  );
}

function ReportForm(): ReactElement {
  const today = useToday();
  const { control, handleSubmit } = useRecordForm(
    createReportFormSchema(today),
    createInitialReportValues(today),
  );
  const isCustomPeriod = useWatch({ control, name: 'presetDayCount' }) === null;
  const modulesError = useFormState({ control }).errors.modules?.message;
  const { status, exportReport } = useReportExport();
  const errorMessage =
    modulesError ??
    (status === 'failed'
      ? 'The PDF could not be created. Check that your phone has free storage.'
      : null);
  const footer =
    status === 'idle' || status === 'failed' ? (
      <>
        {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
        <Button
          label={status === 'failed' ? 'Retry' : 'Create PDF'}
          variant="primary"
          icon="share-outline"
          onPress={() => handleSubmit(exportReport)()}
        />
      </>
    ) : (
      <ReportProgress step={status} />
    );
  return (
    <Screen title="Report" footer={footer}>
      <ModuleCard label="For your clinician" icon="document-text">
        <AppText variant="caption" color="secondary">
          {`A one-page summary, then the sections you choose. It is made on this phone, and the PDF is not encrypted. ${SHORT_DISCLAIMER}`}
        </AppText>
        <ChoiceField
          control={control}
          name="presetDayCount"
          label="Period"
          options={PERIOD_OPTIONS}
          presentation="segments"
        />
        {isCustomPeriod && (
          <Row align="flex-start">
            <DateField control={control} name="from" label="From" isFlexible />
            <DateField control={control} name="to" label="To" isFlexible />
          </Row>
        )}
        <TextField
          control={control}
          name="subjectName"
          label="Name on the report"
          placeholder="Optional"
          autoComplete="name"
          maxLength={MAX_NAME_LENGTH}
        />
      </ModuleCard>
      <ModulesCard control={control} />
    </Screen>
  );
}

export function ReportScreen(): ReactElement {
  return (
    <PremiumGate>
      <ReportForm />
    </PremiumGate>
  );
}
