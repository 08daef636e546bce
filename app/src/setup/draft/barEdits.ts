// Edits to the bars of one line. Barline `n` is the left edge of bar `n`; x is a page-width fraction.
import { getItem, getLineBars, LIMITS, sum, UserFacingError, type StaffLine } from '@tactus/core';

import { MIN_BAR_WIDTH, moveWithinBounds } from './lineGeometry';

type Bars = Pick<StaffLine, 'barlines' | 'measuresPerBar'>;

/** Returns the line's bars. An evenly spaced line with more measures than the bar limit is one bar. */
export function getEditableBars(line: StaffLine): Bars {
  const bars = getLineBars(line);
  if (bars.measuresPerBar.length <= LIMITS.barsPerLine) return bars;
  return { barlines: [line.leftFraction, line.rightFraction], measuresPerBar: [line.measures] };
}

function replaceBars(line: StaffLine, bars: Bars): StaffLine {
  return { ...line, ...bars, measures: sum(bars.measuresPerBar) };
}

/** A copying `splice`; Hermes has no `toSpliced`. */
function spliceCopy(values: number[], start: number, deleteCount: number, ...inserted: number[]): number[] {
  return [...values.slice(0, start), ...inserted, ...values.slice(start + deleteCount)];
}

/** Adds `offset` to each bar index from `firstIndex` on. */
function shiftIndexes(barIndexes: number[], firstIndex: number, offset: number): number[] {
  return [...new Set(barIndexes.map((index) => (index >= firstIndex ? index + offset : index)))];
}

function listBarWidths(line: StaffLine): number[] {
  const { barlines } = getEditableBars(line);
  return barlines.slice(1).map((right, barIndex) => right - getItem(barlines, barIndex));
}

/** Adds a barline at `x`. When that splits a multi-bar rest, the wider side keeps the count. */
export function addBarline(line: StaffLine, x: number): StaffLine {
  const { barlines, measuresPerBar } = getEditableBars(line);
  if (barlines.some((barline) => Math.abs(barline - x) < MIN_BAR_WIDTH)) return line;
  if (measuresPerBar.length >= LIMITS.barsPerLine) {
    throw new UserFacingError(`A line can have ${LIMITS.barsPerLine} bars at most.`);
  }
  const barlineIndex = barlines.filter((barline) => barline < x).length;
  const leftWidth = x - (barlines[barlineIndex - 1] ?? -Infinity);
  const rightWidth = (barlines[barlineIndex] ?? Infinity) - x;
  const newBarIndex = leftWidth < rightWidth ? barlineIndex - 1 : barlineIndex;
  return {
    ...replaceBars(line, {
      barlines: spliceCopy(barlines, barlineIndex, 0, x),
      measuresPerBar: spliceCopy(measuresPerBar, newBarIndex, 0, 1),
    }),
    leftFraction: Math.min(line.leftFraction, x),
    rightFraction: Math.max(line.rightFraction, x),
    repeatStarts: shiftIndexes(line.repeatStarts, barlineIndex, 1),
    repeatEnds: shiftIndexes(line.repeatEnds, barlineIndex - 1, 1),
  };
}

/** Joins the bars on both sides of an inner barline. The joined bar keeps the larger count. */
export function removeBarline(line: StaffLine, barlineIndex: number): StaffLine {
  const { barlines, measuresPerBar } = getEditableBars(line);
  const leftCount = measuresPerBar[barlineIndex - 1];
  const rightCount = measuresPerBar[barlineIndex];
  if (leftCount === undefined || rightCount === undefined) {
    throw new UserFacingError('The first and last barlines of a line can be moved, but not removed.');
  }
  const repeatStarts = line.repeatStarts.filter((barIndex) => barIndex !== barlineIndex);
  const repeatEnds = line.repeatEnds.filter((barIndex) => barIndex !== barlineIndex - 1);
  return {
    ...replaceBars(line, {
      barlines: spliceCopy(barlines, barlineIndex, 1),
      measuresPerBar: spliceCopy(measuresPerBar, barlineIndex - 1, 2, Math.max(leftCount, rightCount)),
    }),
    repeatStarts: shiftIndexes(repeatStarts, barlineIndex, -1),
    repeatEnds: shiftIndexes(repeatEnds, barlineIndex, -1),
  };
}

/** Moves a barline, keeping it between its neighbours and on the page. The staff extends to contain it. */
export function moveBarline(line: StaffLine, barlineIndex: number, deltaX: number): StaffLine {
  const { barlines, measuresPerBar } = getEditableBars(line);
  const minimum = (barlines[barlineIndex - 1] ?? -Infinity) + MIN_BAR_WIDTH;
  const maximum = (barlines[barlineIndex + 1] ?? Infinity) - MIN_BAR_WIDTH;
  const x = moveWithinBounds(getItem(barlines, barlineIndex), deltaX, minimum, maximum);
  return {
    ...replaceBars(line, { barlines: spliceCopy(barlines, barlineIndex, 1, x), measuresPerBar }),
    leftFraction: Math.min(line.leftFraction, x),
    rightFraction: Math.max(line.rightFraction, x),
  };
}

export function splitBar(line: StaffLine, barIndex: number): StaffLine {
  const { barlines } = getEditableBars(line);
  return addBarline(line, (getItem(barlines, barIndex) + getItem(barlines, barIndex + 1)) / 2);
}

export function setRestCount(line: StaffLine, barIndex: number, measureCount: number): StaffLine {
  const { barlines, measuresPerBar } = getEditableBars(line);
  return replaceBars(line, {
    barlines,
    measuresPerBar: spliceCopy(measuresPerBar, barIndex, 1, measureCount),
  });
}

function splitWidestBar(line: StaffLine): StaffLine {
  const widths = listBarWidths(line);
  return splitBar(line, widths.indexOf(Math.max(...widths)));
}

function joinNarrowestPair(line: StaffLine): StaffLine {
  const widths = listBarWidths(line);
  const pairWidths = widths.slice(1).map((width, index) => width + getItem(widths, index));
  return removeBarline(line, pairWidths.indexOf(Math.min(...pairWidths)) + 1);
}

/** Sets the number of bars. An evenly spaced line stays so; any other keeps as many barlines as it can. */
export function setBarCount(line: StaffLine, barCount: number): StaffLine {
  if (line.barlines.length === 0) return { ...line, measures: barCount };
  const difference = barCount - line.measuresPerBar.length;
  let editedLine = line;
  for (let step = 0; step < Math.abs(difference); step++) {
    editedLine = difference > 0 ? splitWidestBar(editedLine) : joinNarrowestPair(editedLine);
  }
  return editedLine;
}
