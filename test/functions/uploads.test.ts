import { randomUUID } from 'node:crypto';

import { getItem, LIMITS, MINUTE_MS, type UploadOutput } from '@tactus/core';
import { describe, expect, test } from 'vitest';

import { DOCUMENTS } from '../rules/documents';
import {
  advanceClock,
  createUser,
  expectRefusal,
  listFiles,
  raceCalls,
  restoreSettings,
  runCleanup,
  startFileServerOutage,
} from './harness';
import { createPdf } from './pdfFixtures';
import {
  createClass,
  createRehearsingClass,
  downloadFile,
  finalizeUpload,
  findDocumentsContaining,
  FLUTE_OUTPUT,
  listClassFiles,
  queryDocuments,
  readDocument,
  seedDocuments,
  seedSheet,
  stageFile,
  uploadPdf,
  type TestClass,
} from './records';

const pdf = await createPdf(3);

function beginUpload({ owner, classId }: TestClass, byteSize: number) {
  return owner.call('beginUpload', { requestId: randomUUID(), classId, byteSize });
}

test('beginUpload refuses a file over 50 MB', async () => {
  await expectRefusal(beginUpload(await createClass(), LIMITS.pdfBytes + 1), 'invalid-argument', '50 MB');
});

describe('signUrl', async () => {
  const band = await createRehearsingClass();
  const { storageKey } = band.flute;

  test("lets a member download the class's files", async () => {
    expect(String(await downloadFile(band.student, storageKey))).toBe(band.flute.id);
  });

  test('refuses a stranger', async () => {
    await expectRefusal(downloadFile(await createUser(), storageKey), 'permission-denied');
  });

  test.each(['PUT', 'DELETE'] as const)('never signs %s for a final key', async (method) => {
    await expectRefusal(band.owner.call('signUrl', { storageKey, method }), 'permission-denied');
  });

  test.each(['GET', 'PUT', 'DELETE'] as const)("refuses %s for another user's upload", async (method) => {
    const { stagingKey } = await beginUpload(band, 4);
    await expectRefusal(
      band.student.call('signUrl', { storageKey: stagingKey, method }),
      'permission-denied',
    );
  });

  test('signs the length of an upload', async () => {
    const { stagingKey } = await beginUpload(band, 4);
    const { url } = await band.owner.call('signUrl', { storageKey: stagingKey, method: 'PUT' });
    expect((await fetch(url, { method: 'PUT', body: '12345' })).status).toBe(403);
  });
});

describe('finalizeUpload', () => {
  test('creates a part that needs set-up and moves its file', async () => {
    const band = await createClass();
    const stagingKey = await stageFile(band, pdf);
    const { id, storageKey } = getItem(await finalizeUpload(band, stagingKey), 0);
    expect(await readDocument(`parts/${id}`)).toMatchObject({
      instrument: 'Flute',
      pageCount: 3,
      byteSize: pdf.length,
      setupComplete: false,
    });
    expect(await downloadFile(band.owner, storageKey)).toEqual(pdf);
    expect(listFiles(stagingKey)).toEqual([]);
  });

  test('concurrent and later retries return the same part', async () => {
    const band = await createClass();
    const stagingKey = await stageFile(band, pdf);
    const [firstSheets, secondSheets] = await Promise.all([
      finalizeUpload(band, stagingKey),
      finalizeUpload(band, stagingKey),
    ]);
    expect(secondSheets).toEqual(firstSheets);
    expect(await finalizeUpload(band, stagingKey)).toEqual(firstSheets);
    expect(listClassFiles(band)).toEqual(firstSheets.map(({ storageKey }) => storageKey));
  });

  test('only one of two concurrent uploads becomes the sixtieth part', async () => {
    const band = await createClass();
    const seededPart = { ...DOCUMENTS['parts/flute'], pieceId: band.pieceId };
    await seedDocuments('parts', LIMITS.partsPerPiece - 1, (index) => ({
      ...seededPart,
      instrument: `Horn ${index}`,
    }));
    const outcomes = await raceCalls(2, (index) =>
      uploadPdf(band, pdf, [{ kind: 'part', instrument: `Oboe ${index}` }]),
    );
    expect(outcomes).toEqual({ ok: 1, 'resource-exhausted': 1 });
    expect(listClassFiles(band)).toHaveLength(1);
  });

  test.each<[string, UploadOutput[], string]>([
    [
      "another spelling of an existing part's name",
      [{ kind: 'part', instrument: '2nd clarinet' }],
      'already-exists',
    ],
    ['one name twice', [FLUTE_OUTPUT, FLUTE_OUTPUT], 'already-exists'],
    ['two scores', [{ kind: 'score' }, { kind: 'score' }], 'invalid-argument'],
    ['the replacement of a deleted part', [{ ...FLUTE_OUTPUT, replacesPartId: 'deleted' }], 'not-found'],
  ])('refuses %s and deletes the upload', async (_name, outputs, code) => {
    const band = await createClass();
    await seedSheet(band, 'part', { instrument: 'Clarinet II' });
    const stagingKey = await stageFile(band, pdf);
    await expectRefusal(finalizeUpload(band, stagingKey, outputs), code);
    expect(listFiles(stagingKey)).toEqual([]);
  });

  test("refuses another class's piece", async () => {
    const { pieceId } = await createClass();
    await expectRefusal(uploadPdf({ ...(await createClass()), pieceId }, pdf), 'not-found');
  });

  test('refuses an upload whose file never arrived', async () => {
    const band = await createClass();
    const { stagingKey } = await beginUpload(band, 4);
    await expectRefusal(finalizeUpload(band, stagingKey), 'failed-precondition', "didn't finish");
  });

  test('can be retried after a file server outage', async () => {
    const band = await createClass();
    const stagingKey = await stageFile(band, pdf);
    startFileServerOutage();
    await expectRefusal(finalizeUpload(band, stagingKey), 'unavailable');
    restoreSettings();
    expect(await finalizeUpload(band, stagingKey)).toHaveLength(1);
  });

  test('replacing a part keeps its ID and players, and removes its file, layout and markings', async () => {
    const band = await createRehearsingClass();
    const { flute, student, pieceId } = band;
    await band.owner.call('saveRoadmap', { pieceId, roadmap: {} });
    const { storageKey } = getItem(
      await uploadPdf(band, pdf, [{ ...FLUTE_OUTPUT, replacesPartId: flute.id }]),
      0,
    );

    expect(await readDocument(flute.path)).toMatchObject({
      storageKey,
      layoutVersion: null,
      setupComplete: false,
    });
    expect(await readDocument(student.membershipPath)).toMatchObject({ partId: flute.id });
    expect(await readDocument(`pieces/${pieceId}`)).toMatchObject({ lastMeasure: 0 });
    expect(await findDocumentsContaining(`${flute.path}/`)).toEqual([]);
    expect(await findDocumentsContaining(flute.storageKey)).toEqual([]);
    expect(listClassFiles(band)).toEqual([storageKey]);
  });

  test('two concurrent scores leave one', async () => {
    const band = await createClass();
    expect(await raceCalls(2, () => uploadPdf(band, pdf, [{ kind: 'score' }]))).toEqual({ ok: 2 });
    const scores = await queryDocuments('scoreFiles', 'pieceId', band.pieceId);
    expect(scores).toHaveLength(1);
    expect(listClassFiles(band)).toEqual(scores.map((score) => score.get('storageKey')));
  });
});

test('the scheduled cleanup deletes an abandoned upload and keeps a recent one', async () => {
  const band = await createClass();
  const abandonedKey = await stageFile(band, pdf);
  advanceClock(180 * MINUTE_MS);
  const recentKey = await stageFile(band, pdf);
  await runCleanup();
  expect(listFiles(abandonedKey)).toEqual([]);
  expect(listFiles(recentKey)).toEqual([recentKey]);
  expect(await queryDocuments('uploads', 'classId', band.classId)).toHaveLength(1);
});
