import type { Firestore } from 'firebase/firestore';
import * as z from 'zod';

const PROBE_TIMEOUT_MS = 3000;

const serializedFirestoreSchema = z.object({ settings: z.object({ host: z.string(), ssl: z.boolean() }) });

/**
 * Resolves if Firestore's host answers, with any status. The request needs no CORS preflight: a browser does
 * not abort preflights, so those of a long stall would exhaust its connection pool.
 */
export async function probeFirestore(firestore: Firestore): Promise<void> {
  const { host, ssl } = serializedFirestoreSchema.parse(firestore.toJSON()).settings;
  const request = new AbortController();
  const timeout = setTimeout(() => request.abort(), PROBE_TIMEOUT_MS);
  try {
    await fetch(`${ssl ? 'https' : 'http'}://${host}/`, {
      method: 'HEAD',
      mode: 'no-cors',
      cache: 'no-store',
      signal: request.signal,
    });
  } finally {
    clearTimeout(timeout);
  }
}
