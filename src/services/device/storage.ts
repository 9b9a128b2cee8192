import { Directory, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { createMMKV } from 'react-native-mmkv';

import { excludeFromBackup } from '../../../modules/backup-exclusion';
import type { KeyValueStorage, SqlService } from '../storage';

function toFileSystemPath(directory: Directory): string {
  return decodeURIComponent(new URL(directory.uri).pathname);
}

/** Creates the directory that holds the database, the settings and the covers, outside backups. */
export function createDataDirectory(directoryName: string): Directory {
  const directory = new Directory(Paths.document, directoryName);
  directory.create({ idempotent: true });
  excludeFromBackup(directory.uri);
  return directory;
}

export function createDeviceSql(dataDirectory: Directory): SqlService {
  return {
    async openConnection() {
      const database = await openDatabaseAsync('deckle.db', {}, toFileSystemPath(dataDirectory));
      return {
        executeSql: (statement, parameters) => database.getAllAsync(statement, [...parameters]),
      };
    },
  };
}

export function createDeviceKeyValueStorage(dataDirectory: Directory): KeyValueStorage {
  const storage = createMMKV({ id: 'deckle', path: toFileSystemPath(dataDirectory) });
  return {
    getItem: (key) => storage.getString(key) ?? null,
    setItem: (key, value) => storage.set(key, value),
    removeItem: (key) => storage.remove(key),
  };
}
