import { startTransition, useEffect, useState } from 'react';

/**
 * Follows a value one frame behind, so that a launch or a tap is answered before the work that
 * depends on it. React's `useDeferredValue` often gets in ahead of that frame.
 *
 * @type {<T>(value: T, initial?: T) => T}
 */
export function useAfterPaint(value, initial = value) {
  const [painted, setPainted] = useState(initial);
  useEffect(() => {
    if (value === painted) return;
    const catchUp = () => startTransition(() => setPainted(value));
    // A hidden browser tab draws no frames, and its alarms must still start.
    let timer = setTimeout(catchUp, 500);
    const frame = requestAnimationFrame(() => {
      clearTimeout(timer);
      timer = setTimeout(catchUp);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value, painted]);
  return painted;
}
