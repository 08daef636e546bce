import { pdfByteSizeSchema, pdfPageCountSchema, UserFacingError } from '@tactus/core';
import { getDocument, VerbosityLevel, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type * as z from 'zod';

import { inspectPageContents } from './pageContents';
import type { PageRange, ParsedPdf, ParseRequest } from './protocol';

function openDocument(bytes: Uint8Array): Promise<PDFDocumentProxy> {
  // pdf.js detaches the buffer that it receives, so it gets a copy.
  const data = new Uint8Array(bytes);
  return getDocument({ data, isEvalSupported: false, verbosity: VerbosityLevel.ERRORS }).promise;
}

function validateLimit(schema: z.ZodType<number>, value: number): void {
  const issue = schema.safeParse(value).error?.issues[0];
  if (issue) throw new UserFacingError(issue.message);
}

async function validatePages(document: PDFDocumentProxy, pageRanges: readonly PageRange[]): Promise<void> {
  const pageCount = document.numPages;
  validateLimit(pdfPageCountSchema, pageCount);
  for (const { first, last } of pageRanges) {
    if (first > last || last > pageCount) {
      throw new UserFacingError(
        `Pages ${first} to ${last} aren't in this PDF, which ends at page ${pageCount}.`,
      );
    }
  }
  // Rejects if the page tree is broken at that page.
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) await document.getPage(pageNumber);
}

function countPages({ first, last }: PageRange): number {
  return last - first + 1;
}

async function extractPages(document: PDFDocumentProxy, { first, last }: PageRange): Promise<Uint8Array> {
  const bytes = await document.extractPages([{ document: null, includePages: [[first - 1, last - 1]] }]);
  // Despite its type, `extractPages` resolves to null when it fails.
  validateLimit(pdfByteSizeSchema, bytes?.byteLength ?? 0);
  return bytes;
}

/** Returns one PDF per page range. Rejects if the file or a range is invalid. */
export async function splitPdf(request: ParseRequest): Promise<ParsedPdf[]> {
  const document = await openDocument(request.bytes);
  const pageRanges = request.pageRanges.map((range) => range ?? { first: 1, last: document.numPages });
  await validatePages(document, pageRanges);

  const isPartial = (range: PageRange) => countPages(range) < document.numPages;
  const sourceBytes = await inspectPageContents(request.bytes, pageRanges.some(isPartial));
  const source = sourceBytes === request.bytes ? document : await openDocument(sourceBytes);

  const pdfs: ParsedPdf[] = [];
  for (const range of pageRanges) {
    const { width, height } = (await document.getPage(range.first)).getViewport({ scale: 1 });
    pdfs.push({
      bytes: isPartial(range) ? await extractPages(source, range) : request.bytes,
      pageCount: countPages(range),
      orientation: width > height ? 'landscape' : 'portrait',
    });
  }
  return pdfs;
}
