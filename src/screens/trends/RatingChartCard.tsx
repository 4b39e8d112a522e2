import { useMemo, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Chart } from '../../components/charts/Chart';
import { ModuleCard } from '../../components/ModuleCard';
import { ValueText } from '../../components/ValueText';
import { getMeanValue, type DailySeries } from '../../domain/charts/dailySeries';
import {
  createRatingChart,
  getRatingLabel,
  RATING_SCALES,
  type RatingScale,
} from '../../domain/progress/ratings';
import type { DateRange } from '../../domain/time/localDate';
import { useFormatter } from '../../hooks/useFormatter';
import { MODULES } from './modules';

interface RatingChartCardProps {
  scale: RatingScale;
  series: DailySeries;
  range: DateRange;
  onOpen?(): void;
}

export function RatingChartCard({
  scale,
  series,
  range,
  onOpen,
}: RatingChartCardProps): ReactElement {
  const formatter = useFormatter();
  const { icon, tone } = MODULES[scale === 'sleepQuality' ? 'sleep' : scale].card;
  const mean = getMeanValue(series);
  const chart = useMemo(
    () => createRatingChart(scale, { series, range, formatter }),
    [scale, series, range, formatter],
  );
  return (
    <ModuleCard
      label={RATING_SCALES[scale].name}
      icon={icon}
      tone={tone}
      accessory={mean !== null && <Badge label={getRatingLabel(scale, mean)} tone={tone} />}
      onPress={onOpen}
    >
      {mean !== null && (
        <ValueText value={formatter.formatNumber(mean, 1, 1)} suffix="/ 5 average" />
      )}
      <Chart description={chart} height={onOpen ? 110 : 150} />
      {!onOpen && series.length > 1 && (
        <AppText variant="caption" color="muted">
          Dots: ratings · line: smoothed trend
        </AppText>
      )}
    </ModuleCard>
  );
}
