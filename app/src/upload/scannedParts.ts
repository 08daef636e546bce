import { findPartStarts, type DetectedPage } from '@tactus/core';

import type { PickedFile } from '../platform/pickedFiles';
import { viewer } from '../viewer/viewerClient';
import { proposeScannedSheets, type SheetProposal } from './naming/proposals';

interface SearchOptions {
  isNeeded: () => boolean;
  onProgress: (searchedPages: readonly DetectedPage[]) => void;
}

/** Proposes a sheet for each part in a scan, from its pixels. Returns none once `isNeeded` is false. */
export async function findScannedParts(
  { name, uri: fileUri }: PickedFile,
  pageCount: number,
  { isNeeded, onProgress }: SearchOptions,
): Promise<SheetProposal[]> {
  const pages: DetectedPage[] = [];
  for (let pageIndex = 0; pageIndex < pageCount && isNeeded(); pageIndex++) {
    // A damaged page counts as one without music here; Part Setup reports it.
    const blankPage: DetectedPage = { rotation: 0, lines: [] };
    pages.push(await viewer.detectPage({ fileUri, pageIndex, rotation: null }).catch(() => blankPage));
    onProgress(pages);
  }
  return isNeeded() ? proposeScannedSheets(findPartStarts(pages), pageCount, name) : [];
}
