// pdf.js's default factories use the DOM and the network. These use OffscreenCanvas and embedded files.

interface CanvasAndContext {
  canvas: OffscreenCanvas;
  context: OffscreenCanvasRenderingContext2D;
}

export function createCanvas(width: number, height: number): CanvasAndContext {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`No 2D context is available for a canvas of ${width}x${height} pixels`);
  return { canvas, context };
}

/** Frees the pixels at once; iOS counts unreferenced canvases against its limit until they are collected. */
export function releaseCanvas(canvas: OffscreenCanvas): void {
  canvas.width = 0;
  canvas.height = 0;
}

export class OffscreenCanvasFactory {
  create = createCanvas;

  reset({ canvas }: CanvasAndContext, width: number, height: number): void {
    canvas.width = width;
    canvas.height = height;
  }

  destroy({ canvas }: CanvasAndContext): void {
    releaseCanvas(canvas);
  }
}

/** SVG filters need a document, so transfer functions are ignored, as they are in pdf.js on Node. */
export class NoFilterFactory {
  addFilter = () => 'none';
  addAlphaFilter = () => 'none';
  addLuminosityFilter = () => 'none';
  destroy = () => {};
}

export class EmbeddedFileFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const response = await fetch(`data:;base64,${EMBEDDED_FILES[filename]}`);
    return new Uint8Array(await response.arrayBuffer());
  }
}
