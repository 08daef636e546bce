import { isStagingKey, MINUTE_MS, sheetKindSchema } from '@tactus/core';
import type { Query, Transaction } from 'firebase-admin/firestore';
import pMap from 'p-map';
import * as z from 'zod';

import { getMembershipReference, readOwnedClass } from './common/access';
import { defineCallable } from './common/callable';
import {
  collections,
  deriveDocumentId,
  listReferences,
  parseDocument,
  runTransaction,
} from './common/database';
import { Refusal } from './common/refusal';
import { createSignedUrl, deleteFile, FILE_CONCURRENCY, FILE_SERVER_SECRETS } from './files/fileServer';
import { findClassId, getFileId, getStagingKey } from './files/storageKeys';

/** How long after `beginUpload` the staging key can be signed and finalized. */
const UPLOAD_LIFETIME_MS = 2 * 60 * MINUTE_MS;

/** Exceeds the lifetime, so that a PUT that began just before the expiry has ended. */
const UPLOAD_RETENTION_MS = UPLOAD_LIFETIME_MS + 60 * MINUTE_MS;

const uploadSchema = z.object({
  id: z.string(),
  userId: z.string(),
  classId: z.string(),
  byteSize: z.number(),
  startedAtMs: z.number(),
  /** The result of `finalizeUpload`, kept for its retries. */
  sheets: z
    .array(z.object({ kind: sheetKindSchema, id: z.string(), storageKey: z.string(), pageCount: z.number() }))
    .optional(),
});

export type Upload = z.infer<typeof uploadSchema>;

export async function readOwnUpload(
  transaction: Transaction,
  stagingKey: string,
  userId: string,
): Promise<Upload> {
  const snapshot = await transaction.get(collections.uploads.doc(getFileId(stagingKey)));
  const upload = parseDocument(uploadSchema, snapshot);
  if (upload?.userId !== userId || getStagingKey(upload.id) !== stagingKey) {
    throw new Refusal('permission-denied', "This upload isn't available. Upload the file again.");
  }
  if (Date.now() - upload.startedAtMs >= UPLOAD_LIFETIME_MS) {
    throw new Refusal('failed-precondition', 'This upload took too long. Upload the file again.');
  }
  return upload;
}

/** Deletes the uploads that match `query`, each record after its staging file. */
export async function deleteUploads(query: Query): Promise<void> {
  await pMap(
    await listReferences(query),
    async (reference) => {
      await deleteFile(getStagingKey(reference.id));
      await reference.delete();
    },
    { concurrency: FILE_CONCURRENCY },
  );
}

export function deleteExpiredUploads(): Promise<void> {
  return deleteUploads(collections.uploads.where('startedAtMs', '<=', Date.now() - UPLOAD_RETENTION_MS));
}

export const beginUpload = defineCallable('beginUpload', {}, ({ requestId, classId, byteSize }, caller) =>
  runTransaction(async (transaction) => {
    await readOwnedClass(transaction, classId, caller.uid);
    const uploadId = deriveDocumentId(classId, requestId);
    const fields = { userId: caller.uid, classId, byteSize, startedAtMs: Date.now() };
    transaction.set(collections.uploads.doc(uploadId), fields, { merge: true });
    return { stagingKey: getStagingKey(uploadId) };
  }),
);

export const signUrl = defineCallable(
  'signUrl',
  { secrets: FILE_SERVER_SECRETS },
  async ({ storageKey, method }, caller) => {
    if (isStagingKey(storageKey)) {
      const upload = await runTransaction((transaction) =>
        readOwnUpload(transaction, storageKey, caller.uid),
      );
      return { url: await createSignedUrl(method, storageKey, upload.byteSize) };
    }
    const classId = findClassId(storageKey);
    const isMember =
      classId !== undefined && (await getMembershipReference(classId, caller.uid).get()).exists;
    if (method !== 'GET' || !isMember)
      throw new Refusal('permission-denied', "You don't have access to this file.");
    return { url: await createSignedUrl(method, storageKey) };
  },
);
