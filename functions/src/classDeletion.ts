import { classNameSchema, type ClassRecord } from '@tactus/core';
import {
  FieldPath,
  type DocumentReference,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import pMap from 'p-map';

import { assertOwner, findClass, getMembershipReference } from './common/access';
import { defineCallable } from './common/callable';
import { collections, deleteDocuments, listReferences, runTransaction } from './common/database';
import { firestore } from './common/firebase';
import { Refusal } from './common/refusal';
import { runForEach } from './common/tasks';
import { purgeDetachedFiles } from './files/detachedFiles';
import { deleteFile, FILE_JOB_OPTIONS } from './files/fileServer';
import { LAYOUT_COLLECTIONS } from './layoutRows';
import { deleteUploads } from './uploads';

const DELETE_CONCURRENCY = 16;

/** Ends all access to a class at once, and leaves a tombstone until `purgeDeletedClasses` has finished. */
export async function markClassDeleted(transaction: Transaction, classRecord: ClassRecord): Promise<void> {
  const memberships = await transaction.get(collections.memberships.where('classId', '==', classRecord.id));
  memberships.forEach((membership) => transaction.delete(membership.ref));
  transaction.delete(collections.joinCodes.doc(classRecord.joinCode));
  transaction.delete(collections.classes.doc(classRecord.id));
  transaction.set(collections.deletedClasses.doc(classRecord.id), { ownerId: classRecord.ownerId });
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

/** Selects by path prefix, because the picks' parent memberships no longer exist. */
function queryClassPicks(classId: string) {
  return firestore
    .collectionGroup('picks')
    .where(FieldPath.documentId(), '>', getMembershipReference(classId, ''))
    .where(FieldPath.documentId(), '<', getMembershipReference(classId, '\uf8ff'));
}

/** Deletes personal data first, so that a file server outage does not delay it. */
async function purgeClass(classId: string): Promise<void> {
  const options = { concurrency: DELETE_CONCURRENCY };
  const sessions = await listReferences(collections.liveSessions.where('classId', '==', classId));
  await pMap(sessions, (session) => deleteAfterSubcollections(session, ['presence']), options);
  await deleteDocuments(queryClassPicks(classId));
  await deleteDocuments(collections.enrollments.where('classId', '==', classId));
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
  await runForEach(await listReferences(query), (tombstone) => purgeClass(tombstone.id));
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
