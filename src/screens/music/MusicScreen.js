import { Screen } from '../../components/Screen';
import { useGoBack } from '../../hooks/useGoBack';

export function MusicScreen() {
  return <Screen title="Music" onBack={useGoBack()} />;
}
