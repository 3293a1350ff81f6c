import { Screen } from '../../components/Screen';
import { useGoBack } from '../../hooks/useGoBack';

export function SongScreen() {
  return <Screen title="Song" onBack={useGoBack()} />;
}
