import { randomUUID } from 'node:crypto';

import {
  DEFAULT_BEATS_PER_MEASURE,
  DEFAULT_LINES_PER_PAGE,
  getItem,
  type ParsedRequest,
  type Piece,
} from '@tactus/core';
import type { Transaction } from 'firebase-admin/firestore';

import { readClassPiece, readOwnedClass } from './common/access';
import { defineCallable } from './common/callable';
import { collections, runTransaction } from './common/database';
import { Refusal } from './common/refusal';
import { runForEach } from './common/tasks';
import { attachFile, detachFile, purgeDetachedFiles, runWithReservedFiles } from './files/detachedFiles';
import { deleteFile, downloadFile, FILE_CONCURRENCY, PDF_JOB_OPTIONS, uploadFile } from './files/fileServer';
import { createStorageKey } from './files/storageKeys';
import { parsePdf } from './pdf/parsePdf';
import type { ParsedPdf } from './pdf/protocol';
import { getSheetReference, readPieceSheets, updateLastMeasure, writeSheet, type Sheet } from './sheets';
import { findReplacedSheet, planOutputs, type Output } from './uploadOutputs';
import { readOwnUpload, type Upload } from './uploads';

type FinalizeRequest = ParsedRequest<'finalizeUpload'>;

async function readPlan(transaction: Transaction, request: FinalizeRequest, upload: Upload) {
  await readOwnedClass(transaction, upload.classId, upload.userId);
  const piece = await readClassPiece(transaction, request.pieceId, upload.classId);
  return { piece, ...planOutputs(request.outputs, await readPieceSheets(transaction, piece.id)) };
}

function buildSheet(output: Output, pdf: ParsedPdf, piece: Piece, replacedSheet: Sheet | undefined): Sheet {
  const fields = {
    id: replacedSheet?.id ?? randomUUID(),
    classId: piece.classId,
    pieceId: piece.id,
    storageKey: createStorageKey(piece.classId),
    byteSize: pdf.bytes.byteLength,
    pageCount: pdf.pageCount,
    orientation: pdf.orientation,
    linesPerPage: DEFAULT_LINES_PER_PAGE,
    beatsPerMeasure: replacedSheet?.beatsPerMeasure ?? DEFAULT_BEATS_PER_MEASURE,
    setupComplete: false,
    layoutVersion: null,
    lineCount: 0,
    measureCount: 0,
    uploadedAt: Date.now(),
    updatedAt: Date.now(),
  };
  return output.kind === 'part'
    ? { ...fields, kind: 'part', instrument: output.instrument }
    : { ...fields, kind: 'score' };
}

/** Validates the outputs again, because the piece may have changed while the PDF was parsed. */
function commitSheets(request: FinalizeRequest, userId: string, newSheets: readonly Sheet[]) {
  return runTransaction(async (transaction) => {
    const upload = await readOwnUpload(transaction, request.stagingKey, userId);
    if (upload.sheets) return upload.sheets;
    const { piece, replacedSheets, keptSheets } = await readPlan(transaction, request, upload);

    for (const sheet of replacedSheets) {
      detachFile(transaction, sheet);
      // A score that a concurrent upload added has an ID that no new sheet overwrites.
      if (!newSheets.some(({ id }) => id === sheet.id)) transaction.delete(getSheetReference(sheet));
    }
    for (const sheet of newSheets) {
      writeSheet(transaction, sheet);
      attachFile(transaction, sheet);
    }
    if (replacedSheets.length > 0) updateLastMeasure(transaction, piece, keptSheets);
    const sheets = newSheets.map(({ kind, id, storageKey, pageCount }) => ({
      kind,
      id,
      storageKey,
      pageCount,
    }));
    transaction.update(collections.uploads.doc(upload.id), { sheets });
    return sheets;
  });
}

async function createSheets(request: FinalizeRequest, upload: Upload) {
  const { piece, replacedSheets } = await runTransaction((transaction) =>
    readPlan(transaction, request, upload),
  );
  const bytes = await downloadFile(request.stagingKey);
  if (bytes?.byteLength !== upload.byteSize) {
    throw new Refusal('failed-precondition', "The upload didn't finish. Upload the file again.");
  }
  const pdfs = await parsePdf({ bytes, pageRanges: request.outputs.map(({ pageRange }) => pageRange) });
  const files = request.outputs.map((output, index) => {
    const pdf = getItem(pdfs, index);
    return { pdf, sheet: buildSheet(output, pdf, piece, findReplacedSheet(output, replacedSheets)) };
  });
  const newSheets = files.map(({ sheet }) => sheet);
  return runWithReservedFiles(newSheets, async () => {
    await runForEach(files, ({ sheet, pdf }) => uploadFile(sheet.storageKey, pdf.bytes), FILE_CONCURRENCY);
    return commitSheets(request, upload.userId, newSheets);
  });
}

export const finalizeUpload = defineCallable('finalizeUpload', PDF_JOB_OPTIONS, async (request, caller) => {
  const readUpload = () =>
    runTransaction((transaction) => readOwnUpload(transaction, request.stagingKey, caller.uid));

  /** Returns the result of a concurrent duplicate call if it succeeded first; otherwise rethrows. */
  async function handleFailure(error: unknown) {
    const { sheets } = await readUpload();
    if (sheets) return sheets;
    const isPermanent = error instanceof Refusal && error.code !== 'unavailable';
    if (isPermanent) await deleteFile(request.stagingKey);
    throw error;
  }

  const upload = await readUpload();
  const sheets = upload.sheets ?? (await createSheets(request, upload).catch(handleFailure));
  await Promise.all([
    deleteFile(request.stagingKey),
    purgeDetachedFiles({ field: 'pieceId', value: request.pieceId }),
  ]);
  return { sheets };
});
