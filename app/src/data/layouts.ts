import {
  assembleLayout,
  countMeasures,
  createBlankPages,
  createLayoutRows,
  getLastMeasure,
  getLineSettingId,
  getPageSettingId,
  LIMITS,
  lineSettingSchema,
  pageSettingSchema,
  UserFacingError,
  type LayoutSettings,
  type PageLayout,
  type Piece,
} from '@tactus/core';
import { queryOptions } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import {
  collection,
  doc,
  getDocsFromServer,
  runTransaction,
  serverTimestamp,
  writeBatch,
  type Firestore,
  type Transaction,
} from 'firebase/firestore';
import type * as z from 'zod';

import { runOnline } from './connection';
import { parseSnapshot } from './liveQueries';
import { getSheetReference, type Sheet } from './sheets';

const COMMIT_TIMEOUT_MS = 20_000;
const TIMEOUT_PER_ROW_MS = 20;

export interface Layout {
  settings: LayoutSettings;
  pages: PageLayout[];
}

/** A piece with its score and all of its parts. */
export interface PieceSheets {
  piece: Piece;
  sheets: Sheet[];
}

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

export function createLayoutQuery(firestore: Firestore, sheet: Sheet) {
  return queryOptions({
    queryKey: ['layout', sheet.storageKey, sheet.layoutVersion],
    queryFn: () => fetchLayout(firestore, sheet),
    staleTime: Infinity,
  });
}

/** Builds the sheet's fields and the rows of a new layout version. Throws if the layout exceeds a limit. */
function createLayoutWrites(firestore: Firestore, piece: Piece, sheet: Sheet, { settings, pages }: Layout) {
  const measureCount = countMeasures(pages);
  if (getLastMeasure(piece.roadmap, [measureCount]) > LIMITS.measuresPerPiece) {
    throw new UserFacingError(
      `A piece can have ${LIMITS.measuresPerPiece} measures at most. ${sheet.instrument} has ${measureCount}.`,
    );
  }
  const sheetReference = getSheetReference(firestore, sheet);
  const layoutVersion = randomUUID();
  const { pageSettings, lineSettings } = createLayoutRows(pages, sheet.id, layoutVersion);
  const lineCount = lineSettings.length;
  return {
    sheetReference,
    sheetFields: { ...settings, layoutVersion, lineCount, measureCount, updatedAt: serverTimestamp() },
    rows: [
      ...pageSettings.map((row) => ({
        row,
        reference: doc(sheetReference, 'pageSettings', getPageSettingId(row)),
      })),
      ...lineSettings.map((row) => ({
        row,
        reference: doc(sheetReference, 'lineSettings', getLineSettingId(row)),
      })),
    ],
  };
}

/**
 * Commits a layout's writes atomically. A `WriteBatch` would first be applied to the SDK's local cache, which
 * blocks the JavaScript thread for a time that is quadratic in `rowCount`.
 */
function commitLayout(
  firestore: Firestore,
  rowCount: number,
  write: (transaction: Transaction) => Promise<void>,
) {
  return runOnline(() => runTransaction(firestore, write), COMMIT_TIMEOUT_MS + rowCount * TIMEOUT_PER_ROW_MS);
}

/** Returns the piece's last measure once `changedSheets` have replaced their earlier versions. */
function computeLastMeasure({ piece, sheets }: PieceSheets, changedSheets: Sheet[]): number {
  const measureCounts = sheets
    .map((sheet) => changedSheets.find(({ id }) => id === sheet.id) ?? sheet)
    .filter((sheet) => sheet.setupComplete)
    .map((sheet) => sheet.measureCount);
  return getLastMeasure(piece.roadmap, measureCounts);
}

/** Saves the instructor's layout. One without lines stores its rotations and leaves `setupComplete` false. */
export async function saveLayout(
  firestore: Firestore,
  pieceSheets: PieceSheets,
  sheet: Sheet,
  layout: Layout,
): Promise<void> {
  const { piece } = pieceSheets;
  const { sheetReference, sheetFields, rows } = createLayoutWrites(firestore, piece, sheet, layout);
  const { measureCount } = sheetFields;
  const setupComplete = measureCount > 0;
  const lastMeasure = computeLastMeasure(pieceSheets, [{ ...sheet, setupComplete, measureCount }]);

  const storedLines = await runOnline(() => getDocsFromServer(collection(sheetReference, 'lineSettings')));
  const rowPaths = new Set(rows.map(({ reference }) => reference.path));
  const staleLines = storedLines.docs.filter(({ ref }) => !rowPaths.has(ref.path));

  await commitLayout(firestore, rows.length, async (transaction) => {
    transaction.update(sheetReference, { ...sheetFields, setupComplete });
    for (const { reference, row } of rows) transaction.set(reference, row);
    for (const { ref } of staleLines) transaction.delete(ref);
    transaction.update(doc(firestore, 'pieces', piece.id), { lastMeasure });
  });
}

/** Saves an unconfirmed layout, unless the sheet has received a layout or another file since it was read. */
export async function saveDetectedLayout(
  firestore: Firestore,
  piece: Piece,
  sheet: Sheet,
  layout: Layout,
): Promise<void> {
  const { sheetReference, sheetFields, rows } = createLayoutWrites(firestore, piece, sheet, layout);
  await commitLayout(firestore, rows.length, async (transaction) => {
    const storedSheet = await transaction.get(sheetReference);
    if (storedSheet.get('layoutVersion') !== null || storedSheet.get('storageKey') !== sheet.storageKey)
      return;
    transaction.update(sheetReference, sheetFields);
    for (const { reference, row } of rows) transaction.set(reference, row);
  });
}

/** Marks the saved layouts of `sheets` as set up, and gives `beatsPerMeasure` to every sheet that was not. */
export async function confirmLayouts(
  firestore: Firestore,
  pieceSheets: PieceSheets,
  sheets: Sheet[],
  beatsPerMeasure: number,
): Promise<void> {
  const confirmedSheets = sheets.map((sheet) => ({ ...sheet, setupComplete: true }));
  const lastMeasure = computeLastMeasure(pieceSheets, confirmedSheets);
  const batch = writeBatch(firestore);
  for (const sheet of pieceSheets.sheets.filter(({ setupComplete }) => !setupComplete)) {
    const setupComplete = sheets.some(({ id }) => id === sheet.id);
    batch.update(getSheetReference(firestore, sheet), {
      setupComplete,
      beatsPerMeasure,
      updatedAt: serverTimestamp(),
    });
  }
  batch.update(doc(firestore, 'pieces', pieceSheets.piece.id), { lastMeasure });
  await runOnline(() => batch.commit());
}
