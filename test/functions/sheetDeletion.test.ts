import { expect, test } from 'vitest';

import { expectRefusal, firestore, restoreSettings, runCleanup, startFileServerOutage } from './harness';
import {
  addPiece,
  createClass,
  createRehearsingClass,
  findDocumentsContaining,
  listClassFiles,
  readDocument,
  seedSheet,
} from './records';

function deleteFlute({ owner, flute }: Awaited<ReturnType<typeof createRehearsingClass>>) {
  return owner.call('deletePart', { partId: flute.id });
}

test('deletePart removes the part with its picks, rows, markings and file', async () => {
  const band = await createRehearsingClass();
  await deleteFlute(band);
  expect(await findDocumentsContaining(band.flute.id)).toEqual([]);
  expect(listClassFiles(band)).toEqual([]);
});

test('deletePart clears the instrument of its players', async () => {
  const band = await createRehearsingClass();
  await deleteFlute(band);
  expect(await readDocument(band.student.membershipPath)).toMatchObject({ partId: null, instrument: null });
});

test('deletePart clears the instrument of a player who has it by name only', async () => {
  const band = await createRehearsingClass();
  await firestore.doc(band.student.membershipPath).update({ partId: null });
  await deleteFlute(band);
  expect(await readDocument(band.student.membershipPath)).toMatchObject({ instrument: null });
});

test('deletePart keeps an instrument that another piece has under any spelling', async () => {
  const band = await createRehearsingClass();
  await seedSheet(await addPiece(band), 'part', { instrument: 'FLÛTE' });
  await deleteFlute(band);
  expect(await readDocument(band.student.membershipPath)).toMatchObject({
    partId: null,
    instrument: 'Flute',
  });
});

test("deletePart leaves another part's records unchanged", async () => {
  const band = await createRehearsingClass();
  const oboe = await seedSheet(band, 'part', { instrument: 'Oboe' });
  const expectedPaths = await findDocumentsContaining(band.flute.id);
  await band.owner.call('deletePart', { partId: oboe.id });
  expect(await findDocumentsContaining(band.flute.id)).toEqual(expectedPaths);
});

test.each([
  ['a retry', deleteFlute],
  ['the scheduled cleanup', runCleanup],
])('%s finishes an interrupted deletePart', async (_name, finishDeletion) => {
  const band = await createRehearsingClass();
  startFileServerOutage();
  await expectRefusal(deleteFlute(band), 'unavailable');
  restoreSettings();
  await finishDeletion(band);
  expect(await findDocumentsContaining(band.flute.id)).toEqual([]);
  expect(listClassFiles(band)).toEqual([]);
});

test('deleteScore removes the score and recomputes lastMeasure', async () => {
  const band = await createClass();
  const part = await seedSheet(band, 'part', { measureCount: 16 });
  const score = await seedSheet(band, 'score', { measureCount: 20 });
  await band.owner.call('deleteScore', { scoreId: score.id });
  expect(await findDocumentsContaining(score.id)).toEqual([]);
  expect(listClassFiles(band)).toEqual([part.storageKey]);
  expect(await readDocument(`pieces/${band.pieceId}`)).toMatchObject({ lastMeasure: 16 });
});
