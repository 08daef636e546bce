import {
  isSessionOpen,
  liveSessionSchema,
  MINUTE_MS,
  type ClassRecord,
  type LiveSession,
} from '@tactus/core';
import { replaceEqualDeep, useMutation, useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import { doc, type Firestore } from 'firebase/firestore';

import { useServices } from '../config/services';
import { useCallable } from './callables';
import { createClassQuery } from './classes';
import { createDocumentQuery } from './liveQueries';
import { fetchServerTime } from './serverTime';

const IDLE_CHECK_INTERVAL_MS = 15 * MINUTE_MS;

type SessionOwner = Pick<ClassRecord, 'liveSessionId'>;
type CachedSession = LiveSession | null | undefined;

interface OpenSessionQuery {
  /** Null when the class has no session, or it has ended or been idle too long. Undefined while loading. */
  data: CachedSession;
  error: Error | null;
  refetch: () => unknown;
}

const NO_SESSION: OpenSessionQuery = { data: null, error: null, refetch: () => {} };

function isOlderVersion(session: LiveSession, other: LiveSession): boolean {
  if (session.state === 'ended' || other.state === 'ended') return session.state !== 'ended';
  if (session.sequence !== other.sequence) return session.sequence < other.sequence;
  // Only a Stop can share a sequence number with an earlier command.
  return session.state === 'playing' && other.state === 'stopped';
}

/** A session arrives both from its listener and in command responses, in either order. */
function selectNewerVersion(cached: CachedSession, received: CachedSession): CachedSession {
  return cached && received && isOlderVersion(received, cached) ? cached : replaceEqualDeep(cached, received);
}

function createSessionQuery(firestore: Firestore, sessionId: string) {
  const reference = doc(firestore, 'liveSessions', sessionId);
  return {
    ...createDocumentQuery(['liveSession', sessionId], reference, liveSessionSchema),
    // React Query types both arguments as unknown.
    structuralSharing: (cached: unknown, received: unknown) =>
      selectNewerVersion(cached as CachedSession, received as CachedSession),
  };
}

/** Returns a recent reading of the server's clock, so that a wrong device clock cannot hide a session. */
function useRecentServerTime(isEnabled: boolean) {
  const { functions } = useServices();
  return useQuery({
    queryKey: ['serverTime'],
    queryFn: () => fetchServerTime(functions),
    enabled: isEnabled,
    staleTime: IDLE_CHECK_INTERVAL_MS,
    refetchInterval: IDLE_CHECK_INTERVAL_MS,
  });
}

function selectOpenSession(session: CachedSession, localMs: number, serverMs?: number): CachedSession {
  if (!session) return session;
  if (isSessionOpen(session, serverMs ?? localMs)) return session;
  return serverMs === undefined && session.state !== 'ended' ? undefined : null;
}

function useOpenSessionQueries(classRecords: readonly SessionOwner[]): OpenSessionQuery[] {
  const { firestore } = useServices();
  const sessionIds = classRecords.flatMap(({ liveSessionId }) => liveSessionId ?? []);
  const serverTime = useRecentServerTime(sessionIds.length > 0);
  const sessions = useQueries({ queries: sessionIds.map((id) => createSessionQuery(firestore, id)) });
  return sessions.map((session) => {
    const data = selectOpenSession(session.data, session.dataUpdatedAt, serverTime.data);
    const { error, refetch } = session.data && data === undefined ? serverTime : session;
    return { data, error, refetch };
  });
}

export function useOpenSession(classRecord: SessionOwner): OpenSessionQuery {
  return useOpenSessionQueries([classRecord])[0] ?? NO_SESSION;
}

export function useOpenSessions(classRecords: readonly SessionOwner[]): LiveSession[] {
  return useOpenSessionQueries(classRecords).flatMap(({ data }) => data ?? []);
}

/** Returns a function that caches a session from a callable's response, unless the cache has a newer one. */
export function useCacheSession() {
  const { firestore } = useServices();
  const queryClient = useQueryClient();
  return (session: LiveSession) =>
    void queryClient.setQueryData(createSessionQuery(firestore, session.id).queryKey, session);
}

export function useStartSession() {
  const { firestore } = useServices();
  const queryClient = useQueryClient();
  const cacheSession = useCacheSession();
  const startSession = useCallable('sessionStart');
  return useMutation({
    mutationFn: startSession,
    onSuccess({ session }) {
      cacheSession(session);
      queryClient.setQueryData(
        createClassQuery(firestore, session.classId).queryKey,
        (classRecord) => classRecord && { ...classRecord, liveSessionId: session.id },
      );
    },
  });
}
