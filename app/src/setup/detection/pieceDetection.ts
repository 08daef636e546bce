import { countMeasures, createBlankPages } from '@tactus/core';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import pLimit from 'p-limit';

import { useServices, type Services } from '../../config/services';
import { saveDetectedLayout, type PieceSheets } from '../../data/layouts';
import type { Sheet } from '../../data/sheets';
import { getLocalPdf } from '../../offline/pageImages';
import { removeUnsavedPdf } from '../../offline/savedSheets';
import { viewer } from '../../viewer/viewerClient';
import { createDraft, createLayout } from '../draft/draft';
import { listPendingPages, mergeDetection } from '../draft/mergeDetection';
import { detectPages, type DetectionContext } from './pageDetection';

const SAVE_CONCURRENCY = 4;

async function detectSheet(context: DetectionContext, sheet: Sheet) {
  if (context.signal.aborted) throw new Error(`Detection of sheet ${sheet.id} was aborted`);
  const pageSizes = await viewer.measurePages(await getLocalPdf(context.mediaStore, sheet.storageKey));
  const draft = createDraft({ sheet, pageSizes, pages: createBlankPages(sheet.pageCount) });
  const detectedPages = await detectPages(context, sheet.storageKey, listPendingPages(draft));
  const measureCount = countMeasures(mergeDetection(draft, detectedPages, []).pages);
  return { sheet, draft, detectedPages, measureCount };
}

/** Detects, reconciles and saves each sheet without a layout. Throws the first failure after trying them all. */
async function detectPiece(context: DetectionContext & Services, { sheets }: PieceSheets): Promise<null> {
  // The viewer holds one document open, so interleaving two sheets would reload both for every page.
  const runDetection = pLimit(1);
  const detections = await Promise.allSettled(
    sheets
      .filter((sheet) => sheet.layoutVersion === null)
      .map((sheet) => runDetection(() => detectSheet(context, sheet))),
  );
  if (context.signal.aborted) return null;
  const results = detections.flatMap((detection) =>
    detection.status === 'fulfilled' ? [detection.value] : [],
  );
  const detectedCounts = new Map(results.map(({ sheet, measureCount }) => [sheet, measureCount]));

  const runSave = pLimit(SAVE_CONCURRENCY);
  const saves = await Promise.allSettled(
    results.map(({ sheet, draft, detectedPages }) =>
      runSave(() => {
        const otherSheets = sheets.filter((other) => other !== sheet);
        const otherCounts = otherSheets.map((other) => detectedCounts.get(other) ?? other.measureCount);
        const layout = createLayout(mergeDetection(draft, detectedPages, otherCounts));
        return saveDetectedLayout(context.functions, sheet, layout);
      }),
    ),
  );
  await Promise.all(results.map(({ sheet }) => removeUnsavedPdf(context.mediaStore, sheet)));
  const failure = [...detections, ...saves].find((outcome) => outcome.status === 'rejected');
  if (failure) throw failure.reason;
  return null;
}

/** Starts detection when the screen is focused and a sheet of the piece has no layout. */
export function usePieceDetection(pieceSheets: PieceSheets) {
  const services = useServices();
  const isFocused = useIsFocused();
  const { sheets } = pieceSheets;
  return useQuery({
    queryKey: ['pieceDetection', sheets.map((sheet) => sheet.storageKey)],
    queryFn: ({ client, signal }) => detectPiece({ ...services, client, signal }, pieceSheets),
    enabled: isFocused && sheets.some((sheet) => sheet.layoutVersion === null),
    retry: false,
    staleTime: Infinity,
  });
}

async function prefetchDetection(context: DetectionContext, sheets: Sheet[]): Promise<null> {
  for (const { storageKey, pageCount } of sheets) {
    const pages = Array.from({ length: pageCount }, (_, pageIndex) => ({ pageIndex, rotation: null }));
    await detectPages(context, storageKey, pages);
  }
  return null;
}

/** Detects uploaded sheets while others are still being transferred. `usePieceDetection` reuses the results. */
export function useDetectionPrefetch(sheets: Sheet[], isEnabled: boolean): void {
  const { mediaStore } = useServices();
  const undetectedSheets = sheets.filter((sheet) => sheet.layoutVersion === null);
  useQuery({
    queryKey: ['detectionPrefetch', undetectedSheets.map((sheet) => sheet.storageKey)],
    queryFn: ({ client, signal }) => prefetchDetection({ client, mediaStore, signal }, undetectedSheets),
    enabled: isEnabled,
    retry: false,
    staleTime: Infinity,
  });
}
