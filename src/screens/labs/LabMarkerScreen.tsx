import { Fragment, useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/screen/Screen';
import { listMarkerResults } from '../../database/labsRepository';
import { groupIntoSeries } from '../../domain/labs/markerSeries';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import { useJournalQuery } from '../../hooks/useJournalQuery';
import type { RouteProps } from '../../navigation/routes';
import { LabDisclaimer } from './LabDisclaimer';
import { SeriesChartCard } from './SeriesChartCard';
import { SeriesResultsCard } from './SeriesResultsCard';

/** Three years of quarterly results. More would crowd the chart's points. */
const FIRST_RESULT_COUNT = 12;

export function LabMarkerScreen({ route }: RouteProps<'LabMarker'>): ReactElement | null {
  const [limit, setLimit] = useState(FIRST_RESULT_COUNT);
  // The extra row tells whether earlier results exist.
  const results = useJournalQuery(listMarkerResults, limit + 1, route.params.nameKey);
  const seriesList = useMemo(() => groupIntoSeries(results.slice(0, limit)), [results, limit]);
  const [latest] = results;
  useGoBackWhen(latest === undefined);
  if (latest === undefined) return null;
  return (
    <Screen title={latest.name}>
      {seriesList.map((series, index) => (
        <Fragment key={series.latest.unit}>
          <SeriesChartCard series={series} isLatest={index === 0} />
          <SeriesResultsCard series={series} />
        </Fragment>
      ))}
      {results.length > limit && (
        <Button label="Show earlier results" onPress={() => setLimit(limit * 2)} />
      )}
      <LabDisclaimer />
    </Screen>
  );
}
