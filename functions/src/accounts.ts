import { FieldValue } from 'firebase-admin/firestore';

import { assertAccountNotDeleted } from './common/accountTombstones';
import { defineCallable } from './common/callable';
import { collections, runTransaction } from './common/database';

export const saveDisplayName = defineCallable('saveDisplayName', {}, ({ displayName }, caller) =>
  runTransaction(async (transaction) => {
    await assertAccountNotDeleted(transaction, caller.uid);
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
