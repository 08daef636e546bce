import { displayNameSchema, getMembershipId, userSchema, type Membership } from '@tactus/core';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { assertOwner, findClass, getMembershipReference } from './common/access';
import { defineCallable } from './common/callable';
import { collections, deleteDocuments, parseDocument, runTransaction } from './common/database';
import { Refusal } from './common/refusal';
import { getPresenceCollection } from './sessions';

type NewMembership = Pick<Membership, 'classId' | 'userId' | 'role' | 'displayName'>;

export function getPickReference(membershipId: string, pieceId: string) {
  return collections.memberships.doc(membershipId).collection('picks').doc(pieceId);
}

/** Never falls back to the email address, which the instructor must not see. */
export async function readDisplayName(transaction: Transaction, userId: string): Promise<string> {
  const user = parseDocument(userSchema, await transaction.get(collections.users.doc(userId)));
  return displayNameSchema.catch('New member').parse(user?.displayName);
}

export function createMembership(transaction: Transaction, membership: NewMembership): void {
  transaction.create(getMembershipReference(membership.classId, membership.userId), {
    ...membership,
    partId: null,
    instrument: null,
    joinedAt: FieldValue.serverTimestamp(),
  });
}

/** Deletes a student's membership with its picks and presence, then the student's markings in the class. */
export async function deleteMembership(classId: string, userId: string, callerId: string): Promise<void> {
  await runTransaction(async (transaction) => {
    const classRecord = await findClass(transaction, classId);
    if (!classRecord) return;
    if (userId !== callerId) assertOwner(classRecord, callerId);
    if (userId === classRecord.ownerId) {
      throw new Refusal(
        'failed-precondition',
        "You can't leave your own class. Archive or delete it instead.",
      );
    }
    const reference = getMembershipReference(classId, userId);
    const picks = await transaction.get(reference.collection('picks'));
    const presence = classRecord.liveSessionId
      ? await transaction.get(getPresenceCollection(classRecord.liveSessionId).where('userId', '==', userId))
      : null;

    picks.forEach((pick) => transaction.delete(pick.ref));
    presence?.forEach((device) => transaction.delete(device.ref));
    transaction.delete(reference);
  });
  await deleteDocuments(collections.markings.where('classId', '==', classId).where('authorId', '==', userId));
  await collections.enrollments.doc(getMembershipId(classId, userId)).delete();
}

export const removeMember = defineCallable('removeMember', {}, async ({ classId, userId }, caller) => {
  await deleteMembership(classId, userId, caller.uid);
  return {};
});
