import {
  LOCKED_PDF_MESSAGE,
  pdfByteSizeSchema,
  pdfPageCountSchema,
  UNREADABLE_PDF_MESSAGE,
  UserFacingError,
} from '@tactus/core';
import type { PageText } from '@tactus/viewer/protocol';
import type * as z from 'zod';

import type { PickedFile } from '../platform/pickedFiles';
import { viewer } from '../viewer/viewerClient';
import { listSheetStarts, proposeSheets } from './naming/proposals';

const REFUSAL_MESSAGES = { password: LOCKED_PDF_MESSAGE, unreadable: UNREADABLE_PDF_MESSAGE };
const EMPTY_PAGE_TEXT: PageText = { width: 0, height: 0, items: [] };

function assertValid(schema: z.ZodType<number>, value: number): void {
  const issue = schema.safeParse(value).error?.issues[0];
  if (issue) throw new UserFacingError(issue.message);
}

/** Reads a picked file on the device. Throws the refusal that the server would give after the transfer. */
export async function inspectFile({ name, uri: fileUri, byteSize }: PickedFile) {
  assertValid(pdfByteSizeSchema, byteSize);
  const description = await viewer.describeDocument(fileUri);
  if ('refusal' in description) throw new UserFacingError(REFUSAL_MESSAGES[description.refusal]);
  const { pageCount } = description;
  assertValid(pdfPageCountSchema, pageCount);

  const pages: PageText[] = [];
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    // The text only informs the proposed names, so a damaged text layer is no reason to refuse the file.
    pages.push(await viewer.readPageText({ fileUri, pageIndex }).catch(() => EMPTY_PAGE_TEXT));
  }
  return {
    pageCount,
    proposals: proposeSheets(pages, name),
    hasPrintedNames: listSheetStarts(pages).length > 0,
  };
}
