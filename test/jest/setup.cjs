jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    ...jest.requireActual('expo-secure-store'),
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, value),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

// This library takes a global Buffer for Node, and then expects more than Expo's TextDecoder has.
jest.mock('@exodus/bytes/encoding-browser.js', () => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  const library = jest.requireActual('@exodus/bytes/encoding-browser.js');
  globalThis.Buffer = nodeBuffer;
  return library;
});

// FlashList renders no row until it has measured a viewport.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

require('@testing-library/react-native').configure({ asyncUtilTimeout: 30_000 });

require('react-native').NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({
  type: 'cellular',
  isConnected: true,
});
