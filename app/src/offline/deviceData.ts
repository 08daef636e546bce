import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';

import { deviceFiles } from '../platform/deviceFiles';
import { readJson, removeJson, writeJson } from '../platform/jsonStorage';
import { getStorageKey, STORAGE_KEY_PREFIX } from './deviceStorage';
import { waitForRenders } from './pageImages';
import { ALL_TABLES, unsyncedMarkings } from './tables';

const runInOrder = pLimit(1);

/** The argument of the latest `switchDeviceUser` call. */
let deviceUserId: string | null | undefined;

export function getDeviceUserId(): string | null | undefined {
  return deviceUserId;
}

/** Returns an AsyncStorage that drops writes once `userId` has signed out, such as a throttled last write. */
export function createUserStorage(userId: string) {
  return {
    getItem: (key: string) => readJson(key),
    removeItem: (key: string) => removeJson(key),
    async setItem(key: string, value: string): Promise<void> {
      if (deviceUserId === userId) await writeJson(key, value);
    },
  };
}

/** Unsynced markings stay under their author's ID, unread by anyone else, so that a revoked sign-in loses none. */
async function removeOtherUsersData(userId: string | null): Promise<void> {
  const foreignKeys = (await AsyncStorage.getAllKeys()).filter(
    (key) =>
      key.startsWith(STORAGE_KEY_PREFIX) &&
      !(userId && key.startsWith(getStorageKey(userId, ''))) &&
      !key.includes(`/${unsyncedMarkings.tableName}/`),
  );
  if (foreignKeys.length === 0) return;
  await deviceFiles.removeAll();
  await AsyncStorage.multiRemove(foreignKeys);
}

/** Loads the data of `userId`, or of nobody, and removes what any other user left on the device. */
export function switchDeviceUser(userId: string | null): Promise<void> {
  const isOrWasSignedOut = userId === null || deviceUserId === null;
  deviceUserId = userId;
  return runInOrder(async () => {
    await Promise.all(ALL_TABLES.map((table) => table.load(userId)));
    await waitForRenders();
    await removeOtherUsersData(userId);
    // A download that finishes after a sign-out leaves a file that no stored key accounts for.
    if (isOrWasSignedOut) await deviceFiles.removeAll();
  });
}
