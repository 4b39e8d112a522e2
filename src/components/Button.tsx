import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/layout';
import type { Theme, Tone } from '../theme/theme';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'tinted' | 'outlined' | 'plain';

export interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  /** A screen has one `primary` button. */
  variant?: ButtonVariant;
  /** Has no effect on a `primary` button. */
  tone?: Tone;
  icon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Takes the free width of its row. */
  isFlexible?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

function getSurfaceStyle(theme: Theme, variant: ButtonVariant, tone: Tone): ViewStyle {
  const { tint, border } = theme.getToneColors(tone);
  switch (variant) {
    case 'primary':
      return { backgroundColor: theme.colors.accent, boxShadow: theme.shadows.accent };
    case 'tinted':
      return { backgroundColor: tint, borderColor: border, borderWidth: 1 };
    case 'outlined':
      return { backgroundColor: theme.colors.card, borderColor: border, borderWidth: 1 };
    case 'plain':
      return {};
  }
}

export function Button({
  label,
  accessibilityLabel = label,
  variant = 'tinted',
  tone = 'accent',
  icon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  isFlexible = false,
  style,
  onPress,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const isPrimary = variant === 'primary';
  const textColor = isPrimary ? theme.colors.onAccent : theme.getToneColors(tone).onTint;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        isFlexible && styles.flexible,
        getSurfaceStyle(theme, variant, tone),
        style,
      ]}
    >
      {isPrimary && <LinearGradient colors={theme.accentGradient} style={styles.gradient} />}
      {isBusy && <ActivityIndicator color={textColor} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={18} color={isPrimary ? 'onAccent' : tone} />}
      <AppText
        variant={isCompact ? 'bodyStrong' : 'button'}
        isCentered
        style={[isCompact && styles.compactLabel, { color: textColor }]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 10 },
  compactLabel: { fontSize: 14 },
  flexible: { flex: 1 },
  gradient: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.button },
});
