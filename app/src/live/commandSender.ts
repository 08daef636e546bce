import { clamp, UserFacingError, type CallableRequest, type LiveSession } from '@tactus/core';

import { ConnectionError } from '../data/errors';

/** The server refuses a command after this time, so one that was reported as failed cannot apply later. */
export const COMMAND_LIFETIME_MS = 8000;
export const DOUBLE_TAP_MS = 400;
const ATTEMPT_TIMEOUT_MS = 4000;
const RETRY_DELAY_MS = 300;

type CommandName = 'sessionPlay' | 'sessionSeek' | 'sessionStepTempo' | 'sessionSelectPiece' | 'sessionStop';

/** Any later command makes one of these obsolete. */
const REPLACEABLE_COMMANDS: CommandName[] = ['sessionPlay', 'sessionSeek', 'sessionStepTempo'];

export interface CommandEnvelope {
  sessionId: string;
  sequence: number;
  deadlineServerMs: number | null;
}

export type Command = {
  [Name in CommandName]: { name: Name; fields: Omit<CallableRequest<Name>, keyof CommandEnvelope> };
}[CommandName];

export interface CommandChannel {
  call(command: Command, envelope: CommandEnvelope, timeoutMs: number): Promise<LiveSession>;
  getServerTime(timeoutMs: number): Promise<number>;
  isOnline(): boolean;
}

/** The response does not say whether a command was applied, so this checks for its effect. */
function hasTakenEffect(command: Command, session: LiveSession): boolean {
  switch (command.name) {
    case 'sessionPlay':
      return session.state === 'playing' && session.tempoBpm === command.fields.tempoBpm;
    case 'sessionSelectPiece':
      return session.pieceId === command.fields.pieceId;
    case 'sessionSeek':
    case 'sessionStop':
      return session.state !== 'playing';
    case 'sessionStepTempo':
      return session.state === 'playing';
  }
}

/** Creates the function that numbers, sends and retries one console's commands. */
export function createCommandSender(channel: CommandChannel) {
  let lastSequence = 0;

  /** Returns null if the command failed after a later command had replaced it. */
  async function callWithRetry(command: Command, envelope: CommandEnvelope): Promise<LiveSession | null> {
    const deadlineMs = performance.now() + COMMAND_LIFETIME_MS;
    do {
      const timeoutMs = clamp(deadlineMs - performance.now(), RETRY_DELAY_MS, ATTEMPT_TIMEOUT_MS);
      try {
        return await channel.call(command, envelope, timeoutMs);
      } catch (error) {
        if (!(error instanceof ConnectionError) || !channel.isOnline()) throw error;
      }
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    } while (envelope.sequence === lastSequence && performance.now() < deadlineMs);

    if (envelope.sequence !== lastSequence && REPLACEABLE_COMMANDS.includes(command.name)) return null;
    throw new ConnectionError();
  }

  return async function sendCommand(command: Command, session: LiveSession): Promise<void> {
    const sequence = Math.max(lastSequence, session.sequence) + 1;
    lastSequence = sequence;
    const isStop = command.name === 'sessionStop';
    const deadlineServerMs = isStop
      ? null
      : (await channel.getServerTime(COMMAND_LIFETIME_MS)) + COMMAND_LIFETIME_MS;
    const result = await callWithRetry(command, { sessionId: session.id, sequence, deadlineServerMs });
    if (!result || sequence !== lastSequence || hasTakenEffect(command, result)) return;
    if (isStop) return sendCommand(command, result);
    throw new UserFacingError('The session changed just before that. Try again.');
  };
}
