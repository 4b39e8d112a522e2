import { useMemo, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Chart } from '../../components/charts/Chart';
import { ModuleCard } from '../../components/ModuleCard';
import { ValueText } from '../../components/ValueText';
import { getLabFlag } from '../../domain/labs/labFlag';
import { formatLabValue } from '../../domain/labs/labValueText';
import { createMarkerChart } from '../../domain/labs/markerChart';
import { hasMixedRanges, type MarkerSeries } from '../../domain/labs/markerSeries';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useTime';
import { FlagBadge } from './FlagBadge';

const CHART_HEIGHT = 230;

interface SeriesChartCardProps {
  series: MarkerSeries;
  /** False for a series in a unit that the marker's newest result does not use. */
  isLatest: boolean;
}

export function SeriesChartCard({ series, isLatest }: SeriesChartCardProps): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const description = useMemo(() => createMarkerChart(series, formatter), [series, formatter]);
  const { latest, results, fractionDigits } = series;
  const isCurrentYear = latest.localDate.slice(0, 4) === today.slice(0, 4);
  const date = formatter.formatDate(latest.localDate, isCurrentYear ? 'short' : 'medium');
  return (
    <ModuleCard
      label={`${isLatest ? 'Latest' : 'Other unit'} · ${date}`}
      icon="flask"
      accessory={<FlagBadge flag={getLabFlag(latest)} />}
    >
      <ValueText
        variant={isLatest ? 'valueHero' : 'valueLarge'}
        value={formatLabValue(formatter, latest, fractionDigits)}
        suffix={latest.unit}
      />
      <Chart description={description} height={CHART_HEIGHT} />
      {hasMixedRanges(series) && (
        <AppText variant="caption" color="muted">
          The band is the newest range. Each result is flagged against its own.
        </AppText>
      )}
      {results.some((result) => getLabFlag(result) === 'undetermined') && (
        <AppText variant="caption" color="muted">
          A hollow point is undetermined: the lab gave only a bound, which could be in or out of
          range.
        </AppText>
      )}
    </ModuleCard>
  );
}
