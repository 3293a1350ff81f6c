import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** The answer comes asynchronously, so the latest one is kept for the next caller. */
let lastKnown = false;

export function useReducedMotion() {
  const [reduced, setReduced] = useState(lastKnown);
  useEffect(() => {
    /** @param {boolean} value */
    const update = (value) => setReduced((lastKnown = value));
    AccessibilityInfo.isReduceMotionEnabled().then(update);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', update);
    return () => subscription?.remove();
  }, []);
  return reduced;
}
