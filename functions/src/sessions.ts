import { randomUUID } from 'node:crypto';

import {
  createTransport,
  DEFAULT_BEATS_PER_MEASURE,
  getMedian,
  isSessionOpen,
  LIMITS,
  liveSessionSchema,
  MINUTE_MS,
  RoadmapError,
  type ClassRecord,
  type LiveSession,
  type Piece,
  type Transport,
} from '@tactus/core';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import { readClassPiece, readOwnedClass } from './common/access';
import { defineCallable } from './common/callable';
import { collections, listReferences, parseDocument, runTransaction } from './common/database';
import { Refusal } from './common/refusal';
import { readPieceSheets } from './sheets';

const ENDED_SESSION_RETENTION_MS = 24 * 60 * MINUTE_MS;

export function getPresenceCollection(sessionId: string) {
  return collections.liveSessions.doc(sessionId).collection('presence');
}

export async function findSession(
  transaction: Transaction,
  sessionId: string | null,
): Promise<LiveSession | null> {
  if (sessionId === null) return null;
  return parseDocument(liveSessionSchema, await transaction.get(collections.liveSessions.doc(sessionId)));
}

export async function readOwnedSession(transaction: Transaction, sessionId: string, userId: string) {
  const session = await findSession(transaction, sessionId);
  if (!session) throw new Refusal('not-found', 'This session has ended.');
  return { session, classRecord: await readOwnedClass(transaction, session.classId, userId) };
}

export function writeSession(transaction: Transaction, { id, updatedAt, ...fields }: LiveSession): void {
  transaction.set(collections.liveSessions.doc(id), {
    ...fields,
    roadmap: JSON.stringify(fields.roadmap),
    updatedAt: Timestamp.fromMillis(updatedAt),
    expiresAt: fields.state === 'ended' ? Timestamp.fromMillis(updatedAt + ENDED_SESSION_RETENTION_MS) : null,
  });
}

export function assertNotArchived(classRecord: ClassRecord): void {
  if (classRecord.archived) {
    throw new Refusal('failed-precondition', 'This class is archived. Restore it to rehearse.');
  }
}

/** Returns the median over the piece's set-up sheets, so that one mistyped part does not decide. */
export async function readBeatsPerMeasure(transaction: Transaction, pieceId: string): Promise<number> {
  const sheets = await readPieceSheets(transaction, pieceId);
  const values = sheets.filter((sheet) => sheet.setupComplete).map((sheet) => sheet.beatsPerMeasure);
  return values.length > 0 ? getMedian(values) : DEFAULT_BEATS_PER_MEASURE;
}

/**
 * Returns an idle transport at the top of `piece`. A roadmap that a later layout change made unplayable is
 * omitted, so that the console still opens; `sessionPlay` then reports the reason.
 */
export async function readIdleTransport(transaction: Transaction, piece: Piece): Promise<Transport> {
  const beatsPerMeasure = await readBeatsPerMeasure(transaction, piece.id);
  try {
    return createTransport(piece, beatsPerMeasure);
  } catch (error) {
    if (!(error instanceof RoadmapError)) throw error;
    return createTransport({ ...piece, roadmap: {} }, beatsPerMeasure);
  }
}

/** Ends `session` and deletes its presence. Reads before it writes, so it must precede other writes. */
async function endSession(transaction: Transaction, session: LiveSession): Promise<LiveSession> {
  if (session.state === 'ended') return session;
  const presence = await transaction.get(getPresenceCollection(session.id));
  const endedSession: LiveSession = { ...session, state: 'ended', updatedAt: Date.now() };

  presence.forEach((device) => transaction.delete(device.ref));
  writeSession(transaction, endedSession);
  transaction.update(collections.classes.doc(session.classId), { liveSessionId: null });
  return endedSession;
}

export async function endIdleSessions(): Promise<void> {
  const idleSessions = collections.liveSessions
    .where('state', 'in', ['idle', 'playing', 'stopped'])
    .where('updatedAt', '<=', Timestamp.fromMillis(Date.now() - LIMITS.sessionIdleMs));
  for (const { id } of await listReferences(idleSessions)) {
    await runTransaction(async (transaction) => {
      const session = await findSession(transaction, id);
      if (session && !isSessionOpen(session, Date.now())) await endSession(transaction, session);
    });
  }
}

export const sessionStart = defineCallable('sessionStart', {}, ({ classId, pieceId }, caller) =>
  runTransaction(async (transaction) => {
    const classRecord = await readOwnedClass(transaction, classId, caller.uid);
    assertNotArchived(classRecord);
    const previousSession = await findSession(transaction, classRecord.liveSessionId);
    if (previousSession && isSessionOpen(previousSession, Date.now())) return { session: previousSession };

    const piece = await readClassPiece(transaction, pieceId, classId);
    const session: LiveSession = {
      ...(await readIdleTransport(transaction, piece)),
      id: randomUUID(),
      classId,
      pieceId,
      sequence: 0,
      startedBy: caller.uid,
      updatedAt: Date.now(),
    };
    if (previousSession) await endSession(transaction, previousSession);
    writeSession(transaction, session);
    transaction.update(collections.classes.doc(classId), { liveSessionId: session.id });
    return { session };
  }),
);

export const sessionEnd = defineCallable('sessionEnd', {}, ({ sessionId }, caller) =>
  runTransaction(async (transaction) => {
    const { session } = await readOwnedSession(transaction, sessionId, caller.uid);
    return { session: await endSession(transaction, session) };
  }),
);
