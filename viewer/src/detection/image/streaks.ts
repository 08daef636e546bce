import { findRuns, getLength } from '../series';
import { FAINT_INK, getInk, type Bitmap } from './bitmap';

const MAX_STREAK_WIDTH_PX = 6;
const SAMPLE_STEP_PX = 4;

/** A streak crosses the margins too, where the barlines of a full score leave a longer gap. */
const MAX_GAP_PX = 24;

function spansPage(ink: Bitmap, x: number): boolean {
  let gapPx = 0;
  for (let y = 0; y < ink.height && gapPx <= MAX_GAP_PX; y += SAMPLE_STEP_PX)
    gapPx = getInk(ink, x, y) >= FAINT_INK ? 0 : gapPx + SAMPLE_STEP_PX;
  return gapPx <= MAX_GAP_PX;
}

/** Removes the thin vertical lines that dirt in a copier draws down a page, except where they cross a symbol. */
export function removeStreaks(ink: Bitmap): Bitmap {
  const streaks = findRuns({ start: 1, end: ink.width - 1 }, (x) => spansPage(ink, x)).filter(
    (columns) => getLength(columns) <= MAX_STREAK_WIDTH_PX,
  );
  if (streaks.length === 0) return ink;
  const data = ink.data.slice();
  for (const { start, end } of streaks) {
    for (let y = 0; y < ink.height; y++) {
      const crossingInk = Math.min(getInk(ink, start - 2, y), getInk(ink, end + 1, y));
      data.fill(crossingInk, y * ink.width + start - 1, y * ink.width + end + 1);
    }
  }
  return { ...ink, data };
}
