import { describe, expect, test } from 'vitest';

import { MINUET } from '../../test/fixtures';
import { applySessionCommand, compilePlayback, createTransport, getPosition, LIMITS } from '..';

const PIECE = { roadmap: {}, lastMeasure: 32 };
const IDLE_SESSION = { ...createTransport(PIECE, 4), sequence: 0, updatedAt: 0, pieceId: 'piece' };
const PLAY = {
  type: 'play',
  sequence: 1,
  piece: PIECE,
  tempoBpm: 60,
  beatsPerMeasure: 4,
  countInBars: 0,
  loop: null,
  start: { measure: 5, pass: 1 },
};
const RECUE = { ...PLAY, sequence: 2, tempoBpm: 90, start: null };
const STOP = { type: 'stop', sequence: 2 };

const startSession = (overrides) => applySessionCommand(IDLE_SESSION, { ...PLAY, ...overrides }, 0);

test('Play starts 1,500 ms after the server receives it', () => {
  expect(startSession()).toMatchObject({ state: 'playing', startAtServerMs: 1500, startMeasure: 5 });
});

test('Play can start on the second time through a measure', () => {
  expect(startSession({ piece: MINUET, start: { measure: 5, pass: 2 } }).startIndex).toBe(16);
});

test('Play refuses a measure that is not in the piece', () => {
  expect(() => startSession({ start: { measure: 33, pass: 1 } })).toThrow("doesn't play measure 33");
});

test('a start outside the loop moves to the start of the loop', () => {
  expect(startSession({ loop: { from: 9, to: 12 } }).startMeasure).toBe(9);
});

test('a re-cue starts from the current measure', () => {
  expect(applySessionCommand(startSession(), RECUE, 11_000)).toMatchObject({
    startMeasure: 7,
    startAtServerMs: 12_500,
    tempoBpm: 90,
  });
});

test('a re-cue keeps the start that Again uses', () => {
  expect(applySessionCommand(startSession(), RECUE, 11_000).lastStart).toEqual(PLAY.start);
});

test.each([
  [2, { startMeasure: 6, startBeat: 2 }],
  [4, { startMeasure: 7, startBeat: 0 }],
])('a re-cue at a fermata on beat %i continues from the next beat', (beat, expected) => {
  const piece = { ...PIECE, roadmap: { holds: [{ measure: 6, beat }] } };
  expect(applySessionCommand(startSession({ piece }), { ...RECUE, piece }, 60_000)).toMatchObject(expected);
});

test('a re-cue in the countdown after a fermata does not return to the fermata', () => {
  const piece = { ...PIECE, roadmap: { holds: [{ measure: 6, beat: 2 }] } };
  const session = applySessionCommand(startSession({ piece }), { ...RECUE, piece }, 60_000);
  expect(applySessionCommand(session, { ...RECUE, piece, sequence: 3 }, 61_000).startBeat).toBe(2);
});

test('a re-cue at a fermata on the last beat ends the piece with no countdown or count-in', () => {
  const piece = { lastMeasure: 6, roadmap: { holds: [{ measure: 6, beat: 4 }] } };
  const session = applySessionCommand(startSession({ piece }), { ...RECUE, piece, countInBars: 1 }, 60_000);
  expect(getPosition(compilePlayback(session), 60_000).phase).toBe('ended');
});

test('a re-cue that arrives after the end does not replay the last measure', () => {
  const session = applySessionCommand(startSession(), RECUE, 200_000);
  expect(getPosition(compilePlayback(session), 200_000).phase).toBe('ended');
});

test('Stop records the measure to resume from', () => {
  expect(applySessionCommand(startSession(), STOP, 11_000)).toMatchObject({
    state: 'stopped',
    lastStop: { measure: 7, pass: 1 },
  });
});

test('Stop keeps a tempo step whose barline was not reached', () => {
  const session = applySessionCommand(startSession(), { type: 'stepTempo', sequence: 2, tempoBpm: 64 }, 2000);
  expect(applySessionCommand(session, { ...STOP, sequence: 3 }, 2500).tempoBpm).toBe(64);
});

describe('ordering', () => {
  test('a retried Play changes nothing', () => {
    const session = startSession();
    expect(applySessionCommand(session, PLAY, 800)).toBe(session);
  });

  test('a Play that arrives after a newer Stop changes nothing', () => {
    const session = applySessionCommand(IDLE_SESSION, STOP, 0);
    expect(applySessionCommand(session, PLAY, 800)).toBe(session);
  });

  test("Stop wins a tie with another console's Play", () => {
    expect(applySessionCommand(startSession(), { ...STOP, sequence: 1 }, 800).state).toBe('stopped');
  });

  test.each([PLAY, STOP])('a $type command with sequence number 0 changes nothing', (command) => {
    for (const session of [IDLE_SESSION, startSession()]) {
      expect(applySessionCommand(session, { ...command, sequence: 0 }, 800)).toBe(session);
    }
  });

  test('a command past its deadline is refused', () => {
    expect(() => applySessionCommand(IDLE_SESSION, { ...PLAY, deadlineServerMs: 99 }, 100)).toThrow(
      'too long',
    );
  });
});

test('a session untouched for six hours has ended', () => {
  expect(() => applySessionCommand(IDLE_SESSION, PLAY, LIMITS.sessionIdleMs)).toThrow(
    'This session has ended.',
  );
});
