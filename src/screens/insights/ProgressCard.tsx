import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { LabelledBar } from '../../components/LabelledBar';
import { ModuleCard } from '../../components/ModuleCard';
import { Stack } from '../../components/Stack';
import type { InsightSeries } from '../../domain/insights/buildInsightSeries';
import { countPresentDays, MIN_DAY_COUNT } from '../../domain/insights/computeInsights';
import { getMetricName } from '../../domain/insights/describeInsight';
import { METRIC_STYLES } from './metricStyles';

/** Lists the metrics that have too few days to be compared. */
export function ProgressCard({ series }: { series: InsightSeries[] }): ReactElement | null {
  const shortSeries = series.filter(({ values }) => countPresentDays(values) < MIN_DAY_COUNT);
  if (shortSeries.length === 0) return null;
  return (
    <ModuleCard label="Still collecting" icon="hourglass">
      <AppText variant="caption" color="muted">
        {`A measure joins in once it has ${MIN_DAY_COUNT} days. Daily totals count from the next day, and a weight change needs weights on two days in a row.`}
      </AppText>
      <Stack>
        {shortSeries.map((metricSeries) => {
          const dayCount = countPresentDays(metricSeries.values);
          return (
            <LabelledBar
              key={metricSeries.metric}
              label={getMetricName(metricSeries)}
              summary={`${dayCount} / ${MIN_DAY_COUNT} days`}
              value={dayCount}
              max={MIN_DAY_COUNT}
              tone={METRIC_STYLES[metricSeries.kind].tone}
            />
          );
        })}
      </Stack>
    </ModuleCard>
  );
}
