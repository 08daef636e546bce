import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';

import { DEVICE_FORMAT_VERSION } from './deviceStorage';

/** Outside `STORAGE_KEY_PREFIX`, because it is read before any user ID is known. */
const ACCOUNT_KEY = 'tactus-account';

const accountSchema = z.object({ userId: z.string(), email: z.string() });

export type Account = z.infer<typeof accountSchema>;

/** Returns the account whose data is on this device, or null after a sign-out. */
export async function readDeviceAccount(): Promise<Account | null> {
  const json = await AsyncStorage.getItem(ACCOUNT_KEY);
  return accountSchema.safeParse(JSON.parse(json ?? 'null')).data ?? null;
}

export function writeDeviceAccount(account: Account | null): Promise<void> {
  if (!account) return AsyncStorage.removeItem(ACCOUNT_KEY);
  return AsyncStorage.setItem(
    ACCOUNT_KEY,
    JSON.stringify({ formatVersion: DEVICE_FORMAT_VERSION, ...account }),
  );
}
