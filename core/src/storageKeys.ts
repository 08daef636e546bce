/** Prefix of the keys that hold an upload until `finalizeUpload` has checked it. */
export const STAGING_KEY_PREFIX = 'staging/';

export function isStagingKey(storageKey: string): boolean {
  return storageKey.startsWith(STAGING_KEY_PREFIX);
}
