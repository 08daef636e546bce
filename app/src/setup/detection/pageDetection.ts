import { queryOptions, type QueryClient } from '@tanstack/react-query';
import { create } from 'zustand';

import type { MediaStore } from '../../config/mediaStore';
import { getLocalPdf } from '../../offline/pageImages';
import { viewer } from '../../viewer/viewerClient';
import type { DetectedPages, PendingPage } from '../draft/mergeDetection';

export interface DetectionContext {
  client: QueryClient;
  mediaStore: MediaStore;
  signal: AbortSignal;
}

/** The number of pages that the latest detection of each file has finished, by storage key. */
export const useDetectedPageCounts = create<Record<string, number>>(() => ({}));

/** Cached by page, so that the editor, the piece's detection and a restart of either share the work. */
function createPageDetectionQuery(storageKey: string, fileUri: string, page: PendingPage) {
  return queryOptions({
    queryKey: ['detectedPage', storageKey, page],
    queryFn: () => viewer.detectPage({ fileUri, ...page }),
    networkMode: 'always',
    staleTime: Infinity,
  });
}

/** Detects one page at a time, which lets the viewer draw page images in between. */
export async function detectPages(
  { client, mediaStore, signal }: DetectionContext,
  storageKey: string,
  pendingPages: readonly PendingPage[],
): Promise<DetectedPages> {
  useDetectedPageCounts.setState({ [storageKey]: 0 });
  const fileUri = await getLocalPdf(mediaStore, storageKey);
  const detectedPages: DetectedPages = {};
  for (const [index, page] of pendingPages.entries()) {
    if (signal.aborted) throw new Error(`Detection of storageKey ${storageKey} was aborted`);
    detectedPages[page.pageIndex] = await client.fetchQuery(
      createPageDetectionQuery(storageKey, fileUri, page),
    );
    useDetectedPageCounts.setState({ [storageKey]: index + 1 });
  }
  return detectedPages;
}
