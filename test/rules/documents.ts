// The documents that exist before each rules case. `owner` teaches `band`, which `student` and `classmate`
// have joined. `otherInstructor` teaches `choir`.

import { createHash } from 'node:crypto';

const createdAt = new Date(0);

const sheet = {
  classId: 'band',
  pieceId: 'march',
  storageKey: 'classes/band/file.pdf',
  byteSize: 1000,
  pageCount: 300,
  orientation: 'portrait',
  linesPerPage: 10,
  beatsPerMeasure: 4,
  setupComplete: true,
  layoutVersion: 'version-1',
  lineCount: 1,
  measureCount: 4,
  uploadedAt: createdAt,
  updatedAt: createdAt,
};

export const SHEETS = [
  { sheetPath: 'parts/flute', sheetId: 'flute' },
  { sheetPath: 'scoreFiles/score', sheetId: 'score' },
];

export function createPageRow(partId: string) {
  return { partId, layoutVersion: sheet.layoutVersion, pageIndex: 0, rotation: 0 };
}

export function createLineRow(partId: string) {
  return {
    partId,
    layoutVersion: sheet.layoutVersion,
    pageIndex: 0,
    lineIndex: 0,
    measures: 4,
    topFraction: 0.1,
    bottomFraction: 0.2,
    leftFraction: 0.1,
    rightFraction: 0.9,
    barlines: [],
    measuresPerBar: [],
    skew: 0,
    repeatStarts: [],
    repeatEnds: [],
    source: 'manual',
    doubtful: false,
  };
}

export function createMarking(authorId: string) {
  const { classId, storageKey } = sheet;
  const stroke = { tool: 'pen', points: [0.1, 0.1, 0.2, 0.2], text: '' };
  return { classId, partId: 'flute', storageKey, pageIndex: 0, authorId, shared: false, ...stroke };
}

function createClassRecord(ownerId: string) {
  return { name: 'Class', joinCode: 'ABCDEF', ownerId, archived: false, liveSessionId: null, createdAt };
}

export function createMembership(classId: string, userId: string, role = 'student') {
  return { classId, userId, role, displayName: userId, partId: null, instrument: null, joinedAt: createdAt };
}

export const SERVER_COLLECTIONS = [
  'joinCodes',
  'enrollments',
  'joinAttempts',
  'emailCodes',
  'revocations',
  'uploads',
  'detachedFiles',
  'deletedClasses',
  'deletedAccounts',
];

export const DOCUMENTS: Record<string, object> = {
  'users/student': { displayName: 'Student', createdAt },
  'classes/band': createClassRecord('owner'),
  'classes/choir': createClassRecord('otherInstructor'),
  'memberships/band_owner': createMembership('band', 'owner', 'instructor'),
  'memberships/band_student': createMembership('band', 'student'),
  'memberships/band_student/picks/march': { partId: 'flute' },
  'memberships/band_classmate': createMembership('band', 'classmate'),
  'memberships/choir_otherInstructor': createMembership('choir', 'otherInstructor', 'instructor'),
  'pieces/march': { classId: 'band', title: 'March', order: 0, roadmap: {}, lastMeasure: 4 },
  'parts/flute': { ...sheet, instrument: 'Flute' },
  'parts/flute/pageSettings/0': createPageRow('flute'),
  'parts/flute/lineSettings/0_0': createLineRow('flute'),
  'parts/oboe': { ...sheet, instrument: 'Oboe', layoutVersion: null, setupComplete: false },
  'parts/alto': { ...sheet, classId: 'choir', pieceId: 'anthem', instrument: 'Alto' },
  'scoreFiles/score': sheet,
  'scoreFiles/score/pageSettings/0': createPageRow('score'),
  'scoreFiles/score/lineSettings/0_0': createLineRow('score'),
  'liveSessions/live': { classId: 'band', startedBy: 'owner', state: 'playing', tempoBpm: 100 },
  'liveSessions/live/presence/phone': { userId: 'student', readiness: 'ready', heartbeatAt: createdAt },
  'liveSessions/ended': { classId: 'band', startedBy: 'owner', state: 'ended', tempoBpm: 100 },
  'markings/private': createMarking('student'),
  'markings/shared': { ...createMarking('owner'), shared: true },
  [`deletedAccounts/${createHash('sha256').update('deletedUser').digest('hex')}`]: { expiresAt: createdAt },
  ...Object.fromEntries(SERVER_COLLECTIONS.map((name) => [`${name}/owner`, { userId: 'owner' }])),
};
