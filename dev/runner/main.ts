import { rm } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import pWaitFor from 'p-wait-for';

import { runExpo } from '../../app/build/expo';
import { buildWorkspace, createShutdownSignal, runScript } from '../commands';
import { resolveFromRoot } from '../paths';
import { assertPortsFree, isPortInUse, LOOPBACK_HOST, type Service } from '../servers';
import {
  DEV_APP_PORT,
  DEV_DATA_DIRECTORY,
  DEV_STACK,
  getAppEnvironment,
  type StackConfig,
} from '../stack/config';
import { getEmulatorLogPath, hasExportedData } from '../stack/emulators';
import { startStack } from '../stack/stack';
import { formatDemoLogins, seedDemoClass } from './demoClass';
import { selectLanAddress } from './lanAddress';

async function startSeededStack(stack: StackConfig, signal: AbortSignal): Promise<Service> {
  const service = await startStack(stack, { verbose: true, signal });
  if (hasExportedData(DEV_DATA_DIRECTORY)) return service;
  console.log('Creating the demo class…');
  try {
    await seedDemoClass(stack);
  } catch (error) {
    await service.stop();
    // Discards the partial class, so that the next run seeds again.
    await rm(DEV_DATA_DIRECTORY, { recursive: true });
    throw error;
  }
  return service;
}

function printInstructions(stack: StackConfig): void {
  const lines = [
    `Tactus is running at http://${LOOPBACK_HOST}:${DEV_APP_PORT}`,
    `A second person can sign in at http://localhost:${DEV_APP_PORT}`,
    ...(stack.host === LOOPBACK_HOST ? [] : [`In Expo Go, open exp://${stack.host}:${DEV_APP_PORT}`]),
    '',
    formatDemoLogins(),
    '',
    `Sign-in codes and password-reset links are printed here. Ctrl-C stops everything.`,
    `Function logs: ${getEmulatorLogPath(stack)}`,
  ];
  console.log(`\n${lines.join('\n')}\n`);
}

/** Serves the dev entry until `signal` aborts or Expo exits, as it does on Ctrl-C in a terminal. */
async function serveApp(stack: StackConfig, signal: AbortSignal): Promise<void> {
  const hostArgument = stack.host === LOOPBACK_HOST ? '--localhost' : '--lan';
  let hasExited = false;
  const expo = runExpo(['start', hostArgument, '--go', '--port', String(DEV_APP_PORT)], {
    cwd: resolveFromRoot('dev'),
    env: { ...getAppEnvironment(stack), REACT_NATIVE_PACKAGER_HOSTNAME: stack.host },
    cancelSignal: signal,
  }).finally(() => (hasExited = true));

  async function printInstructionsWhenReady() {
    await pWaitFor(() => hasExited || isPortInUse(DEV_APP_PORT), { interval: 500 });
    if (!hasExited) printInstructions(stack);
  }
  await Promise.all([expo, printInstructionsWhenReady()]);
}

runScript(async () => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  const stack = values.lan
    ? { ...DEV_STACK, host: selectLanAddress(networkInterfaces()), listenHost: '0.0.0.0' }
    : DEV_STACK;
  await assertPortsFree({ app: DEV_APP_PORT });

  const signal = createShutdownSignal();
  const service = await startSeededStack(stack, signal);
  try {
    await buildWorkspace('viewer');
    await serveApp(stack, signal);
  } catch (error) {
    if (!signal.aborted) throw error;
  } finally {
    console.log('Saving the data and stopping…');
    await service.stop();
  }
});
