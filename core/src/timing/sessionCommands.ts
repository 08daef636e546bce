import { UserFacingError } from '../errors';
import { CUE_LEAD_MS, LIMITS } from '../limits';
import type { ParsedRequest } from '../schemas/callables';
import type { PieceStructure, Transport } from '../schemas/cue';
import type { LiveSession } from '../schemas/records';
import { addTempoStep, getTargetTempo } from './tempoChanges';
import { createTransport, recueTransport, seekTransport, startTransport, stopTransport } from './transport';

/** A console's request, with the records that the server read for it. */
export type SessionCommand =
  | ({ type: 'play'; piece: PieceStructure } & ParsedRequest<'sessionPlay'>)
  | ({ type: 'seek'; piece: PieceStructure } & ParsedRequest<'sessionSeek'>)
  | ({
      type: 'selectPiece';
      piece: PieceStructure;
      beatsPerMeasure: number;
    } & ParsedRequest<'sessionSelectPiece'>)
  | ({ type: 'stepTempo' } & ParsedRequest<'sessionStepTempo'>)
  | ({ type: 'stop' } & ParsedRequest<'sessionStop'>);

export function isSessionOpen(session: Pick<LiveSession, 'state' | 'updatedAt'>, serverMs: number): boolean {
  return session.state !== 'ended' && serverMs - session.updatedAt < LIMITS.sessionIdleMs;
}

function runCommand(session: LiveSession, command: SessionCommand, serverMs: number): Transport {
  switch (command.type) {
    case 'play':
      return command.start
        ? startTransport(session, command.piece, command, command.start, serverMs + CUE_LEAD_MS)
        : recueTransport(session, command.piece, command, serverMs, CUE_LEAD_MS);
    case 'seek':
      return seekTransport(session, command.piece, command, command.start);
    case 'selectPiece':
      return createTransport(command.piece, command.beatsPerMeasure);
    case 'stepTempo':
      return session.state === 'playing'
        ? addTempoStep(session, command.tempoBpm, serverMs + CUE_LEAD_MS)
        : session;
    case 'stop':
      return stopTransport(session, serverMs, getTargetTempo(session));
  }
}

/**
 * Applies a command whose sequence number is above the session's; Stop also wins a tie. A retried or
 * overtaken command returns `session` itself, so a late Play cannot undo a newer Stop.
 */
export function applySessionCommand(
  session: LiveSession,
  command: SessionCommand,
  serverMs: number,
): LiveSession {
  if (!isSessionOpen(session, serverMs)) throw new UserFacingError('This session has ended.');
  const winsTie = command.type === 'stop' && session.state === 'playing';
  const isNewest = command.sequence > session.sequence || (winsTie && command.sequence === session.sequence);
  if (!isNewest) return session;
  if (serverMs > (command.deadlineServerMs ?? Infinity)) {
    throw new UserFacingError('That took too long to reach Tactus. Try again.');
  }
  return {
    ...session,
    ...runCommand(session, command, serverMs),
    pieceId: command.type === 'selectPiece' ? command.pieceId : session.pieceId,
    sequence: command.sequence,
    updatedAt: serverMs,
  };
}
