import { randomUUID } from 'node:crypto';

import { readOwnedPiece } from './common/access';
import { defineCallable } from './common/callable';
import { collections, deriveDocumentId, runTransaction } from './common/database';
import { firestore } from './common/firebase';
import { Refusal } from './common/refusal';
import { runForEach } from './common/tasks';
import { attachFile, runWithReservedFiles } from './files/detachedFiles';
import { downloadFile, FILE_CONCURRENCY, PDF_JOB_OPTIONS, uploadFile } from './files/fileServer';
import { createStorageKey } from './files/storageKeys';
import { LAYOUT_COLLECTIONS } from './layoutRows';
import { readNewPieceOrder } from './pieces';
import { getSheetName, getSheetReference, readPieceSheets, writeSheet, type Sheet } from './sheets';

async function copyLayoutRows(source: Sheet, target: Sheet): Promise<void> {
  if (source.layoutVersion === null) return;
  const snapshots = await Promise.all(
    LAYOUT_COLLECTIONS.map((name) => getSheetReference(source).collection(name).get()),
  );
  const rows = snapshots
    .flatMap((snapshot) => snapshot.docs)
    .filter((row) => row.get('layoutVersion') === source.layoutVersion);
  if (rows.length !== source.pageCount + source.lineCount) {
    throw new Refusal('aborted', 'The piece changed while it was being copied. Try again.');
  }
  const batch = firestore.batch();
  for (const row of rows) {
    const reference = getSheetReference(target).collection(row.ref.parent.id).doc(row.id);
    batch.set(reference, { ...row.data(), partId: target.id });
  }
  await batch.commit();
}

async function copySheetContents({ source, target }: { source: Sheet; target: Sheet }): Promise<void> {
  const bytes = await downloadFile(source.storageKey);
  if (!bytes) {
    throw new Refusal(
      'not-found',
      `The PDF for ${getSheetName(source)} is missing. Replace it, then copy again.`,
    );
  }
  await uploadFile(target.storageKey, bytes);
  await copyLayoutRows(source, target);
}

/** Copies files and layout rows first; the piece and its sheets then appear in one transaction. */
export const copyPiece = defineCallable('copyPiece', PDF_JOB_OPTIONS, async (request, caller) => {
  const classId = request.targetClassId;
  const pieceId = deriveDocumentId(classId, request.requestId);
  const { piece, sheets, isAlreadyCopied } = await runTransaction(async (transaction) => ({
    piece: await readOwnedPiece(transaction, request.pieceId, caller.uid),
    sheets: await readPieceSheets(transaction, request.pieceId),
    isAlreadyCopied: (await readNewPieceOrder(transaction, { id: pieceId, classId }, caller.uid)) === null,
  }));
  if (isAlreadyCopied) return { pieceId };

  const copies = sheets.map((source) => ({
    source,
    target: { ...source, id: randomUUID(), classId, pieceId, storageKey: createStorageKey(classId) },
  }));
  const targets = copies.map(({ target }) => target);
  await runWithReservedFiles(targets, async () => {
    await runForEach(copies, copySheetContents, FILE_CONCURRENCY);
    await runTransaction(async (transaction) => {
      const order = await readNewPieceOrder(transaction, { id: pieceId, classId }, caller.uid);
      if (order === null) return;
      const { title, roadmap, removedRepeatSigns = [], lastMeasure } = piece;
      transaction.create(collections.pieces.doc(pieceId), {
        classId,
        title,
        order,
        roadmap,
        removedRepeatSigns,
        lastMeasure,
      });
      for (const target of targets) {
        writeSheet(transaction, target);
        attachFile(transaction, target);
      }
    });
  });
  return { pieceId };
});
