import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { DividedList } from '../../../components/lists/DividedList';
import { ModuleCard } from '../../../components/ModuleCard';
import { Row, Stack } from '../../../components/Stack';
import type { RecordKind } from '../../../database/journalSummaryRepository';
import { toTimestamp } from '../../../domain/time/timestamp';
import { useFormatter } from '../../../hooks/useFormatter';
import { useServices } from '../../../hooks/useServices';
import type { BackupSummary } from '../../../services/backup/readBackup';
import { SPACING } from '../../../theme/layout';

const RECORD_LABELS: Record<RecordKind, string> = {
  products: 'Products',
  doses: 'Doses',
  sideEffects: 'Side effects',
  meals: 'Meals',
  waterLogs: 'Water entries',
  weights: 'Weights',
  moods: 'Mood ratings',
  energies: 'Energy ratings',
  sleepLogs: 'Sleep entries',
  labPanels: 'Lab panels',
  progressPhotos: 'Progress photos',
  chats: 'Assistant chats',
};

export function BackupSummaryCard({ summary }: { summary: BackupSummary }): ReactElement {
  const { clock } = useServices();
  const { formatDate, formatNumber, formatTime } = useFormatter();
  const { localDate, localTime } = toTimestamp(summary.createdAt, clock.getTimeZone());
  return (
    <ModuleCard label="In this backup" icon="archive">
      <Stack gap="none">
        <AppText variant="heading">
          {`${formatDate(localDate, 'medium')}, ${formatTime(localTime)}`}
        </AppText>
        <AppText variant="caption" color="secondary">
          {summary.firstRecordDate === null
            ? 'Your goals and settings, and no logged entries'
            : `Entries since ${formatDate(summary.firstRecordDate, 'medium')}, with your schedules, goals and settings`}
        </AppText>
      </Stack>
      {summary.recordCounts.length > 0 && (
        <DividedList>
          {summary.recordCounts.map(({ kind, count }) => (
            <Row
              key={kind}
              justify="space-between"
              accessible
              style={{ paddingVertical: SPACING.xs }}
            >
              <AppText>{RECORD_LABELS[kind]}</AppText>
              <AppText variant="value">{formatNumber(count)}</AppText>
            </Row>
          ))}
        </DividedList>
      )}
    </ModuleCard>
  );
}
