// Only NetInfo's native half. Its JavaScript is real, so a test would see it poll a host.
import { DeviceEventEmitter, Platform } from 'react-native';

const state = (globalThis.fakeConnection ??= { isConnected: true });

/** Android says whether the internet can be reached. iOS leaves that to the polling. */
const current = () => ({
  type: state.isConnected ? 'wifi' : 'none',
  isConnected: state.isConnected,
  details: {},
  ...(Platform.OS === 'android' && { isInternetReachable: state.isConnected }),
});

export default {
  configure(settings) {
    // iOS tests for the key and not its value, so even `false` would read the Wi-Fi's name.
    if ('shouldFetchWiFiSSID' in settings) throw new Error('This reads the name of the Wi-Fi');
  },
  getCurrentState: async () => current(),
  addListener() {},
  removeListeners() {},
};

export const control = {
  set(isConnected) {
    state.isConnected = isConnected;
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', current());
  },
};
