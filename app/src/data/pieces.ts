import { pieceSchema, type Piece } from '@tactus/core';
import { useQuery } from '@tanstack/react-query';
import { doc, updateDoc, writeBatch, type Firestore } from 'firebase/firestore';

import { useServices } from '../config/services';
import { selectByClass } from './classes';
import { runOnline } from './connection';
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

export function renamePiece(firestore: Firestore, pieceId: string, title: string): Promise<void> {
  return runOnline(() => updateDoc(doc(firestore, 'pieces', pieceId), { title }));
}

/** Stores each piece's index in `orderedPieces` as its `order`. */
export function savePieceOrder(firestore: Firestore, orderedPieces: Piece[]): Promise<void> {
  const batch = writeBatch(firestore);
  for (const [order, piece] of orderedPieces.entries()) {
    if (piece.order !== order) batch.update(doc(firestore, 'pieces', piece.id), { order });
  }
  return runOnline(() => batch.commit());
}
