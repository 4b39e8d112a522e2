import { useEffect, useRef, type ReactElement, type RefObject } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';
import { getRevealOffset } from './getRevealOffset';
import { useFocusedTabPress } from './useFocusedTabPress';

/** The height of the hint or error below an input. */
const MESSAGE_HEIGHT = 32;

type InputScrollViewProps = Pick<ScrollViewProps, 'contentContainerStyle' | 'children'>;

/**
 * Scrolls its focused input into view once the keyboard is open. `KeyboardAvoidingView` only
 * shortens a scroll view, which on iOS can leave the input behind the pinned footer.
 */
export function InputScrollView(props: InputScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ top: 0, height: 0 });
  useFocusedTabPress(() => scrollViewRef.current?.scrollTo({ y: 0 }));

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (!input || !contentRef.current) return;
      // The callback does not run for an input outside this scroll view.
      input.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const y = getRevealOffset(viewportRef.current, { top, height: height + MESSAGE_HEIGHT });
        if (y !== viewportRef.current.top) scrollViewRef.current?.scrollTo({ y });
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      {...props}
      ref={scrollViewRef}
      innerViewRef={contentRef as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
      }}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.top = nativeEvent.contentOffset.y;
      }}
      scrollEventThrottle={16}
    />
  );
}
