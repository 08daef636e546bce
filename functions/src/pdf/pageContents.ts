// pdf.js exposes neither a page's raw content nor its resources, so this module reads them with pdf-lib.

import {
  decodePDFRawStream,
  PDFArray,
  PDFDict,
  PDFDocument,
  PDFName,
  PDFRawStream,
  type PDFObject,
  type PDFPageLeaf,
} from '@cantoo/pdf-lib';
import { UserFacingError } from '@tactus/core';

import { RESOURCE_LIMIT_MESSAGE } from './protocol';

const MAX_PAGE_CONTENT_BYTES = 64 * 1024 * 1024;

/** A name object: a slash, then everything up to white space or a delimiter. */
const NAME_PATTERN = /\/([^\0\t\n\f\r ()<>[\]{}/%]+)/g;

function readPageContent(page: PDFPageLeaf): string {
  const contents = page.Contents();
  const chunks = (contents instanceof PDFArray ? contents.asArray() : [contents])
    .map((entry) => page.context.lookup(entry))
    .filter((stream) => stream instanceof PDFRawStream)
    .map((stream) => decodePDFRawStream(stream).decode());
  const content = Buffer.concat(chunks);
  if (content.byteLength > MAX_PAGE_CONTENT_BYTES) throw new UserFacingError(RESOURCE_LIMIT_MESSAGE);
  return content.toString('latin1');
}

function inheritsPageResources(xObject: PDFObject | undefined): boolean {
  return (
    xObject instanceof PDFRawStream &&
    xObject.dict.lookup(PDFName.of('Subtype')) === PDFName.of('Form') &&
    !xObject.dict.has(PDFName.Resources)
  );
}

/** Gives the page its own resources, with only the XObjects that it names. Returns whether any was removed. */
function removeUnusedXObjects(page: PDFPageLeaf, content: string): boolean {
  const resources = page.Resources();
  const xObjects = resources?.lookupMaybe(PDFName.XObject, PDFDict);
  if (!resources || !xObjects) return false;

  const contentNames = new Set(
    Array.from(content.matchAll(NAME_PATTERN), ([, name = '']) => PDFName.of(name)),
  );
  const usedEntries = xObjects.entries().filter(([name]) => contentNames.has(name));
  if (usedEntries.length === xObjects.entries().length) return false;
  if (usedEntries.some(([name]) => inheritsPageResources(xObjects.lookup(name)))) return false;

  const ownResources = resources.clone();
  ownResources.set(PDFName.XObject, PDFDict.fromMapWithContext(new Map(usedEntries), page.context));
  page.set(PDFName.Resources, ownResources);
  return true;
}

/**
 * Decompresses each page's content, so that a decompression bomb is refused before a device opens it.
 *
 * Returns the PDF to extract pages from. Some scanners list the images of all pages in one shared resource
 * dictionary, which would copy the whole file into each extracted part; such a PDF is rewritten.
 */
export async function inspectPageContents(
  bytes: Uint8Array,
  isolatesResources: boolean,
): Promise<Uint8Array> {
  try {
    const document = await PDFDocument.load(bytes, {
      password: '',
      updateMetadata: false,
      parseSpeed: Infinity,
    });
    let isModified = false;
    for (const { node } of document.getPages()) {
      const content = readPageContent(node);
      if (isolatesResources && removeUnusedXObjects(node, content)) isModified = true;
    }
    return isModified
      ? await document.save({ updateFieldAppearances: false, objectsPerTick: Infinity })
      : bytes;
  } catch (error) {
    if (error instanceof UserFacingError) throw error;
    // pdf-lib rejects some damaged files that pdf.js, which draws the pages, repairs.
    return bytes;
  }
}
