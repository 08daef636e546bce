import { randomUUID } from 'node:crypto';

import { LIMITS } from '@tactus/core';
import { describe, expect, test } from 'vitest';

import { advanceClock, createUser, expectRefusal, firestore, raceCalls, type TestUser } from './harness';
import {
  addStudent,
  createClass,
  createRehearsingClass,
  downloadFile,
  findDocumentsContaining,
  joinClass,
  queryDocuments,
  readDocument,
  seedDocuments,
} from './records';

describe('joinClass', () => {
  async function enterWrongCodes(user: TestUser, count: number) {
    for (let attempt = 0; attempt < count; attempt += 1) {
      await expectRefusal(joinClass(user, 'ZZZZZZ'), 'not-found', 'No class with that code');
    }
  }

  test('accepts a code in lower case with spaces', async () => {
    const { classId, joinCode } = await createClass();
    const user = await createUser();
    await joinClass(user, [...joinCode.toLowerCase()].join(' '));
    expect(await readDocument(`memberships/${classId}_${user.uid}`)).toMatchObject({
      role: 'student',
      partId: null,
    });
  });

  test.each([{ savedName: 'Saved', expectedName: 'Saved' }, { expectedName: 'New member' }])(
    'names the member $expectedName',
    async ({ savedName, expectedName }) => {
      const user = await createUser();
      if (savedName) await user.call('saveDisplayName', { displayName: savedName });
      const { membershipPath } = await addStudent(await createClass(), user);
      expect(await readDocument(membershipPath)).toMatchObject({ displayName: expectedName });
    },
  );

  test('refuses an archived class', async () => {
    const band = await createClass();
    await firestore.doc(`classes/${band.classId}`).update({ archived: true });
    await expectRefusal(addStudent(band), 'failed-precondition', 'archived');
  });

  test('refuses an existing member', async () => {
    const { owner, joinCode } = await createClass();
    await expectRefusal(joinClass(owner, joinCode), 'already-exists', 'already in this class');
  });

  test('a double tap succeeds twice with one membership', async () => {
    const { joinCode } = await createClass();
    const [user, requestId] = [await createUser(), randomUUID()];
    expect(await raceCalls(2, () => joinClass(user, joinCode, requestId))).toEqual({ ok: 2 });
    expect(await queryDocuments('memberships', 'userId', user.uid)).toHaveLength(1);
  });

  test('30 students can join at once', async () => {
    const band = await createClass();
    expect(await raceCalls(30, () => addStudent(band))).toEqual({ ok: 30 });
  });

  test('only one of five students becomes the last member', async () => {
    const band = await createClass();
    await seedDocuments('memberships', LIMITS.membersPerClass - 2, () => ({ classId: band.classId }));
    expect(await raceCalls(5, () => addStudent(band))).toEqual({ ok: 1, 'resource-exhausted': 4 });
    expect(await queryDocuments('memberships', 'classId', band.classId)).toHaveLength(LIMITS.membersPerClass);
  });

  test('ten wrong codes block even a valid code until the window ends', async () => {
    const { classId, joinCode } = await createClass();
    const user = await createUser();
    advanceClock(0);
    await enterWrongCodes(user, LIMITS.wrongJoinCodes);
    advanceClock(LIMITS.wrongJoinCodeWindowMs - 1);
    await expectRefusal(joinClass(user, joinCode), 'resource-exhausted', '10 wrong codes');
    advanceClock(1);
    expect(await joinClass(user, joinCode)).toEqual({ classId });
  });

  test('concurrent wrong codes do not exceed the limit', async () => {
    const user = await createUser();
    await enterWrongCodes(user, LIMITS.wrongJoinCodes - 1);
    expect(await raceCalls(3, () => joinClass(user, 'ZZZZZZ'))).toEqual({
      'not-found': 1,
      'resource-exhausted': 2,
    });
  });

  test('a student who deleted their own membership rejoins without the old picks', async () => {
    const { student, joinCode, pieceId } = await createRehearsingClass();
    await firestore.doc(student.membershipPath).delete();
    await joinClass(student, joinCode);
    expect(await readDocument(`${student.membershipPath}/picks/${pieceId}`)).toBeUndefined();
  });
});

describe('removeMember', () => {
  test.each(['owner', 'student'] as const)(
    'called by the %s, leaves no record of the student',
    async (caller) => {
      const band = await createRehearsingClass();
      await band[caller].call('removeMember', { classId: band.classId, userId: band.student.uid });
      expect(await findDocumentsContaining(band.student.uid)).toEqual([]);
    },
  );

  test("ends the student's access to files", async () => {
    const { owner, classId, student, flute } = await createRehearsingClass();
    await owner.call('removeMember', { classId, userId: student.uid });
    await expectRefusal(downloadFile(student, flute.storageKey), 'permission-denied');
  });

  test("keeps the student's markings in other classes", async () => {
    const { student, markingPath } = await createRehearsingClass();
    const choir = await createClass();
    await addStudent(choir, student);
    await choir.owner.call('removeMember', { classId: choir.classId, userId: student.uid });
    expect(await readDocument(markingPath)).toBeDefined();
  });

  test('succeeds for a member who is already gone', async () => {
    const { owner, classId } = await createClass();
    expect(await owner.call('removeMember', { classId, userId: 'removed' })).toEqual({});
  });

  test('refuses to remove the instructor', async () => {
    const { owner, classId } = await createClass();
    await expectRefusal(owner.call('removeMember', { classId, userId: owner.uid }), 'failed-precondition');
  });
});
