// Runs the built functions in the test's own process, against the Auth and Firestore emulators. Calls can
// then race and the clock can be set without the Functions emulator, which starts a process per concurrent
// call. Each test file gets its own project and file server. overHttp.test.ts covers the HTTP path.

import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { CallableName, CallableRequest, CallableResponses } from '@tactus/core';
import { getAuth, type CreateRequest } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { afterAll, afterEach, beforeEach, expect, vi } from 'vitest';

import { startFileHost } from '../../dev/fileHost/server';
import { resolveFromRoot } from '../../dev/paths';
import { LOOPBACK_HOST, startHttpServer } from '../../dev/servers';
import { FILE_HOST_CREDENTIALS, TEST_STACK } from '../../dev/stack/config';

const address = { host: LOOPBACK_HOST, port: 0 };
const directory = await mkdtemp(path.join(tmpdir(), 'tactus-files-'));
const fileHost = await startFileHost({ address, directory, ...FILE_HOST_CREDENTIALS });
const failingServer = await startHttpServer(address, (_request, response) => response.writeHead(503).end());

const SETTINGS = {
  GCLOUD_PROJECT: `demo-${randomUUID().slice(0, 8)}`,
  FILE_SERVER_URL: fileHost.url,
  FILE_SERVER_BUCKET: FILE_HOST_CREDENTIALS.bucket,
  FILE_SERVER_ACCESS_KEY: FILE_HOST_CREDENTIALS.accessKey,
  FILE_SERVER_SECRET_KEY: FILE_HOST_CREDENTIALS.secretKey,
  SMTP_URL: `smtp://${LOOPBACK_HOST}:${TEST_STACK.ports.smtp}`,
  MAIL_FROM: 'no-reply@tactus.test',
};

export function restoreSettings() {
  Object.assign(process.env, SETTINGS);
}

restoreSettings();
export const functions = await import(resolveFromRoot('functions/dist/index.js'));
export const firestore = getFirestore();
export const auth = getAuth();

beforeEach(restoreSettings);
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});
afterAll(async () => {
  await Promise.all([fileHost.stop(), failingServer.stop(), firestore.terminate()]);
  await rm(directory, { recursive: true });
});

export function startFileServerOutage() {
  process.env.FILE_SERVER_URL = failingServer.url;
}

export function listFiles(prefix: string) {
  return readdirSync(directory)
    .map(decodeURIComponent)
    .filter((key) => key.startsWith(prefix));
}

/** Stops the clock at `durationMs` from now. */
export function advanceClock(durationMs: number) {
  vi.setSystemTime(Date.now() + durationMs);
}

export function runCleanup(): Promise<void> {
  return functions.cleanUpExpiredData.run({});
}

function createCaller(authData?: { uid: string; token: object }) {
  return <Name extends CallableName>(
    name: Name,
    data: CallableRequest<Name>,
  ): Promise<CallableResponses[Name]> => functions[name].run({ data, auth: authData });
}

export const callSignedOut = createCaller();

export async function createUser(properties: CreateRequest = {}) {
  const email = `${randomUUID()}@tactus.test`;
  const { uid, emailVerified } = await auth.createUser({ email, ...properties });
  return { uid, email, call: createCaller({ uid, token: { email_verified: emailVerified } }) };
}

export type TestUser = Awaited<ReturnType<typeof createUser>>;

export async function expectRefusal(call: Promise<unknown>, code: string, messagePart = '') {
  await expect(call).rejects.toMatchObject({
    code,
    details: { userMessage: expect.stringContaining(messagePart) },
  });
}

/** Starts `callCount` calls at once. Returns how many ended with `ok` and with each error code. */
export async function raceCalls(callCount: number, startCall: (index: number) => Promise<unknown>) {
  const results = await Promise.allSettled(Array.from({ length: callCount }, (_, index) => startCall(index)));
  const counts: Record<string, number> = {};
  for (const result of results) {
    const outcome = result.status === 'fulfilled' ? 'ok' : (result.reason.code ?? result.reason.message);
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
