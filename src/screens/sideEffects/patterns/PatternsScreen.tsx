import { useState, type ReactElement } from 'react';
import { Chip } from '../../../components/Chip';
import { ChipScroller } from '../../../components/ChipScroller';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/screen/Screen';
import { getPatternRecords } from '../../../database/patternsRepository';
import { summarizeSymptoms } from '../../../domain/sideEffects/symptoms';
import { useJournalQuery } from '../../../hooks/useJournalQuery';
import { useRangeControl } from '../../../hooks/useRangeControl';
import type { RouteProps } from '../../../navigation/routes';
import { SymptomPatternCards } from './SymptomPatternCards';

const INITIAL_DAY_COUNT = 90;

export function PatternsScreen({ navigation }: RouteProps<'SideEffectPatterns'>): ReactElement {
  const { range, control } = useRangeControl(INITIAL_DAY_COUNT);
  const [chosenSymptom, setChosenSymptom] = useState<string | null>(null);
  const records = useJournalQuery(getPatternRecords, range);
  const summaries = summarizeSymptoms(records.sideEffects);
  const summary = summaries.find(({ symptom }) => symptom === chosenSymptom) ?? summaries[0];
  return (
    <Screen title="Patterns" toolbar={control}>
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
