import AxeBuilder from '@axe-core/playwright';
import { createEvenLines } from '@tactus/core';
import { doc, getDoc, serverTimestamp, updateDoc } from 'firebase/firestore/lite';

import { createEnsemble, MORNING_MARCH, saveLayout, selectParts } from '../support/classes';
import { getButton, getField, submitDialog } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { VIEWPORTS } from '../support/pages';
import { readPartLayout } from '../support/uploads';

const FLUTE = MORNING_MARCH.parts.Flute;
const MANUAL_PAGES = [{ rotation: 0, lines: createEvenLines(2, 4, 'portrait') }];

async function openFluteSetup(openApp, flute = FLUTE, options = {}) {
  const { instructor, classId, pieceId, partIds } = await createEnsemble({
    piece: { title: 'March', parts: { Flute: flute } },
  });
  const page = await openApp(instructor, `/classes/${classId}/setup/${partIds.Flute}`, options);
  await page.getByText('Found 8 lines.').waitFor();

  async function saveAndReadLayout() {
    await getButton(page, 'Save').click();
    await getButton(page, 'Undo').waitFor({ state: 'hidden' });
    const piece = await getDoc(doc(instructor.firestore, 'pieces', pieceId));
    return { ...(await readPartLayout(instructor, partIds.Flute)), lastMeasure: piece.get('lastMeasure') };
  }
  return { page, instructor, partId: partIds.Flute, saveAndReadLayout };
}

async function dragElement(locator, deltaX, deltaY) {
  const { mouse } = locator.page();
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await mouse.down();
  await mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 10 });
  await mouse.up();
}

test('a part without a layout is detected when it opens', async ({ openApp }) => {
  const { saveAndReadLayout } = await openFluteSetup(openApp, { pdf: FLUTE.pdf });

  const { part, lastMeasure } = await saveAndReadLayout();

  expect(part).toMatchObject({ lineCount: 8, measureCount: 40, setupComplete: true });
  expect(lastMeasure).toBe(40);
});

test('counts entered by hand survive an offline save and replace every earlier row', async ({ openApp }) => {
  const { page, saveAndReadLayout } = await openFluteSetup(openApp);
  await page.getByRole('switch', { name: 'Enter by hand' }).click();
  await page.getByRole('radio', { name: 'Landscape' }).click();
  await getField(page, 'Lines per page').fill('2');
  await getField(page, 'Measures per line').fill('6');
  await getField(page, 'Beats per measure').fill('3');
  await getButton(page, 'Line 2, 6 measures').click();
  await getField(page, 'Line 2: measures').fill('5');

  await page.context().setOffline(true);
  await getButton(page, 'Save').click();
  await expect(page.getByText("You're offline. Reconnect and try again.")).toBeVisible();
  await page.context().setOffline(false);
  const { part, lineSettings } = await saveAndReadLayout();

  expect(part).toMatchObject({ orientation: 'landscape', linesPerPage: 2, beatsPerMeasure: 3 });
  expect(lineSettings.map((line) => line.measures)).toEqual([6, 5]);
});

test('taps and drags correct a line and its barlines', async ({ openApp }) => {
  const { page, saveAndReadLayout } = await openFluteSetup(openApp, FLUTE, { viewport: VIEWPORTS.laptop });
  const barCount = getField(page, 'Line 8: bars');
  await getButton(page, /^Line 8,/).click();

  await page.getByTestId('barline').nth(1).click();
  await expect(barCount).toHaveValue('3');
  await getButton(page, 'Undo').click();
  await expect(barCount).toHaveValue('4');
  await dragElement(page.getByTestId('barline').nth(1), -30, 0);
  const secondBar = await page.getByRole('radio', { name: 'Bar 2' }).boundingBox();
  await page.mouse.click(secondBar.x + secondBar.width / 2, secondBar.y - 20);
  await expect(barCount).toHaveValue('5');
  await dragElement(page.getByTestId('selected-line'), 0, 20);
  await dragElement(page.getByTestId('bottom-right-handle'), -30, 0);
  await getField(page, 'Rest in bar 1').fill('12');

  const original = FLUTE.layout[0].lines[7];
  const corrected = (await saveAndReadLayout()).pages[0].lines[7];
  expect(corrected).toMatchObject({ measuresPerBar: [12, 1, 1, 1, 1], source: 'manual' });
  expect(corrected.barlines[1]).toBeLessThan(original.barlines[1] - 0.02);
  expect(corrected.topFraction).toBeGreaterThan(original.topFraction + 0.015);
  expect(corrected.rightFraction).toBeLessThan(original.rightFraction - 0.03);
});

test('a review visits only the doubtful lines, part after part', async ({ openApp }) => {
  const piece = selectParts(MORNING_MARCH, ['Clarinet 1', 'Flute']);
  const { instructor, classId, partIds } = await createEnsemble({ piece });
  for (const [instrument, id] of Object.entries(partIds)) {
    const pages = structuredClone(piece.parts[instrument].layout);
    pages.at(-1).lines[2].doubtful = true;
    await saveLayout(instructor, { kind: 'part', id }, pages);
    await updateDoc(doc(instructor.firestore, 'parts', id), {
      setupComplete: false,
      updatedAt: serverTimestamp(),
    });
  }
  const page = await openApp(instructor, `/classes/${classId}`);

  await getButton(page, 'Check 2 parts').click();
  await expect(page.getByText('Measures 33–36')).toBeVisible();
  await getButton(page, 'Looks right').click();
  await expect(page.getByText('None to check.')).toBeVisible();
  await getButton(page, 'Save and next').click();
  await expect(page.getByText('Found 8 lines. One to check.')).toBeVisible();
  await expect(getField(page, 'Rest in bar 1')).toHaveValue('8');
  const { violations } = await new AxeBuilder({ page }).include('[role=main]').analyze();
  expect(violations).toEqual([]);
  await getButton(page, 'Save').click();

  await expect(getButton(page, /40 measures, Ready$/)).toHaveCount(2);
});

test('background detection leaves a layout that was saved while it ran', async ({ openApp }) => {
  const { instructor, partIds } = await createEnsemble({
    piece: { title: 'March', parts: { Flute: { pdf: FLUTE.pdf } } },
  });
  const page = await openApp(instructor);
  await page.route(/saveLayout/, async (route) => {
    await saveLayout(instructor, { kind: 'part', id: partIds.Flute }, MANUAL_PAGES);
    await route.continue();
  });
  const detectedLayoutSave = page.waitForResponse(/saveLayout/, { timeout: 60_000 });

  await getButton(page, /^Concert Band/).click();
  await detectedLayoutSave;

  expect((await readPartLayout(instructor, partIds.Flute)).pages).toEqual(MANUAL_PAGES);
});

test('confirming detected layouts leaves a correction that another device saved', async ({ openApp }) => {
  const { instructor, classId, pieceId, partIds } = await createEnsemble({
    piece: { title: 'March', parts: { Flute: { pdf: FLUTE.pdf } } },
  });
  const page = await openApp(instructor, `/classes/${classId}`);
  await getButton(page, 'Confirm Flute').waitFor({ timeout: 60_000 });
  async function saveCorrectionFirst(route) {
    await saveLayout(instructor, { kind: 'part', id: partIds.Flute }, MANUAL_PAGES, 3);
    await route.continue();
  }
  await page.route(/:commit/, saveCorrectionFirst, { times: 1 });
  const commit = page.waitForResponse((response) => response.url().includes(':commit') && response.ok());

  await getButton(page, 'Confirm Flute').click();
  await commit;

  expect((await readPartLayout(instructor, partIds.Flute)).part.beatsPerMeasure).toBe(3);
  expect((await getDoc(doc(instructor.firestore, 'pieces', pieceId))).get('lastMeasure')).toBe(8);
});

test.describe("a save after another device's", () => {
  async function openConflict(openApp) {
    const setup = await openFluteSetup(openApp);
    await getButton(setup.page, 'Increase Beats per measure').click();
    await saveLayout(setup.instructor, { kind: 'part', id: setup.partId }, MANUAL_PAGES);
    await getButton(setup.page, 'Save').click();
    return setup;
  }

  test('replaces it when the instructor says so', async ({ openApp }) => {
    const { page, instructor, partId } = await openConflict(openApp);

    await submitDialog(page, 'Save mine instead');

    await getButton(page, 'Undo').waitFor({ state: 'hidden' });
    expect((await readPartLayout(instructor, partId)).part).toMatchObject({
      lineCount: 8,
      beatsPerMeasure: 5,
    });
  });

  test('can be dropped for the other version', async ({ openApp }) => {
    const { page } = await openConflict(openApp);

    await submitDialog(page, 'Use the other version');

    await expect(page.getByText('8 measures', { exact: true })).toBeVisible();
  });
});
