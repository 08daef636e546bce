import { createEnsemble, MORNING_MARCH, selectParts, THREE_PAGE_STUDY } from '../support/classes';
import { getButton } from '../support/controls';
import {
  blockFileWrite,
  getPageImagePattern,
  releaseFileWrite,
  waitForBlockedWrite,
} from '../support/deviceFiles';
import { expect, test } from '../support/fixtures';
import { VIEWPORTS } from '../support/pages';
import {
  dragMouse,
  enterNumber,
  expectMeasure,
  expectReadLineAt,
  getPageImage,
  getSwitch,
  openPractice,
  pinchOpen,
  playWithFrozenClock,
} from '../support/reader';

// Clarinet 1 has four measures a line and turns to page 2 at measure 25. At 100 BPM a measure lasts 2.4 s.
const { layout } = MORNING_MARCH.parts['Clarinet 1'];
const MEASURE_SECONDS = 2.4;

const getTile = (page, pageNumber) =>
  page.getByTestId('tile').filter({ has: page.getByAltText(`Page ${pageNumber}`) });

let ensemble;
let studyClass;
test.beforeAll(async () => {
  studyClass = await createEnsemble({ piece: THREE_PAGE_STUDY, instruments: ['Flute'] });
  ensemble = await createEnsemble({
    piece: selectParts(MORNING_MARCH, ['Clarinet 1']),
    instruments: ['Clarinet 1'],
  });
});

async function openAndTurnToPage2(openApp) {
  const page = await openPractice(openApp, ensemble);
  await page.keyboard.press('PageDown');
  await getPageImage(page, 2).waitFor();
  return page;
}

function openStudyWithBlockedWrite(openApp, pathPattern) {
  return openPractice(openApp, studyClass, {
    prepareContext: (context) => blockFileWrite(context, pathPattern),
  });
}

test('the next line shows before a page turn, and the next page is already drawn', async ({ openApp }) => {
  const page = await openPractice(openApp, ensemble);
  await enterNumber(page, 'From measure', 23);
  await playWithFrozenClock(page);

  const preview = page.getByTestId('next-line');
  await expect(preview).toHaveText('Next: measure 25');
  await expect(preview).toHaveCSS('opacity', '1');
  const currentLine = await page.getByTestId('current-line').boundingBox();
  expect((await preview.boundingBox()).y).toBeGreaterThan(currentLine.y + currentLine.height);
  await expect(page.getByTestId('tile').getByAltText('Page 2')).toHaveJSProperty('complete', true);
});

test('a jump keeps the current page on screen until its target is drawn', async ({ openApp }) => {
  const page = await openStudyWithBlockedWrite(openApp, getPageImagePattern(2));

  await enterNumber(page, 'From measure', 17);
  await expectMeasure(page, 17);
  await expect(getTile(page, 1)).toHaveCSS('opacity', '1');

  await releaseFileWrite(page);
  await expect(getTile(page, 3)).toHaveCSS('opacity', '1');
});

test('a turn by hand keeps the current page on screen until its target is drawn', async ({ openApp }) => {
  const page = await openStudyWithBlockedWrite(openApp, getPageImagePattern(2));
  await page.keyboard.press('PageDown');
  await getPageImage(page, 2).waitFor();

  await page.keyboard.press('PageDown');
  await expect(page.getByText('Turning to page 3…')).toBeVisible();
  await expect(getTile(page, 2)).toHaveCSS('opacity', '1');

  await releaseFileWrite(page);
  await expect(getTile(page, 3)).toHaveCSS('opacity', '1');
});

test('a second turn by hand counts from the page that is still being drawn', async ({ openApp }) => {
  const page = await openStudyWithBlockedWrite(openApp, getPageImagePattern(1));

  await page.keyboard.press('PageDown');
  await page.keyboard.press('PageDown');

  await expect(page.getByText('Turning to page 3…')).toBeVisible();
});

test('the music stays on screen until its dark page is drawn', async ({ openApp }) => {
  const page = await openStudyWithBlockedWrite(openApp, /-dark\.jpg$/);

  await getSwitch(page, 'Dark page').click();
  await waitForBlockedWrite(page);

  await expect(getPageImage(page, 1)).toBeVisible();
});

test('every frame shows a page when the read line jumps back by one', async ({ openApp }) => {
  const page = await openPractice(openApp, studyClass);
  await getTile(page, 2).waitFor();
  const setElapsedSeconds = await playWithFrozenClock(page);
  await setElapsedSeconds(17 * MEASURE_SECONDS);
  await getPageImage(page, 3).waitFor();
  const visibleTileCounts = await page.getByTestId('music').evaluateHandle((music) => {
    const counts = [];
    new MutationObserver(() =>
      counts.push(music.querySelectorAll('[data-testid="tile"][style*="opacity: 1"]').length),
    ).observe(music, { attributes: true, subtree: true });
    return counts;
  });

  await setElapsedSeconds(9 * MEASURE_SECONDS);
  await expect(getTile(page, 2)).toHaveCSS('opacity', '1');

  expect(new Set(await visibleTileCounts.jsonValue())).toEqual(new Set([1]));
});

test('the read line is hidden on a page that was turned to by hand', async ({ openApp }) => {
  const page = await openAndTurnToPage2(openApp);

  await expect(page.getByTestId('current-line')).toHaveCSS('opacity', '0');
});

test('opening the pencil stays on a page that was turned to by hand', async ({ openApp }) => {
  const page = await openAndTurnToPage2(openApp);

  await getSwitch(page, 'Pencil').click();
  await getSwitch(page, 'Highlighter').click();

  await expect(getTile(page, 2)).toHaveCSS('opacity', '1');
});

test('rotating the device stays on a page that was turned to by hand', async ({ openApp }) => {
  const page = await openAndTurnToPage2(openApp);

  await page.setViewportSize(VIEWPORTS.phoneLandscape);

  await expect.poll(async () => (await getPageImage(page, 2).boundingBox())?.width).toBeGreaterThan(800);
});

test('a jump to the current measure turns back from a page that was turned to by hand', async ({
  openApp,
}) => {
  const page = await openAndTurnToPage2(openApp);

  await getButton(page, 'Practice options').click();
  await getButton(page, 'Top').click();

  await expect(getTile(page, 1)).toHaveCSS('opacity', '1');
});

test('pages turn by hand after the end of a part that is shorter than the piece', async ({ openApp }) => {
  const parts = { Flute: THREE_PAGE_STUDY.parts.Flute, Tuba: MORNING_MARCH.parts.Tuba };
  const unevenClass = await createEnsemble({ piece: { title: 'Uneven', parts }, instruments: ['Flute'] });
  const page = await openPractice(openApp, unevenClass);
  await enterNumber(page, 'From measure', 25);
  const setElapsedSeconds = await playWithFrozenClock(page);
  await getPageImage(page, 3).waitFor();

  await page.keyboard.press('PageUp');
  await setElapsedSeconds(1.5 * MEASURE_SECONDS);
  await expectMeasure(page, 26);

  await expect(getTile(page, 2)).toHaveCSS('opacity', '1');
});

test('a wide screen shows two pages', async ({ openApp }) => {
  const page = await openPractice(openApp, ensemble, { viewport: VIEWPORTS.laptop });
  await expect(getPageImage(page, 1)).toBeInViewport();
  await expect(getPageImage(page, 2)).toBeInViewport();
});

test('line view follows the read line in both orientations and is remembered', async ({ openApp }) => {
  const page = await openPractice(openApp, ensemble);
  await getSwitch(page, 'Line view').click();
  await page.reload();
  await expect(getSwitch(page, 'Line view')).toBeChecked();
  const [{ topFraction, bottomFraction }] = layout[0].lines;
  const { height: pageHeight } = await getPageImage(page, 1).first().boundingBox();
  expect((bottomFraction - topFraction) * pageHeight).toBeGreaterThanOrEqual(28);

  const setElapsedSeconds = await playWithFrozenClock(page);
  await setElapsedSeconds(26.5 * MEASURE_SECONDS);
  await expectMeasure(page, 27);
  await expect(page.getByTestId('current-line')).toBeInViewport({ ratio: 0.99 });
  await page.setViewportSize(VIEWPORTS.phoneLandscape);
  await expect(page.getByTestId('current-line')).toBeInViewport({ ratio: 0.99 });
});

test('a pinch zooms the page, which then follows the read line', async ({ openApp }) => {
  const page = await openPractice(openApp, ensemble, { hasTouch: true });
  await pinchOpen(page);
  await expect.poll(async () => (await getPageImage(page, 1).boundingBox()).width).toBeGreaterThan(700);

  const setElapsedSeconds = await playWithFrozenClock(page);
  await setElapsedSeconds(19.5 * MEASURE_SECONDS);
  await expectReadLineAt(page, layout, 20, 0.5);
  await expect(page.getByTestId('read-line')).toBeInViewport({ ratio: 0.99 });
});

test('a mouse wheel scrolls line view', async ({ openApp }) => {
  const page = await openPractice(openApp, ensemble);
  await getSwitch(page, 'Line view').click();
  await page.getByTestId('music').hover();

  await page.mouse.wheel(0, 600);

  await expect(page.getByTestId('current-line')).not.toBeInViewport();
});

test('a trackpad pinch zooms the music', async ({ openApp }) => {
  const page = await openPractice(openApp, ensemble);
  await page.getByTestId('music').hover();

  await page.keyboard.down('Control');
  await page.mouse.wheel(0, -100);

  await expect.poll(async () => (await getPageImage(page, 1).boundingBox()).width).toBeGreaterThan(700);
});

test('pedal keys, edge taps and swipes turn pages until the read line drives them', async ({ openApp }) => {
  const page = await openPractice(openApp, ensemble);
  const turns = [
    [2, () => page.keyboard.press('PageDown')],
    [1, () => page.keyboard.press('ArrowLeft')],
    [2, () => page.mouse.click(380, 300)],
    [1, () => page.mouse.click(10, 300)],
    [2, () => dragMouse(page, { x: 300, y: 300 }, -200)],
    [1, () => dragMouse(page, { x: 100, y: 300 }, 200)],
  ];
  for (const [expectedPage, turnPage] of turns) {
    await turnPage();
    await expect(getPageImage(page, expectedPage)).toBeVisible();
  }

  await playWithFrozenClock(page);
  await page.keyboard.press('PageDown');
  await getButton(page, 'Practice options').click();
  await expect(getTile(page, 1)).toHaveCSS('opacity', '1');
});

test('the wake lock is held in the reader and released on leaving', async ({ openApp }) => {
  const countWakeLocks = () => {
    if (!isSecureContext) return;
    window.wakeLockCount = 0;
    navigator.wakeLock.request = async () => {
      window.wakeLockCount += 1;
      return { release: () => (window.wakeLockCount -= 1) };
    };
  };
  const page = await openPractice(openApp, ensemble, {
    prepareContext: (context) => context.addInitScript(countWakeLocks),
  });
  await expect.poll(() => page.evaluate('wakeLockCount')).toBe(1);
  await getButton(page, 'Back').click();
  await expect.poll(() => page.evaluate('wakeLockCount')).toBe(0);
});

test('a part that is not set up opens without a read line', async ({ openApp }) => {
  const piece = { title: 'Draft', parts: { Flute: { pdf: MORNING_MARCH.parts.Flute.pdf } } };
  const page = await openPractice(openApp, await createEnsemble({ piece, instruments: ['Flute'] }));
  await expect(page.getByText("Instructor hasn't set up this part.")).toBeVisible();
  await expect(page.getByTestId('read-line')).toHaveCount(0);
});

test('a student opens the full score in the reader', async ({ openApp }) => {
  const { score } = MORNING_MARCH;
  const piece = { ...selectParts(MORNING_MARCH, ['Flute']), score };
  const { students, classId } = await createEnsemble({ piece, instruments: ['Flute'] });
  const page = await openApp(students[0], `/classes/${classId}`);
  await getButton(page, /^Full score/).click();
  await getPageImage(page, 1).waitFor();
  await expectReadLineAt(page, score.layout, 1, 0);
});
