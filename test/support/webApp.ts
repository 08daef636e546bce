import { tmpdir } from 'node:os';
import path from 'node:path';
import sirv from 'sirv';

import { exportApp } from '../../app/build/expo';
import { buildWorkspace } from '../../dev/commands';
import { resolveFromRoot } from '../../dev/paths';
import {
  assertPortsFree,
  LOOPBACK_HOST,
  startHttpServer,
  startServices,
  type HttpService,
  type Service,
} from '../../dev/servers';
import { getAppEnvironment, TEST_PORT_OFFSET, TEST_STACK } from '../../dev/stack/config';
import { ensureStack } from '../../dev/stack/stack';
import { EXTERNAL_APP_URL, SKIPS_EXPORT, WEB_DIRECTORY, WEB_PORT } from './settings';

async function exportDevEntry(): Promise<void> {
  await buildWorkspace('viewer');
  await exportApp({
    projectDirectory: resolveFromRoot('dev'),
    outputDirectory: WEB_DIRECTORY,
    cacheDirectory: path.join(tmpdir(), `tactus-metro-${TEST_PORT_OFFSET}`),
    args: ['--platform', 'web'],
    env: getAppEnvironment(TEST_STACK),
  });
}

/** @param port 0 picks a free port. */
export function serveSinglePageApp(directory: string, port: number): Promise<HttpService> {
  // `dev` reads the directory on each request, so a test can deploy an update.
  return startHttpServer(
    { host: LOOPBACK_HOST, port },
    sirv(directory, { single: true, dev: true, etag: true }),
  );
}

/** Starts or reuses the test stack, and serves an optimised web build of the dev entry at `APP_URL`. */
export async function startTestApp(): Promise<Service> {
  if (EXTERNAL_APP_URL) return ensureStack(TEST_STACK);
  await assertPortsFree({ web: WEB_PORT });
  if (!SKIPS_EXPORT) await exportDevEntry();
  return startServices([() => ensureStack(TEST_STACK), () => serveSinglePageApp(WEB_DIRECTORY, WEB_PORT)]);
}
