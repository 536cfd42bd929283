import type { KeyValue } from '../platform/types';
import { ignore } from '../timing';

const FORMAT = 1;

export interface StoredRecord<T> {
  read(): Promise<T | null>;
  /** Null removes it. Writes land in the order they were asked for. */
  write(value: T | null): Promise<void>;
}

/** One JSON value under a key, marked with its format so that a later release can convert it. */
export const storedRecord = <T>(storage: KeyValue, key: string): StoredRecord<T> => {
  let writing: Promise<void> = Promise.resolve();
  return {
    read: async () => {
      await writing;
      const text = await storage.getItem(key);
      if (text === null) return null;
      const stored = JSON.parse(text) as { format: number; value: T };
      return stored.format === FORMAT ? stored.value : null;
    },
    write: value => {
      const written = writing.then(() =>
        value === null
          ? storage.removeItem(key)
          : storage.setItem(key, JSON.stringify({ format: FORMAT, value })),
      );
      writing = written.catch(ignore);
      return written;
    },
  };
};
