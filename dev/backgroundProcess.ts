import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync } from 'node:fs';
import pWaitFor from 'p-wait-for';

import type { Service } from './servers';
import { SetupError } from './setupError';

const START_TIMEOUT_MS = 180_000;

interface BackgroundProcessOptions {
  command: string;
  args: string[];
  cwd: string;
  env?: Record<string, string>;
  logPath: string;
  /** Polled until it returns true. It may throw to abandon the start. */
  isReady(): Promise<boolean>;
}

/** Starts a server process that logs to `logPath`, and resolves once it is ready. */
export async function startBackgroundProcess(options: BackgroundProcessOptions): Promise<Service> {
  const { command, args, cwd, env, logPath, isReady } = options;
  const logDescriptor = openSync(logPath, 'w');
  // Detached, so that it gets exactly one SIGINT: a second makes the Firebase CLI skip its export.
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    detached: true,
    stdio: ['ignore', logDescriptor, logDescriptor],
  });
  closeSync(logDescriptor);
  await once(child, 'spawn');

  const exited = once(child, 'exit');
  const interrupt = () => child.kill('SIGINT');
  process.once('exit', interrupt);
  async function stop() {
    process.off('exit', interrupt);
    interrupt();
    await exited;
  }

  const startError = new SetupError(`${command} did not start: see ${logPath}.`);
  function checkReadiness() {
    if (child.exitCode !== null || child.signalCode !== null) throw startError;
    return isReady();
  }
  try {
    await pWaitFor(checkReadiness, {
      interval: 250,
      timeout: { milliseconds: START_TIMEOUT_MS, message: startError },
    });
  } catch (error) {
    await stop();
    throw error;
  }
  return { stop };
}
