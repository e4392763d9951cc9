import { sqliteJournal } from '@tto/client/storage/sqlite-journal';
import { randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { Platform } from 'react-native';
import type { DeviceParts } from './capabilities';
import { files } from './files';
import { openSocket } from './socket';

const TOKEN = 'sign-in-token';
const keychain = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

let database: Promise<SQLiteDatabase> | undefined;

export const device: DeviceParts = {
  name: modelName ?? Platform.OS,
  defaultServer: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
  newId: randomUUID,
  openSocket,
  files,
  journal: sqliteJournal(async (sql, values) =>
    (await (database ??= openDatabaseAsync('cache.db'))).getAllAsync(sql, values),
  ),
  tokenStore: {
    read: () => SecureStore.getItemAsync(TOKEN, keychain),
    write: (token) =>
      token
        ? SecureStore.setItemAsync(TOKEN, token, keychain)
        : SecureStore.deleteItemAsync(TOKEN, keychain),
  },
};
