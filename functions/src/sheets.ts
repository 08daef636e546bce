import {
  getLastMeasure,
  LIMITS,
  partSchema,
  scoreFileSchema,
  SHEET_COLLECTIONS,
  type Part,
  type Piece,
  type Roadmap,
  type ScoreFile,
} from '@tactus/core';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import { collections, parseDocuments } from './common/database';

export type Sheet = (Part & { kind: 'part' }) | (ScoreFile & { kind: 'score' });

export const LAYOUT_COLLECTIONS = ['pageSettings', 'lineSettings'];

export function getSheetReference({ kind, id }: Pick<Sheet, 'kind' | 'id'>) {
  return collections[SHEET_COLLECTIONS[kind]].doc(id);
}

/** Returns a piece's parts, followed by its score if it has one. */
export async function readPieceSheets(transaction: Transaction, pieceId: string): Promise<Sheet[]> {
  const [parts, scores] = await Promise.all([
    transaction.get(collections.parts.where('pieceId', '==', pieceId)),
    transaction.get(collections.scoreFiles.where('pieceId', '==', pieceId)),
  ]);
  return [
    ...parseDocuments(partSchema, parts).map((part): Sheet => ({ ...part, kind: 'part' })),
    ...parseDocuments(scoreFileSchema, scores).map((score): Sheet => ({ ...score, kind: 'score' })),
  ];
}

export function writeSheet(transaction: Transaction, { kind, id, ...fields }: Sheet): void {
  transaction.set(getSheetReference({ kind, id }), {
    ...fields,
    uploadedAt: Timestamp.fromMillis(fields.uploadedAt),
    updatedAt: Timestamp.fromMillis(fields.updatedAt),
  });
}

export function computeLastMeasure(roadmap: Roadmap, sheets: readonly Sheet[]): number {
  const measureCounts = sheets.filter((sheet) => sheet.setupComplete).map((sheet) => sheet.measureCount);
  return getLastMeasure(roadmap, measureCounts);
}

export function updateLastMeasure(
  transaction: Transaction,
  piece: Piece,
  remainingSheets: readonly Sheet[],
): void {
  const lastMeasure = Math.min(computeLastMeasure(piece.roadmap, remainingSheets), LIMITS.measuresPerPiece);
  transaction.update(collections.pieces.doc(piece.id), { lastMeasure });
}
