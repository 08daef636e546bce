import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startBackgroundProcess } from '../backgroundProcess';
import { fetchStatus, startServices, type Service } from '../servers';
import { SetupError } from '../setupError';
import { getServiceUrl, PROJECT_ID, type StackConfig } from './config';

export function getEmulatorLogPath(stack: StackConfig): string {
  return path.join(stack.projectDirectory, 'emulators.log');
}

/** The CLI reports that it is ready even when the functions failed to load, so this calls one. */
async function areEmulatorsReady(stack: StackConfig): Promise<boolean> {
  if ((await fetchStatus(getServiceUrl(stack, 'auth'))) !== 200) return false;
  const status = await fetchStatus(
    `${getServiceUrl(stack, 'functions')}/${PROJECT_ID}/us-central1/timeSync`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ data: {} }),
    },
  );
  // A loaded function refuses this signed-out call; a missing one is a 404.
  return status === 401;
}

/** Writes a CLI configuration with no login and a fresh message of the day, so that it fetches nothing. */
async function writeCliConfiguration(configHome: string): Promise<void> {
  const storeDirectory = path.join(configHome, 'configstore');
  await mkdir(storeDirectory);
  const configuration = { motd: { fetched: Date.now() }, usage: false };
  await writeFile(path.join(storeDirectory, 'firebase-tools.json'), JSON.stringify(configuration));
}

function getExportDirectory(dataDirectory: string): string {
  return path.join(dataDirectory, 'emulators');
}

export function hasExportedData(dataDirectory: string): boolean {
  return existsSync(path.join(getExportDirectory(dataDirectory), 'firebase-export-metadata.json'));
}

async function createPersistenceArguments({ dataDirectory }: StackConfig): Promise<string[]> {
  if (dataDirectory === null) return [];
  const exportDirectory = getExportDirectory(dataDirectory);
  await mkdir(exportDirectory, { recursive: true });
  return ['--import', exportDirectory, '--export-on-exit'];
}

export async function startEmulators(stack: StackConfig, signal?: AbortSignal): Promise<Service> {
  // An export finds its emulators through a file in TMPDIR, so two stacks must not share that directory.
  const cliDirectory = await mkdtemp(path.join(tmpdir(), 'tactus-'));
  await writeCliConfiguration(cliDirectory);
  const persistenceArguments = await createPersistenceArguments(stack);
  const logPath = getEmulatorLogPath(stack);

  async function isReady() {
    signal?.throwIfAborted();
    const log = await readFile(logPath, 'utf8');
    if (log.includes('Failed to load function'))
      throw new SetupError(`The functions did not load: see ${logPath}.`);
    return areEmulatorsReady(stack);
  }

  return startServices([
    () => ({ stop: () => rm(cliDirectory, { recursive: true, force: true }) }),
    () =>
      startBackgroundProcess({
        command: 'firebase',
        args: [
          'emulators:start',
          '--only=auth,firestore,functions',
          `--project=${PROJECT_ID}`,
          ...persistenceArguments,
        ],
        cwd: stack.projectDirectory,
        env: {
          METADATA_SERVER_DETECTION: 'none',
          NO_UPDATE_NOTIFIER: '1',
          FUNCTIONS_DISCOVERY_TIMEOUT: '60',
          TMPDIR: cliDirectory,
          XDG_CONFIG_HOME: cliDirectory,
        },
        logPath,
        isReady,
      }),
  ]);
}
