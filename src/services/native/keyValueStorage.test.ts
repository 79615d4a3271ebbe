import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createKeyValueStorage } from './keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));

const KEYS = Array.from({ length: 5000 }, (_, index) => `key-${index}`);

function assertParameterLimit(keys) {
  if (keys.length > 999) {
    throw new Error('too many SQL variables');
  }
}

function mockDatabase() {
  const rows = new Map(KEYS.map(key => [key, `value of ${key}`]));
  createAsyncStorage.mockReturnValue({
    async getMany(keys) {
      assertParameterLimit(keys);
      return Object.fromEntries(keys.map(key => [key, rows.get(key)]));
    },
    async removeMany(keys) {
      assertParameterLimit(keys);
      keys.forEach(key => rows.delete(key));
    },
  });
  return rows;
}

it("reads 5,000 keys within SQLite's parameter limit", async () => {
  const rows = mockDatabase();

  expect(await createKeyValueStorage().getMany(KEYS)).toEqual(Object.fromEntries(rows));
});

it("removes 5,000 keys within SQLite's parameter limit", async () => {
  const rows = mockDatabase();

  await createKeyValueStorage().removeMany(KEYS);

  expect(rows.size).toBe(0);
});

it('starts no further batch after a removal fails', async () => {
  const removeMany = jest.fn().mockRejectedValue(new Error('disk I/O error'));
  createAsyncStorage.mockReturnValue({ removeMany });

  await expect(createKeyValueStorage().removeMany(KEYS)).rejects.toThrow('disk I/O error');

  expect(removeMany).toHaveBeenCalledTimes(1);
});
