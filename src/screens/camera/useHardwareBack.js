import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** @param {(() => void) | null} onBack Takes Android's Back from the navigator. */
export function useHardwareBack(onBack) {
  const handle = useEffectEvent(() => {
    onBack?.();
    return onBack !== null;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handle());
    return () => subscription.remove();
  }, []);
}
