// Which values a document's owner may write. Each case changes one field of an otherwise valid write.

import { inspect } from 'node:util';

import { LIMITS } from '@tactus/core';
import { serverTimestamp, type DocumentData } from 'firebase/firestore/lite';

import { createLineRow, createMarking, createPageRow, SHEETS } from './documents';
import type { Actor, Operation, RulesCase } from './environment';
import { sendHeartbeat, setDocument, updateDocument, updateSheet } from './operations';

interface Samples {
  valid: unknown[];
  invalid: unknown[];
}

function sampleIntegers(minimum: number, maximum: number): Samples {
  return { valid: [minimum, maximum], invalid: [minimum - 1, maximum + 1, minimum + 0.5, String(minimum)] };
}

function sampleLists(minSize: number, maxSize: number): Samples {
  const createList = (size: number) => Array.from({ length: size }, () => 1);
  const invalidSizes = [minSize - 1, maxSize + 1].filter((size) => size >= 0);
  return { valid: [minSize, maxSize].map(createList), invalid: [...invalidSizes.map(createList), 'text'] };
}

function forbidValues(...invalid: unknown[]): Samples {
  return { valid: [], invalid };
}

const NAMES: Samples = {
  valid: ['A', 'é'.repeat(LIMITS.nameLength), '🎺'.repeat(LIMITS.nameLength)],
  invalid: ['', '  ', 'a'.repeat(LIMITS.nameLength + 1), 1],
};
const BOOLEANS: Samples = { valid: [true, false], invalid: ['true'] };
const FRACTIONS: Samples = { valid: [0, 1], invalid: [-0.01, 1.01, NaN, '0.5'] };
const CLIENT_TIME = forbidValues(new Date(1000));

function listCases(
  subject: string,
  actor: Actor,
  createOperation: (fields: DocumentData) => Operation,
  samplesByField: Record<string, Samples>,
): RulesCase[] {
  return Object.entries({ ...samplesByField, plan: forbidValues('paid') }).flatMap(
    ([field, { valid, invalid }]) =>
      [...valid, ...invalid].map((value) => ({
        name: `${subject} with ${field} = ${Array.isArray(value) ? `a list of ${value.length}` : inspect(value)}`,
        actor,
        operation: createOperation({ [field]: value }),
        isAllowed: valid.includes(value),
      })),
  );
}

const recordCases = [
  listCases(
    'create a user',
    'owner',
    (fields) => setDocument('users/owner', { displayName: 'Name', createdAt: serverTimestamp(), ...fields }),
    {
      displayName: NAMES,
      createdAt: CLIENT_TIME,
    },
  ),
  listCases('update a user', 'student', (fields) => updateDocument('users/student', fields), {
    displayName: NAMES,
    createdAt: CLIENT_TIME,
  }),
  listCases('update a class', 'owner', (fields) => updateDocument('classes/band', fields), {
    name: NAMES,
    archived: BOOLEANS,
    ownerId: forbidValues('student'),
    joinCode: forbidValues('ZZZZZZ'),
    liveSessionId: forbidValues('live'),
  }),
  listCases(
    'update a membership',
    'student',
    (fields) => updateDocument('memberships/band_student', fields),
    {
      partId: { valid: ['flute', null], invalid: ['alto', 'score', 'missing', 1] },
      instrument: { ...NAMES, valid: [...NAMES.valid, null] },
      role: forbidValues('instructor'),
      classId: forbidValues('choir'),
      userId: forbidValues('stranger'),
      displayName: forbidValues('Name'),
    },
  ),
  listCases(
    'pick a part of the piece',
    'student',
    (fields) => updateDocument('memberships/band_student/picks/march', fields),
    {
      partId: { valid: ['oboe'], invalid: ['alto', 'missing', null] },
    },
  ),
  listCases(
    "pick a part of another class's piece",
    'student',
    (fields) => setDocument('memberships/band_student/picks/anthem', fields),
    {
      partId: forbidValues('alto', 'flute'),
    },
  ),
  listCases('update a piece', 'owner', (fields) => updateDocument('pieces/march', fields), {
    title: NAMES,
    order: { valid: [0, 99], invalid: [-1, Infinity, '1'] },
    lastMeasure: sampleIntegers(0, LIMITS.measuresPerPiece),
    classId: forbidValues('choir'),
    roadmap: forbidValues({ pickupBeats: 1 }),
  }),
  listCases('update a part without a layout', 'owner', (fields) => updateSheet('parts/oboe', fields), {
    instrument: NAMES,
    setupComplete: { valid: [false], invalid: [true] },
    layoutVersion: forbidValues(1),
  }),
  listCases(
    'add a row to a part without a layout',
    'owner',
    (fields) => setDocument('parts/oboe/pageSettings/0', { ...createPageRow('oboe'), ...fields }),
    {
      layoutVersion: forbidValues(null),
    },
  ),
];

const sheetCases = SHEETS.flatMap(({ sheetPath, sheetId }) => {
  function setPageRow(fields: DocumentData) {
    const row = { ...createPageRow(sheetId), ...fields };
    return setDocument(`${sheetPath}/pageSettings/${row.pageIndex}`, row);
  }
  function setLineRow(fields: DocumentData) {
    const row = { ...createLineRow(sheetId), ...fields };
    return setDocument(`${sheetPath}/lineSettings/${row.pageIndex}_${row.lineIndex}`, row);
  }
  const rowSamples = {
    partId: forbidValues('oboe'),
    layoutVersion: forbidValues('version-2'),
    pageIndex: sampleIntegers(0, LIMITS.pdfPages - 1),
  };
  return [
    listCases(`update ${sheetPath}`, 'owner', (fields) => updateSheet(sheetPath, fields), {
      orientation: { valid: ['portrait', 'landscape'], invalid: ['square'] },
      linesPerPage: sampleIntegers(1, LIMITS.linesPerPage),
      beatsPerMeasure: sampleIntegers(1, LIMITS.beatsPerMeasure),
      setupComplete: BOOLEANS,
      layoutVersion: { valid: ['version-2'], invalid: [null, '', 'a'.repeat(129)] },
      lineCount: sampleIntegers(0, LIMITS.pdfPages * LIMITS.linesPerPdfPage),
      measureCount: sampleIntegers(0, LIMITS.measuresPerPiece + 1),
      instrument: forbidValues(sheetId === 'score' ? 'Flute' : null),
      updatedAt: CLIENT_TIME,
      uploadedAt: CLIENT_TIME,
      classId: forbidValues('choir'),
      pieceId: forbidValues('anthem'),
      storageKey: forbidValues('classes/choir/file.pdf'),
      pageCount: forbidValues(1),
      byteSize: forbidValues(1),
    }),
    listCases(`set a page of ${sheetPath}`, 'owner', setPageRow, {
      ...rowSamples,
      rotation: { valid: [0, 90, 180, 270], invalid: [45, 360, '90'] },
    }),
    listCases(`set a line of ${sheetPath}`, 'owner', setLineRow, {
      ...rowSamples,
      lineIndex: sampleIntegers(0, LIMITS.linesPerPdfPage - 1),
      measures: sampleIntegers(1, LIMITS.measuresPerPiece),
      topFraction: FRACTIONS,
      bottomFraction: FRACTIONS,
      leftFraction: FRACTIONS,
      rightFraction: FRACTIONS,
      skew: { valid: [-1, 1], invalid: [-1.01, 1.01] },
      barlines: sampleLists(0, LIMITS.barsPerLine + 1),
      measuresPerBar: sampleLists(0, LIMITS.barsPerLine),
      repeatStarts: sampleLists(0, LIMITS.barsPerLine),
      repeatEnds: sampleLists(0, LIMITS.barsPerLine),
      source: { valid: ['detected', 'manual'], invalid: ['imported'] },
      doubtful: BOOLEANS,
    }),
  ];
});

const rowIdCases = ['parts/flute/pageSettings/0', 'parts/flute/lineSettings/0_0'].map((path) =>
  listCases(`update ${path}`, 'owner', (fields) => updateDocument(path, fields), {
    pageIndex: forbidValues(1),
  }),
);

const presenceCases = ['liveSessions/live/presence/new', 'liveSessions/live/presence/phone'].map((path) =>
  listCases(`set ${path}`, 'student', (fields) => sendHeartbeat(path, fields), {
    userId: forbidValues('classmate'),
    readiness: { valid: ['ready', 'downloading', 'syncing', 'noPart'], invalid: ['lost'] },
    heartbeatAt: CLIENT_TIME,
  }),
);

const markingCases = ['markings/new', 'markings/private'].map((path) =>
  listCases(
    `set ${path}`,
    'student',
    (fields) => setDocument(path, { ...createMarking('student'), ...fields }),
    {
      classId: forbidValues('choir'),
      partId: { valid: ['score'], invalid: ['alto', 'missing'] },
      storageKey: forbidValues('classes/band/replaced.pdf'),
      pageIndex: sampleIntegers(0, LIMITS.pdfPages - 1),
      authorId: forbidValues('classmate'),
      shared: forbidValues(true),
      tool: { valid: ['pen', 'highlighter', 'text'], invalid: ['eraser'] },
      points: sampleLists(2, LIMITS.markingCoordinates),
      text: {
        valid: ['a'.repeat(LIMITS.markingTextLength), '𝄐'.repeat(LIMITS.markingTextLength)],
        invalid: ['a'.repeat(LIMITS.markingTextLength + 1), []],
      },
    },
  ),
);

const sharingCases = listCases(
  'set a marking',
  'owner',
  (fields) => updateDocument('markings/shared', fields),
  { shared: BOOLEANS },
);

export const FIELD_CASES = [
  recordCases,
  sheetCases,
  rowIdCases,
  presenceCases,
  markingCases,
  sharingCases,
].flat(2);
