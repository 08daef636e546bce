import type { DetectedPage, Rotation } from '@tactus/core';
import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { detectPage } from '../detection/detectPage';
import { drawPage } from './rendering';
import { releaseCanvas } from './factories';

/** About 215 dots per inch on A4, which gives a part 15 pixels per staff space and a full score 7. */
const DETECTION_PIXEL_COUNT = 4_500_000;

export async function detectPdfPage(page: PDFPageProxy, rotation: Rotation | null): Promise<DetectedPage> {
  const { width, height } = page.getViewport({ scale: 1 });
  const widthPx = Math.sqrt((DETECTION_PIXEL_COUNT * width) / height);
  const { canvas, context } = await drawPage(page, 0, widthPx);
  const image = context.getImageData(0, 0, canvas.width, canvas.height);
  releaseCanvas(canvas);
  return detectPage(image, rotation);
}
