import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { PageText } from '../protocol';

/** Reads the page's text layer, which is empty for a scan. */
export async function readPageText(page: PDFPageProxy): Promise<PageText> {
  const viewport = page.getViewport({ scale: 1 });
  const content = await page.getTextContent();
  const items = content.items.flatMap((item) => {
    if (!('str' in item) || item.str.trim() === '') return [];
    const [left, baseline] = viewport.convertToViewportPoint(item.transform[4], item.transform[5]);
    return [{ text: item.str, left, baseline, width: item.width, fontSize: item.height }];
  });
  return { width: viewport.width, height: viewport.height, items };
}
