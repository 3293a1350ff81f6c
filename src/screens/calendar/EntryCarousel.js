import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { Carousel } from 'react-native-reanimated-carousel';
import { layout, space } from '../../components/tokens';
import { EntrySummary } from './EntrySummary';

/** @import {CarouselPanGesture} from 'react-native-reanimated-carousel' */
/** @import {Entry} from '../../utils/calendar/entry' */

/**
 * Swipes between one day's entries. It takes the height of the one in view.
 *
 * @param {{
 *   entries: Entry[],
 *   index: number,
 *   size: {width: number, height: number},
 *   onIndex: (index: number) => void,
 * }} props `size` is that of the entry first in view.
 */
export function EntryCarousel({ entries, index, size, onIndex }) {
  const width = size.width + 2 * space.lg;
  const last = entries.length - 1;
  const [firstIndex] = useState(index);
  const [heights, setHeights] = useState(/** @type {Record<string, number>} */ ({}));
  const offset = useSharedValue(-index * width);
  const inView = useRef(index);

  useEffect(() => {
    if (index === inView.current) return;
    inView.current = index;
    // Setting the offset also stops a swipe that is still coming to rest.
    offset.set(-index * width);
  }, [index, offset, width]);

  const configureGesture = useCallback(
    (/** @type {CarouselPanGesture} */ gesture) => {
      // Up and down belong to the sheet's own scrolling.
      gesture.activeOffsetX([-10, 10]).config.touchAction = 'pan-y';
      // Left to itself the carousel turns only for a flick, and springs back from a slow drag.
      gesture.onFinalize(({ translationX }) => {
        'worklet';
        if (Math.abs(translationX) < width / 2) return;
        offset.set(withTiming(-width * clamp(Math.round(-offset.get() / width), 0, last)));
      });
    },
    [width, offset, last],
  );

  /** @param {number} progress Followed from halfway, so the alarms below match what is in view. */
  function follow(progress) {
    const nearest = Math.round(progress);
    if (nearest === inView.current) return;
    inView.current = nearest;
    onIndex(nearest);
  }

  /** @type {(id: string, height: number) => void} */
  const noteHeight = (id, height) => setHeights((known) => ({ ...known, [id]: height }));

  return (
    <GestureHandlerRootView style={styles.edgeToEdge}>
      <Carousel
        data={entries}
        defaultIndex={firstIndex}
        scrollOffsetValue={offset}
        loop={false}
        renderWindowSize={3}
        onConfigurePanGesture={configureGesture}
        onProgressChange={follow}
        style={{ width, height: heights[entries[index].id] ?? size.height }}
        renderItem={({ item }) => (
          <View
            style={[layout.gutter, styles.page]}
            onLayout={(event) => noteHeight(item.id, event.nativeEvent.layout.height)}
          >
            <EntrySummary entry={item} />
          </View>
        )}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -space.lg },
  page: { position: 'absolute', top: 0, left: 0, right: 0 },
});
