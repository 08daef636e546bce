import { getInstrumentKey } from '@tactus/core';

import { findOwnSheet, listPieceParts, type ClassMusic } from '../data/classMusic';
import type { Sheet } from '../data/sheets';
import { compareNames } from '../data/sorting';

/** Returns one part for each instrument of the class, from the first piece that has it. */
export function listInstrumentChoices(music: Pick<ClassMusic, 'pieces' | 'sheets'>): Sheet[] {
  const partsByKey = new Map<string, Sheet>();
  for (const part of music.pieces.flatMap((piece) => listPieceParts(music, piece.id))) {
    const key = getInstrumentKey(part.instrument);
    if (!partsByKey.has(key)) partsByKey.set(key, part);
  }
  return [...partsByKey.values()].sort((left, right) => compareNames(left.instrument, right.instrument));
}

/** Returns the student's part in each piece, starting with that of `firstPieceId`. */
export function listOwnSheets(music: ClassMusic, firstPieceId: string): Sheet[] {
  const pieceIds = new Set([firstPieceId, ...music.pieces.map((piece) => piece.id)]);
  return [...pieceIds].flatMap((pieceId) => findOwnSheet(music, pieceId) ?? []);
}

/** Returns whether a piece has parts and none of them is the student's. */
export function isPickNeeded(music: ClassMusic, pieceId: string): boolean {
  return listPieceParts(music, pieceId).length > 0 && !findOwnSheet(music, pieceId);
}
