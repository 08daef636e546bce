import { classSchema, getMembershipId, pieceSchema, type ClassRecord, type Piece } from '@tactus/core';
import type { Transaction } from 'firebase-admin/firestore';

import { collections, parseDocument } from './database';
import { Refusal } from './refusal';

export function getMembershipReference(classId: string, userId: string) {
  return collections.memberships.doc(getMembershipId(classId, userId));
}

export function assertOwner({ ownerId }: Pick<ClassRecord, 'ownerId'>, userId: string): void {
  if (ownerId !== userId) throw new Refusal('permission-denied', "Only the class's instructor can do that.");
}

export async function findClass(transaction: Transaction, classId: string): Promise<ClassRecord | null> {
  return parseDocument(classSchema, await transaction.get(collections.classes.doc(classId)));
}

export async function readOwnedClass(
  transaction: Transaction,
  classId: string,
  userId: string,
): Promise<ClassRecord> {
  const classRecord = await findClass(transaction, classId);
  if (!classRecord) throw new Refusal('not-found', 'This class no longer exists.');
  assertOwner(classRecord, userId);
  return classRecord;
}

const MISSING_PIECE_MESSAGE = 'This piece no longer exists.';

export async function findPiece(transaction: Transaction, pieceId: string): Promise<Piece | null> {
  return parseDocument(pieceSchema, await transaction.get(collections.pieces.doc(pieceId)));
}

export async function readClassPiece(
  transaction: Transaction,
  pieceId: string,
  classId: string,
): Promise<Piece> {
  const piece = await findPiece(transaction, pieceId);
  if (piece?.classId !== classId) throw new Refusal('not-found', MISSING_PIECE_MESSAGE);
  return piece;
}

export async function readOwnedPiece(
  transaction: Transaction,
  pieceId: string,
  userId: string,
): Promise<Piece> {
  const piece = await findPiece(transaction, pieceId);
  if (!piece) throw new Refusal('not-found', MISSING_PIECE_MESSAGE);
  await readOwnedClass(transaction, piece.classId, userId);
  return piece;
}
