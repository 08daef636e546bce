import type { Page } from '@playwright/test';

import { addStudent, createClass, createEnsemble, enrollStudent } from '../support/classes';
import { getButton, submitDialog } from '../support/controls';
import {
  blockFileWrite,
  countStoredFiles,
  getPageImagePattern,
  releaseFileWrite,
  waitForBlockedWrite,
} from '../support/deviceFiles';
import { expect, test } from '../support/fixtures';
import { signIn } from '../support/pages';
import { createUser } from '../support/users';

const SAVED_PART_ROW = 'Flute, Saved for offline, Your part';

function readLocalStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

async function signOut(page: Page) {
  await page.getByRole('tab', { name: 'Account' }).click();
  await getButton(page, 'Sign out').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
}

test('the next user of a device finds nothing of the previous one', async ({ openApp }) => {
  const { students, classId } = await createEnsemble({ instruments: ['Flute'] });
  const [student] = students;
  const page = await openApp(student, `/classes/${classId}`);
  await expect(getButton(page, SAVED_PART_ROW)).toBeVisible();
  expect(await countStoredFiles(page)).toBeGreaterThan(0);
  await getButton(page, 'Back').click();

  await signOut(page);
  await signIn(page, await createUser('Next user'));

  const previousUserPattern = new RegExp(
    [student.uid, student.email, student.displayName, classId, 'Concert Band', 'Flute'].join('|'),
  );
  await expect(page.getByText('No classes yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Practice' }).click();
  await expect(page).toHaveURL('/practice');
  await expect(page.locator('body')).not.toContainText(previousUserPattern);
  expect(await readLocalStorage(page)).not.toMatch(previousUserPattern);
  expect(await countStoredFiles(page)).toBe(0);
});

test('a download that outlasts its sign-in is not saved for the next user', async ({ openApp }) => {
  const { students, classId } = await createEnsemble({ instruments: ['Flute', null] });
  const page = await openApp(students[0], `/classes/${classId}`, {
    prepareContext: (context) => blockFileWrite(context, /\.pdf$/),
  });
  await waitForBlockedWrite(page);
  await getButton(page, 'Back').click();
  await signOut(page);
  await signIn(page, students[1]);
  await getButton(page, /^Concert Band/).waitFor();

  await releaseFileWrite(page);

  await expect.poll(() => countStoredFiles(page)).toBe(0);
});

test('a throttled write of the records that is due after sign-out is dropped', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user);
  await expect(page.getByText('No classes yet')).toBeVisible();
  // Holds back every timer of 100 ms or more, which includes the throttle's.
  const heldTimers = await page.evaluateHandle(() => {
    const callbacks: (() => void)[] = [];
    const setRealTimeout = window.setTimeout;
    Object.assign(window, {
      setTimeout: (callback: () => void, delayMs = 0) =>
        delayMs < 100 ? setRealTimeout(callback, delayMs) : void callbacks.push(callback),
    });
    return callbacks;
  });
  await createClass(user, 'Band 1');
  await expect(getButton(page, 'Band 1, Instructor, 1 member')).toBeVisible();

  await signOut(page);
  await heldTimers.evaluate((callbacks) => callbacks.forEach((callback) => callback()));

  expect(await readLocalStorage(page)).not.toContain(user.uid);
});

test('a removed student loses the open class and its saved parts at once', async ({ openApp }) => {
  const { instructor, students, classId } = await createEnsemble({ instruments: ['Flute'] });
  const page = await openApp(students[0], `/classes/${classId}`);
  const instructorPage = await openApp(instructor, `/classes/${classId}`);
  await expect(getButton(page, SAVED_PART_ROW)).toBeVisible();

  await getButton(instructorPage, 'Remove Test student 1').click();
  await submitDialog(instructorPage, 'Remove member');

  await expect(page.getByText("You aren't in this class")).toBeVisible();
  await expect.poll(() => countStoredFiles(page)).toBe(0);
});

test('a page that is being drawn when its student is removed does not stay on the device', async ({
  openApp,
}) => {
  const { instructor, students, classId } = await createEnsemble({ instruments: ['Flute'] });
  const page = await openApp(students[0], `/classes/${classId}`, {
    prepareContext: (context) => blockFileWrite(context, getPageImagePattern(0)),
  });
  await waitForBlockedWrite(page);

  await instructor.call('removeMember', { classId, userId: students[0].uid });
  await expect.poll(() => countStoredFiles(page)).toBe(0);
  await releaseFileWrite(page);

  await expect.poll(() => countStoredFiles(page)).toBe(0);
});

test('a student removed while offline loses the saved parts on reconnecting', async ({ openApp }) => {
  const { instructor, students, classId } = await createEnsemble({ instruments: ['Flute'] });
  const page = await openApp(students[0], `/classes/${classId}`);
  await expect(getButton(page, SAVED_PART_ROW)).toBeVisible();
  await getButton(page, 'Back').click();
  await page.context().setOffline(true);
  await instructor.call('removeMember', { classId, userId: students[0].uid });
  expect(await countStoredFiles(page)).toBeGreaterThan(0);

  await page.context().setOffline(false);

  await expect(page.getByText('No classes yet')).toBeVisible();
  await expect.poll(() => countStoredFiles(page)).toBe(0);
  await expect.poll(() => readLocalStorage(page)).not.toMatch(/Concert Band|Morning March|Flute/);
});

test('a new join code stops the old one from working', async ({ openApp }) => {
  const instructor = await createUser();
  const createdClass = await createClass(instructor);
  const page = await openApp(instructor, `/classes/${createdClass.classId}/settings`);

  await getButton(page, /^New join code/).click();
  await submitDialog(page, 'Get new code');

  await expect(getButton(page, /^New join code/)).not.toContainText(createdClass.joinCode);
  await expect(enrollStudent(await createUser(), createdClass)).rejects.toThrow('No class with that code');
});

test("a student's screen and storage hold no other member's name or email", async ({ openApp }) => {
  const instructor = await createUser('Test instructor');
  const createdClass = await createClass(instructor);
  const classmate = await addStudent(createdClass, null, 'Test classmate');

  const page = await openApp(await addStudent(createdClass), `/classes/${createdClass.classId}`);
  await expect(getButton(page, 'Leave class')).toBeVisible();
  await expect.poll(() => readLocalStorage(page)).toContain('First piece');

  const otherMembersPattern = new RegExp(
    [classmate.uid, classmate.email, classmate.displayName, instructor.email, instructor.displayName].join(
      '|',
    ),
  );
  await expect(page.locator('body')).not.toContainText(otherMembersPattern);
  expect(await readLocalStorage(page)).not.toMatch(otherMembersPattern);
});
