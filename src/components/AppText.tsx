import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName } from '../theme/theme';
import { TEXT_VARIANTS, type TextVariant } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

/** Text of 20 pt and more is already large, so it follows the system text size less far. */
const LARGE_FONT_SIZE = 20;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** `muted` has enough contrast only on a card. On the screen's background, use `secondary`. */
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...props
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const variantStyle = TEXT_VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={variantStyle.fontSize >= LARGE_FONT_SIZE ? 1.3 : 2}
      {...props}
      style={[
        variantStyle,
        { color: colors[color], flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
