import { classSchema, type ClassRecord } from '@tactus/core';
import { useQuery } from '@tanstack/react-query';
import { collection, doc, query, updateDoc, where, type Firestore } from 'firebase/firestore';

import { useServices } from '../config/services';
import { runOnline } from './connection';
import { createDocumentQuery } from './liveQueries';
import { getClassKey } from './queryKeys';

/** Selects a class's documents in a top-level collection. */
export function selectByClass(firestore: Firestore, collectionName: string, classId: string) {
  return query(collection(firestore, collectionName), where('classId', '==', classId));
}

export function createClassQuery(firestore: Firestore, classId: string) {
  return createDocumentQuery(getClassKey(classId, 'record'), doc(firestore, 'classes', classId), classSchema);
}

export function useClass(classId: string) {
  return useQuery(createClassQuery(useServices().firestore, classId));
}

export function updateClass(
  firestore: Firestore,
  classId: string,
  changes: Partial<Pick<ClassRecord, 'name' | 'archived'>>,
): Promise<void> {
  return runOnline(() => updateDoc(doc(firestore, 'classes', classId), changes));
}
