import { useState, type ReactElement } from 'react';
import { Chip } from '../../../components/Chip';
import { ChipScroller } from '../../../components/ChipScroller';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/screen/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { getPatternRecords } from '../../../database/patternsRepository';
import { summarizeSymptoms } from '../../../domain/sideEffects/symptoms';
import { getTrailingRange } from '../../../domain/time/localDate';
import { useJournalQuery } from '../../../hooks/useJournalQuery';
import { useToday } from '../../../hooks/useTime';
import type { RouteProps } from '../../../navigation/routes';
import { SymptomPatternCards } from './SymptomPatternCards';

const PERIOD_OPTIONS = [
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: 365, label: 'Year' },
];

export function PatternsScreen({ navigation }: RouteProps<'SideEffectPatterns'>): ReactElement {
  const [dayCount, setDayCount] = useState(90);
  const [chosenSymptom, setChosenSymptom] = useState<string | null>(null);
  const range = getTrailingRange(useToday(), dayCount);
  const records = useJournalQuery(getPatternRecords, range);
  const summaries = summarizeSymptoms(records.sideEffects);
  const summary = summaries.find(({ symptom }) => symptom === chosenSymptom) ?? summaries[0];
  return (
    <Screen
      title="Patterns"
      toolbar={
        <SegmentedControl
          label="Period"
          options={PERIOD_OPTIONS}
          value={dayCount}
          onChange={setDayCount}
        />
      }
    >
      {summary ? (
        <>
          <ChipScroller>
            {summaries.map(({ symptom, count }) => (
              <Chip
                key={symptom}
                label={`${symptom} · ${count}`}
                isSelected={symptom === summary.symptom}
                onPress={() => setChosenSymptom(symptom)}
              />
            ))}
          </ChipScroller>
          <SymptomPatternCards summary={summary} records={records} range={range} />
        </>
      ) : (
        <EmptyState
          icon="stats-chart"
          tone="danger"
          title="Nothing in this period"
          message="Patterns appear once the period holds a side effect."
          action={{
            label: 'Log side effect',
            icon: 'add',
            onPress: () => navigation.navigate('SideEffectForm', {}),
          }}
        />
      )}
    </Screen>
  );
}
