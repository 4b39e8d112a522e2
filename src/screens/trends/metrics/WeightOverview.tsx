import type { ReactElement } from 'react';
import { Field } from '../../../components/forms/Field';
import { Select } from '../../../components/forms/Select';
import { findFirstBodyMetric } from '../../../database/bodyMetricsRepository';
import { getWeightTrend, NO_PRODUCT_ID } from '../../../database/trendQueries';
import { clipSeries } from '../../../domain/progress/weightChart';
import {
  computeMovingAverage,
  computeWeeklyRate,
  formatWeightChange,
  isWeightChangeZero,
} from '../../../domain/progress/weightTrend';
import type { DateRange } from '../../../domain/time/localDate';
import { useFormatter } from '../../../hooks/useFormatter';
import { useJournalQuery } from '../../../hooks/useJournalQuery';
import { useSetting, useUpdateSettings } from '../../../hooks/useSettings';
import { StatisticsCard, type Statistic } from '../StatisticsCard';
import { WeightChartCard } from './WeightChartCard';

const PRODUCT_LABEL = 'Doses on the chart';

export function WeightOverview({ range }: { range: DateRange }): ReactElement {
  const formatter = useFormatter();
  const updateSettings = useUpdateSettings();
  const trend = useJournalQuery(getWeightTrend, range, useSetting('weightChartProductId'));
  const first = useJournalQuery(findFirstBodyMetric, 'weight');
  const { latest, series, targetKg, products, product } = trend;

  const formatWeight = (weightKg: number): string =>
    `${formatter.formatWeight(weightKg)} ${formatter.weightUnit}`;
  const rateKg = computeWeeklyRate(clipSeries(series, range));
  const average = computeMovingAverage(series).at(-1);
  const statistics: Statistic[] = [
    { label: '7-day average', value: average ? formatWeight(average.y) : null },
    { label: 'Weekly rate', value: rateKg === null ? null : formatWeightChange(formatter, rateKg) },
  ];
  if (first && latest) {
    statistics.push({
      label: `Since ${formatter.formatDate(first.localDate, 'medium')}`,
      value:
        first.id === latest.id ? null : formatWeightChange(formatter, latest.value - first.value),
    });
  }
  if (latest && targetKg !== null) {
    const differenceKg = latest.value - targetKg;
    statistics.push(
      isWeightChangeZero(differenceKg, formatter.weightUnit)
        ? { label: 'At target', value: formatWeight(targetKg) }
        : {
            label: differenceKg < 0 ? 'Below target' : 'Above target',
            value: formatWeight(Math.abs(differenceKg)),
          },
    );
  }

  return (
    <>
      <WeightChartCard trend={trend} range={range}>
        {products.length > 0 && (
          <Field label={PRODUCT_LABEL}>
            <Select
              label={PRODUCT_LABEL}
              options={[
                ...products.map(({ id, name }) => ({ value: id, label: name })),
                { value: NO_PRODUCT_ID, label: 'None' },
              ]}
              value={product?.id ?? NO_PRODUCT_ID}
              onChange={(weightChartProductId) => updateSettings({ weightChartProductId })}
            />
          </Field>
        )}
      </WeightChartCard>
      <StatisticsCard statistics={statistics} />
    </>
  );
}
