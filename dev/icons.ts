import { launchBrowser } from './chromium';
import { runScript } from './commands';
import { resolveFromRoot } from './paths';

// Draws the app's icons: six upright bars on a 100-unit square.

const BRAND_COLOR = '#2563EB';
const BAR_HEIGHTS = [22, 54, 92, 40, 68, 22];
const BAR_WIDTH = 9;
const BAR_PITCH = 17;

interface IconSpec {
  path: string;
  pixelSize: number;
  /** Size of the mark relative to the icon. Masked icons keep it inside the platform's safe circle. */
  markScale: number;
  /** Null leaves the background transparent. */
  cornerRadius: number | null;
}

const ICONS: IconSpec[] = [
  { path: 'assets/icon.png', pixelSize: 1024, markScale: 0.62, cornerRadius: 0 },
  { path: 'assets/adaptive-icon.png', pixelSize: 1024, markScale: 0.44, cornerRadius: null },
  { path: 'assets/splash-icon.png', pixelSize: 1024, markScale: 0.8, cornerRadius: null },
  { path: 'assets/favicon.png', pixelSize: 96, markScale: 0.76, cornerRadius: 22 },
  { path: 'public/icon-192.png', pixelSize: 192, markScale: 0.62, cornerRadius: 22 },
  { path: 'public/icon-512.png', pixelSize: 512, markScale: 0.62, cornerRadius: 22 },
  { path: 'public/icon-maskable-512.png', pixelSize: 512, markScale: 0.56, cornerRadius: 0 },
];

function drawBar(height: number, index: number): string {
  const x = (index - (BAR_HEIGHTS.length - 1) / 2) * BAR_PITCH - BAR_WIDTH / 2;
  return `<rect x="${x}" y="${-height / 2}" width="${BAR_WIDTH}" height="${height}" rx="${BAR_WIDTH / 2}" />`;
}

function drawIcon({ markScale, cornerRadius }: IconSpec): string {
  const background =
    cornerRadius === null
      ? ''
      : `<rect width="100" height="100" rx="${cornerRadius}" fill="${BRAND_COLOR}" />`;
  const mark = `<g fill="white" transform="translate(50 50) scale(${markScale})">${BAR_HEIGHTS.map(drawBar).join('')}</g>`;
  return `<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">${background}${mark}</svg>`;
}

runScript(async () => {
  const browser = await launchBrowser();
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.pixelSize, height: icon.pixelSize } });
    await page.setContent(drawIcon(icon));
    await page.screenshot({
      path: resolveFromRoot('app', icon.path),
      omitBackground: icon.cornerRadius !== 0,
    });
  }
  await browser.close();
});
