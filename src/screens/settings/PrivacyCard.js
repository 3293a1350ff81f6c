import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';

const STATEMENT = {
  'What the app stores':
    'Your favourite, your mascot, your own entries, your alarms and these settings, and a copy of the agency’s content. It all stays on this device and out of cloud backups. Removing the app or clearing its data deletes it.',
  'What the app requests':
    'Its own files, and the agency’s content: one file, the same for every fan, checked each time you open the app. Like any website, that server sees your internet address. It is sent nothing else about you.',
  'What the app never does': 'No account, no adverts, no analytics and no cookies.',
};

export function PrivacyCard() {
  return (
    <Card>
      <Text variant="heading" level={2}>
        Privacy
      </Text>
      {Object.entries(STATEMENT).map(([heading, text]) => (
        <View key={heading}>
          <Text variant="strong" level={3}>
            {heading}
          </Text>
          <Text variant="caption" tone="muted">
            {text}
          </Text>
        </View>
      ))}
    </Card>
  );
}
