import type { DeviceFiles, MediaStore } from '@tactus/app/src/config/mediaStore';
import { isStagingKey, UserFacingError, type CallableRequest, type CallableResponses } from '@tactus/core';

import { runTransfer } from './transfer';

const HTTP_NOT_FOUND = 404;

interface HttpMediaStoreOptions {
  signUrl(request: CallableRequest<'signUrl'>): Promise<CallableResponses['signUrl']>;
  files: DeviceFiles;
}

function assertSuccess(status: number, action: string): void {
  if (status < 200 || status >= 300) {
    throw new UserFacingError(`The file server refused the ${action} (error ${status}). Try again.`);
  }
}

/** Creates the `MediaStore` that transfers files over HTTP, with URLs that the server signs. */
export function createHttpMediaStore({ signUrl, files }: HttpMediaStoreOptions): MediaStore {
  const pendingLookups = new Map<string, Promise<string | null>>();
  const getPath = (key: string) => `media/${key}`;

  async function getUrl(key: string): Promise<string> {
    return (await signUrl({ storageKey: key, method: 'GET' })).url;
  }

  async function findOrDownload(key: string): Promise<string | null> {
    const storedUri = await files.getUri(getPath(key));
    if (storedUri) return storedUri;
    const url = await getUrl(key);
    const status = await runTransfer('download', (options) => files.download(url, getPath(key), options));
    if (status !== HTTP_NOT_FOUND) assertSuccess(status, 'download');
    return files.getUri(getPath(key));
  }

  return {
    getUrl,

    async put(key, file, callerOptions) {
      const { url } = await signUrl({ storageKey: key, method: 'PUT' });
      assertSuccess(
        await runTransfer('upload', (options) => files.upload(url, file.uri, options), callerOptions),
        'upload',
      );
    },

    async delete(key) {
      await files.remove(getPath(key));
      if (!isStagingKey(key)) return;
      const { url } = await signUrl({ storageKey: key, method: 'DELETE' });
      const status = await runTransfer(
        'removal',
        async ({ signal }) => (await fetch(url, { method: 'DELETE', signal })).status,
      );
      assertSuccess(status, 'removal');
    },

    getLocal(key) {
      const lookup = pendingLookups.get(key) ?? findOrDownload(key).finally(() => pendingLookups.delete(key));
      pendingLookups.set(key, lookup);
      return lookup;
    },
  };
}
