import { Screen } from '../../components/Screen';
import { useGoBack } from '../../hooks/useGoBack';

export function EditMenuScreen() {
  return <Screen title="EditMenu" onBack={useGoBack()} />;
}
