import { addEventListener, configure } from '@react-native-community/netinfo';
import { Platform } from 'react-native';

type ConnectivityListener = (isOnline: boolean) => void;

function subscribeInBrowser(listener: ConnectivityListener): () => void {
  const notifyListener = () => listener(navigator.onLine);
  const subscription = new AbortController();
  window.addEventListener('online', notifyListener, { signal: subscription.signal });
  window.addEventListener('offline', notifyListener, { signal: subscription.signal });
  notifyListener();
  return () => subscription.abort();
}

function subscribeOnPhone(listener: ConnectivityListener): () => void {
  // NetInfo's default reachability check polls a third-party host.
  configure({ reachabilityShouldRun: () => false });
  return addEventListener(({ isConnected }) => listener(isConnected !== false));
}

/** Reports whether the device has a network, at once and on each change. Returns the unsubscribe function. */
export const subscribeToConnectivity = Platform.OS === 'web' ? subscribeInBrowser : subscribeOnPhone;
