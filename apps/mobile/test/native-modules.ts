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
  fetch: (url, { headers, method, body } = {}) =>
    nodeFetch(url, { headers: [...new Headers(headers)], method, body }),
  WebSocket: require('ws'),
};
for (const [name, value] of Object.entries(network)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

// The phone's files, in a real folder.
jest.mock('expo-file-system', () => {
  const fs = require('node:fs');
  const { basename, join } = require('node:path');
  const root = fs.mkdtempSync(join(process.env.TEST_FOLDER, 'phone-'));
  class Entry {
    constructor(...parts) {
      this.path = join(...parts.map((part) => part.path ?? part.replace('file://', '')));
      Object.assign(this, { uri: `file://${this.path}`, name: basename(this.path), type: '' });
    }
    get exists() {
      return fs.existsSync(this.path);
    }
    get size() {
      return fs.statSync(this.path).size;
    }
    create = () => fs.mkdirSync(this.path, { recursive: true });
    list = () => fs.readdirSync(this.path).map((name) => new Entry(this, name));
    write = (bytes) => fs.writeFileSync(this.path, bytes);
    bytes = async () => new Uint8Array(fs.readFileSync(this.path));
    base64 = async () => fs.readFileSync(this.path, 'base64');
    move = async (to) => fs.renameSync(this.path, to.path);
    delete = () => fs.rmSync(this.path, { recursive: true });
  }
  return {
    File: Entry,
    Directory: Entry,
    Paths: { document: join(root, 'document'), cache: join(root, 'cache') },
  };
});

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

// The viewer is a web page on a phone, and is tested in a browser.
jest.mock('@/features/documents/pages', () => ({ __esModule: true, default: jest.fn(() => null) }));

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { scheme: 'tto', extra: { eas: { projectId: 'project' } } };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(async () => ({ data: 'ExponentPushToken[phone]' })),
  dismissAllNotificationsAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));
