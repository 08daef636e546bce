// The member limit is checked before and after the transaction, not in it. Counting inside would lock the
// class's memberships, and the students of a class that joins together would abort each other's calls.

import { LIMITS, type ParsedRequest } from '@tactus/core';
import type { Transaction } from 'firebase-admin/firestore';

import { getMembershipReference } from './common/access';
import { assertAccountNotDeleted } from './common/accountTombstones';
import { defineCallable } from './common/callable';
import type { Caller } from './common/caller';
import { collections, runTransaction } from './common/database';
import { Refusal } from './common/refusal';
import { findClassByCode } from './joinCodes';
import { createMembership, deleteMembership, readDisplayName } from './memberships';

const FULL_CLASS_MESSAGE = `This class is full: it has ${LIMITS.membersPerClass} members.`;

async function countMembers(classId: string): Promise<number> {
  return (await collections.memberships.where('classId', '==', classId).count().get()).data().count;
}

/** Ranks the memberships by commit time, so that concurrent calls agree on who is past the limit. */
async function isPastMemberLimit(classId: string, userId: string): Promise<boolean> {
  if ((await countMembers(classId)) <= LIMITS.membersPerClass) return false;
  const memberships = await collections.memberships.where('classId', '==', classId).get();
  return memberships.docs
    .toSorted((left, right) => left.createTime.valueOf().localeCompare(right.createTime.valueOf()))
    .slice(LIMITS.membersPerClass)
    .some((membership) => membership.get('userId') === userId);
}

/** Returns the ID of the joined class, or null for an unknown code. */
async function addStudent(
  transaction: Transaction,
  { requestId, code }: ParsedRequest<'joinClass'>,
  caller: Caller,
): Promise<string | null> {
  await assertAccountNotDeleted(transaction, caller.uid);
  const classRecord = await findClassByCode(transaction, code, caller.uid);
  if (!classRecord) return null;
  const classId = classRecord.id;
  const reference = getMembershipReference(classId, caller.uid);
  const [membership, enrollment, orphanedPicks, displayName] = await Promise.all([
    transaction.get(reference),
    transaction.get(collections.enrollments.doc(reference.id)),
    transaction.get(reference.collection('picks')),
    readDisplayName(transaction, caller.uid),
  ]);
  if (membership.exists && enrollment.get('requestId') === requestId) return classId;
  if (membership.exists) throw new Refusal('already-exists', "You're already in this class.");
  if (classRecord.archived) throw new Refusal('failed-precondition', 'This class has been archived.');
  if ((await countMembers(classId)) >= LIMITS.membersPerClass) {
    throw new Refusal('resource-exhausted', FULL_CLASS_MESSAGE);
  }

  orphanedPicks.forEach((pick) => transaction.delete(pick.ref));
  createMembership(transaction, { classId, userId: caller.uid, role: 'student', displayName });
  // Outlives a membership that its student deletes directly, so that `deleteAccount` finds what is left.
  transaction.set(enrollment.ref, { classId, userId: caller.uid, requestId });
  return classId;
}

export const joinClass = defineCallable('joinClass', {}, async (request, caller) => {
  const classId = await runTransaction((transaction) => addStudent(transaction, request, caller));
  if (classId === null) throw new Refusal('not-found', 'No class with that code');
  if (await isPastMemberLimit(classId, caller.uid)) {
    await deleteMembership(classId, caller.uid, caller.uid);
    throw new Refusal('resource-exhausted', FULL_CLASS_MESSAGE);
  }
  return { classId };
});
