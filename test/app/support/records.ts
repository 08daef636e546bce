import { createEvenLines } from '@tactus/core';

export const USER = { id: 'student', displayName: 'Test student', createdAt: 0 };

export const CLASS_RECORD = {
  id: 'band',
  name: 'Concert Band',
  joinCode: 'K7M2QX',
  ownerId: 'instructor',
  archived: false,
  liveSessionId: null,
  createdAt: 0,
};

export const MEMBERSHIP = {
  id: 'band_student',
  classId: 'band',
  userId: 'student',
  role: 'student',
  displayName: USER.displayName,
  partId: 'flute',
  instrument: 'Flute',
  joinedAt: 0,
};

export const PIECE = { id: 'study', classId: 'band', title: 'Study', order: 0, roadmap: {}, lastMeasure: 24 };

export const SHEET = {
  id: 'flute',
  kind: 'part',
  classId: 'band',
  pieceId: 'study',
  instrument: 'Flute',
  storageKey: 'classes/band/flute.pdf',
  byteSize: 4,
  pageCount: 3,
  orientation: 'portrait',
  linesPerPage: 2,
  beatsPerMeasure: 4,
  setupComplete: true,
  layoutVersion: 'first',
  lineCount: 6,
  measureCount: 24,
  uploadedAt: 0,
  updatedAt: 0,
};

/** Three pages of two lines of four measures. */
export const SAVED_SHEET = {
  sheet: SHEET,
  piece: PIECE,
  pages: Array.from({ length: 3 }, () => ({ rotation: 0, lines: createEvenLines(2, 4, 'portrait') })),
  pageSizes: Array.from({ length: 3 }, () => ({ width: 595, height: 842 })),
};
