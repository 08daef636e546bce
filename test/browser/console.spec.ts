import { addPiece, CHORALE, createEnsemble, MORNING_MARCH, selectParts } from '../support/classes';
import { getButton, getField, submitDialog } from '../support/controls';
import { startControlledSession } from '../support/faultProxySession';
import { expect, test } from '../support/fixtures';
import { VIEWPORTS } from '../support/pages';
import {
  enterNumber,
  expectMeasure,
  expectReadLineAt,
  getPageImage,
  getSwitch,
  listScheduledClicks,
  recordClicks,
  tapMeasure,
} from '../support/reader';

const SLOW_CUE = { tempoBpm: 30, loop: null };

let ensemble;
let session;
test.beforeAll(async () => {
  const piece = { ...selectParts(MORNING_MARCH, ['Clarinet 1']), score: MORNING_MARCH.score };
  ensemble = await createEnsemble({ piece, instruments: ['Clarinet 1'] });
  const roadmap = { pickupBeats: 1, holds: [{ measure: 0, beat: 1 }] };
  await addPiece(ensemble.instructor, ensemble.classId, { ...selectParts(CHORALE, ['Clarinet 1']), roadmap });
});
test.beforeEach(async () => {
  session = await startControlledSession(ensemble);
});
test.afterEach(() => session.end());

const openConsole = (openApp, options) =>
  openApp(ensemble.instructor, `/classes/${ensemble.classId}/console`, options);
const openReader = (openApp, options) =>
  openApp(ensemble.students[0], `/classes/${ensemble.classId}/live`, options);
const expectSession = (expected) => expect.poll(session.fetchRecord).toMatchObject(expected);

test("while stopped, choosing a mark's second time turns everyone's page to it", async ({ openApp }) => {
  const [consolePage, reader] = [await openConsole(openApp), await openReader(openApp)];
  await getButton(consolePage, 'B · 25').click();
  await submitDialog(consolePage, 'Second time');

  await expect(getPageImage(reader, 2)).toBeVisible();
  await expect(reader.getByText('Waiting for instructor')).toBeVisible();
  await expectSession({ startMeasure: 25, startIndex: 32 });
});

test('a tap on a bar of the score cues from there, and the space bar plays and stops', async ({
  openApp,
}) => {
  const page = await openConsole(openApp, { viewport: VIEWPORTS.laptop });
  await tapMeasure(page, MORNING_MARCH.score.layout, 6);
  await expectReadLineAt(page, MORNING_MARCH.score.layout, 6, 0);

  await page.keyboard.press('Space');
  await expectSession({ state: 'playing', startMeasure: 6 });
  await expect(getButton(page, 'Stop')).toBeEnabled();
  await page.keyboard.press('Space');
  await expectSession({ state: 'stopped' });
});

test('a tap on the score counts a pickup that was added during play', async ({ openApp }) => {
  const scoreClass = await createEnsemble({
    piece: { title: 'March', parts: {}, score: MORNING_MARCH.score },
  });
  const scoreSession = await startControlledSession(scoreClass);
  const { instructor, classId, pieceId } = scoreClass;
  await scoreSession.play(1, { ...SLOW_CUE, beatsPerMeasure: 24 });
  await instructor.call('saveRoadmap', { pieceId, roadmap: { pickupBeats: 1 } });
  const page = await openApp(instructor, `/classes/${classId}/console`, { viewport: VIEWPORTS.laptop });

  await tapMeasure(page, MORNING_MARCH.score.layout, 6);

  await expect.poll(scoreSession.fetchRecord).toMatchObject({ startMeasure: 5 });
});

test('while stopped, a roadmap edit renumbers the console and the readers at once', async ({ openApp }) => {
  const editedClass = await createEnsemble({ instruments: ['Flute'] });
  await startControlledSession(editedClass);
  const { instructor, students, classId, pieceId } = editedClass;
  const consolePage = await openApp(instructor, `/classes/${classId}/console`);
  const reader = await openApp(students[0], `/classes/${classId}/live`);
  await expectMeasure(reader, 1);

  await instructor.call('saveRoadmap', { pieceId, roadmap: { numbering: [{ measure: 1, printed: 101 }] } });

  await expectMeasure(consolePage, 101);
  await expectMeasure(reader, 101);
});

test('a piece without parts says so on the console and in the reader', async ({ openApp }) => {
  const emptyClass = await createEnsemble({ piece: { title: 'Encore', parts: {} }, instruments: [null] });
  await startControlledSession(emptyClass);
  const { instructor, students, classId } = emptyClass;
  const consolePage = await openApp(instructor, `/classes/${classId}/console`);
  const reader = await openApp(students[0], `/classes/${classId}/live`);

  await expect(consolePage.getByText('Students see no read line')).toBeVisible();
  await expect(reader.getByText("hasn't added parts")).toBeVisible();
});

test('Resume starts where the music stopped', async ({ openApp }) => {
  await session.play(1, { loop: null, tempoBpm: 120, beatsPerMeasure: 2 });
  await expect.poll(session.getCurrentMeasure).toBeGreaterThan(1);
  await session.stop();
  const stoppedMeasure = session.getCurrentMeasure();
  await getButton(await openConsole(openApp), 'Resume').click();
  await expectSession({ state: 'playing', startMeasure: stoppedMeasure });
});

test('Again starts from the last start', async ({ openApp }) => {
  await session.play(9, SLOW_CUE);
  await session.seek(20);
  await getButton(await openConsole(openApp), 'Again').click();
  await expectSession({ state: 'playing', startMeasure: 9 });
});

test('a start measure typed during play re-cues from the current measure and waits for the next Play', async ({
  openApp,
}) => {
  const page = await openConsole(openApp);
  const { sequence } = await session.play(3, { ...SLOW_CUE, beatsPerMeasure: 24 });
  await expectMeasure(page, 3);
  await enterNumber(page, 'Start measure', 17);
  await expectSession({ sequence: sequence + 1, startMeasure: 3 });

  await getButton(page, 'Stop').click();
  await getButton(page, 'Play').click();
  await expectSession({ state: 'playing', startMeasure: 17 });
});

test('Faster changes the tempo at a barline without a new start', async ({ openApp }) => {
  const page = await openConsole(openApp);
  const { startAtServerMs } = await session.play(1, { tempoBpm: 200 });
  await getButton(page, 'Faster').click();
  await expect(page.getByText('Playing at 204 BPM')).toBeVisible();
  const { tempoSteps, ...record } = await session.fetchRecord();
  expect(record.startAtServerMs).toBe(startAtServerMs);
  expect(Math.round(tempoSteps[0].atServerMs - startAtServerMs) % 1200).toBe(0);
});

test('a tapped tempo, a count-in and a loop go into the cue', async ({ openApp }) => {
  const page = await openConsole(openApp);
  // Three taps that are 750 ms apart on the page's clock.
  for (const tapMs of [1e6, 1e6 + 750, 1e6 + 1500]) {
    await getButton(page, /^Tap/).evaluate((button, nowMs) => {
      performance.now = () => nowMs;
      button.click();
      delete performance.now;
    }, tapMs);
  }
  await expect(getField(page, 'Tempo (BPM)')).toHaveValue('80');
  await getSwitch(page, 'Count-in').click();
  await getSwitch(page, 'Two bars').click();
  await getSwitch(page, 'Loop').click();
  await enterNumber(page, 'First measure', 9);
  await submitDialog(page, 'Set loop');
  await getButton(page, 'Play').click();
  await expectSession({
    state: 'playing',
    tempoBpm: 80,
    countInBars: 2,
    loop: { from: 9, to: 12 },
    startMeasure: 9,
  });
});

test("the console clicks, and a student's device is silent until they turn it on", async ({ openApp }) => {
  const options = { prepareContext: recordClicks };
  const [consolePage, reader] = [await openConsole(openApp, options), await openReader(openApp, options)];
  await getSwitch(consolePage, 'Click').click();
  await session.play();
  await expect.poll(() => listScheduledClicks(consolePage)).not.toHaveLength(0);
  await expect(reader.getByTestId('measure-readout')).not.toHaveText('1');
  expect(await listScheduledClicks(reader)).toEqual([]);

  await getSwitch(reader, 'Click').click();
  await expect.poll(() => listScheduledClicks(reader)).not.toHaveLength(0);
});

test('when the instructor switches piece, a reader opens its own part of it', async ({ openApp }) => {
  const [consolePage, reader] = [await openConsole(openApp), await openReader(openApp)];
  const marchImage = await getPageImage(reader, 1).getAttribute('src');
  await consolePage.getByRole('radio', { name: 'Chorale' }).click();
  await expectMeasure(reader, 0);
  await expect(getPageImage(reader, 1)).not.toHaveAttribute('src', marchImage);
  await expectReadLineAt(reader, CHORALE.parts['Clarinet 1'].layout, 1, 0);
});

test('a fermata waits for the conductor', async ({ openApp }) => {
  const page = await openConsole(openApp);
  await page.getByRole('radio', { name: 'Chorale' }).click();
  await expectMeasure(page, 0);
  await getButton(page, 'Play').click();
  await expect(page.getByText('Fermata')).toBeVisible();
  await getButton(page, 'Play on').click();
  await expectSession({ state: 'playing', startMeasure: 1 });
});

test('End session closes the readers', async ({ openApp }) => {
  const [consolePage, reader] = [await openConsole(openApp), await openReader(openApp)];
  await reader.getByText('Waiting for instructor').waitFor();
  await getButton(consolePage, 'End session').click();
  await submitDialog(consolePage, 'End for everyone');
  await expect(reader.getByText('The session has ended.')).toBeVisible();
});
