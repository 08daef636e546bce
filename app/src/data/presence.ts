import { presenceSchema, type LiveSession, type Presence } from '@tactus/core';
import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import {
  collection,
  deleteDoc,
  doc,
  getCountFromServer,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
  type Firestore,
} from 'firebase/firestore';
import { useMemo } from 'react';

import { useServices } from '../config/services';
import { runOnline } from './connection';
import { useUserId } from './currentUser';
import { hasErrorCode } from './errors';
import { createCollectionQuery } from './liveQueries';
import { getStoredKey } from './queryKeys';

export type Readiness = Presence['readiness'];

interface EchoObserver {
  /** The listen stream has delivered every heartbeat written so far. */
  onEcho(): void;
  /** The SDK has no current listen stream. */
  onStale(): void;
}

/** This device's presence document in one session. */
interface OwnPresence {
  write(readiness: Readiness): void;
  remove(): void;
  /** Returns the unsubscribe function. */
  subscribe(observer: EchoObserver): () => void;
}

function getPresenceCollection(firestore: Firestore, sessionId: string) {
  return collection(firestore, 'liveSessions', sessionId, 'presence');
}

/** Access ends with the session or the membership, and the listeners of those records report it. */
function ignorePermissionDenied(error: unknown): void {
  if (!hasErrorCode(error, 'permission-denied')) throw error;
}

/** The ID is stored on the device, so that a reload does not count as a second device. */
function useDeviceId(): string {
  return useQuery({
    queryKey: getStoredKey('deviceId'),
    queryFn: () => randomUUID(),
    initialData: randomUUID,
    staleTime: 'static',
    gcTime: Infinity,
  }).data;
}

export function useOwnPresence(sessionId: string): OwnPresence {
  const { firestore } = useServices();
  const userId = useUserId();
  const deviceId = useDeviceId();
  return useMemo(() => {
    const reference = doc(getPresenceCollection(firestore, sessionId), deviceId);
    return {
      write(readiness) {
        setDoc(reference, { userId, readiness, heartbeatAt: serverTimestamp() }).catch(
          ignorePermissionDenied,
        );
      },
      remove() {
        deleteDoc(reference).catch(ignorePermissionDenied);
      },
      subscribe: ({ onEcho, onStale }) =>
        onSnapshot(
          reference,
          { includeMetadataChanges: true },
          ({ metadata }) => {
            if (metadata.fromCache) onStale();
            else if (!metadata.hasPendingWrites) onEcho();
          },
          onStale,
        ),
    };
  }, [deviceId, firestore, sessionId, userId]);
}

/** Follows the presence of every device in a session. Only the instructor may read it. */
export function useSessionPresence(sessionId: string) {
  const devices = getPresenceCollection(useServices().firestore, sessionId);
  // Not cached, because old heartbeats would show every device as lost.
  return useQuery({ ...createCollectionQuery(['presence', sessionId], devices, presenceSchema), gcTime: 0 });
}

/** Counts the students' devices with a heartbeat since `sinceServerMs`. The count is billed as one read. */
export async function countStudentDevices(
  firestore: Firestore,
  session: LiveSession,
  sinceServerMs: number,
): Promise<number> {
  const devices = query(
    getPresenceCollection(firestore, session.id),
    where('heartbeatAt', '>=', new Date(sinceServerMs)),
    where('userId', '!=', session.startedBy),
    orderBy('heartbeatAt'),
    orderBy('userId'),
  );
  return (await runOnline(() => getCountFromServer(devices))).data().count;
}
