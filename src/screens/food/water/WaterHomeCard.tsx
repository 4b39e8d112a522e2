import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ModuleCard } from '../../../components/ModuleCard';
import { Stack } from '../../../components/Stack';
import { getGoals } from '../../../database/goalsRepository';
import { hasWaterLogs } from '../../../database/waterRepository';
import { formatDrink } from '../../../domain/food/formatFood';
import { useFormatter } from '../../../hooks/useFormatter';
import { useJournalQuery } from '../../../hooks/useJournalQuery';
import { useToday } from '../../../hooks/useTime';
import { QuickWaterButton } from './QuickWaterButton';
import { WaterProgress } from './WaterProgress';

export function WaterHomeCard(): ReactElement {
  const { navigate } = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const goals = useJournalQuery(getGoals);
  const hasHistory = useJournalQuery(hasWaterLogs);
  return (
    <ModuleCard
      label="Water"
      icon="water"
      tone="water"
      onPress={() => navigate('Tabs', { screen: 'Food' })}
    >
      <Stack gap="xs" style={{ flexGrow: 1 }}>
        {hasHistory ? (
          <WaterProgress localDate={today} />
        ) : (
          <AppText variant="caption" color="muted">
            Your goal is {formatDrink(formatter, goals.waterMl)} a day.
          </AppText>
        )}
      </Stack>
      {hasHistory ? (
        <QuickWaterButton />
      ) : (
        <Button
          label="Add first drink"
          tone="water"
          isCompact
          onPress={() => navigate('WaterForm', {})}
        />
      )}
    </ModuleCard>
  );
}
