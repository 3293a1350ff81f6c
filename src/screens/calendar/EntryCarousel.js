import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { Carousel } from 'react-native-reanimated-carousel';
import { layout, space } from '../../components/tokens';
import { EntrySummary } from './EntrySummary';

/** @import {Entry} from '../../utils/calendar/entry' */

/**
 * Swipes between one day's entries. It takes the height of the one in view.
 *
 * @param {{entries: Entry[], index: number, size: {width: number, height: number}, onIndex: (index: number) => void}} props
 *   `size` is that of the entry first in view.
 */
export function EntryCarousel({ entries, index, size, onIndex }) {
  const carousel = useRef(
    /** @type {import('react-native-reanimated-carousel').CarouselRef | null} */ (null),
  );
  const [firstIndex] = useState(index);
  const [heights, setHeights] = useState(/** @type {Record<string, number>} */ ({}));
  const inView = useRef(index);

  useEffect(() => {
    if (index === inView.current) return;
    inView.current = index;
    carousel.current?.scrollTo({ index, animated: false });
  }, [index]);

  const width = size.width + 2 * space.lg;
  const offset = useSharedValue(-index * width);
  const last = entries.length - 1;
  const configureGesture = useCallback(
    (/** @type {import('react-native-reanimated-carousel').CarouselPanGesture} */ gesture) => {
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

  // Halfway, not at rest, so that the alarms below always belong to the entry that is in view.
  /** @param {number} progress */
  function follow(progress) {
    const nearest = Math.round(progress);
    if (nearest === inView.current) return;
    inView.current = nearest;
    onIndex(nearest);
  }

  return (
    <GestureHandlerRootView style={styles.edgeToEdge}>
      <Carousel
        ref={carousel}
        data={entries}
        defaultIndex={firstIndex}
        scrollOffsetValue={offset}
        loop={false}
        renderWindowSize={3}
        onConfigurePanGesture={configureGesture}
        onProgressChange={follow}
        style={{
          width,
          height: heights[entries[index].id] ?? size.height,
        }}
        renderItem={({ item }) => (
          <View
            style={[layout.gutter, styles.page]}
            onLayout={({
              nativeEvent: {
                layout: { height },
              },
            }) => setHeights((known) => ({ ...known, [item.id]: height }))}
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
