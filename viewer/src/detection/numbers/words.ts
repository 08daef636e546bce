import { createBitmap, getHeight, getInk, MAX_INK, sampleInk, type Bitmap, type Box } from '../image/bitmap';
import { findComponents, mergeBoxes } from '../image/components';
import { findRuns, getLength } from '../series';
import { CHARACTER_INK, shrinkToInk } from './segments';

/** Pixels per staff space in an image from which numbers are read. */
export const NUMBER_RESOLUTION = 16;

// In staff spaces.
const MIN_CHARACTER_HEIGHT = 0.75;
const MAX_CHARACTER_HEIGHT = 4.4;
const MAX_FRAGMENT_GAP = 0.2;
const MIN_RULE_LENGTH = 4.2;

// As shares of a character's height.
const MAX_CHARACTER_GAP = 0.6;
const MAX_MISALIGNMENT = 0.3;
const MIN_FRAGMENT_OVERLAP = 0.85;

/** Erases long horizontal lines, such as an ending's bracket, except where they cross a character. Mutates `image`. */
export function eraseRules(image: Bitmap): void {
  const original = { ...image, data: image.data.slice() };
  const clearance = NUMBER_RESOLUTION / 4;
  for (let y = 0; y < image.height; y++) {
    const runs = findRuns(
      { start: 0, end: image.width },
      (x) => getInk(original, x, y) >= CHARACTER_INK / 2,
      1,
    );
    for (const { start, end } of runs.filter(
      (run) => getLength(run) >= MIN_RULE_LENGTH * NUMBER_RESOLUTION,
    )) {
      for (let x = start; x < end; x++) {
        image.data[y * image.width + x] = Math.min(
          getInk(original, x, y - clearance),
          getInk(original, x, y + clearance),
        );
      }
    }
  }
}

function isNextCharacter(word: Box, character: Box): boolean {
  const height = Math.max(getHeight(word), getHeight(character));
  const misalignment = Math.max(Math.abs(word.top - character.top), Math.abs(word.bottom - character.bottom));
  return (
    character.left - word.right <= MAX_CHARACTER_GAP * height && misalignment <= MAX_MISALIGNMENT * height
  );
}

/** Tells whether two boxes are parts of a digit that lost its hairlines: close, and one within the other's rows. */
function isFragment(word: Box, character: Box): boolean {
  const overlap = Math.min(word.bottom, character.bottom) - Math.max(word.top, character.top);
  return (
    Math.abs(character.left - word.right) <= MAX_FRAGMENT_GAP * NUMBER_RESOLUTION &&
    overlap >= MIN_FRAGMENT_OVERLAP * Math.min(getHeight(word), getHeight(character))
  );
}

interface WordOptions {
  minInk: number;
  joinRadius: number;
  joinsFragments: boolean;
}

/** Finds rows of characters of one height. `minInk` and `joinRadius` decide which pixels are connected. */
export function findWords(image: Bitmap, { minInk, joinRadius, joinsFragments }: WordOptions): Box[] {
  const characters = findComponents(image, minInk, joinRadius).filter((box) => {
    const height = getHeight(box) / NUMBER_RESOLUTION;
    return height >= MIN_CHARACTER_HEIGHT && height <= MAX_CHARACTER_HEIGHT && box.top > 0;
  });
  const words: Box[] = [];
  for (const character of characters.sort((first, second) => first.left - second.left)) {
    const word = words.find(
      (candidate) =>
        isNextCharacter(candidate, character) || (joinsFragments && isFragment(candidate, character)),
    );
    if (word) Object.assign(word, mergeBoxes([word, character]));
    else words.push(character);
  }
  return words;
}

/** Copies a word out of `image` at full contrast, sheared by `slant`, and returns it with its new bounds. */
export function cropWord(image: Bitmap, word: Box, slant: number): { image: Bitmap; word: Box } {
  const margin = Math.ceil(slant * getHeight(word)) + 2;
  const crop = createBitmap(word.right - word.left + 2 * margin, getHeight(word) + 2 * margin);
  for (let y = word.top - 1; y <= word.bottom; y++) {
    const shift = slant * ((word.top + word.bottom) / 2 - y);
    for (let column = 0; column < crop.width; column++) {
      const x = word.left + column - margin + shift;
      if (x >= word.left - 1 && x <= word.right)
        crop.data[(y - word.top + margin) * crop.width + column] = sampleInk(image, x, y);
    }
  }
  const peakInk = crop.data.reduce((peak, ink) => Math.max(peak, ink));
  const stretched = { ...crop, data: crop.data.map((ink) => (ink * MAX_INK) / peakInk) };
  return {
    image: stretched,
    word: shrinkToInk(stretched, { left: 0, top: 0, right: crop.width, bottom: crop.height }),
  };
}
