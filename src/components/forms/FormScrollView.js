import { createContext, useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import { SPACING } from '../../constants/theme';

/** An Input registers its frame while it has the focus, and asks to be revealed as it grows. */
export const InputFocusContext = createContext({ setFocusedFrame() {}, revealFocusedInput() {} });

/**
 * A ScrollView that keeps the focused Input visible when the keyboard opens or the Input grows,
 * which iOS does not do.
 */
export default function FormScrollView(scrollProps) {
  const scrollRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  const [focusedFrame, setFocusedFrame] = useState(null);

  const revealFocusedInput = useCallback(() => {
    focusedFrame?.measureLayout(scrollRef.current.getInnerViewRef(), (_x, top, _width, height) => {
      const offset = top + height + SPACING.md - viewportRef.current.height;
      if (offset > viewportRef.current.offset) {
        scrollRef.current?.scrollTo({ y: offset });
      }
    });
  }, [focusedFrame]);

  // iOS animates the new height, and until that ends it limits the offset by the previous height.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, [revealFocusedInput]);

  function handleLayout({ nativeEvent }) {
    viewportRef.current.height = nativeEvent.layout.height;
    revealFocusedInput();
  }

  function handleScroll({ nativeEvent }) {
    viewportRef.current.offset = nativeEvent.contentOffset.y;
  }

  return (
    <InputFocusContext value={{ setFocusedFrame, revealFocusedInput }}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={handleScroll}
        onLayout={handleLayout}
        {...scrollProps}
      />
    </InputFocusContext>
  );
}
