import { pieceSchema, type Piece } from '@tactus/core';
import { useQuery } from '@tanstack/react-query';

import { useServices } from '../config/services';
import { selectByClass } from './classes';
import { createCollectionQuery } from './liveQueries';
import { getClassKey } from './queryKeys';

function sortPieces(pieces: Piece[]): Piece[] {
  return [...pieces].sort((left, right) => left.order - right.order);
}

export function usePieces(classId: string) {
  const pieces = selectByClass(useServices().firestore, 'pieces', classId);
  return useQuery({
    ...createCollectionQuery(getClassKey(classId, 'pieces'), pieces, pieceSchema),
    select: sortPieces,
  });
}
