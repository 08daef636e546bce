import { getItem, UserFacingError, type Rotation } from '@tactus/core';
import { queryOptions, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import pLimit from 'p-limit';

import type { MediaStore } from '../config/mediaStore';
import { useServices } from '../config/services';
import { deviceFiles } from '../platform/deviceFiles';
import { viewer } from '../viewer/viewerClient';
import { savedSheets, type SavedSheet } from './tables';

const WIDTHS_PX = { thumbnail: 200, full: 1800 } as const;

export interface PageImageRequest {
  storageKey: string;
  pageIndex: number;
  rotation: Rotation;
  size: keyof typeof WIDTHS_PX;
  isInverted: boolean;
}

/**
 * Renders wait here and not in the viewer, so that one that is no longer needed can be skipped. A task must
 * read its picture before it ends: the viewer's `blob:` URL is valid only until the next render.
 */
export const runRender = pLimit(1);

/** Returns the request for a page as the reader shows it. */
export function createReaderImageRequest(
  { sheet, pages }: SavedSheet,
  pageIndex: number,
  isInverted: boolean,
): PageImageRequest {
  const { rotation } = getItem(pages, pageIndex);
  return { storageKey: sheet.storageKey, pageIndex, rotation, size: 'full', isInverted };
}

export function getImageDirectory(storageKey: string): string {
  return `pages/${storageKey}`;
}

export function getImageQueryKey(storageKey: string) {
  return ['pageImage', storageKey];
}

/** Resolves once the renders in progress have stored their pictures, so that a removal misses none. */
export function waitForRenders(): Promise<void> {
  return runRender(() => {});
}

/** Returns the URI of a PDF on the device, downloading it if needed. */
export async function getLocalPdf(mediaStore: MediaStore, storageKey: string): Promise<string> {
  const fileUri = await mediaStore.getLocal(storageKey);
  if (!fileUri)
    throw new UserFacingError('This part is unavailable. The instructor needs to upload it again.');
  return fileUri;
}

async function loadPageImage(
  mediaStore: MediaStore,
  request: PageImageRequest,
  isNeeded: () => boolean,
): Promise<string | null> {
  const { storageKey, pageIndex, rotation, size, isInverted } = request;
  const widthPx = WIDTHS_PX[size];
  const path = `${getImageDirectory(storageKey)}/${pageIndex}-${rotation}-${widthPx}${isInverted ? '-dark' : ''}.jpg`;
  const storedUri = await deviceFiles.getUri(path);
  if (storedUri) return storedUri;

  const fileUri = await getLocalPdf(mediaStore, storageKey);
  return runRender(async () => {
    if (isNeeded() && !(await deviceFiles.getUri(path))) {
      const imageUrl = await viewer.renderPage({ fileUri, pageIndex, rotation, widthPx, isInverted });
      await deviceFiles.writeFromUrl(path, imageUrl);
    }
    return deviceFiles.getUri(path);
  });
}

function createPageImageQuery(mediaStore: MediaStore, request: PageImageRequest) {
  return queryOptions({
    queryKey: [...getImageQueryKey(request.storageKey), request],
    queryFn: ({ signal }) => loadPageImage(mediaStore, request, () => !signal.aborted),
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: Infinity,
    gcTime: Infinity,
  });
}

/**
 * Its data is the URI of the page's picture, which is drawn once and then kept on the device. While it is
 * being drawn, the data is the picture with the opposite `isInverted`, if that one has been loaded.
 */
export function usePageImage(request: PageImageRequest) {
  const { mediaStore } = useServices();
  const client = useQueryClient();
  const oppositeQuery = createPageImageQuery(mediaStore, { ...request, isInverted: !request.isInverted });
  return useQuery({
    ...createPageImageQuery(mediaStore, request),
    placeholderData: () => client.getQueryData(oppositeQuery.queryKey),
  });
}

interface PrerenderOptions {
  firstPageIndex?: number;
  pageCount: number;
  isInverted: boolean;
  signal?: AbortSignal;
}

/** Draws pages one at a time, so that a page needed on screen waits for at most one of them. */
export async function prerenderPages(
  mediaStore: MediaStore,
  client: QueryClient,
  savedSheet: SavedSheet,
  { firstPageIndex = 0, pageCount, isInverted, signal }: PrerenderOptions,
): Promise<void> {
  const { id, storageKey } = savedSheet.sheet;
  for (const pageIndex of [...savedSheet.pages.keys()].slice(firstPageIndex, firstPageIndex + pageCount)) {
    const isRemoved = savedSheets.getEntries()[id]?.sheet.storageKey !== storageKey;
    if (isRemoved || signal?.aborted) return;
    await client.prefetchQuery(
      createPageImageQuery(mediaStore, createReaderImageRequest(savedSheet, pageIndex, isInverted)),
    );
  }
}
