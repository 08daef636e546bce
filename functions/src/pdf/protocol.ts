import { UNREADABLE_PDF_MESSAGE, type Orientation } from '@tactus/core';

export const RESOURCE_LIMIT_MESSAGE = `${UNREADABLE_PDF_MESSAGE}: it takes too much time or memory to open. Export or scan it again.`;

/** Page numbers, counted from 1 and inclusive. */
export interface PageRange {
  first: number;
  last: number;
}

export interface ParseRequest {
  bytes: Uint8Array;
  /** One entry per output PDF. Null selects the whole file. */
  pageRanges: (PageRange | null)[];
}

export interface ParsedPdf {
  bytes: Uint8Array;
  pageCount: number;
  /** The shape of the first page. */
  orientation: Orientation;
}

export type ParseResponse = { pdfs: ParsedPdf[] } | { userMessage: string };
