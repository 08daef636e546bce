import { pdfPageCountSchema, UserFacingError } from '@tactus/core';
import { getDocument, VerbosityLevel, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { PageRange, ParsedPdf, ParseRequest } from './protocol';

function openDocument(bytes: Uint8Array): Promise<PDFDocumentProxy> {
  // pdf.js detaches the buffer that it receives, so it gets a copy.
  return getDocument({
    data: new Uint8Array(bytes),
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  }).promise;
}

/** Decompresses and parses each page's content streams, as every student's device will have to. */
async function validatePages(document: PDFDocumentProxy): Promise<void> {
  const pageCountIssue = pdfPageCountSchema.safeParse(document.numPages).error?.issues[0];
  if (pageCountIssue) throw new UserFacingError(pageCountIssue.message);
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
    await (await document.getPage(pageNumber)).getTextContent();
  }
}

async function extractPdf(
  document: PDFDocumentProxy,
  sourceBytes: Uint8Array,
  { first, last }: PageRange,
): Promise<ParsedPdf> {
  if (first > last || last > document.numPages) {
    throw new UserFacingError(
      `Pages ${first} to ${last} aren't in this PDF, which ends at page ${document.numPages}.`,
    );
  }
  const pageCount = last - first + 1;
  const { width, height } = (await document.getPage(first)).getViewport({ scale: 1 });
  const bytes =
    pageCount === document.numPages
      ? sourceBytes
      : await document.extractPages([{ document: null, includePages: [[first - 1, last - 1]] }]);
  return { bytes, pageCount, orientation: width > height ? 'landscape' : 'portrait' };
}

/** Returns one PDF per page range. Rejects if the file or a range is invalid. */
export async function splitPdf({ bytes, pageRanges }: ParseRequest): Promise<ParsedPdf[]> {
  const document = await openDocument(bytes);
  await validatePages(document);
  const pdfs: ParsedPdf[] = [];
  for (const pageRange of pageRanges) {
    pdfs.push(await extractPdf(document, bytes, pageRange ?? { first: 1, last: document.numPages }));
  }
  return pdfs;
}
