import type { DetectedPage, Rotation } from '@tactus/core';

export interface PageSize {
  width: number;
  height: number;
}

export interface PageRequest {
  /** A `file:` or `blob:` URI that the viewer can read. */
  fileUri: string;
  pageIndex: number;
}

export interface RenderRequest extends PageRequest {
  rotation: Rotation;
  widthPx: number;
  isInverted: boolean;
}

export interface DetectionRequest extends PageRequest {
  /** The rotation that the instructor chose, or null to find it. */
  rotation: Rotation | null;
}

/** A run of a page's text layer, in points from the top left of the displayed page. */
export interface TextItem {
  text: string;
  left: number;
  baseline: number;
  width: number;
  fontSize: number;
}

export interface PageText extends PageSize {
  items: TextItem[];
}

export type DocumentDescription = { pageCount: number } | { refusal: 'password' | 'unreadable' };

/** Methods that run in the viewer's worker. */
export interface DocumentMethods {
  describeDocument(fileUri: string): Promise<DocumentDescription>;
  /** Returns the size of each page as the PDF displays it, in points. */
  measurePages(fileUri: string): Promise<PageSize[]>;
  /** Returns the URL of a JPEG. A `blob:` URL is valid until the next render. */
  renderPage(request: RenderRequest): Promise<string>;
  readPageText(request: PageRequest): Promise<PageText>;
  /** Finds the page's lines, bars and multi-bar rests. `reconcileDetection` turns the results into a layout. */
  detectPage(request: DetectionRequest): Promise<DetectedPage>;
}

export interface ScheduledClick {
  /** Identifies a click across calls, so that it sounds once. */
  id: number;
  /** When the click leaves the speaker, on the `Date.now()` clock. */
  atEpochMs: number;
  isDownbeat: boolean;
}

/** Methods that the app calls on the viewer. */
export interface ViewerMethods extends DocumentMethods {
  /** Replaces all clicks that have not sounded yet. Returns false while autoplay rules block the audio. */
  scheduleClicks(clicks: ScheduledClick[]): Promise<boolean>;
}

/** Methods that the viewer calls on the app. */
export interface HostMethods {
  notifyReady(): void;
  notifyKeyDown(key: string): void;
}

/** The WebView bridge carries only strings, and `JSON.stringify` alone drops an error's fields. */
export const messageCodec = {
  serialize: (message: unknown) =>
    JSON.stringify(message, (_key, value: unknown) =>
      value instanceof Error ? { name: value.name, message: value.message } : value,
    ),
  deserialize: (text: string): unknown => JSON.parse(text),
};
