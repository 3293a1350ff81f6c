import { Screen } from '../../components/Screen';
import { useGoBack } from '../../hooks/useGoBack';

export function CameraScreen() {
  return <Screen title="Camera" onBack={useGoBack()} />;
}
