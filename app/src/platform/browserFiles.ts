import { sum } from '@tactus/core';

import type { DeviceFiles, TransferOptions } from '../config/mediaStore';
import { streamWithProgress } from './streamWithProgress';

const CACHE_NAME = 'tactus-files';

/** Object URLs by cache key. Their blobs are backed by the cache on disk. */
const objectUrls = new Map<string, string>();

const openCache = () => caches.open(CACHE_NAME);
const getCacheKey = (path: string) => `${location.origin}/device-files/${path}`;

async function listCacheKeys(cache: Cache, path: string): Promise<string[]> {
  const requests = await cache.keys();
  return requests.map(({ url }) => url).filter((url) => `${url}/`.startsWith(`${getCacheKey(path)}/`));
}

function revokeObjectUrl(cacheKey: string): void {
  URL.revokeObjectURL(objectUrls.get(cacheKey) ?? '');
  objectUrls.delete(cacheKey);
}

/** Uses XMLHttpRequest because `fetch` does not report upload progress. */
function putBlob(url: string, blob: Blob, { onProgress, signal }: TransferOptions): Promise<number> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    request.setRequestHeader('Content-Type', 'application/pdf');
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
    request.onload = () => resolve(request.status);
    request.onerror = () => reject(new Error('The PUT request failed with a network error'));
    request.onabort = () => reject(new Error('The PUT request was aborted'));
    signal?.addEventListener('abort', () => request.abort());
    request.send(blob);
  });
}

export const browserFiles: DeviceFiles = {
  async getUri(path) {
    const cacheKey = getCacheKey(path);
    if (!objectUrls.has(cacheKey)) {
      const response = await caches.match(cacheKey, { cacheName: CACHE_NAME });
      const blob = await response?.blob();
      // A concurrent call may have stored a URL, which would never be revoked if it were replaced.
      if (blob && !objectUrls.has(cacheKey)) objectUrls.set(cacheKey, URL.createObjectURL(blob));
    }
    return objectUrls.get(cacheKey) ?? null;
  },

  async writeFromUrl(path, url) {
    const cache = await openCache();
    await cache.put(getCacheKey(path), await fetch(url));
  },

  async getByteSize(path) {
    const cache = await openCache();
    const cacheKeys = await listCacheKeys(cache, path);
    const blobs = await Promise.all(cacheKeys.map(async (cacheKey) => (await cache.match(cacheKey))?.blob()));
    return sum(blobs.map((blob) => blob?.size ?? 0));
  },

  async remove(path) {
    const cache = await openCache();
    const cacheKeys = await listCacheKeys(cache, path);
    cacheKeys.forEach(revokeObjectUrl);
    await Promise.all(cacheKeys.map((cacheKey) => cache.delete(cacheKey)));
  },

  async removeAll() {
    [...objectUrls.keys()].forEach(revokeObjectUrl);
    await caches.delete(CACHE_NAME);
  },

  async download(url, path, { onProgress, signal }) {
    // `no-store` keeps the file out of the HTTP cache, which sign-out cannot clear.
    const response = await fetch(url, { signal, cache: 'no-store' });
    const cache = await openCache();
    if (response.ok)
      await cache.put(getCacheKey(path), new Response(streamWithProgress(response, onProgress)));
    return response.status;
  },

  async upload(url, fileUri, options) {
    const file = await fetch(fileUri, { signal: options.signal });
    return putBlob(url, await file.blob(), options);
  },
};
