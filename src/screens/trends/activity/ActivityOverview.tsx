import { useMemo, type ReactElement } from 'react';
import { Chart } from '../../../components/charts/Chart';
import { ModuleCard } from '../../../components/ModuleCard';
import { ValueText } from '../../../components/ValueText';
import { getActivitySeries, listWorkouts } from '../../../database/activityRepository';
import {
  averageCompleteDays,
  createActiveKcalChart,
} from '../../../domain/activity/activityCharts';
import type { DateRange } from '../../../domain/time/localDate';
import { useFormatter } from '../../../hooks/useFormatter';
import { useJournalQuery } from '../../../hooks/useJournalQuery';
import { StatisticsCard } from '../StatisticsCard';
import { StepsChartCard } from './StepsChartCard';

/** `range` ends today. */
export function ActivityOverview({ range }: { range: DateRange }): ReactElement {
  const formatter = useFormatter();
  const steps = useJournalQuery(getActivitySeries, 'steps', range);
  const activeKcal = useJournalQuery(getActivitySeries, 'activeKcal', range);
  const workouts = useJournalQuery(listWorkouts, range);
  const meanKcal = averageCompleteDays(activeKcal, range.to);
  const workoutMinutes = workouts.reduce((sum, { minutes }) => sum + minutes, 0);
  const kcalChart = useMemo(
    () => createActiveKcalChart({ series: activeKcal, range, formatter }),
    [activeKcal, range, formatter],
  );
  return (
    <>
      <StepsChartCard series={steps} range={range} />
      {meanKcal !== null && (
        <ModuleCard label="Active energy" icon="flame" tone="warning">
          <ValueText value={formatter.formatNumber(meanKcal)} suffix="kcal a day" />
          <Chart description={kcalChart} height={110} />
        </ModuleCard>
      )}
      {workouts.length > 0 && (
        <StatisticsCard
          statistics={[
            { label: 'Workouts', value: formatter.formatNumber(workouts.length) },
            { label: 'Workout time', value: formatter.formatDuration(workoutMinutes) },
          ]}
        />
      )}
    </>
  );
}
