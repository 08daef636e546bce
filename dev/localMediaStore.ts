import type { MediaStore } from '@tactus/app/src/config/mediaStore';
import { File, Paths } from 'expo-file-system';

/** Creates a `MediaStore` with no server: its files stay in the device's document directory. */
export function createLocalMediaStore(): MediaStore {
  const getFile = (key: string) => new File(Paths.document, 'local-media', key);
  return {
    async put(key, { uri }, { onProgress, signal } = {}) {
      if (signal?.aborted) throw new Error(`The upload of key ${key} was cancelled`);
      getFile(key).parentDirectory.create({ intermediates: true, idempotent: true });
      await new File(uri).copy(getFile(key), { overwrite: true });
      onProgress?.(1);
    },
    getUrl: async (key) => getFile(key).uri,
    async delete(key) {
      if (getFile(key).exists) getFile(key).delete();
    },
    getLocal: async (key) => (getFile(key).exists ? getFile(key).uri : null),
  };
}
