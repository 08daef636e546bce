import type { Page } from '@playwright/test';
import { signInWithEmailAndPassword } from 'firebase/auth';

import { getButton, getField, submitDialog } from '../support/controls';
import { expect, test, type OpenApp } from '../support/fixtures';
import { signIn } from '../support/pages';
import { createUser, type UserClient } from '../support/users';

const MARKING = {
  id: 'stroke',
  classId: 'class',
  partId: 'part',
  storageKey: 'classes/class/part.pdf',
  pageIndex: 0,
  shared: false,
  tool: 'pen',
  points: [0, 0],
  text: '',
};

/** Opens Account with one stored marking, which cannot sync because Firestore is unreachable. */
async function openWithUnsyncedMarking(openApp: OpenApp, user: UserClient) {
  const markingKey = `tactus/${user.uid}/unsyncedMarkings/${MARKING.id}`;
  const value = { marking: { ...MARKING, authorId: user.uid }, isDeletion: false };
  const page = await openApp(null, '/account');
  await page.route(/google\.firestore/, (route) => route.abort());
  await page.evaluate(
    ([key, json]) => localStorage.setItem(key, json),
    [markingKey, JSON.stringify({ formatVersion: 1, value })],
  );
  await signIn(page, user);
  return { page, markingKey };
}

function listUserKeys(page: Page, { uid }: UserClient) {
  return page.evaluate((userId) => Object.keys(localStorage).filter((key) => key.includes(userId)), uid);
}

test('a changed name shows on the Classes screen', async ({ openApp }) => {
  const page = await openApp(await createUser(), '/account');

  await getButton(page, 'Name, Test user').click();
  await getField(page, 'Your name').fill('Renamed user');
  await submitDialog(page, 'Save');

  await page.getByRole('tab', { name: 'Classes' }).click();
  await expect(page.getByText(/^Good \w+, Renamed user$/)).toBeVisible();
});

test('a changed password signs in', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user, '/account');

  await getButton(page, 'Change password').click();
  await getField(page, 'Current password').fill(user.password);
  await getField(page, 'New password').fill('new-password');
  await getButton(page, 'Save password').click();
  await submitDialog(page, 'Done');

  expect((await signInWithEmailAndPassword(user.auth, user.email, 'new-password')).user.uid).toBe(user.uid);
});

test('sign-out asks first about unsynced markings and keeps them', async ({ openApp }) => {
  const user = await createUser();
  const { page, markingKey } = await openWithUnsyncedMarking(openApp, user);

  await getButton(page, 'Sign out').click();
  await submitDialog(page, 'Sign out anyway');

  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect(await listUserKeys(page, user)).toEqual([markingKey]);
});

test('deleting the account removes it and its unsynced markings', async ({ openApp }) => {
  const user = await createUser();
  const { page } = await openWithUnsyncedMarking(openApp, user);

  await getButton(page, 'Delete account').click();
  await getField(page, 'Your email').fill(user.email);
  await submitDialog(page, 'Delete account');

  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect(await listUserKeys(page, user)).toEqual([]);
  await expect(signInWithEmailAndPassword(user.auth, user.email, user.password)).rejects.toThrow(
    'auth/user-not-found',
  );
});
