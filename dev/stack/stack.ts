import { execa } from 'execa';
import path from 'node:path';

import { assertCommandExists, buildWorkspace } from '../commands';
import { startFileHost } from '../fileHost/server';
import { assertPortsFree, isPortInUse, startServices, type Service } from '../servers';
import { SetupError } from '../setupError';
import { FILE_HOST_CREDENTIALS, type StackConfig } from './config';
import { startEmulators } from './emulators';
import { watchFunctionsBuild, writeFirebaseProject } from './firebaseProject';
import { printMail, startMailCatcher } from './mailCatcher';
import { startPasswordResetPrinter } from './passwordResets';

interface StackOptions {
  /** Prints progress, sign-in codes and password-reset links. */
  verbose?: boolean;
  /** Abandons the start. */
  signal?: AbortSignal;
}

async function assertPrerequisites(): Promise<void> {
  assertCommandExists('firebase', 'install the Firebase CLI with `npm install -g firebase-tools`');
  // macOS has a `java` on PATH even without a runtime, so this runs it.
  const { failed } = await execa('java', ['-version'], { reject: false });
  if (failed) throw new SetupError('Java is not on PATH: install a JDK for the Firestore emulator.');
}

/** Starts the Auth, Firestore and Functions emulators, the file host and the mail catcher. */
export async function startStack(stack: StackConfig, options: StackOptions = {}): Promise<Service> {
  await assertPrerequisites();
  await assertPortsFree(stack.ports);
  if (options.verbose) console.log('Starting the emulators…');
  await buildWorkspace('functions');
  writeFirebaseProject(stack);
  return startServices([
    () =>
      startFileHost({
        ...FILE_HOST_CREDENTIALS,
        address: { host: stack.listenHost, port: stack.ports.files },
        directory: path.join(stack.dataDirectory ?? stack.projectDirectory, 'files'),
      }),
    () => startMailCatcher(stack, options.verbose ? printMail : undefined),
    () => watchFunctionsBuild(stack),
    () => startEmulators(stack, options.signal),
    ...(options.verbose ? [() => startPasswordResetPrinter(stack)] : []),
  ]);
}

/** Starts the stack unless it is running. Stopping the result leaves a reused stack running. */
export async function ensureStack(stack: StackConfig): Promise<Service> {
  return (await isPortInUse(stack.ports.inbox)) ? { stop: async () => {} } : startStack(stack);
}
