import { randomUUID } from 'node:crypto';

import { LIMITS } from '@tactus/core';
import { FieldValue } from 'firebase-admin/firestore';

import { readOwnedClass } from './common/access';
import { assertAccountNotDeleted } from './common/accountTombstones';
import { defineCallable } from './common/callable';
import { collections, deriveDocumentId, runTransaction } from './common/database';
import { Refusal } from './common/refusal';
import { reserveJoinCode } from './joinCodes';
import { createMembership, readDisplayName } from './memberships';
import { createEmptyPiece } from './pieces';

export const createClass = defineCallable('createClass', {}, async ({ requestId, name }, caller) => {
  const classId = deriveDocumentId(caller.uid, requestId);
  await runTransaction(async (transaction) => {
    await assertAccountNotDeleted(transaction, caller.uid);
    const reference = collections.classes.doc(classId);
    if ((await transaction.get(reference)).exists) return;
    const ownedClasses = await transaction.get(
      collections.classes.where('ownerId', '==', caller.uid).count(),
    );
    if (ownedClasses.data().count >= LIMITS.classesPerOwner) {
      throw new Refusal(
        'resource-exhausted',
        `You can have ${LIMITS.classesPerOwner} classes at most. Delete one to make room.`,
      );
    }
    const displayName = await readDisplayName(transaction, caller.uid);
    const joinCode = await reserveJoinCode(transaction, classId);

    transaction.create(reference, {
      name,
      joinCode,
      ownerId: caller.uid,
      archived: false,
      liveSessionId: null,
      createdAt: FieldValue.serverTimestamp(),
    });
    createMembership(transaction, {
      classId,
      userId: caller.uid,
      role: 'instructor',
      displayName,
    });
    createEmptyPiece(transaction, { id: randomUUID(), classId, title: 'First piece', order: 0 });
  });
  return { classId };
});

export const renewJoinCode = defineCallable('renewJoinCode', {}, ({ classId, currentCode }, caller) =>
  runTransaction(async (transaction) => {
    const classRecord = await readOwnedClass(transaction, classId, caller.uid);
    const isAlreadyRenewed = classRecord.joinCode !== currentCode;
    if (isAlreadyRenewed) return { joinCode: classRecord.joinCode };

    const joinCode = await reserveJoinCode(transaction, classId);
    transaction.delete(collections.joinCodes.doc(currentCode));
    transaction.update(collections.classes.doc(classId), { joinCode });
    return { joinCode };
  }),
);
