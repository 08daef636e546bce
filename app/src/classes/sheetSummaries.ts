import { formatCount } from '../components/format';
import type { Sheet } from '../data/sheets';

const MAX_LISTED_NAMES = 3;

export function describeSheet({ pageCount, setupComplete, measureCount }: Sheet): string {
  const pages = formatCount(pageCount, 'page');
  return setupComplete ? `${pages} · ${formatCount(measureCount, 'measure')}` : pages;
}

function formatNames(sheets: Sheet[]): string {
  const listedNames = sheets
    .slice(0, MAX_LISTED_NAMES)
    .map(({ instrument }) => instrument)
    .join(', ');
  const omittedCount = sheets.length - MAX_LISTED_NAMES;
  return omittedCount > 0 ? `${listedNames} and ${omittedCount} more` : listedNames;
}

/** Returns the warning for a piece whose set-up sheets differ in length, or null if they agree. */
export function describeMeasureMismatch(pieceSheets: Sheet[]): string | null {
  const readySheets = pieceSheets.filter((sheet) => sheet.setupComplete);
  const measureCounts = [...new Set(readySheets.map((sheet) => sheet.measureCount))];
  if (measureCounts.length < 2) return null;
  const groups = measureCounts.map(
    (measureCount) =>
      `${measureCount} in ${formatNames(readySheets.filter((sheet) => sheet.measureCount === measureCount))}`,
  );
  return `The parts don't have the same number of measures: ${groups.join('; ')}.`;
}
