// Who may run each well-formed operation. Every actor that a row does not list must be denied.

import {
  collection,
  collectionGroup,
  getCount,
  getDocs,
  query,
  serverTimestamp,
  where,
} from 'firebase/firestore/lite';

import {
  createLineRow,
  createMarking,
  createMembership,
  createPageRow,
  DOCUMENTS,
  SERVER_COLLECTIONS,
  SHEETS,
} from './documents';
import { ACTORS, type Actor, type Operation, type RulesCase } from './environment';
import {
  bindUserId,
  deleteDocument,
  getDocument,
  listDocuments,
  sendHeartbeat,
  setDocument,
  updateDocument,
  updateSheet,
} from './operations';

type Row = [name: string, allowedActors: Actor[], operation: Operation];

const NOBODY: Actor[] = [];
const OWNER: Actor[] = ['owner'];
const STUDENT: Actor[] = ['student'];
const MEMBERS: Actor[] = ['student', 'classmate', 'owner'];
const VALID_USERS: Actor[] = [...MEMBERS, 'stranger', 'otherInstructor'];
const TOKEN_HOLDERS: Actor[] = [...VALID_USERS, 'revokedOwner', 'deletedUser'];

const BAND = { classId: 'band' };
const FLUTE = { classId: 'band', partId: 'flute' };
const PRESENCE = 'liveSessions/live/presence';

/** Denies creating, deleting and listing without a filter in the collection of `path`. */
function listServerManagedRows(path: string): Row[] {
  const collectionName = path.slice(0, path.indexOf('/'));
  return [
    [`create in ${collectionName}`, NOBODY, setDocument(`${collectionName}/new`, { ...DOCUMENTS[path] })],
    [`delete ${path}`, NOBODY, deleteDocument(path)],
    [`list all ${collectionName}`, NOBODY, listDocuments(collectionName)],
  ];
}

const userRows: Row[] = [
  ['get a user', STUDENT, getDocument('users/student')],
  ['list users', NOBODY, listDocuments('users')],
  ['create a user', OWNER, setDocument('users/owner', { displayName: 'Name', createdAt: serverTimestamp() })],
  [
    "create a deleted account's user",
    NOBODY,
    setDocument('users/deletedUser', { displayName: 'Name', createdAt: serverTimestamp() }),
  ],
  ['rename a user', STUDENT, updateDocument('users/student', { displayName: 'Name' })],
  ['delete a user', NOBODY, deleteDocument('users/student')],
];

const classRows: Row[] = [
  ...listServerManagedRows('classes/band'),
  ['get a class', MEMBERS, getDocument('classes/band')],
  ['find a class by join code', NOBODY, listDocuments('classes', { joinCode: 'ABCDEF' })],
  ['update a class', OWNER, updateDocument('classes/band', { name: 'Name', archived: true })],
  ...listServerManagedRows('pieces/march'),
  ['get a piece', MEMBERS, getDocument('pieces/march')],
  ["list a class's pieces", MEMBERS, listDocuments('pieces', BAND)],
  ['update a piece', OWNER, updateDocument('pieces/march', { title: 'Title', order: 1, lastMeasure: 8 })],
];

const membershipRows: Row[] = [
  ...listServerManagedRows('memberships/band_owner'),
  ["delete a student's membership", STUDENT, deleteDocument('memberships/band_student')],
  [
    'create an own membership',
    NOBODY,
    bindUserId((userId) => setDocument(`memberships/new_${userId}`, createMembership('new', userId))),
  ],
  ['get a membership', ['student', 'owner'], getDocument('memberships/band_student')],
  [
    'list own memberships',
    [...VALID_USERS, 'deletedUser'],
    bindUserId((userId) => listDocuments('memberships', { userId })),
  ],
  ["list a student's memberships", STUDENT, listDocuments('memberships', { userId: 'student' })],
  ["list a class's memberships", OWNER, listDocuments('memberships', BAND)],
  [
    "count a class's memberships",
    OWNER,
    (firestore) => getCount(query(collection(firestore, 'memberships'), where('classId', '==', 'band'))),
  ],
  ['choose a part', STUDENT, updateDocument('memberships/band_student', { partId: 'flute' })],
  ['get a pick', ['student', 'owner'], getDocument('memberships/band_student/picks/march')],
  ['list picks', ['student', 'owner'], listDocuments('memberships/band_student/picks')],
  [
    'set an own pick',
    MEMBERS,
    bindUserId((userId) => setDocument(`memberships/band_${userId}/picks/march`, { partId: 'oboe' })),
  ],
  ['update a pick', STUDENT, setDocument('memberships/band_student/picks/march', { partId: 'oboe' })],
  ['delete a pick', STUDENT, deleteDocument('memberships/band_student/picks/march')],
];

function listLayoutRows(path: string, existingId: string, newId: string, row: object): Row[] {
  return [
    [`get in ${path}`, MEMBERS, getDocument(`${path}/${existingId}`)],
    [`list ${path}`, MEMBERS, listDocuments(path)],
    [`create in ${path}`, OWNER, setDocument(`${path}/${newId}`, { ...row, pageIndex: 1 })],
    [`update in ${path}`, OWNER, setDocument(`${path}/${existingId}`, row)],
    [`delete in ${path}`, OWNER, deleteDocument(`${path}/${existingId}`)],
  ];
}

const sheetRows = SHEETS.flatMap(({ sheetPath, sheetId }): Row[] => [
  ...listServerManagedRows(sheetPath),
  [`get ${sheetPath}`, MEMBERS, getDocument(sheetPath)],
  [`update ${sheetPath}`, OWNER, updateSheet(sheetPath, { linesPerPage: 2 })],
  ...listLayoutRows(`${sheetPath}/pageSettings`, '0', '1', createPageRow(sheetId)),
  ...listLayoutRows(`${sheetPath}/lineSettings`, '0_0', '1_0', createLineRow(sheetId)),
]);

const sheetListRows: Row[] = [
  ["list a class's parts", MEMBERS, listDocuments('parts', BAND)],
  ["list a class's scores", MEMBERS, listDocuments('scoreFiles', BAND)],
];

const sessionRows: Row[] = [
  ...listServerManagedRows('liveSessions/live'),
  ['get a session', MEMBERS, getDocument('liveSessions/live')],
  ['update a session', NOBODY, updateDocument('liveSessions/live', { tempoBpm: 60 })],
  ['get a presence', STUDENT, getDocument(`${PRESENCE}/phone`)],
  ['get a missing presence', TOKEN_HOLDERS, getDocument(`${PRESENCE}/tablet`)],
  ['list presence', OWNER, listDocuments(PRESENCE)],
  ['create a presence', MEMBERS, sendHeartbeat(`${PRESENCE}/tablet`)],
  ['create a presence in an ended session', NOBODY, sendHeartbeat('liveSessions/ended/presence/tablet')],
  ['update a presence', STUDENT, sendHeartbeat(`${PRESENCE}/phone`)],
  ['delete a presence', STUDENT, deleteDocument(`${PRESENCE}/phone`)],
  ['delete a missing presence', TOKEN_HOLDERS, deleteDocument(`${PRESENCE}/tablet`)],
];

const markingRows: Row[] = [
  ['get a private marking', STUDENT, getDocument('markings/private')],
  ['get a shared marking', MEMBERS, getDocument('markings/shared')],
  ['list own markings', MEMBERS, bindUserId((authorId) => listDocuments('markings', { ...FLUTE, authorId }))],
  ["list a student's markings", STUDENT, listDocuments('markings', { ...FLUTE, authorId: 'student' })],
  ['list shared markings', MEMBERS, listDocuments('markings', { ...FLUTE, shared: true })],
  ['list shared markings of all classes', NOBODY, listDocuments('markings', { shared: true })],
  ['list all markings of a part', NOBODY, listDocuments('markings', FLUTE)],
  ['create a marking', MEMBERS, bindUserId((userId) => setDocument('markings/new', createMarking(userId)))],
  ["create a student's marking", STUDENT, setDocument('markings/new', createMarking('student'))],
  [
    'share a marking',
    OWNER,
    bindUserId((userId) => setDocument('markings/new', { ...createMarking(userId), shared: true })),
  ],
  [
    'overwrite a marking',
    STUDENT,
    bindUserId((userId) => setDocument('markings/private', createMarking(userId))),
  ],
  ['delete a private marking', STUDENT, deleteDocument('markings/private')],
  ['delete a shared marking', OWNER, deleteDocument('markings/shared')],
  ['delete a missing marking', TOKEN_HOLDERS, deleteDocument('markings/missing')],
];

const serverRows = SERVER_COLLECTIONS.flatMap((name): Row[] => [
  ...listServerManagedRows(`${name}/owner`),
  [`get in ${name}`, NOBODY, getDocument(`${name}/owner`)],
  [`update in ${name}`, NOBODY, updateDocument(`${name}/owner`, { userId: 'student' })],
]);

const collectionGroupRows = ['picks', 'presence', 'pageSettings', 'lineSettings'].map((name): Row => [
  `list the collection group ${name}`,
  NOBODY,
  (firestore) => getDocs(collectionGroup(firestore, name)),
]);

export const ACCESS_CASES: RulesCase[] = [
  userRows,
  classRows,
  membershipRows,
  sheetRows,
  sheetListRows,
  sessionRows,
  markingRows,
  serverRows,
  collectionGroupRows,
]
  .flat()
  .flatMap(([name, allowedActors, operation]) =>
    ACTORS.map((actor) => ({ name, actor, operation, isAllowed: allowedActors.includes(actor) })),
  );
