import { FAINT_INK, getInk, SOLID_INK, type Bitmap } from '../image/bitmap';
import { findRuns, getLength, getShare, type Run } from '../series';
import { FIVE_LINE_OFFSETS, getPathY, SPACE_OFFSETS } from './staff';

// Lengths are in staff spaces.
const MAX_DROPOUT_LENGTH = 1;
const MIN_SEGMENT_LENGTH = 4;
const MIN_STAFF_LENGTH = 9;
const MIN_BARE_LENGTH = 0.2;
/** The widest stack of symbols that can hide a staff's end: a clef, or a repeat sign. */
const MAX_COVERED_END_LENGTH = 4;

/** The share of a staff's columns that show nothing but its lines. Text has almost none. */
const MIN_BARE_SHARE = 0.1;
const MIN_COVERED_SHARE = 0.6;

/** How much darker a staff's lines are than its spaces, at least. Noise and text have no such contrast. */
const MIN_CONTRAST = 30;

const HAIRLINE_INK = FAINT_INK * 0.7;

export function hasLineInk(page: Bitmap, x: number, y: number): boolean {
  const row = Math.round(y);
  return Math.max(getInk(page, x, row - 1), getInk(page, x, row), getInk(page, x, row + 1)) >= HAIRLINE_INK;
}

/** Counts, for each column along the path, the lines and the spaces that hold ink. */
function countColumnInk(page: Bitmap, path: number[], space: number) {
  const lineCounts = new Uint8Array(page.width);
  const spaceCounts = new Uint8Array(page.width);
  for (let x = 0; x < page.width; x++) {
    const y = getPathY(path, x);
    let lineCount = 0;
    let spaceCount = 0;
    for (const offset of FIVE_LINE_OFFSETS) if (hasLineInk(page, x, y + offset * space)) lineCount++;
    for (const offset of SPACE_OFFSETS) {
      if (getInk(page, x, Math.round(y + offset * space)) >= SOLID_INK) spaceCount++;
    }
    lineCounts[x] = lineCount;
    spaceCounts[x] = spaceCount;
  }
  return { lineCounts, spaceCounts };
}

function measureContrast(page: Bitmap, path: number[], space: number, columns: Run): number {
  let contrast = 0;
  for (let x = columns.start; x < columns.end; x++) {
    const y = getPathY(path, x);
    for (const offset of FIVE_LINE_OFFSETS)
      contrast += getInk(page, x, Math.round(y + offset * space)) / FIVE_LINE_OFFSETS.length;
    for (const offset of SPACE_OFFSETS)
      contrast -= getInk(page, x, Math.round(y + offset * space)) / SPACE_OFFSETS.length;
  }
  return contrast / getLength(columns);
}

/** Returns the columns that a five-line staff along `path` occupies, or null if the path follows no staff. */
export function findStaffExtent(page: Bitmap, path: number[], space: number): Run | null {
  const { lineCounts, spaceCounts } = countColumnInk(page, path, space);
  const isBare = (x: number) => (lineCounts[x] ?? 0) >= 3 && spaceCounts[x] === 0;
  const isCovered = (x: number) => (lineCounts[x] ?? 0) >= 4 || isBare(x);

  const segments = findRuns({ start: 0, end: page.width }, isCovered, MAX_DROPOUT_LENGTH * space).filter(
    (run) =>
      getLength(run) >= MIN_SEGMENT_LENGTH * space &&
      getShare(run, isBare) >= MIN_BARE_SHARE &&
      measureContrast(page, path, space, run) >= MIN_CONTRAST,
  );
  const bareRuns = segments
    .flatMap((segment) => findRuns(segment, isBare))
    .filter((run) => getLength(run) >= MIN_BARE_LENGTH * space);
  const first = bareRuns[0];
  const last = bareRuns.at(-1);
  if (!first || !last) return null;

  let { start } = first;
  let { end } = last;
  while (isCovered(start - 1) && first.start - start < MAX_COVERED_END_LENGTH * space) start--;
  while (isCovered(end) && end - last.end < MAX_COVERED_END_LENGTH * space) end++;
  const extent = { start, end };
  return getLength(extent) >= MIN_STAFF_LENGTH * space && getShare(extent, isCovered) >= MIN_COVERED_SHARE
    ? extent
    : null;
}
