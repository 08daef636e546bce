import { useQueries } from '@tanstack/react-query';

import { useServices } from '../config/services';
import { createLayoutQuery } from '../data/layouts';
import type { Sheet } from '../data/sheets';
import { findReviewReason } from './measureTotals';

export interface SheetReview {
  sheet: Sheet;
  reason: string;
}

/** Returns the first review of a sheet after `sheetId`. A sheet saved without lines still has a review. */
export function findNextReview(
  reviews: SheetReview[],
  pieceSheets: Sheet[],
  sheetId: string,
): SheetReview | undefined {
  const currentIndex = pieceSheets.findIndex(({ id }) => id === sheetId);
  return reviews.find(({ sheet }) => pieceSheets.indexOf(sheet) > currentIndex);
}

/** Divides a piece's unconfirmed layouts into those that need a review and those that do not. */
export function usePendingSheets(pieceSheets: Sheet[]) {
  const { firestore } = useServices();
  const pendingSheets = pieceSheets.filter((sheet) => !sheet.setupComplete && sheet.layoutVersion !== null);
  const layouts = useQueries({ queries: pendingSheets.map((sheet) => createLayoutQuery(firestore, sheet)) });

  const confidentSheets: Sheet[] = [];
  const reviews: SheetReview[] = [];
  for (const [index, sheet] of pendingSheets.entries()) {
    const layout = layouts[index];
    if (!layout || layout.isPending) continue;
    const reason = layout.data
      ? findReviewReason(sheet, layout.data, pieceSheets)
      : "Couldn't load its lines";
    if (reason === null) confidentSheets.push(sheet);
    else reviews.push({ sheet, reason });
  }
  return { confidentSheets, reviews, isLoading: layouts.some((layout) => layout.isPending) };
}
