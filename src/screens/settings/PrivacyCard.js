import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';

const STATEMENT = {
  'What the app stores':
    'Your favourite, your mascot, your entries and alarms, your fortunes, scores and stars, what you have read, these settings, and a copy of the agency’s content. It all stays on this device and out of cloud backups. Removing the app or clearing its data deletes it.',
  'What the app requests':
    'Its own files, and the agency’s content: one file, the same for every fan, checked each time you open the app, and a story’s pictures when you first read it. Like any website, that server sees your internet address and which files it asks for. It is sent nothing else about you. Preview and Buy open the shop’s own site.',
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
