import { findConsensusMeasureCount, type PageLayout } from '@tactus/core';

import { formatCount } from '../components/format';
import type { Sheet } from '../data/sheets';

export type SheetTotal = Pick<Sheet, 'id' | 'instrument' | 'measureCount'>;

/** Lists the other sheets of the piece that have a total to compare with. */
export function listOtherTotals(sheets: readonly SheetTotal[], sheetId: string): SheetTotal[] {
  return sheets.filter((sheet) => sheet.id !== sheetId && sheet.measureCount > 0);
}

/** Returns the warning for a total that differs from another sheet's, or null when none differs. */
export function describeTotalMismatch(
  measureCount: number,
  otherTotals: readonly SheetTotal[],
): string | null {
  const differing = otherTotals.filter((other) => other.measureCount !== measureCount);
  const [first] = differing;
  if (!first) return null;
  if (differing.length === 1) return `${first.instrument} has ${first.measureCount}`;
  const consensus = findConsensusMeasureCount(otherTotals.map((other) => other.measureCount));
  if (consensus === null || consensus === measureCount) return `Differs from ${differing.length} other parts`;
  const isUnanimous = otherTotals.every((other) => other.measureCount === consensus);
  return `${isUnanimous ? 'The' : 'Most'} other parts have ${consensus}`;
}

/** Returns why the instructor should look at a detected layout, or null when it can be confirmed unseen. */
export function findReviewReason(
  sheet: SheetTotal,
  pages: readonly PageLayout[],
  pieceSheets: readonly SheetTotal[],
): string | null {
  if (sheet.measureCount === 0) return 'No lines found';
  const doubtfulCount = pages.flatMap((page) => page.lines).filter((line) => line.doubtful).length;
  if (doubtfulCount > 0) return `${formatCount(doubtfulCount, 'line')} to check`;
  const consensus = findConsensusMeasureCount(pieceSheets.map(({ measureCount }) => measureCount));
  if (consensus === sheet.measureCount) return null;
  const mismatch = describeTotalMismatch(sheet.measureCount, listOtherTotals(pieceSheets, sheet.id));
  return mismatch && `${formatCount(sheet.measureCount, 'measure')} · ${mismatch}`;
}
