import { isDeepStrictEqual } from 'node:util';

import { getPlayableStructure, LIMITS, pieceSchema, playedOrder, type Piece } from '@tactus/core';
import type { Transaction } from 'firebase-admin/firestore';

import { findPiece, readOwnedClass, readOwnedPiece } from './common/access';
import { defineCallable } from './common/callable';
import { collections, deriveDocumentId, parseDocuments, runTransaction } from './common/database';
import { Refusal } from './common/refusal';
import { detachFile, purgeDetachedFiles } from './files/detachedFiles';
import { FILE_JOB_OPTIONS } from './files/fileServer';
import { getPickReference } from './memberships';
import { findSession, readIdleTransport, writeSession } from './sessions';
import { computeLastMeasure, getSheetReference, readPieceSheets } from './sheets';

async function readSortedPieces(transaction: Transaction, classId: string): Promise<Piece[]> {
  const snapshot = await transaction.get(collections.pieces.where('classId', '==', classId));
  return parseDocuments(pieceSchema, snapshot).sort((left, right) => left.order - right.order);
}

/** Returns the `order` of a piece appended to the class, or null if an earlier call created that piece. */
export async function readNewPieceOrder(
  transaction: Transaction,
  { id, classId }: Pick<Piece, 'id' | 'classId'>,
  userId: string,
): Promise<number | null> {
  await readOwnedClass(transaction, classId, userId);
  const pieces = await readSortedPieces(transaction, classId);
  if (pieces.some((piece) => piece.id === id)) return null;
  if (pieces.length >= LIMITS.piecesPerClass) {
    throw new Refusal('resource-exhausted', `A class can have ${LIMITS.piecesPerClass} pieces at most.`);
  }
  return (pieces.at(-1)?.order ?? -1) + 1;
}

export function createEmptyPiece(
  transaction: Transaction,
  { id, ...fields }: Omit<Piece, 'roadmap' | 'lastMeasure'>,
): void {
  transaction.create(collections.pieces.doc(id), { ...fields, roadmap: {}, lastMeasure: 0 });
}

export const createPiece = defineCallable('createPiece', {}, ({ requestId, classId, title }, caller) =>
  runTransaction(async (transaction) => {
    const id = deriveDocumentId(classId, requestId);
    const order = await readNewPieceOrder(transaction, { id, classId }, caller.uid);
    if (order !== null) createEmptyPiece(transaction, { id, classId, title, order });
    return { pieceId: id };
  }),
);

export const saveRoadmap = defineCallable('saveRoadmap', {}, (request, caller) =>
  runTransaction(async (transaction) => {
    const { pieceId, roadmap, removedRepeatSigns, baseRoadmap } = request;
    const piece = await readOwnedPiece(transaction, pieceId, caller.uid);
    const isAlreadySaved = isDeepStrictEqual(piece.roadmap, roadmap);
    if (baseRoadmap && !isAlreadySaved && !isDeepStrictEqual(piece.roadmap, baseRoadmap)) {
      throw new Refusal('aborted', 'This roadmap was changed on another device.');
    }
    const lastMeasure = computeLastMeasure(roadmap, await readPieceSheets(transaction, pieceId));
    // Throws a `RoadmapError` if the roadmap cannot be played.
    playedOrder(roadmap, getPlayableStructure({ roadmap, lastMeasure }).lastMeasure);
    transaction.update(collections.pieces.doc(pieceId), { roadmap, removedRepeatSigns, lastMeasure });
    return {};
  }),
);

/** Moves the session if it is on `fromPiece`. Reads before it writes, so it must precede other writes. */
async function moveSession(
  transaction: Transaction,
  sessionId: string | null,
  fromPiece: Piece,
  toPiece: Piece,
) {
  const session = await findSession(transaction, sessionId);
  if (session?.pieceId !== fromPiece.id) return;
  // `updatedAt` is unchanged, so that a session past its idle limit does not reopen.
  writeSession(transaction, {
    ...session,
    ...(await readIdleTransport(transaction, toPiece)),
    pieceId: toPiece.id,
    sequence: session.sequence + 1,
  });
}

async function deletePieceRecords(transaction: Transaction, piece: Piece, userId: string): Promise<void> {
  const { liveSessionId } = await readOwnedClass(transaction, piece.classId, userId);
  const otherPiece = (await readSortedPieces(transaction, piece.classId)).find(({ id }) => id !== piece.id);
  if (!otherPiece) {
    throw new Refusal(
      'failed-precondition',
      'A class needs at least one piece. Add another before deleting this one.',
    );
  }
  const sheets = await readPieceSheets(transaction, piece.id);
  const memberships = await transaction.get(collections.memberships.where('classId', '==', piece.classId));

  await moveSession(transaction, liveSessionId, piece, otherPiece);
  const sheetIds = new Set(sheets.map(({ id }) => id));
  for (const membership of memberships.docs) {
    transaction.delete(getPickReference(membership.id, piece.id));
    if (sheetIds.has(membership.get('partId'))) transaction.update(membership.ref, { partId: null });
  }
  for (const sheet of sheets) {
    detachFile(transaction, sheet);
    transaction.delete(getSheetReference(sheet));
  }
  transaction.delete(collections.pieces.doc(piece.id));
}

export const deletePiece = defineCallable('deletePiece', FILE_JOB_OPTIONS, async ({ pieceId }, caller) => {
  await runTransaction(async (transaction) => {
    const piece = await findPiece(transaction, pieceId);
    if (piece) await deletePieceRecords(transaction, piece, caller.uid);
  });
  await purgeDetachedFiles({ field: 'pieceId', value: pieceId });
  return {};
});
