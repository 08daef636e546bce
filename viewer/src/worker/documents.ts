// With the worker module imported, pdf.js parses on this thread instead of starting a nested worker.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import pLimit from 'p-limit';
import {
  getDocument,
  VerbosityLevel,
  type PDFDocumentLoadingTask,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

import { EmbeddedFileFactory, NoFilterFactory, OffscreenCanvasFactory } from './factories';
import { MAX_CANVAS_PIXELS } from './rendering';

const BYTES_PER_PIXEL = 4;

function loadDocument(data: ArrayBuffer): PDFDocumentLoadingTask {
  return getDocument({
    data,
    CanvasFactory: OffscreenCanvasFactory,
    FilterFactory: NoFilterFactory,
    StandardFontDataFactory: EmbeddedFileFactory,
    WasmFactory: EmbeddedFileFactory,
    canvasMaxAreaInBytes: MAX_CANVAS_PIXELS * BYTES_PER_PIXEL,
    disableFontFace: true,
    isEvalSupported: false,
    useSystemFonts: false,
    useWorkerFetch: false,
    verbosity: VerbosityLevel.ERRORS,
  });
}

/** Returns a function that runs tasks one at a time, with at most one document open, which bounds memory. */
export function createDocumentQueue(readFile: (fileUri: string) => Promise<Blob>) {
  let current: { fileUri: string; loadingTask: PDFDocumentLoadingTask } | undefined;
  const runInOrder = pLimit(1);

  async function openDocument(fileUri: string): Promise<PDFDocumentProxy> {
    if (current?.fileUri !== fileUri) {
      await current?.loadingTask.destroy();
      current = undefined;
      // `readFile` runs on a browser's main thread, where a large file triggers a full garbage collection.
      const file = await (fileUri.startsWith('blob:') ? fetch(fileUri) : readFile(fileUri));
      current = { fileUri, loadingTask: loadDocument(await file.arrayBuffer()) };
    }
    return current.loadingTask.promise;
  }

  return function runWithDocument<Result>(
    fileUri: string,
    task: (document: PDFDocumentProxy) => Promise<Result>,
  ): Promise<Result> {
    return runInOrder(async () => task(await openDocument(fileUri)));
  };
}
