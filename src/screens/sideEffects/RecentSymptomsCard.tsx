import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { LabelledBar } from '../../components/LabelledBar';
import { ModuleCard } from '../../components/ModuleCard';
import { ValueText } from '../../components/ValueText';
import { listSideEffectsInRange } from '../../database/sideEffectsRepository';
import { summarizeSymptoms } from '../../domain/sideEffects/symptoms';
import { getTrailingRange } from '../../domain/time/localDate';
import { useFormatter } from '../../hooks/useFormatter';
import { useJournalQuery } from '../../hooks/useJournalQuery';
import { useToday } from '../../hooks/useTime';

const DAY_COUNT = 30;
const MAX_SYMPTOM_COUNT = 3;

export function RecentSymptomsCard(): ReactElement {
  const { formatCount, formatNumber } = useFormatter();
  const entries = useJournalQuery(listSideEffectsInRange, getTrailingRange(useToday(), DAY_COUNT));
  const summaries = summarizeSymptoms(entries).slice(0, MAX_SYMPTOM_COUNT);
  return (
    <ModuleCard label={`Last ${DAY_COUNT} days`} icon="pulse" tone="danger">
      {entries.length === 0 ? (
        <AppText color="secondary">No side effects logged in this time.</AppText>
      ) : (
        <ValueText
          value={formatNumber(entries.length)}
          suffix={entries.length === 1 ? 'side effect' : 'side effects'}
        />
      )}
      {summaries.map(({ symptom, count }) => (
        <LabelledBar
          tone="danger"
          key={symptom}
          label={symptom}
          summary={formatCount(count, 'time')}
          value={count}
          max={entries.length}
        />
      ))}
    </ModuleCard>
  );
}
