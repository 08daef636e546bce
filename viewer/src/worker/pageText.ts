import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { PageText } from '../protocol';

type TextContent = Awaited<ReturnType<PDFPageProxy['getTextContent']>>;

/** Replaces `getTextContent`, which uses `for await` on a ReadableStream and so throws in WebKit. */
async function readContentItems(page: PDFPageProxy): Promise<TextContent['items']> {
  const chunks: TextContent[] = [];
  await page
    .streamTextContent()
    .pipeTo(new WritableStream<TextContent>({ write: (chunk) => void chunks.push(chunk) }));
  return chunks.flatMap((chunk) => chunk.items);
}

/** Reads the page's text layer, which is empty for a scan. */
export async function readPageText(page: PDFPageProxy): Promise<PageText> {
  const viewport = page.getViewport({ scale: 1 });
  const contentItems = await readContentItems(page);
  const items = contentItems.flatMap((item) => {
    if (!('str' in item) || item.str.trim() === '') return [];
    const [left, baseline] = viewport.convertToViewportPoint(item.transform[4], item.transform[5]);
    return [{ text: item.str, left, baseline, width: item.width, fontSize: item.height }];
  });
  return { width: viewport.width, height: viewport.height, items };
}
