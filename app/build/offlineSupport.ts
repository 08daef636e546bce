import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { generateSW } from 'workbox-build';

const PUBLIC_DIRECTORY = path.join(import.meta.dirname, '../public');

const HEAD_ELEMENTS = [
  '<link rel="manifest" href="/manifest.webmanifest" />',
  '<link rel="apple-touch-icon" href="/icon-maskable-512.png" />',
  '<script src="/register-service-worker.js" defer></script>',
];

/** The web files of an export. The iOS and Android assets beside them have no extension. */
const PRECACHE_PATTERNS = [
  '{*.{html,ico,js,png,webmanifest},_expo/static/{css,js/web}/**/*.{css,js},assets/**/*.*}',
];
const MAX_PRECACHED_FILE_BYTES = 20 * 1024 * 1024;

export async function generateServiceWorker(outputDirectory: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(outputDirectory, 'service-worker.js'),
    globDirectory: outputDirectory,
    globPatterns: PRECACHE_PATTERNS,
    // The default ignores node_modules, under which Expo exports the libraries' assets.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
    navigateFallback: '/index.html',
    // The first worker controls the open page at once. An update waits until every page has closed.
    clientsClaim: true,
    skipWaiting: false,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(`The precache is incomplete: ${warnings.join(' ')}`);
}

/** Adds the web manifest and the service worker to an Expo web export. */
export async function addOfflineSupport(outputDirectory: string): Promise<void> {
  // Expo copies only the exported project's own public directory, and other entries share this one.
  await cp(PUBLIC_DIRECTORY, outputDirectory, { recursive: true });
  const indexPath = path.join(outputDirectory, 'index.html');
  const html = await readFile(indexPath, 'utf8');
  await writeFile(indexPath, html.replace('</head>', `${HEAD_ELEMENTS.join('\n')}\n</head>`));
  await generateServiceWorker(outputDirectory);
}
