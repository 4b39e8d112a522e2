import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/lists/ListCard';
import { SwitchRow } from '../../components/lists/SwitchRow';
import { Screen } from '../../components/screen/Screen';
import { Row, Stack } from '../../components/Stack';
import { HOME_CARD_IDS, moveHomeCard, type HomeCardId } from '../../domain/settings/homeCards';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { SPACING } from '../../theme/layout';
import { HOME_CARDS } from './homeCards';

export function HomeCardsScreen(): ReactElement {
  const order = useSetting('homeCardOrder');
  const hiddenIds = useSetting('hiddenHomeCards');
  const updateSettings = useUpdateSettings();
  const isCustomized =
    hiddenIds.length > 0 || order.some((cardId, index) => cardId !== HOME_CARD_IDS[index]);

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
              label={`Move ${HOME_CARDS[cardId].label} up`}
              isPlain
              isDisabled={index === 0}
              onPress={() => updateSettings({ homeCardOrder: moveHomeCard(order, cardId, -1) })}
            />
            <IconButton
              icon="chevron-down"
              label={`Move ${HOME_CARDS[cardId].label} down`}
              isPlain
              isDisabled={index === order.length - 1}
              onPress={() => updateSettings({ homeCardOrder: moveHomeCard(order, cardId, 1) })}
            />
            <Icon name={HOME_CARDS[cardId].icon} size={18} color={HOME_CARDS[cardId].tone} />
            <Stack isFlexible style={{ marginLeft: SPACING.sm }}>
              <SwitchRow
                title={HOME_CARDS[cardId].label}
                value={!hiddenIds.includes(cardId)}
                onChange={(isVisible) => setCardVisibility(cardId, isVisible)}
              />
            </Stack>
          </Row>
        ))}
      </ListCard>
      {isCustomized && (
        <Button
          label="Reset cards"
          icon="refresh"
          onPress={() => updateSettings({ homeCardOrder: [...HOME_CARD_IDS], hiddenHomeCards: [] })}
        />
      )}
    </Screen>
  );
}
