import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { exportApp } from './expo';

const projectDirectory = path.join(import.meta.dirname, '..');
// The Hermes compiler has no build for Linux on Arm.
const bytecodeArguments = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

const cacheDirectory = await mkdtemp(path.join(tmpdir(), 'tactus-build-'));
try {
  await exportApp({
    projectDirectory,
    outputDirectory: path.join(projectDirectory, 'dist'),
    cacheDirectory,
    args: [...bytecodeArguments, ...process.argv.slice(2)],
  });
} finally {
  await rm(cacheDirectory, { recursive: true, force: true });
}
