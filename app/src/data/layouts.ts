import {
  assembleLayout,
  createBlankPages,
  getLastMeasure,
  lineSettingSchema,
  pageSettingSchema,
  pieceSchema,
  scoreFileSchema,
  type LayoutBase,
  type LayoutSettings,
  type PageLayout,
  type Piece,
} from '@tactus/core';
import { queryOptions } from '@tanstack/react-query';
import {
  collection,
  doc,
  getDocsFromServer,
  runTransaction,
  serverTimestamp,
  type Firestore,
  type Transaction,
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

export interface LayoutEdit extends Layout {
  requestId: string;
  base: LayoutBase;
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
export function saveLayout(functions: Functions, sheet: Sheet, edit: LayoutEdit): Promise<void> {
  return sendLayout(functions, sheet, edit, true);
}

/** Saves an unconfirmed layout, unless the sheet has received a layout or another file since it was read. */
export function saveDetectedLayout(functions: Functions, sheet: Sheet, layout: Layout): Promise<void> {
  return sendLayout(functions, sheet, layout, false);
}

/**
 * Marks the layouts of `confirmedSheets` as set up, and gives `beatsPerMeasure` to every sheet that was not.
 * A sheet that has since been set up is left unchanged, and one with another layout or file is not confirmed.
 */
export async function confirmLayouts(
  firestore: Firestore,
  { piece, sheets }: PieceSheets,
  confirmedSheets: Sheet[],
  beatsPerMeasure: number,
): Promise<void> {
  const pieceReference = doc(firestore, 'pieces', piece.id);

  async function updateSheets(transaction: Transaction): Promise<void> {
    const [pieceSnapshot, ...sheetSnapshots] = await Promise.all([
      transaction.get(pieceReference),
      ...sheets.map((sheet) => transaction.get(getSheetReference(firestore, sheet))),
    ]);
    const measureCounts: number[] = [];
    for (const snapshot of sheetSnapshots) {
      const stored = parseSnapshot(scoreFileSchema, snapshot);
      const isConfirmed = confirmedSheets.some(
        ({ id, layoutVersion }) => id === stored.id && layoutVersion === stored.layoutVersion,
      );
      if (stored.setupComplete || isConfirmed) measureCounts.push(stored.measureCount);
      if (stored.setupComplete) continue;
      transaction.update(snapshot.ref, {
        setupComplete: isConfirmed,
        beatsPerMeasure,
        updatedAt: serverTimestamp(),
      });
    }
    const { roadmap } = parseSnapshot(pieceSchema, pieceSnapshot);
    transaction.update(pieceReference, { lastMeasure: getLastMeasure(roadmap, measureCounts) });
  }

  await runOnline(() => runTransaction(firestore, updateSheets));
}
