import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/screen/Screen';
import { Row, Stack } from '../../components/Stack';
import { isJournalEmpty } from '../../database/homeRepository';
import { arrangeHomeCards, type HomeCardId } from '../../domain/settings/homeCards';
import { useFormatter } from '../../hooks/useFormatter';
import { useJournalQuery } from '../../hooks/useJournalQuery';
import { useSetting } from '../../hooks/useSettings';
import { useGreeting, useToday } from '../../hooks/useTime';
import { BackupReminderBanner } from '../security/BackupReminderBanner';
import { HOME_CARDS } from './homeCards';
import { NewEntryButton } from './NewEntryButton';

function HomeCard({ cardId }: { cardId: HomeCardId }): ReactElement {
  const { Card } = HOME_CARDS[cardId];
  return <Card />;
}

function HomeCardRow({ cardIds }: { cardIds: HomeCardId[] }): ReactElement | ReactElement[] {
  if (cardIds.length === 1) return cardIds.map((id) => <HomeCard key={id} cardId={id} />);
  return (
    <Row gap="md" align="stretch">
      {cardIds.map((id) => (
        <Stack key={id} isFlexible>
          <HomeCard cardId={id} />
        </Stack>
      ))}
    </Row>
  );
}

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const greeting = useGreeting();
  const isEmpty = useJournalQuery(isJournalEmpty);
  const hiddenCardIds = useSetting('hiddenHomeCards');
  const cardIds = useSetting('homeCardOrder').filter((id) => !hiddenCardIds.includes(id));
  return (
    <Screen
      title={isEmpty ? 'Welcome' : greeting}
      subtitle={formatter.formatDate(today, 'long')}
      actions={
        <>
          <NewEntryButton />
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <BackupReminderBanner />
      {arrangeHomeCards(cardIds).map((rowIds) => (
        <HomeCardRow key={rowIds.join()} cardIds={rowIds} />
      ))}
      <Button
        label="Edit cards"
        icon="options-outline"
        variant="outlined"
        isCompact
        style={{ alignSelf: 'center' }}
        onPress={() => navigation.navigate('HomeCards')}
      />
    </Screen>
  );
}
