import { MINUTE_MS } from '@tactus/core';

import { getButton, getField } from '../support/controls';
import { stepWallClock } from '../support/faultProxyDevice';
import { expect, expectToFollow, test } from '../support/faultProxyFixtures';

const COMMAND_NAMES = ['sessionPlay', 'sessionStop', 'sessionSeek', 'sessionStepTempo', 'sessionSelectPiece'];

/** Waits until each command function has answered `page` once. */
async function expectWarmUp(page): Promise<void> {
  const listRequestNames = () =>
    page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name.split('/').at(-1)));
  await expect.poll(listRequestNames).toEqual(expect.arrayContaining(COMMAND_NAMES));
}

test('opening the console warms each command function and leaves the session unchanged', async ({
  session,
  openConsole,
}) => {
  const record = await session.play();
  await expectWarmUp(await openConsole());
  expect(await session.fetchRecord()).toEqual(record);
});

test('a reloaded console finds the session as it was', async ({ session, openConsole }) => {
  await session.play(5, { tempoBpm: 200, beatsPerMeasure: 3 });
  const page = await openConsole();
  await expect(getButton(page, 'Stop')).toBeVisible();

  await page.reload();

  await expect(getField(page, 'Tempo (BPM)')).toHaveValue('200');
  await expect(getField(page, 'Start measure')).toHaveValue('5');
  await expect(getField(page, 'Beats per measure')).toHaveValue('3');
  await expectToFollow(page, session);
  await getButton(page, 'Stop').click();
  await expect.poll(session.fetchRecord).toMatchObject({ state: 'stopped', sequence: 2 });
});

test('two consoles that start at once share one session', async ({ ensemble, faultProxy, openConsole }) => {
  const pages = [await openConsole(), await openConsole()];
  const heldStarts = faultProxy.holdTraffic('up', /sessionStart/);
  for (const page of pages) await getButton(page, 'Start session').click();

  const responses = pages.map(async (page) => (await page.waitForResponse(/sessionStart/)).json());
  heldStarts.release();

  const [first, second] = await Promise.all(responses);
  for (const page of pages) await expect(getButton(page, 'Play')).toBeVisible();
  expect(first.result.session.id).toBe(second.result.session.id);
  await ensemble.instructor.call('sessionEnd', { sessionId: first.result.session.id });
});

test('a double tap on Play makes one cue', async ({ session, openConsole }) => {
  const page = await openConsole();

  await getButton(page, 'Play').dblclick();
  await getButton(page, 'Stop').click();

  await expect(getButton(page, 'Play')).toBeVisible();
  expect(await session.fetchRecord()).toMatchObject({ state: 'stopped', sequence: 2 });
});

test('a Play whose response is lost is retried and makes one cue', async ({
  session,
  faultProxy,
  openConsole,
}) => {
  const page = await openConsole();
  await expectWarmUp(page);
  const heldResponse = faultProxy.holdTraffic('down', /sessionPlay/);
  await getButton(page, 'Play').click();
  await heldResponse.matched;
  const firstCue = await session.fetchRecord();

  const retryResponse = page.waitForResponse(/sessionPlay/);
  faultProxy.setFault('reset');
  heldResponse.release();
  await page.waitForEvent('requestfailed', (request) => request.url().endsWith('sessionPlay'));
  faultProxy.setFault('none');

  expect((await retryResponse).ok()).toBe(true);
  expect(await session.fetchRecord()).toEqual(firstCue);
});

test('a late Play does not undo a newer Stop', async ({ session, faultProxy, openConsole }) => {
  await session.play();
  const page = await openConsole();
  await expectWarmUp(page);
  const heldPlay = faultProxy.holdTraffic('up', /sessionPlay/);
  await getButton(page, 'Again').click();
  await heldPlay.matched;
  await getButton(page, 'Stop').click();
  await expect(getButton(page, 'Play')).toBeVisible();

  const playResponse = page.waitForResponse(/sessionPlay/);
  heldPlay.release();
  await playResponse;

  expect(await session.fetchRecord()).toMatchObject({ state: 'stopped' });
});

test("a Stop wins over another console's unseen commands", async ({ session, faultProxy, openConsole }) => {
  await session.play();
  const page = await openConsole();
  await expect(getButton(page, 'Stop')).toBeVisible();
  faultProxy.holdTraffic('down', /Listen/);
  await session.play(5);
  await session.play(9);

  await getButton(page, 'Stop').click();

  await expect(getButton(page, 'Play')).toBeVisible();
  expect(await session.fetchRecord()).toMatchObject({ state: 'stopped', sequence: 4 });
});

test('the roster follows a student who joins, reloads and leaves', async ({
  session: _session,
  openConsole,
  openReader,
}) => {
  const consolePage = await openConsole();
  await consolePage.getByRole('button', { name: '0 joined' }).click();
  const roster = consolePage.getByRole('dialog');
  await expect(roster.getByText('Not joined')).toHaveCount(2);

  const readerPage = await openReader();
  await expect(roster.getByText('1 of 2 students ready')).toBeVisible();

  await readerPage.reload();
  await expect(readerPage.getByTestId('read-line')).toBeVisible();
  await expect(consolePage.getByText('1 joined')).toBeVisible();

  await getButton(readerPage, 'Back').click();
  await expect(roster.getByText('Not joined')).toHaveCount(2);
});

test('the joined count omits a device whose heartbeat is old', async ({
  session: _session,
  openConsole,
  openReader,
}) => {
  await openReader();
  const consolePage = await openConsole();
  await expect(consolePage.getByText('1 joined')).toBeVisible();

  await consolePage.route(/timeSync/, (route) =>
    route.fulfill({ json: { result: { serverMs: Date.now() + MINUTE_MS } } }),
  );
  await stepWallClock(consolePage, MINUTE_MS);

  await expect(consolePage.getByText('0 joined')).toBeVisible();
});
