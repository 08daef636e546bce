import { onlineManager } from '@tanstack/react-query';
import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import { useEffect } from 'react';

import { useServices } from '../config/services';
import { subscribeToForeground } from '../platform/foreground';

/** Replaces Firestore's streams. Listeners resume and pending writes are sent again. */
export async function reconnectFirestore(firestore: Firestore): Promise<void> {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}

/**
 * Reconnects Firestore when the network returns and when the app returns to the foreground. The SDK would
 * wait for its retry backoff in the first case, and may keep a dead socket in the second.
 */
export function useFirestoreReconnection(): void {
  const { firestore } = useServices();
  useEffect(() => subscribeToForeground(() => void reconnectFirestore(firestore)), [firestore]);
  useEffect(
    () =>
      onlineManager.subscribe((isOnline) => {
        if (isOnline) void reconnectFirestore(firestore);
      }),
    [firestore],
  );
}
