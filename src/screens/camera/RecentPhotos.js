import chunk from 'lodash/chunk';
import Images from 'lucide-react-native/icons/images';
import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCardStyle } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Touchable } from '../../components/Touchable';
import { layout, radius, space } from '../../components/tokens';
import { useFan } from '../../hooks/useStore';
import { photoLabel } from './labels';
import { Thumbnail } from './Thumbnail';

/** @import {Photo} from '../../utils/camera/photos' */

const COLUMNS = [0, 1, 2];

/** @param {{onOpen: (photo: Photo) => void, onBack: () => void}} props */
export function RecentPhotos({ onOpen, onBack }) {
  const photos = useFan((fan) => fan.photos);
  const rows = useMemo(() => chunk([...photos].reverse(), COLUMNS.length), [photos]);
  const { bottom } = useSafeAreaInsets();
  const tile = [useCardStyle(), layout.centre, styles.tile];

  /** @param {{item: Photo[]}} info */
  const renderRow = ({ item: row }) => (
    <View style={styles.row}>
      {COLUMNS.map((column) => row[column]).map((photo, column) => (
        <View key={photo?.id ?? column} style={layout.rest}>
          {photo && (
            <Touchable aria-label={photoLabel(photo)} onPress={() => onOpen(photo)} style={tile}>
              <Thumbnail photo={photo} />
            </Touchable>
          )}
        </View>
      ))}
    </View>
  );

  return (
    <Screen title="Recent photos" onBack={onBack} ownScroll>
      <FlatList
        data={rows}
        renderItem={renderRow}
        keyExtractor={(_row, index) => String(index)}
        initialNumToRender={5}
        windowSize={3}
        contentContainerStyle={[layout.gutter, { paddingBottom: bottom + space.sm }]}
        ListEmptyComponent={
          <EmptyState
            icon={Images}
            title="No photos yet"
            message="Each photo you take is kept here, on this device only."
            action={{ label: 'Take one', onPress: onBack }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm, paddingBottom: space.sm },
  tile: { aspectRatio: 3 / 4, padding: 0, borderRadius: radius.sm, overflow: 'hidden' },
});
