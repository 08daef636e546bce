import type { LiveSession } from '@tactus/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServices } from '../config/services';
import { useMembers } from '../data/memberships';
import { countStudentDevices, useSessionPresence } from '../data/presence';
import type { LiveConnection } from './liveStore';
import { PRESENCE_TIMEOUT_MS, type Roster } from './roster';

const CLOCK_INTERVAL_MS = 1000;
const COUNT_INTERVAL_MS = 3000;

/** Returns the server time as of the last refresh, or 0 before the first one. */
function useServerTime(clockOffsetMs: number | null): number {
  const [serverMs, setServerMs] = useState(0);
  useEffect(() => {
    if (clockOffsetMs === null) return;
    const timer = setInterval(() => setServerMs(Date.now() + clockOffsetMs), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clockOffsetMs]);
  return serverMs;
}

/** `roster` is undefined until `queries` have loaded. While this is mounted, each heartbeat is a billed read. */
export function useRoster(session: LiveSession, clockOffsetMs: number | null) {
  const members = useMembers(session.classId);
  const devices = useSessionPresence(session.id);
  const serverMs = useServerTime(clockOffsetMs);
  const students = members.data?.filter(({ role }) => role === 'student');
  const roster: Roster | undefined = students &&
    devices.data && { students, devices: devices.data, serverMs };
  return { roster, queries: [members, devices] };
}

/** Polls the number of students' devices that are not lost. Returns undefined while it is unknown. */
export function useJoinedCount(
  session: LiveSession,
  { clockOffsetMs, isReconnecting }: LiveConnection,
): number | undefined {
  const { firestore } = useServices();
  const { data, isSuccess } = useQuery({
    queryKey: ['joinedCount', session.id],
    queryFn:
      clockOffsetMs === null || isReconnecting
        ? skipToken
        : () => countStudentDevices(firestore, session, Date.now() + clockOffsetMs - PRESENCE_TIMEOUT_MS),
    refetchInterval: COUNT_INTERVAL_MS,
  });
  return isSuccess && !isReconnecting ? data : undefined;
}
