import type { ReactElement } from 'react';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/layout';
import { createStylesHook } from '../theme/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** `radio` for one of several, `checkbox` for any of several, `button` for a suggestion. */
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  onPress(): void;
}

export function Chip({
  label,
  role = 'radio',
  isSelected = false,
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <AppText
        variant="captionStrong"
        color={isSelected ? 'onAccent' : 'secondary'}
        numberOfLines={1}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 240,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
