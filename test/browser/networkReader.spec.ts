import { installWrongClock, setVisibility, stepWallClock } from '../support/faultProxyDevice';
import { expect, expectToFollow, test } from '../support/faultProxyFixtures';

const HOUR_MS = 3_600_000;
const SILENT_DROP_DETECTION_MS = 20_000;

/** Runs in the page, and disables the timers of the periodic probe and the heartbeat. */
function disableLongIntervals(): void {
  const { setInterval } = window;
  window.setInterval = (callback, intervalMs) => (intervalMs < 1000 ? setInterval(callback, intervalMs) : 0);
}

for (const fault of ['reset', 'stall'] as const) {
  test(`after a ${fault}, the reader shows "Reconnecting…" and then the cue that it missed`, async ({
    session,
    faultProxy,
    openReader,
  }) => {
    const page = await openReader({ prepareContext: (context) => context.clock.install() });
    await expect(page.getByText('Waiting for instructor')).toBeVisible();

    faultProxy.setFault(fault);
    await session.seek(17);
    await page.clock.runFor(SILENT_DROP_DETECTION_MS);
    await expect(page.getByText('Reconnecting…')).toBeVisible();
    await expect(page.getByTestId('measure-readout')).toHaveText('1');

    faultProxy.setFault('none');
    await expect(page.getByTestId('measure-readout')).toHaveText('17');
    await expect(page.getByText('Waiting for instructor')).toBeVisible();
  });
}

test('a reset is noticed without waiting for the next probe', async ({ session, faultProxy, openReader }) => {
  await session.play();
  const page = await openReader({ prepareContext: (context) => context.addInitScript(disableLongIntervals) });
  await expectToFollow(page, session);

  faultProxy.setFault('reset');

  await expect(page.getByText('Reconnecting…')).toBeVisible();
});

test('an offline reader shows "Reconnecting…" and keeps counting', async ({ session, openReader }) => {
  await session.play();
  const page = await openReader();
  await expectToFollow(page, session);

  await page.context().setOffline(true);
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await expectToFollow(page, session);

  await page.context().setOffline(false);
  await expect(page.getByText('Reconnecting…')).toBeHidden();
});

test('cues arrive through a proxy that buffers responses', async ({ session, faultProxy, openReader }) => {
  faultProxy.setFault('buffer');
  const page = await openReader();

  await session.play();
  await expectToFollow(page, session);
  await session.stop();
  await expect(page.getByText('Waiting for instructor')).toBeVisible();
});

test('a cue that arrives late puts the reader at the current measure', async ({
  session,
  faultProxy,
  openReader,
}) => {
  const page = await openReader();
  const heldCue = faultProxy.holdTraffic('down', /Listen/);

  await session.play(5);
  await expect.poll(session.getCurrentMeasure, { intervals: [100] }).toBeGreaterThan(5);
  await expect(page.getByTestId('measure-readout')).toHaveText('1');

  heldCue.release();
  await expectToFollow(page, session);
});

test('a Stop sent while the app is in the background applies on its return', async ({
  session,
  faultProxy,
  openReader,
}) => {
  await session.play();
  const page = await openReader();

  await setVisibility(page, 'hidden');
  faultProxy.setFault('stall');
  await session.stop();
  faultProxy.setFault('none');
  await setVisibility(page, 'visible');

  await expect(page.getByText('Waiting for instructor')).toBeVisible();
  await expect(page.getByTestId('measure-readout')).toHaveText(String(session.getCurrentMeasure()));
});

test('a device that wakes from sleep follows the cue sent while it slept', async ({
  session,
  faultProxy,
  openReader,
}) => {
  await session.play();
  const page = await openReader({ prepareContext: (context) => context.clock.install() });
  await expectToFollow(page, session);

  faultProxy.setFault('stall');
  await session.play(15);
  faultProxy.setFault('none');
  await page.clock.fastForward('10:00');

  await expectToFollow(page, session);
});

test('a device whose clock is an hour fast follows the session', async ({ session, openReader }) => {
  await session.play();
  const page = await openReader({ prepareContext: (context) => installWrongClock(context, HOUR_MS) });
  await expectToFollow(page, session);
});

test('the line keeps counting through a clock step, without the network', async ({
  session,
  faultProxy,
  openReader,
}) => {
  await session.play();
  const page = await openReader();
  await expectToFollow(page, session);

  faultProxy.setFault('stall');
  await stepWallClock(page, -HOUR_MS);

  await expectToFollow(page, session);
});
