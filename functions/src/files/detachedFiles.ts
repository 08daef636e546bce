// Firestore and the file server share no transaction. A `detachedFiles` record therefore tracks each file
// that no sheet refers to: from before its upload until its sheet is written, and from its sheet's deletion
// until it is purged. An interrupted call leaves the record, and a retry or the scheduled cleanup purges it.

import { MINUTE_MS, sheetKindSchema } from '@tactus/core';
import type { Transaction } from 'firebase-admin/firestore';
import pMap from 'p-map';
import * as z from 'zod';

import { collections, deleteDocuments, parseDocument, parseDocuments } from '../common/database';
import { firestore } from '../common/firebase';
import { deleteStaleRows } from '../layoutRows';
import { deleteFile, FILE_CONCURRENCY } from './fileServer';
import { getFileId } from './storageKeys';

/** Longer than any function's timeout, so the cleanup never purges a file of a running call. */
const RESERVATION_LIFETIME_MS = 60 * MINUTE_MS;

const sheetFileSchema = z.object({
  kind: sheetKindSchema,
  id: z.string(),
  classId: z.string(),
  pieceId: z.string(),
  storageKey: z.string(),
});
const detachedFileSchema = z.object({ sheet: sheetFileSchema, purgeAtMs: z.number() });

type SheetFile = z.infer<typeof sheetFileSchema>;

function getRecordReference(sheet: SheetFile) {
  return collections.detachedFiles.doc(getFileId(sheet.storageKey));
}

/** Marks the file of a sheet that `transaction` deletes or replaces as due for purging. */
export function detachFile(transaction: Transaction, sheet: SheetFile): void {
  transaction.set(getRecordReference(sheet), { sheet: sheetFileSchema.parse(sheet), purgeAtMs: 0 });
}

/** Ends the reservation of a file whose sheet `transaction` writes. */
export function attachFile(transaction: Transaction, sheet: SheetFile): void {
  transaction.delete(getRecordReference(sheet));
}

async function purgeFile(sheet: SheetFile): Promise<void> {
  await deleteStaleRows(sheet);
  await deleteDocuments(collections.markings.where('storageKey', '==', sheet.storageKey));
  await deleteFile(sheet.storageKey);
  await getRecordReference(sheet).delete();
}

/** Deletes the due files, with their layouts and markings. `filter` selects by one field of the sheet. */
export async function purgeDetachedFiles(filter?: {
  field: 'id' | 'pieceId' | 'classId';
  value: string;
}): Promise<void> {
  const query = filter
    ? collections.detachedFiles.where(`sheet.${filter.field}`, '==', filter.value)
    : collections.detachedFiles;
  const records = parseDocuments(detachedFileSchema, await query.get());
  const dueSheets = records.filter((record) => record.purgeAtMs <= Date.now()).map((record) => record.sheet);
  await pMap(dueSheets, purgeFile, { concurrency: FILE_CONCURRENCY });
}

async function purgeIfDetached(sheet: SheetFile): Promise<void> {
  const record = parseDocument(detachedFileSchema, await getRecordReference(sheet).get());
  if (record) await purgeFile(record.sheet);
}

/**
 * Reserves the files of `sheets`, runs `storeSheets`, then purges each file that it did not attach.
 * `storeSheets` must not settle while an upload is running, or that file would outlive the purge.
 */
export async function runWithReservedFiles<Result>(
  sheets: readonly SheetFile[],
  storeSheets: () => Promise<Result>,
): Promise<Result> {
  const purgeAtMs = Date.now() + RESERVATION_LIFETIME_MS;
  const batch = firestore.batch();
  for (const sheet of sheets) {
    batch.create(getRecordReference(sheet), { sheet: sheetFileSchema.parse(sheet), purgeAtMs });
  }
  await batch.commit();
  try {
    return await storeSheets();
  } finally {
    await pMap(sheets, purgeIfDetached, { concurrency: FILE_CONCURRENCY });
  }
}
