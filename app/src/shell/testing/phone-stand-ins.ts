// Stand-ins for the native halves of the packages that the app needs to start. The JavaScript above them is real.

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// op-sqlite's calls, answered by real SQLite in memory.
jest.mock('@op-engineering/op-sqlite', () => {
  const files = require('../../data/testing/memory-databases').createMemoryDatabases();
  const open = ({ name }) => {
    const driver = files.open(name);
    return {
      execute: async (sql, values) => ({ rows: await (await driver).execute(sql, values) }),
      closeAsync: async () => (await driver).close(),
      delete: () => void files.remove(name),
    };
  };
  return { open, files };
});

jest.mock('expo-secure-store', () => {
  const items = new Map();
  const checked = (key) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`The keychain refuses the key ${key}`);
    return key;
  };
  return {
    getItem: (key) => items.get(checked(key)) ?? null,
    setItem: (key, value) => void items.set(checked(key), value),
    deleteItemAsync: async (key) => void items.delete(checked(key)),
  };
});

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => require('node:crypto').randomUUID(),
}));

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));

// The device is the app's own, but for a server: accounts are the local fake's, and a pull finds nothing.
jest.mock('../device', () => {
  const { authProvider, serverUrl, fetch } = require('../../data/testing/test-device').createTestDevice();
  return {
    device: {
      ...jest.requireActual('../device').device,
      authProvider,
      serverUrl,
      fetch: jest.fn(fetch),
      manualSync: true,
    },
  };
});

// What Hermes lacks must fail here too.
for (const name of ['toSorted', 'toReversed', 'toSpliced']) Reflect.deleteProperty(Array.prototype, name);
Reflect.deleteProperty(Intl, 'PluralRules');

// On Android it asks for its native module as it loads.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
