import { startServerClock, type ClockDevice } from '@tactus/core';
import { useEffect } from 'react';

import { useServices } from '../config/services';
import { ConnectionError } from '../data/errors';
import { fetchServerTime } from '../data/serverTime';
import { subscribeToInterruptions } from './interruptions';
import { useLiveStore } from './liveStore';

const PUBLISH_INTERVAL_MS = 100;
const MIN_OFFSET_CHANGE_MS = 1;

function createClockDevice(ping: ClockDevice['ping']): ClockDevice {
  return {
    ping,
    now: () => Date.now(),
    random: Math.random,
    after(delayMs, run) {
      const timer = setTimeout(run, delayMs);
      return () => clearTimeout(timer);
    },
  };
}

function publishOffset(offsetMs: number | null): void {
  if (offsetMs === null) return;
  const { clockOffsetMs } = useLiveStore.getState();
  if (clockOffsetMs === null || Math.abs(offsetMs - clockOffsetMs) >= MIN_OFFSET_CHANGE_MS) {
    useLiveStore.setState({ clockOffsetMs: offsetMs });
  }
}

/** Runs the server clock while mounted and writes `clockOffsetMs` to the store. */
export function useClockSync(): void {
  const { functions } = useServices();
  useEffect(() => {
    async function sendPing(): Promise<number> {
      // A callable cannot be aborted, so pings sent during an outage would occupy the HTTP connection pool.
      if (useLiveStore.getState().isReconnecting) throw new ConnectionError();
      return fetchServerTime(functions);
    }

    const clock = startServerClock(createClockDevice(sendPing));
    const timer = setInterval(() => publishOffset(clock.getOffsetMs()), PUBLISH_INTERVAL_MS);
    const unsubscribe = subscribeToInterruptions(({ clockStepMs }) => {
      clock.restart(clockStepMs);
      publishOffset(clock.getOffsetMs());
    });
    return () => {
      unsubscribe();
      clearInterval(timer);
      clock.stop();
      useLiveStore.setState({ clockOffsetMs: null });
    };
  }, [functions]);
}
