import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { Card } from './Card';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { layout, space } from './tokens';

/**
 * Says why there is nothing to show, and what to do next.
 *
 * @param {{
 *   icon: import('./Icon').Glyph,
 *   title: string,
 *   message: string,
 *   action?: {label: string, onPress: () => void},
 * }} props
 */
export function EmptyState({ icon, title, message, action }) {
  return (
    <Card style={[layout.centre, styles.card]}>
      <IconDisc icon={icon} size={64} />
      <Text variant="heading" role="status" centred>
        {title}
      </Text>
      <Text tone="muted" centred>
        {message}
      </Text>
      {action && <Button look="soft" {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: space.xl } });
