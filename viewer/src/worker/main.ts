import { createBirpc } from 'birpc';
import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { DocumentMethods, PageRequest } from '../protocol';
import { detectPdfPage } from './detection';
import { createDocumentQueue } from './documents';
import { readPageText } from './pageText';
import { renderPageImage } from './rendering';

/** pdf.js keeps every font and image of a document until it is cleaned up. */
const CACHE_LIFETIME_PAGES = 5;

export interface PageMethods {
  readFile(fileUri: string): Promise<Blob>;
}

function createDocumentMethods(readFile: PageMethods['readFile']): DocumentMethods {
  const runWithDocument = createDocumentQueue(readFile);

  let pageTaskCount = 0;

  function runWithPage<Result>(request: PageRequest, task: (page: PDFPageProxy) => Promise<Result>) {
    return runWithDocument(request.fileUri, async (document) => {
      const page = await document.getPage(request.pageIndex + 1);
      return task(page).finally(async () => {
        page.cleanup();
        if (++pageTaskCount % CACHE_LIFETIME_PAGES === 0) await document.cleanup();
      });
    });
  }

  return {
    describeDocument: (fileUri) =>
      runWithDocument(fileUri, async (document) => ({ pageCount: document.numPages })).catch(
        (error: Error) => ({
          refusal: error.name === 'PasswordException' ? 'password' : 'unreadable',
        }),
      ),

    measurePages: (fileUri) =>
      runWithDocument(fileUri, async (document) => {
        const pages = await Promise.all(
          Array.from({ length: document.numPages }, (_, index) => document.getPage(index + 1)),
        );
        return pages
          .map((page) => page.getViewport({ scale: 1 }))
          .map(({ width, height }) => ({ width, height }));
      }),

    renderPage: (request) => runWithPage(request, (page) => renderPageImage(page, request)),

    readPageText: (request) => runWithPage(request, readPageText),

    detectPage: (request) => runWithPage(request, (page) => detectPdfPage(page, request.rotation)),
  };
}

// pdf.js's worker module also uses the worker's own port, so the page sends a separate one.
self.onmessage = ({ ports: [port] }) => {
  if (!port) return;
  const page: PageMethods = createBirpc<PageMethods, DocumentMethods>(
    createDocumentMethods((fileUri) => page.readFile(fileUri)),
    {
      post: (message) => port.postMessage(message),
      on: (receive) => (port.onmessage = ({ data }) => receive(data)),
    },
  );
};
