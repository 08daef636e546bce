import type { FileChooser, Page } from '@playwright/test';
import { assembleLayout, lineSettingSchema, pageSettingSchema, partSchema } from '@tactus/core';
import { collection, doc, getDoc, getDocs, query, where } from 'firebase/firestore/lite';

import { createClass } from './classes';
import { getButton } from './controls';
import type { OpenApp } from './fixtures';
import { createUser, type UserClient } from './users';

/** Opens the upload screen as the instructor of a new, empty class. */
export async function openAddParts(openApp: OpenApp) {
  const instructor = await createUser();
  const { classId, pieceId } = await createClass(instructor);
  const page = await openApp(instructor, `/classes/${classId}/pieces/${pieceId}/add/part`);
  return { page, instructor, classId };
}

export async function chooseFiles(page: Page, files: Parameters<FileChooser['setFiles']>[0]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^(Choose|Add more) .*PDFs?$/).click();
  await (await fileChooser).setFiles(files);
}

/** Reads a class's parts, sorted by instrument. */
export async function readParts({ firestore }: UserClient, classId: string) {
  const { docs } = await getDocs(query(collection(firestore, 'parts'), where('classId', '==', classId)));
  return docs
    .map((part) => partSchema.parse({ ...part.data(), id: part.id }))
    .sort((left, right) => left.instrument.localeCompare(right.instrument));
}

export async function readPartLayout({ firestore }: UserClient, partId: string) {
  const reference = doc(firestore, 'parts', partId);
  const readRows = async (name: string) =>
    (await getDocs(collection(reference, name))).docs.map((row) => row.data());
  const part = partSchema.parse({ ...(await getDoc(reference)).data(), id: partId });
  const pageSettings = pageSettingSchema.array().parse(await readRows('pageSettings'));
  const lineSettings = lineSettingSchema.array().parse(await readRows('lineSettings'));
  return { part, lineSettings, pages: assembleLayout(part, { pageSettings, lineSettings }) };
}
