import { LIMITS, type CallableRequest } from '@tactus/core';
import { describe, expect, test } from 'vitest';

import { advanceClock, expectRefusal, firestore, raceCalls, runCleanup } from './harness';
import {
  addPiece,
  createClass,
  createRehearsingClass,
  queryDocuments,
  readDocument,
  seedSheet,
  startSession,
} from './records';

const CUE = { tempoBpm: 120, beatsPerMeasure: 4, start: { measure: 5, pass: 1 } };

async function openConsole() {
  const band = await createClass();
  const sessionId = (await startSession(band)).id;
  return {
    ...band,
    sessionId,
    sendPlay: (sequence: number, cue: Partial<CallableRequest<'sessionPlay'>> = {}) =>
      band.owner.call('sessionPlay', { sessionId, sequence, ...CUE, ...cue }),
    sendStop: (sequence: number) => band.owner.call('sessionStop', { sessionId, sequence }),
    readSession: () => readDocument(`liveSessions/${sessionId}`),
  };
}

describe('sessionStart', () => {
  test('creates an idle session and marks the class as live', async () => {
    const { classId, sessionId, readSession } = await openConsole();
    expect(await readSession()).toMatchObject({ state: 'idle', tempoBpm: 100, startMeasure: 1, sequence: 0 });
    expect(await readDocument(`classes/${classId}`)).toMatchObject({ liveSessionId: sessionId });
  });

  test('takes beatsPerMeasure from the set-up parts', async () => {
    const band = await createClass();
    await seedSheet(band, 'part', { beatsPerMeasure: 3 });
    await seedSheet(band, 'part', { beatsPerMeasure: 4, setupComplete: false });
    expect(await startSession(band)).toMatchObject({ beatsPerMeasure: 3 });
  });

  test('two consoles starting at once make one session', async () => {
    const band = await createClass();
    expect(await raceCalls(2, () => startSession(band))).toEqual({ ok: 2 });
    expect(await queryDocuments('liveSessions', 'classId', band.classId)).toHaveLength(1);
  });

  test('replaces a session that was untouched for six hours', async () => {
    advanceClock(0);
    const band = await openConsole();
    advanceClock(LIMITS.sessionIdleMs - 1);
    expect((await startSession(band)).id).toBe(band.sessionId);
    advanceClock(1);
    const newSession = await startSession(band);
    expect(await band.readSession()).toMatchObject({ state: 'ended' });
    expect(await readDocument(`classes/${band.classId}`)).toMatchObject({ liveSessionId: newSession.id });
  });
});

describe('commands', () => {
  test('Play starts 1,500 ms after the server time', async () => {
    const { sendPlay } = await openConsole();
    advanceClock(0);
    expect((await sendPlay(1)).session).toMatchObject({
      state: 'playing',
      startMeasure: 5,
      startAtServerMs: Date.now() + 1500,
    });
  });

  test('a re-cue continues from the current measure', async () => {
    const { sendPlay } = await openConsole();
    advanceClock(0);
    await sendPlay(1);
    advanceClock(1500 + 4100);
    const { session } = await sendPlay(2, { tempoBpm: 60, start: null });
    expect(session).toMatchObject({ tempoBpm: 60, startMeasure: 7, startAtServerMs: Date.now() + 1500 });
  });

  test('a retried Play makes one cue', async () => {
    const { sendPlay } = await openConsole();
    const firstResponse = await sendPlay(1);
    advanceClock(1000);
    expect(await sendPlay(1)).toEqual(firstResponse);
  });

  test('a warm-up Play, with sequence number 0, succeeds and changes nothing', async () => {
    const { sendPlay, readSession } = await openConsole();
    const storedSession = await readSession();
    await sendPlay(0);
    expect(await readSession()).toEqual(storedSession);
  });

  test('a late Play cannot undo a newer Stop', async () => {
    const { sendPlay, sendStop, readSession } = await openConsole();
    await sendPlay(1);
    await sendStop(3);
    await sendPlay(2);
    expect(await readSession()).toMatchObject({ state: 'stopped', sequence: 3 });
  });

  test('a roadmap saved during play applies from the next cue', async () => {
    const { owner, pieceId, sendPlay, readSession } = await openConsole();
    const roadmap = { repeats: [{ from: 1, to: 8 }] };
    await sendPlay(1);
    await owner.call('saveRoadmap', { pieceId, roadmap });
    expect((await readSession())?.roadmap).toBe('{}');
    expect((await sendPlay(2)).session.roadmap).toEqual(roadmap);
  });

  test('a command keeps the roadmap of a session stored in format 1, and rewrites it as text', async () => {
    const { sessionId, sendPlay, sendStop, readSession } = await openConsole();
    await sendPlay(1);
    await firestore.doc(`liveSessions/${sessionId}`).update({ roadmap: { repeats: [{ from: 1, to: 8 }] } });
    await sendStop(2);
    expect((await readSession())?.roadmap).toBe('{"repeats":[{"from":1,"to":8}]}');
  });

  test('Play names the measure of a roadmap that a shorter layout made unplayable', async () => {
    const band = await createClass();
    await firestore
      .doc(`pieces/${band.pieceId}`)
      .update({ lastMeasure: 6, roadmap: { repeats: [{ from: 1, to: 8 }] } });
    const sessionId = (await startSession(band)).id;
    await expectRefusal(
      band.owner.call('sessionPlay', { sessionId, sequence: 1, ...CUE }),
      'failed-precondition',
      'Measure 8',
    );
  });

  test('Seek moves the start without playing', async () => {
    const { owner, sessionId, readSession } = await openConsole();
    await owner.call('sessionSeek', { sessionId, sequence: 1, ...CUE });
    expect(await readSession()).toMatchObject({ state: 'idle', startMeasure: 5 });
  });

  test('a tempo step takes effect at the first barline at least 1,500 ms ahead', async () => {
    const { owner, sessionId, sendPlay } = await openConsole();
    advanceClock(0);
    const { startAtServerMs } = (await sendPlay(1)).session;
    advanceClock(1500 + 600);
    const { session } = await owner.call('sessionStepTempo', { sessionId, sequence: 2, tempoBpm: 124 });
    expect(session.tempoSteps).toEqual([{ atServerMs: startAtServerMs + 4000, tempoBpm: 124 }]);
  });

  test('selecting a piece stops at its top with its meter', async () => {
    const band = await openConsole();
    const waltz = await addPiece(band);
    await seedSheet(waltz, 'part', { beatsPerMeasure: 3 });
    await band.sendPlay(1);
    await band.owner.call('sessionSelectPiece', {
      sessionId: band.sessionId,
      sequence: 2,
      pieceId: waltz.pieceId,
    });
    expect(await band.readSession()).toMatchObject({
      pieceId: waltz.pieceId,
      state: 'idle',
      startMeasure: 1,
      beatsPerMeasure: 3,
    });
  });

  test("another class's piece cannot be selected", async () => {
    const { owner, sessionId } = await openConsole();
    const { pieceId } = await createClass(owner);
    await expectRefusal(owner.call('sessionSelectPiece', { sessionId, sequence: 1, pieceId }), 'not-found');
  });

  test('an archived class refuses Start and Play, but not Stop', async () => {
    const band = await openConsole();
    await band.sendPlay(1);
    await firestore.doc(`classes/${band.classId}`).update({ archived: true });
    await expectRefusal(startSession(band), 'failed-precondition', 'archived');
    await expectRefusal(band.sendPlay(2), 'failed-precondition', 'archived');
    expect((await band.sendStop(3)).session.state).toBe('stopped');
  });
});

describe('ending', () => {
  test("clears the class's session and its presence", async () => {
    const { owner, classId, sessionId } = await createRehearsingClass();
    expect((await owner.call('sessionEnd', { sessionId })).session.state).toBe('ended');
    expect(await readDocument(`classes/${classId}`)).toMatchObject({ liveSessionId: null });
    expect(await readDocument(`liveSessions/${sessionId}/presence/phone`)).toBeUndefined();
  });

  test('an ended session refuses commands', async () => {
    const { owner, sessionId, sendPlay } = await openConsole();
    await owner.call('sessionEnd', { sessionId });
    await expectRefusal(sendPlay(1), 'failed-precondition', 'This session has ended.');
  });

  test('a retried End leaves a newer session live', async () => {
    const band = await openConsole();
    await band.owner.call('sessionEnd', { sessionId: band.sessionId });
    const newSession = await startSession(band);
    await band.owner.call('sessionEnd', { sessionId: band.sessionId });
    expect(await readDocument(`classes/${band.classId}`)).toMatchObject({ liveSessionId: newSession.id });
  });

  test('the scheduled cleanup ends only sessions past the idle limit', async () => {
    const oldConsole = await openConsole();
    advanceClock(LIMITS.sessionIdleMs);
    const newConsole = await openConsole();
    await runCleanup();
    expect(await oldConsole.readSession()).toMatchObject({ state: 'ended' });
    expect(await newConsole.readSession()).toMatchObject({ state: 'idle' });
  });
});
