import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

// One subscription serves every caller: the browser's version can't tell two listeners apart.
let reduced = false;
/** @type {Set<() => void>} */
const listeners = new Set();

/** @param {boolean} value */
function update(value) {
  reduced = value;
  listeners.forEach((listener) => listener());
}

AccessibilityInfo.isReduceMotionEnabled().then(update);
AccessibilityInfo.addEventListener('reduceMotionChanged', update);

/** @param {() => void} listener */
function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useReducedMotion = () => useSyncExternalStore(subscribe, () => reduced);
