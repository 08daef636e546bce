import { getItem } from '@tactus/core';

import type { Bitmap } from './image/bitmap';
import { CERTAIN_PROBABILITY, getTopProbability } from './numbers/readNumber';
import type { NumberGuess } from './numbers/readWord';
import { readNumberAbove, readNumberBelow } from './numbers/restNumbers';
import { findBest, getCentre, getLength, type Run } from './series';
import { isBlankBar } from './symbols/glyphs';
import { findInnerColumns, findRestGlyph } from './symbols/restGlyphs';
import { findRestSymbol, type RestSymbol } from './symbols/restSymbols';
import { getBarColumns, SPACE, type Strip } from './symbols/strip';

// How far a clef after a rest, or signatures before it, move it from its bar's centre, in staff spaces.
const MAX_CLEF_OFFSET = 3;
const MAX_SIGNATURE_OFFSET = 6;

/** A less probable reading is taken as no number at all. */
const MIN_PROBABILITY = 0.02;

/** The measures that a breve rest and a longa rest stand for. */
const SINGLE_BLOCK_COUNTS = [2, 4];

/** Without a number, a shorter share of the bar is a tie or a row of ordinary rests. */
const MIN_UNNUMBERED_LENGTH_SHARE = 0.4;
const MIN_SHORT_BAR_PROBABILITY = 0.1;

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

/** A quarter rest can pass for a longa and a beam for a bar, so a symbol needs a number that agrees with it. */
function isConfirmed({ rest: { impliedCount, shift }, guesses, isAlone }: NumberedRest): boolean {
  return impliedCount === null
    ? getTopProbability(guesses) >= (shift === 0 ? MIN_PROBABILITY : CERTAIN_PROBABILITY)
    : guesses.some(
        ({ value, probability }) => value === impliedCount && (isAlone || probability >= MIN_PROBABILITY),
      );
}

/** A note can pass for one block, but hardly for a row. A clef can hide all of a row but its first and largest block. */
function isBlockRow(impliedCount: number, [guess]: NumberGuess[]): boolean {
  if (!SINGLE_BLOCK_COUNTS.includes(impliedCount)) return true;
  if (!guess || guess.probability < CERTAIN_PROBABILITY) return false;
  return guess.value > impliedCount && guess.value < 2 * impliedCount;
}

function isShortUnnumberedBar({ rest, guesses }: NumberedRest, columns: Run): boolean {
  return (
    rest.impliedCount === null &&
    getLength(rest) < MIN_UNNUMBERED_LENGTH_SHARE * getLength(columns) &&
    getTopProbability(guesses) < MIN_SHORT_BAR_PROBABILITY
  );
}

/** Returns the rest in one staff of a bar: a standard symbol with its number, or else any glyph that can only be a rest. */
function findBarRest(page: Bitmap, strip: Strip, bar: Run, upperStrip?: Strip): NumberedRest | undefined {
  const columns = getBarColumns(strip, bar);
  const addNumber = (rest?: RestSymbol) =>
    rest && { rest, guesses: readNumberAbove(page, strip, rest, upperStrip) };
  const standardRest = addNumber(findRestSymbol(strip, columns));
  if (standardRest && isConfirmed(standardRest)) return standardRest;

  const soleGlyph = findRestGlyph(strip, columns);
  const innerColumns = soleGlyph ? undefined : findInnerColumns(strip, columns);
  // The back of a common-time sign can pass for a longa.
  const innerRest = standardRest && innerColumns && addNumber(findRestSymbol(strip, innerColumns));
  if (innerRest && isConfirmed(innerRest)) return innerRest;

  if (standardRest?.rest.impliedCount && standardRest.rest.shift === 0) {
    if (soleGlyph?.impliedCount) return { ...standardRest, isAlone: true };
    if (isBlockRow(standardRest.rest.impliedCount, standardRest.guesses)) return standardRest;
  }
  const glyphRest = addNumber(soleGlyph ?? (innerColumns && findRestGlyph(strip, innerColumns)));
  return glyphRest && !isShortUnnumberedBar(glyphRest, columns) ? glyphRest : undefined;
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
