import {
  assembleLayout,
  createBlankPages,
  lineSettingSchema,
  pageSettingSchema,
  type PageLayout,
} from '@tactus/core';
import { collection, getDocsFromServer, type Firestore } from 'firebase/firestore';
import type * as z from 'zod';

import { runOnline } from './connection';
import { parseSnapshot } from './liveQueries';
import { getSheetReference, type Sheet } from './sheets';

/** Reads the layout that `sheet` names. Throws if a newer save has replaced its rows; the caller's query retries. */
export async function fetchLayout(firestore: Firestore, sheet: Sheet): Promise<PageLayout[]> {
  if (sheet.layoutVersion === null) return createBlankPages(sheet.pageCount);

  async function fetchRows<Row>(collectionName: string, schema: z.ZodType<Row>): Promise<Row[]> {
    const snapshot = await runOnline(() =>
      getDocsFromServer(collection(getSheetReference(firestore, sheet), collectionName)),
    );
    return snapshot.docs.map((document) => parseSnapshot(schema, document));
  }

  const [pageSettings, lineSettings] = await Promise.all([
    fetchRows('pageSettings', pageSettingSchema),
    fetchRows('lineSettings', lineSettingSchema),
  ]);
  const pages = assembleLayout(sheet, { pageSettings, lineSettings });
  if (!pages)
    throw new Error(`Rows of layoutVersion ${sheet.layoutVersion} are missing from sheet ${sheet.id}`);
  return pages;
}
