import { getItem, getMembershipId, joinCodeSchema, type UploadOutput } from '@tactus/core';
import { collection, doc, getDoc, getDocs, query, updateDoc, where } from 'firebase/firestore/lite';
import { randomUUID } from 'node:crypto';

import type { PieceSource, SheetSource } from '../music/catalog';
import { saveLayout, uploadPdf, type PieceReference } from './sheets';
import type { Client, UserClient } from './users';

/** A class and its first piece. */
export interface CreatedClass extends PieceReference {
  joinCode: string;
}

export interface UploadedPiece {
  pieceId: string;
  /** Part IDs by instrument. */
  partIds: Record<string, string>;
  scoreId: string | null;
}

export async function createClass(instructor: Client, name = 'Concert Band'): Promise<CreatedClass> {
  const { firestore } = instructor;
  const { classId } = await instructor.call('createClass', { requestId: randomUUID(), name });
  const classSnapshot = await getDoc(doc(firestore, 'classes', classId));
  const pieces = await getDocs(query(collection(firestore, 'pieces'), where('classId', '==', classId)));
  return {
    classId,
    joinCode: joinCodeSchema.parse(classSnapshot.get('joinCode')),
    pieceId: getItem(pieces.docs, 0).id,
  };
}

/** Gives an empty piece the title, sheets, layouts and roadmap of `source`. */
export async function populatePiece(
  instructor: Client,
  piece: PieceReference,
  source: PieceSource,
): Promise<UploadedPiece> {
  async function addSheet({ pdf, layout }: SheetSource, output: UploadOutput): Promise<string> {
    const sheet = await uploadPdf(instructor, piece, pdf, output);
    if (layout) await saveLayout(instructor, sheet, layout, source.beatsPerMeasure);
    return sheet.id;
  }

  // Sequential, because the Functions emulator starts a process for each concurrent call.
  const partIds: Record<string, string> = {};
  for (const [instrument, part] of Object.entries(source.parts)) {
    partIds[instrument] = await addSheet(part, { kind: 'part', instrument });
  }
  const scoreId = source.score ? await addSheet(source.score, { kind: 'score' }) : null;

  const { pieceId } = piece;
  await updateDoc(doc(instructor.firestore, 'pieces', pieceId), { title: source.title });
  if (source.roadmap) await instructor.call('saveRoadmap', { pieceId, roadmap: source.roadmap });
  return { pieceId, partIds, scoreId };
}

export async function addPiece(
  instructor: Client,
  classId: string,
  source: PieceSource,
): Promise<UploadedPiece> {
  const { pieceId } = await instructor.call('createPiece', {
    requestId: randomUUID(),
    classId,
    title: source.title,
  });
  return populatePiece(instructor, { classId, pieceId }, source);
}

/** Joins the class and, unless `instrument` is null, picks that instrument's part. */
export async function enrollStudent(
  student: UserClient,
  { classId, joinCode, partIds = {} }: CreatedClass & Partial<UploadedPiece>,
  instrument: string | null = null,
): Promise<void> {
  await student.call('joinClass', { requestId: randomUUID(), code: joinCode });
  if (instrument === null) return;
  const partId = partIds[instrument];
  if (!partId) throw new Error(`partIds has no entry for instrument "${instrument}"`);
  await updateDoc(doc(student.firestore, 'memberships', getMembershipId(classId, student.uid)), {
    partId,
    instrument,
  });
}
