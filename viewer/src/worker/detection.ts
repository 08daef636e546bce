import type { DetectedPage, Rotation } from '@tactus/core';
import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { detectPage } from '../detection/detectPage';
import { releaseCanvas } from './factories';
import { drawPage } from './rendering';

async function readPagePixels(page: PDFPageProxy, pixelCount: number): Promise<ImageData> {
  const { width, height } = page.getViewport({ scale: 1 });
  const { canvas, context } = await drawPage(page, 0, Math.sqrt((pixelCount * width) / height));
  const image = context.getImageData(0, 0, canvas.width, canvas.height);
  releaseCanvas(canvas);
  return image;
}

export function detectPdfPage(page: PDFPageProxy, rotation: Rotation | null): Promise<DetectedPage> {
  return detectPage((pixelCount) => readPagePixels(page, pixelCount), rotation);
}
