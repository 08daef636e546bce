import type { LiveSession } from '@tactus/core';
import { useEffect, useState } from 'react';

import { useMembers } from '../data/memberships';
import { useSessionPresence } from '../data/presence';
import type { Roster } from './roster';

const REFRESH_INTERVAL_MS = 1000;

/** Returns the server time as of the last refresh, or 0 before the first one. */
function useServerTime(clockOffsetMs: number | null): number {
  const [serverMs, setServerMs] = useState(0);
  useEffect(() => {
    if (clockOffsetMs === null) return;
    const timer = setInterval(() => setServerMs(Date.now() + clockOffsetMs), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clockOffsetMs]);
  return serverMs;
}

/** `roster` is undefined until `queries` have loaded. */
export function useRoster(session: LiveSession, clockOffsetMs: number | null) {
  const members = useMembers(session.classId);
  const devices = useSessionPresence(session.id);
  const serverMs = useServerTime(clockOffsetMs);
  const students = members.data?.filter(({ role }) => role === 'student');
  const roster: Roster | undefined = students &&
    devices.data && { students, devices: devices.data, serverMs };
  return { roster, queries: [members, devices] };
}
