import type { QueryKey } from '@tanstack/react-query';

const STORED_PREFIX = 'stored';

/** Builds the key of a query whose data is kept on the device for offline starts. */
export function getStoredKey(...parts: string[]): QueryKey {
  return [STORED_PREFIX, ...parts];
}

/** Builds the key of a stored query that is dropped when the user is no longer a member of the class. */
export function getClassKey(classId: string, resource: string): QueryKey {
  return getStoredKey('class', classId, resource);
}

export function isStoredKey(queryKey: QueryKey): boolean {
  return queryKey[0] === STORED_PREFIX;
}

/** Returns the class ID in a key built by `getClassKey`. */
export function getKeyClassId(queryKey: QueryKey): string | undefined {
  return isStoredKey(queryKey) && queryKey[1] === 'class' ? String(queryKey[2]) : undefined;
}
