import { onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useServices } from '../config/services';
import { useOwnPresence, type Readiness } from '../data/presence';
import { probeFirestore } from '../data/reachability';
import { reconnectFirestore } from '../data/reconnection';
import { subscribeToRequestEnds } from '../platform/requests';
import { startConnectionMonitor, type ConnectionMonitor } from './connectionMonitor';
import { subscribeToInterruptions } from './interruptions';
import { useLiveStore } from './liveStore';

const LISTEN_RPC_PATH = '/google.firestore.v1.Firestore/Listen/';

/** Reports `readiness` to the session, keeps the connection alive and writes `isReconnecting` to the store. */
export function useHeartbeat(sessionId: string, readiness: Readiness): void {
  const { firestore, firestoreProbeUrl } = useServices();
  const presence = useOwnPresence(sessionId);
  const monitorRef = useRef<ConnectionMonitor>(null);
  const writePresence = useEffectEvent(() => presence.write(readiness));

  useEffect(() => {
    const monitor = startConnectionMonitor({
      sendHeartbeat: () => writePresence(),
      probe: () => probeFirestore(firestoreProbeUrl),
      reconnect: () => void reconnectFirestore(firestore),
      onChange: (isReconnecting) => useLiveStore.setState({ isReconnecting }),
    });
    monitorRef.current = monitor;
    if (!onlineManager.isOnline()) monitor.startRecovery();
    const subscriptions = [
      presence.subscribe({ onEcho: monitor.recordEcho, onStale: monitor.expectEcho }),
      onlineManager.subscribe(monitor.startRecovery),
      subscribeToRequestEnds((url) => {
        if (url.includes(LISTEN_RPC_PATH)) void monitor.checkForReset();
      }),
      subscribeToInterruptions(({ cause }) => {
        // `useFirestoreReconnection` handles a return to the foreground.
        if (cause !== 'foreground') void reconnectFirestore(firestore);
        monitor.sendHeartbeat();
      }),
    ];
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      monitor.stop();
      presence.remove();
      useLiveStore.setState({ isReconnecting: false });
    };
  }, [firestore, firestoreProbeUrl, presence]);

  useEffect(() => monitorRef.current?.sendHeartbeat(), [presence, readiness]);
}
