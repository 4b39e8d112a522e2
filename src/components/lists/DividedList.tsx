import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/useTheme';

/** Draws a line between its children. */
export function DividedList({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && styles.divider}>{child}</View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  divider: { borderTopWidth: 1, borderTopColor: colors.track },
}));
