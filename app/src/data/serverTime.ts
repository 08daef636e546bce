import type { Functions } from 'firebase/functions';

import { callFunction } from './callables';

export async function fetchServerTime(functions: Functions, timeoutMs?: number): Promise<number> {
  const { serverMs } = await callFunction(functions, 'timeSync', {}, timeoutMs);
  return serverMs;
}
