import { randomUUID } from 'node:crypto';

import {
  countMeasures,
  createLayoutRows,
  getLastMeasure,
  getLineSettingId,
  getPageSettingId,
  LIMITS,
  type LayoutRows,
  type ParsedRequest,
  type Piece,
} from '@tactus/core';
import type { Transaction } from 'firebase-admin/firestore';

import { readOwnedPiece } from './common/access';
import { defineCallable } from './common/callable';
import { runTransaction } from './common/database';
import { Refusal } from './common/refusal';
import { listLayoutRows } from './layoutRows';
import {
  findSheet,
  getSheetName,
  getSheetReference,
  readPieceSheets,
  updateLastMeasure,
  writeSheet,
  type Sheet,
} from './sheets';

type LayoutRequest = ParsedRequest<'saveLayout'>;

function validateLayout({ storageKey, pages }: LayoutRequest, sheet: Sheet, piece: Piece): void {
  if (storageKey !== sheet.storageKey || pages.length !== sheet.pageCount) {
    throw new Refusal('failed-precondition', 'This PDF has been replaced. Go back and set up the new one.');
  }
  const measureCount = countMeasures(pages);
  if (getLastMeasure(piece.roadmap, [measureCount]) > LIMITS.measuresPerPiece) {
    throw new Refusal(
      'resource-exhausted',
      `A piece can have ${LIMITS.measuresPerPiece} measures at most, and ${getSheetName(sheet)} has ${measureCount}.`,
    );
  }
}

/** Returns whether `request` would overwrite a change that the instructor made after `request.base`. */
function hasConflict({ base, settings }: LayoutRequest, sheet: Sheet): boolean {
  if (!base) return false;
  const isDetectedLayout = !sheet.setupComplete && sheet.measureCount > 0;
  const hasNewerLayout = sheet.layoutVersion !== base.layoutVersion && !isDetectedLayout;
  const hasNewerMeter = ![base.beatsPerMeasure, settings.beatsPerMeasure].includes(sheet.beatsPerMeasure);
  return hasNewerLayout || hasNewerMeter;
}

async function replaceRows(transaction: Transaction, sheet: Sheet, rows: LayoutRows): Promise<void> {
  const reference = getSheetReference(sheet);
  const rowsByPath = new Map<string, object>();
  for (const row of rows.pageSettings)
    rowsByPath.set(`${reference.path}/pageSettings/${getPageSettingId(row)}`, row);
  for (const row of rows.lineSettings)
    rowsByPath.set(`${reference.path}/lineSettings/${getLineSettingId(row)}`, row);

  for (const { ref } of await listLayoutRows(sheet)) {
    if (!rowsByPath.has(ref.path)) transaction.delete(ref);
  }
  for (const [path, row] of rowsByPath) transaction.set(reference.firestore.doc(path), row);
}

async function writeLayout(transaction: Transaction, request: LayoutRequest, userId: string): Promise<void> {
  const sheet = await findSheet(transaction, { kind: request.kind, id: request.sheetId });
  if (!sheet) throw new Refusal('not-found', 'This music has been deleted.');
  const piece = await readOwnedPiece(transaction, sheet.pieceId, userId);
  const isAwaitingLayout = sheet.layoutVersion === null && sheet.storageKey === request.storageKey;
  if (!request.isConfirmed && !isAwaitingLayout) return;
  const layoutVersion = request.requestId ?? randomUUID();
  if (sheet.layoutVersion === layoutVersion) return;
  validateLayout(request, sheet, piece);
  if (hasConflict(request, sheet)) throw new Refusal('aborted', 'This setup was changed on another device.');

  const rows = createLayoutRows(request.pages, sheet.id, layoutVersion);
  const measureCount = countMeasures(request.pages);
  const savedSheet: Sheet = {
    ...sheet,
    ...request.settings,
    layoutVersion,
    lineCount: rows.lineSettings.length,
    measureCount,
    setupComplete: request.isConfirmed && measureCount > 0,
    updatedAt: Date.now(),
  };
  if (request.isConfirmed) {
    const otherSheets = (await readPieceSheets(transaction, piece.id)).filter(({ id }) => id !== sheet.id);
    updateLastMeasure(transaction, piece, [...otherSheets, savedSheet]);
  }
  writeSheet(transaction, savedSheet);
  await replaceRows(transaction, sheet, rows);
}

/** The rules also accept a layout as a client's batch, but they are evaluated once for each of its rows. */
export const saveLayout = defineCallable('saveLayout', { memory: '1GiB' }, async (request, caller) => {
  await runTransaction((transaction) => writeLayout(transaction, request, caller.uid));
  return {};
});
