import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { RADIUS } from '../../theme/layout';

const MAX_SCALE = 4;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomableViewProps {
  onSwipe(direction: 'left' | 'right'): void;
  children: ReactNode;
}

/** A pinch zooms. A drag moves the content while it is zoomed, and is otherwise a swipe. */
export function ZoomableView({ onSwipe, children }: ZoomableViewProps): ReactElement {
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  function moveContent(changeX: number, changeY: number): void {
    'worklet';
    const overflow = (scale.get() - 1) / 2;
    const maxX = size.get().width * overflow;
    const maxY = size.get().height * overflow;
    const { x, y } = offset.get();
    offset.set({ x: clamp(x + changeX, -maxX, maxX), y: clamp(y + changeY, -maxY, maxY) });
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    moveContent(0, 0);
  });
  const drag = Gesture.Pan()
    .withTestId('photo-drag')
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => moveContent(changeX, changeY))
    .onEnd(({ translationX }, isCompleted) => {
      if (!isCompleted || scale.get() > 1 || Math.abs(translationX) < MIN_SWIPE_DISTANCE) return;
      scheduleOnRN(onSwipe, translationX < 0 ? 'left' : 'right');
    });
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag)}>
      <View style={styles.viewport} onLayout={({ nativeEvent }) => size.set(nativeEvent.layout)}>
        <Animated.View style={[styles.content, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.card },
  content: { flex: 1 },
});
