import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import Toast from 'react-native-toast-message';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme/useTheme';

/** Dims what lies under an overlay. A tap on it, or Android's back button, dismisses. */
export function Scrim({ onDismiss }: { onDismiss(): void }): ReactElement {
  const { scrim } = useTheme();
  const { device } = useServices();
  const onBackButton = useEffectEvent(onDismiss);
  useEffect(() => {
    Keyboard.dismiss();
    // A toast would lie above the overlay's controls.
    Toast.hide();
    return device.interceptBackButton(() => onBackButton());
  }, [device]);
  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]}
    >
      <Pressable accessible={false} tabIndex={-1} onPress={onDismiss} style={{ flex: 1 }} />
    </Animated.View>
  );
}
