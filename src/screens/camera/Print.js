import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { layout, radius } from '../../components/tokens';
import { LENS } from './colours';

/** @param {{uri: string, label: string}} props The whole photo, as large as there is room for. */
export function Print({ uri, label }) {
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const [shape, setShape] = useState(0);
  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setShape(width / height),
      () => {},
    );
  }, [uri]);
  const width = Math.min(room.width, room.height * shape);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
      style={[layout.fill, styles.room]}
    >
      <View style={[layout.decoration, layout.centre]}>
        <Image
          aria-hidden
          testID="photo"
          source={{ uri }}
          resizeMode="contain"
          style={width ? [styles.print, { width, height: width / shape }] : StyleSheet.absoluteFill}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { minHeight: 160 },
  print: { borderRadius: radius.md, backgroundColor: LENS.dark },
});
