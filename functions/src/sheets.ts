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
  type SheetKind,
} from '@tactus/core';
import { Timestamp, type DocumentSnapshot, type Transaction } from 'firebase-admin/firestore';

import { collections } from './common/database';

export type Sheet = (Part & { kind: 'part' }) | (ScoreFile & { kind: 'score' });

export type SheetKey = Pick<Sheet, 'kind' | 'id'>;

export function getSheetReference({ kind, id }: SheetKey) {
  return collections[SHEET_COLLECTIONS[kind]].doc(id);
}

/** Returns the name by which a message refers to `sheet` in mid-sentence. */
export function getSheetName(sheet: Sheet): string {
  return sheet.kind === 'part' ? sheet.instrument : 'the full score';
}

function parseSheet(kind: SheetKind, snapshot: DocumentSnapshot): Sheet {
  const fields = { ...snapshot.data(), id: snapshot.id };
  return kind === 'part' ? { ...partSchema.parse(fields), kind } : { ...scoreFileSchema.parse(fields), kind };
}

export async function findSheet(transaction: Transaction, key: SheetKey): Promise<Sheet | null> {
  const snapshot = await transaction.get(getSheetReference(key));
  return snapshot.exists ? parseSheet(key.kind, snapshot) : null;
}

/** Returns a piece's parts, followed by its score if it has one. */
export async function readPieceSheets(transaction: Transaction, pieceId: string): Promise<Sheet[]> {
  const [parts, scores] = await Promise.all([
    transaction.get(collections.parts.where('pieceId', '==', pieceId)),
    transaction.get(collections.scoreFiles.where('pieceId', '==', pieceId)),
  ]);
  return [
    ...parts.docs.map((part) => parseSheet('part', part)),
    ...scores.docs.map((score) => parseSheet('score', score)),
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

export function updateLastMeasure(transaction: Transaction, piece: Piece, sheets: readonly Sheet[]): void {
  const lastMeasure = Math.min(computeLastMeasure(piece.roadmap, sheets), LIMITS.measuresPerPiece);
  transaction.update(collections.pieces.doc(piece.id), { lastMeasure });
}
