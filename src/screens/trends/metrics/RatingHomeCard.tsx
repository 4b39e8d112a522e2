import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { ModuleCard } from '../../../components/ModuleCard';
import { Stack } from '../../../components/Stack';
import {
  deleteBodyMetric,
  findLatestBodyMetric,
  saveBodyMetric,
} from '../../../database/bodyMetricsRepository';
import type { RatingKind } from '../../../domain/progress/bodyMetric';
import { getRatingLabel } from '../../../domain/progress/ratings';
import { useFormatter } from '../../../hooks/useFormatter';
import { useJournalQuery } from '../../../hooks/useJournalQuery';
import { useQuickSave } from '../../../hooks/useQuickSave';
import { useServices } from '../../../hooks/useServices';
import { useTimestampReader, useToday } from '../../../hooks/useTime';
import { FirstEntryCard } from '../FirstEntryCard';
import { MODULES } from '../modules';
import { RatingButtons } from './RatingButtons';

function RatingHomeCard({ kind }: { kind: RatingKind }): ReactElement {
  const { navigate } = useNavigation();
  const { generateId } = useServices();
  const { formatDay, formatTime } = useFormatter();
  const today = useToday();
  const readTimestamp = useTimestampReader();
  const quickSave = useQuickSave();
  const latest = useJournalQuery(findLatestBodyMetric, kind);
  const module = MODULES[kind];
  const openHistory = (): void => navigate('MetricHistory', { kind });
  if (!latest) {
    return (
      <FirstEntryCard
        module={module}
        onOpen={openHistory}
        onAdd={() => navigate('MetricForm', { kind })}
      />
    );
  }

  function logRating(value: number): void {
    quickSave((database) => {
      const id = generateId();
      saveBodyMetric(database, { id, ...readTimestamp(), kind, value });
      return {
        message: `${module.card.label} saved: ${getRatingLabel(kind, value)}`,
        undo: (undoDatabase) => deleteBodyMetric(undoDatabase, id),
      };
    });
  }

  const isToday = latest.localDate === today;
  return (
    <ModuleCard {...module.card} onPress={openHistory}>
      <Stack gap="none" accessible>
        <AppText variant="heading">{getRatingLabel(kind, latest.value)}</AppText>
        <AppText variant="caption" color="muted">
          {isToday ? `Today, ${formatTime(latest.localTime)}` : formatDay(latest.localDate, today)}
        </AppText>
      </Stack>
      <RatingButtons
        kind={kind}
        highlightedRating={isToday ? latest.value : null}
        onPress={logRating}
      />
    </ModuleCard>
  );
}

export function MoodHomeCard(): ReactElement {
  return <RatingHomeCard kind="mood" />;
}

export function EnergyHomeCard(): ReactElement {
  return <RatingHomeCard kind="energy" />;
}
