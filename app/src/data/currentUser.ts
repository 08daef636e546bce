import { onAuthStateChanged } from 'firebase/auth';
import { createContext, use, useEffect, useState } from 'react';

import { useServices } from '../config/services';
import { readDeviceAccount, writeDeviceAccount, type Account } from '../offline/deviceAccount';

export const UserIdContext = createContext<string | null>(null);
export const UserEmailContext = createContext('');

/** Returns the signed-in user's ID. Only for screens behind sign-in. */
export function useUserId(): string {
  const userId = use(UserIdContext);
  if (!userId) throw new Error('useUserId was called while no user is signed in');
  return userId;
}

export function useUserEmail(): string {
  return use(UserEmailContext);
}

/**
 * Follows the sign-in state: undefined until it is known, then an account or null.
 *
 * The Auth SDK reloads a stored user over the network before it reports them, which takes 30 to 60 s on a
 * stalled connection. Until it reports, the result is the device's last account.
 */
export function useAuthState(): Account | null | undefined {
  const { auth } = useServices();
  const [storedAccount, setStoredAccount] = useState<Account>();
  const [reportedAccount, setReportedAccount] = useState<Account | null>();

  useEffect(() => {
    void readDeviceAccount().then((account) => setStoredAccount(account ?? undefined));
    return onAuthStateChanged(auth, (user) => {
      const account = user && { userId: user.uid, email: user.email ?? '' };
      setReportedAccount(account);
      void writeDeviceAccount(account);
    });
  }, [auth]);

  return reportedAccount === undefined ? storedAccount : reportedAccount;
}
