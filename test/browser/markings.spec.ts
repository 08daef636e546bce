import { addStudent, createEnsemble, MORNING_MARCH, saveLayout } from '../support/classes';
import { getButton, getField, submitDialog } from '../support/controls';
import { startControlledSession } from '../support/faultProxySession';
import { expect, test } from '../support/fixtures';
import { waitForServiceWorker } from '../support/pages';
import { dragMouse, getCentre, getPageImage, getSwitch, openPractice } from '../support/reader';

const getMarkings = (page) => page.getByTestId('marking');

async function openPencil(page, tool = 'Pen') {
  await getSwitch(page, 'Pencil').click();
  await getSwitch(page, tool).click();
}

/** Returns the centre of the first marking as fractions of the page's picture. */
async function getMarkingFractions(page) {
  const { x, y } = await getCentre(getMarkings(page).first());
  const image = await getPageImage(page, 1).first().boundingBox();
  return { x: (x - image.x) / image.width, y: (y - image.y) / image.height };
}

function expectMarkingAt(page, x, y) {
  return expect(async () => {
    expect(await getMarkingFractions(page)).toEqual({ x: expect.closeTo(x, 2), y: expect.closeTo(y, 2) });
  }).toPass();
}

test('text stays text, the eraser removes only what it touches, and undo restores it', async ({
  openApp,
}) => {
  const page = await openPractice(openApp, await createEnsemble({ instruments: ['Flute'] }));
  await openPencil(page, 'Highlighter');
  await dragMouse(page, { x: 100, y: 400 }, 150);
  await getSwitch(page, 'Text').click();
  await page.mouse.click(200, 250);
  await getField(page, 'Note').fill('<b>breathe</b>');
  await submitDialog(page, 'Add');
  await expect(getMarkings(page)).toHaveCount(2);

  await getSwitch(page, 'Eraser').click();
  await dragMouse(page, { x: 200, y: 220 }, 0, 60);
  await expect(getMarkings(page)).toHaveText(['']);
  await getButton(page, 'Undo').click();
  await expect(page.getByText('<b>breathe</b>')).toBeVisible();
});

test('text written at the edge of the page is shown whole', async ({ openApp }) => {
  const page = await openPractice(openApp, await createEnsemble({ instruments: ['Flute'] }));
  await openPencil(page, 'Text');

  await page.mouse.click(375, 250);
  await getField(page, 'Note').fill('watch the conductor');
  await submitDialog(page, 'Add');

  await expect(getMarkings(page)).toBeInViewport({ ratio: 0.99 });
});

test('the keyboard alone marks the current measure and erases those markings', async ({ openApp }) => {
  const page = await openPractice(openApp, await createEnsemble({ instruments: ['Flute'] }));
  async function applyTool(tool) {
    await getSwitch(page, tool).press('Enter');
    await getButton(page, 'Use on the current measure').press('Enter');
  }
  await getSwitch(page, 'Pencil').press('Enter');

  for (const tool of ['Pen', 'Highlighter', 'Text']) await applyTool(tool);
  await getField(page, 'Note').fill('breathe');
  await getField(page, 'Note').press('Enter');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await expect(getMarkings(page)).toHaveCount(3);

  await applyTool('Eraser');
  await expect(getMarkings(page)).toHaveCount(0);
});

test('a marking stays on its notes in line view and after the page is rotated', async ({ openApp }) => {
  const ensemble = await createEnsemble({ instruments: ['Flute'] });
  const page = await openPractice(openApp, ensemble);
  await openPencil(page);
  await dragMouse(page, { x: 80, y: 200 }, 40, 10);
  const { x, y } = await getMarkingFractions(page);

  await getSwitch(page, 'Line view').click();
  await getMarkings(page).nth(1).waitFor({ state: 'attached' });
  await expectMarkingAt(page, x, y);

  await getSwitch(page, 'Line view').click();
  const rotatedPages = MORNING_MARCH.parts.Flute.layout.map((pageLayout) => ({
    ...pageLayout,
    rotation: 90,
  }));
  await saveLayout(ensemble.instructor, { kind: 'part', id: ensemble.partIds.Flute }, rotatedPages);
  await expectMarkingAt(page, 1 - y, x);
});

test("a marking made offline survives a restart and merges with another device's", async ({ openApp }) => {
  const ensemble = await createEnsemble({ instruments: ['Flute'] });
  const offlineDevice = await openPractice(openApp, ensemble, { serviceWorkers: 'allow' });
  const onlineDevice = await openPractice(openApp, ensemble);
  await waitForServiceWorker(offlineDevice);
  await offlineDevice.context().setOffline(true);
  for (const page of [offlineDevice, onlineDevice]) {
    await openPencil(page);
    await dragMouse(page, { x: 100, y: 300 }, 100);
    await expect(getMarkings(page)).toHaveCount(1);
  }

  await offlineDevice.reload();
  await expect(getMarkings(offlineDevice)).toHaveCount(1);
  await offlineDevice.context().setOffline(false);
  await expect(getMarkings(offlineDevice)).toHaveCount(2);
  await expect(getMarkings(onlineDevice)).toHaveCount(2);
});

test("in live mode a student's markings stay private, and the instructor's appear once shared", async ({
  openApp,
}) => {
  const ensemble = await createEnsemble();
  await (await startControlledSession(ensemble)).play();
  const studentPage = await openApp(await addStudent(ensemble, 'Flute'), `/classes/${ensemble.classId}/live`);
  const instructorPage = await openPractice(openApp, ensemble, { user: ensemble.instructor });
  for (const page of [studentPage, instructorPage]) {
    await openPencil(page);
    await dragMouse(page, { x: 100, y: 300 }, 100);
    await expect(getMarkings(page)).toHaveCount(1);
  }

  await getSwitch(instructorPage, 'Share').click();
  await expect(getMarkings(studentPage)).toHaveCount(2);
  await expect(getMarkings(instructorPage)).toHaveCount(1);
  await getSwitch(instructorPage, 'Share').click();
  await expect(getMarkings(studentPage)).toHaveCount(1);
});
