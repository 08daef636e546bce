import { formatCount } from '../../components/format';
import type { Draft, DraftLine } from './draft';
import type { LineReference } from './pageEdits';

/** A line together with its position in the whole sheet. */
export interface LineEntry extends LineReference {
  line: DraftLine;
  /** Counted from 1 on each page. */
  lineNumber: number;
  firstMeasure: number;
}

export function listLineEntries({ pages }: Draft, firstMeasure: number): LineEntry[] {
  const entries: LineEntry[] = [];
  let nextMeasure = firstMeasure;
  for (const [pageIndex, page] of pages.entries()) {
    for (const [lineIndex, line] of page.lines.entries()) {
      entries.push({
        pageIndex,
        lineId: line.id,
        line,
        lineNumber: lineIndex + 1,
        firstMeasure: nextMeasure,
      });
      nextMeasure += line.measures;
    }
  }
  return entries;
}

/** Returns the first doubtful line after `current`, wrapping around to the start of the sheet. */
export function findNextDoubtful(entries: readonly LineEntry[], current?: LineEntry): LineEntry | undefined {
  const startIndex = current ? entries.indexOf(current) + 1 : 0;
  return [...entries.slice(startIndex), ...entries.slice(0, startIndex)].find(({ line }) => line.doubtful);
}

export function describeDetection(entries: readonly LineEntry[]): string {
  if (entries.length === 0) return 'Found no lines. Rotate the page, or choose Enter by hand.';
  const doubtfulCount = entries.filter(({ line }) => line.doubtful).length;
  return `Found ${formatCount(entries.length, 'line')}. ${['None', 'One'][doubtfulCount] ?? doubtfulCount} to check.`;
}
