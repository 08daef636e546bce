import { randomUUID } from 'node:crypto';

import {
  getItem,
  getMembershipId,
  SHEET_COLLECTIONS,
  type PageLayout,
  type SheetKind,
  type UploadOutput,
} from '@tactus/core';
import type { DocumentData } from 'firebase-admin/firestore';
import { expect } from 'vitest';

import { uploadFile } from '../../functions/src/files/fileServer';
import { createLineRow, createPageRow, DOCUMENTS } from '../rules/documents';
import { createUser, firestore, listFiles, type TestUser } from './harness';

const SUBCOLLECTIONS = ['picks', 'presence', 'pageSettings', 'lineSettings'];

export async function readDocument(path: string) {
  return (await firestore.doc(path).get()).data();
}

export async function queryDocuments(collectionName: string, field: string, value: string) {
  return (await firestore.collection(collectionName).where(field, '==', value).get()).docs;
}

export async function seedDocuments(
  collectionName: string,
  count: number,
  createFields: (index: number) => DocumentData,
) {
  const batch = firestore.batch();
  for (let index = 0; index < count; index += 1)
    batch.set(firestore.collection(collectionName).doc(), createFields(index));
  await batch.commit();
}

/** Returns the path of every document in the project whose path or fields contain `text`. */
export async function findDocumentsContaining(text: string) {
  const queries = [
    ...(await firestore.listCollections()),
    ...SUBCOLLECTIONS.map((name) => firestore.collectionGroup(name)),
  ];
  const snapshots = await Promise.all(queries.map((query) => query.get()));
  return snapshots
    .flatMap((snapshot) => snapshot.docs)
    .filter((document) => JSON.stringify([document.ref.path, document.data()]).includes(text))
    .map((document) => document.ref.path);
}

export async function createClass(existingOwner?: TestUser) {
  const owner = existingOwner ?? (await createUser());
  const { classId } = await owner.call('createClass', { requestId: randomUUID(), name: 'Band 1' });
  const joinCode: string = (await readDocument(`classes/${classId}`))?.joinCode;
  const pieceId = getItem(await queryDocuments('pieces', 'classId', classId), 0).id;
  return { owner, classId, joinCode, pieceId };
}

export type TestClass = Awaited<ReturnType<typeof createClass>>;

/** Returns the same class with `pieceId` set to a new piece. */
export async function addPiece(band: TestClass): Promise<TestClass> {
  const request = { requestId: randomUUID(), classId: band.classId, title: 'March' };
  return { ...band, ...(await band.owner.call('createPiece', request)) };
}

export function joinClass(user: TestUser, code: string, requestId = randomUUID()) {
  return user.call('joinClass', { requestId, code });
}

export async function addStudent({ classId, joinCode }: TestClass, existingUser?: TestUser) {
  const user = existingUser ?? (await createUser());
  await joinClass(user, joinCode);
  return { ...user, membershipPath: `memberships/${getMembershipId(classId, user.uid)}` };
}

/** Writes a set-up sheet with one page, one line and a file, without the cost of parsing a PDF. */
export async function seedSheet({ classId, pieceId }: TestClass, kind: SheetKind, fields: DocumentData = {}) {
  const id = randomUUID();
  const path = `${SHEET_COLLECTIONS[kind]}/${id}`;
  const storageKey = `classes/${classId}/${randomUUID()}.pdf`;
  const template = DOCUMENTS[kind === 'part' ? 'parts/flute' : 'scoreFiles/score'];
  await uploadFile(storageKey, Buffer.from(id));
  await firestore
    .batch()
    .set(firestore.doc(path), { ...template, classId, pieceId, storageKey, pageCount: 1, ...fields })
    .set(firestore.doc(`${path}/pageSettings/0`), createPageRow(id))
    .set(firestore.doc(`${path}/lineSettings/0_0`), createLineRow(id))
    .commit();
  return { kind, id, path, classId, pieceId, storageKey };
}

export type SeededSheet = Awaited<ReturnType<typeof seedSheet>>;

export function createLayoutRequest(
  { kind, id, storageKey }: Pick<SeededSheet, 'kind' | 'id' | 'storageKey'>,
  pages: PageLayout[],
) {
  const settings = { orientation: 'landscape', linesPerPage: 2, beatsPerMeasure: 3 } as const;
  return { kind, sheetId: id, storageKey, settings, pages, isConfirmed: true };
}

async function seedMarking({ id, classId, storageKey }: SeededSheet, author: TestUser) {
  return (
    await firestore.collection('markings').add({ classId, partId: id, storageKey, authorId: author.uid })
  ).path;
}

async function pickFlute({ membershipPath }: { membershipPath: string }, flute: SeededSheet) {
  await firestore.doc(membershipPath).update({ partId: flute.id, instrument: 'Flute' });
  await firestore.doc(`${membershipPath}/picks/${flute.pieceId}`).set({ partId: flute.id });
}

export async function startSession({ owner, classId, pieceId }: TestClass) {
  return (await owner.call('sessionStart', { classId, pieceId })).session;
}

/** Creates a class whose student has picked and marked a part, and is present in a live session. */
export async function createRehearsingClass() {
  const band = await createClass();
  const flute = await seedSheet(band, 'part');
  const student = await addStudent(band);
  await pickFlute(student, flute);
  const markingPath = await seedMarking(flute, student);
  const sessionId = (await startSession(band)).id;
  await firestore.doc(`liveSessions/${sessionId}/presence/phone`).set({ userId: student.uid });
  return { ...band, flute, student, markingPath, sessionId };
}

export function listClassFiles({ classId }: { classId: string }) {
  return listFiles(`classes/${classId}/`);
}

export async function stageFile({ owner, classId }: TestClass, bytes: Uint8Array) {
  const { stagingKey } = await owner.call('beginUpload', {
    requestId: randomUUID(),
    classId,
    byteSize: bytes.length,
  });
  const { url } = await owner.call('signUrl', { storageKey: stagingKey, method: 'PUT' });
  expect((await fetch(url, { method: 'PUT', body: new Uint8Array(bytes) })).status).toBe(200);
  return stagingKey;
}

export const FLUTE_OUTPUT = { kind: 'part', instrument: 'Flute' } as const;

export async function finalizeUpload(
  { owner, pieceId }: TestClass,
  stagingKey: string,
  outputs: UploadOutput[] = [FLUTE_OUTPUT],
) {
  return (await owner.call('finalizeUpload', { stagingKey, pieceId, outputs })).sheets;
}

export async function uploadPdf(band: TestClass, bytes: Uint8Array, outputs?: UploadOutput[]) {
  return finalizeUpload(band, await stageFile(band, bytes), outputs);
}

export async function downloadFile(user: TestUser, storageKey: string) {
  const { url } = await user.call('signUrl', { storageKey, method: 'GET' });
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}
