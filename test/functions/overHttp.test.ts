// Calls the Functions emulator with the client SDK, under the security rules, as the app does.

import { randomUUID } from 'node:crypto';

import { liveSessionSchema } from '@tactus/core';
import { signInWithCustomToken, signInWithEmailAndPassword, updatePassword } from 'firebase/auth';
import { doc, getDoc, serverTimestamp, setDoc } from 'firebase/firestore/lite';
import { describe, expect, test } from 'vitest';

import { createClass } from '../support/classes';
import { waitForEmailCode } from '../support/mail';
import { createSignedOutClient, createUser } from '../support/users';

test('the session that a callable returns equals the stored one', async () => {
  const instructor = await createUser();
  const { classId, pieceId } = await createClass(instructor);
  const sessionId = (await instructor.call('sessionStart', { classId, pieceId })).session.id;
  const cue = { tempoBpm: 90, beatsPerMeasure: 4, start: { measure: 5, pass: 1 } };
  const { session } = await instructor.call('sessionPlay', { sessionId, sequence: 1, ...cue });
  const snapshot = await getDoc(doc(instructor.firestore, 'liveSessions', sessionId));
  expect(liveSessionSchema.parse({ ...snapshot.data(), id: snapshot.id })).toEqual(session);
});

test("a refusal's code and message reach the client", async () => {
  const user = await createUser();
  await expect(user.call('joinClass', { requestId: randomUUID(), code: 'ZZZZZZ' })).rejects.toMatchObject({
    code: 'functions/not-found',
    details: { userMessage: 'No class with that code' },
  });
});

test("the rules refuse a user record from a deleted account's ID token", async () => {
  const { call, firestore, uid } = await createUser();
  await call('deleteAccount', {});
  await expect(
    setDoc(doc(firestore, 'users', uid), { displayName: 'Name', createdAt: serverTimestamp() }),
  ).rejects.toMatchObject({ code: 'permission-denied' });
});

describe('after an email code signs in to an unverified account', async () => {
  const previousClient = await createUser();
  const { uid, email, password } = previousClient;
  const client = createSignedOutClient();
  await client.call('emailCode', { email });
  const { signIn } = await client.call('emailCode', { email, code: await waitForEmailCode(email) });
  const { user } = await signInWithCustomToken(client.auth, String(signIn?.customToken));

  test('the response reports the revoked password', () => {
    expect(signIn?.passwordRevoked).toBe(true);
  });

  test("the new sign-in can use the account's data", async () => {
    await client.call('saveDisplayName', { displayName: 'New name' });
    expect((await getDoc(doc(client.firestore, 'users', uid))).get('displayName')).toBe('New name');
  });

  test('the old password is refused', async () => {
    await expect(
      signInWithEmailAndPassword(createSignedOutClient().auth, email, password),
    ).rejects.toMatchObject({ code: 'auth/wrong-password' });
  });

  test('the rules refuse the old ID token', async () => {
    await expect(getDoc(doc(previousClient.firestore, 'users', uid))).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('the functions refuse the old ID token', async () => {
    await expect(previousClient.call('saveDisplayName', { displayName: 'Name' })).rejects.toMatchObject({
      code: 'functions/unauthenticated',
    });
  });

  test('the user can set a new password', async () => {
    await updatePassword(user, 'new-password');
    const credential = await signInWithEmailAndPassword(createSignedOutClient().auth, email, 'new-password');
    expect(credential.user.uid).toBe(uid);
  });
});
