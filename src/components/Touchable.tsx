import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useServices } from '../hooks/useServices';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** The base of every control: a required label, a pressed state and a light haptic. */
export function Touchable({ style, onPress, ...props }: TouchableProps): ReactElement {
  const { device } = useServices();
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => {
        device.playHaptic('light');
        onPress();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8, transform: [{ scale: 0.97 }] },
  disabled: { opacity: 0.45 },
});
