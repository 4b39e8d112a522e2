import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { ListCard } from '../../../components/lists/ListCard';
import { ListRow } from '../../../components/lists/ListRow';
import { VirtualList } from '../../../components/lists/VirtualList';
import { LoadingState } from '../../../components/LoadingState';
import { Notice } from '../../../components/Notice';
import { FixedScreen } from '../../../components/screen/FixedScreen';
import { ValueText } from '../../../components/ValueText';
import { listActivityDays } from '../../../database/activityRepository';
import type { ActivityDay } from '../../../database/schema/activity';
import { useFormatter } from '../../../hooks/useFormatter';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useRangeControl } from '../../../hooks/useRangeControl';
import { useServices } from '../../../hooks/useServices';
import { useSetting } from '../../../hooks/useSettings';
import { useToday } from '../../../hooks/useTime';
import type { RouteProps } from '../../../navigation/routes';
import { STEPS_CARD } from '../modules';
import { ActivityOverview } from './ActivityOverview';
import { HealthNotice } from './HealthNotice';
import { useHealthStore } from './HealthProvider';

function ActivityDayCard({ day }: { day: ActivityDay }): ReactElement {
  const { formatDay, formatDuration, formatNumber } = useFormatter();
  const today = useToday();
  const { localDate, steps, activeKcal, workouts } = day;
  return (
    <ListCard
      label={formatDay(localDate, today)}
      summary={activeKcal === null ? undefined : `${formatNumber(activeKcal)} active kcal`}
    >
      <ListRow
        icon="footsteps"
        tone="success"
        title="Steps"
        trailing={<ValueText variant="value" value={steps === null ? '–' : formatNumber(steps)} />}
      />
      {workouts.map(({ type, minutes }, index) => (
        <ListRow
          key={index}
          icon="barbell"
          tone="warning"
          title={type}
          trailing={<ValueText variant="value" value={formatDuration(minutes)} />}
        />
      ))}
    </ListCard>
  );
}

export function ActivityScreen({ navigation, route }: RouteProps<'Activity'>): ReactElement {
  const { name } = useServices().healthSource;
  const { status, refresh } = useStore(useHealthStore());
  const isConnected = useSetting('healthConnected');
  const { range, control } = useRangeControl(route.params?.dayCount);
  const { records, loadMore } = usePagedQuery(listActivityDays);
  const hasRecords = records.length > 0;
  const settingsAction = {
    label: 'Connect in Settings',
    onPress: () => navigation.navigate('HealthSettings'),
  };

  function renderEmptyState(): ReactElement {
    const { icon, tone } = STEPS_CARD;
    if (!isConnected) {
      const message = `Connect ${name} to see your steps, active energy and workouts beside your journal.`;
      return (
        <EmptyState
          icon={icon}
          tone={tone}
          title="Not connected"
          message={message}
          action={settingsAction}
        />
      );
    }
    if (status === 'syncing') return <LoadingState message={`Reading from ${name}…`} />;
    const message = `Your days appear here once ${name} shares them.`;
    return (
      <EmptyState icon={icon} tone={tone} title="No activity yet" message={message}>
        <HealthNotice />
      </EmptyState>
    );
  }

  const overview = (
    <>
      {isConnected ? (
        <HealthNotice />
      ) : (
        <Notice
          tone="warning"
          message="Not connected. These days were read earlier."
          action={settingsAction}
        />
      )}
      <ActivityOverview range={range} />
      {isConnected && (
        <ListCard>
          <ListRow
            icon="heart"
            tone="success"
            title={name}
            subtitle="Connected"
            onPress={settingsAction.onPress}
          />
        </ListCard>
      )}
    </>
  );
  return (
    <FixedScreen
      title="Activity"
      toolbar={hasRecords && control}
      actions={
        isConnected && (
          <IconButton
            icon="refresh"
            label="Refresh activity"
            isDisabled={status === 'syncing'}
            onPress={refresh}
          />
        )
      }
    >
      <VirtualList
        items={records}
        getKey={(day) => day.localDate}
        renderItem={(day) => <ActivityDayCard day={day} />}
        header={hasRecords ? overview : undefined}
        emptyState={renderEmptyState()}
        onEndReached={loadMore}
      />
    </FixedScreen>
  );
}
