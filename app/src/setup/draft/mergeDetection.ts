import { getItem, reconcileDetection, type DetectedPage, type Rotation } from '@tactus/core';

import { createDraftLines, inferLinesPerPage, type Draft, type DraftPage } from './draft';

export interface PendingPage {
  pageIndex: number;
  /** Null when detection has to find the rotation. */
  rotation: Rotation | null;
}

/** Detection results by page index. */
export type DetectedPages = Record<number, DetectedPage>;

export function listPendingPages({ pages }: Draft): PendingPage[] {
  return pages.flatMap(({ pendingDetection, rotation }, pageIndex) =>
    pendingDetection ? [{ pageIndex, rotation: pendingDetection === 'lines' ? rotation : null }] : [],
  );
}

/** Lets a page that is not being detected count towards the measure numbers of those that are. */
function convertToDetectedPage({ rotation, lines }: DraftPage): DetectedPage {
  return {
    rotation,
    lines: lines.map((line) => ({
      ...line,
      printedNumber: null,
      alternatives: [],
      upbeatCount: 0,
      uncertainRests: [],
    })),
  };
}

/** Fills in the pages that still await detection. Every other page is returned unchanged. */
export function mergeDetection(
  draft: Draft,
  detectedPages: DetectedPages,
  otherMeasureCounts: readonly number[],
): Draft {
  const results = draft.pages.map((page, index) =>
    page.pendingDetection ? detectedPages[index] : undefined,
  );
  const reconciledPages = reconcileDetection(
    draft.pages.map((page, index) => results[index] ?? convertToDetectedPage(page)),
    otherMeasureCounts,
  );
  const pages = draft.pages.map((page, index): DraftPage => {
    if (!results[index]) return page;
    const { rotation, lines } = getItem(reconciledPages, index);
    return {
      ...page,
      rotation,
      lines: createDraftLines(lines, draft.measuresPerLine),
      pendingDetection: null,
    };
  });
  return {
    ...draft,
    pages,
    linesPerPage: draft.isManualEntry ? draft.linesPerPage : inferLinesPerPage(pages),
  };
}
