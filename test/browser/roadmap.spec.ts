import { playedOrder } from '@tactus/core';

import { createEnsemble, MORNING_MARCH } from '../support/classes';
import { getButton, getField, submitDialog } from '../support/controls';
import { startControlledSession } from '../support/faultProxySession';
import { expect, test } from '../support/fixtures';
import { VIEWPORTS } from '../support/pages';
import { enterNumber, tapMeasure } from '../support/reader';

const { Flute } = MORNING_MARCH.parts;

async function openEditor(openApp, options) {
  const ensemble = await createEnsemble({ piece: { title: 'Morning March', parts: { Flute } } });
  const page = await openApp(
    ensemble.instructor,
    `/classes/${ensemble.classId}/pieces/${ensemble.pieceId}/roadmap`,
    options,
  );
  return { ensemble, page };
}

async function addEnding(page, measure, endingNumber) {
  await tapMeasure(page, Flute.layout, measure);
  await getButton(page, 'Ending').click();
  await getField(page, 'Ending number').fill(endingNumber);
  await getField(page, 'Measures under the bracket').fill('2');
  await submitDialog(page, 'Add');
}

test('a roadmap entered on the music reaches the next cue but not the one that is playing', async ({
  openApp,
}) => {
  const { ensemble, page } = await openEditor(openApp, { viewport: VIEWPORTS.tablet });
  const session = await startControlledSession(ensemble);
  await session.play();
  await getButton(page, 'Add them').click();
  await addEnding(page, 31, '1.');
  await addEnding(page, 33, '2.');
  await expect(page.getByTestId('played-order')).toHaveText(
    'Play from 1 to 32. Go back to 25 and play to 30. Skip to 33 and play to 40. That makes 46 measures.',
  );
  await getButton(page, 'Save').click();
  await getButton(page, 'Saved').waitFor();

  expect((await session.fetchRecord()).roadmap).toEqual({});
  expect(playedOrder((await session.play()).roadmap, 40)).toEqual(playedOrder(MORNING_MARCH.roadmap, 40));
});

test('a roadmap that cannot be played is refused with its measure and reason, and the edits are kept', async ({
  openApp,
}) => {
  const { page } = await openEditor(openApp);
  await getButton(page, 'Add sign').click();
  await enterNumber(page, 'Measure', 24);
  await getButton(page, 'D.S.').click();
  await submitDialog(page, 'Without repeats');
  await expect(page.getByRole('alert')).toHaveText('Measure 24: the D.S. has no Segno before it.');
  await expect(getButton(page, 'Save')).toBeDisabled();

  await getButton(page, 'Back').click();
  await submitDialog(page, 'Stay');
  await expect(getButton(page, 'Remove D.S. from measure 24')).toBeAttached();
});

test('a sign goes to a measure that was typed but not entered', async ({ openApp }) => {
  const { page } = await openEditor(openApp, { viewport: VIEWPORTS.laptop });
  await getButton(page, 'Add them').click();
  await getButton(page, 'Add sign').click();
  await getField(page, 'Measure').fill('25');
  await submitDialog(page, 'Segno');
  await expect(getButton(page, 'Remove Segno from measure 25')).toBeAttached();
});
