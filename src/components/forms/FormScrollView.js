import { createContext, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { SPACING } from '../../constants/theme';

/** Provides the state setter with which an Input registers its frame while it has the focus. */
export const InputFocusContext = createContext(() => {});

/**
 * A ScrollView that keeps the focused Input visible when the keyboard makes it shorter, which iOS
 * does not do.
 */
export default function FormScrollView(scrollProps) {
  const scrollRef = useRef(null);
  const offsetRef = useRef(0);
  const [focusedFrame, setFocusedFrame] = useState(null);

  function revealFocusedInput({ nativeEvent: { layout } }) {
    focusedFrame?.measureLayout(scrollRef.current.getInnerViewRef(), (_x, top, _width, height) => {
      const offset = top + height + SPACING.md - layout.height;
      if (offset > offsetRef.current) {
        scrollRef.current?.scrollTo({ y: offset });
      }
    });
  }

  return (
    <InputFocusContext value={setFocusedFrame}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          offsetRef.current = nativeEvent.contentOffset.y;
        }}
        onLayout={revealFocusedInput}
        {...scrollProps}
      />
    </InputFocusContext>
  );
}
