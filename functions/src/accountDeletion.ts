import { markClassDeleted, purgeDeletedClasses } from './classDeletion';
import { findClass } from './common/access';
import { getTombstoneReference } from './common/accountTombstones';
import { defineCallableWithAuth } from './common/callable';
import { findAccount, findCaller, ignoreMissingAccount, TOKEN_DENIAL_MS } from './common/caller';
import {
  collections,
  createExpiry,
  deleteDocuments,
  listReferences,
  runTransaction,
} from './common/database';
import { auth } from './common/firebase';
import { runForEach } from './common/tasks';
import { getEmailCodeReference } from './emailCodes';
import { FILE_JOB_OPTIONS } from './files/fileServer';
import { deleteMembership } from './memberships';

async function markOwnedClassesDeleted(userId: string): Promise<void> {
  for (const { id } of await listReferences(collections.classes.where('ownerId', '==', userId))) {
    await runTransaction(async (transaction) => {
      const classRecord = await findClass(transaction, id);
      if (classRecord) await markClassDeleted(transaction, classRecord);
    });
  }
}

async function leaveClasses(userId: string): Promise<void> {
  const enrollments = await collections.enrollments.where('userId', '==', userId).get();
  for (const enrollment of enrollments.docs)
    await deleteMembership(enrollment.get('classId'), userId, userId);
}

/** Anyone can register an unverified address, so deleting that account must not reset its rate limits. */
async function deleteEmailCodes(userId: string): Promise<void> {
  const account = await findAccount(userId);
  if (account?.email && account.emailVerified) await getEmailCodeReference(account.email).delete();
}

/** Deletes the Auth account after its records, so that its user can repeat an interrupted call. */
async function purgeAccount(userId: string): Promise<void> {
  await markOwnedClassesDeleted(userId);
  await leaveClasses(userId);
  await deleteDocuments(collections.markings.where('authorId', '==', userId));
  await collections.joinAttempts.doc(userId).delete();
  await purgeDeletedClasses(userId);
  await collections.users.doc(userId).delete();
  await collections.revocations.doc(userId).delete();
  await deleteEmailCodes(userId);
  await auth.deleteUser(userId).catch(ignoreMissingAccount);
  await getTombstoneReference(userId).set(createExpiry(TOKEN_DENIAL_MS));
}

export async function purgeDeletedAccounts(): Promise<void> {
  // Ordering by a field omits the documents that lack it.
  const unfinishedTombstones = await collections.deletedAccounts.orderBy('userId').get();
  await runForEach(unfinishedTombstones.docs, (tombstone) => purgeAccount(tombstone.get('userId')));
}

/** `caller` is null when the call repeats one that has already deleted the account. */
export const deleteAccount = defineCallableWithAuth(
  'deleteAccount',
  FILE_JOB_OPTIONS,
  findCaller,
  async (_request, caller) => {
    if (!caller) return {};
    await getTombstoneReference(caller.uid).set({ userId: caller.uid });
    await purgeAccount(caller.uid);
    return {};
  },
);
