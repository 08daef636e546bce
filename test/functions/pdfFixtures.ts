import { randomBytes } from 'node:crypto';
import { constants, deflateRawSync, deflateSync } from 'node:zlib';

import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

export const IMAGE_BYTES = 40_000;

/** Page N has the text "Page N". */
export async function createPdf(pageCount: number, editDocument?: (document: PDFDocument) => void) {
  const document = await PDFDocument.create();
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    document.addPage().drawText(`Page ${pageNumber}`, { x: 50, y: 50 });
  }
  editDocument?.(document);
  return Buffer.from(await document.save());
}

export function createEncryptedPdf(userPassword: string) {
  return createPdf(3, (document) =>
    document.encrypt({ ownerPassword: 'owner', userPassword, permissions: { printing: false } }),
  );
}

/** Each of three pages draws one image, and all of them share one resource dictionary. */
export function createSharedResourcesPdf() {
  return createPdf(3, (document) => {
    const { context } = document;
    const imageFields = {
      Subtype: 'Image',
      Width: 200,
      Height: 200,
      BitsPerComponent: 8,
      ColorSpace: 'DeviceGray',
    };
    const images = context.obj({});
    const resources = context.register(context.obj({ XObject: images }));
    document.getPages().forEach(({ node }, index) => {
      images.set(
        PDFName.of(`Image${index}`),
        context.register(context.stream(randomBytes(IMAGE_BYTES), imageFields)),
      );
      node.set(PDFName.Resources, resources);
      node.set(PDFName.Contents, context.register(context.stream(`200 0 0 200 0 0 cm /Image${index} Do`)));
    });
  });
}

/** Returns a small PDF whose page content inflates to `mebibyteCount` MiB of spaces. */
export function createDecompressionBomb(mebibyteCount: number) {
  const block = deflateRawSync(Buffer.alloc(1024 * 1024, ' '), { finishFlush: constants.Z_FULL_FLUSH });
  const emptyStream = deflateSync('');
  const [header, trailer] = [emptyStream.subarray(0, 2), emptyStream.subarray(2)];
  const content = Buffer.concat([header, ...Array(mebibyteCount).fill(block), trailer]);
  return createPdf(1, (document) => {
    const stream = document.context.stream(content, { Filter: 'FlateDecode' });
    document.getPage(0).node.set(PDFName.Contents, document.context.register(stream));
  });
}

/** Returns a one-page PDF of exactly `byteSize` bytes. */
export async function createPaddedPdf(byteSize: number) {
  const pdf = await createPdf(1, ({ context }) =>
    context.register(context.stream(Buffer.alloc(byteSize - 1500))),
  );
  return Buffer.concat([pdf, Buffer.alloc(byteSize - pdf.length, '\n')]);
}

export async function readPageTexts(bytes: Uint8Array) {
  const document = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const texts = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
    const { items } = await (await document.getPage(pageNumber)).getTextContent();
    texts.push(items.map((item) => ('str' in item ? item.str : '')).join(''));
  }
  await document.destroy();
  return texts;
}
