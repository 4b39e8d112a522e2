import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/lists/ListCard';
import { ListRow } from '../../components/lists/ListRow';
import { Screen } from '../../components/screen/Screen';
import { getActivitySeries } from '../../database/activityRepository';
import { getRatingTrend, getSleepTrend, getWeightTrend } from '../../database/trendQueries';
import type { MetricKind, RatingKind } from '../../domain/progress/bodyMetric';
import { useJournalQuery } from '../../hooks/useJournalQuery';
import { useRangeControl } from '../../hooks/useRangeControl';
import { useSetting } from '../../hooks/useSettings';
import { NoStepsCard } from './activity/NoStepsCard';
import { StepsChartCard } from './activity/StepsChartCard';
import { FirstEntryCard } from './FirstEntryCard';
import { WeightChartCard } from './metrics/WeightChartCard';
import { MODULES } from './modules';
import { RatingChartCard } from './RatingChartCard';
import { SleepChartCard } from './sleep/SleepChartCard';

const RATING_KINDS: RatingKind[] = ['mood', 'energy'];

export function TrendsScreen(): ReactElement {
  const { navigate } = useNavigation();
  const { dayCount, range, control } = useRangeControl();
  const isHealthConnected = useSetting('healthConnected');
  const weight = useJournalQuery(getWeightTrend, range, useSetting('weightChartProductId'));
  const sleep = useJournalQuery(getSleepTrend, range);
  const steps = useJournalQuery(getActivitySeries, 'steps', range);
  const ratings = {
    mood: useJournalQuery(getRatingTrend, 'mood', range),
    energy: useJournalQuery(getRatingTrend, 'energy', range),
  };

  const openMetric = (kind: MetricKind): void => navigate('MetricHistory', { kind, dayCount });
  const openSleep = (): void => navigate('Sleep', { dayCount });
  const openActivity = (): void => navigate('Activity', { dayCount });

  function renderFirstMetricCard(kind: MetricKind): ReactElement {
    return (
      <FirstEntryCard
        key={kind}
        module={MODULES[kind]}
        onOpen={() => openMetric(kind)}
        onAdd={() => navigate('MetricForm', { kind })}
      />
    );
  }

  return (
    <Screen
      title="Trends"
      toolbar={control}
      actions={
        <>
          <IconButton icon="images-outline" label="Photos" onPress={() => navigate('Photos')} />
          <IconButton
            icon="flask-outline"
            label="Bloodwork"
            onPress={() => navigate('Bloodwork')}
          />
        </>
      }
    >
      {weight.latest ? (
        <WeightChartCard trend={weight} range={range} onOpen={() => openMetric('weight')} />
      ) : (
        renderFirstMetricCard('weight')
      )}
      {sleep.hasEntries ? (
        <SleepChartCard trend={sleep} range={range} onOpen={openSleep} />
      ) : (
        <FirstEntryCard
          module={MODULES.sleep}
          onOpen={openSleep}
          onAdd={() => navigate('SleepForm', {})}
        />
      )}
      {RATING_KINDS.map((kind) =>
        ratings[kind].hasEntries ? (
          <RatingChartCard
            key={kind}
            scale={kind}
            series={ratings[kind].series}
            range={range}
            onOpen={() => openMetric(kind)}
          />
        ) : (
          renderFirstMetricCard(kind)
        ),
      )}
      {isHealthConnected && steps.length > 0 ? (
        <StepsChartCard series={steps} range={range} onOpen={openActivity} />
      ) : (
        <NoStepsCard onOpen={openActivity} />
      )}
      <ListCard>
        <ListRow
          icon="analytics"
          tone="premium"
          title="Insights"
          subtitle="Patterns across doses, sleep and mood"
          onPress={() => navigate('Insights')}
        />
      </ListCard>
    </Screen>
  );
}
