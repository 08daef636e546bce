const PROBE_TIMEOUT_MS = 3000;

/**
 * Resolves if Firestore's host answers, with any status. The request needs no CORS preflight: a browser does
 * not abort preflights, so those of a long stall would exhaust its connection pool.
 */
export async function probeFirestore(probeUrl: string): Promise<void> {
  const request = new AbortController();
  const timeout = setTimeout(() => request.abort(), PROBE_TIMEOUT_MS);
  try {
    await fetch(probeUrl, { mode: 'no-cors', cache: 'no-store', signal: request.signal });
  } finally {
    clearTimeout(timeout);
  }
}
