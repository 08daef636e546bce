import type { Orientation } from '@tactus/core';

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
