import { getItem, type Piece, type Rotation } from '@tactus/core';
import type { PageSize } from '@tactus/viewer/protocol';
import { queryOptions, useQueries, useQuery, type QueryClient } from '@tanstack/react-query';
import pLimit from 'p-limit';

import { useServices, type Services } from '../config/services';
import { fetchLayout } from '../data/layouts';
import type { Sheet } from '../data/sheets';
import { deviceFiles } from '../platform/deviceFiles';
import { viewer } from '../viewer/viewerClient';
import { getDeviceUserId } from './deviceData';
import {
  getImageDirectory,
  getImageQueryKey,
  getLocalPdf,
  prerenderPages,
  waitForRenders,
} from './pageImages';
import { getPreference } from './preferences';
import { practiceStates, savedSheets, syncedMarkings, type SavedSheet } from './tables';

/** Pages drawn as soon as a sheet is saved. The reader draws the others. */
const PRERENDERED_PAGE_COUNT = 2;

/** Limits downloads that nobody is waiting for, to leave bandwidth for a part that is being opened. */
const runInBackground = pLimit(2);

/** Returns width / height of a page after `rotation`. */
export function getAspectRatio({ width, height }: PageSize, rotation: Rotation): number {
  return rotation % 180 === 0 ? width / height : height / width;
}

export function getPageAspectRatio({ pages, pageSizes }: SavedSheet, pageIndex: number): number {
  return getAspectRatio(getItem(pageSizes, pageIndex), getItem(pages, pageIndex).rotation);
}

export function listPageAspectRatios(savedSheet: SavedSheet): number[] {
  return savedSheet.pages.map((_, pageIndex) => getPageAspectRatio(savedSheet, pageIndex));
}

async function removeFiles({ mediaStore }: Services, client: QueryClient, storageKey: string): Promise<void> {
  client.removeQueries({ queryKey: getImageQueryKey(storageKey) });
  await Promise.all([mediaStore.delete(storageKey), waitForRenders()]);
  await deviceFiles.remove(getImageDirectory(storageKey));
}

/** Removes a PDF that was downloaded only to be analysed. */
export async function removeUnsavedPdf(
  mediaStore: Services['mediaStore'],
  { id, storageKey }: Sheet,
): Promise<void> {
  if (!savedSheets.getEntries()[id]) await mediaStore.delete(storageKey);
}

/** Brings the device's copy of a sheet up to date, fetching only what has changed. */
async function saveSheet(
  services: Services,
  client: QueryClient,
  sheet: Sheet,
  piece: Piece,
  signal: AbortSignal,
): Promise<null> {
  const userId = getDeviceUserId();
  const previous = savedSheets.getEntries()[sheet.id];
  const hasSameFile = previous?.sheet.storageKey === sheet.storageKey;
  const hasSameLayout = hasSameFile && previous.sheet.layoutVersion === sheet.layoutVersion;
  const [fileUri, pages] = await Promise.all([
    getLocalPdf(services.mediaStore, sheet.storageKey),
    hasSameLayout ? previous.pages : fetchLayout(services.firestore, sheet),
  ]);
  const pageSizes = hasSameFile ? previous.pageSizes : await viewer.measurePages(fileUri);
  if (getDeviceUserId() !== userId) {
    await removeUnsavedPdf(services.mediaStore, sheet);
    return null;
  }
  // A cancelled save may have been overtaken by the save of a newer record.
  if (signal.aborted && savedSheets.getEntries()[sheet.id] !== previous) return null;

  await savedSheets.set(sheet.id, { sheet, piece, pages, pageSizes });
  if (previous && !hasSameFile) await removeFiles(services, client, previous.sheet.storageKey);
  return null;
}

function createSaveQuery(services: Services, sheet: Sheet, piece: Piece) {
  return queryOptions({
    queryKey: ['savedSheet', sheet.id, sheet, piece],
    queryFn: ({ client, signal }) => saveSheet(services, client, sheet, piece, signal),
    staleTime: Infinity,
    gcTime: Infinity,
  });
}

/** Returns the device's copy of a sheet, if it has one. */
export function useDeviceCopy(sheetId: string | undefined): SavedSheet | undefined {
  return savedSheets.useEntries((entries) => (sheetId === undefined ? undefined : entries[sheetId]));
}

/** Saves a sheet on the device. `savedSheet` is the latest complete copy, which may be older than `sheet`. */
export function useSavedSheet(sheet: Sheet, piece: Piece) {
  const query = useQuery(createSaveQuery(useServices(), sheet, piece));
  return { savedSheet: useDeviceCopy(sheet.id), query };
}

/** Saves `sheets` on the device in the background, with their first pages drawn. */
export function useBackgroundSave(sheets: Sheet[], pieces: Piece[]): void {
  const services = useServices();

  function createBackgroundQuery(sheet: Sheet, piece: Piece) {
    const saveQuery = createSaveQuery(services, sheet, piece);
    return queryOptions({
      queryKey: [...saveQuery.queryKey, 'background'],
      async queryFn({ client }) {
        await runInBackground(() => client.fetchQuery(saveQuery));
        const savedSheet = savedSheets.getEntries()[sheet.id];
        const options = { pageCount: PRERENDERED_PAGE_COUNT, isInverted: getPreference('isDarkPage') };
        if (savedSheet?.sheet.setupComplete)
          await runInBackground(() => prerenderPages(services.mediaStore, client, savedSheet, options));
        return null;
      },
      staleTime: Infinity,
      gcTime: Infinity,
    });
  }

  useQueries({
    queries: sheets.flatMap((sheet) =>
      pieces.filter(({ id }) => id === sheet.pieceId).map((piece) => createBackgroundQuery(sheet, piece)),
    ),
    combine: () => null,
  });
}

export async function removeSavedSheet(
  services: Services,
  client: QueryClient,
  { id, storageKey }: Sheet,
): Promise<void> {
  await Promise.all([savedSheets.remove(id), practiceStates.remove(id), syncedMarkings.remove(id)]);
  await removeFiles(services, client, storageKey);
  await client.invalidateQueries({ queryKey: ['savedSheet', id], refetchType: 'none' });
}
