import { onlineManager } from '@tanstack/react-query';
import pTimeout from 'p-timeout';
import { useSyncExternalStore } from 'react';

import { ConnectionError } from './errors';

const REQUEST_TIMEOUT_MS = 20_000;

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/**
 * Runs a request that needs the server. Firestore would queue a write indefinitely without one, so this
 * fails at once when the device is offline, and after `timeoutMs` when the connection has stalled.
 */
export async function runOnline<Result>(
  request: () => Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  if (!onlineManager.isOnline()) throw new ConnectionError("You're offline. Reconnect and try again.");
  return pTimeout(request(), { milliseconds: timeoutMs, message: new ConnectionError() });
}
