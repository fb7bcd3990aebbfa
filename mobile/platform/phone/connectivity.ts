import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../../src/services/index.ts';

export function createConnectivity(): Connectivity {
  // NetInfo would poll a Google address. The sync itself shows whether the backend answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
