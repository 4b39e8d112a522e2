import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/lists/ListRow';
import { ModuleCard } from '../../components/ModuleCard';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { Stack } from '../../components/Stack';
import { ValueText } from '../../components/ValueText';
import type { SkippedEntry } from '../../domain/import/importTypes';
import type { DateRange } from '../../domain/time/localDate';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/layout';
import { ExpandableListCard } from './ExpandableListCard';
import { RecordCountsCard } from './RecordCountsCard';
import type { PreviewState } from './importStates';

function SkippedEntryRow({ lineNumber, reason }: SkippedEntry): ReactElement {
  return (
    <Stack gap="none" accessible style={styles.skippedEntry}>
      <AppText variant="captionStrong">Line {lineNumber}</AppText>
      <AppText variant="caption" color="secondary">
        {reason}
      </AppText>
    </Stack>
  );
}

interface ImportPreviewProps {
  title: string;
  state: PreviewState;
  onConfirm(): void;
  onChooseFile(): void;
  onBack(): void;
}

export function ImportPreview({
  title,
  state: { source, file, plan, saveError },
  onConfirm,
  onChooseFile,
  onBack,
}: ImportPreviewProps): ReactElement {
  const { formatCount, formatDate, formatNumber } = useFormatter();
  const { dateRange, duplicateCount, newProducts, newRecordCount } = plan;
  const duplicatesText = `${formatCount(duplicateCount, 'record is', 'records are')} already in your journal`;

  function formatRange({ from, to }: DateRange): string {
    const fromText = formatDate(from, 'medium');
    return from === to ? fromText : `${fromText} to ${formatDate(to, 'medium')}`;
  }

  return (
    <Screen
      title={title}
      subtitle={source.fileName}
      onBack={onBack}
      footer={
        <>
          {saveError ? <Notice tone="danger" message={saveError} /> : null}
          {dateRange ? (
            <Button
              label={`Import ${formatCount(newRecordCount, 'record')}`}
              variant="primary"
              onPress={onConfirm}
            />
          ) : (
            <Button label="Choose another file" variant="primary" onPress={onChooseFile} />
          )}
        </>
      }
    >
      {dateRange && (
        <ModuleCard label="Ready to import" icon="download">
          <Stack gap="none">
            <ValueText
              variant="valueHero"
              value={formatNumber(newRecordCount)}
              suffix={newRecordCount === 1 ? 'new record' : 'new records'}
            />
            <AppText color="secondary">{formatRange(dateRange)}</AppText>
          </Stack>
          {duplicateCount > 0 && (
            <Notice icon="copy" message={`${duplicatesText} and won’t be added again.`} />
          )}
          {file.skippedEntries.length > 0 && (
            <Notice
              tone="warning"
              message={`${formatCount(file.skippedEntries.length, 'entry is', 'entries are')} skipped. See why below.`}
            />
          )}
        </ModuleCard>
      )}
      {dateRange && <RecordCountsCard label="To add" plan={plan} />}
      {!dateRange && duplicateCount > 0 && (
        <EmptyState icon="checkmark-done" title="Nothing new" message={`${duplicatesText}.`} />
      )}
      {!dateRange && duplicateCount === 0 && (
        <EmptyState
          icon="document"
          tone="warning"
          title="Nothing to import"
          message="This file has no doses or weights that Ampoule can use."
        />
      )}
      {newProducts.length > 0 && (
        <ExpandableListCard
          label="New products"
          items={newProducts}
          renderItem={({ name }) => (
            <ListRow key={name} icon="cube" title={name} subtitle="Added with no stock" />
          )}
        />
      )}
      {file.skippedEntries.length > 0 && (
        <ExpandableListCard
          label="Skipped"
          items={file.skippedEntries}
          renderItem={(entry, index) => <SkippedEntryRow key={index} {...entry} />}
        />
      )}
      {file.ignoredColumnNames.length > 0 && (
        <Notice message={`Columns not imported: ${file.ignoredColumnNames.join(', ')}.`} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ skippedEntry: { paddingVertical: SPACING.sm } });
