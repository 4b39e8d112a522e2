import { useMemo, type ReactElement, type ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Chart } from '../../../components/charts/Chart';
import type { IconName } from '../../../components/Icon';
import { ModuleCard } from '../../../components/ModuleCard';
import { ValueText } from '../../../components/ValueText';
import type { WeightTrend } from '../../../database/trendQueries';
import { clipSeries, createWeightChart } from '../../../domain/progress/weightChart';
import { computeChange, formatWeightChange } from '../../../domain/progress/weightTrend';
import type { DateRange } from '../../../domain/time/localDate';
import { convertFromKg } from '../../../domain/units/units';
import { useFormatter } from '../../../hooks/useFormatter';
import { MODULES } from '../modules';

interface WeightChartCardProps {
  trend: WeightTrend;
  range: DateRange;
  onOpen?(): void;
  /** Controls below the chart. */
  children?: ReactNode;
}

function getChangeIcon(changeKg: number): IconName | undefined {
  if (changeKg === 0) return undefined;
  return changeKg < 0 ? 'trending-down' : 'trending-up';
}

export function WeightChartCard({
  trend,
  range,
  onOpen,
  children,
}: WeightChartCardProps): ReactElement {
  const formatter = useFormatter();
  const { formatNumber, formatWeight, weightUnit } = formatter;
  const { latest, targetKg, product } = trend;
  const chart = useMemo(
    () => createWeightChart({ ...trend, range, formatter }),
    [trend, range, formatter],
  );
  const visibleSeries = clipSeries(trend.series, range);
  const changeKg = computeChange(visibleSeries);
  const target =
    targetKg === null ? '' : ` · target ${formatNumber(convertFromKg(targetKg, weightUnit), 1)}`;
  const hasDoseTicks = chart.layers.some(({ type }) => type === 'events');
  return (
    <ModuleCard
      {...MODULES.weight.card}
      accessory={
        changeKg !== null && (
          <Badge label={formatWeightChange(formatter, changeKg)} icon={getChangeIcon(changeKg)} />
        )
      }
      onPress={onOpen}
    >
      {latest && (
        <ValueText
          variant="valueHero"
          value={formatWeight(latest.value)}
          suffix={`${weightUnit}${target}`}
        />
      )}
      <Chart description={chart} height={visibleSeries.length > 0 ? 210 : 110} />
      {visibleSeries.length > 1 && (
        <AppText variant="caption" color="muted" numberOfLines={2}>
          Line: 7-day average{product && hasDoseTicks ? ` · ticks: ${product.name} doses` : ''}
        </AppText>
      )}
      {children}
    </ModuleCard>
  );
}
