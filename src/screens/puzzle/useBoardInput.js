import { useLayoutEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { cellBeside } from '../../utils/puzzle/board';

/** @import {GestureResponderEvent, View} from 'react-native' */

/**
 * @typedef {object} BoardActions
 * @property {number} size The side of a cell.
 * @property {(cell: number) => void} onTap
 * @property {(from: number, to: number) => void} onSwap
 * @property {(cell: number) => void} onFocus
 * @property {(held: boolean) => void} onHold
 */

/** How far a finger travels, in cells, before its tap is a swipe. */
const SWIPE_DISTANCE = 0.35;

/** @type {Record<string, [number, number] | undefined>} */
const ARROWS = { ArrowLeft: [-1, 0], ArrowRight: [1, 0], ArrowUp: [0, -1], ArrowDown: [0, 1] };

/** @param {{current: BoardActions}} actions */
function createInput(actions) {
  /** @type {(View | null)[]} */
  const views = [];
  const touch = { x: 0, y: 0, swiped: false, released: false };

  /** @type {(cell: number, event: GestureResponderEvent) => void} */
  function follow(cell, { nativeEvent: { pageX, pageY } }) {
    const [across, down] = [pageX - touch.x, pageY - touch.y];
    const distance = Math.max(Math.abs(across), Math.abs(down));
    if (touch.swiped || distance < SWIPE_DISTANCE * actions.current.size) return;
    touch.swiped = true;
    const target =
      Math.abs(across) === distance
        ? cellBeside(cell, Math.sign(across), 0)
        : cellBeside(cell, 0, Math.sign(down));
    if (target !== null) actions.current.onSwap(cell, target);
  }

  /** @type {(cell: number) => object} A click with no touch is Enter, Space or a screen reader. */
  const inBrowser = (cell) => ({
    onClick: () => {
      if (!touch.released) actions.current.onTap(cell);
      touch.released = false;
    },
    onFocus: () => actions.current.onFocus(cell),
    onKeyDown: (/** @type {KeyboardEvent} */ event) => {
      touch.released = false;
      const step = ARROWS[event.key];
      if (!step || event.altKey || event.metaKey) return;
      event.preventDefault();
      const target = cellBeside(cell, ...step);
      if (target === null) return;
      if (event.shiftKey) actions.current.onSwap(cell, target);
      views[target]?.focus();
    },
  });

  /** @type {(cell: number) => import('react-native').ViewProps} */
  const onPhone = (cell) => ({
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: () => actions.current.onTap(cell),
    onResponderStart: () => actions.current.onHold(true),
    onResponderTerminate: () => actions.current.onHold(false),
  });

  return (/** @type {number} */ cell) => ({
    ref: (/** @type {View | null} */ view) => void (views[cell] = view),
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: (/** @type {GestureResponderEvent} */ { nativeEvent }) => {
      Object.assign(touch, { x: nativeEvent.pageX, y: nativeEvent.pageY, swiped: false });
      // This keeps Android's scroll view from taking the touch.
      return true;
    },
    onResponderMove: (/** @type {GestureResponderEvent} */ event) => follow(cell, event),
    // Not left to the click, which a browser withholds just after a quick swipe.
    onResponderRelease: () => {
      touch.released = true;
      actions.current.onHold(false);
      if (!touch.swiped) actions.current.onTap(cell);
    },
    ...(Platform.OS === 'web' ? inBrowser(cell) : onPhone(cell)),
  });
}

/**
 * Gives each cell its handlers. The function never changes, so a cell renders only for its tile.
 *
 * @param {BoardActions} actions
 */
export function useBoardInput(actions) {
  const latest = useRef(actions);
  useLayoutEffect(() => void (latest.current = actions));
  return useState(() => createInput(latest))[0];
}
