import type { Rotation } from '@tactus/core';
import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { RenderRequest } from '../protocol';
import { createCanvas, releaseCanvas } from './factories';

/** iOS refuses a larger canvas. */
export const MAX_CANVAS_PIXELS = 16_777_216;

const JPEG_QUALITY = 0.85;

let lastObjectUrl = '';

/** Draws a page `widthPx` wide after rotation, or as wide as the canvas limit allows. The caller releases the canvas. */
export async function drawPage(page: PDFPageProxy, rotation: Rotation, widthPx: number) {
  const unscaled = page.getViewport({ scale: 1, rotation: page.rotate + rotation });
  const maxScale = Math.sqrt(MAX_CANVAS_PIXELS / (unscaled.width * unscaled.height));
  const viewport = unscaled.clone({ scale: Math.min(widthPx / unscaled.width, maxScale) });
  const { canvas, context } = createCanvas(
    Math.max(1, Math.floor(viewport.width)),
    Math.max(1, Math.floor(viewport.height)),
  );
  // pdf.js accepts an OffscreenCanvas, but its types name only HTMLCanvasElement.
  await page.render({ canvas: canvas as unknown as HTMLCanvasElement, viewport }).promise;
  return { canvas, context };
}

export async function renderPageImage(page: PDFPageProxy, request: RenderRequest): Promise<string> {
  const { canvas, context } = await drawPage(page, request.rotation, request.widthPx);
  const { width, height } = canvas;
  if (request.isInverted) {
    context.globalCompositeOperation = 'difference';
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
  }
  const image = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  releaseCanvas(canvas);
  // A host that passes `blob:` URLs can read them too, which spares its main thread megabytes of base64.
  if (!request.fileUri.startsWith('blob:')) return new FileReaderSync().readAsDataURL(image);
  URL.revokeObjectURL(lastObjectUrl);
  lastObjectUrl = URL.createObjectURL(image);
  return lastObjectUrl;
}
