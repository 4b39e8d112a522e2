import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { ColorName } from '../theme/theme';
import { useTheme } from '../theme/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT_SOURCES = Ionicons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 20, color = 'secondary' }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={useTheme().colors[color]} aria-hidden />;
}
