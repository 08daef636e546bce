import { create } from 'zustand';

import { listJsonKeys, readJson, removeJson, writeJson } from '../platform/jsonStorage';

/** Version of everything stored on the device. A release that changes a format migrates from the earlier ones. */
export const DEVICE_FORMAT_VERSION = 1;

export const STORAGE_KEY_PREFIX = 'tactus/';

interface Envelope<Value> {
  formatVersion: number;
  value: Value;
}

export function getStorageKey(userId: string, name: string): string {
  return `${STORAGE_KEY_PREFIX}${userId}/${name}`;
}

/**
 * Creates a table of the signed-in user's values, held in a zustand store and written through to
 * AsyncStorage. Each entry has its own key.
 */
export function createDeviceTable<Value>(tableName: string) {
  const useEntries = create<Record<string, Value>>(() => ({}));
  let keyPrefix: string | null = null;

  return {
    tableName,
    useEntries,
    getEntries: useEntries.getState,

    /** Replaces the entries with those stored for `userId`. With null, the table is empty and ignores writes. */
    async load(userId: string | null): Promise<void> {
      const prefix = userId && getStorageKey(userId, `${tableName}/`);
      keyPrefix = prefix;
      useEntries.setState({}, true);
      if (!prefix) return;
      const keys = await listJsonKeys(prefix);
      const values = await Promise.all(keys.map((key) => readJson(key)));
      const entries: Record<string, Value> = {};
      for (const [index, key] of keys.entries()) {
        const envelope: Envelope<Value> | null = JSON.parse(values[index] ?? 'null');
        if (envelope?.formatVersion === DEVICE_FORMAT_VERSION)
          entries[key.slice(prefix.length)] = envelope.value;
      }
      if (keyPrefix === prefix) useEntries.setState(entries, true);
    },

    async set(id: string, value: Value): Promise<void> {
      if (!keyPrefix) return;
      useEntries.setState({ [id]: value });
      const envelope: Envelope<Value> = { formatVersion: DEVICE_FORMAT_VERSION, value };
      await writeJson(keyPrefix + id, JSON.stringify(envelope));
    },

    async remove(id: string): Promise<void> {
      if (!keyPrefix) return;
      useEntries.setState(({ [id]: _removed, ...remaining }) => remaining, true);
      await removeJson(keyPrefix + id);
    },
  };
}
