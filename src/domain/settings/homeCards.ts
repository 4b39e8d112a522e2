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
