/* global jest, beforeEach */
// Stands in for a phone's native modules. What they store lives in `phone`, so it outlasts a
// restart of the app (jest.resetModules) and a test can look at it.
globalThis.phone = { keychain: new Map(), records: new Map(), files: new Map() };
beforeEach(() => Object.values(globalThis.phone).forEach(store => store.clear()));

// What Node has and a phone's Hermes lacks.
delete globalThis.crypto;
delete Array.prototype.toSorted;
delete Object.groupBy;
for (const name of ['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'])
  Reflect.deleteProperty(Intl, name);

// jest-expo leaves Node's FormData in place, which treats a part differently from a phone's.
const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');
globalThis.FormData = installFormDataPatch(
  require('react-native/Libraries/Network/FormData').default,
);

jest.mock('expo-crypto', () => require('./node-crypto.cjs'));
jest.mock('expo-file-system', () => require('./memory-files.cjs'));

jest.mock('expo-secure-store', () => {
  const { keychain } = globalThis.phone;
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock, this device only',
    getItemAsync: jest.fn(async name => keychain.get(name) ?? null),
    setItemAsync: jest.fn(async (name, value) => void keychain.set(name, value)),
    deleteItemAsync: async name => void keychain.delete(name),
  };
});

jest.mock('@react-native-async-storage/async-storage', () => {
  const { records } = globalThis.phone;
  return {
    getItem: async name => records.get(name) ?? null,
    setItem: async (name, value) => void records.set(name, value),
    removeItem: async name => void records.delete(name),
    getAllKeys: async () => [...records.keys()],
  };
});

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(async () => 'id'),
  setBadgeCountAsync: jest.fn(async () => true),
  dismissAllNotificationsAsync: jest.fn(async () => undefined),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('expo-constants', () => ({
  expoConfig: { version: '1', extra: { apiUrl: 'https://notary.test' } },
}));
