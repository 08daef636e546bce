import { useIsOnline } from '../data/connection';
import type { Readiness } from '../data/presence';
import { useLiveStore, type LiveConnection } from './liveStore';
import { useClockSync } from './useClockSync';
import { useHeartbeat } from './useHeartbeat';

type PartStatus = Exclude<Readiness, 'syncing'>;

/** Joins this device to a session while mounted. Server time is `Date.now() + clockOffsetMs`. */
export function useLiveConnection(sessionId: string, partStatus: PartStatus): LiveConnection {
  const { clockOffsetMs, isReconnecting } = useLiveStore();
  const isOnline = useIsOnline();
  useClockSync();
  useHeartbeat(sessionId, partStatus === 'ready' && clockOffsetMs === null ? 'syncing' : partStatus);
  return { clockOffsetMs, isReconnecting: isReconnecting || !isOnline };
}
