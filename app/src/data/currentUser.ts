import { onAuthStateChanged } from 'firebase/auth';
import { createContext, use, useEffect, useState } from 'react';

import { useServices } from '../config/services';

export const UserIdContext = createContext<string | null>(null);

/** Returns the signed-in user's ID. Only for screens behind sign-in. */
export function useUserId(): string {
  const userId = use(UserIdContext);
  if (!userId) throw new Error('useUserId was called while no user is signed in');
  return userId;
}

/** Follows the sign-in state: undefined until the stored sign-in has been read, then a user ID or null. */
export function useAuthState(): string | null | undefined {
  const { auth } = useServices();
  const [userId, setUserId] = useState<string | null>();
  useEffect(() => onAuthStateChanged(auth, (user) => setUserId(user?.uid ?? null)), [auth]);
  return userId;
}
