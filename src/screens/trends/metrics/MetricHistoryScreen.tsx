import type { ReactElement } from 'react';
import { ListRow } from '../../../components/lists/ListRow';
import { SwipeRow } from '../../../components/lists/SwipeRow';
import { ValueText } from '../../../components/ValueText';
import { getMetricSeries, listBodyMetrics } from '../../../database/bodyMetricsRepository';
import type { BodyMetric } from '../../../database/schema/progress';
import type { RatingKind } from '../../../domain/progress/bodyMetric';
import { getRatingLabel } from '../../../domain/progress/ratings';
import type { DateRange } from '../../../domain/time/localDate';
import { useFormatter } from '../../../hooks/useFormatter';
import { useJournalQuery } from '../../../hooks/useJournalQuery';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import type { RouteProps } from '../../../navigation/routes';
import { ModuleHistory } from '../ModuleHistory';
import { MODULES } from '../modules';
import { RatingChartCard } from '../RatingChartCard';
import { useRangeControl } from '../useRangeControl';
import { useMetricDeletion } from './useMetricDeletion';
import { WeightOverview } from './WeightOverview';

function RatingOverview({ kind, range }: { kind: RatingKind; range: DateRange }): ReactElement {
  const series = useJournalQuery(getMetricSeries, kind, range);
  return <RatingChartCard scale={kind} series={series} range={range} />;
}

export function MetricHistoryScreen({
  navigation,
  route,
}: RouteProps<'MetricHistory'>): ReactElement {
  const { kind, dayCount } = route.params;
  const { formatNumber, formatTime, formatWeight, weightUnit } = useFormatter();
  const { range, control } = useRangeControl(dayCount);
  const history = usePagedQuery(listBodyMetrics, kind);
  const getDeletion = useMetricDeletion();

  function renderRow(metric: BodyMetric): ReactElement {
    const time = formatTime(metric.localTime);
    const { value, suffix, ...text } =
      kind === 'weight'
        ? { title: time, value: formatWeight(metric.value), suffix: weightUnit }
        : {
            title: getRatingLabel(kind, metric.value),
            subtitle: time,
            value: formatNumber(metric.value),
            suffix: '/ 5',
          };
    return (
      <SwipeRow deletion={getDeletion(metric)}>
        <ListRow
          {...text}
          trailing={<ValueText variant="value" value={value} suffix={suffix} />}
          trailingLabel={`${value} ${suffix}`}
          onPress={() => navigation.navigate('MetricForm', { kind, metricId: metric.id })}
        />
      </SwipeRow>
    );
  }

  return (
    <ModuleHistory
      module={MODULES[kind]}
      history={history}
      rangeControl={control}
      overview={
        kind === 'weight' ? (
          <WeightOverview range={range} />
        ) : (
          <RatingOverview kind={kind} range={range} />
        )
      }
      renderRow={renderRow}
      onAdd={() => navigation.navigate('MetricForm', { kind })}
    />
  );
}
