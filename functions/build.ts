import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import manifest from './package.json' with { type: 'json' };

/** Installed by Cloud Build. Everything else, the `core` workspace included, is bundled. */
const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions', 'nodemailer', 'pdfjs-dist'] as const;

const outputDirectory = path.join(import.meta.dirname, 'dist');

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/index.ts', 'src/pdf/parserProcess.ts', 'src/pdf/memoryWatchdog.ts'],
  entryNames: '[name]',
  outdir: outputDirectory,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: [...EXTERNAL_PACKAGES],
});

const deployedManifest = {
  name: 'tactus-functions',
  private: true,
  type: 'module',
  main: 'index.js',
  engines: { node: '22' },
  dependencies: Object.fromEntries(EXTERNAL_PACKAGES.map((name) => [name, manifest.dependencies[name]])),
};
await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(deployedManifest, null, 2));
