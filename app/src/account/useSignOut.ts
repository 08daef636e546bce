import { clearInitialURL } from 'expo-linking';

import { useServices } from '../config/services';
import { signOutUser } from '../data/auth';
import { resetLocation } from '../platform/location';

/** Returns a function that signs out and forgets the current link, which the next user must not open. */
export function useSignOut(): () => Promise<void> {
  const services = useServices();
  return async () => {
    await signOutUser(services);
    clearInitialURL();
    resetLocation();
  };
}
