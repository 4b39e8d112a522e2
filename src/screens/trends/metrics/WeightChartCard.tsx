import { useMemo, type ReactElement, type ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Chart } from '../../../components/charts/Chart';
import type { IconName } from '../../../components/Icon';
import { ModuleCard } from '../../../components/ModuleCard';
import { ValueText } from '../../../components/ValueText';
import type { WeightTrend } from '../../../database/trendQueries';
import { clipSeries, createWeightChart } from '../../../domain/progress/weightChart';
import {
  computeChange,
  formatWeightChange,
  isWeightChangeZero,
} from '../../../domain/progress/weightTrend';
import type { DateRange } from '../../../domain/time/localDate';
import { convertFromKg, type WeightUnit } from '../../../domain/units/units';
import { useFormatter } from '../../../hooks/useFormatter';
import { MODULES } from '../modules';

interface WeightChartCardProps {
  trend: WeightTrend;
  range: DateRange;
  onOpen?(): void;
  /** Controls below the chart. */
  children?: ReactNode;
}

/** A change that is shown as 0.0 has no direction. */
function getChangeIcon(changeKg: number, unit: WeightUnit): IconName | undefined {
  if (isWeightChangeZero(changeKg, unit)) return undefined;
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

  function getCaption(): string {
    if (latest && visibleSeries.length === 0) {
      return `Last entry: ${formatter.formatDate(latest.localDate, 'medium')}`;
    }
    const doses = product && hasDoseTicks ? ` · ticks: ${product.name} doses` : '';
    return `${visibleSeries.length > 1 ? 'Line' : 'Dot'}: 7-day average${doses}`;
  }

  return (
    <ModuleCard
      {...MODULES.weight.card}
      accessory={
        changeKg !== null && (
          <Badge
            label={formatWeightChange(formatter, changeKg)}
            icon={getChangeIcon(changeKg, weightUnit)}
          />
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
      {(visibleSeries.length !== 1 || hasDoseTicks) && (
        <AppText variant="caption" color="muted">
          {getCaption()}
        </AppText>
      )}
      {children}
    </ModuleCard>
  );
}
