import { UserFacingError, type CallableRequest, type LiveSession } from '@tactus/core';

import { ConnectionError } from '../data/errors';

/** How long a command is retried. It allows for a cold start of the function. */
export const COMMAND_LIFETIME_MS = 15_000;
export const DOUBLE_TAP_MS = 400;
const FIRST_ATTEMPT_TIMEOUT_MS = 4000;
const RETRY_DELAY_MS = 300;

type CommandName = 'sessionPlay' | 'sessionSeek' | 'sessionStepTempo' | 'sessionSelectPiece' | 'sessionStop';

/** Any later command makes one of these obsolete. */
const REPLACEABLE_COMMANDS: CommandName[] = ['sessionPlay', 'sessionSeek', 'sessionStepTempo'];

interface CommandEnvelope {
  sessionId: string;
  sequence: number;
  deadlineServerMs: number | null;
}

export type Command = {
  [Name in CommandName]: { name: Name; fields: Omit<CallableRequest<Name>, keyof CommandEnvelope> };
}[CommandName];

interface CommandChannel {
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
    let timeoutMs = FIRST_ATTEMPT_TIMEOUT_MS;
    do {
      try {
        return await channel.call(command, envelope, timeoutMs);
      } catch (error) {
        if (!(error instanceof ConnectionError) || !channel.isOnline()) throw error;
      }
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
      timeoutMs = deadlineMs - performance.now();
    } while (envelope.sequence === lastSequence && timeoutMs > 0);

    if (envelope.sequence !== lastSequence && REPLACEABLE_COMMANDS.includes(command.name)) return null;
    throw new ConnectionError();
  }

  return async function sendCommand(command: Command, session: LiveSession): Promise<void> {
    const sequence = Math.max(lastSequence, session.sequence) + 1;
    lastSequence = sequence;
    // A request cannot be aborted, so the server must refuse a Play that arrives after its reported failure.
    const deadlineServerMs =
      command.name === 'sessionPlay'
        ? (await channel.getServerTime(COMMAND_LIFETIME_MS)) + COMMAND_LIFETIME_MS
        : null;
    const result = await callWithRetry(command, { sessionId: session.id, sequence, deadlineServerMs });
    if (!result || sequence !== lastSequence || hasTakenEffect(command, result)) return;
    if (command.name === 'sessionStop') return sendCommand(command, result);
    throw new UserFacingError('The session changed just before that. Try again.');
  };
}
