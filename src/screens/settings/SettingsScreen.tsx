import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/lists/ListCard';
import { ListRow } from '../../components/lists/ListRow';
import { Screen } from '../../components/screen/Screen';
import { getGoals } from '../../database/goalsRepository';
import { DISCLAIMER } from '../../domain/disclaimer';
import { useFormatter } from '../../hooks/useFormatter';
import { useJournalQuery } from '../../hooks/useJournalQuery';
import { FEATURE_AREAS } from '../../navigation/featureAreas';
import type { RouteProps } from '../../navigation/routes';
import { AppearanceCard } from './AppearanceCard';
import { UnitsCard } from './UnitsCard';

const AREA_SECTIONS = FEATURE_AREAS.flatMap((area) => area.settingsSections ?? []);

export function SettingsScreen({ navigation }: RouteProps<'Settings'>): ReactElement {
  const { formatNumber, formatVolume, volumeUnit } = useFormatter();
  const goals = useJournalQuery(getGoals);
  return (
    <Screen title="Settings">
      <ListCard label="Journal">
        <ListRow
          icon="flag"
          title="Daily goals"
          subtitle={`${formatNumber(goals.kcal)} kcal · ${formatVolume(goals.waterMl)} ${volumeUnit} of water`}
          onPress={() => navigation.navigate('Goals')}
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
      {AREA_SECTIONS.map((Section, index) => (
        <Section key={index} />
      ))}
      <AppText variant="caption" color="secondary" isCentered>
        {DISCLAIMER}
      </AppText>
    </Screen>
  );
}
