import { Screen } from '../../components/Screen';
import { useGoBack } from '../../hooks/useGoBack';

export function PuzzleScreen() {
  return <Screen title="Puzzle" onBack={useGoBack()} />;
}
