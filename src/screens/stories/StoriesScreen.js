import { Screen } from '../../components/Screen';
import { useGoBack } from '../../hooks/useGoBack';

export function StoriesScreen() {
  return <Screen title="Stories" onBack={useGoBack()} />;
}
