import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/layout';
import { applyOpacity } from '../theme/mixColors';
import type { Tone } from '../theme/theme';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  tone?: Tone;
  /** Draws the icon without its tinted box. */
  isPlain?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  tone = 'accent',
  isPlain = false,
  isDisabled = false,
  onPress,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, !isPlain && { backgroundColor: applyOpacity(colors[tone], 0.13) }]}
    >
      <Icon name={icon} size={isPlain ? 24 : 21} color={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
  },
});
