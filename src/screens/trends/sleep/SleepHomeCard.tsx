import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Chart } from '../../../components/charts/Chart';
import { IconButton } from '../../../components/IconButton';
import { ModuleCard } from '../../../components/ModuleCard';
import { ValueText } from '../../../components/ValueText';
import { getLatestSleepWeek } from '../../../database/trendQueries';
import { toBareChart } from '../../../domain/charts/dailyChart';
import { createSleepChart } from '../../../domain/sleep/sleepChart';
import { useFormatter } from '../../../hooks/useFormatter';
import { useJournalQuery } from '../../../hooks/useJournalQuery';
import { useToday } from '../../../hooks/useTime';
import { FirstEntryCard } from '../FirstEntryCard';
import { HomeCardFooter } from '../HomeCardFooter';
import { MODULES } from '../modules';

export function SleepHomeCard(): ReactElement {
  const { navigate } = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const week = useJournalQuery(getLatestSleepWeek);
  const duration = week?.durations.at(-1);
  const quality = week?.qualities.at(-1);
  const openHistory = (): void => navigate('Sleep');
  const openForm = (): void => navigate('SleepForm', {});
  if (!week || !duration || !quality) {
    return <FirstEntryCard module={MODULES.sleep} onOpen={openHistory} onAdd={openForm} />;
  }

  const { range, durations } = week;
  return (
    <ModuleCard {...MODULES.sleep.card} onPress={openHistory}>
      <ValueText value={formatter.formatDuration(duration.y)} />
      <Chart
        description={toBareChart(createSleepChart({ series: durations, range, formatter }))}
        height={36}
      />
      <HomeCardFooter
        title={formatter.formatDay(range.to, today)}
        caption={`Quality ${formatter.formatNumber(quality.y)}/5`}
      >
        <IconButton icon="add" label="Log sleep" tone="sleep" onPress={openForm} />
      </HomeCardFooter>
    </ModuleCard>
  );
}
