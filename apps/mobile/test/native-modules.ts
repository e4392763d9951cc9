/** Stand-ins for what only a phone has. SQLite is real, and so is all that lies above it. */
import Database from 'better-sqlite3';

const mockSqlite = new Database(':memory:');
const mockKeychain = new Map();

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => ({
    async getAllAsync(sql, values) {
      const statement = mockSqlite.prepare(sql);
      return statement.reader ? statement.all(values) : (statement.run(values), []);
    },
  }),
}));

jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(async (key) => mockKeychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key, value) => void mockKeychain.set(key, value)),
  deleteItemAsync: jest.fn(async (key) => void mockKeychain.delete(key)),
}));

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-sms', () => ({
  isAvailableAsync: jest.fn(async () => true),
  sendSMSAsync: jest.fn(async () => ({ result: 'unknown' })),
}));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', regionCode: 'GB' }],
  getCalendars: () => [{ uses24hourClock: true, firstWeekday: 2 }],
}));

// Nothing is laid out here, so a list is told how large it is.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 60 }),
}));

// Node's network in place of the phone's, which the preset leaves dead.
const nodeFetch = require('node:vm').runInThisContext('fetch');
const network = {
  fetch: (url, { headers, method, body }) =>
    nodeFetch(url, { headers: [...new Headers(headers)], method, body }),
  WebSocket: require('ws'),
};
for (const [name, value] of Object.entries(network)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}
