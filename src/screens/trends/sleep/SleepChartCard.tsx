import { useMemo, type ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Chart } from '../../../components/charts/Chart';
import { ModuleCard } from '../../../components/ModuleCard';
import { ValueText } from '../../../components/ValueText';
import type { SleepTrend } from '../../../database/trendQueries';
import { getMeanValue } from '../../../domain/charts/dailySeries';
import { createSleepChart } from '../../../domain/sleep/sleepChart';
import type { DateRange } from '../../../domain/time/localDate';
import { useFormatter } from '../../../hooks/useFormatter';
import { MODULES } from '../modules';

interface SleepChartCardProps {
  trend: SleepTrend;
  range: DateRange;
  onOpen?(): void;
}

export function SleepChartCard({ trend, range, onOpen }: SleepChartCardProps): ReactElement {
  const formatter = useFormatter();
  const meanMinutes = getMeanValue(trend.durations);
  const { meanQuality } = trend;
  const chart = useMemo(
    () => createSleepChart({ series: trend.durations, range, formatter }),
    [trend, range, formatter],
  );
  return (
    <ModuleCard
      {...MODULES.sleep.card}
      accessory={
        meanQuality !== null && (
          <AppText variant="caption" color="secondary">
            Quality {formatter.formatNumber(meanQuality, 1, 1)} / 5
          </AppText>
        )
      }
      onPress={onOpen}
    >
      {meanMinutes !== null && (
        <ValueText value={formatter.formatDuration(meanMinutes)} suffix="average" />
      )}
      <Chart description={chart} height={onOpen ? 110 : 170} />
    </ModuleCard>
  );
}
