import { userSchema } from '@tactus/core';
import { useQuery } from '@tanstack/react-query';
import { doc, serverTimestamp, setDoc, type Firestore } from 'firebase/firestore';

import { useServices } from '../config/services';
import { useUserId } from './currentUser';
import { createDocumentQuery } from './liveQueries';
import { getStoredKey } from './queryKeys';

/** Follows the signed-in user's record. Its data is null until they have given a name. */
export function useOwnUser() {
  const reference = doc(useServices().firestore, 'users', useUserId());
  return useQuery(createDocumentQuery(getStoredKey('user'), reference, userSchema));
}

export function createUserRecord(firestore: Firestore, userId: string, displayName: string): Promise<void> {
  return setDoc(doc(firestore, 'users', userId), { displayName, createdAt: serverTimestamp() });
}
