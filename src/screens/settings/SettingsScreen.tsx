import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/lists/ListCard';
import { ListRow } from '../../components/lists/ListRow';
import { Screen } from '../../components/screen/Screen';
import { getGoals } from '../../database/goalsRepository';
import { DISCLAIMER } from '../../domain/disclaimer';
import { formatDrink } from '../../domain/food/formatFood';
import { useFormatter } from '../../hooks/useFormatter';
import { useJournalQuery } from '../../hooks/useJournalQuery';
import { useSetting } from '../../hooks/useSettings';
import type { RouteProps } from '../../navigation/routes';
import { ConsentSection } from '../ai/ConsentSection';
import { SubscriptionSection } from '../premium/SubscriptionSection';
import { ReminderSettingsCard } from '../schedules/reminders/ReminderSettingsCard';
import { SecuritySettings } from '../security/SecuritySettings';
import { HealthSettingsCard } from '../trends/activity/HealthSettingsCard';
import { AppearanceCard } from './AppearanceCard';
import { UnitsCard } from './UnitsCard';

export function SettingsScreen({ navigation }: RouteProps<'Settings'>): ReactElement {
  const formatter = useFormatter();
  const quickWaterMl = useSetting('quickWaterMl');
  const goals = useJournalQuery(getGoals);
  return (
    <Screen title="Settings">
      <ListCard label="Journal">
        <ListRow
          icon="flag"
          title="Daily goals"
          subtitle={`${formatter.formatNumber(goals.kcal)} kcal · ${formatDrink(formatter, goals.waterMl)} of water`}
          onPress={() => navigation.navigate('Goals')}
        />
        <ListRow
          icon="water"
          tone="water"
          title="One-tap water"
          subtitle={`Adds ${formatDrink(formatter, quickWaterMl)}`}
          onPress={() => navigation.navigate('QuickWater')}
        />
        <ListRow
          icon="body"
          title="Injection sites"
          subtitle="Choose the sites in your rotation"
          onPress={() => navigation.navigate('SiteSettings')}
        />
        <ListRow
          icon="albums"
          title="Home cards"
          subtitle="Show, hide and reorder"
          onPress={() => navigation.navigate('HomeCards')}
        />
      </ListCard>
      <UnitsCard />
      <AppearanceCard />
      <ReminderSettingsCard />
      <HealthSettingsCard />
      <SubscriptionSection />
      <ConsentSection />
      <SecuritySettings />
      <AppText variant="caption" color="secondary" isCentered>
        {DISCLAIMER}
      </AppText>
    </Screen>
  );
}
