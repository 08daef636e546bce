import { randomUUID } from 'node:crypto';

import { callableRequestSchemas, type CallableName } from '@tactus/core';
import { describe, expect, test } from 'vitest';

import { auth, callSignedOut, createUser, expectRefusal, functions } from './harness';
import {
  createClass,
  createLayoutRequest,
  createRehearsingClass,
  FLUTE_OUTPUT,
  seedSheet,
  stageFile,
} from './records';

const callableNames = Object.keys(callableRequestSchemas) as CallableName[];

test.each(callableNames)('%s is deployed as a callable with an instance limit', (name) => {
  expect(functions[name].__endpoint).toMatchObject({ callableTrigger: {}, maxInstances: 10 });
});

test.each(callableNames.filter((name) => name !== 'emailCode'))(
  '%s refuses a signed-out caller',
  async (name) => {
    await expectRefusal(callSignedOut(name, {}), 'unauthenticated', 'Sign in');
  },
);

test('invalid input is refused with the message of its first issue', async () => {
  const user = await createUser();
  await expectRefusal(
    user.call('createClass', { requestId: randomUUID(), name: ' ' }),
    'invalid-argument',
    'Enter a class name.',
  );
});

test.each([
  ['deleted', (uid: string) => auth.deleteUser(uid)],
  ['disabled', (uid: string) => auth.updateUser(uid, { disabled: true })],
])('the token of a %s account is refused', async (_state, changeAccount) => {
  const user = await createUser();
  await changeAccount(user.uid);
  await expectRefusal(user.call('saveDisplayName', { displayName: 'Name' }), 'unauthenticated');
});

test('timeSync returns the server time', async () => {
  const user = await createUser();
  const sentMs = Date.now();
  const { serverMs } = await user.call('timeSync', {});
  expect(serverMs).toBeGreaterThanOrEqual(sentMs);
  expect(serverMs).toBeLessThanOrEqual(Date.now());
});

describe("only a class's owner can call", async () => {
  const band = await createRehearsingClass();
  const choir = await createClass();
  const { classId, pieceId, sessionId } = band;
  const requestId = randomUUID();
  const command = { sessionId, sequence: 1 };
  const cue = { ...command, tempoBpm: 90, beatsPerMeasure: 4, start: { measure: 1, pass: 1 } };
  const requests = {
    renewJoinCode: { classId, currentCode: band.joinCode },
    removeMember: { classId, userId: 'classmate' },
    deleteClass: { classId, confirmedName: 'Band 1' },
    createPiece: { requestId, classId, title: 'March' },
    copyPiece: { requestId, pieceId, targetClassId: choir.classId },
    saveRoadmap: { pieceId, roadmap: {} },
    deletePiece: { pieceId },
    beginUpload: { requestId, classId, byteSize: 1 },
    finalizeUpload: {
      stagingKey: await stageFile(band, Buffer.from('file')),
      pieceId,
      outputs: [FLUTE_OUTPUT],
    },
    saveLayout: createLayoutRequest(band.flute, []),
    deletePart: { partId: band.flute.id },
    deleteScore: { scoreId: (await seedSheet(band, 'score')).id },
    sessionStart: { classId, pieceId },
    sessionPlay: cue,
    sessionSeek: cue,
    sessionStepTempo: { ...command, tempoBpm: 90 },
    sessionSelectPiece: { ...command, pieceId },
    sessionStop: command,
    sessionEnd: { sessionId },
  };

  test.each(Object.keys(requests) as (keyof typeof requests)[])('%s', async (name) => {
    await expectRefusal(band.student.call(name, requests[name]), 'permission-denied');
    await expectRefusal(choir.owner.call(name, requests[name]), 'permission-denied');
  });
});
