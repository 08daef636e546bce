import { describe, expect, test, vi } from 'vitest';

import {
  auth,
  callSignedOut,
  createUser,
  expectRefusal,
  firestore,
  restoreSettings,
  runCleanup,
  startFileServerOutage,
  type TestUser,
} from './harness';
import {
  addStudent,
  createClass,
  createRehearsingClass,
  findDocumentsContaining,
  joinClass,
  listClassFiles,
  readDocument,
  type TestClass,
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
    await student.call('deleteAccount', {});
    expect(await findDocumentsContaining(student.uid)).toEqual([]);
    await expect(auth.getUser(student.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  test('removes what a directly deleted membership left behind', async () => {
    const { student } = await createRehearsingClass();
    await firestore.doc(student.membershipPath).delete();
    await student.call('deleteAccount', {});
    expect(await findDocumentsContaining(student.uid)).toEqual([]);
  });

  test.each([
    ['a retry', ({ owner }: TestClass) => owner.call('deleteAccount', {})],
    ['the scheduled cleanup', runCleanup],
  ])("%s finishes an instructor's interrupted deletion", async (_name, finishDeletion) => {
    const band = await createRehearsingClass();
    startFileServerOutage();
    await expectRefusal(band.owner.call('deleteAccount', {}), 'unavailable');
    restoreSettings();
    await finishDeletion(band);
    await expect(auth.getUser(band.owner.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
    expect(await findDocumentsContaining(band.owner.uid)).toEqual([]);
    expect(await findDocumentsContaining(band.classId)).toEqual([]);
    expect(listClassFiles(band)).toEqual([]);
  });

  test('removes the email codes of a verified address', async () => {
    const expectedPaths = await findDocumentsContaining('emailCodes/');
    const user = await createUser({ emailVerified: true });
    await callSignedOut('emailCode', { email: user.email });
    await user.call('deleteAccount', {});
    expect(await findDocumentsContaining('emailCodes/')).toEqual(expectedPaths);
  });

  test('does not reset the email code limits of an unverified address', async () => {
    const user = await createUser();
    await callSignedOut('emailCode', { email: user.email });
    await user.call('deleteAccount', {});
    await expectRefusal(callSignedOut('emailCode', { email: user.email }), 'resource-exhausted');
  });

  test.each([
    ['saveDisplayName', (user: TestUser) => user.call('saveDisplayName', { displayName: 'Name' })],
    ['createClass', (user: TestUser) => createClass(user)],
    ['joinClass', async (user: TestUser) => addStudent(await createClass(), user)],
  ])('a %s call that was authenticated before the deletion writes nothing', async (_name, callFunction) => {
    const user = await createUser();
    const account = await auth.getUser(user.uid);
    await user.call('deleteAccount', {});
    const getUser = auth.getUser.bind(auth);
    vi.spyOn(auth, 'getUser').mockImplementation(async (uid) => (uid === user.uid ? account : getUser(uid)));
    await expectRefusal(callFunction(user), 'unauthenticated', 'deleted');
    expect(await findDocumentsContaining(user.uid)).toEqual([]);
  });

  test('succeeds when repeated after it has finished', async () => {
    const user = await createUser();
    await user.call('deleteAccount', {});
    expect(await user.call('deleteAccount', {})).toEqual({});
  });
});
