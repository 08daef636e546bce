import { getItem } from '@tactus/core';

import { getHeight, type Bitmap, type Box } from './image/bitmap';
import { CERTAIN_PROBABILITY, getTopProbability, readNumber } from './numbers/readNumber';
import type { NumberGuess } from './numbers/readWord';
import { findBest, getCentre, getLength, type Run } from './series';
import { getCentreY } from './staves/staff';
import { isBlankBar } from './symbols/glyphs';
import { findRestGlyph } from './symbols/restGlyphs';
import { findRestSymbol, type RestSymbol } from './symbols/restSymbols';
import { skipSignatures } from './symbols/signatures';
import { BARLINE_CLEARANCE, getBarColumns, getStaffOffset, SPACE, type Strip } from './symbols/strip';

// In staff spaces.
const NUMBER_REGION_RADIUS = 4.5;
const NUMBER_HEIGHT = 2.3;
const MAX_NUMBER_MISALIGNMENT = 1.3;
const MAX_NUMBER_ELEVATION = 3.2;
const MIN_NUMBER_HEIGHT = 1.1;
const NUMBER_BELOW_ROWS = { top: 1.6, bottom: 5.8 };

// How far a clef after a rest, or signatures before it, move it from its bar's centre, in staff spaces.
const MAX_CLEF_OFFSET = 3;
const MAX_SIGNATURE_OFFSET = 6;

/** A number set by hand over a long bar is off centre by up to this share of the bar's half length. */
const MAX_MISALIGNMENT_SHARE = 0.15;

/** A less probable reading is taken as no number at all. */
const MIN_PROBABILITY = 0.02;

/** The measures that a breve rest and a longa rest stand for. */
const SINGLE_BLOCK_COUNTS = [2, 4];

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
  /** True for church-style rests in a bar that holds nothing else. */
  isAlone?: boolean;
}

const SINGLE_MEASURE: MeasureCount = { value: 1, isDoubtful: false, alternatives: [] };

function readRestNumber(page: Bitmap, { staff }: Strip, rest: RestSymbol, upperStrip?: Strip): NumberGuess[] {
  const centre = getStaffOffset(getCentre(rest));
  const bottom = staff.lineCount > 1 ? Math.min(STAFF_TOP, rest.top) : rest.top;
  // Two staves can share one number, halfway between them.
  const staffDistance = upperStrip ? (getCentreY(staff) - getCentreY(upperStrip.staff)) / staff.space : 0;
  const maxElevation = Math.max(MAX_NUMBER_ELEVATION, staffDistance / 2 + STAFF_TOP);
  // A number that stands on the bar is between its serifs, which must not be read with it.
  const innerRadius = (getLength(rest) / 2 - BARLINE_CLEARANCE) / SPACE;
  const radius = Math.min(
    NUMBER_REGION_RADIUS,
    staff.lineCount === 1 && rest.impliedCount === null ? innerRadius : Infinity,
  );
  const region = {
    left: centre - radius,
    right: centre + radius,
    top: bottom - maxElevation - NUMBER_HEIGHT,
    bottom,
  };
  const maxMisalignment = Math.max(MAX_NUMBER_MISALIGNMENT, MAX_MISALIGNMENT_SHARE * innerRadius);
  const isExpected = (bounds: Box) =>
    Math.abs((bounds.left + bounds.right) / 2 - centre) <= maxMisalignment &&
    bottom - bounds.bottom <= maxElevation &&
    getHeight(bounds) >= MIN_NUMBER_HEIGHT;
  return readNumber(page, staff, region, isExpected);
}

/** Reads the number under a rest, where old editions put it if a tempo or a fermata stands above. */
function readNumberBelow(page: Bitmap, { staff }: Strip, rest: RestSymbol): NumberGuess[] {
  const centre = getStaffOffset(getCentre(rest));
  const region = {
    left: centre - NUMBER_REGION_RADIUS,
    right: centre + NUMBER_REGION_RADIUS,
    ...NUMBER_BELOW_ROWS,
  };
  const isExpected = (bounds: Box) =>
    Math.abs((bounds.left + bounds.right) / 2 - centre) <= MAX_NUMBER_MISALIGNMENT &&
    bounds.bottom < region.bottom - 0.1 &&
    getHeight(bounds) >= MIN_NUMBER_HEIGHT;
  return readNumber(page, staff, region, isExpected);
}

/** A quarter rest can pass for a longa and a beam for a bar, so a symbol needs a number that agrees with it. */
function isConfirmed({ rest: { impliedCount, hasInkAbove, shift }, guesses }: NumberedRest): boolean {
  if (impliedCount === null)
    return getTopProbability(guesses) >= (shift === 0 ? MIN_PROBABILITY : CERTAIN_PROBABILITY);
  const minProbability = hasInkAbove ? CERTAIN_PROBABILITY : 0;
  return guesses.some(({ value, probability }) => value === impliedCount && probability >= minProbability);
}

/** Returns the rest in one staff of a bar: a standard symbol with its number, or else any glyph that can only be a rest. */
function findBarRest(page: Bitmap, strip: Strip, bar: Run, upperStrip?: Strip): NumberedRest | undefined {
  const columns = getBarColumns(strip, bar);
  const addNumber = (rest?: RestSymbol) =>
    rest && { rest, guesses: readRestNumber(page, strip, rest, upperStrip) };
  const firstRest = addNumber(findRestSymbol(strip, columns));
  if (firstRest && isConfirmed(firstRest)) return firstRest;
  // The back of a common-time sign can pass for a longa.
  const start = firstRest ? skipSignatures(strip, columns) : columns.start;
  const standardRest =
    start > columns.start ? addNumber(findRestSymbol(strip, { ...columns, start })) : firstRest;
  if (standardRest && isConfirmed(standardRest)) return standardRest;

  const glyph = findRestGlyph(strip, columns);
  if (!standardRest?.rest.impliedCount || standardRest.rest.shift !== 0) return addNumber(glyph);
  // Heavy printing gives a whole rest the height of a breve, which is narrower.
  const isWideBreve = standardRest.rest.impliedCount === 2 && getLength(standardRest.rest) >= SPACE;
  if (glyph?.impliedCount) return isWideBreve ? addNumber(glyph) : { ...standardRest, isAlone: true };
  // A note can pass for one block, but hardly for a row of them.
  return SINGLE_BLOCK_COUNTS.includes(standardRest.rest.impliedCount) ? addNumber(glyph) : standardRest;
}

function countRestMeasures(numbered: NumberedRest): MeasureCount {
  const { impliedCount } = numbered.rest;
  if (impliedCount !== null && isConfirmed(numbered)) return { ...SINGLE_MEASURE, value: impliedCount };
  const probability = getTopProbability(numbered.guesses);
  const isLegible = probability >= CERTAIN_PROBABILITY;
  // Without a legible number, a whole rest is an ordinary measure.
  if (impliedCount === 1 && !isLegible) return SINGLE_MEASURE;
  const readValues = probability >= MIN_PROBABILITY ? numbered.guesses.map(({ value }) => value) : [1];
  const impliedValues = impliedCount === null ? [] : [impliedCount];
  const [value = 1, ...alternatives] = new Set(
    numbered.isAlone && !isLegible ? [...impliedValues, ...readValues] : [...readValues, ...impliedValues],
  );
  return { value, isDoubtful: !isLegible || impliedCount !== null || value === 1, alternatives };
}

/** Counts by the number above the rest or, if that is illegible, by a legible one below `strip`. */
function countByEitherNumber(page: Bitmap, strip: Strip, numbered: NumberedRest): MeasureCount {
  const { rest, guesses } = numbered;
  const count = countRestMeasures(numbered);
  if (!count.isDoubtful || getTopProbability(guesses) >= CERTAIN_PROBABILITY) return count;
  const below = { rest, guesses: readNumberBelow(page, strip, rest) };
  return getTopProbability(below.guesses) >= CERTAIN_PROBABILITY ? countRestMeasures(below) : count;
}

/** A rest is centred in its bar, so one far from the centre suggests a missed barline. */
function isOffCentre(rest: Run, columns: Run): boolean {
  const offset = (getCentre(rest) - getCentre(columns)) / SPACE;
  return offset < -MAX_CLEF_OFFSET || offset > MAX_SIGNATURE_OFFSET;
}

/** Counts the measures in the page columns `bar`: its number if every staff has a multi-bar rest. */
export function countBarMeasures(page: Bitmap, strips: Strip[], bar: Run): MeasureCount {
  // Blank staff between two barlines can be a measure or a gap between two sections.
  if (isBlankBar(strips, bar)) return { ...SINGLE_MEASURE, isDoubtful: true };
  const rests: NumberedRest[] = [];
  for (const [index, strip] of strips.entries()) {
    const numbered = findBarRest(page, strip, bar, strips[index - 1]);
    if (!numbered) return SINGLE_MEASURE;
    rests.push(numbered);
  }
  const mostLegible = findBest(rests, ({ guesses }) => getTopProbability(guesses));
  const count = mostLegible
    ? countByEitherNumber(page, getItem(strips, strips.length - 1), mostLegible)
    : SINGLE_MEASURE;
  const isSuspect =
    count.value > 1 && isOffCentre(getItem(rests, 0).rest, getBarColumns(getItem(strips, 0), bar));
  return isSuspect ? { ...count, isDoubtful: true } : count;
}
