// Bundles the viewer into one HTML file that needs no network.
import { createHash } from 'node:crypto';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

const pdfjsUrl = import.meta.resolve('pdfjs-dist/package.json');
const outputUrl = new URL('dist/', import.meta.url);

/** Reads pdf.js's image decoders and standard fonts as base64, by file name. */
async function readEmbeddedFiles(): Promise<Record<string, string>> {
  const files: Record<string, string> = {};
  for (const directoryUrl of [new URL('wasm/', pdfjsUrl), new URL('standard_fonts/', pdfjsUrl)]) {
    const fileNames = (await readdir(directoryUrl)).filter((fileName) => /\.(wasm|pfb|ttf)$/.test(fileName));
    for (const fileName of fileNames)
      files[fileName] = await readFile(new URL(fileName, directoryUrl), 'base64');
  }
  return files;
}

async function bundleScript(entryPath: string, define: Record<string, string>): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL(entryPath, import.meta.url))],
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['chrome118', 'safari16.4'],
    define,
    write: false,
    logLevel: 'error',
  });
  return outputFiles.map((file) => file.text).join('');
}

const workerSource = await bundleScript('src/worker/main.ts', {
  EMBEDDED_FILES: JSON.stringify(await readEmbeddedFiles()),
});
const pageSource = await bundleScript('src/page/main.ts', {});

const contentSecurityPolicy = [
  "default-src 'none'",
  `script-src 'sha256-${createHash('sha256').update(pageSource).digest('base64')}' 'wasm-unsafe-eval'`,
  'worker-src blob:',
  'connect-src blob: data: file:',
].join('; ');

await mkdir(outputUrl, { recursive: true });
await writeFile(
  new URL('viewer.html', outputUrl),
  `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy}">
<title>Tactus viewer</title>
<script id="worker-source" type="text/plain">${workerSource}</script>
<script>${pageSource}</script>
</html>
`,
);
