import { LIMITS } from '@tactus/core';

import { FAINT_INK, SOLID_INK, type Bitmap, type Box } from '../image/bitmap';
import { findBest } from '../series';
import { sampleStaffRegion, type Staff } from '../staves/staff';
import { readWord, type NumberGuess } from './readWord';
import { cropWord, eraseRules, findWords, NUMBER_RESOLUTION } from './words';

/** A number read with less probability is doubtful. */
export const CERTAIN_PROBABILITY = 0.85;

/** Tried in order until a number is certain: as printed, in italics, crowded by other ink, and worn. */
const ATTEMPTS = [
  { minInk: FAINT_INK, joinRadius: 1, joinsFragments: true, slant: 0 },
  { minInk: FAINT_INK, joinRadius: 2, joinsFragments: true, slant: 0.2 },
  { minInk: SOLID_INK, joinRadius: 1, joinsFragments: false, slant: 0 },
  { minInk: FAINT_INK, joinRadius: 3, joinsFragments: true, slant: 0 },
];

/** Where engravers print a line's measure number, in staff spaces from the left end of the middle line. */
const MEASURE_NUMBER_REGION = { left: -5, right: 5, top: -7 };
const STAFF_LINE_CLEARANCE = 0.2;
const MAX_MEASURE_NUMBER_LEFT = 1.8;
const MIN_MEASURE_NUMBER_PROBABILITY = 0.5;

export function getTopProbability(guesses: NumberGuess[]): number {
  return guesses[0]?.probability ?? 0;
}

/**
 * Reads the most legible number in `region` whose bounds satisfy `isExpected`, and returns its guesses, most
 * probable first. Both boxes are in staff spaces from the left end of the staff's middle line.
 */
export function readNumber(
  page: Bitmap,
  staff: Staff,
  region: Box,
  isExpected: (bounds: Box) => boolean,
): NumberGuess[] {
  const image = sampleStaffRegion(page, staff, region, NUMBER_RESOLUTION);
  eraseRules(image);
  const getBounds = (word: Box): Box => ({
    left: region.left + word.left / NUMBER_RESOLUTION,
    right: region.left + word.right / NUMBER_RESOLUTION,
    top: region.top + word.top / NUMBER_RESOLUTION,
    bottom: region.top + word.bottom / NUMBER_RESOLUTION,
  });
  const readings: NumberGuess[][] = [];
  for (const { slant, ...options } of ATTEMPTS) {
    const words = findWords(image, options).filter((word) => isExpected(getBounds(word)));
    readings.push(
      ...words.map((word) => cropWord(image, word, slant)).map((crop) => readWord(crop.image, crop.word)),
    );
    if (readings.some((guesses) => getTopProbability(guesses) >= CERTAIN_PROBABILITY)) break;
  }
  return (findBest(readings, getTopProbability) ?? []).filter(
    ({ value }) => value <= LIMITS.measuresPerPiece,
  );
}

/** Reads the measure number printed at the start of a system's top staff. */
export function readMeasureNumber(page: Bitmap, staff: Staff): number | null {
  const region = { ...MEASURE_NUMBER_REGION, bottom: -(staff.lineCount - 1) / 2 - STAFF_LINE_CLEARANCE };
  // The top of a G clef reaches down to the staff, and a number stands clear of it.
  const isExpected = (bounds: Box) =>
    bounds.left < MAX_MEASURE_NUMBER_LEFT && (bounds.bottom < region.bottom - 0.05 || bounds.right < 0);
  const [guess] = readNumber(page, staff, region, isExpected);
  return guess && guess.probability >= MIN_MEASURE_NUMBER_PROBABILITY ? guess.value : null;
}
