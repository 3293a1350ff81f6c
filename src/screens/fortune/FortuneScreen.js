import { Screen } from '../../components/Screen';
import { useGoBack } from '../../hooks/useGoBack';

export function FortuneScreen() {
  return <Screen title="Fortune" onBack={useGoBack()} />;
}
