import { createClass, createEnsemble, THREE_PAGE_STUDY } from '../support/classes';
import { getButton, getField } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { getPageImage } from '../support/reader';
import { chooseFiles } from '../support/uploads';
import { createUser } from '../support/users';

/** Returns width / height of the picture that the reader shows for a page. */
function getImageAspectRatio(page, pageNumber) {
  return getPageImage(page, pageNumber).evaluate((image) =>
    image.decode().then(() => image.naturalWidth / image.naturalHeight),
  );
}

test('check 4: an uploaded part is listed with its pages and "Needs setup"', async ({ openApp }) => {
  const instructor = await createUser();
  const { classId } = await createClass(instructor);
  const page = await openApp(instructor, `/classes/${classId}`);

  await getButton(page, 'Add part').click();
  await chooseFiles(page, THREE_PAGE_STUDY.parts.Flute.pdf);
  await getField(page, 'Instrument').fill('Flute');
  await getButton(page, 'Upload').click();
  await expect(getButton(page, /^(Confirm|Check) Flute$/)).toBeVisible();
  await getButton(page, 'Done').click();

  await expect(getButton(page, 'Flute, 3 pages, Needs setup')).toBeVisible();
});

test('check 5: a student sees the page that the instructor rotated', async ({ openApp }) => {
  const { instructor, students, classId, partIds } = await createEnsemble({
    piece: THREE_PAGE_STUDY,
    instruments: ['Flute'],
  });
  const instructorPage = await openApp(instructor, `/classes/${classId}`);
  await getButton(instructorPage, /^Flute, 3 pages/).click();
  await getButton(instructorPage, 'Rotate page 2').click();
  await expect(getButton(instructorPage, /^Show page 2, rotated 90°/)).toBeVisible();
  await getButton(instructorPage, 'Save').click();
  await expect(getButton(instructorPage, 'Add part')).toBeVisible();

  const studentPage = await openApp(students[0], `/classes/${classId}/read/${partIds.Flute}`);
  const uprightRatio = await getImageAspectRatio(studentPage, 1);
  await studentPage.keyboard.press('ArrowRight');

  expect(uprightRatio).not.toBeCloseTo(1, 1);
  expect(await getImageAspectRatio(studentPage, 2)).toBeCloseTo(1 / uprightRatio, 2);
});
