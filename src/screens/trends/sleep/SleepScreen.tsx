import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/lists/ListRow';
import { SwipeRow } from '../../../components/lists/SwipeRow';
import type { SleepLog } from '../../../database/schema/progress';
import {
  getSleepQualitySeries,
  getUsualSleepTimes,
  listSleepLogs,
} from '../../../database/sleepRepository';
import { getSleepTrend } from '../../../database/trendQueries';
import { getRatingLabel } from '../../../domain/progress/ratings';
import type { DateRange } from '../../../domain/time/localDate';
import { useFormatter } from '../../../hooks/useFormatter';
import { useJournalQuery } from '../../../hooks/useJournalQuery';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useRangeControl } from '../../../hooks/useRangeControl';
import type { RouteProps } from '../../../navigation/routes';
import { ModuleHistory } from '../ModuleHistory';
import { MODULES } from '../modules';
import { RatingChartCard } from '../RatingChartCard';
import { StatisticsCard } from '../StatisticsCard';
import { SleepChartCard } from './SleepChartCard';
import { useSleepDeletion } from './useSleepDeletion';

function SleepOverview({ range }: { range: DateRange }): ReactElement {
  const { formatTime } = useFormatter();
  const trend = useJournalQuery(getSleepTrend, range);
  const qualities = useJournalQuery(getSleepQualitySeries, range);
  const usualTimes = useJournalQuery(getUsualSleepTimes, range);
  return (
    <>
      <SleepChartCard trend={trend} range={range} />
      {usualTimes && (
        <>
          <StatisticsCard
            statistics={[
              { label: 'Average bedtime', value: formatTime(usualTimes.bedTime) },
              { label: 'Average wake time', value: formatTime(usualTimes.wakeTime) },
            ]}
          />
          <RatingChartCard scale="sleepQuality" series={qualities} range={range} />
        </>
      )}
    </>
  );
}

export function SleepScreen({ navigation, route }: RouteProps<'Sleep'>): ReactElement {
  const { formatDuration, formatTime } = useFormatter();
  const { range, control } = useRangeControl(route.params?.dayCount);
  const history = usePagedQuery(listSleepLogs);
  const getDeletion = useSleepDeletion();

  function renderRow({
    id,
    bedLocalTime,
    localTime,
    durationMin,
    quality,
  }: SleepLog): ReactElement {
    const duration = formatDuration(durationMin);
    return (
      <SwipeRow deletion={getDeletion(id)}>
        <ListRow
          title={`${formatTime(bedLocalTime)} – ${formatTime(localTime)}`}
          subtitle={`${getRatingLabel('sleepQuality', quality)} · ${quality} / 5`}
          trailing={<AppText variant="value">{duration}</AppText>}
          trailingLabel={duration}
          onPress={() => navigation.navigate('SleepForm', { sleepLogId: id })}
        />
      </SwipeRow>
    );
  }

  return (
    <ModuleHistory
      module={MODULES.sleep}
      history={history}
      rangeControl={control}
      overview={<SleepOverview range={range} />}
      renderRow={renderRow}
      onAdd={() => navigation.navigate('SleepForm', {})}
    />
  );
}
