import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Penlight } from '../../components/Penlight';
import { Text } from '../../components/Text';
import { layout, space, textWidth } from '../../components/tokens';

/** @param {{talents: import('../../utils/roster').Talent[]}} props */
export function Singers({ talents }) {
  return (
    <Card>
      <Text variant="heading" level={3}>
        Sung by
      </Text>
      <View role="list" style={layout.wrap}>
        {talents.map(({ id, name, colorHex }) => (
          <View key={id} role="listitem" style={[layout.row, styles.singer]}>
            <Penlight colour={colorHex} size={36} />
            <Text variant="label" style={layout.rest}>
              {name}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  singer: { flexGrow: 1, flexBasis: textWidth(132), gap: space.sm },
});
