import { classNameSchema, type ClassRecord } from '@tactus/core';
import type { DocumentReference, QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import pMap from 'p-map';
import * as z from 'zod';

import { assertOwner, findClass } from './common/access';
import { defineCallable } from './common/callable';
import {
  collections,
  deleteDocuments,
  listReferences,
  parseDocuments,
  runTransaction,
} from './common/database';
import { Refusal } from './common/refusal';
import { purgeDetachedFiles } from './files/detachedFiles';
import { deleteFile, FILE_JOB_OPTIONS } from './files/fileServer';
import { LAYOUT_COLLECTIONS } from './sheets';
import { deleteUploads } from './uploads';

const DELETE_CONCURRENCY = 16;

const tombstoneSchema = z.object({ id: z.string(), membershipIds: z.array(z.string()) });

/** Ends all access to a class at once, and leaves a tombstone until `purgeDeletedClasses` has finished. */
export async function markClassDeleted(transaction: Transaction, classRecord: ClassRecord): Promise<void> {
  const memberships = await transaction.get(collections.memberships.where('classId', '==', classRecord.id));
  memberships.forEach((membership) => transaction.delete(membership.ref));
  transaction.delete(collections.joinCodes.doc(classRecord.joinCode));
  transaction.delete(collections.classes.doc(classRecord.id));
  transaction.set(collections.deletedClasses.doc(classRecord.id), {
    ownerId: classRecord.ownerId,
    membershipIds: memberships.docs.map(({ id }) => id),
  });
}

/** `recursiveDelete` removes its root even if a descendant fails, after which a retry could not find it. */
async function deleteAfterSubcollections(
  reference: DocumentReference,
  names: readonly string[],
): Promise<void> {
  await Promise.all(names.map((name) => deleteDocuments(reference.collection(name))));
  await reference.delete();
}

async function purgeSheet(sheet: QueryDocumentSnapshot): Promise<void> {
  await deleteFile(sheet.get('storageKey'));
  await deleteAfterSubcollections(sheet.ref, LAYOUT_COLLECTIONS);
}

/** Deletes personal data first, so that a file server outage does not delay it. */
async function purgeClass({ id: classId, membershipIds }: z.infer<typeof tombstoneSchema>): Promise<void> {
  const options = { concurrency: DELETE_CONCURRENCY };
  const sessions = await listReferences(collections.liveSessions.where('classId', '==', classId));
  await pMap(sessions, (session) => deleteAfterSubcollections(session, ['presence']), options);
  await pMap(
    membershipIds,
    (id) => deleteDocuments(collections.memberships.doc(id).collection('picks')),
    options,
  );
  await deleteDocuments(collections.markings.where('classId', '==', classId));
  await deleteDocuments(collections.pieces.where('classId', '==', classId));

  for (const collection of [collections.parts, collections.scoreFiles]) {
    const sheets = await collection.where('classId', '==', classId).select('storageKey').get();
    await pMap(sheets.docs, purgeSheet, options);
  }
  await deleteUploads(collections.uploads.where('classId', '==', classId));
  await purgeDetachedFiles({ field: 'classId', value: classId });
  await collections.deletedClasses.doc(classId).delete();
}

/** Purges the deleted classes of `ownerId`, or of every owner if it is omitted. */
export async function purgeDeletedClasses(ownerId?: string): Promise<void> {
  const query = ownerId
    ? collections.deletedClasses.where('ownerId', '==', ownerId)
    : collections.deletedClasses;
  for (const tombstone of parseDocuments(tombstoneSchema, await query.get())) await purgeClass(tombstone);
}

export const deleteClass = defineCallable('deleteClass', FILE_JOB_OPTIONS, async (request, caller) => {
  await runTransaction(async (transaction) => {
    const classRecord = await findClass(transaction, request.classId);
    if (!classRecord) return;
    assertOwner(classRecord, caller.uid);
    if (request.confirmedName !== classNameSchema.safeParse(classRecord.name).data) {
      throw new Refusal('failed-precondition', "That isn't the name of this class.");
    }
    await markClassDeleted(transaction, classRecord);
  });
  await purgeDeletedClasses(caller.uid);
  return {};
});
