import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';
import pRetry from 'p-retry';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

const PREFIX = 'fairbell.';
/** Records under this name can be fetched again, so they give way when storage is full. */
export const CACHE = 'cache.';

/** A busy database is no reason to take a record for unreadable. */
const READ_RETRIES = { retries: 3, minTimeout: 50 };

export type Observable<Value> = Pick<StoreApi<Value>, 'getState' | 'getInitialState' | 'subscribe'>;

export interface RecordSpec<Value> {
  name: string;
  schema: z.ZodType<Value>;
  /** The value when nothing readable is stored. */
  fallback: Value;
  /** The first turns version 1 into version 2, and so on. A released one never changes. */
  migrations?: readonly ((data: unknown) => unknown)[];
}

export interface StoredRecord<Value> extends Observable<Value> {
  /** Takes effect at once, and resolves when the write has been tried. */
  set(value: Value): Promise<void>;
}

export interface Storage {
  open<Value>(spec: RecordSpec<Value>): Promise<StoredRecord<Value>>;
  /** True while something that the user made is held only in memory. */
  failing: Observable<boolean>;
  retryWrites(): Promise<void>;
  remove(matches: (name: string) => boolean): Promise<void>;
}

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown() });

function decode<Value>(text: string, { schema, migrations = [] }: RecordSpec<Value>): Value {
  const { version, data } = envelopeSchema.parse(JSON.parse(text));
  if (version > migrations.length + 1) throw new Error('Written by a newer release');
  return schema.parse(migrations.slice(version - 1).reduce((value, step) => step(value), data));
}

/** The one way to AsyncStorage: versioned, checked on reading, and never destructive. */
export function createStorage(): Storage {
  const failing = createStore(() => false);
  const unwritten = new Set<() => Promise<void>>();
  const inOrder = pLimit(1);

  async function remove(matches: (name: string) => boolean): Promise<void> {
    const keys = await AsyncStorage.getAllKeys();
    const doomed = keys.filter(
      (key) => key.startsWith(PREFIX) && matches(key.slice(PREFIX.length)),
    );
    if (doomed.length) await AsyncStorage.multiRemove(doomed);
  }

  async function open<Value>(spec: RecordSpec<Value>): Promise<StoredRecord<Value>> {
    const key = PREFIX + spec.name;
    const isCache = spec.name.startsWith(CACHE);
    let unreadable = false;
    const initial = await pRetry(() => AsyncStorage.getItem(key), READ_RETRIES)
      .then((text) => (text === null ? spec.fallback : decode(text, spec)))
      .catch(() => {
        unreadable = true;
        return spec.fallback;
      });
    const store = createStore<Value>(() => initial);

    async function write(): Promise<void> {
      if (unreadable) {
        const text = await AsyncStorage.getItem(key);
        if (text !== null) await AsyncStorage.setItem(`${key}.unreadable.${Date.now()}`, text);
        unreadable = false;
      }
      const version = (spec.migrations?.length ?? 0) + 1;
      await AsyncStorage.setItem(key, JSON.stringify({ version, data: store.getState() }));
    }

    async function makeRoomAndWrite(): Promise<void> {
      if (isCache) return;
      await remove((name) => name.startsWith(CACHE));
      await write();
    }

    const save = (): Promise<void> =>
      inOrder(async () => {
        await write()
          .catch(makeRoomAndWrite)
          .then(
            () => unwritten.delete(save),
            () => unwritten.add(save),
          );
        failing.setState(unwritten.size > 0);
      });

    return {
      ...store,
      set(value) {
        store.setState(value, true);
        return save();
      },
    };
  }

  return {
    open,
    failing,
    retryWrites: async () => void (await Promise.all([...unwritten].map((save) => save()))),
    remove: (matches) => inOrder(() => remove(matches)),
  };
}

export function update<Value extends object>(
  record: StoredRecord<Value>,
  changes: Partial<Value>,
): Promise<void> {
  return record.set({ ...record.getState(), ...changes });
}
