/** In default order. */
export const HOME_CARD_IDS = [
  'nextDose',
  'stockAlerts',
  'nutrition',
  'water',
  'weight',
  'mood',
  'energy',
  'sleep',
  'steps',
  'insight',
] as const;

export type HomeCardId = (typeof HOME_CARD_IDS)[number];

const FULL_WIDTH_CARD_IDS: readonly HomeCardId[] = [
  'nextDose',
  'stockAlerts',
  'nutrition',
  'insight',
];

/** Arranges the cards in rows, pairing neighbors that are half as wide as the screen. */
export function arrangeHomeCards(cardIds: HomeCardId[]): HomeCardId[][] {
  const rows: HomeCardId[][] = [];
  let openRow: HomeCardId[] | null = null;
  for (const cardId of cardIds) {
    const isFullWidth = FULL_WIDTH_CARD_IDS.includes(cardId);
    if (openRow && !isFullWidth) {
      openRow.push(cardId);
      openRow = null;
    } else {
      const row = [cardId];
      rows.push(row);
      openRow = isFullWidth ? null : row;
    }
  }
  return rows;
}

/** Returns `order` with `cardId` moved up (-1) or down (1). At either end it stays. */
export function moveHomeCard(
  order: HomeCardId[],
  cardId: HomeCardId,
  offset: -1 | 1,
): HomeCardId[] {
  const newOrder = order.filter((id) => id !== cardId);
  newOrder.splice(Math.max(order.indexOf(cardId) + offset, 0), 0, cardId);
  return newOrder;
}
