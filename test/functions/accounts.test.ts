import { describe, expect, test } from 'vitest';

import {
  auth,
  callSignedOut,
  createUser,
  expectRefusal,
  firestore,
  restoreSettings,
  startFileServerOutage,
} from './harness';
import {
  addStudent,
  createClass,
  createRehearsingClass,
  findDocumentsContaining,
  joinClass,
  listClassFiles,
  readDocument,
} from './records';

describe('saveDisplayName', () => {
  test('renames the user and their memberships', async () => {
    const student = await addStudent(await createClass());
    await student.call('saveDisplayName', { displayName: '  New   name ' });
    expect(await readDocument(`users/${student.uid}`)).toMatchObject({ displayName: 'New name' });
    expect(await readDocument(student.membershipPath)).toMatchObject({ displayName: 'New name' });
  });

  test('keeps createdAt', async () => {
    const user = await createUser();
    await user.call('saveDisplayName', { displayName: 'First' });
    const firstRecord = await readDocument(`users/${user.uid}`);
    await user.call('saveDisplayName', { displayName: 'Second' });
    expect(await readDocument(`users/${user.uid}`)).toEqual({ ...firstRecord, displayName: 'Second' });
  });
});

describe('deleteAccount', () => {
  test("removes a student's account and every record of theirs", async () => {
    const { student } = await createRehearsingClass();
    await student.call('saveDisplayName', { displayName: 'Name' });
    await expectRefusal(joinClass(student, 'ZZZZZZ'), 'not-found');
    await callSignedOut('emailCode', { email: student.email });
    await student.call('deleteAccount', {});
    expect(await findDocumentsContaining(student.uid)).toEqual([]);
    expect(await findDocumentsContaining('emailCodes/')).toEqual([]);
    await expect(auth.getUser(student.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  test('removes what a directly deleted membership left behind', async () => {
    const { student } = await createRehearsingClass();
    await firestore.doc(student.membershipPath).delete();
    await student.call('deleteAccount', {});
    expect(await findDocumentsContaining(student.uid)).toEqual([]);
  });

  test("removes an instructor's classes when repeated after an interruption", async () => {
    const band = await createRehearsingClass();
    startFileServerOutage();
    await expectRefusal(band.owner.call('deleteAccount', {}), 'unavailable');
    restoreSettings();
    await band.owner.call('deleteAccount', {});
    expect(await findDocumentsContaining(band.owner.uid)).toEqual([]);
    expect(await findDocumentsContaining(band.classId)).toEqual([]);
    expect(listClassFiles(band)).toEqual([]);
  });

  test('succeeds when repeated after it has finished', async () => {
    const user = await createUser();
    await user.call('deleteAccount', {});
    expect(await user.call('deleteAccount', {})).toEqual({});
  });
});
