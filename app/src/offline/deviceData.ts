import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';

import { deviceFiles } from '../platform/deviceFiles';
import { getStorageKey, STORAGE_KEY_PREFIX } from './deviceStorage';
import { ALL_TABLES, unsyncedMarkings } from './tables';

const runInOrder = pLimit(1);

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
  return runInOrder(async () => {
    await Promise.all(ALL_TABLES.map((table) => table.load(userId)));
    await removeOtherUsersData(userId);
  });
}
