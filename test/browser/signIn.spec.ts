import type { Page } from '@playwright/test';
import { confirmPasswordReset, signInWithEmailAndPassword } from 'firebase/auth';

import { createClass } from '../support/classes';
import { getButton, getField } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { waitForEmailCode, waitForPasswordReset } from '../support/mail';
import { signIn } from '../support/pages';
import { createEmailAddress, createUser } from '../support/users';

async function signInWithCode(page: Page, email: string) {
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Email me a code').click();
  await getButton(page, 'Send code').click();
  await getField(page, 'Code').fill(await waitForEmailCode(email));
  await getButton(page, 'Sign in').click();
}

test('sign-up accepts an address with stray spaces and capitals, and stores the name', async ({
  openApp,
}) => {
  const page = await openApp(null);

  await getButton(page, 'New here? Create an account').click();
  await getField(page, 'Your name').fill(' Test  player ');
  await getField(page, 'Email').fill(` ${createEmailAddress().toUpperCase()} `);
  await getField(page, 'Password').fill('a-long-password');
  await page.keyboard.press('Enter');

  await expect(page.getByText(/^Good \w+, Test player$/)).toBeVisible();
});

test('a user whose password is refused resets it and signs in', async ({ openApp }) => {
  const { email, auth } = await createUser();
  const page = await openApp(null);
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill('wrong-password');
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText("That email and password don't match.");

  await getButton(page, 'Forgot password').click();
  await getButton(page, 'Send link').click();
  await confirmPasswordReset(auth, (await waitForPasswordReset(email)).oobCode, 'new-password');
  await getButton(page, 'Back to sign-in').click();
  await signIn(page, { email, password: 'new-password' });

  await expect(page.getByRole('heading', { name: 'Your classes' })).toBeVisible();
});

test('a first email-code sign-in asks for a name, then opens the link', async ({ openApp }) => {
  const page = await openApp(null, '/join/k7m2qx');

  await signInWithCode(page, createEmailAddress());
  await getField(page, 'Your name').fill('Test player');
  await getButton(page, 'Continue').click();

  await expect(getField(page, 'Join code')).toHaveValue('K7M2QX');
});

test('an email code that revokes the password offers a new one', async ({ openApp }) => {
  const { email, auth, uid } = await createUser();
  const page = await openApp(null);

  await signInWithCode(page, email);
  await expect(page.getByText('we turned off its old password')).toBeVisible();
  await getField(page, 'New password').fill('new-password');
  await getButton(page, 'Save password').click();

  await expect(page.getByText('No classes yet')).toBeVisible();
  expect((await signInWithEmailAndPassword(auth, email, 'new-password')).user.uid).toBe(uid);
});

test('a restart lists the classes while the sign-in service has not answered', async ({ openApp }) => {
  const instructor = await createUser();
  await createClass(instructor, 'Band 1');
  const page = await openApp(instructor);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Band 1'));
  // The handler never continues the request, which stalls it.
  await page.route(/accounts:lookup/, () => {});

  await Promise.all([page.waitForRequest(/accounts:lookup/), page.reload()]);

  await expect(getButton(page, /^Band 1, Instructor/)).toBeVisible();
});
