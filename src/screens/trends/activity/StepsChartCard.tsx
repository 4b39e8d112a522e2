import { useMemo, type ReactElement } from 'react';
import { Chart } from '../../../components/charts/Chart';
import { ModuleCard } from '../../../components/ModuleCard';
import { ValueText } from '../../../components/ValueText';
import { averageCompleteDays, createStepsChart } from '../../../domain/activity/activityCharts';
import type { DailySeries } from '../../../domain/charts/dailySeries';
import type { DateRange } from '../../../domain/time/localDate';
import { useFormatter } from '../../../hooks/useFormatter';
import { STEPS_CARD } from '../modules';

interface StepsChartCardProps {
  series: DailySeries;
  /** Ends today. */
  range: DateRange;
  onOpen?(): void;
}

export function StepsChartCard({ series, range, onOpen }: StepsChartCardProps): ReactElement {
  const formatter = useFormatter();
  const mean = averageCompleteDays(series, range.to);
  const chart = useMemo(
    () => createStepsChart({ series, range, formatter }),
    [series, range, formatter],
  );
  return (
    <ModuleCard {...STEPS_CARD} onPress={onOpen}>
      {mean !== null && <ValueText value={formatter.formatNumber(mean)} suffix="a day" />}
      <Chart description={chart} height={onOpen ? 110 : 170} />
    </ModuleCard>
  );
}
