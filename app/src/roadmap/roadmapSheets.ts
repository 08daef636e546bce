import { getItem } from '@tactus/core';

import type { Sheet } from '../data/sheets';

/** Lists the sheets that have bars to put signs on. */
export function listRoadmapSheets(pieceSheets: Sheet[]): Sheet[] {
  return pieceSheets.filter((sheet) => sheet.setupComplete && sheet.lineCount > 0);
}

/** Prefers a part, which has fewer pages and larger bars than the score. `sheets` must not be empty. */
export function getDefaultSheet(sheets: Sheet[]): Sheet {
  return sheets.find(({ kind }) => kind === 'part') ?? getItem(sheets, 0);
}
