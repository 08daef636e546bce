// A tombstone stops a deleted account from creating records, whether through a call that is already running
// or through an ID token that has not expired. The security rules read it too. Its ID is a hash, and it holds
// `userId` only until the deletion has finished.

import type { Transaction } from 'firebase-admin/firestore';

import { collections, hashDocumentId } from './database';
import { Refusal } from './refusal';

export function getTombstoneReference(userId: string) {
  return collections.deletedAccounts.doc(hashDocumentId(userId));
}

/** Needed by each transaction that creates a record of `userId` without reading a class that they own. */
export async function assertAccountNotDeleted(transaction: Transaction, userId: string): Promise<void> {
  const tombstone = await transaction.get(getTombstoneReference(userId));
  if (tombstone.exists) throw new Refusal('unauthenticated', 'This account has been deleted.');
}
