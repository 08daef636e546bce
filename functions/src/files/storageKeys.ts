import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { STAGING_KEY_PREFIX } from '@tactus/core';

export function getStagingKey(uploadId: string): string {
  return `${STAGING_KEY_PREFIX}${uploadId}.pdf`;
}

export function createStorageKey(classId: string): string {
  return `classes/${classId}/${randomUUID()}.pdf`;
}

/** Returns the UUID in a key's file name. For a staging key it is the upload's ID. */
export function getFileId(storageKey: string): string {
  return path.posix.basename(storageKey, '.pdf');
}

export function findClassId(storageKey: string): string | undefined {
  return /^classes\/([^/]+)\/[^/]+$/.exec(storageKey)?.[1];
}
