import { collection, doc, getDoc, getDocs, query, updateDoc, where } from 'firebase/firestore/lite';

import { CHORALE, createEnsemble, selectParts } from '../support/classes';
import { getButton, getField, submitDialog } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { createUser } from '../support/users';

test('check 1: a new class is listed and has a six-character code', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await expect(page.getByText('No classes yet — create one or join with a code.')).toBeVisible();

  await getButton(page, 'Create Class').click();
  await getField(page, 'Class name').fill('Band 1');
  await getButton(page, 'Create Class').click();

  await expect(page.getByRole('heading', { name: 'Band 1' })).toBeVisible();
  await expect(page.getByText(/^[A-HJ-NP-Z2-9]{6}$/)).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Band 1, Instructor, 1 member')).toBeVisible();
});

test('check 2: a lowercase code joins the class and opens the instrument picker', async ({ openApp }) => {
  const { joinCode } = await createEnsemble({ name: 'Band 1' });
  const page = await openApp(await createUser());

  await getButton(page, 'Join Class').click();
  await getField(page, 'Join code').fill(joinCode.toLowerCase());
  await getButton(page, 'Join Class').click();
  await page.getByRole('combobox', { name: 'Instrument' }).selectOption({ label: 'Flute' });
  await getButton(page, 'Save').click();

  await expect(page.getByText('You play Flute')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Band 1, Student, Flute')).toBeVisible();
});

test('check 3: an unused code is refused and creates no membership', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user, '/join');

  await getField(page, 'Join code').fill('ZZZZZZ');
  await getButton(page, 'Join Class').click();

  await expect(page.getByRole('alert')).toHaveText('No class with that code');
  const memberships = await getDocs(
    query(collection(user.firestore, 'memberships'), where('userId', '==', user.uid)),
  );
  expect(memberships.size).toBe(0);
});

test("check 10: a student's direct write to the live session is refused", async () => {
  const { instructor, students, classId, pieceId } = await createEnsemble({ instruments: ['Flute'] });
  const { session } = await instructor.call('sessionStart', { classId, pieceId });
  const reference = doc(students[0].firestore, 'liveSessions', session.id);

  await expect(updateDoc(reference, { state: 'playing' })).rejects.toMatchObject({
    code: 'permission-denied',
  });

  expect((await getDoc(reference)).get('state')).toBe('idle');
});

test('check 11: a student whose part is deleted is prompted to pick again', async ({ openApp }) => {
  const { instructor, students, classId } = await createEnsemble({
    piece: selectParts(CHORALE, ['Flute', 'Tuba']),
    instruments: ['Flute'],
  });
  const instructorPage = await openApp(instructor, `/classes/${classId}`);
  await getButton(instructorPage, 'Options for Flute').click();
  await getButton(instructorPage, 'Delete part').click();
  await submitDialog(instructorPage, 'Delete part');

  const page = await openApp(students[0], `/classes/${classId}`);
  await getButton(page, /^Pick your instrument/).click();

  await expect(page.getByRole('option')).toHaveText(['Choose…', 'Tuba']);
});
