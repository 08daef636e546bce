import { LIMITS } from '@tactus/core';
import { doc, serverTimestamp, writeBatch, type Firestore, type WriteBatch } from 'firebase/firestore/lite';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { ACCESS_CASES } from './accessCases';
import { createLineRow, createMarking, createPageRow, DOCUMENTS } from './documents';
import { createRulesEnvironment, type Actor } from './environment';
import { FIELD_CASES } from './fieldCases';
import { setDocument } from './operations';

const environment = await createRulesEnvironment();
afterAll(environment.close);

describe('operations', () => {
  beforeAll(() => environment.resetDocuments());

  for (const { name, actor, operation, isAllowed } of [...ACCESS_CASES, ...FIELD_CASES]) {
    test(`${actor} ${isAllowed ? 'can' : 'cannot'} ${name}`, async () => {
      const wasAllowed = await environment.checkOperation(actor, operation);
      if (wasAllowed) await environment.resetDocuments();
      expect(wasAllowed).toBe(isAllowed);
    });
  }
});

describe.each([
  ['parts/flute/pageSettings/0', createPageRow('flute')],
  ['parts/flute/lineSettings/0_0', createLineRow('flute')],
  ['markings/new', createMarking('owner')],
  ['users/owner', { displayName: 'Name', createdAt: serverTimestamp() }],
  ['liveSessions/live/presence/new', { userId: 'owner', readiness: 'ready', heartbeatAt: serverTimestamp() }],
])('%s', (path, fields) => {
  test.each(Object.keys(fields))('requires the field %s', async (omittedField) => {
    const otherFields = Object.fromEntries(
      Object.entries(fields).filter(([field]) => field !== omittedField),
    );
    expect(await environment.checkOperation('owner', setDocument(path, otherFields))).toBe(false);
  });
});

describe('a batch stays within the limit on document look-ups when it', () => {
  beforeEach(() => environment.resetDocuments());

  function checkBatch(actor: Actor, addWrites: (batch: WriteBatch, firestore: Firestore) => void) {
    return environment.checkOperation(actor, (firestore) => {
      const batch = writeBatch(firestore);
      addWrites(batch, firestore);
      return batch.commit();
    });
  }

  async function seedCopies(path: string, count: number) {
    const paths = Array.from({ length: count }, (_, index) => `${path}-${index}`);
    await environment.resetDocuments(
      Object.fromEntries(paths.map((copyPath) => [copyPath, { ...DOCUMENTS[path] }])),
    );
    return paths;
  }

  test('saves a layout of two full pages', async () => {
    const layoutVersion = 'version-2';
    const wasAllowed = await checkBatch('owner', (batch, firestore) => {
      const part = doc(firestore, 'parts/flute');
      for (let pageIndex = 1; pageIndex <= 2; pageIndex += 1) {
        batch.set(doc(part, `pageSettings/${pageIndex}`), {
          ...createPageRow('flute'),
          layoutVersion,
          pageIndex,
        });
        for (let lineIndex = 0; lineIndex < LIMITS.linesPerPage; lineIndex += 1) {
          const row = { ...createLineRow('flute'), layoutVersion, pageIndex, lineIndex };
          batch.set(doc(part, `lineSettings/${pageIndex}_${lineIndex}`), row);
        }
      }
      batch.delete(doc(part, 'lineSettings/0_0'));
      batch.update(part, { layoutVersion, lineCount: 40, measureCount: 160, updatedAt: serverTimestamp() });
      batch.update(doc(firestore, 'pieces/march'), { lastMeasure: 160 });
    });
    expect(wasAllowed).toBe(true);
  });

  test('confirms every sheet of a full piece', async () => {
    const paths = [...(await seedCopies('parts/flute', LIMITS.partsPerPiece)), 'scoreFiles/score'];
    const wasAllowed = await checkBatch('owner', (batch, firestore) => {
      for (const path of paths)
        batch.update(doc(firestore, path), { setupComplete: true, updatedAt: serverTimestamp() });
    });
    expect(wasAllowed).toBe(true);
  });

  test('reorders every piece of a full class', async () => {
    const paths = await seedCopies('pieces/march', LIMITS.piecesPerClass);
    const wasAllowed = await checkBatch('owner', (batch, firestore) => {
      paths.forEach((path, order) => batch.update(doc(firestore, path), { order }));
    });
    expect(wasAllowed).toBe(true);
  });

  test("changes a student's instrument and deletes a pick for every piece", async () => {
    const paths = await seedCopies('memberships/band_student/picks/march', LIMITS.piecesPerClass);
    const wasAllowed = await checkBatch('student', (batch, firestore) => {
      batch.update(doc(firestore, 'memberships/band_student'), { partId: 'oboe', instrument: 'Oboe' });
      batch.set(doc(firestore, 'memberships/band_student/picks/march'), { partId: 'oboe' });
      for (const path of paths) batch.delete(doc(firestore, path));
    });
    expect(wasAllowed).toBe(true);
  });
});
