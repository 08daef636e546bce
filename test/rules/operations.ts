import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
  type DocumentData,
} from 'firebase/firestore/lite';

import type { Operation } from './environment';

export function getDocument(path: string): Operation {
  return (firestore) => getDoc(doc(firestore, path));
}

/** @param filters Equality filters by field name. */
export function listDocuments(path: string, filters: DocumentData = {}): Operation {
  const constraints = Object.entries(filters).map(([field, value]) => where(field, '==', value));
  return (firestore) => getDocs(query(collection(firestore, path), ...constraints));
}

export function setDocument(path: string, fields: DocumentData): Operation {
  return (firestore) => setDoc(doc(firestore, path), fields);
}

export function updateDocument(path: string, fields: DocumentData): Operation {
  return (firestore) => updateDoc(doc(firestore, path), fields);
}

export function deleteDocument(path: string): Operation {
  return (firestore) => deleteDoc(doc(firestore, path));
}

/** Builds the operation from the ID of the user who runs it. */
export function bindUserId(createOperation: (userId: string) => Operation): Operation {
  return (firestore, userId) => createOperation(userId)(firestore, userId);
}

export function updateSheet(sheetPath: string, fields: DocumentData): Operation {
  return updateDocument(sheetPath, { updatedAt: serverTimestamp(), ...fields });
}

export function sendHeartbeat(path: string, fields: DocumentData = {}): Operation {
  return bindUserId((userId) =>
    setDocument(path, { userId, readiness: 'ready', heartbeatAt: serverTimestamp(), ...fields }),
  );
}
