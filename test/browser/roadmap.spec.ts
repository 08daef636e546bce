import { playedOrder } from '@tactus/core';
import { doc, getDoc } from 'firebase/firestore/lite';

import { createEnsemble, MORNING_MARCH } from '../support/classes';
import { getButton, getField, submitDialog } from '../support/controls';
import { startControlledSession } from '../support/faultProxySession';
import { expect, test } from '../support/fixtures';
import { VIEWPORTS } from '../support/pages';
import { enterNumber } from '../support/reader';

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
  await page.getByTestId(`bar-${measure}`).click();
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

test('on a narrow phone, the labels of a bar with many signs stand above its music', async ({ openApp }) => {
  const { ensemble, page } = await openEditor(openApp, { viewport: { width: 320, height: 568 } });
  const roadmap = {
    marks: [{ measure: 1, label: 'Introduction' }],
    meters: [{ measure: 1, beats: 4 }],
    tempos: [{ measure: 1, bpm: 120 }],
    holds: [{ measure: 1, beat: 4 }],
  };
  await ensemble.instructor.call('saveRoadmap', { pieceId: ensemble.pieceId, roadmap });
  await expect(page.getByTestId('sign-label')).toHaveCount(4);

  const lowestLabel = await page.getByTestId('sign-label').last().boundingBox();
  const picture = await page.getByTestId('line-picture').first().boundingBox();
  expect(lowestLabel.y + lowestLabel.height).toBeLessThanOrEqual(picture.y);
});

test('a removed repeat sign is not suggested when the roadmap is reopened', async ({ openApp }) => {
  const { page } = await openEditor(openApp);
  await getButton(page, 'Add them').click();
  await getButton(page, 'Remove Start repeat from measure 25').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Saved').waitFor();

  await page.reload();

  await getButton(page, 'Remove End repeat from measure 32').waitFor();
  await page.getByTestId('bar-1').waitFor();
  await expect(getButton(page, 'Add them')).toBeHidden();
});

test("saving over another device's roadmap needs the instructor's decision", async ({ openApp }) => {
  const { ensemble, page } = await openEditor(openApp);
  const { instructor, pieceId } = ensemble;
  const readRoadmap = async () => (await getDoc(doc(instructor.firestore, 'pieces', pieceId))).get('roadmap');
  await getButton(page, 'Add them').click();
  await instructor.call('saveRoadmap', { pieceId, roadmap: { pickupBeats: 1 } });

  await getButton(page, 'Save').click();
  await submitDialog(page, 'Keep editing');
  expect(await readRoadmap()).toEqual({ pickupBeats: 1 });

  await getButton(page, 'Save').click();
  await submitDialog(page, 'Save mine instead');
  await getButton(page, 'Saved').waitFor();
  expect((await readRoadmap()).repeats).toEqual([{ from: 25, to: 32, times: 2 }]);
});
