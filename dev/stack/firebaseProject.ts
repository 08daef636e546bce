import { cpSync, mkdirSync, rmSync, symlinkSync, unwatchFile, watchFile, writeFileSync } from 'node:fs';
import path from 'node:path';

import { resolveFromRoot } from '../paths';
import { LOOPBACK_HOST, type Service } from '../servers';
import { FILE_HOST_CREDENTIALS, getServiceUrl, type StackConfig } from './config';

// The emulator reads settings from the functions' directory, so each stack runs its own copy of the build.
// Stacks can then run side by side, and no development setting is in the directory that is deployed.

const FUNCTIONS_BUILD_DIRECTORY = resolveFromRoot('functions/dist');

function getFunctionsDirectory(stack: StackConfig): string {
  return path.join(stack.projectDirectory, 'functions');
}

function createFirebaseJson({ listenHost, ports }: StackConfig) {
  return {
    firestore: { rules: resolveFromRoot('firestore.rules') },
    functions: { source: 'functions' },
    emulators: {
      auth: { host: listenHost, port: ports.auth },
      firestore: { host: listenHost, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
      functions: { host: listenHost, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
      // Rules tests load their rules into projects of their own.
      singleProjectMode: false,
    },
  };
}

function writeDotenvFile(filePath: string, variables: Record<string, string>): void {
  const lines = Object.entries(variables).map(([name, value]) => `${name}="${value}"\n`);
  writeFileSync(filePath, lines.join(''));
}

function writeFunctionSettings(stack: StackConfig): void {
  writeDotenvFile(path.join(getFunctionsDirectory(stack), '.env.local'), {
    FILE_SERVER_URL: getServiceUrl(stack, 'files'),
    FILE_SERVER_BUCKET: FILE_HOST_CREDENTIALS.bucket,
    FILE_SERVER_REGION: FILE_HOST_CREDENTIALS.region,
    MAIL_FROM: 'Tactus <no-reply@tactus.test>',
  });
  writeDotenvFile(path.join(getFunctionsDirectory(stack), '.secret.local'), {
    FILE_SERVER_ACCESS_KEY: FILE_HOST_CREDENTIALS.accessKey,
    FILE_SERVER_SECRET_KEY: FILE_HOST_CREDENTIALS.secretKey,
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${stack.ports.smtp}`,
  });
}

function copyFunctionsBuild(stack: StackConfig): void {
  cpSync(FUNCTIONS_BUILD_DIRECTORY, getFunctionsDirectory(stack), {
    recursive: true,
    // Dotfiles hold a deployment's settings.
    filter: (source) => !path.basename(source).startsWith('.'),
  });
}

/** Writes the Firebase project that the emulators run: the rules, the built functions and their settings. */
export function writeFirebaseProject(stack: StackConfig): void {
  rmSync(stack.projectDirectory, { recursive: true, force: true });
  mkdirSync(stack.projectDirectory, { recursive: true });
  writeFileSync(
    path.join(stack.projectDirectory, 'firebase.json'),
    JSON.stringify(createFirebaseJson(stack)),
  );
  copyFunctionsBuild(stack);
  writeFunctionSettings(stack);
  // Resolves any dependency of the functions that npm did not hoist to the root.
  const modulesLink = path.join(stack.projectDirectory, 'node_modules');
  symlinkSync(resolveFromRoot('functions/node_modules'), modulesLink, 'junction');
}

/** Copies the functions after each build, which makes the emulator reload them. */
export function watchFunctionsBuild(stack: StackConfig): Service {
  const manifestPath = path.join(FUNCTIONS_BUILD_DIRECTORY, 'package.json');
  watchFile(manifestPath, { interval: 500 }, (manifest) => {
    if (manifest.isFile()) copyFunctionsBuild(stack);
  });
  return { stop: async () => unwatchFile(manifestPath) };
}
