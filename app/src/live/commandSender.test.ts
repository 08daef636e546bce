import { applySessionCommand, createTransport, UserFacingError } from '@tactus/core';

import { ConnectionError } from '../data/errors';
import { COMMAND_LIFETIME_MS, createCommandSender } from './commandSender';

const PIECE = { roadmap: {}, lastMeasure: 40 };
const CUE = { tempoBpm: 90, beatsPerMeasure: 4, countInBars: 0, loop: null, start: { measure: 1, pass: 1 } };
const PLAY = { name: 'sessionPlay', fields: CUE };
const STOP = { name: 'sessionStop', fields: {} };
const COMMAND_TYPES = { sessionPlay: 'play', sessionStop: 'stop' };

/** Connects a sender to an in-memory server that applies commands as the functions do. */
function createConsole() {
  const session = { ...createTransport(PIECE, 4), id: 'session', sequence: 0, updatedAt: Date.now() };
  const server = {
    session,
    apply({ name, fields }, envelope) {
      const command = { type: COMMAND_TYPES[name], piece: PIECE, ...fields, ...envelope };
      server.session = applySessionCommand(server.session, command, Date.now());
      return server.session;
    },
  };
  const channel = {
    call: jest.fn(async (command, envelope) => server.apply(command, envelope)),
    getServerTime: async () => Date.now(),
    isOnline: jest.fn(() => true),
  };
  const sendCommand = createCommandSender(channel);
  /** Resolves to the command's error, or to undefined. */
  const submitCommand = (command) => sendCommand(command, session).catch((error) => error);
  return { server, channel, submitCommand };
}

async function runToCompletion(promise) {
  await jest.runAllTimersAsync();
  return promise;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a Play whose response is lost is retried and makes one cue', async () => {
  const { server, channel, submitCommand } = createConsole();
  channel.call.mockImplementationOnce(async (command, envelope) => {
    server.apply(command, envelope);
    throw new ConnectionError();
  });
  const pressedAtMs = Date.now();

  expect(await runToCompletion(submitCommand(PLAY))).toBeUndefined();
  expect(server.session).toMatchObject({ sequence: 1, startAtServerMs: pressedAtMs + 1500 });
});

test('a Play that was reported as failed is refused when it arrives', async () => {
  const { server, channel, submitCommand } = createConsole();
  channel.call.mockRejectedValue(new ConnectionError());

  expect(await runToCompletion(submitCommand(PLAY))).toBeInstanceOf(ConnectionError);
  jest.advanceTimersByTime(1);
  expect(() => server.apply(...channel.call.mock.calls[0])).toThrow(UserFacingError);
});

test('a Stop still applies after it was reported as failed', async () => {
  const { server, channel, submitCommand } = createConsole();
  await submitCommand(PLAY);
  channel.call.mockRejectedValue(new ConnectionError());
  await runToCompletion(submitCommand(STOP));

  jest.advanceTimersByTime(COMMAND_LIFETIME_MS);
  expect(server.apply(...channel.call.mock.lastCall).state).toBe('stopped');
});

test('a command is not retried while the device is offline', async () => {
  const { channel, submitCommand } = createConsole();
  channel.isOnline.mockReturnValue(false);
  channel.call.mockRejectedValue(new ConnectionError());

  expect(await submitCommand(PLAY)).toBeInstanceOf(ConnectionError);
  expect(channel.call).toHaveBeenCalledTimes(1);
});

test('a refusal is reported without a retry', async () => {
  const { channel, submitCommand } = createConsole();
  const error = await submitCommand({ ...PLAY, fields: { ...CUE, start: { measure: 99, pass: 1 } } });

  expect(error.message).toBe("This piece doesn't play measure 99.");
  expect(channel.call).toHaveBeenCalledTimes(1);
});

test('a Stop cancels the retries of an earlier Play', async () => {
  const { channel, submitCommand } = createConsole();
  channel.call.mockRejectedValueOnce(new ConnectionError());
  const playError = submitCommand(PLAY);
  await jest.advanceTimersByTimeAsync(1);
  await submitCommand(STOP);

  expect(await runToCompletion(playError)).toBeUndefined();
  expect(channel.call.mock.calls.map(([{ name }]) => name)).toEqual(['sessionPlay', 'sessionStop']);
});

test("a Stop that lost to another console's commands is sent again", async () => {
  const { server, submitCommand } = createConsole();
  server.apply(PLAY, { sequence: 2 });

  expect(await submitCommand(STOP)).toBeUndefined();
  expect(server.session).toMatchObject({ state: 'stopped', sequence: 3 });
});

test("a Play that lost to another console's command is reported", async () => {
  const { server, submitCommand } = createConsole();
  server.apply(STOP, { sequence: 1 });

  expect((await submitCommand(PLAY)).message).toBe('The session changed just before that. Try again.');
});
