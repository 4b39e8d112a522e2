import type { ReactElement } from 'react';
import { View, type FlexAlignType, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from '../theme/layout';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  align?: FlexAlignType;
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

/** Lays its children out vertically. */
export function Stack({
  gap = 'md',
  align,
  justify,
  isFlexible = false,
  style,
  ...props
}: StackProps): ReactElement {
  return (
    <View
      {...props}
      style={[
        {
          gap: gap === 'none' ? undefined : SPACING[gap],
          alignItems: align,
          justifyContent: justify,
        },
        isFlexible && { flex: 1 },
        style,
      ]}
    />
  );
}

/** Lays its children out horizontally, centered on the cross axis. */
export function Row({
  isWrapping = false,
  style,
  ...props
}: StackProps & { isWrapping?: boolean }): ReactElement {
  return (
    <Stack
      gap="sm"
      align="center"
      {...props}
      style={[{ flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
