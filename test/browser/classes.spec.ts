import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { addStudent, createClass, createEnsemble } from '../support/classes';
import { getButton, getField, submitDialog } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { createUser } from '../support/users';

async function createEmptyClass(name = 'Band 1') {
  const instructor = await createUser('Test instructor');
  return { instructor, ...(await createClass(instructor, name)) };
}

/** Returns a function that reports whether `text` has been in the document since this call. */
async function watchForText(page: Page, text: string) {
  const result = await page.evaluateHandle((watchedText) => {
    const state = { wasShown: false };
    new MutationObserver(() => {
      state.wasShown ||= document.body.innerText.includes(watchedText);
    }).observe(document.body, { childList: true, subtree: true });
    return state;
  }, text);
  return () => result.evaluate(({ wasShown }) => wasShown);
}

test('a retry after a lost response creates one class', async ({ openApp }) => {
  const page = await openApp(await createUser(), '/create');
  await page.route(/createClass$/, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await getField(page, 'Class name').fill('Band 1');
  await getButton(page, 'Create Class').click();
  await expect(page.getByRole('alert')).toContainText("Couldn't reach Tactus");

  await getButton(page, 'Create Class').click();
  await expect(getButton(page, /^Next: add your music/)).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Band 1/)).toHaveCount(1);
});

test('a student leaves a class without parts and joins it again', async ({ openApp }) => {
  const emptyClass = await createEmptyClass();
  const page = await openApp(await addStudent(emptyClass), `/classes/${emptyClass.classId}`);
  await getButton(page, 'Leave class').click();
  await submitDialog(page, 'Leave class');
  await expect(page.getByText('No classes yet')).toBeVisible();
  const wasRefusalShown = await watchForText(page, "You aren't in this class");

  await getButton(page, 'Join Class').click();
  await getField(page, 'Join code').fill(emptyClass.joinCode);
  await getButton(page, 'Join Class').dblclick();
  await getButton(page, 'Go to the class').click();

  await expect(page.getByText('No music here yet')).toBeVisible();
  expect(await wasRefusalShown()).toBe(false);
});

test("the browser's Back, Forward and reload keep the screen", async ({ openApp }) => {
  const { instructor, classId } = await createEmptyClass();
  const page = await openApp(instructor);
  await getButton(page, /^Band 1/).click();
  await getButton(page, 'Class settings').click();
  await expect(page).toHaveURL(`/classes/${classId}/settings`);

  await page.goBack();
  await expect(getButton(page, 'Start session')).toBeVisible();
  await page.goForward();
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Class settings' })).toBeVisible();
});

test('the invitation downloads as a PNG where files cannot be shared', async ({ openApp }) => {
  const { instructor, classId } = await createEmptyClass('Winds & <Brass> #2');
  const page = await openApp(instructor, `/classes/${classId}`);
  await page.evaluate(() => Object.assign(navigator, { canShare: undefined }));
  await getButton(page, 'Share code').click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Share invitation').click(),
  ]);

  const png = await readFile(await download.path());
  const header = {
    signature: png.toString('ascii', 1, 4),
    width: png.readUInt32BE(16),
    height: png.readUInt32BE(20),
  };
  expect(header).toEqual({ signature: 'PNG', width: 900, height: 1200 });
});

test('a rename made offline says so, keeps the text and saves after reconnecting', async ({ openApp }) => {
  const { instructor, classId } = await createEmptyClass();
  const page = await openApp(instructor, `/classes/${classId}/settings`);
  await getButton(page, /^Rename class/).click();
  await getField(page, 'Class name').fill('Band 2');
  await page.context().setOffline(true);

  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText("You're offline. Reconnect and try again.");
  await page.context().setOffline(false);
  await submitDialog(page, 'Save');

  await expect(getButton(page, 'Rename class, Band 2')).toBeVisible();
});

test('archiving ends the session and lists the class apart until it is restored', async ({ openApp }) => {
  const { instructor, classId, pieceId } = await createEmptyClass();
  await instructor.call('sessionStart', { classId, pieceId });
  const page = await openApp(instructor);
  await getButton(page, /^Band 1.*Live now$/).click();
  await getButton(page, 'Class settings').click();

  await getButton(page, /^Archive class/).click();
  await submitDialog(page, 'Archive class');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Archived' })).toBeVisible();

  await getButton(page, 'Band 1, Instructor, 1 member').click();
  await getButton(page, /^This class is archived/).click();
  await getButton(page, /^Restore class/).click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Start session')).toBeVisible();
});

test('deleting a class requires its name', async ({ openApp }) => {
  const { instructor, classId } = await createEmptyClass('Children’s Band – Year 7');
  const page = await openApp(instructor, `/classes/${classId}/settings`);
  await getButton(page, /^Delete class/).click();

  await getField(page, 'Class name').fill('Band');
  await getButton(page, 'Delete class').click();
  await expect(page.getByRole('alert')).toHaveText("That isn't the name of this class.");
  await getField(page, 'Class name').fill("children's band - year 7");
  await submitDialog(page, 'Delete class');

  await expect(page.getByText('No classes yet')).toBeVisible();
});

test("Back opens the class after one of the class's screens was loaded by its URL", async ({ openApp }) => {
  const { instructor, classId, pieceId } = await createEnsemble();
  const page = await openApp(instructor, `/classes/${classId}/pieces/${pieceId}/roadmap`);
  await page.getByText('Played order').waitFor();

  await getButton(page, 'Back').click();

  await expect(page).toHaveURL(`/classes/${classId}?pieceId=${pieceId}`);
});
