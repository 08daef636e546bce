import { markingSchema, type Marking } from '@tactus/core';
import {
  deleteDoc,
  doc,
  onSnapshot,
  query,
  setDoc,
  where,
  type Firestore,
  type Unsubscribe,
} from 'firebase/firestore';

import { selectByClass } from './classes';
import type { Sheet } from './sheets';

/** Follows a sheet's markings that have `value` in `field`. Reports only what the server has confirmed. */
export function subscribeToMarkings<Field extends 'authorId' | 'shared'>(
  firestore: Firestore,
  sheet: Pick<Sheet, 'id' | 'classId'>,
  [field, value]: [Field, Marking[Field]],
  onMarkings: (markings: Marking[]) => void,
): Unsubscribe {
  const markings = query(
    selectByClass(firestore, 'markings', sheet.classId),
    where('partId', '==', sheet.id),
    where(field, '==', value),
  );
  return onSnapshot(
    markings,
    { includeMetadataChanges: true },
    (snapshot) => {
      if (snapshot.metadata.fromCache) return;
      // Rules cannot check a list's items, so a malformed marking is skipped here.
      onMarkings(
        snapshot.docs.flatMap(
          (document) => markingSchema.safeParse({ ...document.data(), id: document.id }).data ?? [],
        ),
      );
    },
    // The listener fails when the user leaves the class; the sheet and its markings are then removed.
    () => {},
  );
}

/** Resolves when the server has stored the marking, however long the device is offline. */
export function writeMarking(firestore: Firestore, { id, ...fields }: Marking): Promise<void> {
  return setDoc(doc(firestore, 'markings', id), fields);
}

export function deleteMarking(firestore: Firestore, { id }: Marking): Promise<void> {
  return deleteDoc(doc(firestore, 'markings', id));
}
