import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/lists/ListCard';
import { SwitchRow } from '../../components/lists/SwitchRow';
import { Screen } from '../../components/screen/Screen';
import { Row, Stack } from '../../components/Stack';
import { moveHomeCard, type HomeCardId } from '../../domain/settings/homeCards';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { SPACING } from '../../theme/layout';

const CARD_LABELS: Record<HomeCardId, string> = {
  nextDose: 'Next dose',
  stockAlerts: 'Stock alerts',
  nutrition: 'Nutrition',
  water: 'Water',
  weight: 'Weight',
  mood: 'Mood',
  energy: 'Energy',
  sleep: 'Sleep',
  steps: 'Steps',
  insight: 'Top insight',
};

export function HomeCardsScreen(): ReactElement {
  const order = useSetting('homeCardOrder');
  const hiddenIds = useSetting('hiddenHomeCards');
  const updateSettings = useUpdateSettings();

  function setCardVisibility(cardId: HomeCardId, isVisible: boolean): void {
    const otherIds = hiddenIds.filter((id) => id !== cardId);
    void updateSettings({ hiddenHomeCards: isVisible ? otherIds : [...otherIds, cardId] });
  }

  return (
    <Screen title="Home cards" subtitle="Hiding a card keeps its records">
      <ListCard>
        {order.map((cardId, index) => (
          <Row key={cardId} gap="none" style={{ marginLeft: -SPACING.sm }}>
            <IconButton
              icon="chevron-up"
              label={`Move ${CARD_LABELS[cardId]} up`}
              isPlain
              isDisabled={index === 0}
              onPress={() => updateSettings({ homeCardOrder: moveHomeCard(order, cardId, -1) })}
            />
            <IconButton
              icon="chevron-down"
              label={`Move ${CARD_LABELS[cardId]} down`}
              isPlain
              isDisabled={index === order.length - 1}
              onPress={() => updateSettings({ homeCardOrder: moveHomeCard(order, cardId, 1) })}
            />
            <Stack isFlexible style={{ marginLeft: SPACING.sm }}>
              <SwitchRow
                title={CARD_LABELS[cardId]}
                value={!hiddenIds.includes(cardId)}
                onChange={(isVisible) => setCardVisibility(cardId, isVisible)}
              />
            </Stack>
          </Row>
        ))}
      </ListCard>
    </Screen>
  );
}
