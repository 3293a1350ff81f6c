import { Screen } from '../../components/Screen';
import { useGoBack } from '../../hooks/useGoBack';

export function StoryScreen() {
  return <Screen title="Story" onBack={useGoBack()} />;
}
