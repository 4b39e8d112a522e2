import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Sparkline } from '../../../components/charts/Sparkline';
import { IconButton } from '../../../components/IconButton';
import { ModuleCard } from '../../../components/ModuleCard';
import { ValueText } from '../../../components/ValueText';
import { getMetricTrend } from '../../../database/trendQueries';
import {
  computeChange,
  computeMovingAverage,
  countSpanDays,
  formatWeightChange,
} from '../../../domain/progress/weightTrend';
import { getTrailingRange } from '../../../domain/time/localDate';
import { useFormatter } from '../../../hooks/useFormatter';
import { useJournalQuery } from '../../../hooks/useJournalQuery';
import { useToday } from '../../../hooks/useTime';
import { FirstEntryCard } from '../FirstEntryCard';
import { HomeCardFooter } from '../HomeCardFooter';
import { MODULES } from '../modules';

const DAY_COUNT = 30;

export function WeightHomeCard(): ReactElement {
  const { navigate } = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const { latest, series } = useJournalQuery(
    getMetricTrend,
    'weight',
    getTrailingRange(today, DAY_COUNT),
  );
  const openHistory = (): void => navigate('MetricHistory', { kind: 'weight' });
  const openForm = (): void => navigate('MetricForm', { kind: 'weight' });
  if (!latest)
    return <FirstEntryCard module={MODULES.weight} onOpen={openHistory} onAdd={openForm} />;

  const changeKg = computeChange(series);
  const footer =
    changeKg === null
      ? { title: formatter.formatDay(latest.localDate, today), caption: 'last entry' }
      : {
          title: formatWeightChange(formatter, changeKg),
          caption: `in ${formatter.formatCount(countSpanDays(series), 'day')}`,
        };
  return (
    <ModuleCard {...MODULES.weight.card} onPress={openHistory}>
      <ValueText value={formatter.formatWeight(latest.value)} suffix={formatter.weightUnit} />
      {changeKg !== null && (
        <Sparkline
          points={computeMovingAverage(series)}
          color="accent"
          height={28}
          summary={`Weight: ${footer.title} ${footer.caption}`}
        />
      )}
      <HomeCardFooter {...footer}>
        <IconButton icon="add" label="Log weight" onPress={openForm} />
      </HomeCardFooter>
    </ModuleCard>
  );
}
