import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Chart } from '../../../components/charts/Chart';
import { ModuleCard } from '../../../components/ModuleCard';
import { ValueText } from '../../../components/ValueText';
import { findLatestActivityDay, getActivitySeries } from '../../../database/activityRepository';
import { createStepsChart } from '../../../domain/activity/activityCharts';
import { toBareChart } from '../../../domain/charts/dailyChart';
import { fromDayNumber, getTrailingRange } from '../../../domain/time/localDate';
import { useFormatter } from '../../../hooks/useFormatter';
import { useJournalQuery } from '../../../hooks/useJournalQuery';
import { useSetting } from '../../../hooks/useSettings';
import { useToday } from '../../../hooks/useTime';
import { HomeCardFooter } from '../HomeCardFooter';
import { STEPS_CARD } from '../modules';
import { NoStepsCard } from './NoStepsCard';

export function StepsHomeCard(): ReactElement {
  const { navigate } = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const range = getTrailingRange(today, 7);
  const isConnected = useSetting('healthConnected');
  const series = useJournalQuery(getActivitySeries, 'steps', range);
  const latestDay = useJournalQuery(findLatestActivityDay);
  const latestSteps = series.at(-1);
  const openActivity = (): void => navigate('Activity');
  if (!isConnected || !latestSteps) return <NoStepsCard onOpen={openActivity} />;

  const localDate = fromDayNumber(latestSteps.x);
  const activeKcal = latestDay?.localDate === localDate ? latestDay.activeKcal : null;
  return (
    <ModuleCard {...STEPS_CARD} onPress={openActivity}>
      <ValueText value={formatter.formatNumber(latestSteps.y)} />
      <Chart
        description={toBareChart(createStepsChart({ series, range, formatter }))}
        height={36}
      />
      <HomeCardFooter
        title={formatter.formatDay(localDate, today)}
        caption={
          activeKcal === null ? undefined : `${formatter.formatNumber(activeKcal)} active kcal`
        }
      />
    </ModuleCard>
  );
}
