import { getDensity, getHeight, getInk, hasInkInRow, type Bitmap, type Box } from '../image/bitmap';
import { findRuns, getCentre, getShare } from '../series';

/** The density from which a pixel belongs to a character. */
export const CHARACTER_INK = 96;

// As shares of the word's height.
const MIN_DIGIT_WIDTH = 0.1;
const MAX_DIGIT_WIDTH = 1.2;
const MAX_BROKEN_DIGIT_WIDTH = 0.9;
const MIN_DIGIT_HEIGHT = 0.65;
const CUT_WINDOW_RADIUS = 0.14;
const MAX_CUT_DENSITY = 0.55;

/** A part of a word that could be one digit, between two of its cuts. */
export interface Segment {
  startCut: number;
  endCut: number;
  box: Box;
}

/** Returns the columns at which two characters could meet: the word's edges and the minima of its ink. */
function findCuts(image: Bitmap, word: Box): number[] {
  const densities = Array.from({ length: word.right - word.left }, (_, index) =>
    getDensity(image, { ...word, left: word.left + index, right: word.left + index + 1 }),
  );
  const radius = Math.ceil(CUT_WINDOW_RADIUS * getHeight(word));
  const isMinimum = (index: number) =>
    (densities[index] ?? 0) <=
    Math.min(MAX_CUT_DENSITY, ...densities.slice(index - radius, index + radius + 1));
  const minima = findRuns({ start: radius, end: densities.length - radius }, isMinimum, 1);
  return [word.left, ...minima.map((run) => word.left + Math.floor(getCentre(run))), word.right];
}

export function shrinkToInk(image: Bitmap, box: Box): Box {
  let { left, top, right, bottom } = box;
  const isBlankColumn = (x: number) =>
    getShare({ start: top, end: bottom }, (y) => getInk(image, x, y) >= CHARACTER_INK) === 0;
  const isBlankRow = (y: number) => !hasInkInRow(image, { start: left, end: right }, y, CHARACTER_INK);
  while (left < right && isBlankColumn(left)) left++;
  while (left < right && isBlankColumn(right - 1)) right--;
  while (top < bottom && isBlankRow(top)) top++;
  while (top < bottom && isBlankRow(bottom - 1)) bottom--;
  return { left, top, right, bottom };
}

function hasBlankColumn(image: Bitmap, box: Box): boolean {
  return (
    getShare(
      { start: box.left, end: box.right },
      (x) => getDensity(image, { ...box, left: x, right: x + 1 }) < 0.01,
    ) > 0
  );
}

/** Lists every way to cut one digit out of `word`, ordered by `startCut`. Digits on a scan often touch. */
export function listSegments(image: Bitmap, word: Box): Segment[] {
  const cuts = findCuts(image, word);
  const height = getHeight(word);
  return cuts
    .flatMap((startCut) =>
      cuts
        .filter((endCut) => endCut > startCut && endCut - startCut <= 2 * MAX_DIGIT_WIDTH * height)
        .map((endCut) => ({
          startCut,
          endCut,
          box: shrinkToInk(image, { ...word, left: startCut, right: endCut }),
        })),
    )
    .filter(({ box }) => {
      const width = (box.right - box.left) / height;
      if (width > MAX_BROKEN_DIGIT_WIDTH && hasBlankColumn(image, box)) return false;
      return (
        width >= MIN_DIGIT_WIDTH && width <= MAX_DIGIT_WIDTH && getHeight(box) >= MIN_DIGIT_HEIGHT * height
      );
    });
}
