import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { Root } from './src/screens/Root';
import { platform } from './src/services/platform';

export function App() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <Root platform={platform} />
    </SafeAreaProvider>
  );
}
