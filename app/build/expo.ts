import { execa, type Options } from 'execa';
import { mkdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';

import { addOfflineSupport } from './offlineSupport';

/** Runs the Expo CLI with its telemetry, downloads and network discovery off. */
export async function runExpo(args: string[], options: Options): Promise<void> {
  await execa('expo', args, {
    preferLocal: true,
    stdio: 'inherit',
    ...options,
    env: { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1', ...options.env },
  });
}

interface ExportOptions {
  projectDirectory: string;
  outputDirectory: string;
  /** Metro caches inlined `EXPO_PUBLIC_` values, so exports with different values need different caches. */
  cacheDirectory: string;
  /** Further arguments of `expo export`. The platforms must include web. */
  args: string[];
  env?: Record<string, string>;
}

export async function exportApp(options: ExportOptions): Promise<void> {
  const { projectDirectory, outputDirectory, cacheDirectory, args, env } = options;
  await mkdir(cacheDirectory, { recursive: true });
  // Metro's default is a single worker on a machine with two cores.
  const workerCount = String(availableParallelism());
  await runExpo(['export', '--output-dir', outputDirectory, '--max-workers', workerCount, ...args], {
    cwd: projectDirectory,
    env: {
      ...env,
      NODE_ENV: 'production',
      TMPDIR: cacheDirectory,
      TEMP: cacheDirectory,
    },
  });
  await addOfflineSupport(outputDirectory);
}
