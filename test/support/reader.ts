import type { BrowserContext, Locator, Page } from '@playwright/test';
import { buildBarTable, locateMeasure, type PageLayout } from '@tactus/core';

import { getButton, getField } from './controls';
import type { Ensemble } from './classes';
import { expect, type OpenApp } from './fixtures';
import type { AppPageOptions, Credentials } from './pages';

export const getSwitch = (page: Page, name: string | RegExp) =>
  page.getByRole('switch', { name, exact: true });

/** Matches a page's picture only while it is on screen. In line view it matches once per slice. */
export const getPageImage = (page: Page, pageNumber: number) =>
  page.getByRole('img', { name: `Page ${pageNumber}`, exact: true });

export async function expectMeasure(page: Page, measure: number): Promise<void> {
  await expect(page.getByTestId('measure-readout')).toHaveText(String(measure));
}

export async function enterNumber(page: Page, label: string, value: number | string): Promise<void> {
  await getField(page, label).fill(String(value));
  await getField(page, label).blur();
}

/** Opens the ensemble's first part in practice mode, as its first student unless `user` is given. */
export async function openPractice(
  openApp: OpenApp,
  ensemble: Ensemble,
  options: AppPageOptions & { user?: Credentials } = {},
) {
  const { user = ensemble.students[0], ...pageOptions } = options;
  const page = await openApp(
    user,
    `/classes/${ensemble.classId}/read/${Object.values(ensemble.partIds)[0]}`,
    pageOptions,
  );
  await getPageImage(page, 1).waitFor();
  return page;
}

/** Presses Play with `Date.now()` frozen. Returns a function that sets it to a number of seconds after the press. */
export async function playWithFrozenClock(page: Page) {
  const startMs = Date.now();
  const setElapsedSeconds = (seconds: number) =>
    page.evaluate(`void (Date.now = () => ${startMs + seconds * 1000})`);
  await setElapsedSeconds(0);
  await getButton(page, 'Play').click();
  await getButton(page, 'Pause').waitFor();
  return setElapsedSeconds;
}

export async function getCentre(locator: Locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns where a point of a measure is on screen in page view, from the layout and the page's picture. */
async function getMeasurePoint(page: Page, layout: PageLayout[], measure: number, fraction = 0.5) {
  const table = buildBarTable(layout, 1);
  const { x, pageIndex, lineIndex } = locateMeasure(table, measure, fraction);
  const { topFraction, bottomFraction } = table.lines[lineIndex];
  const image = await getPageImage(page, pageIndex + 1).boundingBox();
  return { x: image.x + x * image.width, y: image.y + ((topFraction + bottomFraction) / 2) * image.height };
}

export async function tapMeasure(page: Page, layout: PageLayout[], measure: number): Promise<void> {
  const { x, y } = await getMeasurePoint(page, layout, measure);
  await page.mouse.click(x, y);
}

export async function expectReadLineAt(
  page: Page,
  layout: PageLayout[],
  measure: number,
  fraction: number,
): Promise<void> {
  await expect(async () => {
    const expected = await getMeasurePoint(page, layout, measure, fraction);
    const { x, y, width, height } = await page.getByTestId('read-line').boundingBox();
    expect(Math.abs(x + width / 2 - expected.x)).toBeLessThan(1.5);
    expect(Math.abs(y + height / 2 - expected.y)).toBeLessThan(height / 4);
  }).toPass();
}

export async function dragMouse(
  page: Page,
  from: { x: number; y: number },
  deltaX: number,
  deltaY = 0,
): Promise<void> {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + deltaX, from.y + deltaY, { steps: 6 });
  await page.mouse.up();
}

/** Doubles the zoom with two fingers. */
export async function pinchOpen(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const { x, y } = await getCentre(page.getByTestId('music'));
  for (const spread of [50, 60, 70, 90, 110, 130, 150]) {
    const touchPoints = [
      { id: 0, x: x - spread, y },
      { id: 1, x: x + spread, y },
    ];
    await session.send('Input.dispatchTouchEvent', {
      type: spread === 50 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Records each oscillator that any frame schedules; read them with `listScheduledClicks`. */
export async function recordClicks(context: BrowserContext): Promise<void> {
  await context.addInitScript(() => {
    const { start, stop } = OscillatorNode.prototype;
    const clicks = (top.scheduledClicks ??= new Map());
    OscillatorNode.prototype.start = function (startTime) {
      clicks.set(this, { startTime, frequencyHz: this.frequency.value });
      start.call(this, startTime);
    };
    OscillatorNode.prototype.stop = function (stopTime) {
      if (stopTime === undefined) clicks.delete(this);
      stop.call(this, stopTime);
    };
  });
}

/** Lists the clicks that have been scheduled and not cancelled, in time order. */
export function listScheduledClicks(page: Page): Promise<{ startTime: number; frequencyHz: number }[]> {
  return page.evaluate(() =>
    [...window.scheduledClicks.values()].sort((left, right) => left.startTime - right.startTime),
  );
}
