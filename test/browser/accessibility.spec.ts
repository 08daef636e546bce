import AxeBuilder from '@axe-core/playwright';

import { createEnsemble } from '../support/classes';
import { getButton, getField } from '../support/controls';
import { startControlledSession } from '../support/faultProxySession';
import { expect, test } from '../support/fixtures';

const CONTROL_SELECTOR = 'button, input, select, [role=button], [role=switch], [role=radio], [role=tab]';
const MAX_TAB_PRESSES = 100;

let ensemble;
test.beforeAll(async () => {
  ensemble = await createEnsemble({ instruments: ['Flute'] });
  await startControlledSession(ensemble);
});

/** Each entry is a path, a text that shows once the screen has loaded, and optionally a dialog's button or a switch. */
function listScreens(role) {
  const base = `/classes/${ensemble.classId}`;
  return {
    visitor: [
      ['/', 'Email me a code'],
      ['/privacy', 'About you'],
    ],
    student: [
      ['/', 'Live now'],
      ['/create', 'Class name'],
      ['/join', 'Join code'],
      [base, 'Saved for offline'],
      [`${base}/instrument`, 'Pick Instrument'],
      [`${base}/live`, 'Waiting for instructor', 'Pencil'],
      [`${base}/read/${ensemble.partIds.Flute}`, 'From measure', 'Practice options'],
      ['/practice', 'Morning March'],
      ['/account', 'Sign out', 'Change password'],
    ],
    instructor: [
      [base, 'Test student 1', 'Share code'],
      [`${base}/settings`, 'Delete class', /^Rename class/],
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

/** Presses Tab until every enabled control has had a focus ring, and lists the controls that never had one. */
async function listControlsMissedByTab(page) {
  const pendingControls = await page.evaluateHandle((selector) => {
    const scope = document.querySelector('[aria-modal]') ?? document;
    const controls = [...scope.querySelectorAll(selector)];
    return new Set(controls.filter((control) => control.checkVisibility() && !control.ariaDisabled));
  }, CONTROL_SELECTOR);

  let missedLabels = [];
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    await page.keyboard.press('Tab');
    missedLabels = await pendingControls.evaluate((controls) => {
      const { outlineStyle, outlineWidth } = getComputedStyle(document.activeElement);
      if (outlineStyle !== 'none' && outlineWidth !== '0px') controls.delete(document.activeElement);
      return [...controls].filter((control) => control.isConnected).map((control) => control.ariaLabel);
    });
    if (missedLabels.length === 0) break;
  }
  return missedLabels;
}

async function checkScreen(page, name) {
  expect.soft(await listSeriousViolations(page), name).toEqual([]);
  expect.soft(await listControlsMissedByTab(page), name).toEqual([]);
  expect.soft(await listOverflowAtDoubleSize(page), name).toEqual([]);
}

for (const [role, colorScheme] of [
  ['visitor', 'light'],
  ['student', 'light'],
  ['instructor', 'dark'],
]) {
  test(`the ${role}'s screens pass axe, work by keyboard and fit 200% text, in ${colorScheme} mode`, async ({
    openApp,
  }) => {
    const user = { visitor: null, student: ensemble.students[0], instructor: ensemble.instructor }[role];
    const page = await openApp(user, '/', { colorScheme });
    for (const [path, loadedText, controlLabel] of listScreens(role)) {
      await page.goto(path);
      await page.getByText(loadedText).filter({ visible: true }).first().waitFor();
      await checkScreen(page, path);
      if (!controlLabel) continue;

      const control = getField(page, controlLabel);
      await control.press('Space');
      await page
        .getByRole('dialog')
        .or(control.and(page.getByRole('switch', { checked: true })))
        .waitFor();
      await checkScreen(page, `${path}, ${controlLabel}`);
      await page.keyboard.press('Escape');
      if ((await control.getAttribute('role')) === 'button') await expect(control).toBeFocused();
    }
  });
}

test('Back returns the focus to the control that opened the screen', async ({ openApp }) => {
  const page = await openApp(ensemble.students[0]);
  await getButton(page, /^Concert Band/).press('Enter');
  await page.getByText('You play Flute').waitFor();

  await getButton(page, 'Back').press('Enter');

  await expect(getButton(page, /^Concert Band/)).toBeFocused();
});

test('in the console, Space toggles a switch that was reached with Tab and does not play', async ({
  openApp,
}) => {
  const page = await openApp(ensemble.instructor, `/classes/${ensemble.classId}/console`);
  const clickSwitch = page.getByRole('switch', { name: 'Click' });
  await clickSwitch.press('Shift+Tab');
  await page.keyboard.press('Tab');
  const wasChecked = await clickSwitch.isChecked();

  await page.keyboard.press('Space');

  await expect(clickSwitch).toBeChecked({ checked: !wasChecked });
  await expect(getButton(page, 'Play')).toBeVisible();
});

test("Escape and the browser's Back button ask before they discard a dialog's text", async ({ openApp }) => {
  const page = await openApp(ensemble.instructor);
  await getButton(page, /^Concert Band/).press('Enter');
  await getButton(page, 'Edit piece').press('Enter');
  await getButton(page, 'Rename').press('Enter');
  await expect(getField(page, 'Title')).toBeFocused();
  await getField(page, 'Title').fill('Evening March');

  await page.keyboard.press('Escape');
  await getButton(page, 'Keep editing').press('Enter');
  await page.goBack();
  await getButton(page, 'Keep editing').press('Enter');

  await expect(getField(page, 'Title')).toHaveValue('Evening March');
});
