import { displayNameSchema, getMembershipId, LIMITS, userSchema, type Membership } from '@tactus/core';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { assertOwner, findClass, getMembershipReference } from './common/access';
import { defineCallable } from './common/callable';
import type { Caller } from './common/caller';
import {
  collections,
  countDocuments,
  deleteDocuments,
  parseDocument,
  runTransaction,
} from './common/database';
import { Refusal } from './common/refusal';
import { findClassByCode } from './joinCodes';
import { getPresenceCollection } from './sessions';

type NewMembership = Pick<Membership, 'classId' | 'userId' | 'role' | 'displayName'>;

export function getPickReference(membershipId: string, pieceId: string) {
  return collections.memberships.doc(membershipId).collection('picks').doc(pieceId);
}

/** Never falls back to the email address, which the instructor must not see. */
export async function readDisplayName(transaction: Transaction, caller: Caller): Promise<string> {
  const user = parseDocument(userSchema, await transaction.get(collections.users.doc(caller.uid)));
  const displayName = user?.displayName ?? caller.displayName?.slice(0, LIMITS.nameLength);
  return displayNameSchema.catch('New member').parse(displayName);
}

export function createMembership(transaction: Transaction, membership: NewMembership): void {
  transaction.create(getMembershipReference(membership.classId, membership.userId), {
    ...membership,
    partId: null,
    instrument: null,
    joinedAt: FieldValue.serverTimestamp(),
  });
}

async function assertBelowMemberLimit(transaction: Transaction, classId: string): Promise<void> {
  const memberCount = await countDocuments(
    transaction,
    collections.memberships.where('classId', '==', classId),
  );
  if (memberCount >= LIMITS.membersPerClass) {
    throw new Refusal('resource-exhausted', `This class is full: it has ${LIMITS.membersPerClass} members.`);
  }
}

export const joinClass = defineCallable('joinClass', {}, async ({ requestId, code }, caller) => {
  const joinedClassId = await runTransaction(async (transaction) => {
    const classRecord = await findClassByCode(transaction, code, caller.uid);
    if (!classRecord) return null;
    const classId = classRecord.id;
    const membership = await transaction.get(getMembershipReference(classId, caller.uid));
    const enrollment = await transaction.get(collections.enrollments.doc(membership.id));
    if (membership.exists && enrollment.get('requestId') === requestId) return classId;
    if (membership.exists) throw new Refusal('already-exists', "You're already in this class.");
    if (classRecord.archived) throw new Refusal('failed-precondition', 'This class has been archived.');
    const displayName = await readDisplayName(transaction, caller);
    const orphanedPicks = await transaction.get(membership.ref.collection('picks'));
    await assertBelowMemberLimit(transaction, classId);

    orphanedPicks.forEach((pick) => transaction.delete(pick.ref));
    createMembership(transaction, { classId, userId: caller.uid, role: 'student', displayName });
    // Outlives a membership that its student deletes directly, so that `deleteAccount` finds what is left.
    transaction.set(enrollment.ref, { classId, userId: caller.uid, requestId });
    return classId;
  });
  if (joinedClassId === null) throw new Refusal('not-found', 'No class with that code');
  return { classId: joinedClassId };
});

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
