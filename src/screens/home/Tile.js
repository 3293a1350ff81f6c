import { StyleSheet, View } from 'react-native';
import { useCardStyle } from '../../components/Card';
import { IconDisc } from '../../components/IconDisc';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { layout, radius, space, textWidth } from '../../components/tokens';
import { useTheme } from '../../hooks/useTheme';

/**
 * @param {{
 *   name: string,
 *   detail: string,
 *   icon: import('../../components/Icon').Glyph,
 *   badge?: number,
 *   onPress: () => void,
 * }} props
 */
export function Tile({ name, detail, icon, badge = 0, onPress }) {
  const { danger } = useTheme();
  return (
    <Touchable onPress={onPress} style={[useCardStyle(), styles.tile]}>
      <IconDisc icon={icon} size={48} />
      <View>
        <Text variant="heading">{name}</Text>
        <Text variant="caption" tone={badge > 0 ? 'danger' : 'muted'}>
          {detail}
        </Text>
      </View>
      {badge > 0 && (
        <View aria-hidden style={[layout.centre, styles.badge, { backgroundColor: danger }]}>
          <Text variant="label" tone="card">
            {badge}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Large text makes a tile too wide to share its row.
  tile: { flexGrow: 1, flexBasis: '40%', minWidth: textWidth(132), gap: space.sm },
  badge: {
    position: 'absolute',
    top: space.lg,
    right: space.lg,
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
  },
});
