import { FAINT_INK, getInk, SOLID_INK, type Bitmap } from '../image/bitmap';
import { findRuns, getLength, getShare, type Run } from '../series';
import { FIVE_LINE_OFFSETS, getPathY, SPACE_OFFSETS } from './staff';

// Lengths are in staff spaces.
const MIN_SEGMENT_LENGTH = 4;
const MIN_STAFF_LENGTH = 9;

/** The widest stack of symbols that can hide a staff's end: a clef, or a repeat sign. */
const MAX_COVERED_END_LENGTH = 4;

/** The share of a staff's columns that show nothing but its lines. Text has almost none. */
const MIN_BARE_SHARE = 0.1;
const MIN_COVERED_SHARE = 0.6;

/** A staff is worn if a smaller share of its bare columns shows four lines or more. */
const MIN_INTACT_SHARE = 0.6;
/** If a smaller share shows two lines or more, it is a one-line staff with ledger lines. */
const MIN_WORN_SHARE = 0.4;

const HAIRLINE_INK = FAINT_INK * 0.7;

/** `contrast` is how much darker the lines are than the spaces; `strokeCount` counts barlines and stems. */
const INTACT_STAFF_LIMITS = {
  lineCount: 3,
  bareLength: 0.28,
  dropoutLength: 1,
  contrast: 30,
  strokeCount: 0,
};
const WORN_STAFF_LIMITS = { lineCount: 1, bareLength: 0.55, dropoutLength: 2.5, contrast: 5, strokeCount: 3 };

/** What each page column shows along a staff's path. */
interface ColumnInk {
  lineCounts: Uint8Array;
  spaceCounts: Uint8Array;
  contrasts: Float32Array;
}

export function hasLineInk(page: Bitmap, x: number, y: number): boolean {
  const row = Math.round(y);
  return (
    getInk(page, x, row) >= HAIRLINE_INK ||
    Math.max(getInk(page, x, row - 1), getInk(page, x, row + 1)) >= HAIRLINE_INK
  );
}

function measureColumns(page: Bitmap, path: number[], space: number): ColumnInk {
  const lineCounts = new Uint8Array(page.width);
  const spaceCounts = new Uint8Array(page.width);
  const contrasts = new Float32Array(page.width);
  for (let x = 0; x < page.width; x++) {
    const y = getPathY(path, x);
    let lineCount = 0;
    let spaceCount = 0;
    let contrast = 0;
    for (const offset of FIVE_LINE_OFFSETS) {
      if (hasLineInk(page, x, y + offset * space)) lineCount++;
      contrast += getInk(page, x, Math.round(y + offset * space)) / FIVE_LINE_OFFSETS.length;
    }
    for (const offset of SPACE_OFFSETS) {
      const ink = getInk(page, x, Math.round(y + offset * space));
      if (ink >= SOLID_INK) spaceCount++;
      contrast -= ink / SPACE_OFFSETS.length;
    }
    lineCounts[x] = lineCount;
    spaceCounts[x] = spaceCount;
    contrasts[x] = contrast;
  }
  return { lineCounts, spaceCounts, contrasts };
}

function isWorn({ lineCounts, spaceCounts }: ColumnInk, range: Run): boolean {
  const getBareShare = (lineCount: number) =>
    getShare(range, (x) => (lineCounts[x] ?? 0) >= lineCount && spaceCounts[x] === 0);
  return (
    getBareShare(4) < MIN_INTACT_SHARE * getBareShare(1) && getBareShare(2) > MIN_WORN_SHARE * getBareShare(1)
  );
}

function measureExtent(
  page: Bitmap,
  path: number[],
  space: number,
  columns: ColumnInk,
  limits: typeof INTACT_STAFF_LIMITS,
): Run | null {
  const { lineCounts, spaceCounts, contrasts } = columns;
  const isBare = (x: number) => (lineCounts[x] ?? 0) >= limits.lineCount && spaceCounts[x] === 0;
  const isCovered = (x: number) => (lineCounts[x] ?? 0) > limits.lineCount || isBare(x);
  const isStroke = (x: number) =>
    (spaceCounts[x] ?? 0) >= 3 &&
    getShare({ start: -2 * space, end: 2 * space }, (offset) =>
      hasLineInk(page, x, getPathY(path, x) + offset),
    ) > 0.95;
  const isStaffSegment = (run: Run) =>
    getLength(run) >= MIN_SEGMENT_LENGTH * space &&
    getShare(run, isBare) >= MIN_BARE_SHARE &&
    contrasts.subarray(run.start, run.end).reduce((total, contrast) => total + contrast) >=
      limits.contrast * getLength(run) &&
    (limits.strokeCount === 0 ||
      findRuns(run, isStroke, MIN_SEGMENT_LENGTH * space).length >= limits.strokeCount);

  const bareRuns = findRuns({ start: 0, end: page.width }, isCovered, limits.dropoutLength * space)
    .filter(isStaffSegment)
    .flatMap((segment) => findRuns(segment, isBare))
    .filter((run) => getLength(run) >= limits.bareLength * space);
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

/** Returns the columns that a five-line staff along `path` occupies, or null if the path follows no staff. */
export function findStaffExtent(page: Bitmap, path: number[], space: number): Run | null {
  const columns = measureColumns(page, path, space);
  if (!isWorn(columns, { start: 0, end: page.width }))
    return measureExtent(page, path, space, columns, INTACT_STAFF_LIMITS);
  const wornExtent = measureExtent(page, path, space, columns, WORN_STAFF_LIMITS);
  if (wornExtent) return wornExtent;
  // Noise beside a short, intact staff also satisfies `isWorn`, so it is evaluated again within the extent.
  const intactExtent = measureExtent(page, path, space, columns, INTACT_STAFF_LIMITS);
  return intactExtent && !isWorn(columns, intactExtent) ? intactExtent : null;
}
