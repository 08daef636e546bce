import { createEnsemble, THREE_PAGE_STUDY } from '../support/classes';
import { getButton } from '../support/controls';
import { installWrongClock } from '../support/faultProxyDevice';
import { startControlledSession } from '../support/faultProxySession';
import { expect, test } from '../support/fixtures';
import { waitForServiceWorker } from '../support/pages';
import {
  enterNumber,
  expectMeasure,
  expectReadLineAt,
  getPageImage,
  getSwitch,
  openPractice,
  playWithFrozenClock,
} from '../support/reader';

const { layout } = THREE_PAGE_STUDY.parts.Flute;
const createStudyClass = (instruments = ['Flute']) =>
  createEnsemble({ piece: THREE_PAGE_STUDY, instruments });

/** Records each change of the readout with the machine's true time, which a wrong `Date.now()` does not affect. */
function recordReadout(page) {
  return page.evaluate(() => {
    const readout = document.querySelector('[data-testid="measure-readout"]');
    const footer = readout.parentElement.parentElement;
    window.readoutChanges = [];
    new MutationObserver(() =>
      window.readoutChanges.push({
        measure: Number(readout.textContent),
        status: footer.querySelector('[role="status"]').textContent,
        atMs: performance.timeOrigin + performance.now(),
      }),
    ).observe(footer, { subtree: true, characterData: true, childList: true });
  });
}

const listReadoutChanges = (page) => page.evaluate(() => window.readoutChanges);

test('check 6: after 16 s at 120 BPM the read line is at measure 9, on line 1 of page 2', async ({
  openApp,
}) => {
  const page = await openPractice(openApp, await createStudyClass());
  await enterNumber(page, 'Tempo', 120);
  const setElapsedSeconds = await playWithFrozenClock(page);
  await setElapsedSeconds(16);

  await expectMeasure(page, 9);
  await expectReadLineAt(page, layout, 9, 0);
  await expect(getPageImage(page, 1)).toHaveCount(0);
});

test('check 7: two students with wrong clocks count down and play from measure 5 within 100 ms', async ({
  openApp,
}) => {
  const { instructor, students, classId } = await createStudyClass(['Flute', 'Flute']);
  const consolePage = await openApp(instructor, `/classes/${classId}`);
  await getButton(consolePage, 'Start session').click();
  const readers = [];
  for (const [index, errorMs] of [5000, -5000].entries()) {
    const page = await openApp(students[index], `/classes/${classId}`, {
      prepareContext: (context) => installWrongClock(context, errorMs),
    });
    await getButton(page, /^Join live/).click();
    await getPageImage(page, 1).waitFor();
    await page.getByText('Waiting for instructor').waitFor();
    await recordReadout(page);
    readers.push(page);
  }
  await getButton(consolePage, /^2 joined/).click();
  await expect(consolePage.getByRole('dialog').getByText('Ready', { exact: true })).toHaveCount(2, {
    timeout: 60_000,
  });
  await getButton(consolePage, 'Close').click();

  await enterNumber(consolePage, 'Tempo (BPM)', 90);
  await enterNumber(consolePage, 'Start measure', 5);
  await getButton(consolePage, 'Play').click();

  // A busy machine delays a render, so the test compares the least delayed barline of each reader.
  async function estimateStartMs(page) {
    const changes = (await listReadoutChanges(page)).filter(({ measure }) => measure > 5);
    return Math.min(...changes.map(({ measure, atMs }) => atMs - ((measure - 5) * 4 * 60_000) / 90));
  }
  await expect
    .poll(async () => Math.abs((await estimateStartMs(readers[0])) - (await estimateStartMs(readers[1]))), {
      timeout: 50_000,
    })
    .toBeLessThan(100);
  for (const page of readers) {
    const changes = await listReadoutChanges(page);
    expect(changes).toContainEqual(
      expect.objectContaining({ measure: 5, status: expect.stringMatching(/^Starting in/) }),
    );
    expect(changes).toContainEqual(expect.objectContaining({ measure: 5, status: '' }));
  }
});

test('check 8: after a tempo change the read line continues from the current measure at the slower rate', async ({
  openApp,
}) => {
  const ensemble = await createStudyClass();
  const session = await startControlledSession(ensemble);
  const reader = await openApp(ensemble.students[0], `/classes/${ensemble.classId}/live`);
  const consolePage = await openApp(ensemble.instructor, `/classes/${ensemble.classId}/console`);
  await getPageImage(reader, 1).waitFor();
  await recordReadout(reader);
  const firstCue = await session.play(5, { tempoBpm: 90, loop: null });
  await expect.poll(async () => (await listReadoutChanges(reader)).at(-1)?.measure).toBeGreaterThan(5);

  await enterNumber(consolePage, 'Tempo (BPM)', 60);

  await expect(reader.getByTestId('tempo-readout')).toHaveText('60');
  const { startMeasure, startAtServerMs } = await session.fetchRecord();
  const beatsAtChange = ((startAtServerMs - 1500 - firstCue.startAtServerMs) / 60_000) * 90;
  expect(startMeasure).toBe(5 + Math.floor(beatsAtChange / 4));
  const findNextBarline = async () =>
    (await listReadoutChanges(reader)).find(
      ({ measure, atMs }) => measure === startMeasure + 1 && atMs > startAtServerMs,
    );
  await expect.poll(findNextBarline).toBeDefined();
  // A measure lasts 2,667 ms at 90 BPM and 4,000 ms at 60.
  expect((await findNextBarline()).atMs - startAtServerMs).toBeGreaterThan(3500);
});

test('check 9: a part opened before renders and plays offline, and Join live is hidden', async ({
  openApp,
}) => {
  const ensemble = await createStudyClass();
  await startControlledSession(ensemble);
  const page = await openApp(ensemble.students[0], `/classes/${ensemble.classId}`, {
    serviceWorkers: 'allow',
  });
  await getButton(page, /^Join live/).waitFor();
  await getButton(page, /^Flute/).click();
  await getPageImage(page, 1).waitFor();
  await waitForServiceWorker(page);
  await getButton(page, 'Back').click();
  await page.waitForURL(`**/classes/${ensemble.classId}`);

  await page.context().setOffline(true);
  await page.reload();
  await getButton(page, /^Flute/).waitFor();
  await expect(getButton(page, /^Join live/)).toHaveCount(0);
  await getButton(page, /^Flute/).click();
  // No dark picture has been drawn yet, so the viewer itself has to work offline.
  await getSwitch(page, 'Dark page').click();
  const setElapsedSeconds = await playWithFrozenClock(page);
  await setElapsedSeconds(39.6);
  await expectReadLineAt(page, layout, 17, 0.5);
});
