import {
  assembleLayout,
  createBlankPages,
  getLastMeasure,
  lineSettingSchema,
  pageSettingSchema,
  type LayoutSettings,
  type PageLayout,
  type Piece,
} from '@tactus/core';
import { queryOptions } from '@tanstack/react-query';
import {
  collection,
  doc,
  getDocsFromServer,
  serverTimestamp,
  writeBatch,
  type Firestore,
} from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type * as z from 'zod';

import { callFunction } from './callables';
import { runOnline } from './connection';
import { parseSnapshot } from './liveQueries';
import { getSheetReference, type Sheet } from './sheets';

const BASE_TIMEOUT_MS = 30_000;
const TIMEOUT_PER_PAGE_MS = 200;

export interface Layout {
  settings: LayoutSettings;
  pages: PageLayout[];
}

/** A piece with its score and all of its parts. */
export interface PieceSheets {
  piece: Piece;
  sheets: Sheet[];
}

function getTransferTimeoutMs(sheet: Sheet): number {
  return BASE_TIMEOUT_MS + sheet.pageCount * TIMEOUT_PER_PAGE_MS;
}

/** Reads the layout that `sheet` names. Throws if a newer save has replaced its rows; the caller's query retries. */
export async function fetchLayout(firestore: Firestore, sheet: Sheet): Promise<PageLayout[]> {
  if (sheet.layoutVersion === null) return createBlankPages(sheet.pageCount);

  async function fetchRows<Row>(collectionName: string, schema: z.ZodType<Row>): Promise<Row[]> {
    const snapshot = await runOnline(
      () => getDocsFromServer(collection(getSheetReference(firestore, sheet), collectionName)),
      getTransferTimeoutMs(sheet),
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

export function createLayoutQuery(firestore: Firestore, sheet: Sheet) {
  return queryOptions({
    queryKey: ['layout', sheet.storageKey, sheet.layoutVersion],
    queryFn: () => fetchLayout(firestore, sheet),
    staleTime: Infinity,
  });
}

async function sendLayout(
  functions: Functions,
  sheet: Sheet,
  layout: Layout,
  isConfirmed: boolean,
): Promise<void> {
  const request = {
    ...layout,
    kind: sheet.kind,
    sheetId: sheet.id,
    storageKey: sheet.storageKey,
    isConfirmed,
  };
  await callFunction(functions, 'saveLayout', request, getTransferTimeoutMs(sheet));
}

/** Saves the instructor's layout. One without lines stores its rotations and leaves `setupComplete` false. */
export function saveLayout(functions: Functions, sheet: Sheet, layout: Layout): Promise<void> {
  return sendLayout(functions, sheet, layout, true);
}

/** Saves an unconfirmed layout, unless the sheet has received a layout or another file since it was read. */
export function saveDetectedLayout(functions: Functions, sheet: Sheet, layout: Layout): Promise<void> {
  return sendLayout(functions, sheet, layout, false);
}

/** Marks the saved layouts of `sheets` as set up, and gives `beatsPerMeasure` to every sheet that was not. */
export async function confirmLayouts(
  firestore: Firestore,
  pieceSheets: PieceSheets,
  sheets: Sheet[],
  beatsPerMeasure: number,
): Promise<void> {
  const isConfirmed = (sheet: Sheet) => sheets.some(({ id }) => id === sheet.id);
  const measureCounts = pieceSheets.sheets
    .filter((sheet) => sheet.setupComplete || isConfirmed(sheet))
    .map((sheet) => sheet.measureCount);
  const lastMeasure = getLastMeasure(pieceSheets.piece.roadmap, measureCounts);
  const batch = writeBatch(firestore);
  for (const sheet of pieceSheets.sheets.filter(({ setupComplete }) => !setupComplete)) {
    batch.update(getSheetReference(firestore, sheet), {
      setupComplete: isConfirmed(sheet),
      beatsPerMeasure,
      updatedAt: serverTimestamp(),
    });
  }
  batch.update(doc(firestore, 'pieces', pieceSheets.piece.id), { lastMeasure });
  await runOnline(() => batch.commit());
}
