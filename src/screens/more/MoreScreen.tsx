import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListCard } from '../../components/lists/ListCard';
import { ListRow } from '../../components/lists/ListRow';
import { ModuleCard } from '../../components/ModuleCard';
import { Screen } from '../../components/screen/Screen';
import { Stack } from '../../components/Stack';
import { TileGrid, type Tile } from '../../components/TileGrid';
import { SPACING } from '../../theme/layout';

export function MoreScreen(): ReactElement {
  const { navigate } = useNavigation();
  const modules: Tile[] = [
    { label: 'Inventory', icon: 'cube', tone: 'accent', onPress: () => navigate('Inventory') },
    { label: 'Schedules', icon: 'calendar', tone: 'accent', onPress: () => navigate('Schedules') },
    {
      label: 'Side effects',
      icon: 'pulse',
      tone: 'danger',
      onPress: () => navigate('SideEffects'),
    },
    {
      label: 'Nutrition',
      icon: 'restaurant',
      tone: 'success',
      onPress: () => navigate('Tabs', { screen: 'Food' }),
    },
    {
      label: 'Weight',
      icon: 'scale',
      tone: 'accent',
      onPress: () => navigate('MetricHistory', { kind: 'weight' }),
    },
    {
      label: 'Mood',
      icon: 'happy',
      tone: 'warning',
      onPress: () => navigate('MetricHistory', { kind: 'mood' }),
    },
    {
      label: 'Energy',
      icon: 'flash',
      tone: 'premium',
      onPress: () => navigate('MetricHistory', { kind: 'energy' }),
    },
    { label: 'Sleep', icon: 'moon', tone: 'sleep', onPress: () => navigate('Sleep') },
    { label: 'Activity', icon: 'footsteps', tone: 'success', onPress: () => navigate('Activity') },
    { label: 'Photos', icon: 'images', tone: 'water', onPress: () => navigate('Photos') },
    { label: 'Bloodwork', icon: 'flask', tone: 'accent', onPress: () => navigate('Bloodwork') },
    {
      label: 'Body map',
      icon: 'body',
      tone: 'accent',
      onPress: () => navigate('Tabs', { screen: 'Doses' }),
    },
  ];
  return (
    <Screen title="More">
      <ModuleCard label="Your journal" icon="book">
        <Stack style={{ marginTop: SPACING.xs }}>
          <TileGrid tiles={modules} />
        </Stack>
      </ModuleCard>
      <ListCard label="Premium">
        <ListRow
          icon="analytics"
          tone="premium"
          title="Insights"
          subtitle="Patterns across your journal"
          onPress={() => navigate('Insights')}
        />
        <ListRow
          icon="chatbubbles"
          tone="premium"
          title="Assistant"
          subtitle="Plain answers to general questions"
          onPress={() => navigate('Assistant')}
        />
        <ListRow
          icon="document-text"
          tone="premium"
          title="Report"
          subtitle="A PDF for your clinician"
          onPress={() => navigate('Report')}
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon="archive"
          title="Backup and import"
          subtitle="Keep a copy, or bring your history"
          onPress={() => navigate('BackupAndImport')}
        />
        <ListRow
          icon="settings"
          title="Settings"
          subtitle="Units, goals, lock and privacy"
          onPress={() => navigate('Settings')}
        />
      </ListCard>
    </Screen>
  );
}
