import {
  createClass,
  enrollStudent,
  populatePiece,
  type CreatedClass,
  type UploadedPiece,
} from '../../dev/client/classes';
import { MORNING_MARCH, type PieceSource } from '../../dev/music/catalog';
import { createUser, type UserClient } from './users';

export * from '../../dev/client/classes';
export * from '../../dev/client/sheets';
export * from '../../dev/music/catalog';

interface EnsembleOptions {
  name?: string;
  /** Each sheet takes about a second to upload, so the default is Morning March with only the parts in use. */
  piece?: PieceSource;
  /** One student for each entry. A student with `null` has picked no instrument. */
  instruments?: (string | null)[];
}

export interface Ensemble extends CreatedClass, UploadedPiece {
  instructor: UserClient;
  students: UserClient[];
}

/** Returns `piece` with only the parts for `instruments`, and no score. */
export function selectParts(piece: PieceSource, instruments: (string | null)[]): PieceSource {
  const parts = Object.entries(piece.parts).filter(([instrument]) => instruments.includes(instrument));
  return { ...piece, parts: Object.fromEntries(parts), score: undefined };
}

export async function addStudent(
  targetClass: CreatedClass & Partial<UploadedPiece>,
  instrument: string | null = null,
  displayName = 'Test student',
): Promise<UserClient> {
  const student = await createUser(displayName);
  await enrollStudent(student, targetClass, instrument);
  return student;
}

/** Creates an instructor, a class with one set-up piece, and its students. */
export async function createEnsemble(options: EnsembleOptions = {}): Promise<Ensemble> {
  const { name, instruments = [], piece = selectParts(MORNING_MARCH, ['Flute', ...instruments]) } = options;
  const instructor = await createUser('Test instructor');
  const createdClass = await createClass(instructor, name);
  const uploadedPiece = await populatePiece(instructor, createdClass, piece);
  const ensemble: Ensemble = { ...createdClass, ...uploadedPiece, instructor, students: [] };
  for (const [index, instrument] of instruments.entries()) {
    ensemble.students.push(await addStudent(ensemble, instrument, `Test student ${index + 1}`));
  }
  return ensemble;
}
