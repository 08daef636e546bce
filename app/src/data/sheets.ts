import {
  partSchema,
  scoreFileSchema,
  SHEET_COLLECTIONS,
  type Part,
  type ScoreFile,
  type SheetKind,
} from '@tactus/core';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { doc, serverTimestamp, updateDoc, type Firestore } from 'firebase/firestore';

import { useServices } from '../config/services';
import { selectByClass } from './classes';
import { runOnline } from './connection';
import { createCollectionQuery } from './liveQueries';
import { getClassKey } from './queryKeys';
import { compareNames } from './sorting';

export const SCORE_NAME = 'Full score';

/** A part or a full score. A score's `instrument` is `SCORE_NAME`. */
export type Sheet = Part & { kind: SheetKind };

function listSheets(scores: ScoreFile[], parts: Part[]): Sheet[] {
  return [
    ...scores.map((score): Sheet => ({ ...score, kind: 'score', instrument: SCORE_NAME })),
    ...parts
      .map((part): Sheet => ({ ...part, kind: 'part' }))
      .sort((left, right) => compareNames(left.instrument, right.instrument)),
  ];
}

function combineSheets([scores, parts]: [UseQueryResult<ScoreFile[]>, UseQueryResult<Part[]>]) {
  return {
    data: scores.data && parts.data && listSheets(scores.data, parts.data),
    error: scores.error ?? parts.error,
    /** Epoch time of the older of the two lists. */
    dataUpdatedAt: Math.min(scores.dataUpdatedAt, parts.dataUpdatedAt),
    refetch: () => Promise.all([scores.refetch(), parts.refetch()]),
  };
}

/** Follows the scores and parts of all of a class's pieces: scores first, then parts by name. */
export function useSheets(classId: string) {
  const { firestore } = useServices();
  const { score, part } = SHEET_COLLECTIONS;
  return useQueries({
    queries: [
      createCollectionQuery(
        getClassKey(classId, score),
        selectByClass(firestore, score, classId),
        scoreFileSchema,
      ),
      createCollectionQuery(getClassKey(classId, part), selectByClass(firestore, part, classId), partSchema),
    ],
    combine: combineSheets,
  });
}

export function getSheetReference(firestore: Firestore, sheet: Pick<Sheet, 'kind' | 'id'>) {
  return doc(firestore, SHEET_COLLECTIONS[sheet.kind], sheet.id);
}

export function renamePart(firestore: Firestore, partId: string, instrument: string): Promise<void> {
  const reference = getSheetReference(firestore, { kind: 'part', id: partId });
  return runOnline(() => updateDoc(reference, { instrument, updatedAt: serverTimestamp() }));
}
