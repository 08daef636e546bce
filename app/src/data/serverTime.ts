import type { CallableName } from '@tactus/core';
import { httpsCallable, type Functions } from 'firebase/functions';

import { callFunction } from './callables';

const TIME_SYNC = 'timeSync' satisfies CallableName;
const PROBE_TIMEOUT_MS = 4000;

export async function fetchServerTime(functions: Functions, timeoutMs?: number): Promise<number> {
  const { serverMs } = await callFunction(functions, TIME_SYNC, {}, timeoutMs);
  return serverMs;
}

/**
 * Resolves if the server is reachable. Only the streaming form of a callable accepts an abort signal;
 * without one, the probes of a long outage would exhaust the HTTP connection pool.
 */
export async function probeServer(functions: Functions): Promise<void> {
  const request = new AbortController();
  const timeout = setTimeout(() => request.abort(), PROBE_TIMEOUT_MS);
  try {
    const response = await httpsCallable(functions, TIME_SYNC).stream({}, { signal: request.signal });
    await response.data;
  } finally {
    clearTimeout(timeout);
  }
}
