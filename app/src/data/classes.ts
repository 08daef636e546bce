import { classSchema } from '@tactus/core';
import { useQuery } from '@tanstack/react-query';
import { collection, doc, query, where, type Firestore } from 'firebase/firestore';

import { useServices } from '../config/services';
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
