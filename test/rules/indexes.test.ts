// The emulator runs any query without an index, so each filtered query of the app and the functions is listed here.

import { expect, test } from 'vitest';

import { fieldOverrides, indexes } from '../../firestore.indexes.json';

/** Fields in equality filters, which Firestore combines, or in a query's only filter. */
const FILTERED_FIELDS = {
  classes: ['ownerId'],
  memberships: ['classId', 'userId'],
  enrollments: ['classId', 'userId'],
  pieces: ['classId'],
  parts: ['classId', 'pieceId'],
  scoreFiles: ['classId', 'pieceId'],
  liveSessions: ['classId'],
  presence: ['userId'],
  markings: ['classId', 'authorId', 'storageKey'],
  uploads: ['classId', 'startedAtMs'],
  detachedFiles: ['sheet.id', 'sheet.pieceId', 'sheet.classId'],
  deletedClasses: ['ownerId'],
  deletedAccounts: ['userId'],
};

function findOverride(collectionGroup: string, fieldPath: string) {
  return fieldOverrides.find(
    (override) => override.collectionGroup === collectionGroup && override.fieldPath === fieldPath,
  );
}

test.each(Object.entries(FILTERED_FIELDS))(
  'no filtered field of %s is exempt from indexing',
  (collectionGroup, fieldPaths) => {
    const exemptFields = fieldPaths.filter((fieldPath) => {
      const override = findOverride(collectionGroup, fieldPath) ?? findOverride(collectionGroup, '*');
      return override?.indexes.length === 0;
    });
    expect(exemptFields).toEqual([]);
  },
);

test('presence has a collection group index on userId', () => {
  expect(findOverride('presence', 'userId')?.indexes).toContainEqual({
    order: 'ASCENDING',
    queryScope: 'COLLECTION_GROUP',
  });
});

test.each([
  ['liveSessions', ['state', 'updatedAt']],
  ['presence', ['heartbeatAt', 'userId']],
  ['markings', ['classId', 'partId', 'authorId']],
  ['markings', ['classId', 'partId', 'shared']],
])('%s has a composite index on %s', (collectionGroup, fieldPaths) => {
  const fields = fieldPaths.map((fieldPath) => ({ fieldPath, order: 'ASCENDING' }));
  expect(indexes).toContainEqual({ collectionGroup, queryScope: 'COLLECTION', fields });
});

test.each(['emailCodes', 'joinAttempts', 'revocations', 'deletedAccounts', 'liveSessions'])(
  '%s has a TTL policy',
  (collectionGroup) => {
    expect(findOverride(collectionGroup, 'expiresAt')).toMatchObject({ ttl: true });
  },
);
