import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { mixColors } from '../../theme/mixColors';
import { useTheme } from '../../theme/useTheme';

/** The opaque background of every screen, with its accent glow. Clears the status bar. */
export function Backdrop({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={{
        flex: 1,
        paddingTop: top,
        paddingLeft: left,
        paddingRight: right,
        backgroundColor: colors.background,
      }}
    >
      <LinearGradient
        colors={[colors.background, mixColors(colors.accent, colors.background, 0.24)]}
        locations={[0.4, 1]}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
