import { execa } from 'execa';
import { once } from 'node:events';
import which from 'which';

import { ROOT_DIRECTORY } from './paths';
import { SetupError } from './setupError';

export function assertCommandExists(command: string, remedy: string): void {
  if (!which.sync(command, { nothrow: true }))
    throw new SetupError(`\`${command}\` is not on PATH: ${remedy}.`);
}

export async function buildWorkspace(workspace: 'functions' | 'viewer'): Promise<void> {
  await execa('npm', ['run', 'build', '--workspace', workspace], { cwd: ROOT_DIRECTORY });
}

/** Returns a signal that aborts when the process is asked to exit, so that it can stop its services first. */
export function createShutdownSignal(): AbortSignal {
  const controller = new AbortController();
  for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(name, () => controller.abort());
  return controller.signal;
}

export async function waitForAbort(signal: AbortSignal): Promise<void> {
  if (!signal.aborted) await once(signal, 'abort');
}

/** Runs a script's entry point. A `SetupError` prints as one line, and an interruption prints nothing. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    process.exitCode = 1;
    if (error instanceof Error && error.name === 'AbortError') return;
    console.error(error instanceof SetupError ? error.message : error);
  });
}
