import type { ReactElement } from 'react';
import { ListRow } from '../../../components/lists/ListRow';
import { SwipeRow } from '../../../components/lists/SwipeRow';
import { ValueText } from '../../../components/ValueText';
import { getMetricSeries, listBodyMetrics } from '../../../database/bodyMetricsRepository';
import type { BodyMetric } from '../../../database/schema/progress';
import type { Formatter } from '../../../domain/format/formatter';
import type { RatingKind } from '../../../domain/progress/bodyMetric';
import { getRatingLabel } from '../../../domain/progress/ratings';
import { formatWeightChange } from '../../../domain/progress/weightTrend';
import type { DateRange } from '../../../domain/time/localDate';
import { useFormatter } from '../../../hooks/useFormatter';
import { useJournalQuery } from '../../../hooks/useJournalQuery';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useRangeControl } from '../../../hooks/useRangeControl';
import type { RouteProps } from '../../../navigation/routes';
import { ModuleHistory } from '../ModuleHistory';
import { MODULES } from '../modules';
import { RatingChartCard } from '../RatingChartCard';
import { useMetricDeletion } from './useMetricDeletion';
import { WeightOverview } from './WeightOverview';

function describeMetric(
  { kind, value, localTime }: BodyMetric,
  olderMetric: BodyMetric | undefined,
  formatter: Formatter,
): { title: string; subtitle?: string; value: string; suffix: string } {
  const time = formatter.formatTime(localTime);
  if (kind !== 'weight') {
    const title = getRatingLabel(kind, value);
    return { title, subtitle: time, value: formatter.formatNumber(value), suffix: '/ 5' };
  }
  return {
    title: time,
    subtitle:
      olderMetric &&
      `${formatWeightChange(formatter, value - olderMetric.value)} from the entry before`,
    value: formatter.formatWeight(value),
    suffix: formatter.weightUnit,
  };
}

function RatingOverview({ kind, range }: { kind: RatingKind; range: DateRange }): ReactElement {
  const series = useJournalQuery(getMetricSeries, kind, range);
  return <RatingChartCard scale={kind} series={series} range={range} />;
}

export function MetricHistoryScreen({
  navigation,
  route,
}: RouteProps<'MetricHistory'>): ReactElement {
  const { kind, dayCount } = route.params;
  const formatter = useFormatter();
  const { range, control } = useRangeControl(dayCount);
  const history = usePagedQuery(listBodyMetrics, kind);
  const getDeletion = useMetricDeletion();

  function renderRow(metric: BodyMetric): ReactElement {
    const olderMetric = history.records[history.records.indexOf(metric) + 1];
    const { value, suffix, ...text } = describeMetric(metric, olderMetric, formatter);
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
