import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../deviceServices';

/** Names the database file, so changing it would orphan every user's history and settings. */
const DATABASE_NAME = 'nanten';
/** Each key is one SQL parameter, and SQLite allows 999 per statement before Android 12. */
const MAX_BATCH_SIZE = 900;

function splitIntoBatches(keys: string[]): string[][] {
  return Array.from({ length: Math.ceil(keys.length / MAX_BATCH_SIZE) }, (_, batchIndex) =>
    keys.slice(batchIndex * MAX_BATCH_SIZE, (batchIndex + 1) * MAX_BATCH_SIZE),
  );
}

export function createKeyValueStorage(): KeyValueStorage {
  const database = createAsyncStorage(DATABASE_NAME);
  return {
    getItem: key => database.getItem(key),
    setItem: (key, value) => database.setItem(key, value),
    removeItem: key => database.removeItem(key),
    getAllKeys: () => database.getAllKeys(),
    async getMany(keys) {
      const results = await Promise.all(
        splitIntoBatches(keys).map(batch => database.getMany(batch)),
      );
      return Object.assign({}, ...results);
    },
    async removeMany(keys) {
      // Sequential, so that no batch is still running when the caller handles a rejection.
      for (const batch of splitIntoBatches(keys)) {
        await database.removeMany(batch);
      }
    },
  };
}
