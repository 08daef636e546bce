import { getHeight, type Bitmap, type Box } from './image/bitmap';
import { CERTAIN_PROBABILITY, getTopProbability, readNumber } from './numbers/readNumber';
import type { NumberGuess } from './numbers/readWord';
import { findBest, getCentre, getLength, type Run } from './series';
import { isBlankBar } from './symbols/glyphs';
import { findRestSymbol, type RestSymbol } from './symbols/restSymbols';
import { skipSignatures } from './symbols/signatures';
import { BARLINE_CLEARANCE, getBarColumns, getStaffOffset, SPACE, type Strip } from './symbols/strip';

// In staff spaces.
const NUMBER_REGION_RADIUS = 4.5;
const NUMBER_REGION_HEIGHT = 5.5;
const MAX_NUMBER_MISALIGNMENT = 1.3;
const MAX_NUMBER_ELEVATION = 3.2;
const MIN_NUMBER_HEIGHT = 1.1;

/** A less probable reading is taken as no number at all. */
const MIN_PROBABILITY = 0.02;

/** The upper edge of a five-line staff's top line, from the middle line. */
const STAFF_TOP = -2.2;

/** The number of measures that a printed bar stands for. */
export interface MeasureCount {
  value: number;
  isDoubtful: boolean;
  alternatives: number[];
}

/** A rest symbol and the readings of the number above it, most probable first. */
interface NumberedRest {
  rest: RestSymbol;
  guesses: NumberGuess[];
}

const SINGLE_MEASURE: MeasureCount = { value: 1, isDoubtful: false, alternatives: [] };

function readRestNumber(page: Bitmap, { staff }: Strip, rest: RestSymbol): NumberGuess[] {
  const centre = getStaffOffset(getCentre(rest));
  const bottom = staff.lineCount > 1 ? Math.min(STAFF_TOP, rest.top) : rest.top;
  // A number that stands on the bar is between its serifs, which must not be read with it.
  const innerRadius = (getLength(rest) / 2 - BARLINE_CLEARANCE) / SPACE;
  const radius = Math.min(
    NUMBER_REGION_RADIUS,
    staff.lineCount === 1 && rest.impliedCount === null ? innerRadius : Infinity,
  );
  const region = {
    left: centre - radius,
    right: centre + radius,
    top: bottom - NUMBER_REGION_HEIGHT,
    bottom,
  };
  const isExpected = (bounds: Box) =>
    Math.abs((bounds.left + bounds.right) / 2 - centre) <= MAX_NUMBER_MISALIGNMENT &&
    bottom - bounds.bottom <= MAX_NUMBER_ELEVATION &&
    getHeight(bounds) >= MIN_NUMBER_HEIGHT;
  return readNumber(page, staff, region, isExpected);
}

/** A quarter rest can pass for a longa, so a church-style rest counts only if its number agrees with it. */
function checkImpliedCount(guesses: NumberGuess[], { impliedCount }: RestSymbol): NumberGuess[] {
  if (impliedCount === null) return guesses;
  if (guesses.some(({ value }) => value === impliedCount)) return [{ value: impliedCount, probability: 1 }];
  return [
    { value: 1, probability: 1 - getTopProbability(guesses) / 2 },
    ...guesses,
    { value: impliedCount, probability: 0 },
  ];
}

function isConfirmedByNumber({ rest: { impliedCount }, guesses }: NumberedRest): boolean {
  if (impliedCount === null) return getTopProbability(guesses) >= MIN_PROBABILITY;
  return guesses.some(({ value }) => value === impliedCount);
}

function hasCertainMatchingNumber({ rest, guesses }: NumberedRest): boolean {
  return guesses.some(
    ({ value, probability }) => value === rest.impliedCount && probability >= CERTAIN_PROBABILITY,
  );
}

function findNumberedRest(page: Bitmap, strip: Strip, columns: Run): NumberedRest | undefined {
  const rest = findRestSymbol(strip, columns);
  if (!rest) return undefined;
  const numbered = { rest, guesses: readRestNumber(page, strip, rest) };
  if (rest.hasInkAbove) return hasCertainMatchingNumber(numbered) ? numbered : undefined;
  // Notes and beams can pass for a rest that is moved off the middle line, but they have no matching number.
  return rest.shift === 0 || isConfirmedByNumber(numbered) ? numbered : undefined;
}

/** The back of a common-time sign can pass for a longa, so an unconfirmed rest is sought again after the signatures. */
function findBarRest(page: Bitmap, strip: Strip, columns: Run): NumberedRest | undefined {
  const numbered = findNumberedRest(page, strip, columns);
  if (!numbered || isConfirmedByNumber(numbered)) return numbered;
  const start = skipSignatures(strip, columns);
  if (start <= numbered.rest.start) return numbered;
  return findNumberedRest(page, strip, { ...columns, start }) ?? numbered;
}

/** Counts the measures in the page columns `bar`: the number above it if every staff has a multi-bar rest. */
export function countBarMeasures(page: Bitmap, strips: Strip[], bar: Run): MeasureCount {
  // Blank staff between two barlines can be a measure or a gap between two sections.
  if (isBlankBar(strips, bar)) return { ...SINGLE_MEASURE, isDoubtful: true };
  const numbers: NumberGuess[][] = [];
  for (const strip of strips) {
    const numbered = findBarRest(page, strip, getBarColumns(strip, bar));
    if (!numbered) return SINGLE_MEASURE;
    numbers.push(checkImpliedCount(numbered.guesses, numbered.rest));
  }
  const [best, ...others] = findBest(numbers, getTopProbability) ?? [];
  if (!best || best.probability < MIN_PROBABILITY) return { ...SINGLE_MEASURE, isDoubtful: true };
  return {
    value: best.value,
    isDoubtful: best.probability < CERTAIN_PROBABILITY,
    alternatives: [...new Set(others.map((guess) => guess.value))].filter((value) => value !== best.value),
  };
}
