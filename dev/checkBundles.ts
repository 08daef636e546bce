import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as z from 'zod';

import { resolveFromRoot } from './paths';
import { FILE_HOST_CREDENTIALS, PROJECT_ID } from './stack/config';

// Fails if the output of `npm run build -- --source-maps` holds development code or settings.

const PLATFORMS = ['web', 'ios', 'android'];
const DEVELOPMENT_SOURCE = /^[./]*(dev|test|bench)\/|@tactus\/dev\/|\.test\.tsx?$/;
const DEVELOPMENT_VALUES = [PROJECT_ID, FILE_HOST_CREDENTIALS.secretKey, '@tactus.test'];

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function listFiles(directory: string, extension = ''): string[] {
  return readdirSync(resolveFromRoot(directory), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && entry.name.endsWith(extension))
    .map((entry) => path.join(entry.parentPath, entry.name));
}

function listAppSources(platform: string): string[] {
  return listFiles(`app/dist/_expo/static/js/${platform}`, '.map').flatMap(
    (mapPath) => sourceMapSchema.parse(JSON.parse(readFileSync(mapPath, 'utf8'))).sources,
  );
}

/** esbuild starts each bundled module with a comment that holds its path. */
function listFunctionSources(): string[] {
  return listFiles('functions/dist', '.js').flatMap(
    (bundlePath) => readFileSync(bundlePath, 'utf8').match(/(?<=^\/\/ )\S+$/gm) ?? [],
  );
}

function assertProductionSources(bundleName: string, sources: string[]): void {
  assert(
    sources.some((source) => /^[./]*core\/src\//.test(source)),
    `${bundleName}: no module list; build with --source-maps`,
  );
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  assert(developmentSources.length === 0, `${bundleName} includes ${developmentSources.join(', ')}`);
  console.log(`${bundleName}: ${sources.length} modules, none from dev/, test/ or bench/`);
}

for (const platform of PLATFORMS) assertProductionSources(platform, listAppSources(platform));
assertProductionSources('functions', listFunctionSources());

for (const filePath of [...listFiles('app/dist'), ...listFiles('functions/dist')]) {
  const content = readFileSync(filePath);
  for (const value of DEVELOPMENT_VALUES) assert(!content.includes(value), `${filePath} contains "${value}"`);
}
