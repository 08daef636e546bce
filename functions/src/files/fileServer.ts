import * as logger from 'firebase-functions/logger';

import { Refusal } from '../common/refusal';
import { isLocalHost, readSetting, readUrlSetting } from '../common/settings';
import { createObjectStore, type ObjectMethod, type ObjectStoreSettings } from './objectStore';

export const FILE_SERVER_SECRETS = ['FILE_SERVER_ACCESS_KEY', 'FILE_SERVER_SECRET_KEY'];

/** Options of a function that transfers or deletes many files. */
export const FILE_JOB_OPTIONS = {
  secrets: FILE_SERVER_SECRETS,
  timeoutSeconds: 540,
  memory: '512MiB',
} as const;

/** Options of a function that holds whole PDFs in memory. */
export const PDF_JOB_OPTIONS = { ...FILE_JOB_OPTIONS, memory: '2GiB', concurrency: 1 } as const;

export const FILE_CONCURRENCY = 4;

export function readFileServerSettings(): ObjectStoreSettings {
  const url = readUrlSetting('FILE_SERVER_URL', ['https:', 'http:']);
  if (url.protocol !== 'https:' && !isLocalHost(url)) {
    throw new Error(`Setting FILE_SERVER_URL must use https, because host ${url.hostname} is not local.`);
  }
  return {
    url: url.href,
    bucket: readSetting('FILE_SERVER_BUCKET'),
    region: process.env.FILE_SERVER_REGION || 'us-east-1',
    accessKey: readSetting('FILE_SERVER_ACCESS_KEY'),
    secretKey: readSetting('FILE_SERVER_SECRET_KEY'),
  };
}

export function createSignedUrl(
  method: ObjectMethod,
  storageKey: string,
  byteSize?: number,
): Promise<string> {
  return createObjectStore(readFileServerSettings()).createSignedUrl(method, storageKey, byteSize);
}

async function sendRequest(method: ObjectMethod, storageKey: string, body?: Uint8Array) {
  const objectStore = createObjectStore(readFileServerSettings());
  try {
    return await objectStore.sendRequest(method, storageKey, body);
  } catch (error) {
    logger.error(`File server request ${method} ${storageKey} failed`, error);
    throw new Refusal('unavailable', "The school's file server isn't answering. Try again in a few minutes.");
  }
}

/** Returns null if no object has `storageKey`. */
export function downloadFile(storageKey: string): Promise<Uint8Array | null> {
  return sendRequest('GET', storageKey);
}

export async function uploadFile(storageKey: string, bytes: Uint8Array): Promise<void> {
  await sendRequest('PUT', storageKey, bytes);
}

export async function deleteFile(storageKey: string): Promise<void> {
  await sendRequest('DELETE', storageKey);
}
