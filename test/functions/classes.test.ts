import { randomUUID } from 'node:crypto';

import { LIMITS } from '@tactus/core';
import { describe, expect, test } from 'vitest';

import {
  createUser,
  expectRefusal,
  firestore,
  listFiles,
  raceCalls,
  restoreSettings,
  runCleanup,
  startFileServerOutage,
} from './harness';
import {
  createClass,
  createRehearsingClass,
  findDocumentsContaining,
  joinClass,
  listClassFiles,
  queryDocuments,
  readDocument,
  seedDocuments,
  seedSheet,
  stageFile,
  type TestClass,
} from './records';

describe('createClass', () => {
  test('creates a class with a code, an instructor and a first piece', async () => {
    const { owner, classId, joinCode, pieceId } = await createClass();
    expect(joinCode).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
    expect(await readDocument(`classes/${classId}`)).toMatchObject({ name: 'Band 1', ownerId: owner.uid });
    expect(await readDocument(`memberships/${classId}_${owner.uid}`)).toMatchObject({ role: 'instructor' });
    expect(await readDocument(`pieces/${pieceId}`)).toMatchObject({ title: 'First piece', lastMeasure: 0 });
  });

  test('a double tap creates one class', async () => {
    const owner = await createUser();
    const request = { requestId: randomUUID(), name: 'Band 1' };
    expect(await raceCalls(2, () => owner.call('createClass', request))).toEqual({ ok: 2 });
    expect(await queryDocuments('classes', 'ownerId', owner.uid)).toHaveLength(1);
  });

  test('two users with one request ID get different classes', async () => {
    const request = { requestId: randomUUID(), name: 'Band 1' };
    const firstResponse = await (await createUser()).call('createClass', request);
    expect(await (await createUser()).call('createClass', request)).not.toEqual(firstResponse);
  });

  test("only one of two calls gets the owner's last class", async () => {
    const owner = await createUser();
    await seedDocuments('classes', LIMITS.classesPerOwner - 1, () => ({ ownerId: owner.uid }));
    expect(await raceCalls(2, () => createClass(owner))).toEqual({ ok: 1, 'resource-exhausted': 1 });
  });
});

describe('renewJoinCode', () => {
  const renewCode = ({ owner, classId, joinCode }: TestClass) =>
    owner.call('renewJoinCode', { classId, currentCode: joinCode });

  test('replaces the code that admits students', async () => {
    const band = await createClass();
    const student = await createUser();
    const { joinCode } = await renewCode(band);
    await expectRefusal(joinClass(student, band.joinCode), 'not-found');
    expect(await joinClass(student, joinCode)).toEqual({ classId: band.classId });
  });

  test('a retry returns the same code', async () => {
    const band = await createClass();
    expect(await renewCode(band)).toEqual(await renewCode(band));
  });
});

describe('deleteClass', () => {
  const deleteClass = ({ owner, classId }: TestClass, confirmedName = 'Band 1') =>
    owner.call('deleteClass', { classId, confirmedName });

  async function expectClassPurged(band: Awaited<ReturnType<typeof createRehearsingClass>>) {
    expect(await findDocumentsContaining(band.classId)).toEqual([]);
    expect(await findDocumentsContaining(band.sessionId)).toEqual([]);
    expect(listClassFiles(band)).toEqual([]);
  }

  test('refuses another name', async () => {
    const band = await createClass();
    await expectRefusal(deleteClass(band, 'Band 2'), 'failed-precondition');
    expect(await readDocument(`classes/${band.classId}`)).toBeDefined();
  });

  test('leaves no record or file', async () => {
    const band = await createRehearsingClass();
    await seedSheet(band, 'score');
    const stagingKey = await stageFile(band, Buffer.from('file'));
    await deleteClass(band);
    await expectClassPurged(band);
    expect(listFiles(stagingKey)).toEqual([]);
  });

  test('deletes the picks of a student who deleted their own membership', async () => {
    const band = await createRehearsingClass();
    await firestore.doc(band.student.membershipPath).delete();
    await deleteClass(band);
    await expectClassPurged(band);
  });

  test('leaves other classes unchanged', async () => {
    const choir = await createRehearsingClass();
    const expectedPaths = await findDocumentsContaining(choir.classId);
    await deleteClass(await createClass(choir.owner));
    expect(await findDocumentsContaining(choir.classId)).toEqual(expectedPaths);
    expect(listClassFiles(choir)).toEqual([choir.flute.storageKey]);
  });

  test("a file server outage delays no class's deletion of personal data", async () => {
    const bands = [await createRehearsingClass(), await createRehearsingClass()];
    for (const { classId, owner } of bands)
      await firestore.doc(`deletedClasses/${classId}`).set({ ownerId: owner.uid });
    startFileServerOutage();
    await expectRefusal(runCleanup(), 'unavailable');
    for (const { markingPath } of bands) expect(await readDocument(markingPath)).toBeUndefined();
  });

  test.each([
    ['a retry', deleteClass],
    ['the scheduled cleanup', runCleanup],
  ])('%s finishes an interrupted deletion', async (_name, finishDeletion) => {
    const band = await createRehearsingClass();
    startFileServerOutage();
    await expectRefusal(deleteClass(band), 'unavailable', 'file server');
    restoreSettings();
    await finishDeletion(band);
    await expectClassPurged(band);
  });
});
