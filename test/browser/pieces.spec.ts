import { addPiece, CHORALE, createClass, createEnsemble, selectParts } from '../support/classes';
import { getButton, getField, submitDialog } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { createUser } from '../support/users';

test('an instructor edits the list of pieces', async ({ openApp }) => {
  const instructor = await createUser();
  const { classId } = await createClass(instructor);
  const page = await openApp(instructor, `/classes/${classId}`);
  const chips = page.getByRole('radio');

  await test.step('add', async () => {
    await getButton(page, 'New piece').click();
    await getField(page, 'Title').fill('Chorale');
    await submitDialog(page, 'Add piece');
    await expect(page.getByRole('radio', { checked: true })).toHaveText('Chorale');
  });

  await test.step('rename', async () => {
    await getButton(page, 'Edit piece').click();
    await getButton(page, 'Rename').click();
    await getField(page, 'Title').fill('Hymn');
    await submitDialog(page, 'Save');
    await expect(chips).toHaveText(['First piece', 'Hymn']);
  });

  await test.step('reorder', async () => {
    await getButton(page, 'Edit piece').click();
    await getButton(page, 'Move earlier').click();
    await expect(chips).toHaveText(['Hymn', 'First piece']);
  });

  await test.step('delete', async () => {
    await getButton(page, 'Delete piece').click();
    await submitDialog(page, 'Delete piece');
    await expect(chips).toHaveText(['First piece']);
  });
});

test('the piece that is shown by default stays selected when it is moved', async ({ openApp }) => {
  const instructor = await createUser();
  const { classId } = await createClass(instructor);
  await addPiece(instructor, classId, { title: 'Chorale', parts: {} });
  const page = await openApp(instructor, `/classes/${classId}`);

  await getButton(page, 'Edit piece').click();
  await getButton(page, 'Move later').click();

  await expect(page.getByRole('radio')).toHaveText(['Chorale', 'First piece']);
  await expect(page.getByRole('radio', { checked: true })).toHaveText('First piece');
});

test('a piece copied to another class keeps its setup', async ({ openApp }) => {
  const { instructor, classId } = await createEnsemble();
  await createClass(instructor, 'Flute Choir');
  const page = await openApp(instructor, `/classes/${classId}`);

  await getButton(page, 'Edit piece').click();
  await getButton(page, 'Copy to another class').click();
  await getButton(page, 'Flute Choir').click();
  await submitDialog(page, 'Done');

  await getButton(page, 'Back').click();
  await getButton(page, /^Flute Choir/).click();
  await page.getByRole('radio', { name: 'Morning March' }).click();
  await expect(getButton(page, 'Flute, 1 page · 40 measures, Ready')).toBeVisible();
});

test('a student picks a part for the one piece that lacks their instrument', async ({ openApp }) => {
  const { instructor, students, classId } = await createEnsemble({ instruments: ['Flute'] });
  await addPiece(instructor, classId, selectParts(CHORALE, ['Tuba']));
  const page = await openApp(students[0], `/classes/${classId}`);
  await expect(getButton(page, /^Pick your part in Chorale/)).toBeVisible();
  await page.getByRole('radio', { name: 'Chorale' }).click();

  await getButton(page, 'Pick a part for this piece').click();
  await page.getByRole('combobox').selectOption({ label: 'Tuba' });
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Tuba, Saved for offline, Your part')).toBeVisible();
  await page.getByRole('radio', { name: 'Morning March' }).click();
  await expect(getButton(page, 'Flute, Saved for offline, Your part')).toBeVisible();
});

test('a renamed part keeps its setup', async ({ openApp }) => {
  const { instructor, classId } = await createEnsemble();
  const page = await openApp(instructor, `/classes/${classId}`);

  await getButton(page, 'Options for Flute').click();
  await getButton(page, 'Rename').click();
  await getField(page, 'Instrument').fill('Piccolo');
  await submitDialog(page, 'Save');

  await expect(getButton(page, 'Piccolo, 1 page · 40 measures, Ready')).toBeVisible();
});
