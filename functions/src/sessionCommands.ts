import { applySessionCommand, type LiveSession, type SessionCommand } from '@tactus/core';
import type { Transaction } from 'firebase-admin/firestore';

import { readClassPiece } from './common/access';
import { defineCallable } from './common/callable';
import { runTransaction } from './common/database';
import { firestore } from './common/firebase';
import { assertNotArchived, readBeatsPerMeasure, readOwnedSession, writeSession } from './sessions';

/** Applies the command that `readCommand` builds to the session, in one transaction. */
function runSessionCommand(
  { sessionId, sequence }: Pick<SessionCommand, 'sessionId' | 'sequence'>,
  userId: string,
  readCommand: (transaction: Transaction, session: LiveSession) => Promise<SessionCommand>,
) {
  async function applyCommand(transaction: Transaction) {
    const { session, classRecord } = await readOwnedSession(transaction, sessionId, userId);
    const command = await readCommand(transaction, session);
    if (command.type !== 'stop') assertNotArchived(classRecord);
    // The clock is read after all documents, so that their latency does not shorten the cue's lead time.
    const updatedSession = applySessionCommand(session, command, Date.now());
    if (updatedSession !== session) writeSession(transaction, updatedSession);
    return { session: updatedSession };
  }
  // Sequence number 0 only warms the function, so it must take no lock that would delay a real command.
  return sequence === 0
    ? firestore.runTransaction(applyCommand, { readOnly: true })
    : runTransaction(applyCommand);
}

export const sessionPlay = defineCallable('sessionPlay', {}, (request, caller) =>
  runSessionCommand(request, caller.uid, async (transaction, session) => ({
    ...request,
    type: 'play',
    piece: await readClassPiece(transaction, session.pieceId, session.classId),
  })),
);

export const sessionSeek = defineCallable('sessionSeek', {}, (request, caller) =>
  runSessionCommand(request, caller.uid, async (transaction, session) => ({
    ...request,
    type: 'seek',
    piece: await readClassPiece(transaction, session.pieceId, session.classId),
  })),
);

export const sessionSelectPiece = defineCallable('sessionSelectPiece', {}, (request, caller) =>
  runSessionCommand(request, caller.uid, async (transaction, session) => ({
    ...request,
    type: 'selectPiece',
    piece: await readClassPiece(transaction, request.pieceId, session.classId),
    beatsPerMeasure: await readBeatsPerMeasure(transaction, request.pieceId),
  })),
);

export const sessionStepTempo = defineCallable('sessionStepTempo', {}, (request, caller) =>
  runSessionCommand(request, caller.uid, async () => ({ ...request, type: 'stepTempo' })),
);

export const sessionStop = defineCallable('sessionStop', {}, (request, caller) =>
  runSessionCommand(request, caller.uid, async () => ({ ...request, type: 'stop' })),
);
