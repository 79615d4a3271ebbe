import { z } from 'zod';
import type { PersistOptions, StorageValue } from 'zustand/middleware';

import type { KeyValueStorage } from '../services/deviceServices';
import { createTaskQueue } from './createTaskQueue';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.int(), state: z.unknown().optional() });

interface PersistParameters<Persisted> {
  storage: KeyValueStorage;
  key: string;
  /** Selects the persisted fields of the state and validates them on load. */
  schema: z.ZodType<Persisted>;
  /** Called when the defaults replace a value that is unreadable, corrupt or too new. */
  onReadError?(): void;
  onWriteError(): void;
}

/**
 * Returns options for zustand's persist middleware. A value that could not be read, or that a
 * newer release wrote, is never overwritten. The next change replaces a corrupt value.
 */
export function createPersistOptions<State, Persisted>({
  storage,
  key,
  schema,
  onReadError,
  onWriteError,
}: PersistParameters<Persisted>): PersistOptions<State, Persisted> {
  const enqueueTask = createTaskQueue();
  let isWritable = false;

  async function readValue(): Promise<StorageValue<Persisted> | null> {
    try {
      const json = await storage.getItem(key);
      isWritable = true;
      if (json === null) {
        return null;
      }
      const { version, state } = envelopeSchema.parse(JSON.parse(json));
      isWritable = version <= FORMAT_VERSION;
      if (version !== FORMAT_VERSION) {
        throw new RangeError(`version is ${version}; expected ${FORMAT_VERSION}`);
      }
      return { version, state: schema.parse(state) };
    } catch (error) {
      console.warn(`Could not load storage key "${key}"; using the defaults`, error);
      onReadError?.();
      return null;
    }
  }

  async function writeValue(_key: string, value: StorageValue<Persisted>): Promise<void> {
    if (isWritable) {
      await enqueueTask(() => storage.setItem(key, JSON.stringify(value))).catch(onWriteError);
    } else {
      onWriteError();
    }
  }

  return {
    name: key,
    version: FORMAT_VERSION,
    // loadStores hydrates the store before the first screen.
    skipHydration: true,
    partialize: state => schema.parse(state),
    storage: { getItem: readValue, setItem: writeValue, removeItem: () => storage.removeItem(key) },
  };
}
