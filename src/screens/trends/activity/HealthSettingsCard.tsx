import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/lists/ListRow';
import { Stack } from '../../../components/Stack';
import { deleteActivityDays, findLatestActivityDay } from '../../../database/activityRepository';
import { useDeletion } from '../../../hooks/useDeletion';
import { useJournal } from '../../../hooks/useJournal';
import { useJournalQuery } from '../../../hooks/useJournalQuery';
import { useServices } from '../../../hooks/useServices';
import { useSetting } from '../../../hooks/useSettings';
import { HealthNotice } from './HealthNotice';
import { useHealthStore } from './HealthProvider';

export function HealthSettingsCard(): ReactElement {
  const { name } = useServices().healthSource;
  const journal = useJournal();
  const confirmDeletion = useDeletion();
  const { status, connect, disconnect } = useStore(useHealthStore());
  const isConnected = useSetting('healthConnected');
  const hasActivity = useJournalQuery(findLatestActivityDay) !== null;
  return (
    <Card>
      <Stack gap="none">
        <AppText variant="label" color="muted" role="heading">
          Activity
        </AppText>
        <ListRow
          icon="footsteps"
          tone="success"
          title={name}
          subtitle={isConnected ? 'Connected' : 'Not connected'}
        />
        <AppText variant="caption" color="muted">
          Ampoule only reads steps, active energy and workouts. They stay on this phone.
        </AppText>
      </Stack>
      <HealthNotice />
      {isConnected ? (
        <Button
          label="Disconnect"
          accessibilityLabel={`Disconnect ${name}`}
          variant="outlined"
          isCompact
          onPress={disconnect}
        />
      ) : (
        <Button
          label={`Connect ${name}`}
          isCompact
          isBusy={status === 'syncing'}
          onPress={connect}
        />
      )}
      {hasActivity && !isConnected && (
        <Button
          label="Delete activity history"
          variant="plain"
          tone="danger"
          isCompact
          onPress={() =>
            confirmDeletion({
              noun: 'activity history',
              consequence: `This deletes Ampoule’s copy. Nothing changes in ${name}.`,
              onDelete: () => journal.write(deleteActivityDays),
            })
          }
        />
      )}
    </Card>
  );
}
