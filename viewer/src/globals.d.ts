/** Base64 contents by file name, defined by the build. */
declare const EMBEDDED_FILES: Record<string, string>;

declare module 'pdfjs-dist/legacy/build/pdf.worker.mjs';

interface Window {
  ReactNativeWebView?: { postMessage(message: string): void };
}

interface Navigator {
  /** The Audio Session API, which only WebKit implements. */
  audioSession?: { type: 'auto' | 'playback' };
}

/** Available in workers; the DOM library does not declare it. */
declare class FileReaderSync {
  readAsDataURL(blob: Blob): string;
}
