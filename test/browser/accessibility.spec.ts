import AxeBuilder from '@axe-core/playwright';

import { createEnsemble } from '../support/classes';
import { getButton, getField } from '../support/controls';
import { startControlledSession } from '../support/faultProxySession';
import { expect, test } from '../support/fixtures';

let ensemble;
test.beforeAll(async () => {
  ensemble = await createEnsemble({ instruments: ['Flute'] });
  await startControlledSession(ensemble);
});

/** Each entry is a path, a text that shows once the screen has loaded, and optionally a control to press. */
function listScreens(role) {
  const base = `/classes/${ensemble.classId}`;
  return {
    visitor: [['/', 'Email me a code']],
    student: [
      ['/', 'Live now'],
      ['/create', 'Class name'],
      ['/join', 'Join code'],
      [base, 'Saved for offline'],
      [`${base}/instrument`, 'Pick Instrument'],
      [`${base}/live`, 'Waiting for instructor', 'Pencil'],
      [`${base}/read/${ensemble.partIds.Flute}`, 'From measure', 'Practice options'],
      ['/practice', 'Morning March'],
      ['/account', 'Sign out'],
      ['/privacy', 'What Tactus stores'],
    ],
    instructor: [
      [base, 'Test student 1'],
      [`${base}/settings`, 'Delete class'],
      [`${base}/pieces/${ensemble.pieceId}/add/part`, 'Choose'],
      [`${base}/setup/${ensemble.partIds.Flute}`, '40 measures'],
      [`${base}/pieces/${ensemble.pieceId}/roadmap`, 'Played order', 'Add sign'],
      [`${base}/console`, 'Start measure', /joined/],
    ],
  }[role];
}

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).exclude('iframe').setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/** Doubles every font size, as a system's text setting does, and lists the text that then leaves the window. */
function listOverflowAtDoubleSize(page) {
  return page.evaluate(() => {
    const texts = [...document.querySelectorAll('[dir="auto"]:not([data-doubled])')].filter((text) =>
      text.checkVisibility(),
    );
    for (const text of texts) {
      text.style.fontSize = `calc(2 * ${getComputedStyle(text).fontSize})`;
      text.dataset.doubled = '';
    }
    const isOutside = ({ left, right }) => left < -1 || right > innerWidth + 1;
    return texts.filter((text) => isOutside(text.getBoundingClientRect())).map((text) => text.textContent);
  });
}

async function checkScreen(page, name) {
  expect.soft(await listSeriousViolations(page), name).toEqual([]);
  expect.soft(await listOverflowAtDoubleSize(page), name).toEqual([]);
}

for (const [role, colorScheme] of [
  ['visitor', 'light'],
  ['student', 'light'],
  ['instructor', 'dark'],
]) {
  test(`the ${role}'s screens pass axe and fit 200% text, in ${colorScheme} mode`, async ({ openApp }) => {
    const user = { visitor: null, student: ensemble.students[0], instructor: ensemble.instructor }[role];
    const page = await openApp(user, '/', { colorScheme });
    for (const [path, loadedText, controlLabel] of listScreens(role)) {
      await page.goto(path);
      await page.getByText(loadedText).filter({ visible: true }).first().waitFor();
      await checkScreen(page, path);
      if (!controlLabel) continue;
      await getField(page, controlLabel).click();
      await checkScreen(page, `${path}, ${controlLabel}`);
    }
  });
}

async function activateWithKeyboard(page, control) {
  await expect(async () => {
    await page.keyboard.press('Tab');
    expect(await control.evaluate((element) => element === document.activeElement)).toBe(true);
  }).toPass({ intervals: [0], timeout: 30_000 });
  await page.keyboard.press('Enter');
}

test('a student opens a part, jumps to a mark and plays with the keyboard alone', async ({ openApp }) => {
  const page = await openApp(ensemble.students[0]);
  for (const name of [/^Concert Band/, /^Flute/, 'Practice options', 'A · 9', 'Play']) {
    await activateWithKeyboard(page, getButton(page, name));
  }
  await expect(page.getByText(/^Rest \d of 8/)).toBeVisible();
});
