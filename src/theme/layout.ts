export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { field: 11, button: 13, card: 14, sheet: 22, pill: 999 };
export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 64;
