import { FAINT_INK } from '../image/bitmap';
import { findRuns, getLength, type Run } from '../series';
import { getRows, getSymbolDensity, SPACE, type Strip } from './strip';
import { isMergedBarline } from './strokeShape';

/** The share of the staff's height that even a broken barline covers. */
const MIN_COVERAGE = 0.68;
const MAX_WIDTH = 1.3 * SPACE;

/** Counts, for each column, the `rows` with ink in it or beside it, which allows for a slanted stroke. */
function countCoveredRows({ image: { width, data } }: Strip, rows: Run): Uint8Array {
  const counts = new Uint8Array(width);
  for (let y = rows.start; y < rows.end; y++) {
    let lastInkX = -Infinity;
    for (let x = 1; x < width; x++) {
      if ((data[y * width + x] ?? 0) >= FAINT_INK) lastInkX = x;
      if (x - lastInkX <= 2) counts[x - 1] = (counts[x - 1] ?? 0) + 1;
    }
  }
  return counts;
}

/** Returns the columns of each vertical stroke that spans most of the staff: barlines, stems and the like. */
export function findStrokeCandidates(strip: Strip): Run[] {
  const rows = getRows(-strip.barlineReach, strip.barlineReach);
  const counts = countCoveredRows(strip, rows);
  const spansStaff = (x: number) => (counts[x] ?? 0) >= MIN_COVERAGE * getLength(rows);
  const getColumnDensity = (x: number) => getSymbolDensity(strip, { start: x, end: x + 1 }, rows);
  return findRuns({ start: 0, end: counts.length }, spansStaff)
    .flatMap((columns) => {
      const densities: number[] = [];
      for (let x = columns.start; x < columns.end; x++) densities.push(getColumnDensity(x));
      const edgeDensity = Math.max(...densities) / 2;
      return findRuns(columns, (x) => (densities[x - columns.start] ?? 0) > edgeDensity);
    })
    .filter((stroke) => getLength(stroke) <= MAX_WIDTH || isMergedBarline(strip, stroke));
}
