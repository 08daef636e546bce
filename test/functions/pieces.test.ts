import { randomUUID } from 'node:crypto';

import { getItem, LIMITS, type Roadmap } from '@tactus/core';
import { describe, expect, test } from 'vitest';

import { deleteFile } from '../../functions/src/files/fileServer';
import { expectRefusal, raceCalls, restoreSettings, startFileServerOutage } from './harness';
import {
  addPiece,
  createClass,
  createRehearsingClass,
  downloadFile,
  findDocumentsContaining,
  listClassFiles,
  queryDocuments,
  readDocument,
  seedDocuments,
  seedSheet,
  type TestClass,
} from './records';

function seedPieces({ classId }: TestClass, count: number) {
  return seedDocuments('pieces', count, (order) => ({
    classId,
    title: 'Piece',
    order,
    roadmap: {},
    lastMeasure: 0,
  }));
}

const saveRoadmap = ({ owner, pieceId }: TestClass, roadmap: Roadmap, baseRoadmap?: Roadmap) =>
  owner.call('saveRoadmap', { pieceId, roadmap, baseRoadmap });

describe('createPiece', () => {
  test('appends one piece, also when retried', async () => {
    const { owner, classId } = await createClass();
    const request = { requestId: randomUUID(), classId, title: 'March' };
    const { pieceId } = await owner.call('createPiece', request);
    expect(await owner.call('createPiece', request)).toEqual({ pieceId });
    expect(await readDocument(`pieces/${pieceId}`)).toMatchObject({ title: 'March', order: 1 });
  });

  test("only one of two calls gets the class's last piece", async () => {
    const band = await createClass();
    await seedPieces(band, LIMITS.piecesPerClass - 2);
    expect(await raceCalls(2, () => addPiece(band))).toEqual({ ok: 1, 'resource-exhausted': 1 });
  });
});

describe('saveRoadmap', () => {
  test('takes lastMeasure from the longest set-up sheet, less a pickup', async () => {
    const band = await createClass();
    await seedSheet(band, 'part', { measureCount: 16 });
    await seedSheet(band, 'score', { measureCount: 17 });
    await seedSheet(band, 'part', { measureCount: 99, setupComplete: false });
    await saveRoadmap(band, { pickupBeats: 1 });
    expect(await readDocument(`pieces/${band.pieceId}`)).toMatchObject({
      lastMeasure: 16,
      roadmap: { pickupBeats: 1 },
    });
  });

  test('refuses a sign outside the piece and names its measure', async () => {
    const band = await createClass();
    await seedSheet(band, 'part', { measureCount: 16 });
    await expectRefusal(
      saveRoadmap(band, { repeats: [{ from: 1, to: 17 }] }),
      'failed-precondition',
      'Measure 17',
    );
    expect((await readDocument(`pieces/${band.pieceId}`))?.roadmap).toEqual({});
  });

  test('does not replace a roadmap that is newer than baseRoadmap', async () => {
    const band = await createClass();
    await saveRoadmap(band, { pickupBeats: 1 }, {});
    await expectRefusal(saveRoadmap(band, { pickupBeats: 2 }, {}), 'aborted', 'another device');
    expect((await readDocument(`pieces/${band.pieceId}`))?.roadmap).toEqual({ pickupBeats: 1 });
  });

  test('accepts a retry with the same baseRoadmap', async () => {
    const band = await createClass();
    await saveRoadmap(band, { pickupBeats: 1 }, {});
    expect(await saveRoadmap(band, { pickupBeats: 1 }, {})).toEqual({});
  });

  test('allows 5,000 measures and no more', async () => {
    const band = await createClass();
    await seedSheet(band, 'part', { measureCount: LIMITS.measuresPerPiece + 1 });
    await saveRoadmap(band, { pickupBeats: 1 });
    await expectRefusal(saveRoadmap(band, {}), 'failed-precondition', '5,000');
  });

  test('allows 20,000 played measures and no more', async () => {
    const band = await createClass();
    const repeats = [{ from: 1, to: LIMITS.measuresPerPiece, times: 4 }];
    await saveRoadmap(band, { repeats });
    await expectRefusal(saveRoadmap(band, { repeats, pickupBeats: 1 }), 'failed-precondition', '20,000');
  });
});

describe('copyPiece', () => {
  async function prepareCopy() {
    const source = await createClass();
    const target = await createClass(source.owner);
    const flute = await seedSheet(source, 'part');
    await seedSheet(source, 'score');
    const request = { requestId: randomUUID(), pieceId: source.pieceId, targetClassId: target.classId };
    return { source, target, flute, copyPiece: () => source.owner.call('copyPiece', request) };
  }

  test('copies the roadmap, the layouts and the files', async () => {
    const { source, target, flute, copyPiece } = await prepareCopy();
    await saveRoadmap(source, { pickupBeats: 1 });
    const { pieceId } = await copyPiece();

    const part = getItem(await queryDocuments('parts', 'pieceId', pieceId), 0);
    expect(await readDocument(`pieces/${pieceId}`)).toMatchObject({
      classId: target.classId,
      roadmap: { pickupBeats: 1 },
      lastMeasure: 3,
    });
    expect(part.data()).toMatchObject({ classId: target.classId, instrument: 'Flute', setupComplete: true });
    for (const rowPath of ['pageSettings/0', 'lineSettings/0_0']) {
      const sourceRow = await readDocument(`${flute.path}/${rowPath}`);
      expect(await readDocument(`${part.ref.path}/${rowPath}`)).toEqual({ ...sourceRow, partId: part.id });
    }
    expect(listClassFiles(target)).toContain(part.get('storageKey'));
    expect(await downloadFile(target.owner, part.get('storageKey'))).toEqual(
      await downloadFile(source.owner, flute.storageKey),
    );
  });

  test('copies the removed repeat signs', async () => {
    const { source, copyPiece } = await prepareCopy();
    const removedRepeatSigns = [{ type: 'repeatEnd', measureIndex: 2 } as const];
    await source.owner.call('saveRoadmap', { pieceId: source.pieceId, roadmap: {}, removedRepeatSigns });
    const { pieceId } = await copyPiece();
    expect(await readDocument(`pieces/${pieceId}`)).toMatchObject({ removedRepeatSigns });
  });

  test('a double tap makes one copy', async () => {
    const { target, copyPiece } = await prepareCopy();
    expect(await raceCalls(2, copyPiece)).toEqual({ ok: 2 });
    expect(await queryDocuments('scoreFiles', 'classId', target.classId)).toHaveLength(1);
    expect(listClassFiles(target)).toHaveLength(2);
  });

  test('a missing file is named and nothing is copied', async () => {
    const { target, flute, copyPiece } = await prepareCopy();
    const expectedRows = await findDocumentsContaining('lineSettings');
    await deleteFile(flute.storageKey);
    await expectRefusal(copyPiece(), 'not-found', 'Flute');
    expect(await findDocumentsContaining('lineSettings')).toEqual(expectedRows);
    expect(listClassFiles(target)).toEqual([]);
  });

  test('refuses a full class', async () => {
    const { target, copyPiece } = await prepareCopy();
    await seedPieces(target, LIMITS.piecesPerClass - 1);
    await expectRefusal(copyPiece(), 'resource-exhausted', '100 pieces');
  });

  test("refuses another instructor's class", async () => {
    const { owner, pieceId } = await createClass();
    const targetClassId = (await createClass()).classId;
    await expectRefusal(
      owner.call('copyPiece', { requestId: randomUUID(), pieceId, targetClassId }),
      'permission-denied',
    );
  });
});

describe('deletePiece', () => {
  const deletePiece = ({ owner, pieceId }: TestClass) => owner.call('deletePiece', { pieceId });

  test('leaves no record or file when repeated after an interruption', async () => {
    const band = await createRehearsingClass();
    await addPiece(band);
    startFileServerOutage();
    await expectRefusal(deletePiece(band), 'unavailable');
    restoreSettings();
    await deletePiece(band);
    expect(await findDocumentsContaining(band.pieceId)).toEqual([]);
    expect(await findDocumentsContaining(band.flute.id)).toEqual([]);
    expect(listClassFiles(band)).toEqual([]);
  });

  test("keeps the students' instruments", async () => {
    const band = await createRehearsingClass();
    await addPiece(band);
    await deletePiece(band);
    expect(await readDocument(band.student.membershipPath)).toMatchObject({
      partId: null,
      instrument: 'Flute',
    });
  });

  test('moves the live session to another piece', async () => {
    const band = await createRehearsingClass();
    const { pieceId } = await addPiece(band);
    await deletePiece(band);
    expect(await readDocument(`liveSessions/${band.sessionId}`)).toMatchObject({
      pieceId,
      state: 'idle',
      sequence: 1,
    });
  });

  test("keeps a class's last piece, also under concurrent calls", async () => {
    const band = await createClass();
    const pieces = [band, await addPiece(band)];
    expect(await raceCalls(2, (index) => deletePiece(getItem(pieces, index)))).toEqual({
      ok: 1,
      'failed-precondition': 1,
    });
  });
});
