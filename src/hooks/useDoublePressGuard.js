import { useRef } from 'react';

const DOUBLE_PRESS_WINDOW_MS = 400;

/** Returns a press handler that ignores the second press of a double tap. */
export function useDoublePressGuard(onPress) {
  const lastPressTimeRef = useRef(-Infinity);

  return function handlePress() {
    const time = performance.now();
    if (time - lastPressTimeRef.current > DOUBLE_PRESS_WINDOW_MS) {
      lastPressTimeRef.current = time;
      onPress();
    }
  };
}
