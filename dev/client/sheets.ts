import {
  getItem,
  SHEET_COLLECTIONS,
  type CallableResponses,
  type PageLayout,
  type UploadOutput,
} from '@tactus/core';
import { doc, getDoc } from 'firebase/firestore/lite';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { SheetSource } from '../music/catalog';
import type { Client } from './users';

export type UploadedSheet = CallableResponses['finalizeUpload']['sheets'][number];

export interface PieceReference {
  classId: string;
  pieceId: string;
}

/** Uploads a file without finalizing it. Returns its staging key. */
async function stagePdf(instructor: Client, classId: string, pdf: SheetSource['pdf']): Promise<string> {
  const body = new Uint8Array(typeof pdf === 'string' ? await readFile(pdf) : pdf);
  const { stagingKey } = await instructor.call('beginUpload', {
    requestId: randomUUID(),
    classId,
    byteSize: body.length,
  });
  const { url } = await instructor.call('signUrl', { storageKey: stagingKey, method: 'PUT' });
  const response = await fetch(url, { method: 'PUT', headers: { 'Content-Type': 'application/pdf' }, body });
  if (!response.ok)
    throw new Error(`PUT ${stagingKey} returned ${response.status}: ${await response.text()}`);
  return stagingKey;
}

export async function uploadPdf(
  instructor: Client,
  { classId, pieceId }: PieceReference,
  pdf: SheetSource['pdf'],
  output: UploadOutput,
): Promise<UploadedSheet> {
  const stagingKey = await stagePdf(instructor, classId, pdf);
  const { sheets } = await instructor.call('finalizeUpload', { stagingKey, pieceId, outputs: [output] });
  return getItem(sheets, 0);
}

export async function saveLayout(
  instructor: Client,
  { kind, id }: Pick<UploadedSheet, 'kind' | 'id'>,
  pages: PageLayout[],
  beatsPerMeasure = 4,
): Promise<void> {
  const sheet = await getDoc(doc(instructor.firestore, SHEET_COLLECTIONS[kind], id));
  const linesPerPage = Math.max(...pages.map(({ lines }) => lines.length));
  await instructor.call('saveLayout', {
    kind,
    sheetId: id,
    storageKey: sheet.get('storageKey'),
    settings: { orientation: 'portrait', linesPerPage, beatsPerMeasure },
    pages,
    isConfirmed: true,
  });
}
