import { createEnsemble, MORNING_MARCH } from '../support/classes';
import { getButton, getField, submitDialog } from '../support/controls';
import { countStoredFiles } from '../support/deviceFiles';
import { startControlledSession } from '../support/faultProxySession';
import { expect, test } from '../support/fixtures';
import {
  enterNumber,
  expectMeasure,
  expectReadLineAt,
  getSwitch,
  listScheduledClicks,
  openPractice,
  playWithFrozenClock,
  recordClicks,
  tapMeasure,
} from '../support/reader';

// At the default 100 BPM a measure lasts 2.4 s. Flute rests in measures 9 to 16.
const { layout } = MORNING_MARCH.parts.Flute;

let ensemble;
test.beforeAll(async () => {
  ensemble = await createEnsemble({ instruments: ['Flute'] });
});

test('the reader counts a long rest and signals the entry', async ({ openApp }) => {
  const page = await openPractice(openApp, ensemble);
  await getButton(page, 'Practice options').click();
  await submitDialog(page, 'A · 9');
  const setElapsedSeconds = await playWithFrozenClock(page);

  await setElapsedSeconds(5 * 2.4);
  await expect(page.getByText("Rest 6 of 8 · you're in at 17")).toBeVisible();
  await expectReadLineAt(page, layout, 14, 0);
  await setElapsedSeconds(7 * 2.4);
  await expect(page.getByText("Rest 8 of 8 · you're in next")).toBeVisible();
});

test('past the last measure the read line stays at the end', async ({ openApp }) => {
  const page = await openPractice(openApp, ensemble);
  const setElapsedSeconds = await playWithFrozenClock(page);
  await setElapsedSeconds(300);
  await expect(page.getByText('End of part.')).toBeVisible();
  await expectReadLineAt(page, layout, 40, 1);
});

test('practice resumes at its last tempo and tapped bar, and leaves the session untouched', async ({
  openApp,
}) => {
  const session = await startControlledSession(ensemble);
  const sessionBefore = await session.fetchRecord();
  const page = await openPractice(openApp, ensemble);
  await enterNumber(page, 'Tempo', ' ８８');
  await tapMeasure(page, layout, 22);
  await expectMeasure(page, 22);
  await playWithFrozenClock(page);

  await page.reload();
  await expect(getField(page, 'Tempo')).toHaveValue('88');
  await expectMeasure(page, 22);
  expect(await session.fetchRecord()).toEqual(sessionBefore);
});

test('a tempo out of range is refused beside its field, and Play waits', async ({ openApp }) => {
  const page = await openPractice(openApp, ensemble);
  await enterNumber(page, 'Tempo', 241);
  await getButton(page, 'Play').click();
  await expect(page.getByText('Tempo must be a whole number from 30 to 240.')).toBeVisible();
  await expect(getButton(page, 'Pause')).toHaveCount(0);
});

test('the speed trainer raises the tempo on each pass of a loop', async ({ openApp }) => {
  const page = await openPractice(openApp, ensemble);
  await getButton(page, 'Practice options').click();
  await getSwitch(page, 'Loop').click();
  await enterNumber(page, 'First measure', 5);
  await submitDialog(page, 'Set loop');
  await getButton(page, 'Practice options').click();
  await getSwitch(page, 'Speed up each time').click();
  await submitDialog(page, 'Close');
  const setElapsedSeconds = await playWithFrozenClock(page);

  await setElapsedSeconds(3.5 * 2.4);
  await expectMeasure(page, 8);
  await setElapsedSeconds(4.1 * 2.4);
  await expectMeasure(page, 5);
  await expect(page.getByTestId('tempo-readout')).toHaveText('105');
});

test('the count-in clicks on the audio clock, with an accented downbeat', async ({ openApp }) => {
  const page = await openPractice(openApp, ensemble, { prepareContext: recordClicks });
  await getButton(page, 'Practice options').click();
  await getSwitch(page, 'Count-in').click();
  await getSwitch(page, 'Click').click();
  await submitDialog(page, 'Close');
  await playWithFrozenClock(page);

  await expect(page.getByRole('status').getByText('Count-in')).toBeVisible();
  await expect.poll(() => listScheduledClicks(page)).toHaveLength(7);
  const clicks = await listScheduledClicks(page);
  expect(clicks.map(({ frequencyHz }) => frequencyHz)).toEqual([1760, 1175, 1175, 1175, 1760, 1175, 1175]);
  expect(clicks[6].startTime - clicks[5].startTime).toBeCloseTo(0.6, 3);
});

test("opening the class saves the student's part, which the Practice tab lists and removes", async ({
  openApp,
}) => {
  const page = await openApp(ensemble.students[0], `/classes/${ensemble.classId}`);
  await expect.poll(() => countStoredFiles(page)).toBe(2);
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Practice' }).click();
  await expect(getButton(page, /^Morning March, Flute · \d+ KB$/)).toBeVisible();

  await getButton(page, 'Remove Flute of Morning March').click();
  await submitDialog(page, 'Remove');
  await expect(page.getByText('Nothing is on this device yet.')).toBeVisible();
  await expect.poll(() => countStoredFiles(page)).toBe(0);
});

test('Play shares a row with the fields on a 360 px screen', async ({ openApp }) => {
  const page = await openPractice(openApp, ensemble, { viewport: { width: 360, height: 640 } });
  const playBox = await getButton(page, 'Play').boundingBox();
  const tempoBox = await getField(page, 'Tempo').boundingBox();
  expect(playBox.y).toBeLessThan(tempoBox.y + tempoBox.height);
});
