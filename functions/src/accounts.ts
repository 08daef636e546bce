import { classSchema } from '@tactus/core';
import { FieldValue } from 'firebase-admin/firestore';

import { markClassDeleted, purgeDeletedClasses } from './classDeletion';
import { defineCallable, defineCallableWithAuth } from './common/callable';
import { findCaller, ignoreMissingAccount, type Caller } from './common/caller';
import {
  collections,
  deleteDocuments,
  listReferences,
  parseDocument,
  runTransaction,
} from './common/database';
import { auth } from './common/firebase';
import { getEmailCodeReference } from './emailCodes';
import { FILE_JOB_OPTIONS } from './files/fileServer';
import { deleteMembership } from './memberships';

export const saveDisplayName = defineCallable('saveDisplayName', {}, ({ displayName }, caller) =>
  runTransaction(async (transaction) => {
    const user = await transaction.get(collections.users.doc(caller.uid));
    const memberships = await transaction.get(collections.memberships.where('userId', '==', caller.uid));
    transaction.set(
      user.ref,
      { displayName, createdAt: user.get('createdAt') ?? FieldValue.serverTimestamp() },
      { merge: true },
    );
    memberships.forEach((membership) => transaction.update(membership.ref, { displayName }));
    return {};
  }),
);

async function deleteOwnedClasses(userId: string): Promise<void> {
  for (const reference of await listReferences(collections.classes.where('ownerId', '==', userId))) {
    await runTransaction(async (transaction) => {
      const classRecord = parseDocument(classSchema, await transaction.get(reference));
      if (classRecord) await markClassDeleted(transaction, classRecord);
    });
  }
  await purgeDeletedClasses(userId);
}

async function leaveClasses(userId: string): Promise<void> {
  const enrollments = await collections.enrollments.where('userId', '==', userId).get();
  for (const enrollment of enrollments.docs)
    await deleteMembership(enrollment.get('classId'), userId, userId);
}

/** Deletes the Auth account last, so that its user can repeat an interrupted call. */
async function deleteUserData({ uid, email }: Caller): Promise<void> {
  await deleteOwnedClasses(uid);
  await leaveClasses(uid);
  await deleteDocuments(collections.markings.where('authorId', '==', uid));
  await collections.joinAttempts.doc(uid).delete();
  await collections.users.doc(uid).delete();
  await collections.revocations.doc(uid).delete();
  if (email) await getEmailCodeReference(email).delete();
  await auth.deleteUser(uid).catch(ignoreMissingAccount);
}

/** `caller` is null when the call repeats one that has already deleted the account. */
export const deleteAccount = defineCallableWithAuth(
  'deleteAccount',
  FILE_JOB_OPTIONS,
  findCaller,
  async (_request, caller) => {
    if (caller) await deleteUserData(caller);
    return {};
  },
);
