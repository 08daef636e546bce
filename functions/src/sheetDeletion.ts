import { getInstrumentKey, membershipSchema, partSchema, type Part, type SheetKind } from '@tactus/core';
import type { Transaction } from 'firebase-admin/firestore';

import { readOwnedPiece } from './common/access';
import { defineCallable } from './common/callable';
import { collections, parseDocuments, runTransaction } from './common/database';
import { detachFile, purgeDetachedFiles } from './files/detachedFiles';
import { FILE_JOB_OPTIONS } from './files/fileServer';
import { getPickReference } from './memberships';
import { findSheet, getSheetReference, readPieceSheets, updateLastMeasure } from './sheets';

async function readOtherInstrumentKeys(transaction: Transaction, part: Part): Promise<Set<string>> {
  const snapshot = await transaction.get(collections.parts.where('classId', '==', part.classId));
  const otherParts = parseDocuments(partSchema, snapshot).filter(({ id }) => id !== part.id);
  return new Set(otherParts.map(({ instrument }) => getInstrumentKey(instrument)));
}

/** Clears every member's choice of `part`. Reads before it writes, so it must precede other writes. */
async function unassignPart(transaction: Transaction, part: Part): Promise<void> {
  const otherInstrumentKeys = await readOtherInstrumentKeys(transaction, part);
  const memberships = parseDocuments(
    membershipSchema,
    await transaction.get(collections.memberships.where('classId', '==', part.classId)),
  );
  const picks = await transaction.getAll(...memberships.map(({ id }) => getPickReference(id, part.pieceId)));

  for (const pick of picks) {
    if (pick.get('partId') === part.id) transaction.delete(pick.ref);
  }
  for (const { id, partId, instrument } of memberships) {
    const instrumentKey = getInstrumentKey(instrument ?? '');
    if (partId !== part.id && instrumentKey !== getInstrumentKey(part.instrument)) continue;
    transaction.update(collections.memberships.doc(id), {
      partId: partId === part.id ? null : partId,
      instrument: otherInstrumentKeys.has(instrumentKey) ? instrument : null,
    });
  }
}

async function deleteSheet(kind: SheetKind, id: string, userId: string) {
  await runTransaction(async (transaction) => {
    const sheet = await findSheet(transaction, { kind, id });
    if (!sheet) return;
    const piece = await readOwnedPiece(transaction, sheet.pieceId, userId);
    const otherSheets = (await readPieceSheets(transaction, piece.id)).filter((other) => other.id !== id);

    if (sheet.kind === 'part') await unassignPart(transaction, sheet);
    updateLastMeasure(transaction, piece, otherSheets);
    detachFile(transaction, sheet);
    transaction.delete(getSheetReference(sheet));
  });
  await purgeDetachedFiles({ field: 'id', value: id });
  return {};
}

export const deletePart = defineCallable('deletePart', FILE_JOB_OPTIONS, ({ partId }, caller) =>
  deleteSheet('part', partId, caller.uid),
);

export const deleteScore = defineCallable('deleteScore', FILE_JOB_OPTIONS, ({ scoreId }, caller) =>
  deleteSheet('score', scoreId, caller.uid),
);
